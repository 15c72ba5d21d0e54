import { screen, waitFor } from '@testing-library/react-native';
import { seedBenefits } from '../../../dev/seed/seedBenefits';
import { getUserRef } from '../../../functions/src/firestore/collections';
import { DAY_MS, SECOND_MS } from '../../../src/domain/dates';
import { formatCode } from '../../../src/domain/input';
import { QUERY_CACHE_KEY } from '../../../src/services/storage/storageKeys';
import { parseJapanTime } from '../../support/parseJapanTime';
import { network, waitForIdleNetwork } from '../../support/phone/network';
import { expectText, launchApp, pressControl, expectButton } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { uploadRecord } from '../../support/records/phoneRecords';
import { BLOOD_PRESSURE, DENTAL_CHECKUP } from '../../support/records/testRecords';
import { createTestContext } from '../../support/server/contexts';

let phone;

beforeAll(() => seedBenefits(createTestContext()));

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function launchWithBalance(pointsBalance) {
  const { firestore, userId } = phone.server;
  const fields = { pointsBalance, seenMilestoneIds: ['tier_bronze', 'tier_silver'] };
  await getUserRef(firestore, userId).update(fields);
  await phone.account.user.update(fields);
  await launchApp(phone);
}

async function openBenefitCard() {
  await pressControl(/^Points balance/);
  await pressControl('Show benefit card');
}

describe('Home', () => {
  it('shows what each type has earned today', async () => {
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
    await launchWithBalance(1240);
    await expectButton('Next: Gold card, 760 pt to go');
  });
});

describe('Points', () => {
  it.each([
    ['the history', BLOOD_PRESSURE, 'First reading of the day'],
    ['deferred points', DENTAL_CHECKUP, '20 pt still to come'],
  ])('shows %s', async (_name, fields, expected) => {
    await uploadRecord(phone, fields);
    await launchApp(phone);
    await pressControl(/^Points balance/);
    await expectText(expected);
  });

  it('marks the tiers that are reached', async () => {
    await launchWithBalance(1240);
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

describe('the benefit card', () => {
  it('states the missing points before the first tier', async () => {
    await launchWithBalance(299);
    await openBenefitCard();
    await expectText('No card yet');
    await expectText('1 pt to the Bronze card');
  });

  it('has a clock that ticks', async () => {
    phone.clock.setTime(parseJapanTime(`${phone.getDate()}T09:41:27`));
    await launchWithBalance(1240);
    await openBenefitCard();
    await expectText(/9:41:27$/);

    phone.clock.advanceTime(SECOND_MS);

    await expectText(/9:41:28$/);
  });

  it('is expired after the last valid day', async () => {
    phone.clock.setTime(phone.clock.getTime() + 367 * DAY_MS);
    await launchWithBalance(1240);
    await openBenefitCard();
    await expectText('Your card has expired');
  });

  it('filters the shops by municipality', async () => {
    await launchWithBalance(1240);
    await openBenefitCard();

    await pressControl('Area, Hagi City');
    await pressControl('Ube City', 'radio');

    await expectText('Blue Sky Pool');
    expect(screen.queryByText('Harbour Bakery')).toBeNull();
  });

  it('opens offline after a restart, although only Home was opened online', async () => {
    await launchWithBalance(1240);
    await waitFor(() => {
      const storedCache = phone.plainStorage.items.get(QUERY_CACHE_KEY);
      expect(['Silver', 'Harbour Bakery'].every((text) => storedCache.includes(text))).toBe(true);
    });
    await waitForIdleNetwork();
    network.setConnected(false);

    await launchApp(phone);
    await openBenefitCard();

    await expectText(formatCode(phone.account.user.get().cardNumber));
    await expectText('Harbour Bakery');
  });
});
