import { object } from 'yup';
import { addDays, getYear, type DateKey } from '../dates';
import { createIntegerSchema, type Bounds } from '../validation';
import type { StepReading } from './dailySteps';

export const STEP_GOAL_BOUNDS: Bounds = { min: 1000, max: 30_000 };
export const STEP_GOAL_INCREMENT = 500;

/** From the health ministry's Physical Activity and Exercise Guide for Health Promotion 2023. */
export const STEP_GUIDELINE = { adultSteps: 8000, seniorSteps: 6000, seniorAge: 65 } as const;

const MIN_SUGGESTED_GOAL = 2000;
/** A smaller difference would prompt every resident who has just met a suggested goal. */
const MIN_GOAL_MISMATCH_STEPS = 1000;

export const stepGoalSchema = object({
  dailyStepGoal: createIntegerSchema(STEP_GOAL_BOUNDS).required('required'),
});

interface PastStepGoal {
  /** The last date on which `goal` applied. */
  endDate: DateKey;
  /** Null if the resident had not chosen one. */
  goal: number | null;
}

export interface StepGoalFields {
  /** Null until the resident chooses a goal. */
  dailyStepGoal: number | null;
  /** Oldest first. */
  pastStepGoals?: PastStepGoal[];
}

export type GoalOwner = StepGoalFields & { birthYear: number };
type Day = Pick<StepReading, 'date' | 'steps'>;

/** Uses the age that the resident reaches in the year of `date`: the birthday is not stored. */
function getGuidelineSteps(birthYear: number, date: DateKey): number {
  const { adultSteps, seniorSteps, seniorAge } = STEP_GUIDELINE;
  return getYear(date) - birthYear >= seniorAge ? seniorSteps : adultSteps;
}

/** Returns the goal that applied on `date`, which is the guideline if none was chosen. */
export function getGoalOnDate(owner: GoalOwner, date: DateKey): number {
  const pastGoal = owner.pastStepGoals?.find(({ endDate }) => date <= endDate);
  const chosenGoal = pastGoal === undefined ? owner.dailyStepGoal : pastGoal.goal;
  return chosenGoal ?? getGuidelineSteps(owner.birthYear, date);
}

/** Returns the fields that make `goal` apply from `today`, and leave earlier dates unchanged. */
export function changeGoal(
  { dailyStepGoal, pastStepGoals = [] }: StepGoalFields,
  goal: number,
  today: DateKey,
): StepGoalFields {
  const endDate = addDays(today, -1);
  const isRecorded = pastStepGoals.some((pastGoal) => pastGoal.endDate >= endDate);
  if (isRecorded || goal === dailyStepGoal) return { dailyStepGoal: goal };
  return {
    dailyStepGoal: goal,
    pastStepGoals: [...pastStepGoals, { endDate, goal: dailyStepGoal }],
  };
}

export interface GoalSuggestion {
  goal: number;
  /** What determined `goal`. */
  basis: 'average' | 'guideline' | 'minimum';
}

/** `averageSteps` is null when the resident has no recent steps. */
export function suggestGoal(
  averageSteps: number | null,
  birthYear: number,
  today: DateKey,
): GoalSuggestion {
  const guideline = { goal: getGuidelineSteps(birthYear, today), basis: 'guideline' } as const;
  if (averageSteps === null) return guideline;

  const goal = (Math.round(averageSteps / STEP_GOAL_INCREMENT) + 1) * STEP_GOAL_INCREMENT;
  if (goal > guideline.goal) return guideline;
  if (goal < MIN_SUGGESTED_GOAL) return { goal: MIN_SUGGESTED_GOAL, basis: 'minimum' };
  return { goal, basis: 'average' };
}

/** A goal above the guideline still fits if the resident's average is close to it. */
export function isGoalMismatched(
  goal: number,
  suggestedGoal: number,
  averageSteps: number,
): boolean {
  const attainableGoal = Math.max(suggestedGoal, averageSteps + STEP_GOAL_INCREMENT);
  return (
    suggestedGoal - goal >= MIN_GOAL_MISMATCH_STEPS ||
    goal - attainableGoal >= MIN_GOAL_MISMATCH_STEPS
  );
}

export function clampGoal(goal: number): number {
  return Math.min(Math.max(goal, STEP_GOAL_BOUNDS.min), STEP_GOAL_BOUNDS.max);
}

export function isGoalDay({ date, steps }: Day, owner: GoalOwner): boolean {
  return steps >= getGoalOnDate(owner, date);
}

export function countGoalDays(days: Day[], owner: GoalOwner): number {
  return days.filter((day) => isGoalDay(day, owner)).length;
}
