import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { createEmulatorContext } from '../../dev/emulators/adminContext';
import { createProjectId } from '../../dev/emulators/projects';
import {
  getDailyStepsCollection,
  getPointsCollection,
  getRecordsCollection,
  getUserRef,
} from '../../functions/src/firestore/collections';
import { createUserDocument, type UserDocument } from '../../functions/src/firestore/userDocument';
import type { CallerContext, ServerContext } from '../../functions/src/runtime/serverContext';
import { EMPTY_RECORD_VALUES, type HealthRecord } from '../../src/domain/records/healthRecord';
import { createRecordDocument } from '../../src/domain/records/recordDocument';
import { calculateDailySteps, type StepSource } from '../../src/domain/steps/dailySteps';

export const TEST_ACCOUNT_INPUT = {
  nickname: 'Haru',
  birthYear: 1970,
  sex: 'f',
  heightCm: 170,
  municipalityId: '35204',
  termsVersion: 1,
} as const;

/** Converts `YYYY-MM-DDTHH:mm[:ss]` in Japan time to epoch milliseconds. */
export function parseJapanTime(dateTime: string) {
  return Date.parse(`${dateTime}+09:00`);
}

/** Returns a context on an empty emulator project, for handlers that run in-process. */
export function createIsolatedContext(now = parseJapanTime('2027-01-08T12:00')) {
  return { ...createEmulatorContext(createProjectId()), now };
}

/** Stores a user document, and returns the context that a handler receives for that user. */
export async function createTestUser(context: ServerContext, fields: Partial<UserDocument> = {}) {
  const userId = fields.id ?? randomUUID();
  const user = { ...createUserDocument(userId, TEST_ACCOUNT_INPUT, context.now), ...fields };
  await getUserRef(context.firestore, userId).set(user);
  return { ...context, userId, tokenVersion: user.tokenVersion, user };
}

/** Returns the only user of a new emulator project. */
export function createIsolatedUser(fields: Partial<UserDocument> = {}) {
  return createTestUser(createIsolatedContext(), fields);
}

export async function readUser({ firestore, userId }: CallerContext) {
  return (await getUserRef(firestore, userId).get()).data();
}

export async function readPointEntries({ firestore, userId }: CallerContext) {
  return (await getPointsCollection(firestore, userId).get()).docs.map((entry) => entry.data());
}

export async function readDailySteps({ firestore, userId }: CallerContext) {
  return (await getDailyStepsCollection(firestore, userId).get()).docs.map((day) => day.data());
}

export async function readRecords({ firestore, userId }: CallerContext) {
  return (await getRecordsCollection(firestore, userId).get()).docs.map((record) => record.data());
}

export async function storeDailySteps(
  { firestore, userId, now }: CallerContext,
  date: string,
  steps: number,
  source: StepSource = 'health',
) {
  const day = calculateDailySteps({ date, steps, source }, { heightCm: 170, weightKg: null });
  await getDailyStepsCollection(firestore, userId)
    .doc(date)
    .set({ ...day, userId, uploadedAt: Timestamp.fromMillis(now) });
}

type RecordFields = Partial<HealthRecord> & Pick<HealthRecord, 'type'>;

export function createTestRecord(now: number, fields: RecordFields): HealthRecord {
  const defaults = { id: randomUUID(), recordedAt: now, updatedAt: now, deleted: false };
  return { ...EMPTY_RECORD_VALUES, ...defaults, ...fields };
}

export async function storeRecord({ firestore, userId, now }: CallerContext, fields: RecordFields) {
  const record = createTestRecord(now, fields);
  await getRecordsCollection(firestore, userId)
    .doc(record.id)
    .set(createRecordDocument(record, userId, Timestamp));
  return record;
}

export async function expectRefusal(call: Promise<unknown>, reason: string) {
  await expect(call).rejects.toMatchObject({ details: { reason } });
}
