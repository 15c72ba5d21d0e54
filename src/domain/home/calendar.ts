import { getTimeOfDay, type DateKey, type EpochMs } from '../dates';

export type Season = 'spring' | 'summer' | 'autumn' | 'winter';
type GreetingPeriod = 'morning' | 'daytime' | 'evening';

/** Uses meteorological seasons, which start in March, June, September and December. */
export function getSeason(date: DateKey): Season {
  const month = Number(date.slice(5, 7));
  if (month < 3 || month === 12) return 'winter';
  if (month < 6) return 'spring';
  return month < 9 ? 'summer' : 'autumn';
}

export function getGreetingPeriod(time: EpochMs): GreetingPeriod {
  const { hour } = getTimeOfDay(time);
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 10 ? 'morning' : 'daytime';
}
