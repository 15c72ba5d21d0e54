import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../src/domain/dates';
import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { Scene } from '../Scene';
import { scrollToText } from './scrollToText';

export const showStepHistoryAndGoal: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(DEMO_RESIDENT_ID);
  await phone.pressControl(t('stepHistory.title'));
  await phone.waitForText(t('cohortComparison.title'));
  await capture('step-history');
  await phone.pressControl(t('common.previousMonth'));
  await scrollToText(phone, t('stepHistory.average'));
  await capture('step-history-previous-month');
  await scrollToText(phone, t('stepHistory.yearTitle'));
  await capture('step-history-year');

  await phone.pressControl(t('stepGoal.title'));
  await capture('step-goal');
  await phone.fillField(t('stepGoal.field'), '500');
  await phone.pressControl(t('common.save'));
  await capture('step-goal-error');
};

export const showEvictedHistory: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident({ createdAt: Timestamp.fromMillis(Date.now() - 800 * DAY_MS) });
  await phone.pressControl(t('stepHistory.title'));
  await phone.pressControl(t('common.previousMonth'));
  await phone.pressControl(t('common.previousMonth'));
  await capture('step-history-empty');
};

export const showManualSteps: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.launchApp();
  await phone.updateSimulator({ healthAccess: 'denied' });
  await phone.signInAsNewResident();
  await phone.updateSimulator({ network: 'offline' });
  await phone.pressControl(t('manualSteps.title'));
  await phone.fillField(t('manualSteps.steps'), '200000');
  await phone.pressControl(t('common.save'));
  await capture('manual-steps-error');

  await phone.pressControl(t('common.close'));
  await capture('manual-steps-discard');
  await phone.pressControl(t('exitPrompts.unsavedInput.keepEditing'));
  await phone.fillField(t('manualSteps.steps'), '4,200');
  await phone.pressControl(t('common.save'));
  await phone.waitForText(t('manualSteps.saved'));
  await capture('manual-steps-saved-offline');
  await phone.pressControl(t('manualSteps.title'));
  await capture('manual-steps-removable');
};
