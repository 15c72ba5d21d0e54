import { isInRange, type DateKey } from '../dates';
import { getEntryDateRange } from '../entryDates';
import type { HealthRecord } from '../records/healthRecord';
import type { StepReading } from '../steps/dailySteps';
import { calculateCheckupPayments } from './checkupPayments';
import { calculateDailyAwards, isDailyAwardEntry } from './dailyAwards';
import { createPointEntry, sumPoints, type CheckupClaims, type PointEntry } from './pointEntry';
import { DAILY_POINT_CAP } from './pointValues';
import { calculateStepPoints } from './stepPoints';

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
}

type Earning = Pick<PointEntry, 'reason' | 'refId' | 'points' | 'dietItems'>;

function calculateStepEarning({ steps, entries }: StoredDay): Earning {
  const storedPoints = sumPoints(entries.filter(({ reason }) => reason === 'steps'));
  const points = Math.max(storedPoints, steps === null ? 0 : calculateStepPoints(steps));
  return { reason: 'steps', refId: null, points };
}

function calculateRecordEarnings({ records, entries }: StoredDay, stepPoints: number): Earning[] {
  // Step points displace check-up points. A record displaces nothing, and is never displaced.
  const checkupPoints = sumPoints(entries.filter(({ reason }) => reason === 'checkup'));
  const pointLimit = Math.max(
    sumPoints(entries.filter(isDailyAwardEntry)),
    DAILY_POINT_CAP - stepPoints - checkupPoints,
  );
  const dayAwards = calculateDailyAwards(records, entries, pointLimit);

  return records.map(({ id, type }) => {
    const awards = dayAwards.filter(({ recordId }) => recordId === id);
    const earning = { reason: type, refId: id, points: sumPoints(awards) };
    if (type !== 'diet') return earning;
    return { ...earning, dietItems: awards.flatMap(({ dietItem }) => dietItem ?? []) };
  });
}

function settleRecentDay(
  day: StoredDay,
  storedClaims: CheckupClaims,
  { userId, today }: SettlementContext,
): Settlement {
  const { date, entries: storedEntries } = day;
  const stepEarning = calculateStepEarning(day);
  const earnings = [stepEarning, ...calculateRecordEarnings(day, stepEarning.points)];
  const { payments, claims } = calculateCheckupPayments(storedClaims, {
    date,
    isToday: date === today,
    storedEntries,
    pointLimit: DAILY_POINT_CAP - sumPoints(earnings),
  });
  earnings.push(...payments.map((payment): Earning => ({ ...payment, reason: 'checkup' })));

  const cappedEntries = earnings
    .filter(({ points }) => points > 0)
    .map((earning) => {
      const storedEntry = storedEntries.find(
        ({ reason, refId }) => reason === earning.reason && refId === earning.refId,
      );
      const awardedOn = storedEntry?.awardedOn ?? today;
      return createPointEntry({ ...earning, userId, date, awardedOn });
    });
  const eventEntries = storedEntries.filter(({ reason }) => reason === 'event');
  return { entries: [...cappedEntries, ...eventEntries], claims };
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
