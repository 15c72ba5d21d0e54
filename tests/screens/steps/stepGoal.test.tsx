import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SECOND_MS } from '../../../src/domain/dates';
import { readUser } from '../../support/account/testUsers';
import { createEstablishedPhone } from '../../support/phone/establishedPhone';
import { network } from '../../support/phone/network';
import {
  expectText,
  fillField,
  launchApp,
  pressControl,
  waitForSync,
} from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';

async function saveGoal(text) {
  await pressControl(/^Daily goal/);
  await fillField('Steps a day', text);
  await pressControl('Save');
}

it('stores the chosen goal on the server', async () => {
  const phone = await createSignedInPhone();
  await launchApp(phone);

  await saveGoal('４，５００');

  await expectText('Goal saved');
  expect((await readUser(phone.server)).dailyStepGoal).toBe(4500);
});

it('applies the chosen goal to today, but not to past days or the points', async () => {
  const phone = await createSignedInPhone();
  phone.healthStore.stepsByDate = {
    [phone.getDate()]: 3000,
    [phone.getDate(-1)]: 4000,
    [phone.getDate(-3)]: 8500,
  };
  await launchApp(phone);

  await saveGoal('4000');

  expect(await screen.findByLabelText('Today: 3,000 of 4,000 steps')).toBeVisible();
  await expectText('New goal line: 4,000');
  await expectText('Goal met on 1 of 7 days');
  await expectText('2,000 more steps for +5 pt');
});

it('opens no milestone when the goal is lowered below today’s steps', async () => {
  const phone = await createSignedInPhone();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 3000 };
  await launchApp(phone);

  await saveGoal('2000');

  expect(await screen.findByLabelText('Today: 3,000 of 2,000 steps')).toBeVisible();
  expect(screen.queryByText('Your first goal day')).toBeNull();
});

it.each([
  ['Raise', '5000', '5500'],
  ['Lower', '1200', '1000'],
  ['Use 8,000 steps', '5000', '8000'],
])('"%s" changes the goal from %s to %s', async (button, text, expected) => {
  await launchApp(await createSignedInPhone());
  await pressControl(/^Daily goal/);
  await fillField('Steps a day', text);

  await pressControl(button);

  expect(await screen.findByDisplayValue(expected)).toBeVisible();
});

it('announces a raised goal to screen readers', async () => {
  await launchApp(await createSignedInPhone());
  await pressControl(/^Daily goal/);

  await pressControl('Raise');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('8,500 steps');
});

it('does not offer the suggested goal when it is already entered', async () => {
  await launchApp(await createSignedInPhone());

  await pressControl(/^Daily goal/);

  await expectText('We suggest 8,000 steps');
  expect(screen.queryByText('Use 8,000 steps')).toBeNull();
});

it('states the range when the goal is outside it', async () => {
  await launchApp(await createSignedInPhone());

  await saveGoal('500');

  await expectText('Enter a value from 1,000 to 30,000');
});

it('charts the saved goal while the typed one is outside the range', async () => {
  await launchApp(await createSignedInPhone());
  await pressControl(/^Daily goal/);

  await fillField('Steps a day', '500');

  expect(screen.getByText(/goal line/i)).toHaveTextContent('Goal line: 8,000');
});

it('keeps the typed goal when the save fails offline', async () => {
  await launchApp(await createSignedInPhone());
  network.setConnected(false);

  await saveGoal('4000');

  await expectText(/^Could not connect/);
  expect(screen.getByDisplayValue('4000')).toBeVisible();
});

it('still shows the cause of a failed save after 11 seconds', async () => {
  const phone = await createSignedInPhone();
  await launchApp(phone);
  network.setConnected(false);
  await saveGoal('4000');
  await expectText(/^Could not connect/);

  act(() => phone.clock.advanceTime(11 * SECOND_MS));

  expect(screen.getByText(/^Could not connect/)).toBeVisible();
});

async function launchOnLaterGoalDay() {
  const phone = await createEstablishedPhone({ seenMilestoneIds: ['firstGoalDay'] });
  phone.healthStore.stepsByDate = { [phone.getDate()]: 8000 };
  await launchApp(phone);
  await waitFor(() => expect(phone.playHaptic).toHaveBeenCalled());
  return phone;
}

it('opens no dialog when the goal is met after the first goal day', async () => {
  await launchOnLaterGoalDay();

  expect(screen.queryByText('Your first goal day')).toBeNull();
});

it('plays one haptic on a goal day, also across a restart', async () => {
  const phone = await launchOnLaterGoalDay();

  await launchApp(phone);
  await waitForSync();

  expect(phone.playHaptic.mock.calls).toEqual([['success']]);
});
