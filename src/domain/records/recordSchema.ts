import { array, number, object, string, type NumberSchema, type ObjectSchema } from 'yup';
import { toDateKey, type EpochMs } from '../dates';
import { getEntryDateRange } from '../entryDates';
import { parseInteger } from '../input';
import { createDecimalSchema, createIntegerSchema, type Bounds } from '../validation';
import type { BloodPressure } from './bloodPressure';
import {
  CHECKUP_KINDS,
  DIET_ITEMS,
  type CheckupKind,
  type DietItem,
  type RecordType,
  type RecordValues,
} from './healthRecord';

export const RECORD_BOUNDS = {
  weightKg: { min: 20, max: 300 },
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  pulse: { min: 30, max: 220 },
} satisfies Record<string, Bounds>;

type NumberFieldName = keyof typeof RECORD_BOUNDS;

/** A record as the form holds it, before validation. */
export interface RecordInput extends Record<NumberFieldName, string> {
  dietItems: DietItem[];
  checkupKind: CheckupKind | null;
  recordedAt: EpochMs;
}

/** The validated time and the values that one record type uses. */
export interface RecordFields extends Partial<RecordValues> {
  recordedAt: EpochMs;
}

/** The messages that these schemas use in addition to `ValidationCode`. */
export const RECORD_VALIDATION_CODES = [
  'systolicNotAboveDiastolic',
  'noDietItem',
  'futureDate',
  'dateTooOld',
] as const;

const systolicSchema = createIntegerSchema(RECORD_BOUNDS.systolic).required('required');
const diastolicSchema = createIntegerSchema(RECORD_BOUNDS.diastolic).required('required');
const pressureSchema = object({ systolic: systolicSchema, diastolic: diastolicSchema });

/** Returns null unless both values are integers within their bounds. */
export function parseBloodPressure(
  input: Record<keyof BloodPressure, unknown>,
): BloodPressure | null {
  return pressureSchema.isValidSync(input) ? pressureSchema.cast(input) : null;
}

const VALUE_SCHEMAS = {
  weight: { weightKg: createDecimalSchema(RECORD_BOUNDS.weightKg).required('required') },
  bp: {
    systolic: systolicSchema.test('order', 'systolicNotAboveDiastolic', (_value, { parent }) => {
      const pressure = parseBloodPressure(parent);
      return pressure === null || pressure.systolic > pressure.diastolic;
    }),
    diastolic: diastolicSchema,
    pulse: createIntegerSchema(RECORD_BOUNDS.pulse).default(null),
  },
  diet: {
    dietItems: array(string().required().oneOf(DIET_ITEMS))
      .required('noDietItem')
      .min(1, 'noDietItem'),
  },
  checkup: { checkupKind: string().required('notSelected').oneOf(CHECKUP_KINDS, 'notSelected') },
};

interface RecordTimeContext {
  /** Called at validation, because a form can stay open past midnight. */
  getNow: () => EpochMs;
  /** The stored time of the record that is being edited. */
  storedRecordedAt?: EpochMs;
}

function createTimeSchema({ getNow, storedRecordedAt }: RecordTimeContext): NumberSchema<number> {
  const storedDate = storedRecordedAt === undefined ? null : toDateKey(storedRecordedAt);
  return number()
    .required('required')
    .test('future', 'futureDate', (time) => time === storedRecordedAt || time <= getNow())
    .test('age', 'dateTooOld', (time) => {
      const date = toDateKey(time);
      return date === storedDate || date >= getEntryDateRange(toDateKey(getNow())).startDate;
    });
}

/** The schema's output omits the values of the other record types. */
export function createRecordSchema(
  type: RecordType,
  timeContext: RecordTimeContext,
): ObjectSchema<RecordFields> {
  const fields = { ...VALUE_SCHEMAS[type], recordedAt: createTimeSchema(timeContext) };
  return object(fields).noUnknown() as ObjectSchema<RecordFields>;
}

export function toRecordInput(values: RecordValues, recordedAt: EpochMs): RecordInput {
  return {
    weightKg: String(values.weightKg ?? ''),
    systolic: String(values.systolic ?? ''),
    diastolic: String(values.diastolic ?? ''),
    pulse: String(values.pulse ?? ''),
    dietItems: values.dietItems ?? [],
    checkupKind: values.checkupKind,
    recordedAt,
  };
}

/** Returns whether `text` is within `bounds` and one more digit would exceed them. */
export function isCompleteInteger(text: string, { min, max }: Bounds): boolean {
  const value = parseInteger(text);
  return value >= min && value <= max && value * 10 > max;
}
