import { object, string, type ObjectSchema } from 'yup';
import { getYear, toDateKey, type EpochMs } from '../dates';
import { isNameAllowed } from '../publicNames/publicNames';
import {
  createDecimalSchema,
  createIntegerSchema,
  createNameSchema,
  documentIdSchema,
  type Bounds,
} from '../validation';

export const SEXES = ['m', 'f', 'other'] as const;
export type Sex = (typeof SEXES)[number];

export interface Profile {
  nickname: string;
  birthYear: number;
  sex: Sex;
  heightCm: number;
  municipalityId: string;
}

/** A profile as a form holds it, before validation. */
export interface ProfileInput {
  nickname: string;
  birthYear: number | null;
  sex: Sex | null;
  heightCm: string;
  municipalityId: string | null;
}

export const NICKNAME_LENGTH_BOUNDS: Bounds = { min: 2, max: 12 };
export const HEIGHT_CM_BOUNDS: Bounds = { min: 100, max: 250 };
const MIN_BIRTH_YEAR = 1900;

const nicknameSchema = createNameSchema(NICKNAME_LENGTH_BOUNDS).test(
  'filter',
  'nameNotAllowed',
  (nickname = '') => isNameAllowed(nickname),
);

export function getBirthYearBounds(now: EpochMs): Bounds {
  return { min: MIN_BIRTH_YEAR, max: getYear(toDateKey(now)) };
}

export function createProfileSchema(now: EpochMs): ObjectSchema<Profile> {
  return object({
    nickname: nicknameSchema,
    birthYear: createIntegerSchema(getBirthYearBounds(now)).required('notSelected'),
    sex: string().required('notSelected').oneOf(SEXES, 'notSelected'),
    heightCm: createDecimalSchema(HEIGHT_CM_BOUNDS).required('required'),
    municipalityId: documentIdSchema,
  });
}
