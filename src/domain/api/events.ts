import type { MonthKey } from '../dates';
import type { HealthEvent } from '../events/healthEvent';

export interface ListEventsInput {
  month: MonthKey;
}

export interface ListEventsResult {
  /** The events that overlap the month, by start time. */
  events: HealthEvent[];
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
  checkIn: { input: CheckInInput; result: CheckInResult };
}
