import type { QueryFunction, QueryKey } from '@tanstack/react-query';
import { MINUTE_MS, type EpochMs, type MonthKey } from '../../domain/dates';
import type { HealthEvent } from '../../domain/events/healthEvent';
import { fetchVersioned } from '../backend/fetchVersioned';
import type { CoreServices } from '../CoreServices';

export const EVENTS_QUERY_NAME = 'events';

// Short, because the cached times decide whether the check-in button is enabled.
export const EVENTS_STALE_TIME_MS = 5 * MINUTE_MS;

export interface MonthEvents {
  events: HealthEvent[];
  /** Both are absent from a copy stored by app version 1.0.0. */
  version?: string;
  fetchedAt?: EpochMs;
}

interface EventQuery<Data> {
  queryKey: QueryKey;
  queryFn: QueryFunction<Data>;
  staleTime: number;
}

export function getEventsQuery(
  { backend, platform }: CoreServices,
  month: MonthKey,
): EventQuery<MonthEvents> {
  return {
    queryKey: [EVENTS_QUERY_NAME, month],
    queryFn: async ({ client, queryKey }) => {
      const { events, version } = await fetchVersioned<{ events: HealthEvent[] }>(
        client.getQueryData(queryKey),
        (input) => backend.callFunction('listEvents', { month, ...input }),
      );
      return { events, version, fetchedAt: platform.clock.getTime() };
    },
    staleTime: EVENTS_STALE_TIME_MS,
  };
}

/** Finds an event that is no longer in its month. The data is null if it was deleted. */
export function getEventByIdQuery(
  { backend }: CoreServices,
  eventId: string,
): EventQuery<HealthEvent | null> {
  return {
    queryKey: [EVENTS_QUERY_NAME, 'byId', eventId],
    queryFn: async () => (await backend.callFunction('getEvent', { eventId })).event,
    staleTime: EVENTS_STALE_TIME_MS,
  };
}

export function getCachedMonth(services: CoreServices, month: MonthKey): MonthEvents | undefined {
  return services.queryClient.getQueryData(getEventsQuery(services, month).queryKey);
}

/** Returns each event once, from the newest copy that holds it, by start time. */
export function mergeMonthEvents(copies: (MonthEvents | undefined)[]): HealthEvent[] {
  const events = copies
    .filter((copy) => copy !== undefined)
    .sort((first, second) => (first.fetchedAt ?? 0) - (second.fetchedAt ?? 0))
    .flatMap((copy) => copy.events);
  const eventsById = new Map(events.map((event) => [event.id, event]));
  return [...eventsById.values()].sort((first, second) => first.startsAt - second.startsAt);
}
