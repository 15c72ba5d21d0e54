import type { MonthKey } from '../dates';
import type { HealthEvent } from '../events/healthEvent';
import type { VersionedInput, VersionedResult } from './versioned';

export interface ListEventsInput extends VersionedInput {
  month: MonthKey;
}

/** `events` holds the events that overlap the month, by start time. */
export type ListEventsResult = VersionedResult<{ events: HealthEvent[] }>;

export interface GetEventInput {
  eventId: string;
}

export interface GetEventResult {
  /** Null if the event was deleted or is malformed. */
  event: HealthEvent | null;
}

export interface CheckInInput {
  eventId: string;
  code: string;
}

export interface CheckInResult {
  points: number;
  pointsBalance: number;
}

export interface EventCallables {
  listEvents: { input: ListEventsInput; result: ListEventsResult };
  getEvent: { input: GetEventInput; result: GetEventResult };
  checkIn: { input: CheckInInput; result: CheckInResult };
}
