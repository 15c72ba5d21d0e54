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

/** Returns null once `steps` has reached the highest threshold. */
export function getNextStepAward(steps: number): NextStepAward | null {
  const nextThreshold = STEP_POINT_THRESHOLDS.find(({ minSteps }) => steps < minSteps);
  if (nextThreshold === undefined) return null;
  return {
    remainingSteps: nextThreshold.minSteps - steps,
    additionalPoints: nextThreshold.points - calculateStepPoints({ steps, source: 'health' }),
  };
}
