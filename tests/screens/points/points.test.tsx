import { screen } from '@testing-library/react-native';
import { seedBenefits } from '../../../dev/seed/seedBenefits';
import { DAY_MS } from '../../../src/domain/dates';
import { storeEvent } from '../../support/events/storeEvent';
import { parseJapanTime } from '../../support/parseJapanTime';
import { expectText, launchApp, pressControl, expectButton } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { launchWithBalance } from '../../support/points/pointScreens';
import { storePointEntry } from '../../support/points/TestResident';
import { uploadRecord } from '../../support/records/phoneRecords';
import { BLOOD_PRESSURE, DENTAL_CHECKUP } from '../../support/records/testRecords';
import { createTestContext } from '../../support/server/contexts';

let phone;

// Seeded a year ahead, so that the tiers have no expiry warning in March.
beforeAll(() => seedBenefits({ ...createTestContext(), now: Date.now() + 366 * DAY_MS }));

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('Home', () => {
  it('shows what each type has earned today', async () => {
    // In the morning or the evening, the tile shows the day parts instead of the value.
    phone.clock.setTime(parseJapanTime(`${phone.getDate()}T14:00`));
    await uploadRecord(phone, BLOOD_PRESSURE);
    await launchApp(phone);
    await expectButton('Log: Blood pressure, 128/82 mmHg, +3 pt');
  });

  it('explains points that an earlier check-up earned today', async () => {
    await uploadRecord(phone, DENTAL_CHECKUP, -3);
    await launchApp(phone);
    await expectButton('Log: Check-up, From an earlier visit, +30 pt');
  });

  it('shows the points to the next tier', async () => {
    await launchWithBalance(phone, 1240);
    await expectButton('Next: Gold card, 760 pt to go');
  });
});

describe('Points', () => {
  it('explains a day that a check-up has filled', async () => {
    await uploadRecord(phone, BLOOD_PRESSURE);
    await uploadRecord(phone, DENTAL_CHECKUP);
    await launchApp(phone);

    await pressControl(/^Points balance/);

    for (const text of [
      'First reading of the day',
      /^Dental/,
      '27 of its 50 pt',
      'The daily limit of 30 pt was reached.',
      '23 pt still to come',
    ]) {
      await expectText(text);
    }
  });

  it('names and sums the entries outside the cap', async () => {
    await storePointEntry(phone.server, {
      reason: 'event',
      points: 40,
      title: '散歩',
      titleEn: 'Castle walk',
    });
    await storePointEntry(phone.server, { reason: 'adjustment', points: -5, title: 'Paid twice' });
    await storePointEntry(phone.server, { reason: 'unknownReason', points: 1 });
    await launchApp(phone);

    await pressControl(/^Points balance/);

    for (const text of ['Castle walk', 'Paid twice', '−5', 'Other', '+36 pt'])
      await expectText(text);
    expect(screen.queryByText(/^The daily limit/)).toBeNull();
  });

  it('requests the title of an event entry that version 1.0.0 stored', async () => {
    const refId = await storeEvent(phone.server, { title: 'Spring fair', startsAt: 0, endsAt: 1 });
    await storePointEntry(phone.server, { reason: 'event', points: 20, refId });
    await launchApp(phone);
    await pressControl(/^Points balance/);
    await expectText('Spring fair');
  });

  it('marks the tiers that are reached', async () => {
    await launchWithBalance(phone, 1240);
    await pressControl(/^Points balance/);
    expect(await screen.findAllByLabelText(/, Reached$/)).toHaveLength(2);
  });

  it('explains how to earn points', async () => {
    await uploadRecord(phone, BLOOD_PRESSURE);
    await launchApp(phone);
    await pressControl(/^Points balance/);
    await pressControl('How to earn points');
    await expectText('50 pt');
  });
});
