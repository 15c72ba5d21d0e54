import { MAX_AWARD_DATE_COUNT } from '../../domain/api/points';
import type { DateKey } from '../../domain/dates';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';

/** Dates that need an `awardPoints` call although no outbox entry names them. */
export const UNSETTLED_DATES: Setting<DateKey[]> = { key: 'unsettledDates', defaultValue: [] };
const POINTS_REVISION: Setting<number> = { key: 'pointsRevision', defaultValue: 0 };

/** Returns the dates that the server skipped, which are those after its current date. */
async function settleBatch(
  { backend, localStore, user, settings }: AccountStores,
  dates: DateKey[],
): Promise<DateKey[]> {
  const result = await backend.callFunction('awardPoints', {
    dates,
    confirmedRevision: settings.get(POINTS_REVISION),
  });
  const { settledDates, pointEntries, pointsRevision, ...accountStatus } = result;
  await localStore.replacePointEntries(settledDates, pointEntries);
  await user.update(accountStatus);
  // Stored last: until then, the server repeats the dates that this call changed.
  await settings.set(POINTS_REVISION, pointsRevision);
  return dates.filter((date) => !settledDates.includes(date));
}

/** Makes one call even without dates: it pays deferred points and detects a revoked session. */
export async function settleDates(stores: AccountStores, dates: DateKey[]): Promise<void> {
  const { settings } = stores;
  const unsettledDates = settings.get(UNSETTLED_DATES);
  const remainingDates = [...new Set([...dates, ...unsettledDates])].sort();
  const skippedDates: DateKey[] = [];
  do {
    const batch = remainingDates.splice(0, MAX_AWARD_DATE_COUNT);
    skippedDates.push(...(await settleBatch(stores, batch)));
  } while (remainingDates.length > 0);

  if (unsettledDates.length > 0 || skippedDates.length > 0) {
    await settings.set(UNSETTLED_DATES, skippedDates);
  }
}
