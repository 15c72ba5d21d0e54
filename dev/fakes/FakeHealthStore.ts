import { isInRange, type DateKey, type DateRange } from '../../src/domain/dates';
import type {
  HealthAccess,
  HealthStepCount,
  HealthStore,
} from '../../src/platform/health/HealthStore';

export class FakeHealthStore implements HealthStore {
  provider: HealthStore['provider'] = 'healthConnect';
  access: HealthAccess = 'notRequested';
  /** The access that results from the permission prompt. */
  promptResult: HealthAccess = 'granted';
  stepsByDate: Record<DateKey, number> = {};
  shouldFailReads = false;
  settingsOpenCount = 0;

  async getAccess(): Promise<HealthAccess> {
    return this.access;
  }

  async requestAccess(): Promise<HealthAccess> {
    if (this.access === 'notRequested' || this.access === 'denied') this.access = this.promptResult;
    return this.access;
  }

  async readDailySteps(range: DateRange): Promise<HealthStepCount[]> {
    if (this.access !== 'granted') throw new Error(`read attempted with access ${this.access}`);
    if (this.shouldFailReads) throw new Error('shouldFailReads is true');
    return Object.entries(this.stepsByDate)
      .map(([date, steps]) => ({ date, steps }))
      .filter(({ date, steps }) => isInRange(date, range) && steps > 0);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
