import {
  array,
  boolean,
  number,
  object,
  string,
  type InferType,
  type NumberSchema,
  type ObjectSchema,
  type ObjectShape,
} from 'yup';
import { getNextDayStart, MINUTE_MS, toDateKey, type EpochMs } from '../dates';
import { getEntryDateRange } from '../entryDates';
import { countCodePoints } from '../input';
import { createDecimalSchema, type Bounds } from '../validation';
import { CHECKUP_KINDS, DIET_ITEMS, type RecordType } from './healthRecord';
import { readingSchema } from './pressureSchema';
import { isReadingFilled, listSubmittedTypes, type RecordInput } from './recordInput';

export const WEIGHT_BOUNDS: Bounds = { min: 20, max: 300 };
export const MAX_NOTE_LENGTH = 200;

/** The messages that the record schemas use in addition to `ValidationCode`. */
export const RECORD_VALIDATION_CODES = [
  'systolicNotAboveDiastolic',
  'noteTooLong',
  'noDietItem',
  'futureDate',
  'dateTooOld',
] as const;

const VALUE_SCHEMAS = {
  bp: object({
    first: readingSchema,
    second: readingSchema.optional().default(undefined),
    tookMedication: boolean().defined(),
    note: string()
      .trim()
      .defined()
      .test('length', 'noteTooLong', (note) => countCodePoints(note) <= MAX_NOTE_LENGTH),
  }),
  weight: object({ weightKg: createDecimalSchema(WEIGHT_BOUNDS).required('required') }),
  diet: object({
    dietItems: array(string().required().oneOf(DIET_ITEMS)).defined().min(1, 'noDietItem'),
  }),
  checkup: object({
    checkupKind: string().required('notSelected').oneOf(CHECKUP_KINDS, 'notSelected'),
  }),
};

/** The validated values of the submitted types. */
export type RecordFields = {
  [Type in RecordType]?: InferType<(typeof VALUE_SCHEMAS)[Type]> & { pickedTime: EpochMs | null };
};

interface RecordTimeContext {
  /** Called at validation, because a form can stay open past midnight. */
  getNow: () => EpochMs;
  /** The stored time of the record that is being edited. */
  storedRecordedAt?: EpochMs;
}

function createTimeSchema(
  type: RecordType,
  { getNow, storedRecordedAt }: RecordTimeContext,
): NumberSchema<EpochMs | null> {
  const now = getNow();
  const today = toDateKey(now);
  // A picker keeps what it does not show: the seconds, and the time of day of a check-up.
  const nextMinuteStart = now - (now % MINUTE_MS) + MINUTE_MS;
  const futureStart = type === 'checkup' ? getNextDayStart(today) : nextMinuteStart;
  const storedDate = storedRecordedAt === undefined ? null : toDateKey(storedRecordedAt);
  return number()
    .nullable()
    .defined()
    .lessThan(futureStart, 'futureDate')
    .test('age', 'dateTooOld', (time) => {
      const date = toDateKey(time ?? now);
      return date === storedDate || date >= getEntryDateRange(today).startDate;
    });
}

function getValueFields(type: RecordType, input: RecordInput): ObjectShape {
  const hasOneReading = type === 'bp' && !isReadingFilled(input.bp.second);
  return hasOneReading ? VALUE_SCHEMAS.bp.omit(['second']).fields : VALUE_SCHEMAS[type].fields;
}

export function hasValidValues(type: RecordType, input: RecordInput): boolean {
  return object(getValueFields(type, input)).isValidSync(input[type]);
}

/** Validates every type that is filled in, and omits the others from its output. */
export function createRecordSchema(
  selectedType: RecordType,
  timeContext: RecordTimeContext,
): ObjectSchema<RecordFields> {
  const schema = object().when('.', ([input], emptySchema) => {
    const typeSchemas = listSubmittedTypes(input, selectedType).map((type) => {
      const pickedTime = createTimeSchema(type, timeContext);
      return [type, object({ ...getValueFields(type, input), pickedTime }).noUnknown()];
    });
    return emptySchema.shape(Object.fromEntries(typeSchemas)).noUnknown();
  });
  return schema as ObjectSchema<RecordFields>;
}
