import { addDays, type DateKey } from '../dates';

const WELCOME_DAY_COUNT = 7;
const GOAL_REVIEW_INTERVAL_DAYS = 30;

export type HomePromptKind = 'welcome' | 'weeklySummary' | 'recoveryCode' | 'goal';

export function isInWelcomePeriod(signUpDate: DateKey, today: DateKey): boolean {
  return today < addDays(signUpDate, WELCOME_DAY_COUNT);
}

export function isGoalReviewDue(reviewedOn: DateKey | null, today: DateKey): boolean {
  return reviewedOn === null || today >= addDays(reviewedOn, GOAL_REVIEW_INTERVAL_DAYS);
}

/**
 * Returns the due prompt with the highest priority. A summary that was shown on an earlier day has
 * the lowest, so that a resident who never dismisses it is still offered a recovery code.
 */
export function selectHomePrompt(
  isDue: Record<HomePromptKind, boolean>,
  wasSummaryShownEarlier: boolean,
): HomePromptKind | undefined {
  const kinds: HomePromptKind[] = wasSummaryShownEarlier
    ? ['welcome', 'recoveryCode', 'goal', 'weeklySummary']
    : ['welcome', 'weeklySummary', 'recoveryCode', 'goal'];
  return kinds.find((kind) => isDue[kind]);
}
