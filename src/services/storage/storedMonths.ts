import type { MonthKey } from '../../domain/dates';
import type { JsonStorage } from './JsonStorage';
import type { History, HistoryByMonth } from './localData';
import { USER_KEYS } from './storageKeys';

export function getMonthStorageKey(month: MonthKey): string {
  return USER_KEYS.monthPrefix + month;
}

export async function listStoredMonths(storage: JsonStorage): Promise<MonthKey[]> {
  return (await storage.listKeys())
    .filter((key) => key.startsWith(USER_KEYS.monthPrefix))
    .map((key) => key.slice(USER_KEYS.monthPrefix.length));
}

/** Returns null when a month from `firstMonth` on is unreadable. */
export async function readStoredMonths(
  storage: JsonStorage,
  firstMonth: MonthKey,
): Promise<HistoryByMonth | null> {
  const months = (await listStoredMonths(storage)).filter((month) => month >= firstMonth);
  const historyByMonth: HistoryByMonth = {};
  await Promise.all(
    months.map(async (month) => {
      const history = await storage.read<History>(getMonthStorageKey(month)).catch(() => null);
      if (history !== null) historyByMonth[month] = history;
    }),
  );
  return months.every((month) => month in historyByMonth) ? historyByMonth : null;
}

export async function removeStoredMonths(storage: JsonStorage, months: MonthKey[]): Promise<void> {
  await Promise.all(months.map((month) => storage.remove(getMonthStorageKey(month))));
}
