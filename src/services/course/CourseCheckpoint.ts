import { Mutex } from 'async-mutex';
import { doc, getDoc, setDoc, type DocumentReference } from 'firebase/firestore/lite';
import { createStore } from 'zustand/vanilla';
import {
  createWalkTotals,
  extendWalkTotals,
  type WalkTotals,
} from '../../domain/course/walkTotals';
import {
  addDays,
  addMonths,
  getMonthRange,
  toDateKey,
  toMonthKey,
  type DateKey,
  type DateRange,
} from '../../domain/dates';
import type { DailySteps } from '../../domain/steps/dailySteps';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';
import { getFailureReason, type FailureReason } from '../backend/failure';
import { selectMissingMonths, selectSteps } from '../storage/localDataSelectors';
import { createUserRoute } from './userRoute';

/** The phone's copy of the checkpoint; null until one is stored or downloaded. */
export const COURSE_CHECKPOINT: Setting<WalkTotals | null> = {
  key: 'courseCheckpoint',
  defaultValue: null,
};

/** Days this old can no longer be corrected, and stay on the phone for as many months again. */
const CHECKPOINT_AGE_MONTHS = 6;
const MAX_BATCH_DAY_COUNT = 366;

/**
 * Stores the totals of a resident's older days in one document, so that the course needs only that
 * document and the months that the phone retains.
 */
export class CourseCheckpoint {
  readonly store = createStore<{ failureReason: FailureReason | null }>(() => ({
    failureReason: null,
  }));
  private readonly stores: AccountStores;
  private readonly mutex = new Mutex();

  constructor(stores: AccountStores) {
    this.stores = stores;
  }

  /** Sends requests only once a month, or after a failure. Never rejects. */
  async update(): Promise<void> {
    const { device, platform } = this.stores;
    const month = addMonths(toMonthKey(device.store.getState().today), -CHECKPOINT_AGE_MONTHS);
    this.store.setState({ failureReason: null });
    try {
      await this.mutex.runExclusive(() => this.extendTo(getMonthRange(month).endDate));
    } catch (error) {
      const reason = getFailureReason(error);
      this.store.setState({ failureReason: reason });
      if (!device.store.getState().isConnected) return;
      platform.crashReporter.reportFailure('course_checkpoint_failed', { reason });
    }
  }

  private async extendTo(targetDate: DateKey): Promise<void> {
    const { backend, config, settings, user } = this.stores;
    const signUpDate = toDateKey(user.get().createdAt);
    const localCheckpoint = settings.get(COURSE_CHECKPOINT);
    if (signUpDate > targetDate) return;
    if (localCheckpoint !== null && localCheckpoint.endDate >= targetDate) return;

    const route = createUserRoute(config.course, user.get());
    let totals = (await this.fetchCheckpoint()) ?? createWalkTotals(signUpDate, route);
    while (totals.endDate < targetDate) {
      const batchEndDate = addDays(totals.endDate, MAX_BATCH_DAY_COUNT);
      const endDate = batchEndDate < targetDate ? batchEndDate : targetDate;
      const days = await this.loadDays({ startDate: addDays(totals.endDate, 1), endDate });
      totals = extendWalkTotals(totals, days, endDate, route);
      await backend.applyRequestTimeout(setDoc(this.getDocumentRef(), totals));
    }
    // Stored last: the rules refuse a recent `endDate`, which a clock that runs ahead would give.
    await settings.set(COURSE_CHECKPOINT, totals);
  }

  /** Local days take precedence, because they include the outbox. */
  private async loadDays(range: DateRange): Promise<DailySteps[]> {
    const { localStore, remoteStore } = this.stores;
    const isEvicted = selectMissingMonths(localStore.getData(), range).length > 0;
    const remoteDays = isEvicted ? await remoteStore.fetchSteps(range) : [];
    const localDays = selectSteps(localStore.getData(), range);
    return [...remoteDays.filter(({ date }) => !localDays.has(date)), ...localDays.values()];
  }

  private async fetchCheckpoint(): Promise<WalkTotals | undefined> {
    const snapshot = await this.stores.backend.applyRequestTimeout(getDoc(this.getDocumentRef()));
    return snapshot.data() as WalkTotals | undefined;
  }

  private getDocumentRef(): DocumentReference {
    const { backend, user } = this.stores;
    return doc(backend.firestore, 'users', user.get().id, 'checkpoints', 'course');
  }
}
