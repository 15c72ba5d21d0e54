import type { TFunction } from 'i18next';
import {
  addMonths,
  getMonthRange,
  SUPPORTED_DATE_RANGE,
  toMonthKey,
  type DateKey,
  type MonthKey,
} from '../../domain/dates';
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

/** Returns the months since sign-up that the phone has evicted, oldest first. */
function listMissingMonths({ user, device, localStore }: Account): MonthKey[] {
  const data = localStore.getData();
  const lastMonth = data.manifest?.firstMonth ?? toMonthKey(device.store.getState().today);
  const startDate = getFirstEntryDate(user.get().createdAt);
  return selectMissingMonths(data, { ...getMonthRange(lastMonth), startDate });
}

/** Returns the date from which the phone holds the account's history without a gap. */
export function getLoadedStartDate(account: Account): DateKey {
  const lastMissingMonth = listMissingMonths(account).at(-1);
  if (lastMissingMonth === undefined) return getFirstEntryDate(account.user.get().createdAt);
  return getMonthRange(addMonths(lastMissingMonth, 1)).startDate;
}

/** Downloads every evicted month, newest first. A retry continues where a failure stopped. */
export async function loadFullHistory(account: Account): Promise<void> {
  const { history, user, device } = account;
  await history.loadRecentMonths();
  const missingMonths = listMissingMonths(account);
  while (missingMonths.length > 0) {
    await history.loadMonths(missingMonths.splice(-DOWNLOAD_BATCH_MONTH_COUNT));
  }

  try {
    await history.loadMonthsBefore(toMonthKey(getFirstEntryDate(user.get().createdAt)));
  } catch (error) {
    // Only a wrong clock dates an entry that early, so an offline phone exports without the check.
    if (device.store.getState().isConnected) throw error;
  }
}

/** Shares the loaded range as CSV, including entries that are not uploaded yet. */
export function shareLoadedHistory(
  account: Account,
  t: TFunction,
  formatter: Formatter,
): Promise<void> {
  const { localStore, user, device, platform } = account;
  const data = localStore.getData();
  const startDate = getLoadedStartDate(account);
  // A wrong clock dates entries before the sign-up or after today, so neither bounds the range.
  const hasGap = listMissingMonths(account).length > 0;
  const range = hasGap ? { ...SUPPORTED_DATE_RANGE, startDate } : SUPPORTED_DATE_RANGE;
  const history = {
    steps: [...selectSteps(data, range).values()],
    records: selectRecords(data, range),
    pointEntries: selectPointEntries(data, range),
  };
  const fileName = `sanpoint-data_${startDate}_${device.store.getState().today}.csv`;
  const csv = formatHistoryCsv(history, user.get().nickname, t, formatter);
  return platform.sharing.shareCsv(fileName, csv);
}
