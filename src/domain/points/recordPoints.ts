import { isInRange, type DateKey } from '../dates';
import { getEntryDateRange } from '../entryDates';
import { getRecordDate, type HealthRecord } from '../records/healthRecord';
import { assignClaims, findClaim } from './checkupClaims';
import { calculateDailyAwards, hasUnpaidAward } from './dailyAwards';
import { sumCappedPoints, sumPoints, type CheckupClaims, type PointEntry } from './pointEntry';
import { DAILY_POINT_CAP, RECORD_POINTS } from './pointValues';

/** The points as the server last reported them. */
export interface PaidPoints {
  entries: PointEntry[];
  claims: CheckupClaims;
}

/** The phone's copy of the data that decides what a record earns. */
export interface RecordPointContext extends PaidPoints {
  /** Includes the edits and deletions that are not uploaded. */
  records: HealthRecord[];
  signUpDate: DateKey;
  today: DateKey;
}

export interface RecordPoints {
  paidPoints: number;
  deferredPoints: number;
}

export type NoPointsReason =
  | 'checkupClaimed'
  | 'alreadyEarned'
  | 'capReached'
  | 'dateOutOfRange'
  | 'beforeSignUp';

export function sumRecordPoints(
  records: Pick<HealthRecord, 'id'>[],
  { entries, claims }: PaidPoints,
): RecordPoints {
  const total = { paidPoints: 0, deferredPoints: 0 };
  for (const { id } of records) {
    const claim = findClaim(claims, id);
    total.deferredPoints += claim?.remainingPoints ?? 0;
    total.paidPoints += claim
      ? RECORD_POINTS.checkup - claim.remainingPoints
      : sumPoints(entries.filter(({ refId }) => refId === id));
  }
  return total;
}

function projectClaims({ claims, records, signUpDate, today }: RecordPointContext): CheckupClaims {
  const firstEntryDate = getEntryDateRange(signUpDate).startDate;
  return assignClaims(claims, records, { today, firstEntryDate });
}

/** Returns the points of one date and type after every pending change, up to `pointLimit`. */
function projectDayPoints(
  { date, reason }: Pick<PointEntry, 'date' | 'reason'>,
  { records, entries }: RecordPointContext,
  pointLimit: number,
): number {
  const dayEntries = entries.filter((entry) => entry.date === date && entry.reason === reason);
  const dayRecords = records.filter(
    (record) => record.type === reason && getRecordDate(record) === date,
  );
  return sumPoints(calculateDailyAwards(dayRecords, dayEntries, pointLimit));
}

function omitRecord(context: RecordPointContext, { id }: HealthRecord): RecordPointContext {
  return { ...context, records: context.records.filter((record) => record.id !== id) };
}

function applyRecord(context: RecordPointContext, record: HealthRecord): RecordPointContext {
  return { ...context, records: [...omitRecord(context, record).records, record] };
}

/** Returns why a new `record` that has no points will earn none, or null if it will earn some. */
export function getNoPointsReason(
  record: HealthRecord,
  context: RecordPointContext,
): NoPointsReason | null {
  const contextAfter = applyRecord(context, record);
  if (record.type === 'checkup') {
    return findClaim(projectClaims(contextAfter), record.id) ? null : 'checkupClaimed';
  }

  const date = getRecordDate(record);
  if (!isInRange(date, getEntryDateRange(context.today))) return 'dateOutOfRange';
  if (date < context.signUpDate) return 'beforeSignUp';

  const dayEntries = context.entries.filter((entry) => entry.date === date);
  if (!hasUnpaidAward(record, dayEntries)) return 'alreadyEarned';
  if (sumCappedPoints(dayEntries) >= DAILY_POINT_CAP) return 'capReached';

  // Another pending record may take the award first.
  const award = { date, reason: record.type };
  const pointsWithout = projectDayPoints(award, omitRecord(context, record), DAILY_POINT_CAP);
  return projectDayPoints(award, contextAfter, DAILY_POINT_CAP) > pointsWithout
    ? null
    : 'alreadyEarned';
}

/** Returns 0 if `changedRecord` keeps its claim, or another check-up is assigned that claim. */
function calculateCheckupLoss(changedRecord: HealthRecord, context: RecordPointContext): number {
  const { id } = changedRecord;
  const claims = projectClaims(applyRecord(context, changedRecord));
  const isClaimLost = Object.entries(context.claims).some(
    ([key, { refId }]) => refId === id && !(key in claims) && !findClaim(claims, id),
  );
  return isClaimLost ? RECORD_POINTS.checkup : 0;
}

/** A record whose date was changed offline still holds its points on the previous date. */
function calculateDailyLoss(changedRecord: HealthRecord, context: RecordPointContext): number {
  const { id, type: reason } = changedRecord;
  const paidDate = context.entries.find(({ refId }) => refId === id)?.date;
  const date = paidDate ?? getRecordDate(changedRecord);
  const paidPoints = sumPoints(
    context.entries.filter((entry) => entry.date === date && entry.reason === reason),
  );
  // A record without points may be assigned those of a pending deletion at the next sync.
  const pointsBefore = paidDate
    ? paidPoints
    : projectDayPoints({ date, reason }, context, paidPoints);
  return (
    pointsBefore -
    projectDayPoints({ date, reason }, applyRecord(context, changedRecord), paidPoints)
  );
}

/** Returns the earned points, deferred ones included, that an edit or a deletion removes. */
export function calculatePointLoss(
  changedRecord: HealthRecord,
  context: RecordPointContext,
): number {
  return changedRecord.type === 'checkup'
    ? calculateCheckupLoss(changedRecord, context)
    : calculateDailyLoss(changedRecord, context);
}
