import { getYear, toDateKey } from '../../src/domain/dates';
import { fillField, press } from './screens';

/** The year at which the birth year picker opens. */
export const PICKER_BIRTH_YEAR = getYear(toDateKey(Date.now())) - 65;

export async function acceptTerms() {
  await press('Get started');
  await press('Agree and continue');
}

export async function fillProfile({ nickname = 'Haru', height = '170' } = {}) {
  await fillField('Nickname', nickname);
  await press(/^Birth year/);
  await press(new RegExp(`^${PICKER_BIRTH_YEAR}`), 'radio');
  await press('Female', 'radio');
  await fillField('Height', height);
}

export async function reachGroupStep(profile = {}) {
  await acceptTerms();
  await fillProfile(profile);
  await press('Continue');
  await press('Hagi City', 'radio');
  await press('Continue');
}

/** Goes from the welcome screen to the last step, which asks for health access. */
export async function reachHealthStep(profile = {}) {
  await reachGroupStep(profile);
  await press('Continue without a group');
}

export async function completeOnboarding(profile = {}) {
  await reachHealthStep(profile);
  await press('Continue');
}
