import {
  addDays,
  addMonths,
  combineDateAndTime,
  toDateKey,
  toMonthKey,
  type DateKey,
  type EpochMs,
  type MonthKey,
  type TimeOfDay,
} from './dates';
import type { HealthEvent } from './events/healthEvent';

export type DailyReminderSlot = 'first' | 'evening';

export interface DailyReminder {
  isEnabled: boolean;
  time: TimeOfDay;
}

/** The resident's choice for one event, which takes precedence over `hasMunicipalityEvents`. */
interface EventOverride {
  eventId: string;
  /** The event's first month at the time of the choice. */
  month: MonthKey;
  isEnabled: boolean;
}

export interface ReminderPreferences extends Record<DailyReminderSlot, DailyReminder> {
  /** Whether every event in the resident's municipality has a reminder. */
  hasMunicipalityEvents: boolean;
  eventOverrides: EventOverride[];
}

export const DEFAULT_REMINDER_PREFERENCES: ReminderPreferences = {
  first: { isEnabled: false, time: { hour: 7, minute: 0 } },
  evening: { isEnabled: false, time: { hour: 21, minute: 0 } },
  hasMunicipalityEvents: false,
  eventOverrides: [],
};

/** In Japan time, on the day before the event starts. */
export const EVENT_REMINDER_TIME: TimeOfDay = { hour: 18, minute: 0 };

const MAX_EVENT_OVERRIDE_COUNT = 200;

export function getEventMonth({ startsAt }: HealthEvent): MonthKey {
  return toMonthKey(toDateKey(startsAt));
}

export function getEventReminderTime({ startsAt }: HealthEvent): EpochMs {
  return combineDateAndTime(addDays(toDateKey(startsAt), -1), EVENT_REMINDER_TIME);
}

/** The evening reminder applies only in addition to the first, and at a different time. */
export function listActiveSlots({ first, evening }: ReminderPreferences): DailyReminderSlot[] {
  if (!first.isEnabled) return [];
  const isSameTime =
    first.time.hour === evening.time.hour && first.time.minute === evening.time.minute;
  return evening.isEnabled && !isSameTime ? ['first', 'evening'] : ['first'];
}

export function hasEventReminder(
  { hasMunicipalityEvents, eventOverrides }: ReminderPreferences,
  event: HealthEvent,
  municipalityId: string,
): boolean {
  const override = eventOverrides.find(({ eventId }) => eventId === event.id);
  return override?.isEnabled ?? (hasMunicipalityEvents && event.municipalityId === municipalityId);
}

export function applyEventOverride(
  overrides: EventOverride[],
  event: HealthEvent,
  isEnabled: boolean,
): EventOverride[] {
  const otherOverrides = overrides.filter(({ eventId }) => eventId !== event.id);
  const override = { eventId: event.id, month: getEventMonth(event), isEnabled };
  return [...otherOverrides, override].slice(-MAX_EVENT_OVERRIDE_COUNT);
}

/** Returns the months whose events can have reminders: this one, the next and any marked one. */
export function listReminderMonths(
  { hasMunicipalityEvents, eventOverrides }: ReminderPreferences,
  today: DateKey,
): MonthKey[] {
  const markedMonths = eventOverrides
    .filter(({ isEnabled }) => isEnabled)
    .map(({ month }) => month);
  if (!hasMunicipalityEvents && markedMonths.length === 0) return [];

  const currentMonth = toMonthKey(today);
  const months = new Set([currentMonth, addMonths(currentMonth, 1), ...markedMonths]);
  return [...months].filter((month) => month >= currentMonth);
}
