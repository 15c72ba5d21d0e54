import { createStore } from 'zustand/vanilla';
import { getDayRange, toDateKey, type DateKey } from '../../domain/dates';
import { getEntryDateRange } from '../../domain/entryDates';
import {
  calculateDailySteps,
  type DailySteps,
  type StepReading,
} from '../../domain/steps/dailySteps';
import { getHealthReadRange, shouldReplaceSteps } from '../../domain/steps/stepImport';
import type { HealthAccess } from '../../platform/health/HealthStore';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';
import { selectLatestWeightKg, selectSteps } from '../storage/localDataSelectors';

export type HealthStatus =
  Exclude<HealthAccess, 'granted'> | 'unknown' | 'available' | 'noData' | 'readFailed';

const LAST_HEALTH_READ_DATE: Setting<DateKey | null> = {
  key: 'lastHealthReadDate',
  defaultValue: null,
};

/** Saves steps from the health store and from manual entry. Requires a filled local store. */
export class StepService {
  readonly store = createStore<{ healthStatus: HealthStatus }>(() => ({ healthStatus: 'unknown' }));
  private readonly stores: AccountStores;

  constructor(stores: AccountStores) {
    this.stores = stores;
  }

  /** Never rejects: a failure keeps the stored days and sets the status to `readFailed`. */
  async importHealthSteps(): Promise<void> {
    // Health Connect refuses background reads, and a reconnect can arrive at any time.
    if (this.stores.platform.lifecycle.isInBackground()) return;
    try {
      this.store.setState({ healthStatus: await this.readHealthStore() });
    } catch (error) {
      this.stores.platform.crashReporter.reportError(error);
      this.store.setState({ healthStatus: 'readFailed' });
    }
  }

  /** Has no effect on a day with a health store value. */
  saveManualSteps(date: DateKey, steps: number): Promise<void> {
    return this.saveReadings([{ date, steps, source: 'manual' }]);
  }

  /** Call it after a weight or the height changes: distance and calories depend on them. */
  recalculateRecentDays(): Promise<void> {
    const { localStore, device } = this.stores;
    const range = getEntryDateRange(device.store.getState().today);
    const changedDays = [...selectSteps(localStore.getData(), range).values()].flatMap((stored) => {
      const day = this.calculateDay(stored);
      return day.kcal === stored.kcal && day.distanceKm === stored.distanceKm ? [] : day;
    });
    return this.saveDays(changedDays);
  }

  private async readHealthStore(): Promise<HealthStatus> {
    const { platform, settings } = this.stores;
    const access = await platform.healthStore.getAccess();
    if (access !== 'granted') return access;

    const today = toDateKey(platform.clock.getTime());
    const range = getHealthReadRange(today, settings.get(LAST_HEALTH_READ_DATE));
    const stepCounts = await platform.healthStore.readDailySteps(range);
    // An empty read may be a hidden denial on iOS, so it does not advance the last read date.
    if (stepCounts.length === 0) return 'noData';

    await this.saveReadings(stepCounts.map((stepCount) => ({ ...stepCount, source: 'health' })));
    await settings.set(LAST_HEALTH_READ_DATE, today);
    return 'available';
  }

  private async saveReadings(readings: StepReading[]): Promise<void> {
    const data = this.stores.localStore.getData();
    const { manifest } = data;
    if (manifest === null) throw new Error('manifest is null: the history is not loaded');

    const newReadings = readings.filter((reading) => {
      const storedDay = selectSteps(data, getDayRange(reading.date)).get(reading.date);
      return shouldReplaceSteps(storedDay, reading, manifest.restoredOn);
    });
    await this.saveDays(newReadings.map((reading) => this.calculateDay(reading)));
  }

  private calculateDay(reading: StepReading): DailySteps {
    const { localStore, user } = this.stores;
    const weightKg = selectLatestWeightKg(localStore.getData(), reading.date);
    return calculateDailySteps(reading, { heightCm: user.get().heightCm, weightKg });
  }

  private async saveDays(days: DailySteps[]): Promise<void> {
    if (days.length === 0) return;
    await this.stores.localStore.saveEntries(days.map((value) => ({ kind: 'steps', value })));
  }
}
