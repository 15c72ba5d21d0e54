import { MAX_AWARD_DATE_COUNT } from '../../domain/api/points';
import { isDateKey, type DateKey, type EpochMs } from '../../domain/dates';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';

/** The next call's `confirmedRevision`. */
export const POINTS_REVISION: Setting<number | null> = {
  key: 'pointsRevision',
  defaultValue: null,
};

/**
 * Settles the points of `dates`, stores the current user and overview, and returns the server's
 * time. Makes one call for each `MAX_AWARD_DATE_COUNT` dates, and one even without dates.
 */
export async function settleDates(stores: AccountStores, dates: DateKey[]): Promise<EpochMs> {
  // One impossible date, which the rules once accepted, would make the server refuse the call.
  const validDates = [...new Set(dates)].filter(isDateKey).sort();
  const storeUser = stores.user.beginRefresh();
  const storeOverview = stores.overview.beginRefresh();
  const result = await stores.backend.callFunction('awardPoints', {
    dates: validDates.slice(0, MAX_AWARD_DATE_COUNT),
    confirmedRevision: stores.settings.get(POINTS_REVISION),
    knownClaimsVersion: stores.user.get().claimsVersion,
  });
  const { settledDates, pointEntries, pointsRevision, serverTime, overview, ...user } = result;
  await stores.localStore.replacePointEntries(settledDates, pointEntries);
  await Promise.all([storeUser(user), storeOverview(overview)]);
  // Stored last: until then, the server repeats the dates that it changed.
  await stores.settings.set(POINTS_REVISION, pointsRevision);

  const remainingDates = validDates.slice(MAX_AWARD_DATE_COUNT);
  return remainingDates.length > 0 ? settleDates(stores, remainingDates) : serverTime;
}
