import { getWeekRange, toDateKey } from '../../domain/dates';
import {
  isGoalReviewDue,
  isInWelcomePeriod,
  selectHomePrompt,
  type HomePromptKind,
} from '../../domain/home/prompts';
import { isGoalMismatched } from '../../domain/steps/stepGoal';
import { isRecoveryCodeDue } from '../../domain/transfer/transfer';
import {
  DISMISSED_SUMMARY_WEEK,
  IS_WELCOME_DISMISSED,
  SUMMARY_SHOWN_ON,
} from '../../services/home/promptSettings';
import { GOAL_REVIEWED_ON } from '../../services/steps/saveStepGoal';
import { DISMISSED_RECOVERY_STATUS } from '../../services/transfer/transferSettings';
import { useSetting, useUser } from '../account/useAccount';
import { useGoalSuggestion, useRecentSteps, useStepGoal } from '../steps/useStepGoal';
import { useToday } from '../ui/useDeviceStatus';
import { useLastWeek } from './useLastWeek';

/** With fewer days of steps, the average is too unreliable for a goal prompt. */
const MIN_GOAL_REVIEW_DAY_COUNT = 5;

export function useIsWelcomeDue(): boolean {
  const { createdAt } = useUser();
  const isDismissed = useSetting(IS_WELCOME_DISMISSED);
  return isInWelcomePeriod(toDateKey(createdAt), useToday()) && !isDismissed;
}

function useIsGoalPromptDue(): boolean {
  const goal = useStepGoal();
  const suggestion = useGoalSuggestion();
  const recentSteps = useRecentSteps();
  const isReviewDue = isGoalReviewDue(useSetting(GOAL_REVIEWED_ON), useToday());
  if (recentSteps === null || recentSteps.dayCount < MIN_GOAL_REVIEW_DAY_COUNT) return false;
  return isReviewDue && isGoalMismatched(goal, suggestion.goal, recentSteps.averageSteps);
}

export function useHomePrompt(): HomePromptKind | undefined {
  const user = useUser();
  const today = useToday();
  const lastWeek = useLastWeek();
  const dismissedWeek = useSetting(DISMISSED_SUMMARY_WEEK);
  const dismissedStatus = useSetting(DISMISSED_RECOVERY_STATUS);
  const shownOn = useSetting(SUMMARY_SHOWN_ON);
  const isDue = {
    welcome: useIsWelcomeDue(),
    weeklySummary: lastWeek !== null && lastWeek.period.startDate !== dismissedWeek,
    recoveryCode: isRecoveryCodeDue(user, today) && user.recoveryCodeStatus !== dismissedStatus,
    goal: useIsGoalPromptDue(),
  };
  const wasSummaryShownEarlier =
    shownOn !== null && shownOn >= getWeekRange(today).startDate && shownOn < today;
  return selectHomePrompt(isDue, wasSummaryShownEarlier);
}
