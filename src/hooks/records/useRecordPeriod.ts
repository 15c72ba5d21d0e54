import { useMemo } from 'react';
import { getTrailingRange, type DateKey } from '../../domain/dates';
import {
  createRecordPeriod,
  getPeriodSourceRange,
  type RecordPeriod,
} from '../../domain/records/recordPeriod';
import { useRecords } from '../sync/useLocalData';
import { useToday } from '../ui/useDeviceStatus';

/** Returns the `dayCount` days up to `endDate`, which defaults to today. */
export function useRecordPeriod(dayCount: number, endDate?: DateKey): RecordPeriod {
  const today = useToday();
  const lastDate = endDate ?? today;
  const range = useMemo(() => getTrailingRange(lastDate, dayCount), [lastDate, dayCount]);
  const records = useRecords(getPeriodSourceRange(range));
  return useMemo(() => createRecordPeriod(records, range), [records, range]);
}
