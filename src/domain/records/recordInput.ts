import type { EpochMs } from '../dates';
import { normalizeText } from '../input';
import {
  RECORD_TYPES,
  type CheckupKind,
  type DietItem,
  type HealthRecord,
  type RecordType,
} from './healthRecord';

export type ReadingInput = Record<'systolic' | 'diastolic' | 'pulse', string>;

interface TimeInput {
  /** Null means the time of saving or, in an edit, the stored time. */
  pickedTime: EpochMs | null;
}

/** The record form's values before validation. Each type has its own time. */
export interface RecordInput {
  bp: TimeInput & {
    first: ReadingInput;
    second: ReadingInput;
    tookMedication: boolean;
    note: string;
  };
  weight: TimeInput & { weightKg: string };
  diet: TimeInput & { dietItems: DietItem[] };
  checkup: TimeInput & { checkupKind: CheckupKind | null };
}

function createReadingInput(record?: HealthRecord): ReadingInput {
  return {
    systolic: String(record?.systolic ?? ''),
    diastolic: String(record?.diastolic ?? ''),
    pulse: String(record?.pulse ?? ''),
  };
}

/** Returns an empty form without `record`. `readingTime` presets the time of the blood pressure. */
export function createRecordInput(
  record?: HealthRecord,
  readingTime: EpochMs | null = null,
): RecordInput {
  return {
    bp: {
      first: createReadingInput(record),
      second: createReadingInput(),
      tookMedication: record?.tookMedication ?? false,
      note: record?.note ?? '',
      pickedTime: readingTime,
    },
    weight: { weightKg: String(record?.weightKg ?? ''), pickedTime: null },
    diet: { dietItems: record?.dietItems ?? [], pickedTime: null },
    checkup: { checkupKind: record?.checkupKind ?? null, pickedTime: null },
  };
}

function hasText(text: string): boolean {
  return normalizeText(text) !== '';
}

export function isReadingFilled(reading: ReadingInput): boolean {
  return Object.values(reading).some(hasText);
}

/** Returns the types that have any value, valid or not. A picked time alone is not a value. */
export function listFilledTypes({ bp, weight, diet, checkup }: RecordInput): RecordType[] {
  const isFilled = {
    bp: [bp.first, bp.second].some(isReadingFilled) || bp.tookMedication || hasText(bp.note),
    weight: hasText(weight.weightKg),
    diet: diet.dietItems.length > 0,
    checkup: checkup.checkupKind !== null,
  };
  return RECORD_TYPES.filter((type) => isFilled[type]);
}

/** An empty form submits `selectedType`, so that its fields show what is missing. */
export function listSubmittedTypes(input: RecordInput, selectedType: RecordType): RecordType[] {
  const filledTypes = listFilledTypes(input);
  return filledTypes.length > 0 ? filledTypes : [selectedType];
}

/**
 * Returns the types that take a time picked for `pickedType`: that type and the other daily types
 * that are still empty. A filled type never changes while it is hidden.
 */
export function listTypesSharingTime(input: RecordInput, pickedType: RecordType): RecordType[] {
  if (pickedType === 'checkup') return [pickedType];
  const unchangedTypes = [...listFilledTypes(input), 'checkup'];
  return RECORD_TYPES.filter((type) => type === pickedType || !unchangedTypes.includes(type));
}
