import type { Route } from '../../domain/course/route';
import { extendWalkTotals, type WalkTotals } from '../../domain/course/walkTotals';
import { addDays, type DateKey } from '../../domain/dates';
import type { LocalData } from '../storage/localData';
import { selectMissingMonths, selectSteps } from '../storage/localDataSelectors';

/** Returns null while the phone lacks a month between `checkpoint` and `endDate`. */
export function selectWalkTotals(
  data: LocalData,
  checkpoint: WalkTotals,
  endDate: DateKey,
  route: Route | null,
): WalkTotals | null {
  const range = { startDate: addDays(checkpoint.endDate, 1), endDate };
  if (selectMissingMonths(data, range).length > 0) return null;
  return extendWalkTotals(checkpoint, [...selectSteps(data, range).values()], endDate, route);
}
