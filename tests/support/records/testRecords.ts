import { randomUUID } from 'node:crypto';
import { getDayStart } from '../../../src/domain/dates';
import { EMPTY_RECORD_VALUES, type HealthRecord } from '../../../src/domain/records/healthRecord';

export type RecordFields = Partial<HealthRecord> & Pick<HealthRecord, 'type'>;

export function createTestRecord(now: number, fields: RecordFields): HealthRecord {
  const defaults = { id: randomUUID(), recordedAt: now, updatedAt: now, deleted: false };
  return { ...EMPTY_RECORD_VALUES, ...defaults, ...fields };
}

/** Returns a record at the start of `date`. Its `id` defaults to its type. */
export function createRecordOn(date: string, fields: RecordFields): HealthRecord {
  return createTestRecord(getDayStart(date), { id: fields.type, ...fields });
}

export const WEIGHT = { type: 'weight', weightKg: 64.2 } as const;

export const BLOOD_PRESSURE = { type: 'bp', systolic: 128, diastolic: 82 } as const;

export const DENTAL_CHECKUP = { type: 'checkup', checkupKind: 'dental' } as const;

export const CANCER_CHECKUP = { type: 'checkup', checkupKind: 'cancer' } as const;

export function createDiet(...dietItems) {
  return { type: 'diet', dietItems } as const;
}
