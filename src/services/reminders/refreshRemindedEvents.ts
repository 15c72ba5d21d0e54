import { DAY_MS, HOUR_MS, MINUTE_MS, type MonthKey } from '../../domain/dates';
import { getEventMonth, type HealthEvent } from '../../domain/events/healthEvent';
import {
  applyEventOverride,
  createEventOverride,
  getEventReminderTime,
  hasEventReminder,
  listReminderMonths,
} from '../../domain/reminders/eventReminders';
import type { EventOverride } from '../../domain/reminders/reminderPreferences';
import type { Account } from '../account/Account';
import {
  EVENTS_STALE_TIME_MS,
  getCachedMonth,
  getEventByIdQuery,
  getEventsQuery,
  mergeMonthEvents,
} from '../events/eventsQuery';
import { getReminderPreferences, storeReminderPreferences } from './reminderSettings';

const MAX_AGE_MS = 12 * HOUR_MS;

function refetchMonth(account: Account, month: MonthKey, staleTime = 0): Promise<void> {
  return account.queryClient.prefetchQuery({ ...getEventsQuery(account, month), staleTime });
}

/** Refetches each month that can have reminders and whose version differs from the last sync's. */
export function refetchChangedMonths(account: Account): void {
  const { settings, overview, platform } = account;
  const months = listReminderMonths(getReminderPreferences(settings), platform.clock.getTime());
  for (const [month, version] of Object.entries(overview.get().eventVersions ?? {})) {
    const isChanged = version !== getCachedMonth(account, month)?.version;
    if (isChanged && months.includes(month)) void refetchMonth(account, month);
  }
}

/** Returns an override for each marked or reminded event that the copies of `months` lack. */
function listMissingEvents(
  account: Account,
  months: MonthKey[],
  remindedEvents: HealthEvent[],
): EventOverride[] {
  const { settings, user } = account;
  const preferences = getReminderPreferences(settings);
  const listedEvents = mergeMonthEvents(months.map((month) => getCachedMonth(account, month)));
  const fetchedMonths = months.filter((month) => getCachedMonth(account, month) !== undefined);
  return remindedEvents
    .filter((event) => hasEventReminder(preferences, event, user.get().municipalityId))
    .map((event) => createEventOverride(event, true))
    .reduce(applyEventOverride, preferences.eventOverrides)
    .filter(({ isEnabled, month }) => isEnabled && fetchedMonths.includes(month))
    .filter(({ eventId }) => !listedEvents.some(({ id }) => id === eventId));
}

/** Moves the override to the event's new month, or removes it if the event was deleted. */
async function relocateEvent(account: Account, { eventId, month }: EventOverride): Promise<void> {
  const { queryClient, settings } = account;
  const query = { ...getEventByIdQuery(account, eventId), staleTime: MINUTE_MS };
  // After a failure the override is unchanged, so the next refresh repeats the request.
  const event = await queryClient.fetchQuery(query).catch(() => undefined);
  if (event === undefined) return;

  const { eventOverrides } = getReminderPreferences(settings);
  if (event === null) {
    await storeReminderPreferences(settings, {
      eventOverrides: eventOverrides.filter((override) => override.eventId !== eventId),
    });
  } else if (getEventMonth(event) === month) {
    // The copy predates the event. Each reply starts a refresh, so `staleTime` prevents a loop.
    await refetchMonth(account, month, MINUTE_MS);
  } else {
    await storeReminderPreferences(settings, {
      eventOverrides: applyEventOverride(eventOverrides, createEventOverride(event, true)),
    });
    await refetchMonth(account, getEventMonth(event));
  }
}

/**
 * Refetches the outdated months that can have reminders, then finds the events that have left their
 * month. A failed request keeps the cached copy.
 */
export async function refreshRemindedEvents(
  account: Account,
  remindedEvents: HealthEvent[],
): Promise<void> {
  const { settings, platform } = account;
  const now = platform.clock.getTime();
  const months = listReminderMonths(getReminderPreferences(settings), now);
  const isReminderNear = remindedEvents.some((event) => getEventReminderTime(event) < now + DAY_MS);
  const maxAgeMs = isReminderNear ? EVENTS_STALE_TIME_MS : MAX_AGE_MS;
  await Promise.all(
    months
      .filter(
        (month) => Math.abs(now - (getCachedMonth(account, month)?.fetchedAt ?? 0)) >= maxAgeMs,
      )
      .map((month) => refetchMonth(account, month)),
  );

  const overrides = listMissingEvents(account, months, remindedEvents);
  await Promise.all(overrides.map((override) => relocateEvent(account, override)));
}
