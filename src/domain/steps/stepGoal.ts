import { object } from 'yup';
import { getYear, type DateKey } from '../dates';
import { createIntegerSchema, type Bounds } from '../validation';

export const STEP_GOAL_BOUNDS: Bounds = { min: 1000, max: 30_000 };
export const STEP_GOAL_INCREMENT = 500;

/** From the health ministry's Physical Activity and Exercise Guide for Health Promotion 2023. */
export const STEP_GUIDELINE = { adultSteps: 8000, seniorSteps: 6000, seniorAge: 65 } as const;

export const stepGoalSchema = object({
  dailyStepGoal: createIntegerSchema(STEP_GOAL_BOUNDS).required('required'),
});

/** Uses the age that the resident reaches in the year of `today`: the birthday is not stored. */
export function getSuggestedGoal(birthYear: number, today: DateKey): number {
  const { adultSteps, seniorSteps, seniorAge } = STEP_GUIDELINE;
  return getYear(today) - birthYear >= seniorAge ? seniorSteps : adultSteps;
}

export function clampGoal(goal: number): number {
  return Math.min(Math.max(goal, STEP_GOAL_BOUNDS.min), STEP_GOAL_BOUNDS.max);
}

export function countGoalDays(days: { steps: number }[], goal: number): number {
  return days.filter(({ steps }) => steps >= goal).length;
}
