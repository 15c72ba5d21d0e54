import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { addDays, addMonths, toMonthKey, type DateKey, type MonthKey } from '../../domain/dates';
import type { PointEntry } from '../../domain/points/pointEntry';
import type { JsonStorage } from '../storage/JsonStorage';
import { USER_KEYS } from '../storage/storageKeys';
import {
  EMPTY_HISTORY,
  type Entry,
  type History,
  type HistoryByMonth,
  type LocalData,
  type Manifest,
  type OutboxEntry,
} from './localData';
import { applyEntry, applyPointEntries } from './monthlyHistory';
import { enqueueEntry, isSameRevision, isSuperseded } from './outbox';
import { selectLatestWeightKg } from './selectors';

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
  private readonly mutex = new Mutex();

  constructor(storage: JsonStorage) {
    this.storage = storage;
  }

  getData(): LocalData {
    return this.store.getState();
  }

  async load(tokenVersion: number, today: DateKey): Promise<void> {
    const outbox = (await this.storage.read<OutboxEntry[]>(USER_KEYS.outbox)) ?? [];
    const manifest = await this.storage.read<Manifest>(USER_KEYS.manifest);
    // `firstMonth` is too late when months were evicted while the phone's clock ran ahead.
    const isCurrent =
      manifest?.tokenVersion === tokenVersion &&
      manifest.firstMonth <= getFirstRetainedMonth(today);
    this.store.setState(
      isCurrent
        ? { outbox, manifest, months: await this.readMonths(manifest.firstMonth) }
        : { outbox },
    );
  }

  /** Stores `entries` as pending. Rejects, and changes nothing, when the write fails. */
  saveEntries(entries: Entry[]): Promise<void> {
    return this.commit((data) => ({
      outbox: entries.reduce(
        (outbox, entry) => enqueueEntry({ ...data, outbox }, entry),
        data.outbox,
      ),
    }));
  }

  /** An entry that was saved again during its upload stays in the outbox. */
  markUploaded(sentEntries: OutboxEntry[]): Promise<void> {
    return this.commit(({ months, outbox }) => ({
      months: sentEntries.reduce(applyEntry, months),
      outbox: outbox.filter((entry) => !sentEntries.some((sent) => isSameRevision(sent, entry))),
    }));
  }

  /** Stores the retry state of each entry that has not been saved again since it was sent. */
  updateRetryStates(sentEntries: OutboxEntry[]): Promise<void> {
    return this.commit(({ outbox }) => ({
      outbox: outbox.map(
        (entry) => sentEntries.find((sent) => isSameRevision(sent, entry)) ?? entry,
      ),
    }));
  }

  replacePointEntries(dates: DateKey[], pointEntries: PointEntry[]): Promise<void> {
    return this.commit(({ months }) => ({
      months: applyPointEntries(months, dates, pointEntries),
    }));
  }

  /** Replaces all stored months with a download. */
  async replaceHistory(manifest: Manifest, months: HistoryByMonth): Promise<void> {
    await this.removeStoredMonths(await this.listStoredMonths());
    await this.commit(({ outbox }) => ({
      outbox: outbox.filter((entry) => !isSuperseded(entry, months, manifest.restoredOn)),
    }));
    await this.commit(() => ({ manifest, months }));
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
    const storedMonths = await this.listStoredMonths();
    await this.removeStoredMonths(storedMonths.filter((month) => month < firstMonth));
  }

  /**
   * Months are written first. If the app stops before the manifest or the outbox follows, the
   * download or upload is repeated, and both are idempotent.
   */
  private commit(getChanges: (data: LocalData) => Partial<LocalData>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const previous = this.getData();
      const next = { ...previous, ...getChanges(previous) };

      for (const [month, history] of Object.entries(next.months)) {
        const isRetained = next.manifest !== null && month >= next.manifest.firstMonth;
        if (isRetained && history !== previous.months[month]) {
          await this.storage.write(USER_KEYS.monthPrefix + month, history);
        }
      }
      if (next.manifest !== previous.manifest) {
        await this.storage.write(USER_KEYS.manifest, next.manifest);
      }
      if (next.outbox !== previous.outbox) await this.storage.write(USER_KEYS.outbox, next.outbox);
      this.store.setState(next);
    });
  }

  private async listStoredMonths(): Promise<MonthKey[]> {
    return (await this.storage.listKeys())
      .filter((key) => key.startsWith(USER_KEYS.monthPrefix))
      .map((key) => key.slice(USER_KEYS.monthPrefix.length));
  }

  private async readMonths(firstMonth: MonthKey): Promise<HistoryByMonth> {
    const retainedMonths = (await this.listStoredMonths()).filter((month) => month >= firstMonth);
    const reads = retainedMonths.map(async (month) => {
      const history = await this.storage.read<History>(USER_KEYS.monthPrefix + month);
      return [month, history ?? EMPTY_HISTORY] as const;
    });
    return Object.fromEntries(await Promise.all(reads));
  }

  private async removeStoredMonths(months: MonthKey[]): Promise<void> {
    await Promise.all(months.map((month) => this.storage.remove(USER_KEYS.monthPrefix + month)));
  }
}
