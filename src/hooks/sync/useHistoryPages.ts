import { useState } from 'react';
import {
  addDays,
  addMonths,
  getMonthRange,
  type DateRange,
  type MonthKey,
} from '../../domain/dates';
import { getFirstEntryDate } from '../../domain/entryDates';
import { getFirstRetainedMonth } from '../../services/storage/LocalStore';
import { useUser } from '../account/useAccount';
import { useToday } from '../ui/useDeviceStatus';
import { useHistoryRange, type HistoryRangeState } from './useHistoryRange';
import { useLocalData } from './useLocalData';

const MONTHS_PER_PAGE = 3;

export interface HistoryPages {
  range: DateRange;
  firstMonth: MonthKey;
  state: HistoryRangeState;
  hasEarlierPage: boolean;
  loadEarlierPage: () => void;
}

/** Starts with the months that the phone holds. Each earlier page is a download. */
export function useHistoryPages(): HistoryPages {
  const today = useToday();
  const { createdAt } = useUser();
  const [firstMonth, setFirstMonth] = useState(() => getFirstRetainedMonth(today));
  // The server's date is a day ahead around midnight when the phone's clock is slow. A queued
  // entry can be later still, if it was saved while the clock was fast.
  const endDate = useLocalData()
    .outbox.flatMap(({ affectedDates }) => affectedDates)
    .reduce((latestDate, date) => (date > latestDate ? date : latestDate), addDays(today, 1));
  const range = { startDate: getMonthRange(firstMonth).startDate, endDate };
  return {
    range,
    firstMonth,
    state: useHistoryRange(range),
    hasEarlierPage: getFirstEntryDate(createdAt) < range.startDate,
    loadEarlierPage: () => setFirstMonth(addMonths(firstMonth, -MONTHS_PER_PAGE)),
  };
}
