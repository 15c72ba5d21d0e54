import { useState } from 'react';
import { addMonths, getMonthRange, type DateRange, type MonthKey } from '../../domain/dates';
import { getFirstEntryDate } from '../../domain/entryDates';
import { selectLastDate } from '../../services/storage/localDataSelectors';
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
  const endDate = selectLastDate(useLocalData(), today);
  const range = { startDate: getMonthRange(firstMonth).startDate, endDate };
  return {
    range,
    firstMonth,
    state: useHistoryRange(range),
    hasEarlierPage: getFirstEntryDate(createdAt) < range.startDate,
    loadEarlierPage: () => setFirstMonth(addMonths(firstMonth, -MONTHS_PER_PAGE)),
  };
}
