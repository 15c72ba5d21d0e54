import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import {
  getDayRange,
  getTrailingRange,
  isInRange,
  toDateKey,
  type DateKey,
} from '../../domain/dates';
import { getEntryDateRange } from '../../domain/entryDates';
import {
  calculateDailySteps,
  type DailySteps,
  type StepReading,
} from '../../domain/steps/dailySteps';
import {
  getFullHealthReadRange,
  HEALTH_READ_DAY_COUNT,
  shouldReplaceSteps,
} from '../../domain/steps/stepImport';
import type { HealthAccess } from '../../platform/health/HealthStore';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';
import { coalesceCalls } from '../account/coalesceCalls';
import type { LocalData } from '../storage/localData';
import { selectLatestWeightKg, selectSteps } from '../storage/localDataSelectors';

export type HealthStatus =
  | Exclude<HealthAccess, 'granted'>
  | 'unknown'
  | 'available'
  | 'noData'
  | 'readFailed';

/** The last date on which a read of `getFullHealthReadRange` returned steps. */
export const FULL_HEALTH_READ_DATE: Setting<DateKey | null> = {
  key: 'fullHealthReadDate',
  defaultValue: null,
};

interface StepState {
  healthStatus: HealthStatus;
  /** The result of `readUnsavedDay`. */
  unsavedDay?: DailySteps;
}

/** Saves steps from the health store and from manual entry. Saving requires a filled local store. */
export class StepService {
  readonly store = createStore<StepState>(() => ({ healthStatus: 'unknown' }));
  private readonly stores: AccountStores;
  private readonly saveMutex = new Mutex();

  constructor(stores: AccountStores) {
    this.stores = stores;
  }

  /** Never rejects: a failure keeps the stored days and sets the status to `readFailed`. */
  readonly importHealthSteps = coalesceCalls(async () => {
    // Health Connect refuses background reads, and a reconnect can arrive at any time.
    if (this.stores.platform.lifecycle.isInBackground()) return;
    try {
      this.store.setState({ healthStatus: await this.readHealthStore() });
    } catch (error) {
      this.stores.platform.crashReporter.reportError(error);
      this.store.setState({ healthStatus: 'readFailed' });
    }
  });

  /** Reads today's steps for display while the local store is empty. Never rejects. */
  async readUnsavedDay(): Promise<void> {
    const { healthStore, lifecycle, clock, crashReporter } = this.stores.platform;
    try {
      if (lifecycle.isInBackground() || (await healthStore.getAccess()) !== 'granted') return;
      const [stepCount] = await healthStore.readDailySteps(getDayRange(toDateKey(clock.getTime())));
      if (stepCount === undefined) return;
      const data = this.stores.localStore.getData();
      const unsavedDay = this.calculateDay(data, { ...stepCount, source: 'health' });
      this.store.setState({ unsavedDay });
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  /** 0 `steps` removes the day. Has no effect on a day with a health store value. */
  saveManualSteps(date: DateKey, steps: number): Promise<void> {
    return this.saveReadings([{ date, steps, source: 'manual' }]);
  }

  /** Call it after a weight or the height changes: distance and calories depend on them. */
  recalculateRecentDays(): Promise<void> {
    const range = getEntryDateRange(this.stores.device.store.getState().today);
    return this.saveDays((data) =>
      [...selectSteps(data, range).values()].flatMap((stored) => {
        const day = this.calculateDay(data, stored);
        return day.kcal === stored.kcal && day.distanceKm === stored.distanceKm ? [] : day;
      }),
    );
  }

  private async readHealthStore(): Promise<HealthStatus> {
    const { platform, settings, user } = this.stores;
    const access = await platform.healthStore.getAccess();
    if (access !== 'granted') return access;

    const today = toDateKey(platform.clock.getTime());
    const recentRange = getTrailingRange(today, HEALTH_READ_DAY_COUNT);
    const fullRange = getFullHealthReadRange(today, toDateKey(user.get().createdAt));
    const isFullRead = settings.get(FULL_HEALTH_READ_DATE) !== today;
    const stepCounts = await platform.healthStore.readDailySteps(
      isFullRead ? fullRange : recentRange,
    );
    await this.saveReadings(stepCounts.map((stepCount) => ({ ...stepCount, source: 'health' })));
    // An empty read may be a hidden denial on iOS, so the next read is a full one again.
    if (isFullRead && stepCounts.length > 0) await settings.set(FULL_HEALTH_READ_DATE, today);
    return stepCounts.some(({ date }) => isInRange(date, recentRange)) ? 'available' : 'noData';
  }

  private saveReadings(readings: StepReading[]): Promise<void> {
    return this.saveDays((data) => {
      const { manifest } = data;
      if (manifest === null) throw new Error('manifest is null: the history is not loaded');
      return readings
        .filter((reading) => {
          const storedDay = selectSteps(data, getDayRange(reading.date)).get(reading.date);
          return shouldReplaceSteps(storedDay, reading, manifest.restoredOn);
        })
        .map((reading) => this.calculateDay(data, reading));
    });
  }

  private calculateDay(data: LocalData, reading: StepReading): DailySteps {
    const weightKg = selectLatestWeightKg(data, reading.date);
    return calculateDailySteps(reading, { heightCm: this.stores.user.get().heightCm, weightKg });
  }

  /** Runs `listChangedDays` after earlier saves, so that it never sees an outdated day. */
  private saveDays(listChangedDays: (data: LocalData) => DailySteps[]): Promise<void> {
    const { localStore } = this.stores;
    return this.saveMutex.runExclusive(() => {
      const days = listChangedDays(localStore.getData());
      return localStore.saveEntries(days.map((value) => ({ kind: 'steps', value })));
    });
  }
}
