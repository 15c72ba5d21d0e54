import seedrandom from 'seedrandom';
import { createUserDocument, type UserDocument } from '../../functions/src/firestore/userDocument';
import { TERMS_VERSION } from '../../src/domain/account/user';
import { DAY_MS, getYear, toDateKey, type DateKey, type EpochMs } from '../../src/domain/dates';
import {
  countElapsedDays,
  getPeriodKey,
  getPreviousPeriod,
  listCurrentPeriods,
  type StepTotals,
} from '../../src/domain/periods';
import { givenNames, nicknames, suffixes } from './communityNames.json';
import { municipalities } from './municipalities.json';

/** The number of days, up to today, for which a resident has a daily count. */
export const SEEDED_DAY_COUNT = 36;

const ACCOUNT_AGE_MS = 90 * DAY_MS;
const MEDIAN_DAILY_STEPS = 6400;

/** Repeats each id by the square root of its population, so that small towns have residents too. */
const MUNICIPALITY_IDS = municipalities.flatMap(({ id, population }) =>
  Array<string>(Math.ceil(Math.sqrt(population) / 20)).fill(id),
);

function getRandomElement(items: string[], random: () => number): string {
  return items[Math.floor(random() * items.length)] ?? '';
}

function generateRankedSteps(
  now: EpochMs,
  dailySteps: number,
  random: () => number,
): Record<DateKey, number> {
  return Object.fromEntries(
    Array.from({ length: SEEDED_DAY_COUNT }, (_, ageDays) => [
      toDateKey(now - ageDays * DAY_MS),
      Math.round(dailySteps * (0.6 + 0.8 * random())),
    ]),
  );
}

function generateStepTotals(today: DateKey, dailySteps: number, random: () => number): StepTotals {
  const currentPeriods = listCurrentPeriods(today);
  return Object.fromEntries(
    [...currentPeriods, ...currentPeriods.map(getPreviousPeriod)].map((period) => [
      getPeriodKey(period),
      Math.round(dailySteps * (0.85 + 0.3 * random()) * countElapsedDays(period, today)),
    ]),
  );
}

/** Returns a repeatable resident who has synced today. They have totals but no daily documents. */
export function generateResident(id: string, now: EpochMs): UserDocument {
  const random = seedrandom.alea(id);
  const today = toDateKey(now);
  const sex = random() < 0.55 ? 'f' : 'm';
  const profile = {
    nickname:
      random() < 0.1
        ? getRandomElement(nicknames, random)
        : getRandomElement(givenNames[sex], random) + getRandomElement(suffixes[sex], random),
    birthYear: getYear(today) - Math.round(25 + 32 * (random() + random())),
    sex,
    heightCm: Math.round((sex === 'f' ? 146 : 158) + 22 * random()),
    municipalityId: getRandomElement(MUNICIPALITY_IDS, random),
    termsVersion: TERMS_VERSION,
  } as const;
  const isAnonymous = random() < 0.04;
  // Roughly log-normal: most are from 3,500 to 11,000, and a few exceed 15,000.
  const dailySteps = MEDIAN_DAILY_STEPS * Math.exp(0.8 * (random() + random() + random() - 1.5));

  return {
    ...createUserDocument(id, profile, now - ACCOUNT_AGE_MS),
    isAnonymous,
    stepTotals: generateStepTotals(today, dailySteps, random),
    rankedStepsByDate: generateRankedSteps(now, dailySteps, random),
    lastActiveDate: today,
  };
}
