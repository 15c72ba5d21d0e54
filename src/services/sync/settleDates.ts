import { MAX_AWARD_DATE_COUNT, type AwardPointsResult } from '../../domain/api/points';
import type { DateKey, EpochMs } from '../../domain/dates';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';

/** Dates that need an `awardPoints` call although no outbox entry names them. */
export const UNSETTLED_DATES: Setting<DateKey[]> = { key: 'unsettledDates', defaultValue: [] };
const POINTS_REVISION: Setting<number> = { key: 'pointsRevision', defaultValue: 0 };

async function settleBatch(
  { backend, localStore, user, overview, settings }: AccountStores,
  dates: DateKey[],
): Promise<AwardPointsResult> {
  const storeUser = user.beginRefresh();
  const storeOverview = overview.beginRefresh();
  const result = await backend.callFunction('awardPoints', {
    dates,
    confirmedRevision: settings.get(POINTS_REVISION),
  });
  const {
    settledDates,
    pointEntries,
    pointsRevision,
    serverTime,
    overview: serverOverview,
    ...serverUser
  } = result;
  await localStore.replacePointEntries(settledDates, pointEntries);
  await Promise.all([storeUser(serverUser), storeOverview(serverOverview)]);
  // Stored last: until then, the server repeats the dates that this call changed.
  await settings.set(POINTS_REVISION, pointsRevision);
  return result;
}

/**
 * Settles the points of `dates`, stores the current user and overview, and returns the server's
 * time. Makes one call even without dates.
 */
export async function settleDates(stores: AccountStores, dates: DateKey[]): Promise<EpochMs> {
  const { settings } = stores;
  const unsettledDates = settings.get(UNSETTLED_DATES);
  const remainingDates = [...new Set([...dates, ...unsettledDates])].sort();
  const skippedDates: DateKey[] = [];
  let result: AwardPointsResult;
  do {
    const batch = remainingDates.splice(0, MAX_AWARD_DATE_COUNT);
    result = await settleBatch(stores, batch);
    skippedDates.push(...batch.filter((date) => !result.settledDates.includes(date)));
  } while (remainingDates.length > 0);

  if (unsettledDates.length > 0 || skippedDates.length > 0) {
    await settings.set(UNSETTLED_DATES, skippedDates);
  }
  return result.serverTime;
}
