import { Mutex } from 'async-mutex';
import { getMonthRange, SUPPORTED_DATE_RANGE, toDateKey, type DateRange } from '../../domain/dates';
import { listUnsettledDates } from '../../domain/points/unsettledDates';
import type { AccountStores } from '../account/AccountStores';
import { EMPTY_HISTORY } from '../storage/localData';
import { selectMissingMonths } from '../storage/localDataSelectors';
import { getFirstRetainedMonth } from '../storage/LocalStore';
import { groupByMonth } from '../storage/monthlyHistory';
import { UNSETTLED_DATES } from './settleDates';

/** Downloads the history that the local store lacks. */
export class HistoryLoader {
  private readonly stores: AccountStores;
  private readonly recentMonthsMutex = new Mutex();

  constructor(stores: AccountStores) {
    this.stores = stores;
  }

  /** Fills an empty local store with the retained months. Sends no request once it is filled. */
  loadRecentMonths(): Promise<void> {
    return this.recentMonthsMutex.runExclusive(async () => {
      const { localStore, remoteStore, platform, user, settings } = this.stores;
      if (localStore.getData().manifest !== null) return;

      const today = toDateKey(platform.clock.getTime());
      const firstMonth = getFirstRetainedMonth(today);
      const { startDate } = getMonthRange(firstMonth);
      const [history, priorWeightKg] = await Promise.all([
        // Not bounded by `today`: the download happens once, and the phone's clock may be behind.
        remoteStore.fetchHistory({ ...SUPPORTED_DATE_RANGE, startDate }),
        remoteStore.fetchLatestWeightKgBefore(startDate),
      ]);
      // Stored before the manifest, after which the download is not repeated.
      await settings.set(UNSETTLED_DATES, listUnsettledDates(history, user.get(), today));
      const restoredOn = history.steps.length > 0 ? today : null;
      await localStore.replaceHistory(
        { tokenVersion: user.get().tokenVersion, firstMonth, restoredOn, priorWeightKg },
        history,
      );
    });
  }

  /** Makes the local store complete for `range`, downloading evicted months into memory. */
  async loadRange(range: DateRange): Promise<void> {
    const { localStore, remoteStore } = this.stores;
    await this.loadRecentMonths();

    const missingMonths = selectMissingMonths(localStore.getData(), range);
    const firstMonth = missingMonths.at(0);
    const lastMonth = missingMonths.at(-1);
    if (firstMonth === undefined || lastMonth === undefined) return;

    const history = await remoteStore.fetchHistory({
      startDate: getMonthRange(firstMonth).startDate,
      endDate: getMonthRange(lastMonth).endDate,
    });
    const emptyMonths = Object.fromEntries(missingMonths.map((month) => [month, EMPTY_HISTORY]));
    await localStore.addEvictedMonths({ ...emptyMonths, ...groupByMonth(history) });
  }
}
