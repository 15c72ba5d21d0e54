import type { DailySteps } from '../steps/dailySteps';

export type UnrankedStepsReason = 'noSteps' | 'manualSteps' | 'overStepLimit';

export type MissingRowReason =
  | UnrankedStepsReason
  | 'excluded'
  | 'noGroup'
  | 'tooFewMembers'
  | 'awaitingUpdate'
  | 'notCounted';

/** Returns null when one of `days` counts in rankings. */
export function findUnrankedStepsReason(days: DailySteps[]): UnrankedStepsReason | null {
  const daysWithSteps = days.filter(({ steps }) => steps > 0);
  if (daysWithSteps.length === 0) return 'noSteps';

  const measuredDays = daysWithSteps.filter(({ source }) => source === 'health');
  if (measuredDays.length === 0) return 'manualSteps';
  return measuredDays.every(({ exceedsStepLimit }) => exceedsStepLimit) ? 'overStepLimit' : null;
}
