import { number, string, type NumberSchema, type StringSchema } from 'yup';
import { countCodePoints, normalizeText, parseDecimal, parseInteger } from './input';
import { countVisibleCharacters, hasValidCharacters } from './publicNames/nameCharacters';

/** Inclusive limits. */
export interface Bounds {
  min: number;
  max: number;
}

/** Schemas use these codes as their messages, and forms translate them. */
export type ValidationCode =
  | 'required'
  | 'notSelected'
  | 'notNumber'
  | 'notInteger'
  | 'outOfRange'
  | 'invalidLength'
  | 'invalidCharacters'
  | 'nameNotAllowed';

const MAX_DOCUMENT_ID_LENGTH = 128;
const RESERVED_DOCUMENT_ID = /^(\.\.?|__.*__)$/;

function createNumberSchema(
  { min, max }: Bounds,
  parseText: (text: string) => number,
): NumberSchema<number | null | undefined> {
  return number()
    .nullable()
    .transform((value: unknown, input: unknown) => {
      if (typeof input !== 'string') return value;
      return normalizeText(input) === '' ? null : parseText(input);
    })
    .min(min, 'outOfRange')
    .max(max, 'outOfRange');
}

/** Accepts a number, or text as a resident types it. Empty text becomes null. */
export function createDecimalSchema(bounds: Bounds): NumberSchema<number | null | undefined> {
  return createNumberSchema(bounds, parseDecimal).typeError('notNumber');
}

/** Accepts an integer, or text as a resident types it. Empty text becomes null. */
export function createIntegerSchema(bounds: Bounds): NumberSchema<number | null | undefined> {
  return createNumberSchema(bounds, parseInteger).typeError('notInteger').integer('notInteger');
}

/** A single-line public name of at least `min` visible characters and at most `max` code points. */
export function createNameSchema({ min, max }: Bounds): StringSchema<string> {
  return string()
    .trim('invalidCharacters')
    .required('required')
    .test('characters', 'invalidCharacters', (name = '') => hasValidCharacters(name))
    .test(
      'length',
      'invalidLength',
      (name = '') => countCodePoints(name) <= max && countVisibleCharacters(name) >= min,
    );
}

/** A string that Firestore accepts as one path segment. */
export const documentIdSchema = string()
  .required('notSelected')
  .max(MAX_DOCUMENT_ID_LENGTH, 'invalidLength')
  .test(
    'documentId',
    'invalidCharacters',
    (id = '') => !id.includes('/') && !RESERVED_DOCUMENT_ID.test(id),
  );
