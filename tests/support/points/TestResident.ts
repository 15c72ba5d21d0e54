import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { handleAwardPoints } from '../../../functions/src/points/awardPoints';
import { addPointEntry } from '../../../functions/src/points/writePointChanges';
import { readCurrentUser } from '../../../functions/src/runtime/currentUser';
import type { CallerContext } from '../../../functions/src/runtime/serverContext';
import { DAY_MS, getDayStart, toDateKey } from '../../../src/domain/dates';
import { getRecordDate, toDeletedRecord } from '../../../src/domain/records/healthRecord';
import { createTestUser } from '../account/testUsers';
import { parseJapanTime } from '../parseJapanTime';
import { storeRecord } from '../records/storedRecords';
import { createIsolatedContext } from '../server/contexts';
import { storeDailySteps } from '../steps/storedSteps';
import { readPointEntries } from './readPointEntries';

/** Adds an entry outside the cap, as a check-in or a staff command does. */
export function storePointEntry(context: CallerContext, fields) {
  return context.firestore.runTransaction(async (transaction) => {
    const user = await readCurrentUser(context, transaction);
    return addPointEntry(context, transaction, user, { id: randomUUID(), refId: null, ...fields });
  });
}

/** Writes documents as a phone does, and calls `awardPoints` in-process at a controlled time. */
export class TestResident {
  readonly context: CallerContext;
  private pointsRevision = 0;

  private constructor(context: CallerContext) {
    this.context = context;
  }

  static async create(dateTime = '2027-01-08T12:00', { accountAgeDays = 100 } = {}) {
    const now = parseJapanTime(dateTime);
    const createdAt = Timestamp.fromMillis(now - accountAgeDays * DAY_MS);
    return new TestResident(await createTestUser(createIsolatedContext(now), { createdAt }));
  }

  getTime(dayOffset = 0) {
    return this.context.now + dayOffset * DAY_MS;
  }

  advanceDays(dayCount: number) {
    this.context.now = this.getTime(dayCount);
  }

  async awardPoints(dates = [], confirmedRevision = this.pointsRevision) {
    const result = await handleAwardPoints(this.context, { dates, confirmedRevision });
    this.pointsRevision = result.pointsRevision;
    return result;
  }

  async syncDaily(dayCount: number) {
    for (let index = 0; index < dayCount; index++) {
      this.advanceDays(1);
      await this.awardPoints();
    }
  }

  addAdjustment(points: number, date = toDateKey(this.getTime())) {
    const context = { ...this.context, now: getDayStart(date) };
    return storePointEntry(context, { reason: 'adjustment', points });
  }

  async syncSteps(steps: number, dayOffset = 0, source?) {
    const date = toDateKey(this.getTime(dayOffset));
    await storeDailySteps(this.context, date, steps, source);
    return this.awardPoints([date]);
  }

  async addRecord(fields, dayOffset = 0) {
    const record = await storeRecord(this.context, {
      recordedAt: this.getTime(dayOffset),
      ...fields,
    });
    await this.awardPoints([getRecordDate(record)]);
    return record;
  }

  async editRecord(record, changes) {
    const edited = await storeRecord(this.context, {
      ...record,
      updatedAt: this.getTime(),
      ...changes,
    });
    return this.awardPoints([getRecordDate(record), getRecordDate(edited)]);
  }

  deleteRecord(record, deletedAt = this.getTime()) {
    return this.editRecord(record, toDeletedRecord(record, deletedAt));
  }

  /** Sums the stored point entries by `date` or by `reason`. */
  async readPointsBy(field: 'date' | 'reason') {
    const totals = {};
    for (const entry of await readPointEntries(this.context)) {
      totals[entry[field]] = (totals[entry[field]] ?? 0) + entry.points;
    }
    return totals;
  }
}
