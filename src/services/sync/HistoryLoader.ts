import { Mutex } from 'async-mutex';
import {
  addMonths,
  getMonthRange,
  SUPPORTED_DATE_RANGE,
  toDateKey,
  type DateRange,
  type MonthKey,
} from '../../domain/dates';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';
import { EMPTY_HISTORY } from '../storage/localData';
import { selectMissingMonths } from '../storage/localDataSelectors';
import { getFirstRetainedMonth } from '../storage/LocalStore';
import { groupByMonth } from '../storage/monthlyHistory';
import { POINTS_REVISION } from './settleDates';

/** True when the server may hold uploads of this phone that the stored months lack. */
export const IS_HISTORY_OUTDATED: Setting<boolean> = {
  key: 'isHistoryOutdated',
  defaultValue: false,
};

/** Downloads the history that the local store lacks. */
export class HistoryLoader {
  private readonly stores: AccountStores;
  private readonly recentMonthsMutex = new Mutex();

  constructor(stores: AccountStores) {
    this.stores = stores;
  }

  /** Downloads the retained months, unless the local store has a current copy of them. */
  loadRecentMonths(): Promise<void> {
    return this.recentMonthsMutex.runExclusive(async () => {
      const { localStore, remoteStore, platform, user, settings } = this.stores;
      if (localStore.getData().manifest !== null && !settings.get(IS_HISTORY_OUTDATED)) return;

      const today = toDateKey(platform.clock.getTime());
      const firstMonth = getFirstRetainedMonth(today);
      const { startDate } = getMonthRange(firstMonth);
      const [history, priorWeightKg] = await Promise.all([
        // Not bounded by `today`: the download happens once, and the phone's clock may be behind.
        remoteStore.fetchHistory({ ...SUPPORTED_DATE_RANGE, startDate }),
        remoteStore.fetchLatestWeightKgBefore(startDate),
      ]);
      // Stored before the manifest, after which the download is not repeated.
      await settings.set(POINTS_REVISION, null);
      const restoredOn = history.steps.length > 0 ? today : null;
      await localStore.replaceHistory(
        { tokenVersion: user.get().tokenVersion, firstMonth, restoredOn, priorWeightKg },
        history,
      );
      await settings.set(IS_HISTORY_OUTDATED, false);
    });
  }

  /** Makes the local store complete for `range`, downloading evicted months into memory. */
  async loadRange(range: DateRange): Promise<void> {
    await this.loadRecentMonths();
    await this.loadMonths(selectMissingMonths(this.stores.localStore.getData(), range));
  }

  /** Downloads `missingMonths`, which are in ascending order, into memory. */
  async loadMonths(missingMonths: MonthKey[]): Promise<void> {
    const { localStore, remoteStore } = this.stores;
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

  /** Downloads every month before `month` that has data into memory, in one request. */
  async loadMonthsBefore(month: MonthKey): Promise<void> {
    const { localStore, remoteStore } = this.stores;
    const { endDate } = getMonthRange(addMonths(month, -1));
    const history = await remoteStore.fetchHistory({ ...SUPPORTED_DATE_RANGE, endDate });
    await localStore.addEvictedMonths(groupByMonth(history));
  }
}
