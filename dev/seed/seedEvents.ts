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
import { DEMO_RESIDENT_ID } from './testLogins';

interface Occurrence {
  name: keyof typeof DEMO_EVENTS;
  /** The number of days after today. */
  dayOffset: number;
  startHour: number;
  durationHours: number;
  isAttended?: boolean;
}

function listOccurrences(now: EpochMs): Occurrence[] {
  return [
    { name: 'healthFair', dayOffset: -20, startHour: 10, durationHours: 5 },
    { name: 'cookingClass', dayOffset: -3, startHour: 14, durationHours: 1.5 },
    { name: 'exerciseClass', dayOffset: -3, startHour: 10, durationHours: 1, isAttended: true },
    // These two are running, whatever the time of day.
    { name: 'walkingWeek', dayOffset: -1, startHour: 9, durationHours: 6 * 24 + 8 },
    { name: 'townWalk', dayOffset: 0, startHour: getTimeOfDay(now).hour, durationHours: 3 },
    { name: 'cookingClass', dayOffset: 2, startHour: 14, durationHours: 1.5 },
    { name: 'exerciseClass', dayOffset: 4, startHour: 10, durationHours: 1 },
    { name: 'healthFair', dayOffset: 9, startHour: 10, durationHours: 5 },
    { name: 'townWalk', dayOffset: 15, startHour: 9, durationHours: 3 },
    { name: 'exerciseClass', dayOffset: 18, startHour: 10, durationHours: 1 },
    { name: 'cookingClass', dayOffset: 30, startHour: 14, durationHours: 1.5 },
    { name: 'healthFair', dayOffset: 37, startHour: 10, durationHours: 5 },
  ];
}

export async function seedEvents(context: ServerContext): Promise<void> {
  const todayStart = getDayStart(toDateKey(context.now));
  for (const occurrence of listOccurrences(context.now)) {
    const { name, dayOffset, startHour, durationHours, isAttended } = occurrence;
    const startsAt = todayStart + dayOffset * DAY_MS + startHour * HOUR_MS;
    const eventId = `${toDateKey(startsAt)}_${name}`;
    await getEventsCollection(context.firestore)
      .doc(eventId)
      .set({
        ...DEMO_EVENTS[name],
        startsAt: Timestamp.fromMillis(startsAt),
        endsAt: Timestamp.fromMillis(startsAt + durationHours * HOUR_MS),
        checkInCode: DEMO_CHECK_IN_CODE,
      });

    if (isAttended) {
      const caller = { ...context, now: startsAt, userId: DEMO_RESIDENT_ID, tokenVersion: 0 };
      await handleCheckIn(caller, { eventId, code: DEMO_CHECK_IN_CODE });
    }
  }
}
