import { Mutex } from 'async-mutex';
import { addDays, getMonthRange, toDateKey, type DateRange } from '../../domain/dates';
import type { AccountStores } from '../account/AccountStores';
import { EMPTY_HISTORY } from '../localStore/localData';
import { getFirstRetainedMonth } from '../localStore/LocalStore';
import { groupByMonth } from '../localStore/monthlyHistory';
import { selectMissingMonths } from '../localStore/selectors';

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
      const { localStore, remoteStore, platform, user } = this.stores;
      if (localStore.getData().manifest !== null) return;

      const today = toDateKey(platform.clock.getTime());
      const firstMonth = getFirstRetainedMonth(today);
      const { startDate } = getMonthRange(firstMonth);
      const [history, priorWeightKg] = await Promise.all([
        // The rules accept a record dated up to one day ahead.
        remoteStore.fetchHistory({ startDate, endDate: addDays(today, 1) }),
        remoteStore.fetchLatestWeightKgBefore(startDate),
      ]);
      const restoredOn = history.steps.length > 0 ? today : null;
      await localStore.replaceHistory(
        { tokenVersion: user.get().tokenVersion, firstMonth, restoredOn, priorWeightKg },
        groupByMonth(history),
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
