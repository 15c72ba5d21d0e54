import { getYear, toDateKey } from '../../../src/domain/dates';
import { fillField, pressControl } from '../phone/screens';

/** The year at which the birth year picker opens. */
export const PICKER_BIRTH_YEAR = getYear(toDateKey(Date.now())) - 65;

export async function acceptTerms() {
  await pressControl('Get started');
  await pressControl('Agree and continue');
}

export async function fillProfile({ nickname = 'Haru', height = '170' } = {}) {
  await fillField('Nickname', nickname);
  await pressControl(/^Birth year/);
  await pressControl(new RegExp(`^${PICKER_BIRTH_YEAR}`), 'radio');
  await pressControl('Female', 'radio');
  await fillField('Height', height);
}

export async function reachGroupStep(profile = {}) {
  await acceptTerms();
  await fillProfile(profile);
  await pressControl('Continue');
  await pressControl('Hagi City', 'radio');
  await pressControl('Continue');
}

/** Goes from the welcome screen to the last step, which asks for health access. */
export async function reachHealthStep(profile = {}) {
  await reachGroupStep(profile);
  await pressControl('Continue without a group');
}

export async function completeOnboarding(profile = {}) {
  await reachHealthStep(profile);
  await pressControl('Continue');
}
