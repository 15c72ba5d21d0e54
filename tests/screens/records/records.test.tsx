import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, SECOND_MS } from '../../../src/domain/dates';
import { readUser } from '../../support/account/testUsers';
import { expectText, fillField, pressControl, expectButton } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { uploadRecord } from '../../support/records/phoneRecords';
import { launchOnRecords } from '../../support/records/recordScreens';
import { storeRecord } from '../../support/records/storedRecords';
import { BLOOD_PRESSURE, WEIGHT } from '../../support/records/testRecords';
import { readDailySteps } from '../../support/steps/storedSteps';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function expectServerBalance(expected) {
  await waitFor(async () => expect((await readUser(phone.server)).pointsBalance).toBe(expected));
}

describe('the type filter', () => {
  beforeEach(async () => {
    await uploadRecord(phone, WEIGHT);
    await launchOnRecords(phone);
    await pressControl('Blood pressure', 'radio');
  });

  it('hides the other types', async () => {
    await expectText('Blood pressure: no records');
  });

  it('clears itself when a record of another type is saved', async () => {
    await uploadRecord(phone, { ...WEIGHT, weightKg: 65 });
    await expectButton(/^65\.0 kg, Weight/);
  });
});

it('appends the next batch of records at the end of the list', async () => {
  await Promise.all(Array.from({ length: 61 }, () => storeRecord(phone.server, WEIGHT)));
  phone.plainStorage.items.clear();
  await launchOnRecords(phone);
  await expectText('64.2');
  const list = screen.UNSAFE_getByType(FlashList.type);

  fireEvent(list, 'endReached');

  await waitFor(() => expect(list.props.data).toHaveLength(61));
});

it('starts the list again from the top when a record is saved', async () => {
  await uploadRecord(phone, WEIGHT, -1);
  await launchOnRecords(phone);
  await expectText('64.2');
  const previousList = screen.UNSAFE_getByType(FlashList.type);

  await uploadRecord(phone, BLOOD_PRESSURE);

  await expectText('128/82');
  expect(screen.UNSAFE_getByType(FlashList.type) === previousList).toBe(false);
});

it('downloads records from before the retained months on request', async () => {
  const recordedAt = phone.clock.getTime() - 420 * DAY_MS;
  await storeRecord(phone.server, { ...BLOOD_PRESSURE, recordedAt });
  await phone.account.user.update({ createdAt: recordedAt });
  await launchOnRecords(phone);

  await pressControl(/^Show before/);

  await expectButton(/^128\/82 mmHg/);
});

it('lists a record that was refused because the clock was days ahead', async () => {
  await uploadRecord(phone, WEIGHT, 40);

  await launchOnRecords(phone);

  await expectButton(/^64\.2 kg, Weight, .*Failed/);
});

describe('a weight of today', () => {
  beforeEach(async () => {
    await uploadRecord(phone, WEIGHT);
    await phone.account.steps.saveManualSteps(phone.getDate(), 4000);
    await launchOnRecords(phone);
    await pressControl(/^64\.2 kg, Weight/);
  });

  it('keeps its points when it is edited', async () => {
    await fillField('Your weight', '63.85');
    await pressControl('Save');
    await expectButton(/^63\.85 kg, Weight, .*Uploaded, \+2 pt$/);
  });

  it('updates the calories when it is edited', async () => {
    await fillField('Your weight', '100');
    await pressControl('Save');
    await expectButton(/^100\.0 kg, Weight, .*Uploaded/);
    expect((await readDailySteps(phone.server))[0].kcal).toBeCloseTo(321.3);
  });

  it('warns that a deletion removes its points', async () => {
    await pressControl('Delete this record');
    await expectText('The 2 pt that it earned will be removed too.');
  });

  it('loses its points when it is deleted', async () => {
    await pressControl('Delete this record');
    await pressControl('Delete');
    await expectText('No records yet');
    await expectServerBalance(0);
  });

  it.each([
    [11, true],
    [12, false],
  ])('%i seconds after its deletion, offers Undo: %s', async (elapsedSeconds, expected) => {
    await pressControl('Delete this record');
    await pressControl('Delete');
    await expectServerBalance(0);

    act(() => phone.clock.advanceTime(elapsedSeconds * SECOND_MS));

    expect(screen.queryByText('Undo') !== null).toBe(expected);
  });

  it('returns with its points on Undo', async () => {
    await pressControl('Delete this record');
    await pressControl('Delete');
    await expectServerBalance(0);

    await pressControl('Undo');

    await expectButton(/^64\.2 kg, Weight, .*Uploaded, \+2 pt$/);
  });
});
