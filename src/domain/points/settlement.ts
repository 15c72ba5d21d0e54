import { addDays, isInRange, type DateKey } from '../dates';
import { getEntryDateRange } from '../entryDates';
import type { HealthRecord } from '../records/healthRecord';
import type { StepReading } from '../steps/dailySteps';
import { calculateCheckupPayments } from './checkupPayments';
import { calculateDailyAwards, isDailyAwardEntry } from './dailyAwards';
import {
  createPointEntry,
  isCappedEntry,
  sumPoints,
  type CheckupClaims,
  type PointEntry,
} from './pointEntry';
import { DAILY_POINT_CAP } from './pointValues';
import { calculateStepPoints } from './stepPoints';

/** The first health read covers the 7 days that end on the sign-up date. */
export const STEP_DAY_COUNT_BEFORE_SIGN_UP = 6;

/** Everything that the server stores for one user and date. */
export interface StoredDay {
  date: DateKey;
  steps: StepReading | null;
  /** Includes deleted records. */
  records: HealthRecord[];
  entries: PointEntry[];
}

export interface Settlement {
  /** Every entry of the settled days. */
  entries: PointEntry[];
  claims: CheckupClaims;
}

interface SettlementContext {
  userId: string;
  today: DateKey;
  signUpDate: DateKey;
}

type PointAllocation = Pick<PointEntry, 'reason' | 'refId' | 'points' | 'dietItems'>;

function allocateStepPoints(
  { date, steps, entries }: StoredDay,
  signUpDate: DateKey,
): PointAllocation {
  const storedPoints = sumPoints(entries.filter(({ reason }) => reason === 'steps'));
  const canEarn = steps !== null && date >= addDays(signUpDate, -STEP_DAY_COUNT_BEFORE_SIGN_UP);
  const points = Math.max(storedPoints, canEarn ? calculateStepPoints(steps) : 0);
  return { reason: 'steps', refId: null, points };
}

function allocateRecordPoints(
  { date, records, entries }: StoredDay,
  stepPoints: number,
  signUpDate: DateKey,
): PointAllocation[] {
  // Step points displace check-up points. A record displaces nothing, and is never displaced.
  const checkupPoints = sumPoints(entries.filter(({ reason }) => reason === 'checkup'));
  const pointLimit = Math.max(
    sumPoints(entries.filter(isDailyAwardEntry)),
    date < signUpDate ? 0 : DAILY_POINT_CAP - stepPoints - checkupPoints,
  );
  const dayAwards = calculateDailyAwards(records, entries, pointLimit);

  return records.map(({ id, type }) => {
    const awards = dayAwards.filter(({ recordId }) => recordId === id);
    const allocation = { reason: type, refId: id, points: sumPoints(awards) };
    if (type !== 'diet') return allocation;
    return { ...allocation, dietItems: awards.flatMap(({ dietItem }) => dietItem ?? []) };
  });
}

function settleRecentDay(
  day: StoredDay,
  storedClaims: CheckupClaims,
  { userId, today, signUpDate }: SettlementContext,
): Settlement {
  const { date, entries: storedEntries } = day;
  const stepAllocation = allocateStepPoints(day, signUpDate);
  const recordAllocations = allocateRecordPoints(day, stepAllocation.points, signUpDate);
  const allocations = [stepAllocation, ...recordAllocations];
  const { payments, claims } = calculateCheckupPayments(storedClaims, {
    date,
    isToday: date === today,
    storedEntries: storedEntries.filter(({ reason }) => reason === 'checkup'),
    pointLimit: DAILY_POINT_CAP - sumPoints(allocations),
  });
  allocations.push(
    ...payments.map((payment): PointAllocation => ({ ...payment, reason: 'checkup' })),
  );

  const cappedEntries = allocations
    .filter(({ points }) => points > 0)
    .map((allocation) => {
      const storedEntry = storedEntries.find(
        ({ reason, refId }) => reason === allocation.reason && refId === allocation.refId,
      );
      const awardedOn = storedEntry?.awardedOn ?? today;
      return createPointEntry({ ...allocation, userId, date, awardedOn });
    });
  const uncappedEntries = storedEntries.filter((entry) => !isCappedEntry(entry));
  return { entries: [...cappedEntries, ...uncappedEntries], claims };
}

/** Omits the entries of check-ups without a claim, and of records that moved to another date. */
function removeOrphanedEntries(day: StoredDay, claims: CheckupClaims): StoredDay {
  const entries = day.entries.filter((entry) => {
    if (isDailyAwardEntry(entry)) return day.records.some(({ id }) => id === entry.refId);
    if (entry.reason !== 'checkup') return true;
    return Object.values(claims).some(({ refId }) => refId === entry.refId);
  });
  return { ...day, entries };
}

/**
 * Returns the point entries that `days` should have. `days` is in ascending order and ends today,
 * so that check-up points displaced from an earlier day are payable today.
 */
export function settleDays(
  days: StoredDay[],
  assignedClaims: CheckupClaims,
  context: SettlementContext,
): Settlement {
  const entries: PointEntry[] = [];
  let claims = assignedClaims;
  for (const storedDay of days) {
    const day = removeOrphanedEntries(storedDay, claims);
    const settlement = isInRange(day.date, getEntryDateRange(context.today))
      ? settleRecentDay(day, claims, context)
      : { entries: day.entries, claims };
    entries.push(...settlement.entries);
    claims = settlement.claims;
  }
  return { entries, claims };
}
