import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import {
  getDailyStepsCollection,
  getRecordsCollection,
} from '../../functions/src/firestore/collections';
import type { CallerContext } from '../../functions/src/runtime/serverContext';
import type { DateKey } from '../../src/domain/dates';
import type { HealthRecord } from '../../src/domain/records/healthRecord';
import { createRecordDocument } from '../../src/domain/records/recordDocument';
import { calculateDailySteps, type DailySteps } from '../../src/domain/steps/dailySteps';
import { generateRecords } from './generateRecords';
import { generateSteps } from './generateSteps';
import { DEMO_RESIDENT_ID } from './testLogins';

interface HistoryDay {
  date: DateKey;
  steps: DailySteps;
  records: HealthRecord[];
}

/** Returns a repeatable day whose steps equal those in the preview's health store. */
export function generateHistoryDay(date: DateKey, today: DateKey, heightCm: number): HistoryDay {
  const steps = calculateDailySteps(
    { date, steps: generateSteps(DEMO_RESIDENT_ID, date), source: 'health' },
    { heightCm, weightKg: null },
  );
  return { date, steps, records: generateRecords(date, today) };
}

/** Adds the documents that a phone would upload to `batch`. They include no point entries. */
export function writeHistoryDay(
  { firestore, userId, now }: CallerContext,
  batch: WriteBatch,
  { date, steps, records }: HistoryDay,
): void {
  const stepsRef = getDailyStepsCollection(firestore, userId).doc(date);
  batch.set(stepsRef, { ...steps, userId, uploadedAt: Timestamp.fromMillis(now) });
  for (const record of records) {
    const recordRef = getRecordsCollection(firestore, userId).doc(record.id);
    batch.set(recordRef, createRecordDocument(record, userId, Timestamp));
  }
}
