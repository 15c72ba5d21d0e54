import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { DateKey, DateRange } from '../../domain/dates';
import type { PointEntry } from '../../domain/points/pointEntry';
import type { LocalData } from '../../services/storage/localData';
import {
  selectPointEntries,
  selectRecords,
  selectSteps,
  type LocalRecord,
  type LocalSteps,
} from '../../services/storage/localDataSelectors';
import { useAccount } from '../account/useAccount';

export function useLocalData(): LocalData {
  return useStore(useAccount().localStore.store);
}

function useRangeSelector<Selection>(
  select: (data: LocalData, range: DateRange) => Selection,
  { startDate, endDate }: DateRange,
): Selection {
  const data = useLocalData();
  return useMemo(() => select(data, { startDate, endDate }), [select, data, startDate, endDate]);
}

export function useSteps(range: DateRange): Map<DateKey, LocalSteps> {
  return useRangeSelector(selectSteps, range);
}

/** Newest first. */
export function useRecords(range: DateRange): LocalRecord[] {
  return useRangeSelector(selectRecords, range);
}

export function usePointEntries(range: DateRange): PointEntry[] {
  return useRangeSelector(selectPointEntries, range);
}
