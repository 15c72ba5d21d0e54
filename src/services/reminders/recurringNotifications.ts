import type { TFunction } from 'i18next';
import { DAY_MS, MINUTE_MS, type EpochMs, type TimeOfDay } from '../../domain/dates';
import { getDayPart, type DayPart } from '../../domain/records/recordTime';
import { listRemindedDayParts } from '../../domain/reminders/reminderPreferences';
import type { LocalNotification } from '../../platform/notifications/Notifications';
import type { Clock } from '../../platform/PlatformServices';
import type { Account } from '../account/Account';
import { createRecordTime, selectRecordedDayParts } from '../records/recordedDayParts';
import { getReminderPreferences } from './reminderSettings';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MONDAY = 1;

export const WEEKLY_SUMMARY_TIME: TimeOfDay = { hour: 9, minute: 0 };

/** Returns the next instant at which the phone's own clock shows `hour` and `minute`. */
function getNextOccurrence(
  clock: Clock,
  { hour, minute }: TimeOfDay,
): { time: EpochMs; weekday: number } {
  const now = clock.getTime();
  const offsetMs = clock.getUtcOffsetMinutes(now) * MINUTE_MS;
  const timeToday = new Date(now + offsetMs).setUTCHours(hour, minute, 0, 0) - offsetMs;
  const time = timeToday > now ? timeToday : timeToday + DAY_MS;
  return { time, weekday: new Date(time + offsetMs).getUTCDay() };
}

/**
 * A daily trigger cannot skip a day. While the next occurrence already has its reading, weekly
 * triggers for the other weekdays replace it, so that reminders continue if the app stays closed.
 */
function createBloodPressureNotifications(
  { settings, localStore, platform }: Account,
  dayPart: DayPart,
  t: TFunction,
): LocalNotification[] {
  const id = `bloodPressure_${dayPart}`;
  const content = {
    title: t('reminders.bloodPressureTitle'),
    body: t('reminders.bloodPressureBody'),
    target: { type: 'bloodPressure' },
  } as const;
  const { time } = getReminderPreferences(settings)[dayPart];
  const next = getNextOccurrence(platform.clock, time);
  const recordTime = createRecordTime(platform.clock, next.time);
  const recordedDayParts = selectRecordedDayParts(localStore.getData(), recordTime);
  if (!recordedDayParts.includes(getDayPart(recordTime) ?? dayPart)) {
    return [{ ...content, id, trigger: { type: 'daily', ...time } }];
  }

  return WEEKDAYS.map((weekday) => ({
    ...content,
    id: `${id}_${weekday}`,
    trigger:
      weekday === next.weekday
        ? { type: 'once', time: next.time + WEEKDAYS.length * DAY_MS }
        : { type: 'weekly', weekday, ...time },
  }));
}

function createWeeklySummaryNotification(t: TFunction): LocalNotification {
  return {
    id: 'weeklySummary',
    title: t('reminders.weeklySummaryTitle'),
    body: t('reminders.weeklySummaryBody'),
    trigger: { type: 'weekly', weekday: MONDAY, ...WEEKLY_SUMMARY_TIME },
    target: { type: 'weeklySummary' },
  };
}

export function createRecurringNotifications(account: Account, t: TFunction): LocalNotification[] {
  const preferences = getReminderPreferences(account.settings);
  const notifications = listRemindedDayParts(preferences).flatMap((dayPart) =>
    createBloodPressureNotifications(account, dayPart, t),
  );
  if (preferences.hasWeeklySummary) notifications.push(createWeeklySummaryNotification(t));
  return notifications;
}
