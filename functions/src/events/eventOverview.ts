import {
  addMonths,
  getDayStart,
  getMonthRange,
  MINUTE_MS,
  toDateKey,
  toMonthKey,
  type MonthKey,
} from '../../../src/domain/dates';
import {
  getEventPhase,
  isEventInArea,
  type EventSummary,
  type HealthEvent,
} from '../../../src/domain/events/healthEvent';
import type { OwnerContext } from '../runtime/callable';
import { InstanceCache } from '../runtime/InstanceCache';
import type { ServerContext } from '../runtime/serverContext';
import { calculateVersion } from '../runtime/versionedResult';
import { getOverlapQuery, readEvents } from './eventQueries';

interface MonthEvents {
  month: MonthKey;
  events: HealthEvent[];
  version: string;
}

const overviewCache = new InstanceCache<MonthEvents>(4 * MINUTE_MS);

function readCurrentAndNextMonth(context: ServerContext): Promise<MonthEvents[]> {
  const currentMonth = toMonthKey(toDateKey(context.now));
  return Promise.all(
    [currentMonth, addMonths(currentMonth, 1)].map((month) =>
      overviewCache.getValue(context, month, async () => {
        const events = await readEvents(getOverlapQuery(context.firestore, getMonthRange(month)));
        return { month, events, version: calculateVersion({ events }) };
      }),
    ),
  );
}

export async function readEventVersions(context: ServerContext): Promise<Record<MonthKey, string>> {
  const months = await readCurrentAndNextMonth(context);
  return Object.fromEntries(months.map(({ month, version }) => [month, version]));
}

/** An event that started before today can last for months, so every other event precedes it. */
export async function readNextEvent(context: OwnerContext): Promise<EventSummary | null> {
  const { user, now } = context;
  const openEvents = (await readCurrentAndNextMonth(context))
    .flatMap(({ events }) => events)
    .filter((event) => isEventInArea(event, user.municipalityId))
    .filter((event) => ['upcoming', 'running'].includes(getEventPhase(event, now)));
  const todayStart = getDayStart(toDateKey(now));
  const event = openEvents.find(({ startsAt }) => startsAt >= todayStart) ?? openEvents[0];
  if (event === undefined) return null;

  const { id, title, titleEn, venue, venueEn, startsAt, endsAt, category = null } = event;
  return { id, title, titleEn, venue, venueEn, startsAt, endsAt, category };
}
