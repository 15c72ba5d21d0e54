import type { Scene } from '../Scene';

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
