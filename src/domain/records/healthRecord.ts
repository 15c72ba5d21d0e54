import { toDateKey, type DateKey, type EpochMs } from '../dates';

export const RECORD_TYPES = ['bp', 'weight', 'diet', 'checkup'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const DIET_ITEMS = ['vegetables', 'breakfast', 'lessSalt'] as const;
export type DietItem = (typeof DIET_ITEMS)[number];

export const CHECKUP_KINDS = ['specific', 'cancer', 'dental', 'other'] as const;
export type CheckupKind = (typeof CHECKUP_KINDS)[number];

/** A value is null when the record's type does not use it, or the record is deleted. */
export interface RecordValues {
  weightKg: number | null;
  systolic: number | null;
  diastolic: number | null;
  pulse: number | null;
  dietItems: DietItem[] | null;
  checkupKind: CheckupKind | null;
}

/** Each field is absent when it is empty or false, or the record is deleted. */
interface RecordAnnotations {
  note?: string;
  tookMedication?: boolean;
}

export interface HealthRecord extends RecordValues, RecordAnnotations {
  /** A UUID generated on the phone. */
  id: string;
  type: RecordType;
  recordedAt: EpochMs;
  /** The phone's offset from UTC at `recordedAt`. Absent means Japan time. */
  utcOffsetMinutes?: number;
  updatedAt: EpochMs;
  deleted: boolean;
}

export const EMPTY_RECORD_VALUES: RecordValues = {
  weightKg: null,
  systolic: null,
  diastolic: null,
  pulse: null,
  dietItems: null,
  checkupKind: null,
};

/** Returns the date in Japan, which decides the record's points and its stored month. */
export function getRecordDate({ recordedAt }: Pick<HealthRecord, 'recordedAt'>): DateKey {
  return toDateKey(recordedAt);
}

/** Returns the records that are not deleted, oldest first. */
export function listActiveRecords<Value extends HealthRecord>(records: Value[]): Value[] {
  return records
    .filter(({ deleted }) => !deleted)
    .sort((first, second) => first.recordedAt - second.recordedAt);
}

export function toDeletedRecord(
  { id, type, recordedAt }: HealthRecord,
  now: EpochMs,
): HealthRecord {
  return { ...EMPTY_RECORD_VALUES, id, type, recordedAt, updatedAt: now, deleted: true };
}

export type RecordDraft = Pick<HealthRecord, 'id' | 'type' | 'recordedAt' | 'utcOffsetMinutes'> &
  Partial<RecordValues> &
  RecordAnnotations;

/** Copies only the fields of `HealthRecord`, because the security rules refuse any other. */
export function createHealthRecord(draft: RecordDraft, now: EpochMs): HealthRecord {
  const { note, tookMedication, utcOffsetMinutes } = draft;
  return {
    id: draft.id,
    type: draft.type,
    recordedAt: draft.recordedAt,
    weightKg: draft.weightKg ?? null,
    systolic: draft.systolic ?? null,
    diastolic: draft.diastolic ?? null,
    pulse: draft.pulse ?? null,
    dietItems: draft.dietItems ?? null,
    checkupKind: draft.checkupKind ?? null,
    // Firestore refuses `undefined`, so an unused optional field is omitted.
    ...(note ? { note } : {}),
    ...(tookMedication ? { tookMedication } : {}),
    ...(utcOffsetMinutes === undefined ? {} : { utcOffsetMinutes }),
    updatedAt: now,
    deleted: false,
  };
}
