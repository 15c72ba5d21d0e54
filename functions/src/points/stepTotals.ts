import { AggregateField, type Transaction } from 'firebase-admin/firestore';
import { isInRange, toDateKey, type DateKey, type DateRange } from '../../../src/domain/dates';
import {
  getPeriod,
  getPeriodKey,
  getPreviousPeriod,
  PERIOD_TYPES,
  type StepTotals,
} from '../../../src/domain/periods';
import { getDailyStepsCollection } from '../firestore/collections';
import type { CallerContext } from '../runtime/serverContext';

/** One aggregation costs one read for any range of up to 1,000 days. */
async function sumRankedSteps(
  { firestore, userId }: CallerContext,
  transaction: Transaction,
  { startDate, endDate }: DateRange,
): Promise<number> {
  const aggregateQuery = getDailyStepsCollection(firestore, userId)
    .where('exceedsStepLimit', '==', false)
    .where('source', '==', 'health')
    .where('date', '>=', startDate)
    .where('date', '<=', endDate)
    .aggregate({ steps: AggregateField.sum('steps') });
  return (await transaction.get(aggregateQuery)).data().steps;
}

/**
 * Returns the totals of the current and previous week and month. A period that contains one of
 * `dates` is summed again from the stored days; older periods are dropped.
 */
export async function readStepTotals(
  context: CallerContext,
  transaction: Transaction,
  storedTotals: StepTotals,
  dates: DateKey[],
): Promise<StepTotals> {
  const today = toDateKey(context.now);
  const currentPeriods = PERIOD_TYPES.map((type) => getPeriod(type, today));
  const totals: StepTotals = {};

  for (const period of [...currentPeriods, ...currentPeriods.map(getPreviousPeriod)]) {
    const key = getPeriodKey(period);
    const isCurrent = isInRange(today, period);
    const elapsedRange = { ...period, endDate: isCurrent ? today : period.endDate };
    const total = dates.some((date) => isInRange(date, elapsedRange))
      ? await sumRankedSteps(context, transaction, elapsedRange)
      : (storedTotals[key] ?? 0);
    if (isCurrent || total > 0 || key in storedTotals) totals[key] = total;
  }
  return totals;
}
