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

export const showMilestones: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident({ pointsBalance: 1000, seenMilestoneIds: [] });
  await phone.waitForText(t('milestones.openCard'));
  await capture('milestone-tier');

  await phone.updateSimulator({ todaySteps: 8400 });
  await phone.waitForText(t('milestones.firstGoalDay.title'));
  await capture('milestone-several');
  await phone.pressControl(t('milestones.later'));
  await capture('home-goal-met');

  await phone.signInAsNewResident({
    historyDayCount: 28,
    seenMilestoneIds: ['firstGoalDay', 'tier_bronze'],
  });
  await phone.waitForText(t('milestones.bloodPressureDays.title', { days: 7 }));
  await capture('milestone-blood-pressure');
};

export const showEvictedHistory: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident({ createdAt: Timestamp.fromMillis(Date.now() - 800 * DAY_MS) });
  await phone.pressControl(t('stepHistory.title'));
  await phone.pressControl(t('common.previousMonth'));
  await phone.pressControl(t('common.previousMonth'));
  await capture('step-history-empty');

  await phone.pressControl(t('common.back'));
  await phone.pressControl(t('tabs.Menu'), 'tab');
  await phone.pressControl(t('menu.exportData'));
  await capture('data-export');
  await phone.updateSimulator({ network: 'offline' });
  await phone.pressControl(t('dataExport.exportAll'));
  await phone.waitForText(t('dataExport.downloadFailed'));
  await capture('data-export-offline');
};
