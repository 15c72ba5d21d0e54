import { screen } from '@testing-library/react-native';
import { completeOnboarding } from '../support/onboarding/onboardingScreens';
import { expectText, launchApp, pressControl } from '../support/phone/screens';
import { createSignedInPhone, TestPhone } from '../support/phone/TestPhone';
import { readPointEntries } from '../support/points/readPointEntries';

it('acceptance check 1: onboarding with height 170 shows the steps and 0.765 m per step', async () => {
  const phone = new TestPhone();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 4000 };
  await launchApp(phone);

  await completeOnboarding({ height: '170' });

  await expectText('4,000');
  await expectText('3.06');
});

it('acceptance check 2: 8,200 steps earn 10 points once and show 500 yen', async () => {
  const phone = await createSignedInPhone();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 8200 };

  await launchApp(phone);
  await screen.findByLabelText('Points balance 10 pt');
  await phone.account.refresh();

  await expectText('¥500');
  expect(await readPointEntries(phone.server)).toMatchObject([{ reason: 'steps', points: 10 }]);
});

it('acceptance check 6: a denied permission shows a banner that opens the settings', async () => {
  const phone = await createSignedInPhone();
  phone.healthStore.access = 'denied';

  await launchApp(phone);
  await expectText('We can’t read your steps');
  await pressControl('Open settings');

  expect(phone.healthStore.settingsOpenCount).toBe(1);
});
