import { randomUUID } from 'node:crypto';
import seedrandom from 'seedrandom';
import { combineDateAndTime, countDays, type DateKey } from '../../src/domain/dates';
import {
  createHealthRecord,
  DIET_ITEMS,
  type CheckupKind,
  type HealthRecord,
  type RecordType,
  type RecordValues,
} from '../../src/domain/records/healthRecord';

const CHECKUP_KINDS_BY_AGE_DAYS: Record<number, CheckupKind> = { 5: 'dental', 110: 'specific' };
const TREND_DAY_COUNT = 120;

/** Returns repeatable values for `date`. Weight and blood pressure fall slowly towards `today`. */
export function generateRecords(date: DateKey, today: DateKey): HealthRecord[] {
  const random = seedrandom(`records/${date}`);
  const ageDays = countDays({ startDate: date, endDate: today }) - 1;
  const trend = Math.min(ageDays / TREND_DAY_COUNT, 1);
  const records: HealthRecord[] = [];

  function generateInteger(mean: number, spread: number): number {
    return Math.round(mean + (2 * random() - 1) * spread);
  }
  function addRecord(type: RecordType, hour: number, values: Partial<RecordValues>): void {
    const recordedAt = combineDateAndTime(date, { hour, minute: generateInteger(25, 25) });
    records.push(createHealthRecord({ ...values, id: randomUUID(), type, recordedAt }, recordedAt));
  }
  function addBloodPressure(hour: number, systolic: number, diastolic: number): void {
    addRecord('bp', hour, {
      systolic: generateInteger(systolic + 10 * trend, 5),
      diastolic: generateInteger(diastolic + 5 * trend, 3),
      pulse: generateInteger(69, 6),
    });
  }

  if (random() < 0.6) {
    addBloodPressure(6, 132, 83);
    if (random() < 0.6) addBloodPressure(21, 126, 79);
  }
  if (random() < 0.4)
    addRecord('weight', 7, { weightKg: generateInteger(562 + 22 * trend, 3) / 10 });
  if (random() < 0.3)
    addRecord('diet', 19, { dietItems: DIET_ITEMS.slice(0, generateInteger(2, 1)) });
  const checkupKind = CHECKUP_KINDS_BY_AGE_DAYS[ageDays];
  if (checkupKind) addRecord('checkup', 10, { checkupKind });
  return records;
}
