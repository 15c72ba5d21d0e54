import type { TFunction } from 'i18next';
import { addDays, getMonthRange, type DateRange } from '../../domain/dates';
import { getFirstEntryDate } from '../../domain/entryDates';
import type { Formatter } from '../../i18n/Formatter';
import type { Account } from '../account/Account';
import {
  selectMissingMonths,
  selectPointEntries,
  selectRecords,
  selectSteps,
} from '../storage/localDataSelectors';
import { formatHistoryCsv } from './historyCsv';

/** Keeps each request small enough to finish within the request timeout. */
const DOWNLOAD_BATCH_MONTH_COUNT = 6;

function getAccountRange({ user, device }: Account): DateRange {
  return {
    startDate: getFirstEntryDate(user.get().createdAt),
    // The server dates points by its own clock, which can be past midnight before the phone's.
    endDate: addDays(device.store.getState().today, 1),
  };
}

/** Returns the latest part of the account's history that the phone holds without a gap. */
export function getLoadedRange(account: Account): DateRange {
  const range = getAccountRange(account);
  const lastMissingMonth = selectMissingMonths(account.localStore.getData(), range).at(-1);
  if (lastMissingMonth === undefined) return range;
  return { ...range, startDate: addDays(getMonthRange(lastMissingMonth).endDate, 1) };
}

/** Downloads every evicted month, newest first. A retry continues where a failure stopped. */
export async function loadFullHistory(account: Account): Promise<void> {
  const missingMonths = selectMissingMonths(account.localStore.getData(), getAccountRange(account));
  const [firstMonth] = missingMonths.slice(-DOWNLOAD_BATCH_MONTH_COUNT);
  if (firstMonth === undefined) return;

  await account.history.loadRange({
    ...getAccountRange(account),
    startDate: getMonthRange(firstMonth).startDate,
  });
  await loadFullHistory(account);
}

/** Shares the loaded range as CSV, including entries that are not uploaded yet. */
export function shareLoadedHistory(
  account: Account,
  t: TFunction,
  formatter: Formatter,
): Promise<void> {
  const { localStore, user, device, platform } = account;
  const data = localStore.getData();
  const range = getLoadedRange(account);
  const history = {
    steps: [...selectSteps(data, range).values()],
    records: selectRecords(data, range),
    pointEntries: selectPointEntries(data, range),
  };
  const fileName = `sanpoint-data_${range.startDate}_${device.store.getState().today}.csv`;
  const csv = formatHistoryCsv(history, user.get().nickname, t, formatter);
  return platform.sharing.shareCsv(fileName, csv);
}
