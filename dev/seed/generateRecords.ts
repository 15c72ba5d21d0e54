import { randomUUID } from 'node:crypto';
import seedrandom from 'seedrandom';
import {
  combineDateAndTime,
  countDays,
  MINUTE_MS,
  type DateKey,
  type EpochMs,
} from '../../src/domain/dates';
import {
  createHealthRecord,
  DIET_ITEMS,
  type CheckupKind,
  type HealthRecord,
  type RecordDraft,
} from '../../src/domain/records/healthRecord';

const CHECKUP_KINDS_BY_AGE_DAYS: Record<number, CheckupKind> = { 5: 'dental', 110: 'specific' };
const NOTES_BY_AGE_DAYS: Record<number, string> = { 2: '少し寝不足', 9: '前の晩に外食' };
const TREND_DAY_COUNT = 120;
/** In these last days, the resident measures twice each morning and evening. */
const DAILY_MEASUREMENT_DAY_COUNT = 30;

type RecordContent = Omit<RecordDraft, 'id' | 'recordedAt'>;

/** Returns repeatable values for `date`. Weight and blood pressure fall slowly towards `today`. */
export function generateRecords(date: DateKey, today: DateKey): HealthRecord[] {
  const random = seedrandom(`records/${date}`);
  const ageDays = countDays({ startDate: date, endDate: today }) - 1;
  const trend = Math.min(ageDays / TREND_DAY_COUNT, 1);
  const isRecent = ageDays < DAILY_MEASUREMENT_DAY_COUNT;
  const records: HealthRecord[] = [];

  function generateInteger(mean: number, spread: number): number {
    return Math.round(mean + (2 * random() - 1) * spread);
  }
  function generateTime(hour: number): EpochMs {
    return combineDateAndTime(date, { hour, minute: generateInteger(25, 25) });
  }
  function addRecord(recordedAt: EpochMs, content: RecordContent): void {
    records.push(createHealthRecord({ ...content, id: randomUUID(), recordedAt }, recordedAt));
  }
  function addReadings(hour: number, systolic: number, diastolic: number, annotations = {}): void {
    const generateReading = (): RecordContent => ({
      type: 'bp',
      systolic: generateInteger(systolic + 10 * trend, 6),
      diastolic: generateInteger(diastolic + 5 * trend, 4),
      pulse: generateInteger(68, 4),
    });
    const time = generateTime(hour);
    addRecord(time, { ...generateReading(), ...annotations });
    if (isRecent) addRecord(time + 2 * MINUTE_MS, generateReading());
  }

  if (isRecent || random() < 0.5) {
    addReadings(6, 138, 84, { tookMedication: isRecent, note: NOTES_BY_AGE_DAYS[ageDays] });
    if (random() < 0.85) addReadings(21, 120, 73);
  }
  if (random() < (isRecent ? 0.8 : 0.3)) {
    const weightKg = generateInteger(562 + 22 * trend, 3) / 10;
    addRecord(generateTime(7), { type: 'weight', weightKg });
  }
  if (random() < 0.3) {
    const dietItems = DIET_ITEMS.slice(0, generateInteger(2, 1));
    addRecord(generateTime(19), { type: 'diet', dietItems });
  }
  const checkupKind = CHECKUP_KINDS_BY_AGE_DAYS[ageDays];
  if (checkupKind) addRecord(generateTime(10), { type: 'checkup', checkupKind });
  return records;
}
