import {
  getDayStart,
  getNextDayStart,
  toDateKey,
  toMonthKey,
  type DateRange,
  type EpochMs,
  type MonthKey,
} from '../dates';
import { getLocalizedName, type Language } from '../language';

export const EVENT_CATEGORIES = ['walk', 'exercise', 'food', 'checkup', 'lecture'] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];

/** Both bounds are inclusive. */
export interface EventWindow {
  startsAt: EpochMs;
  endsAt: EpochMs;
}

/** An event as residents receive it, without its check-in code. */
export interface HealthEvent extends EventWindow {
  id: string;
  title: string;
  titleEn: string | null;
  description: string;
  descriptionEn: string | null;
  venue: string;
  venueEn: string | null;
  /** Null for an event of the whole prefecture. */
  municipalityId: string | null;
  points: number;
  category?: EventCategory | null;
  address?: string | null;
  url?: string | null;
  phone?: string | null;
  feeText?: string | null;
  applicationText?: string | null;
  cancelledAt?: EpochMs;
  cancellationReason?: string | null;
}

/** The fields that a row on Home shows. */
export type EventSummary = EventWindow &
  Pick<HealthEvent, 'id' | 'title' | 'titleEn' | 'venue' | 'venueEn' | 'category'>;

export type EventPhase = 'upcoming' | 'running' | 'ended' | 'cancelled';

export function getEventPhase(
  { startsAt, endsAt, cancelledAt }: EventWindow & Pick<HealthEvent, 'cancelledAt'>,
  now: EpochMs,
): EventPhase {
  if (cancelledAt !== undefined) return 'cancelled';
  if (now < startsAt) return 'upcoming';
  return now <= endsAt ? 'running' : 'ended';
}

/** A prefecture-wide event is in every area, and a null `municipalityId` selects all areas. */
export function isEventInArea(event: HealthEvent, municipalityId: string | null): boolean {
  return (
    municipalityId === null ||
    event.municipalityId === null ||
    event.municipalityId === municipalityId
  );
}

export function getEventMonth({ startsAt }: EventWindow): MonthKey {
  return toMonthKey(toDateKey(startsAt));
}

/** An event that ends exactly at midnight does not include the day that starts then. */
function getLastCalendarTime({ startsAt, endsAt }: EventWindow): EpochMs {
  return Math.max(startsAt, endsAt - 1);
}

export function getEventDateRange(event: EventWindow): DateRange {
  return { startDate: toDateKey(event.startsAt), endDate: toDateKey(getLastCalendarTime(event)) };
}

export function filterEventsByRange(events: HealthEvent[], range: DateRange): HealthEvent[] {
  const rangeStart = getDayStart(range.startDate);
  const rangeEnd = getNextDayStart(range.endDate);
  return events.filter(
    (event) => event.startsAt < rangeEnd && getLastCalendarTime(event) >= rangeStart,
  );
}

/** Municipalities also use `applicationText` to say that no application is needed. */
export function requiresApplication({ applicationText }: HealthEvent): boolean {
  if (!applicationText) return false;
  return !/不要|^なし/.test(applicationText);
}

export function getEventText(
  event: EventSummary & Partial<HealthEvent>,
  field: 'title' | 'description' | 'venue',
  language: Language,
): string {
  return getLocalizedName({ name: event[field] ?? '', nameEn: event[`${field}En`] }, language);
}
