import { getWeekRange, isInRange, type DateKey } from '../../domain/dates';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';
import { GOAL_REVIEWED_ON } from '../steps/saveStepGoal';

export const IS_WELCOME_DISMISSED: Setting<boolean> = {
  key: 'isWelcomeDismissed',
  defaultValue: false,
};

/** The Monday of the last week whose summary was dismissed. */
export const DISMISSED_SUMMARY_WEEK: Setting<DateKey | null> = {
  key: 'dismissedSummaryWeek',
  defaultValue: null,
};

/** The date on which Home first showed the latest summary. */
export const SUMMARY_SHOWN_ON: Setting<DateKey | null> = {
  key: 'summaryShownOn',
  defaultValue: null,
};

/** The welcome card offers a goal, so dismissing it also declines that suggestion. */
export async function dismissWelcome({ settings, device }: AccountStores): Promise<void> {
  await settings.set(GOAL_REVIEWED_ON, device.store.getState().today);
  await settings.set(IS_WELCOME_DISMISSED, true);
}

/** Stores today's date once a week. */
export async function markSummaryShown({ settings, device }: AccountStores): Promise<void> {
  const { today } = device.store.getState();
  const shownOn = settings.get(SUMMARY_SHOWN_ON);
  if (shownOn !== null && isInRange(shownOn, getWeekRange(today))) return;
  await settings.set(SUMMARY_SHOWN_ON, today);
}
