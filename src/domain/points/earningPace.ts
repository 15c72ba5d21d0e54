import { addDays, countDays, type DateKey } from '../dates';
import { isDailyAwardEntry } from './dailyAwards';
import { sumPoints, type PointEntry } from './pointEntry';

/**
 * Returns the days that `points` take at the daily average of `recentEntries`, or null without any.
 * Counts only what can be earned every day, and the unfinished today only if it is the only day.
 */
export function estimateDayCount(
  points: number,
  recentEntries: PointEntry[],
  today: DateKey,
): number | null {
  const dailyEntries = recentEntries.filter(
    (entry) => entry.reason === 'steps' || isDailyAwardEntry(entry),
  );
  const [startDate] = dailyEntries.map(({ date }) => date).sort();
  if (startDate === undefined) return null;

  const endDate = startDate === today ? today : addDays(today, -1);
  const earnedPoints = sumPoints(dailyEntries.filter(({ date }) => date <= endDate));
  return Math.ceil((points * countDays({ startDate, endDate })) / earnedPoints);
}
