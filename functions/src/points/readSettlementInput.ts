import { Filter, Timestamp, type Query, type Transaction } from 'firebase-admin/firestore';
import {
  addDays,
  getDayRange,
  getDayStart,
  getNextDayStart,
  listDates,
  toDateKey,
  type DateKey,
  type DateRange,
} from '../../../src/domain/dates';
import { getFirstEntryDate } from '../../../src/domain/entryDates';
import {
  assignClaims,
  hasOutdatedClaim,
  listReleasedRecordIds,
} from '../../../src/domain/points/checkupClaims';
import type { CheckupClaims } from '../../../src/domain/points/pointEntry';
import type { StoredDay } from '../../../src/domain/points/settlement';
import { getRecordDate, type HealthRecord } from '../../../src/domain/records/healthRecord';
import { toHealthRecord } from '../../../src/domain/records/recordDocument';
import {
  getDailyStepsCollection,
  getPointsCollection,
  getRecordsCollection,
  type RecordDocument,
} from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import type { CallerContext } from '../runtime/serverContext';

interface SettlementInput {
  /** In ascending order. */
  days: StoredDay[];
  assignedClaims: CheckupClaims;
}

async function readRecords(
  transaction: Transaction,
  query: Query<RecordDocument, RecordDocument>,
): Promise<HealthRecord[]> {
  return (await transaction.get(query)).docs.map((snapshot) => toHealthRecord(snapshot.data()));
}

/** Merges consecutive dates, because a query costs one read even when it matches nothing. */
function listDateRanges(dates: DateKey[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of [...new Set(dates)].sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endDate === addDays(date, -1)) lastRange.endDate = date;
    else ranges.push(getDayRange(date));
  }
  return ranges;
}

async function readDateRange(
  { firestore, userId }: CallerContext,
  transaction: Transaction,
  range: DateRange,
): Promise<StoredDay[]> {
  const dateFilter = Filter.and(
    Filter.where('date', '>=', range.startDate),
    Filter.where('date', '<=', range.endDate),
  );
  const recordQuery = getRecordsCollection(firestore, userId)
    .where('recordedAt', '>=', Timestamp.fromMillis(getDayStart(range.startDate)))
    .where('recordedAt', '<', Timestamp.fromMillis(getNextDayStart(range.endDate)));
  const [stepSnapshot, records, entrySnapshot] = await Promise.all([
    transaction.get(getDailyStepsCollection(firestore, userId).where(dateFilter)),
    readRecords(transaction, recordQuery),
    transaction.get(getPointsCollection(firestore, userId).where(dateFilter)),
  ]);
  const entries = entrySnapshot.docs.map((snapshot) => snapshot.data());
  return listDates(range).map((date) => ({
    date,
    steps: stepSnapshot.docs.find(({ id }) => id === date)?.data() ?? null,
    records: records.filter((record) => getRecordDate(record) === date),
    entries: entries.filter((entry) => entry.date === date),
  }));
}

async function readDays(
  context: CallerContext,
  transaction: Transaction,
  dates: DateKey[],
): Promise<StoredDay[]> {
  const reads = listDateRanges(dates).map((range) => readDateRange(context, transaction, range));
  return (await Promise.all(reads)).flat();
}

async function readPaymentDates(
  { firestore, userId }: CallerContext,
  transaction: Transaction,
  recordIds: string[],
): Promise<DateKey[]> {
  const points = getPointsCollection(firestore, userId);
  const snapshots = await Promise.all(
    recordIds.map((recordId) => transaction.get(points.where('refId', '==', recordId))),
  );
  return snapshots.flatMap(({ docs }) => docs.map((entry) => entry.data().date));
}

/** Reads `dates` up to today, assigns the claims, and adds the days on which a released one paid. */
export async function readSettlementInput(
  context: CallerContext,
  transaction: Transaction,
  { checkupClaims: storedClaims, createdAt }: UserDocument,
  { dates, includesAllCheckups }: { dates: DateKey[]; includesAllCheckups: boolean },
): Promise<SettlementInput> {
  const { firestore, userId, now } = context;
  const today = toDateKey(now);
  const dueDates = dates.filter((date) => date <= today);
  const days = await readDays(context, transaction, dueDates);

  // An outdated claim frees its kind for a check-up that can be on any date.
  const dayRecords = days.flatMap(({ records }) => records);
  const checkupQuery = getRecordsCollection(firestore, userId).where('type', '==', 'checkup');
  const needsAllCheckups = includesAllCheckups || hasOutdatedClaim(storedClaims, dayRecords);
  const records = needsAllCheckups ? await readRecords(transaction, checkupQuery) : dayRecords;
  const assignedClaims = assignClaims(storedClaims, records, {
    today,
    firstEntryDate: getFirstEntryDate(createdAt.toMillis()),
  });

  const releasedRecordIds = listReleasedRecordIds(storedClaims, assignedClaims);
  const paymentDates = await readPaymentDates(context, transaction, releasedRecordIds);
  const unreadDates = paymentDates.filter((date) => !dueDates.includes(date));
  days.push(...(await readDays(context, transaction, unreadDates)));
  days.sort((first, second) => first.date.localeCompare(second.date));
  return { days, assignedClaims };
}
