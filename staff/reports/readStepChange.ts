import { AggregateField, type Firestore } from 'firebase-admin/firestore';
import { getDailyStepsCollection } from '../../functions/src/firestore/collections';
import { addDays, getTrailingRange, type DateKey, type DateRange } from '../../src/domain/dates';
import { STEP_DAY_COUNT_BEFORE_SIGN_UP } from '../../src/domain/points/settlement';
import { DAILY_STEP_LIMIT } from '../../src/domain/steps/dailySteps';
import { intersectRanges, type ReportPeriod } from './reportPeriod';

/** One resident's average daily steps. */
export interface StepChange {
  before: number;
  after: number;
}

/** Averages the measured days: not typed, not 0 and not flagged. Costs one read. */
async function readAverageSteps(
  firestore: Firestore,
  userId: string,
  { startDate, endDate }: DateRange,
): Promise<number | null> {
  const snapshot = await getDailyStepsCollection(firestore, userId)
    .where('source', '==', 'health')
    .where('date', '>=', startDate)
    .where('date', '<=', endDate)
    .where('steps', '>', 0)
    .where('steps', '<=', DAILY_STEP_LIMIT)
    .aggregate({ averageSteps: AggregateField.average('steps') })
    .get();
  return snapshot.data().averageSteps;
}

/** Returns null unless there is a measured day both before sign-up and after it in `period`. */
export async function readStepChange(
  firestore: Firestore,
  userId: string,
  signUpDate: DateKey,
  period: ReportPeriod,
): Promise<StepChange | null> {
  const followUp = { startDate: addDays(signUpDate, 1), endDate: period.lastCompleteDate };
  const after = await readAverageSteps(firestore, userId, intersectRanges(followUp, period));
  if (after === null) return null;

  const baseline = getTrailingRange(addDays(signUpDate, -1), STEP_DAY_COUNT_BEFORE_SIGN_UP);
  const before = await readAverageSteps(firestore, userId, baseline);
  return before === null ? null : { before, after };
}
