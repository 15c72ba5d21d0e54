import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { readUser } from '../../support/account/testUsers';
import {
  acceptTerms,
  completeOnboarding,
  fillProfile,
  PICKER_BIRTH_YEAR,
  reachHealthStep,
} from '../../support/onboarding/onboardingScreens';
import { dropReplies, isCallTo, network, waitForIdleNetwork } from '../../support/phone/network';
import {
  expectButton,
  expectText,
  fillField,
  launchApp,
  pressControl,
  waitForSync,
} from '../../support/phone/screens';
import { TestPhone } from '../../support/phone/TestPhone';

let phone;

beforeEach(async () => {
  phone = new TestPhone();
  await launchApp(phone);
});

it('stores the profile from full-width input', async () => {
  await completeOnboarding({ nickname: '\u3000はる ', height: '１７０．５' });
  await waitForSync();

  expect(await readUser(phone.server)).toMatchObject({
    nickname: 'はる',
    birthYear: PICKER_BIRTH_YEAR,
    sex: 'f',
    heightCm: 170.5,
    municipalityId: '35204',
    termsVersion: 1,
  });
});

it('keeps the refresh token out of plain storage', async () => {
  await completeOnboarding();
  await waitForSync();

  expect([...phone.keychain.items.values()].join()).toContain('refreshToken');
  expect([...phone.plainStorage.items.values()].join()).not.toContain('refreshToken');
});

it('switches to Japanese on the welcome screen', async () => {
  await pressControl('日本語');
  await expectButton('はじめる');
});

it('accepts 14 kana that convert to an 8-character nickname', async () => {
  await acceptTerms();
  await fillProfile({ nickname: 'やまぐちけんのさんぽめいじん' });
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('やまぐちけんのさんぽめいじん');

  await fillField('Nickname', '山口県の散歩名人');
  await pressControl('Continue');

  await expectText('Where you live');
});

it.each([
  [{ nickname: 'H' }, 'Use 2 to 12 characters'],
  [{ height: '17' }, 'Enter a value from 100 to 250'],
])('rejects the profile %j', async (profile, expectedMessage) => {
  await acceptTerms();
  await fillProfile(profile);
  await pressControl('Continue');
  await expectText(expectedMessage);
});

it('closes the keyboard to show a missing birth year', async () => {
  await acceptTerms();
  await fillField('Nickname', 'Haru');
  await fillField('Height', '170');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressControl('Continue');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('names a missing birth year beside Continue', async () => {
  await acceptTerms();
  await pressControl('Continue');
  await expectText('Choose your birth year');
});

it('names a missing sex once the birth year is chosen', async () => {
  await acceptTerms();
  await pressControl('Continue');
  await pressControl(/^Birth year/);
  await pressControl(new RegExp(`^${PICKER_BIRTH_YEAR}`), 'radio');
  await expectText('Choose your sex');
});

it('requires a municipality', async () => {
  await acceptTerms();
  await fillProfile();
  await pressControl('Continue');
  await screen.findByText('Where you live');
  await pressControl('Continue');
  await expectText('Choose your municipality');
});

it('has no Continue button while the municipalities cannot load', async () => {
  await acceptTerms();
  await fillProfile();
  network.setConnected(false);
  await pressControl('Continue');
  await screen.findByText('Could not load this');
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

it('keeps the input after going back', async () => {
  await acceptTerms();
  await fillField('Nickname', 'Haru');

  await pressControl('Back');
  await pressControl('Agree and continue');

  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Haru');
});

it('reopens the same step with its input after a restart', async () => {
  await acceptTerms();
  await fillField('Nickname', 'Haru');
  await waitForIdleNetwork();

  await launchApp(phone);

  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Haru');
});

it('completes with the same input after failing offline', async () => {
  await reachHealthStep();
  network.setConnected(false);
  await pressControl('Continue');
  await screen.findByText(/^Could not connect/);

  network.setConnected(true);
  await pressControl('Continue');
  await waitForSync();

  expect(await readUser(phone.server)).toMatchObject({ nickname: 'Haru' });
});

it('signs up once when the first createAccount reply is lost', async () => {
  await reachHealthStep();
  dropReplies(isCallTo('createAccount'));
  await pressControl('Continue');
  await screen.findByText(/^Could not connect/);

  network.interceptor = null;
  await pressControl('Continue');
  await waitForSync();

  expect(network.requests.filter(({ url }) => url.includes('accounts:signUp'))).toHaveLength(1);
});

it('opens Home when the resident refuses health access', async () => {
  phone.healthStore.promptResult = 'denied';
  await completeOnboarding();
  await expectText('We can’t read your steps');
});

it('offers health access again on Home when the prompt fails', async () => {
  jest.spyOn(phone.healthStore, 'requestAccess').mockRejectedValue(new Error('no activity'));
  await completeOnboarding();
  await expectText('Count your steps automatically');
});

it('stores the sign-in after secure storage has failed since start-up', async () => {
  phone.keychain.shouldFailWrite = () => true;
  await launchApp(phone);
  await completeOnboarding();
  await screen.findByText(/^Could not save on this phone/);

  phone.keychain.shouldFailWrite = () => false;
  await pressControl('Continue');
  await waitForSync();

  expect([...phone.keychain.items.values()].join()).toContain('refreshToken');
});
