import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS, type MonthKey } from '../../domain/dates';
import { getEventPhase, type EventPhase, type HealthEvent } from '../../domain/events/healthEvent';
import { CHECKED_IN_EVENT_IDS } from '../../services/events/checkIns';
import { getEventsQuery, type MonthEvents } from '../../services/events/eventsQuery';
import { useSetting } from '../account/useAccount';
import { useLocalData } from '../sync/useLocalData';
import { useNow } from '../ui/useDeviceStatus';
import { useServices } from '../ui/useServices';

const PHASE_UPDATE_INTERVAL_MS = 10 * SECOND_MS;

export type EventStatus = EventPhase | 'checkedIn';

/** A screen that is mounted but not focused sends no request. */
export function useMonthEvents(month: MonthKey): UseQueryResult<MonthEvents> {
  return useQuery({ ...getEventsQuery(useServices(), month), subscribed: useIsFocused() });
}

export function useEventPhase(event: HealthEvent): EventPhase {
  return getEventPhase(event, useNow(PHASE_UPDATE_INTERVAL_MS));
}

export function useEventStatus(event: HealthEvent): EventStatus {
  const phase = useEventPhase(event);
  const isCheckInStored = useSetting(CHECKED_IN_EVENT_IDS).includes(event.id);
  const hasPointEntry = Object.values(useLocalData().months).some(({ pointEntries }) =>
    pointEntries.some(({ reason, refId }) => reason === 'event' && refId === event.id),
  );
  return isCheckInStored || hasPointEntry ? 'checkedIn' : phase;
}
