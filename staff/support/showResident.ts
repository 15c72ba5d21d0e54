import { Timestamp } from 'firebase-admin/firestore';
import {
  getDailyStepsCollection,
  getPointsCollection,
  getRecordsCollection,
} from '../../functions/src/firestore/collections';
import type { UserDocument } from '../../functions/src/firestore/userDocument';
import { readPointsByFiscalYear } from '../../functions/src/points/readPointsByFiscalYear';
import { getTierStatus } from '../../src/domain/benefits/tier';
import {
  getDayStart,
  getFiscalYear,
  getMonthRange,
  getNextDayStart,
  listDates,
  toDateKey,
  toMonthKey,
  type DateRange,
  type MonthKey,
} from '../../src/domain/dates';
import { sumPoints } from '../../src/domain/points/pointEntry';
import type { StoredDay } from '../../src/domain/points/settlement';
import { getRecordDate } from '../../src/domain/records/healthRecord';
import { toHealthRecord } from '../../src/domain/records/recordDocument';
import { readMunicipalities, readTiers } from '../runtime/staffCollections';
import type { StaffContext } from '../runtime/StaffContext';
import { explainDay } from './explainDay';
import { describeResident, readResident } from './residents';

const POINTS_COLUMN_WIDTH = 7;

async function readDays(
  { firestore }: StaffContext,
  userId: string,
  range: DateRange,
): Promise<StoredDay[]> {
  const { startDate, endDate } = range;
  const [stepSnapshot, recordSnapshot, entrySnapshot] = await Promise.all([
    getDailyStepsCollection(firestore, userId)
      .orderBy('date')
      .startAt(startDate)
      .endAt(endDate)
      .get(),
    getRecordsCollection(firestore, userId)
      .where('recordedAt', '>=', Timestamp.fromMillis(getDayStart(startDate)))
      .where('recordedAt', '<', Timestamp.fromMillis(getNextDayStart(endDate)))
      .get(),
    getPointsCollection(firestore, userId).orderBy('date').startAt(startDate).endAt(endDate).get(),
  ]);
  const records = recordSnapshot.docs.map((record) => toHealthRecord(record.data()));
  const entries = entrySnapshot.docs.map((entry) => entry.data());
  return listDates(range).map((date) => ({
    date,
    steps: stepSnapshot.docs.find(({ id }) => id === date)?.data() ?? null,
    records: records.filter((record) => getRecordDate(record) === date),
    entries: entries.filter((entry) => entry.date === date),
  }));
}

async function formatAccount(context: StaffContext, user: UserDocument): Promise<string[]> {
  const today = toDateKey(context.now);
  const fiscalYear = getFiscalYear(today);
  const [municipalities, tiers, pointsByFiscalYear] = await Promise.all([
    readMunicipalities(context),
    readTiers(context),
    readPointsByFiscalYear(context, user),
  ]);
  const { currentTier } = getTierStatus(tiers, { ...user, pointsByFiscalYear }, today);
  const valuesByLabel = {
    Municipality: municipalities.getName(user.municipalityId),
    'Signed up': toDateKey(user.createdAt.toMillis()),
    'Last sync': user.lastActiveDate ?? 'never',
    Balance: `${user.pointsBalance} pt`,
    [`Fiscal year ${fiscalYear}`]: `${pointsByFiscalYear[fiscalYear] ?? 0} pt`,
    'Deferred check-up points': `${user.deferredPoints} pt`,
    Tier: currentTier ? `${currentTier.name}, until ${currentTier.validUntil}` : 'none',
    Group: user.groupId ?? 'none',
    'Recovery code': user.recoveryCodeStatus,
    ...(user.isNameHidden && { Name: 'hidden by staff' }),
    ...(user.isExcludedFromRankings && { Rankings: 'excluded by staff' }),
    ...(user.deletionDueAt && {
      Deletion: `scheduled for ${toDateKey(user.deletionDueAt.toMillis())}`,
    }),
  };
  return Object.entries(valuesByLabel).map(([label, value]) => `${label}: ${value}`);
}

/** Lists each day from sign-up to today, and any other day that has data. */
function formatDays({ now }: StaffContext, user: UserDocument, days: StoredDay[]): string[] {
  const today = toDateKey(now);
  const signUpDate = toDateKey(user.createdAt.toMillis());
  const isListed = ({ date, steps, records, entries }: StoredDay): boolean =>
    (date >= signUpDate && date <= today) || steps !== null || records.length + entries.length > 0;

  return days
    .filter(isListed)
    .flatMap((day) => [
      `${day.date}: ${sumPoints(day.entries)} pt`,
      ...explainDay(day, { today, signUpDate, claims: user.checkupClaims }).map(
        ({ points, text }) => `${String(points).padStart(POINTS_COLUMN_WIDTH)}  ${text}`,
      ),
    ]);
}

export async function showResident(
  context: StaffContext,
  options: { cardNumber: string; month?: MonthKey },
): Promise<void> {
  const { cardNumber, month = toMonthKey(toDateKey(context.now)) } = options;
  const user = await readResident(context, cardNumber);
  const [accountLines, days] = await Promise.all([
    formatAccount(context, user),
    readDays(context, user.id, getMonthRange(month)),
  ]);
  const lines = [
    describeResident(user),
    ...accountLines,
    '',
    `Points in ${month}: ${sumPoints(days.flatMap(({ entries }) => entries))} pt`,
    ...formatDays(context, user, days),
  ];
  context.terminal.printLine(lines.join('\n'));
}
