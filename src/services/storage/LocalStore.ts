import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { addDays, addMonths, toMonthKey, type DateKey, type MonthKey } from '../../domain/dates';
import type { PointEntry } from '../../domain/points/pointEntry';
import type { Clock } from '../../platform/PlatformServices';
import type { JsonStorage } from './JsonStorage';
import type { Entry, History, HistoryByMonth, LocalData, Manifest, OutboxEntry } from './localData';
import { selectLatestWeightKg } from './localDataSelectors';
import { applyEntry, applyPointEntries, groupByMonth, omitMissingMonths } from './monthlyHistory';
import { applySyncResults, enqueueEntry, rebaseOutbox } from './outbox';
import { USER_KEYS } from './storageKeys';
import {
  getMonthStorageKey,
  listStoredMonths,
  readStoredMonths,
  removeStoredMonths,
} from './storedMonths';

const RETAINED_MONTH_COUNT = 13;

export function getFirstRetainedMonth(today: DateKey): MonthKey {
  return addMonths(toMonthKey(today), 1 - RETAINED_MONTH_COUNT);
}

/**
 * One account's steps, records and points on this phone. A save writes only the outbox, so it is
 * atomic. Subscribers see a change only after it is stored.
 */
export class LocalStore {
  readonly store = createStore<LocalData>(() => ({ manifest: null, months: {}, outbox: [] }));
  private readonly storage: JsonStorage;
  private readonly clock: Clock;
  private readonly mutex = new Mutex();

  constructor(storage: JsonStorage, clock: Clock) {
    this.storage = storage;
    this.clock = clock;
  }

  getData(): LocalData {
    return this.store.getState();
  }

  /** Leaves `manifest` null when the months are outdated or unreadable: a sync then downloads them. */
  async load(outbox: OutboxEntry[], tokenVersion: number, today: DateKey): Promise<void> {
    const manifest = await this.storage.read<Manifest>(USER_KEYS.manifest);
    // `firstMonth` is too late when months were evicted while the phone's clock ran ahead.
    const isCurrent =
      manifest?.tokenVersion === tokenVersion &&
      manifest.firstMonth <= getFirstRetainedMonth(today);
    const months = isCurrent ? await readStoredMonths(this.storage, manifest.firstMonth) : null;
    this.store.setState(months === null ? { outbox } : { outbox, manifest, months });
  }

  /** Stores `entries` as pending. Rejects, and changes nothing, when the write fails. */
  saveEntries(entries: Entry[]): Promise<void> {
    return this.commit((data) => ({
      outbox: entries.reduce(
        (outbox, entry) => enqueueEntry({ ...data, outbox }, entry, this.clock.getTime()),
        data.outbox,
      ),
    }));
  }

  /** Moves `uploadedEntries` to their months, and stores the retry states of `failedEntries`. */
  storeSyncResults(uploadedEntries: OutboxEntry[], failedEntries: OutboxEntry[]): Promise<void> {
    return this.commit((data) => ({
      months: omitMissingMonths(data, uploadedEntries.reduce(applyEntry, data.months)),
      outbox: applySyncResults(data.outbox, uploadedEntries, failedEntries),
    }));
  }

  /** Never rejects: when the write fails, the retry states still apply until the app exits. */
  async updateRetryStates(failedEntries: OutboxEntry[]): Promise<void> {
    const getChanges = ({ outbox }: LocalData): Partial<LocalData> => ({
      outbox: applySyncResults(outbox, [], failedEntries),
    });
    try {
      await this.commit(getChanges);
    } catch {
      await this.mutex.runExclusive(() => this.store.setState(getChanges));
    }
  }

  replacePointEntries(dates: DateKey[], pointEntries: PointEntry[]): Promise<void> {
    return this.commit((data) => ({
      months: omitMissingMonths(data, applyPointEntries(data.months, dates, pointEntries)),
    }));
  }

  /** Replaces all stored months with a download. */
  async replaceHistory(manifest: Manifest, history: History): Promise<void> {
    // Removed first, so that an interrupted replacement is not taken for a complete history.
    await this.storage.remove(USER_KEYS.manifest);
    await removeStoredMonths(this.storage, await listStoredMonths(this.storage));
    await this.commit(({ outbox }) => ({
      outbox: rebaseOutbox(outbox, history, manifest.restoredOn),
    }));
    await this.commit(() => ({ manifest, months: groupByMonth(history) }));
  }

  /** Adds months from before the retained ones. They stay in memory only. */
  addEvictedMonths(evictedMonths: HistoryByMonth): Promise<void> {
    return this.commit(({ months }) => ({ months: { ...evictedMonths, ...months } }));
  }

  async evictOldMonths(today: DateKey): Promise<void> {
    const { manifest } = this.getData();
    const firstMonth = getFirstRetainedMonth(today);
    if (manifest === null || manifest.firstMonth >= firstMonth) return;

    const priorWeightKg = selectLatestWeightKg(this.getData(), addDays(`${firstMonth}-01`, -1));
    await this.commit(() => ({ manifest: { ...manifest, firstMonth, priorWeightKg } }));
    const oldMonths = (await listStoredMonths(this.storage)).filter((month) => month < firstMonth);
    await removeStoredMonths(this.storage, oldMonths);
  }

  /**
   * Months are written first. If the app stops before the manifest or the outbox follows, the
   * download or upload is repeated, and both are idempotent.
   */
  private commit(getChanges: (data: LocalData) => Partial<LocalData>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const previous = this.getData();
      const next = { ...previous, ...getChanges(previous) };
      if (shallow(previous, next)) return;

      for (const [month, history] of Object.entries(next.months)) {
        const isRetained = next.manifest !== null && month >= next.manifest.firstMonth;
        if (isRetained && history !== previous.months[month]) {
          await this.storage.write(getMonthStorageKey(month), history);
        }
      }
      if (next.manifest !== previous.manifest) {
        await this.storage.write(USER_KEYS.manifest, next.manifest);
      }
      if (next.outbox !== previous.outbox) await this.storage.write(USER_KEYS.outbox, next.outbox);
      this.store.setState(next);
    });
  }
}
