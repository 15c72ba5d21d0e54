import type { DateKey } from '../dates';
import { sortPointEntries, type PointEntry } from './pointEntry';

export interface PointDay {
  date: DateKey;
  entries: PointEntry[];
}

/** Returns the days that have entries, newest first. */
export function groupPointsByDay(entries: PointEntry[]): PointDay[] {
  const days: PointDay[] = [];
  for (const entry of sortPointEntries(entries)) {
    const lastDay = days.at(-1);
    if (lastDay?.date === entry.date) lastDay.entries.push(entry);
    else days.push({ date: entry.date, entries: [entry] });
  }
  return days;
}
