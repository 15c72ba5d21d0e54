import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { EpochMs } from '../../domain/dates';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';
import { coalesceCalls } from '../account/coalesceCalls';
import { getFailureReason, type FailureReason } from '../backend/failure';
import type { OutboxEntry } from '../storage/localData';
import type { HistoryLoader } from './HistoryLoader';
import { applyFailedAttempt, getRetryDelayMs, isDue } from './retryPolicy';
import { settleDates } from './settleDates';
import { uploadEntries } from './uploadEntries';

export const LAST_SYNCED_AT: Setting<EpochMs | null> = { key: 'lastSyncedAt', defaultValue: null };

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last run did not complete; null if it did. */
  failureReason: FailureReason | null;
  /** The server's time minus the phone's, at the last reply. 0 before the first. */
  clockOffsetMs: number;
}

/** Uploads the outbox and applies the awarded points. One run is active at a time. */
export class SyncEngine {
  readonly store = createStore<SyncActivity>(() => ({
    isSyncing: false,
    failureReason: null,
    clockOffsetMs: 0,
  }));
  private readonly stores: AccountStores;
  private readonly history: HistoryLoader;
  private readonly mutex = new Mutex();
  private cancelRetryTimer: Unsubscribe | null = null;
  private isStopped = false;

  constructor(stores: AccountStores, history: HistoryLoader) {
    this.stores = stores;
    this.history = history;
  }

  /** Sends every entry, failed ones included, and settles today's points. Never rejects. */
  readonly syncAllEntries = coalesceCalls(() =>
    this.mutex.runExclusive(() => this.runTask(() => this.syncEntries(() => true))),
  );

  /** Sends new entries and those whose retry is due, if there are any. Never rejects. */
  syncDueEntries(): Promise<void> {
    const { localStore, platform } = this.stores;
    const isDueNow = (entry: OutboxEntry): boolean => isDue(entry, platform.clock.getTime());
    return this.mutex.runExclusive(async () => {
      const hasDueEntry = localStore.getData().outbox.some(isDueNow);
      if (hasDueEntry) await this.runTask(() => this.syncEntries(isDueNow));
      else this.scheduleRetry();
    });
  }

  /** Fills an empty local store, and sends nothing. Never rejects. */
  readonly downloadHistory = coalesceCalls(() =>
    this.mutex.runExclusive(() => this.runTask(() => this.loadHistory())),
  );

  stop(): void {
    this.isStopped = true;
    this.cancelRetryTimer?.();
  }

  /** Publishes the progress and the outcome of `task` in `store`. */
  private async runTask(task: () => Promise<void>): Promise<void> {
    if (this.isStopped) return;
    this.store.setState({ isSyncing: true });
    try {
      await task();
      this.store.setState({ isSyncing: false, failureReason: null });
    } catch (error) {
      const failureReason = getFailureReason(error);
      this.reportFailure('sync_failed', failureReason);
      this.store.setState({ isSyncing: false, failureReason });
    }
    this.scheduleRetry();
  }

  private async loadHistory(): Promise<void> {
    try {
      await this.history.loadRecentMonths();
    } catch (error) {
      // Only a callable can confirm that a denied read means a revoked session.
      if (getFailureReason(error) === 'permission_denied') {
        await this.stores.backend.callFunction('getAccount', {});
      }
      throw error;
    }
  }

  /** Stores the outbox once and reports at most one failure, however many entries it sends. */
  private async syncEntries(shouldSend: (entry: OutboxEntry) => boolean): Promise<void> {
    const { localStore, remoteStore, settings, platform } = this.stores;
    await this.loadHistory();
    const entries = localStore.getData().outbox.filter(shouldSend);
    const writtenEntries: OutboxEntry[] = [];
    const failedEntries: OutboxEntry[] = [];
    let uploadFailureReason: FailureReason | null = null;
    for (const { entry, failureReason } of await uploadEntries(remoteStore, entries)) {
      if (failureReason === null) writtenEntries.push(entry);
      else failedEntries.push(this.toFailedEntry(entry, failureReason));
      uploadFailureReason ??= failureReason;
    }

    try {
      await this.settlePoints(writtenEntries);
      await localStore.storeSyncResults(writtenEntries, failedEntries);
    } catch (error) {
      const reason = getFailureReason(error);
      const unsettledEntries = writtenEntries.map((entry) => this.toFailedEntry(entry, reason));
      await localStore.updateRetryStates([...failedEntries, ...unsettledEntries]);
      throw error;
    }
    await settings.set(LAST_SYNCED_AT, platform.clock.getTime());
    if (uploadFailureReason !== null) this.reportFailure('upload_failed', uploadFailureReason);
  }

  private async settlePoints(entries: OutboxEntry[]): Promise<void> {
    const { clock } = this.stores.platform;
    const dates = entries.flatMap(({ affectedDates }) => affectedDates);
    const requestedAt = clock.getTime();
    const serverTime = await settleDates(this.stores, dates);
    // The server read its clock at some point of the request, which a suspension can prolong.
    const nearestPhoneTime = Math.min(Math.max(serverTime, requestedAt), clock.getTime());
    this.store.setState({ clockOffsetMs: serverTime - nearestPhoneTime });
  }

  private toFailedEntry(entry: OutboxEntry, failureReason: FailureReason): OutboxEntry {
    const { device, platform } = this.stores;
    const { isConnected } = device.store.getState();
    return applyFailedAttempt(entry, { failureReason, isConnected, now: platform.clock.getTime() });
  }

  private reportFailure(code: string, reason: FailureReason): void {
    const { device, platform } = this.stores;
    if (this.isStopped || !device.store.getState().isConnected) return;
    platform.crashReporter.reportFailure(code, { reason });
  }

  private scheduleRetry(): void {
    const { localStore, platform } = this.stores;
    this.cancelRetryTimer?.();
    const delayMs = getRetryDelayMs(localStore.getData().outbox, platform.clock.getTime());
    if (this.isStopped || delayMs === null) return;
    this.cancelRetryTimer = platform.clock.setTimer(() => void this.syncDueEntries(), delayMs);
  }
}
