import type { MonthKey, TimeOfDay } from '../dates';
import { DAY_PARTS, type DayPart } from '../records/recordTime';

export interface DailyReminder {
  isEnabled: boolean;
  time: TimeOfDay;
}

/** The resident's choice for one event, which takes precedence over `hasMunicipalityEvents`. */
export interface EventOverride {
  eventId: string;
  /** The month in which the event starts, as last known. */
  month: MonthKey;
  isEnabled: boolean;
}

export interface ReminderPreferences extends Record<DayPart, DailyReminder> {
  hasWeeklySummary: boolean;
  /** Whether every event of the resident's municipality or the whole prefecture has a reminder. */
  hasMunicipalityEvents: boolean;
  eventOverrides: EventOverride[];
}

/** The format of app version 1.0.0, in which `evening` applied only while `first` was enabled. */
interface LegacyPreferences extends Omit<ReminderPreferences, 'morning' | 'hasWeeklySummary'> {
  first: DailyReminder;
}

export type StoredReminderPreferences = ReminderPreferences | LegacyPreferences;

export const DEFAULT_REMINDER_PREFERENCES: ReminderPreferences = {
  morning: { isEnabled: false, time: { hour: 7, minute: 0 } },
  evening: { isEnabled: false, time: { hour: 21, minute: 0 } },
  hasWeeklySummary: false,
  hasMunicipalityEvents: false,
  eventOverrides: [],
};

const LEGACY_EVENING_START_HOUR = 15;

/** Preserves the times at which reminders fire. A sole late `first` becomes the evening reminder. */
export function migrateReminderPreferences(stored: StoredReminderPreferences): ReminderPreferences {
  if (!('first' in stored)) return stored;
  const { first, evening, ...eventPreferences } = stored;
  const preferences = { ...DEFAULT_REMINDER_PREFERENCES, ...eventPreferences };
  const hasBoth = first.isEnabled && evening.isEnabled;
  if (!hasBoth && first.time.hour >= LEGACY_EVENING_START_HOUR) {
    return { ...preferences, evening: first };
  }
  return { ...preferences, morning: first, evening: { ...evening, isEnabled: hasBoth } };
}

/** Returns the enabled daily reminders. Two at the same time count as one. */
export function listRemindedDayParts(preferences: ReminderPreferences): DayPart[] {
  const { morning, evening } = preferences;
  const dayParts = DAY_PARTS.filter((dayPart) => preferences[dayPart].isEnabled);
  const isSameTime =
    morning.time.hour === evening.time.hour && morning.time.minute === evening.time.minute;
  return isSameTime ? dayParts.slice(0, 1) : dayParts;
}
