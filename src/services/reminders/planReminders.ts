import type { TFunction } from 'i18next';
import type { EpochMs } from '../../domain/dates';
import { getEventText, type HealthEvent } from '../../domain/events/healthEvent';
import {
  getEventMonth,
  getEventReminderTime,
  hasEventReminder,
  listActiveSlots,
  type ReminderPreferences,
} from '../../domain/reminders';
import type { Formatter } from '../../i18n/Formatter';
import type { LocalNotification } from '../../platform/notifications/Notifications';

/** iOS keeps only 64 pending notifications. */
const MAX_PENDING_COUNT = 60;

/** Returns the soonest events with a future reminder, as many as fit beside the daily reminders. */
export function selectRemindedEvents(
  events: HealthEvent[],
  preferences: ReminderPreferences,
  municipalityId: string,
  now: EpochMs,
): HealthEvent[] {
  return events
    .filter((event) => hasEventReminder(preferences, event, municipalityId))
    .filter((event) => getEventReminderTime(event) > now)
    .sort((first, second) => first.startsAt - second.startsAt)
    .slice(0, MAX_PENDING_COUNT - listActiveSlots(preferences).length);
}

export function createDailyNotifications(
  preferences: ReminderPreferences,
  t: TFunction,
): LocalNotification[] {
  return listActiveSlots(preferences).map((slot) => ({
    id: `bloodPressure_${slot}`,
    title: t('reminders.bloodPressureTitle'),
    body: t('reminders.bloodPressureBody'),
    trigger: { type: 'daily', ...preferences[slot].time },
    target: { type: 'bloodPressure' },
  }));
}

export function createEventNotification(
  event: HealthEvent,
  t: TFunction,
  formatter: Formatter,
): LocalNotification {
  return {
    id: `event_${event.id}`,
    title: t('reminders.eventTitle', { title: getEventText(event, 'title', formatter.language) }),
    body: t('reminders.eventBody', {
      time: formatter.formatTime(event.startsAt),
      venue: getEventText(event, 'venue', formatter.language),
    }),
    trigger: { type: 'once', time: getEventReminderTime(event) },
    target: { type: 'event', eventId: event.id, month: getEventMonth(event) },
  };
}
