import { mixed, object, type ObjectSchema } from 'yup';
import { parseInteger } from '../input';
import { createIntegerSchema, type Bounds } from '../validation';
import type { BloodPressure } from './bloodPressure';

export const READING_BOUNDS = {
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  pulse: { min: 30, max: 220 },
} satisfies Record<string, Bounds>;

export type PressureInput = Record<keyof BloodPressure, string>;

const boundedPressureSchema = object({
  systolic: createIntegerSchema(READING_BOUNDS.systolic).required('required'),
  diastolic: createIntegerSchema(READING_BOUNDS.diastolic).required('required'),
});

/** Returns null unless both values are within their bounds and systolic exceeds diastolic. */
export function parseBloodPressure({ systolic, diastolic }: PressureInput): BloodPressure | null {
  if (!boundedPressureSchema.isValidSync({ systolic, diastolic })) return null;
  const pressure = boundedPressureSchema.cast({ systolic, diastolic });
  return pressure.systolic > pressure.diastolic ? pressure : null;
}

/** Returns whether exchanging the two values gives a valid pressure. */
export function isSwappedPressure({ systolic, diastolic }: PressureInput): boolean {
  return parseBloodPressure({ systolic: diastolic, diastolic: systolic }) !== null;
}

function hasWrongOrder(input: PressureInput): boolean {
  if (isSwappedPressure(input)) return true;
  return boundedPressureSchema.isValidSync(input) && parseBloodPressure(input) === null;
}

/** Swapped values, such as 95/165, get the order error in place of a range error. */
const pressureSchema: ObjectSchema<BloodPressure> = boundedPressureSchema.when('.', {
  is: hasWrongOrder,
  then: (schema) =>
    schema.shape({
      systolic: mixed().test('order', 'systolicNotAboveDiastolic', () => false),
      diastolic: mixed(),
    }),
});

export const readingSchema = pressureSchema.shape({
  pulse: createIntegerSchema(READING_BOUNDS.pulse).default(null),
});

export const targetFormSchema = object({ target: pressureSchema });

/** Returns whether `text` is within `bounds` and one more digit would exceed them. */
export function isCompleteInteger(text: string, { min, max }: Bounds): boolean {
  const value = parseInteger(text);
  return value >= min && value <= max && value * 10 > max;
}
