import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { DAY_MS, SECOND_MS } from '../../../src/domain/dates';
import storageVersion1 from '../../services/storage/fixtures/storageVersion1.json';
import { readUser } from '../../support/account/testUsers';
import { isFirestoreWrite, network, replyWithError } from '../../support/phone/network';
import { expectText, fillField, pressControl, expectButton } from '../../support/phone/screens';
import { startOfflineWithStorage } from '../../support/phone/startWithStorage';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { uploadRecord } from '../../support/records/phoneRecords';
import { launchOnRecords } from '../../support/records/recordScreens';
import { storeRecord } from '../../support/records/storedRecords';
import {
  BLOOD_PRESSURE,
  CANCER_CHECKUP,
  createTestRecord,
  DENTAL_CHECKUP,
  WEIGHT,
} from '../../support/records/testRecords';
import { readDailySteps } from '../../support/steps/storedSteps';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function expectServerBalance(expected) {
  await waitFor(async () => expect((await readUser(phone.server)).pointsBalance).toBe(expected));
}

async function addWeight(text) {
  fireEvent.press((await screen.findAllByLabelText('Add record'))[0]);
  await screen.findByLabelText('Systolic (upper)');
  await pressControl('Weight', 'radio');
  await fillField('Your weight', text);
  await pressControl('Save');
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
    await addWeight('65');
    await expectButton(/^65\.0 kg, Weight/);
  });
});

describe('with 600 records on 300 days', () => {
  let scrollToOffset;

  beforeEach(async () => {
    network.setConnected(false);
    const entries = Array.from({ length: 600 }, (_, index) => {
      const time = phone.clock.getTime() - (1 + Math.floor(index / 2)) * DAY_MS;
      return {
        kind: 'record',
        value: createTestRecord(time, { ...WEIGHT, weightKg: 50 + index / 10 }),
      };
    });
    await phone.account.localStore.saveEntries(entries);
    await phone.account.localStore.storeSyncResults(phone.account.localStore.getData().outbox, []);
    await launchOnRecords(phone);
    await expectButton(/^50\.0 kg, Weight/);
    scrollToOffset = jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, 'scrollToOffset');
  });

  it('renders only the first days after a save', async () => {
    await addWeight('45');

    await expectButton(/^45\.0 kg, Weight/);
    expect(screen.getAllByLabelText(/ kg, Weight/).length).toBeLessThan(20);
  });

  it('scrolls to a new record', async () => {
    await addWeight('45');

    await waitFor(() =>
      expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false }),
    );
  });

  it('keeps the list and its position after an edit', async () => {
    await pressControl(/^50\.0 kg, Weight/);
    await fillField('Your weight', '45');

    await pressControl('Save');

    await expectButton(/^45\.0 kg, Weight/);
    expect(screen.UNSAFE_getByType(FlatList).instance.scrollToOffset).not.toHaveBeenCalled();
  });
});

it('says once that a day with two records is uploaded', async () => {
  await uploadRecord(phone, WEIGHT);
  await uploadRecord(phone, DENTAL_CHECKUP);

  await launchOnRecords(phone);

  expect(await screen.findAllByText('Uploaded')).toHaveLength(1);
});

it('edits a reading that format version 1 stored', async () => {
  phone = await startOfflineWithStorage(storageVersion1);
  await phone.services.preferences.update({ language: 'en' });
  await launchOnRecords(phone);
  await pressControl(/128\/82, .*Pulse 66/);
  await fillField('Systolic (upper)', '131');

  await pressControl('Save');

  await expectButton(/131\/82, .*Pulse 66, Pending/);
});

describe('changing a check-up to a kind that is already claimed', () => {
  beforeEach(async () => {
    await uploadRecord(phone, DENTAL_CHECKUP);
    await uploadRecord(phone, CANCER_CHECKUP);
    await launchOnRecords(phone);
    await pressControl(/^Dental check-up, Check-up/);
    await pressControl('Cancer screening', 'radio');
    await pressControl('Save');
  });

  it('warns before it saves', async () => {
    await expectText('This change removes 50 pt');
    expect(phone.account.localStore.getData().outbox).toEqual([]);
  });

  it('removes the stated points once it is confirmed', async () => {
    await pressControl('Save the change');
    await expectText('Saved. This change removed 50 pt.');
  });
});

it('downloads records from before the retained months on request', async () => {
  const recordedAt = phone.clock.getTime() - 420 * DAY_MS;
  await storeRecord(phone.server, { ...BLOOD_PRESSURE, recordedAt });
  await phone.account.user.update({ createdAt: recordedAt });
  await launchOnRecords(phone);
  await expectText('No recent records');

  await pressControl(/^Show before/);

  await expectButton(/128\/82, .*Uploaded$/);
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

  it('offers Retry and stays listed when the server refuses its deletion', async () => {
    replyWithError(isFirestoreWrite, 403, 'PERMISSION_DENIED');
    await pressControl('Delete this record');

    await pressControl('Delete');

    await expectButton('Retry');
    await expectButton(/^64\.2 kg, Weight, .*Deletion failed/);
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
