import { Timestamp } from 'firebase-admin/firestore';
import { getRecordsCollection } from '../../functions/src/firestore/collections';
import type { UserDocument } from '../../functions/src/firestore/userDocument';
import { readPointsByFiscalYear } from '../../functions/src/points/readPointsByFiscalYear';
import type { ServerContext } from '../../functions/src/runtime/serverContext';
import type { Sex } from '../../src/domain/account/profile';
import { isTierReached, type Tier } from '../../src/domain/benefits/tier';
import {
  addDays,
  getDayStart,
  getMonthRange,
  getNextDayStart,
  isInRange,
  listMonths,
  toDateKey,
  type DateKey,
  type DateRange,
} from '../../src/domain/dates';
import { getCohort } from '../../src/domain/rankings/cohorts';
import { CHECKUP_KINDS, type CheckupKind } from '../../src/domain/records/healthRecord';
import { readActiveRanges } from './readActiveRanges';
import { readStepChange, type StepChange } from './readStepChange';
import { intersectRanges, type ReportPeriod } from './reportPeriod';

export const RETENTION_MONTH_COUNTS = [1, 3, 6, 12];
/** The length of a month in the retention figures. */
export const RETENTION_DAY_COUNT = 30;

/** All that the report keeps in memory about one resident. */
export interface ResidentSummary {
  municipalityId: string;
  sex: Sex;
  /** The lower bound of the age band. */
  minAge: number;
  isNew: boolean;
  /** By the index of the month in the period. */
  isActiveByMonth: boolean[];
  /** By index in `RETENTION_MONTH_COUNTS`. Null when that window does not end in the period. */
  isRetainedByWindow: (boolean | null)[];
  stepChange: StepChange | null;
  reachedTiers: Tier[];
  checkupKinds: CheckupKind[];
  hasBloodPressure: boolean;
  checkInCount: number;
}

export interface SummaryScope {
  period: ReportPeriod;
  tiers: Tier[];
  checkInCountsByUserId: Map<string, number>;
}

function getRetentionWindow(
  signUpDate: DateKey,
  monthCount: number,
  period: ReportPeriod,
): DateRange | null {
  const startDate = addDays(signUpDate, monthCount * RETENTION_DAY_COUNT);
  const endDate = addDays(startDate, RETENTION_DAY_COUNT - 1);
  const isComplete = isInRange(endDate, { ...period, endDate: period.lastCompleteDate });
  return isComplete ? { startDate, endDate } : null;
}

async function readActivity(
  { firestore }: ServerContext,
  userId: string,
  signUpDate: DateKey,
  period: ReportPeriod,
): Promise<Pick<ResidentSummary, 'isActiveByMonth' | 'isRetainedByWindow'>> {
  const membership = { startDate: signUpDate, endDate: period.endDate };
  const months = listMonths(period).map((month) =>
    intersectRanges(getMonthRange(month), membership),
  );
  const windows = RETENTION_MONTH_COUNTS.map((monthCount) =>
    getRetentionWindow(signUpDate, monthCount, period),
  );
  const activeRanges = await readActiveRanges(firestore, userId, [
    ...months.filter(({ startDate, endDate }) => startDate <= endDate),
    ...windows.filter((range) => range !== null),
  ]);
  return {
    isActiveByMonth: months.map((range) => activeRanges.has(range)),
    isRetainedByWindow: windows.map((range) => range && activeRanges.has(range)),
  };
}

/** Selects no field, so that no reading leaves the database. */
async function hasBloodPressureRecord(
  { firestore }: ServerContext,
  userId: string,
  { startDate, endDate }: DateRange,
): Promise<boolean> {
  const { empty } = await getRecordsCollection(firestore, userId)
    .where('deleted', '==', false)
    .where('type', '==', 'bp')
    .where('recordedAt', '>=', Timestamp.fromMillis(getDayStart(startDate)))
    .where('recordedAt', '<', Timestamp.fromMillis(getNextDayStart(endDate)))
    .orderBy('recordedAt', 'desc')
    .select()
    .limit(1)
    .get();
  return !empty;
}

/** Uses the balance at the end of the fiscal year. */
async function readReachedTiers(
  context: ServerContext,
  user: UserDocument,
  { tiers, period }: SummaryScope,
): Promise<Tier[]> {
  const pointsByFiscalYear = await readPointsByFiscalYear(context, user);
  const laterPoints = Object.entries(pointsByFiscalYear)
    .filter(([fiscalYear]) => Number(fiscalYear) > period.fiscalYear)
    .reduce((total, [, points]) => total + points, 0);
  const totals = { pointsBalance: user.pointsBalance - laterPoints, pointsByFiscalYear };
  return tiers.filter((tier) => isTierReached(tier, totals));
}

/** `user` must have signed up by the end of the period. */
export async function readResidentSummary(
  context: ServerContext,
  user: UserDocument,
  scope: SummaryScope,
): Promise<ResidentSummary> {
  const { period, checkInCountsByUserId } = scope;
  const signUpDate = toDateKey(user.createdAt.toMillis());
  return {
    municipalityId: user.municipalityId,
    sex: user.sex,
    minAge: getCohort(user, period.fiscalYear).minAge,
    isNew: signUpDate >= period.startDate,
    ...(await readActivity(context, user.id, signUpDate, period)),
    stepChange: user.isExcludedFromRankings
      ? null
      : await readStepChange(context.firestore, user.id, signUpDate, period),
    reachedTiers: await readReachedTiers(context, user, scope),
    checkupKinds: CHECKUP_KINDS.filter(
      (kind) => `${period.fiscalYear}_${kind}` in user.checkupClaims,
    ),
    hasBloodPressure: await hasBloodPressureRecord(context, user.id, period),
    checkInCount: checkInCountsByUserId.get(user.id) ?? 0,
  };
}
