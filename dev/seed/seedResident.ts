import { getUserRef } from '../../functions/src/firestore/collections';
import { createUserDocument, type UserDocument } from '../../functions/src/firestore/userDocument';
import { handleAwardPoints } from '../../functions/src/points/awardPoints';
import type { CallerContext, ServerContext } from '../../functions/src/runtime/serverContext';
import { TERMS_VERSION } from '../../src/domain/account/user';
import { countArrivals, createRoute } from '../../src/domain/course/route';
import {
  addDays,
  DAY_MS,
  getTrailingRange,
  getYear,
  listDates,
  toDateKey,
  type DateKey,
} from '../../src/domain/dates';
import { readCourse } from '../../src/platform/prefectureFiles';
import { generateHistoryDay, writeHistoryDay } from './historyDay';

const SYNC_INTERVAL_DAYS = 28;
/** From age 65 the suggested goal is below the preview's default steps. */
const RESIDENT_AGE = 63;
const ACCOUNT_INPUT = {
  nickname: 'はる',
  sex: 'f',
  heightCm: 158,
  municipalityId: '35204',
  termsVersion: TERMS_VERSION,
} as const;

/** Keeps milestone dialogs from opening at sign-in. */
const SEEN_MILESTONE_IDS = [
  'firstGoalDay',
  'bloodPressureDays7',
  'bloodPressureDays30',
  'tier_bronze',
  'tier_silver',
  'tier_gold',
];

/** Keeps stamp dialogs from opening. */
const SEEN_STAMP_COUNT = 10_000;
/** More than the preview's default steps for today. */
const TODAY_MARGIN_KM = 10;

export interface ResidentSeed extends Partial<UserDocument> {
  id: string;
  /** The number of days before today that have data. */
  historyDayCount: number;
}

/** Stores `dates` as a phone would, and lets the real handler award their points. */
async function syncDays(context: CallerContext, dates: DateKey[], today: DateKey): Promise<void> {
  const batch = context.firestore.batch();
  for (const date of dates) {
    writeHistoryDay(context, batch, generateHistoryDay(date, today, ACCOUNT_INPUT.heightCm));
  }
  await batch.commit();
  await handleAwardPoints(context, { dates });
}

/** Creates a resident and their Auth user, with steps, records and points up to yesterday. */
export async function seedResident(
  context: ServerContext,
  { historyDayCount, ...fields }: ResidentSeed,
): Promise<void> {
  const today = toDateKey(context.now);
  const createdAt = context.now - historyDayCount * DAY_MS;
  const birthYear = getYear(today) - RESIDENT_AGE;
  const user = {
    ...createUserDocument(fields.id, { ...ACCOUNT_INPUT, birthYear }, createdAt),
    seenMilestoneIds: SEEN_MILESTONE_IDS,
    seenStampCount: SEEN_STAMP_COUNT,
    ...fields,
  };
  await context.auth.createUser({ uid: user.id });
  await getUserRef(context.firestore, user.id).set(user);

  const remainingDates = listDates(getTrailingRange(addDays(today, -1), historyDayCount));
  while (remainingDates.length > 0) {
    const dates = remainingDates.splice(0, SYNC_INTERVAL_DAYS);
    // `now` is on the last date of this batch.
    const now = context.now - (remainingDates.length + 1) * DAY_MS;
    const caller = { ...context, now, userId: user.id, tokenVersion: user.tokenVersion };
    await syncDays(caller, dates, today);
  }
}

/** Returns the `seenStampCount` with which only steps added in the simulator give a new stamp. */
export function countSeededStamps(today: DateKey, historyDayCount: number): number {
  const course = readCourse();
  if (course === null) return 0;
  const route = createRoute(course, ACCOUNT_INPUT.municipalityId);
  const distanceKm = listDates(getTrailingRange(addDays(today, -1), historyDayCount))
    .map((date) => generateHistoryDay(date, today, ACCOUNT_INPUT.heightCm).steps)
    .reduce((sum, day) => sum + day.distanceKm, TODAY_MARGIN_KM);
  return route.stampWaypoints.reduce(
    (sum, waypoint) => sum + countArrivals(route, waypoint, distanceKm),
    0,
  );
}
