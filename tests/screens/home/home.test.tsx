import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { DAY_MS } from '../../../src/domain/dates';
import { readUser } from '../../support/account/testUsers';
import { parseJapanTime } from '../../support/parseJapanTime';
import { createEstablishedPhone } from '../../support/phone/establishedPhone';
import { network } from '../../support/phone/network';
import {
  expectButton,
  expectText,
  launchApp,
  pressControl,
  waitForSync,
} from '../../support/phone/screens';
import { createSignedInPhone, TestPhone } from '../../support/phone/TestPhone';
import { storeRecord } from '../../support/records/storedRecords';
import { BLOOD_PRESSURE } from '../../support/records/testRecords';
import { storeDailySteps } from '../../support/steps/storedSteps';

describe('the welcome card', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSignedInPhone();
    phone.healthStore.stepsByDate = { [phone.getDate(-2)]: 5000, [phone.getDate(-1)]: 5200 };
    await launchApp(phone);
    await waitForSync();
  });

  it('gives the first stamp, explains the points and suggests a goal', async () => {
    await expectText(/^Here is your first stamp. From Hagi City/);
    await expectText('You already have 10 pt');
    await expectText('Daily goal: try 5,500 steps');
  });

  it('is followed by no other prompt after a dismissal and a restart', async () => {
    await pressControl('Dismiss the welcome');
    await phone.account.refresh();

    await launchApp(phone);
    await waitForSync();

    expect(screen.queryByText(/^(Welcome, |Try a goal)/)).toBeNull();
  });
});

describe('a goal that is far above the recent average', () => {
  const GOAL_PROMPT = 'Try a goal of 4,000 steps?';
  /** Before last week, so that no weekly summary is due. */
  const DAY_OFFSETS = [-24, -23, -22, -21, -20];
  let phone;

  beforeEach(async () => {
    phone = await createEstablishedPhone({ recoveryCodeStatus: 'active' });
    for (const dayOffset of DAY_OFFSETS)
      await storeDailySteps(phone.server, phone.getDate(dayOffset), 3500);
    await launchApp(phone);
    await expectText(GOAL_PROMPT);
  });

  it('is replaced from the prompt', async () => {
    await pressControl('Use this goal');

    await expectText('Goal saved');
    expect((await readUser(phone.server)).dailyStepGoal).toBe(4000);
  });

  it('is prompted for again 30 days after a dismissal', async () => {
    await pressControl('Keep my goal');
    await waitFor(() => expect(screen.queryByText(GOAL_PROMPT)).toBeNull());
    network.setConnected(false);

    phone.clock.advanceTime(30 * DAY_MS);
    for (const dayOffset of DAY_OFFSETS)
      await phone.account.steps.saveManualSteps(phone.getDate(dayOffset), 3500);

    await expectText(GOAL_PROMPT);
  });
});

it('shows only the weekly summary while a recovery code is also due', async () => {
  const phone = await createEstablishedPhone();
  await storeDailySteps(phone.server, phone.getDate(-7), 3500);

  await launchApp(phone);
  await expectText('Your week in review');

  expect(screen.queryAllByText(/recovery code/i)).toEqual([]);
});

it('shrinks the health banner to its title and link after steps are typed', async () => {
  const phone = await createSignedInPhone();
  phone.healthStore.access = 'denied';
  await phone.account.steps.saveManualSteps(phone.getDate(-1), 4000);

  await launchApp(phone);

  await expectButton('Open settings');
  await expectButton('Enter steps');
  expect(screen.queryByText(/^Allow access/)).toBeNull();
});

it.each([
  ['07:00', 'Morning done, evening not yet'],
  ['00:30', 'Morning not yet, evening not yet'],
])('at 8:00 after a reading at %s, labels the pressure tile "%s"', async (time, expected) => {
  const phone = await createEstablishedPhone();
  const date = phone.getDate(-1);
  const recordedAt = parseJapanTime(`${date}T${time}`);
  await storeRecord(phone.server, { ...BLOOD_PRESSURE, recordedAt });
  phone.clock.setTime(parseJapanTime(`${date}T08:00`));

  await launchApp(phone);

  await expectButton(new RegExp(`^Log: Blood pressure, ${expected}`));
});

it('offers no points on a tile at the daily cap', async () => {
  const phone = await createEstablishedPhone();
  await storeRecord(phone.server, {
    type: 'checkup',
    checkupKind: 'dental',
    recordedAt: phone.clock.getTime(),
  });

  await launchApp(phone);

  await expectButton('Log: Weight, Today’s point limit reached');
});

it('animates the balance from its previous value unless Reduce Motion is on', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
  const phone = await createEstablishedPhone({ pointsBalance: 100 });
  await launchApp(phone);
  await waitForSync();
  const createPausedAnimation = (value, { toValue }) => ({
    start: () => value.stopAnimation((fromValue) => value.setValue((fromValue + toValue) / 2)),
    stop: () => {},
  });
  const timing = jest.spyOn(Animated, 'timing').mockImplementation(createPausedAnimation);

  await phone.account.user.update({ pointsBalance: 110 });

  await expectText('105 pt').finally(() => timing.mockRestore());
});

it('changes the text size on the Welcome screen', async () => {
  const phone = new TestPhone();
  await launchApp(phone);

  await pressControl('Large', 'radio');

  expect(phone.services.preferences.get().textScale).toBe(1.2);
});
