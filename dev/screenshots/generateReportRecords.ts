import { randomUUID } from 'node:crypto';
import seedrandom from 'seedrandom';
import { combineDateAndTime, type DateKey } from '../../src/domain/dates';
import {
  createHealthRecord,
  type HealthRecord,
  type RecordValues,
} from '../../src/domain/records/healthRecord';

/** Returns readings for every morning and evening, so that each column of the report is filled. */
export function generateReportRecords(date: DateKey, dayIndex: number): HealthRecord[] {
  const random = seedrandom(date);
  const generateInteger = (min: number, span: number): number => Math.round(min + random() * span);

  function createRecord(hour: number, values: Partial<RecordValues>): HealthRecord {
    const recordedAt = combineDateAndTime(date, { hour, minute: generateInteger(0, 20) });
    const type = values.weightKg === undefined ? 'bp' : 'weight';
    return createHealthRecord({ ...values, id: randomUUID(), type, recordedAt }, recordedAt);
  }

  const readingHours = [7, 21];
  if (dayIndex % 6 === 2) readingHours.push(7);
  if (dayIndex % 50 === 40) readingHours.push(14);
  const readings = readingHours.map((hour) =>
    createRecord(hour, {
      systolic: generateInteger(130 - hour / 2 - dayIndex / 50, 14),
      diastolic: generateInteger(80 - hour / 4 - dayIndex / 90, 8),
      pulse: generateInteger(62, 14),
    }),
  );
  return [...readings, createRecord(7, { weightKg: generateInteger(600 - dayIndex / 12, 6) / 10 })];
}
