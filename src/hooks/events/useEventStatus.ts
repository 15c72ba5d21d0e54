import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { SECOND_MS, type EpochMs } from '../../domain/dates';
import {
  getEventPhase,
  type EventPhase,
  type EventSummary,
  type HealthEvent,
} from '../../domain/events/healthEvent';
import {
  CHECKED_IN_EVENT_IDS,
  getCheckInQuery,
  selectCheckInPoints,
} from '../../services/events/checkIns';
import { useAccount, useSetting } from '../account/useAccount';
import { useOverview } from '../home/useOverview';
import { useNow } from '../ui/useDeviceStatus';

const PHASE_UPDATE_INTERVAL_MS = 10 * SECOND_MS;

export type EventStatus = EventPhase | 'checkedIn';

export function canAttend(status: EventStatus): boolean {
  return status === 'upcoming' || status === 'running';
}

/** The server's clock decides whether check-in is open, and the phone's clock can be wrong. */
function useServerTime(): EpochMs {
  const offsetMs = useStore(useAccount().sync.store, ({ clockOffsetMs }) => clockOffsetMs);
  return useNow(PHASE_UPDATE_INTERVAL_MS) + offsetMs;
}

export function useEventPhase(event: EventSummary): EventPhase {
  return getEventPhase(event, useServerTime());
}

/** Returns the last sync's next local event, unless it has ended since. */
export function useNextEvent(): EventSummary | null {
  const { nextEvent } = useOverview();
  const now = useServerTime();
  return nextEvent && getEventPhase(nextEvent, now) !== 'ended' ? nextEvent : null;
}

/** Returns undefined without a point entry for `eventId` on this phone. */
export function useCheckInPoints(eventId: string): number | undefined {
  return useStore(useAccount().localStore.store, (data) => selectCheckInPoints(data, eventId));
}

export function useEventStatus(event: HealthEvent): EventStatus {
  const phase = useEventPhase(event);
  const isCheckInStored = useSetting(CHECKED_IN_EVENT_IDS).includes(event.id);
  const hasPointEntry = useCheckInPoints(event.id) !== undefined;
  // A check-in worth 0 points leaves no point entry, so only the server knows one made elsewhere.
  const { data: hasServerCheckIn } = useQuery({
    ...getCheckInQuery(useAccount(), event.id),
    enabled: event.points === 0 && phase !== 'upcoming' && !isCheckInStored,
  });
  return isCheckInStored || hasPointEntry || hasServerCheckIn ? 'checkedIn' : phase;
}
