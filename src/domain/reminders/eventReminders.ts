import {
  addDays,
  addMonths,
  combineDateAndTime,
  toDateKey,
  toMonthKey,
  type EpochMs,
  type MonthKey,
  type TimeOfDay,
} from '../dates';
import { getEventMonth, isEventInArea, type HealthEvent } from '../events/healthEvent';
import type { EventOverride, ReminderPreferences } from './reminderPreferences';

/** In Japan time, on the day before the event starts. */
export const EVENT_REMINDER_TIME: TimeOfDay = { hour: 18, minute: 0 };

const MAX_EVENT_OVERRIDE_COUNT = 200;

export function getEventReminderTime({ startsAt }: HealthEvent): EpochMs {
  return combineDateAndTime(addDays(toDateKey(startsAt), -1), EVENT_REMINDER_TIME);
}

export function canRemindOfEvent(event: HealthEvent, now: EpochMs): boolean {
  return event.cancelledAt === undefined && getEventReminderTime(event) > now;
}

export function hasEventReminder(
  { hasMunicipalityEvents, eventOverrides }: ReminderPreferences,
  event: HealthEvent,
  municipalityId: string,
): boolean {
  const override = eventOverrides.find(({ eventId }) => eventId === event.id);
  return override?.isEnabled ?? (hasMunicipalityEvents && isEventInArea(event, municipalityId));
}

export function createEventOverride(event: HealthEvent, isEnabled: boolean): EventOverride {
  return { eventId: event.id, month: getEventMonth(event), isEnabled };
}

export function applyEventOverride(
  overrides: EventOverride[],
  override: EventOverride,
): EventOverride[] {
  const otherOverrides = overrides.filter(({ eventId }) => eventId !== override.eventId);
  return [...otherOverrides, override].slice(-MAX_EVENT_OVERRIDE_COUNT);
}

/**
 * Returns the months whose events can have reminders. A marked event of the previous month counts,
 * because staff often set the new date of a postponed event after the original one.
 */
export function listReminderMonths(
  { hasMunicipalityEvents, eventOverrides }: ReminderPreferences,
  now: EpochMs,
): MonthKey[] {
  const currentMonth = toMonthKey(toDateKey(now));
  const areaMonths = hasMunicipalityEvents ? [currentMonth, addMonths(currentMonth, 1)] : [];
  const markedMonths = eventOverrides
    .filter(({ isEnabled, month }) => isEnabled && month >= addMonths(currentMonth, -1))
    .map(({ month }) => month);
  return [...new Set([...areaMonths, ...markedMonths])];
}
