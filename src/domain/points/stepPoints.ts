import type { StepReading } from '../steps/dailySteps';

/** In ascending order. `points` is the day's total at that threshold, not an increment. */
export const STEP_POINT_THRESHOLDS = [
  { minSteps: 5000, points: 5 },
  { minSteps: 8000, points: 10 },
] as const;

export const MAX_STEP_POINTS = STEP_POINT_THRESHOLDS[1].points;

export interface NextStepAward {
  remainingSteps: number;
  additionalPoints: number;
}

export function calculateStepPoints({
  steps,
  source,
}: Pick<StepReading, 'steps' | 'source'>): number {
  if (source === 'manual') return 0;
  return STEP_POINT_THRESHOLDS.findLast(({ minSteps }) => steps >= minSteps)?.points ?? 0;
}

/**
 * Returns null once the day has all its step points. `paidPoints` exceeds the points for `steps`
 * when the health store has lowered the count after an award.
 */
export function getNextStepAward(steps: number, paidPoints: number): NextStepAward | null {
  const earnedPoints = Math.max(calculateStepPoints({ steps, source: 'health' }), paidPoints);
  const nextThreshold = STEP_POINT_THRESHOLDS.find(({ points }) => points > earnedPoints);
  if (nextThreshold === undefined) return null;
  return {
    remainingSteps: nextThreshold.minSteps - steps,
    additionalPoints: nextThreshold.points - earnedPoints,
  };
}
