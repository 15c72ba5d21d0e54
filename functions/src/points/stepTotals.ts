import { CONTEST_HISTORY_DAY_COUNT } from '../../../src/domain/contests/contest';
import { getTrailingRange, isInRange, type DateKey } from '../../../src/domain/dates';
import {
  getPeriodKey,
  getPreviousPeriod,
  listCurrentPeriods,
  type StepTotals,
} from '../../../src/domain/periods';
import type { StoredDay } from '../../../src/domain/points/settlement';
import { getRankedStepCount } from '../../../src/domain/steps/dailySteps';
import type { UserDocument } from '../firestore/userDocument';

type RankedSteps = Pick<
  UserDocument,
  'rankedStepsByDate' | 'stepTotals' | 'municipalityIdsByPeriod'
>;

/**
 * Applies `days` to the user's copy of the daily counts, and sums each period that contains one of
 * them again. Keeps the totals of the current and previous week and month.
 */
export function calculateRankedSteps(
  stored: RankedSteps & Pick<UserDocument, 'municipalityId'>,
  days: StoredDay[],
  today: DateKey,
): RankedSteps {
  const keptRange = getTrailingRange(today, CONTEST_HISTORY_DAY_COUNT);
  const rankedDays = Object.entries({
    ...stored.rankedStepsByDate,
    ...Object.fromEntries(days.map((day) => [day.date, getRankedStepCount(day.steps)])),
  }).filter(([date, steps]) => steps > 0 && isInRange(date, keptRange));

  const currentPeriods = listCurrentPeriods(today);
  const stepTotals: StepTotals = {};
  const municipalityIdsByPeriod: Record<string, string> = {};
  for (const period of [...currentPeriods, ...currentPeriods.map(getPreviousPeriod)]) {
    const key = getPeriodKey(period);
    const periodDays = rankedDays.filter(([date]) => isInRange(date, period));
    const total = days.some(({ date }) => isInRange(date, period))
      ? periodDays.reduce((sum, [, steps]) => sum + steps, 0)
      : (stored.stepTotals[key] ?? 0);
    const hasEnded = period.endDate < today;
    if (hasEnded && total === 0 && !(key in stored.stepTotals)) continue;

    stepTotals[key] = total;
    const finalMunicipalityId = hasEnded ? stored.municipalityIdsByPeriod?.[key] : undefined;
    municipalityIdsByPeriod[key] = finalMunicipalityId ?? stored.municipalityId;
  }
  return { rankedStepsByDate: Object.fromEntries(rankedDays), stepTotals, municipalityIdsByPeriod };
}
