import type { QueryFunction, QueryKey } from '@tanstack/react-query';
import { MINUTE_MS, type DateKey, type MonthKey } from '../../domain/dates';
import type { HealthEvent } from '../../domain/events/healthEvent';
import { fetchVersioned } from '../backend/fetchVersioned';
import type { CoreServices } from '../CoreServices';

export const EVENTS_QUERY_NAME = 'events';

// Short, because the cached times decide whether the check-in button is enabled.
const STALE_TIME_MS = 5 * MINUTE_MS;

export interface MonthEvents {
  events: HealthEvent[];
  version: string;
  fetchedOn: DateKey;
}

export function getEventsQuery(
  { backend, device }: CoreServices,
  month: MonthKey,
): { queryKey: QueryKey; queryFn: QueryFunction<MonthEvents>; staleTime: number } {
  return {
    queryKey: [EVENTS_QUERY_NAME, month],
    queryFn: async ({ client, queryKey }) => {
      const { events, version } = await fetchVersioned<{ events: HealthEvent[] }>(
        client.getQueryData(queryKey),
        (input) => backend.callFunction('listEvents', { month, ...input }),
      );
      return { events, version, fetchedOn: device.store.getState().today };
    },
    staleTime: STALE_TIME_MS,
  };
}

function getCachedMonth(services: CoreServices, month: MonthKey): MonthEvents | undefined {
  return services.queryClient.getQueryData(getEventsQuery(services, month).queryKey);
}

/** Returns each cached event of `months` once, even if it spans several of them. */
export function listCachedEvents(services: CoreServices, months: MonthKey[]): HealthEvent[] {
  const events = months.flatMap((month) => getCachedMonth(services, month)?.events ?? []);
  return [...new Map(events.map((event) => [event.id, event])).values()];
}

/** Starts a request for each month that was not fetched today. A failure keeps the cached copy. */
export function prefetchOutdatedMonths(services: CoreServices, months: MonthKey[]): void {
  const { today } = services.device.store.getState();
  for (const month of months) {
    if (getCachedMonth(services, month)?.fetchedOn === today) continue;
    void services.queryClient.prefetchQuery({ ...getEventsQuery(services, month), staleTime: 0 });
  }
}
