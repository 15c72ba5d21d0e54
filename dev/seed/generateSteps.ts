import seedrandom from 'seedrandom';
import type { DateKey } from '../../src/domain/dates';

/** Returns a repeatable count within 50% of `averageSteps`. */
export function generateSteps(userId: string, date: DateKey, averageSteps = 7600): number {
  const random = seedrandom(`${userId}/${date}`);
  return Math.round(averageSteps * (0.5 + random()));
}
