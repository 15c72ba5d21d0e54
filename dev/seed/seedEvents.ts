import { Timestamp } from 'firebase-admin/firestore';
import { handleCheckIn } from '../../functions/src/events/checkIn';
import { getEventsCollection } from '../../functions/src/events/eventDocuments';
import type { ServerContext } from '../../functions/src/runtime/serverContext';
import {
  DAY_MS,
  getDayStart,
  getTimeOfDay,
  HOUR_MS,
  toDateKey,
  type EpochMs,
} from '../../src/domain/dates';
import { DEMO_CHECK_IN_CODE, DEMO_EVENTS } from './demoEvents';
import municipalitiesFile from './municipalities.json';
import { DEMO_RESIDENT_ID } from './testLogins';

interface Occurrence {
  name: keyof typeof DEMO_EVENTS;
  /** The number of days after today. */
  dayOffset: number;
  startHour: number;
  durationHours: number;
  /** Hagi unless given. Null is the whole prefecture. */
  municipalityId?: string | null;
  cancellationReason?: string;
}

const HAGI_ID = '35204';
const TOWN_EVENT_NAMES = ['healthFair', 'cookingClass', 'sleepLecture'] as const;

const ATTENDED_OCCURRENCE: Occurrence = {
  name: 'exerciseClass',
  dayOffset: -3,
  startHour: 10,
  durationHours: 1,
};

function listDemoResidentOccurrences(now: EpochMs): Occurrence[] {
  return [
    { name: 'healthFair', dayOffset: -20, startHour: 10, durationHours: 5 },
    { name: 'cookingClass', dayOffset: -3, startHour: 14, durationHours: 1.5 },
    ATTENDED_OCCURRENCE,
    // These two are running, whatever the time of day.
    {
      name: 'walkingWeek',
      dayOffset: -1,
      startHour: 9,
      durationHours: 6 * 24 + 8,
      municipalityId: null,
    },
    { name: 'townWalk', dayOffset: 0, startHour: getTimeOfDay(now).hour, durationHours: 3 },
    { name: 'cookingClass', dayOffset: 2, startHour: 14, durationHours: 1.5 },
    {
      name: 'exerciseClass',
      dayOffset: 4,
      startHour: 10,
      durationHours: 1,
      cancellationReason: '市民体育館の設備点検のため、中止します。',
    },
    { name: 'healthFair', dayOffset: 9, startHour: 10, durationHours: 5 },
    { name: 'exerciseClass', dayOffset: 18, startHour: 10, durationHours: 1 },
    { name: 'sleepLecture', dayOffset: 26, startHour: 13.5, durationHours: 2 },
  ];
}

/** Gives each other municipality one event within the next three weeks. */
function listTownOccurrences(): Occurrence[] {
  const municipalityIds = municipalitiesFile.municipalities
    .map(({ id }) => id)
    .filter((id) => id !== HAGI_ID);
  return TOWN_EVENT_NAMES.flatMap((name, nameIndex) =>
    municipalityIds
      .map((municipalityId, index) => ({
        name,
        municipalityId,
        dayOffset: index + 1,
        startHour: 13.5,
        durationHours: 2,
      }))
      .filter((_, index) => index % TOWN_EVENT_NAMES.length === nameIndex),
  );
}

function getStartTime({ dayOffset, startHour }: Occurrence, now: EpochMs): EpochMs {
  return getDayStart(toDateKey(now)) + dayOffset * DAY_MS + startHour * HOUR_MS;
}

function getEventId(occurrence: Occurrence, now: EpochMs): string {
  const date = toDateKey(getStartTime(occurrence, now));
  return [date, occurrence.name, occurrence.municipalityId].filter(Boolean).join('_');
}

export async function seedEvents(context: ServerContext): Promise<void> {
  const { firestore, now } = context;
  const batch = firestore.batch();
  for (const occurrence of [...listDemoResidentOccurrences(now), ...listTownOccurrences()]) {
    const { name, durationHours, municipalityId = HAGI_ID, cancellationReason } = occurrence;
    const startsAt = getStartTime(occurrence, now);
    batch.set(getEventsCollection(firestore).doc(getEventId(occurrence, now)), {
      ...DEMO_EVENTS[name],
      ...(municipalityId && { municipalityId }),
      ...(cancellationReason && { cancellationReason, cancelledAt: Timestamp.fromMillis(now) }),
      startsAt: Timestamp.fromMillis(startsAt),
      endsAt: Timestamp.fromMillis(startsAt + durationHours * HOUR_MS),
      checkInCode: DEMO_CHECK_IN_CODE,
    });
  }
  await batch.commit();

  const attendedAt = getStartTime(ATTENDED_OCCURRENCE, now);
  await handleCheckIn(
    { ...context, now: attendedAt, userId: DEMO_RESIDENT_ID, tokenVersion: 0 },
    { eventId: getEventId(ATTENDED_OCCURRENCE, now), code: DEMO_CHECK_IN_CODE },
  );
}
