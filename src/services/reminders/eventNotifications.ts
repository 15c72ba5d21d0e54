import type { TFunction } from 'i18next';
import { getEventMonth, getEventText, type HealthEvent } from '../../domain/events/healthEvent';
import {
  canRemindOfEvent,
  getEventReminderTime,
  hasEventReminder,
  listReminderMonths,
} from '../../domain/reminders/eventReminders';
import type { Formatter } from '../../i18n/Formatter';
import type { LocalNotification } from '../../platform/notifications/Notifications';
import type { Account } from '../account/Account';
import { getCachedMonth, mergeMonthEvents } from '../events/eventsQuery';
import { getReminderPreferences } from './reminderSettings';

/** Returns the cached events that have a future reminder, soonest first. */
export function listRemindedEvents(account: Account): HealthEvent[] {
  const preferences = getReminderPreferences(account.settings);
  const now = account.platform.clock.getTime();
  const copies = listReminderMonths(preferences, now).map((month) =>
    getCachedMonth(account, month),
  );
  return mergeMonthEvents(copies)
    .filter((event) => hasEventReminder(preferences, event, account.user.get().municipalityId))
    .filter((event) => canRemindOfEvent(event, now));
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
