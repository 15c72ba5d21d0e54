import { Timestamp } from 'firebase-admin/firestore';
import {
  getDailyStepsCollection,
  getRecordsCollection,
  getUserRef,
} from '../../functions/src/firestore/collections';
import { createUserDocument, type UserDocument } from '../../functions/src/firestore/userDocument';
import { handleAwardPoints } from '../../functions/src/points/awardPoints';
import type { CallerContext, ServerContext } from '../../functions/src/runtime/serverContext';
import {
  DAY_MS,
  getTrailingRange,
  listDates,
  toDateKey,
  type DateKey,
} from '../../src/domain/dates';
import { calculateDailySteps } from '../../src/domain/steps/dailySteps';
import { TERMS_VERSION } from '../../src/domain/user';
import { generateRecords } from './generateRecords';
import { generateSteps } from './generateSteps';
import { DEMO_RESIDENT_ID } from './testLogins';
import { toRecordDocument } from './toRecordDocument';

const SYNC_INTERVAL_DAYS = 28;
const ACCOUNT_INPUT = {
  nickname: 'はる',
  birthYear: 1964,
  sex: 'f',
  heightCm: 158,
  municipalityId: '35204',
  termsVersion: TERMS_VERSION,
} as const;

/** Keeps milestone dialogs from opening at sign-in. */
const seenMilestoneIds = [
  'firstGoalDay',
  'bloodPressureDays7',
  'bloodPressureDays30',
  'tier_bronze',
  'tier_silver',
  'tier_gold',
];

export interface ResidentSeed extends Partial<UserDocument> {
  id: string;
  /** The number of days before today that have data. */
  historyDayCount: number;
}

/** Stores `dates` as a phone would, and lets the real handler award their points. */
async function syncDays(context: CallerContext, dates: DateKey[], today: DateKey): Promise<void> {
  const { firestore, userId, now } = context;
  const batch = firestore.batch();
  for (const date of dates) {
    const day = calculateDailySteps(
      { date, steps: generateSteps(DEMO_RESIDENT_ID, date), source: 'health' },
      { heightCm: ACCOUNT_INPUT.heightCm, weightKg: null },
    );
    const dayRef = getDailyStepsCollection(firestore, userId).doc(date);
    batch.set(dayRef, { ...day, userId, uploadedAt: Timestamp.fromMillis(now) });
  }
  for (const record of dates.flatMap((date) => generateRecords(date, today))) {
    const recordRef = getRecordsCollection(firestore, userId).doc(record.id);
    batch.set(recordRef, toRecordDocument(record, userId));
  }
  await batch.commit();
  await handleAwardPoints(context, { dates });
}

/** Creates a resident whose past steps equal those in the preview's health store. */
export async function seedResident(
  context: ServerContext,
  { historyDayCount, ...fields }: ResidentSeed,
): Promise<void> {
  const createdAt = context.now - historyDayCount * DAY_MS;
  const user = {
    ...createUserDocument(fields.id, ACCOUNT_INPUT, createdAt),
    seenMilestoneIds,
    ...fields,
  };
  await context.auth.createUser({ uid: user.id });
  await getUserRef(context.firestore, user.id).set(user);

  for (let dayCount = historyDayCount; dayCount > 0; dayCount -= SYNC_INTERVAL_DAYS) {
    const batchSize = Math.min(dayCount, SYNC_INTERVAL_DAYS);
    const now = context.now - (dayCount - batchSize + 1) * DAY_MS;
    const dates = listDates(getTrailingRange(toDateKey(now), batchSize));
    const caller = { ...context, now, userId: user.id, tokenVersion: user.tokenVersion };
    await syncDays(caller, dates, toDateKey(context.now));
  }
}
