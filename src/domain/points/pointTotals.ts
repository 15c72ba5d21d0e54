import { getFiscalYear } from '../dates';
import type { PointEntry } from './pointEntry';

/** Keyed by the year in which the fiscal year starts. */
export type PointsByFiscalYear = Record<string, number>;

export interface PointTotals {
  pointsBalance: number;
  /** Absent in a user that was stored before yearly totals existed, until the next sync. */
  pointsByFiscalYear?: PointsByFiscalYear;
}

export function addPointsByFiscalYear(
  storedTotals: PointsByFiscalYear,
  entries: Pick<PointEntry, 'date' | 'points'>[],
): PointsByFiscalYear {
  const totals = { ...storedTotals };
  for (const { date, points } of entries) {
    const fiscalYear = getFiscalYear(date);
    totals[fiscalYear] = (totals[fiscalYear] ?? 0) + points;
  }
  return totals;
}
