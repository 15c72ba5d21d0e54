import type { Profile, Sex } from '../account/profile';

/** A smaller cohort's average is not published, because it could identify a resident. */
export const MIN_COHORT_SIZE = 10;

const AGE_BAND_YEARS = 10;
const FIRST_DECADE_AGE = 20;
const LAST_BAND_AGE = 80;

/** The residents of one age band and sex. */
export interface Cohort {
  sex: Sex;
  /** 0, 20, 30 and so on up to 80. */
  minAge: number;
  /** Null for the oldest band. */
  maxAge: number | null;
}

/** Average daily steps by cohort key. */
export type CohortAverages = Record<string, number>;

/** Uses the age that the resident reaches in `year`, because only the birth year is known. */
export function getCohort(
  { birthYear, sex }: Pick<Profile, 'birthYear' | 'sex'>,
  year: number,
): Cohort {
  const age = year - birthYear;
  if (age < FIRST_DECADE_AGE) return { sex, minAge: 0, maxAge: FIRST_DECADE_AGE - 1 };
  if (age >= LAST_BAND_AGE) return { sex, minAge: LAST_BAND_AGE, maxAge: null };

  const minAge = age - (age % AGE_BAND_YEARS);
  return { sex, minAge, maxAge: minAge + AGE_BAND_YEARS - 1 };
}

export function getCohortKey({ sex, minAge }: Cohort): string {
  return `${sex}_${minAge}`;
}
