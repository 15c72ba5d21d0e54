import type { User } from '../account/user';
import { listDates, type DateKey } from '../dates';
import { getEntryDateRange } from '../entryDates';
import { getRecordDate, type HealthRecord } from '../records/healthRecord';
import type { StepReading } from '../steps/dailySteps';
import { HEALTH_READ_DAY_COUNT } from '../steps/stepImport';
import { hasCurrentClaim, hasOutdatedClaim } from './checkupClaims';
import { sumPoints, type CheckupClaims, type PointEntry } from './pointEntry';
import { settleDays } from './settlement';

interface StoredHistory {
  steps: StepReading[];
  /** Includes deleted records. */
  records: HealthRecord[];
  pointEntries: PointEntry[];
}

function isCheckupUnsettled(checkup: HealthRecord, claims: CheckupClaims): boolean {
  return checkup.deleted ? hasOutdatedClaim(claims, [checkup]) : !hasCurrentClaim(claims, checkup);
}

/**
 * Returns the dates that `awardPoints` may not have seen since their last upload. A phone that is
 * lost or reinstalled between an upload and its call leaves such dates behind.
 */
export function listUnsettledDates(
  { steps, records, pointEntries }: StoredHistory,
  { id: userId, checkupClaims }: Pick<User, 'id' | 'checkupClaims'>,
  today: DateKey,
): DateKey[] {
  const recordDates = records.map(getRecordDate);
  const recentDates = listDates(getEntryDateRange(today)).filter((date) => {
    const day = {
      date,
      steps: steps.find((reading) => reading.date === date) ?? null,
      records: records.filter((_, index) => recordDates[index] === date),
      entries: pointEntries.filter((entry) => entry.date === date),
    };
    const { entries } = settleDays([day], checkupClaims, { userId, today, signUpDate: date });
    return sumPoints(entries) !== sumPoints(day.entries);
  });
  // A check-up earns at any age.
  const checkupDates = records
    .filter((record) => record.type === 'checkup' && isCheckupUnsettled(record, checkupClaims))
    .map(getRecordDate);
  // The last upload may have changed a day's ranked steps without changing its points.
  const lastStepDates = steps
    .map(({ date }) => date)
    .sort()
    .slice(-HEALTH_READ_DAY_COUNT);
  return [...new Set([...recentDates, ...checkupDates, ...lastStepDates])];
}
