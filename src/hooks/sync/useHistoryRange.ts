import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { DateRange } from '../../domain/dates';
import { selectMissingMonths } from '../../services/storage/localDataSelectors';
import { useAccount } from '../account/useAccount';
import { useLocalData } from './useLocalData';

export type HistoryRangeState =
  | { status: 'loaded' }
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Downloads the months of `range` that the local store lacks. */
export function useHistoryRange({ startDate, endDate }: DateRange): HistoryRangeState {
  const { history } = useAccount();
  const isLoaded = selectMissingMonths(useLocalData(), { startDate, endDate }).length === 0;
  const { mutate: loadRange, error } = useMutation({
    mutationFn: (range: DateRange) => history.loadRange(range),
  });

  useEffect(() => {
    if (!isLoaded) loadRange({ startDate, endDate });
  }, [isLoaded, loadRange, startDate, endDate]);

  if (isLoaded) return { status: 'loaded' };
  if (error === null) return { status: 'loading' };
  return { status: 'failed', error, retry: () => loadRange({ startDate, endDate }) };
}
