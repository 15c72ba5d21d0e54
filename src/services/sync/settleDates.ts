import { MAX_AWARD_DATE_COUNT, type AwardPointsResult } from '../../domain/api/points';
import { isDateKey, listDates, toDateKey, type DateKey, type EpochMs } from '../../domain/dates';
import { getEntryDateRange, getFirstEntryDate } from '../../domain/entryDates';
import { hasCurrentClaim } from '../../domain/points/checkupClaims';
import { getRecordDate } from '../../domain/records/healthRecord';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';
import { selectRecords } from '../storage/localDataSelectors';

/** The revision of the last stored reply. Null from a download of the history until the next reply. */
export const POINTS_REVISION: Setting<number | null> = {
  key: 'pointsRevision',
  defaultValue: null,
};

/**
 * Returns every date that can still earn: the last 30 days, and each check-up without a claim. The
 * previous installation may have stopped between an upload and its `awardPoints` call.
 */
function listOpenDates({ localStore, user, platform }: AccountStores): DateKey[] {
  const today = toDateKey(platform.clock.getTime());
  const { createdAt, checkupClaims } = user.get();
  const accountRange = { startDate: getFirstEntryDate(createdAt), endDate: today };
  const unclaimedCheckups = selectRecords(localStore.getData(), accountRange).filter(
    (record) => record.type === 'checkup' && !hasCurrentClaim(checkupClaims, record),
  );
  return [...listDates(getEntryDateRange(today)), ...unclaimedCheckups.map(getRecordDate)];
}

async function settleBatch(
  stores: AccountStores,
  dates: DateKey[],
  confirmedRevision: number,
): Promise<AwardPointsResult> {
  const storeUser = stores.user.beginRefresh();
  const storeOverview = stores.overview.beginRefresh();
  const input = { dates, confirmedRevision, knownClaimsVersion: stores.user.get().claimsVersion };
  const result = await stores.backend.callFunction('awardPoints', input);
  const { settledDates, pointEntries, pointsRevision, serverTime, overview, ...user } = result;
  await stores.localStore.replacePointEntries(settledDates, pointEntries);
  await Promise.all([storeUser(user), storeOverview(overview)]);
  return result;
}

/**
 * Settles the points of `dates`, stores the current user and overview, and returns the server's
 * time. Makes one call even without dates.
 */
export async function settleDates(stores: AccountStores, dates: DateKey[]): Promise<EpochMs> {
  const { settings } = stores;
  const storedRevision = settings.get(POINTS_REVISION);
  const openDates = storedRevision === null ? listOpenDates(stores) : [];
  // One impossible date, which the rules once accepted, would make the server refuse the call.
  const remainingDates = [...new Set([...dates, ...openDates])].filter(isDateKey).sort();
  let result: AwardPointsResult | undefined;
  do {
    const batch = remainingDates.splice(0, MAX_AWARD_DATE_COUNT);
    result = await settleBatch(stores, batch, result?.pointsRevision ?? storedRevision ?? 0);
  } while (remainingDates.length > 0);

  // Stored last: until then, the server repeats the dates that it changed.
  await settings.set(POINTS_REVISION, result.pointsRevision);
  return result.serverTime;
}
