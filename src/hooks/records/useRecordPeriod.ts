import { useMemo } from 'react';
import { getTrailingRange } from '../../domain/dates';
import {
  createRecordPeriod,
  getPeriodSourceRange,
  type RecordPeriod,
} from '../../domain/records/recordPeriod';
import { useRecords } from '../sync/useLocalData';
import { useToday } from '../ui/useDeviceStatus';

/** Returns the last `dayCount` days. */
export function useRecordPeriod(dayCount: number): RecordPeriod {
  const today = useToday();
  const range = useMemo(() => getTrailingRange(today, dayCount), [today, dayCount]);
  const records = useRecords(getPeriodSourceRange(range));
  return useMemo(() => createRecordPeriod(records, range), [records, range]);
}
