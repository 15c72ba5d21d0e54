import { addDays, isInRange, type DateKey } from '../../src/domain/dates';
import { getEntryDateRange, MAX_ENTRY_AGE_DAYS } from '../../src/domain/entryDates';
import { assignClaims, findClaim } from '../../src/domain/points/checkupClaims';
import { hasUnpaidAward } from '../../src/domain/points/dailyAwards';
import {
  sumCappedPoints,
  sumPoints,
  type CheckupClaims,
  type PointEntry,
  type PointReason,
} from '../../src/domain/points/pointEntry';
import { DAILY_POINT_CAP, RECORD_POINTS } from '../../src/domain/points/pointValues';
import { STEP_DAY_COUNT_BEFORE_SIGN_UP, type StoredDay } from '../../src/domain/points/settlement';
import { calculateStepPoints, STEP_POINT_THRESHOLDS } from '../../src/domain/points/stepPoints';
import type { HealthRecord } from '../../src/domain/records/healthRecord';

const REASON_LABELS: Record<PointReason, string> = {
  steps: 'steps',
  bp: 'blood pressure record',
  weight: 'weight record',
  diet: 'diet record',
  checkup: 'check-up',
  event: 'event',
  adjustment: 'adjustment',
};

const UNSETTLED_REMARK = 'not counted yet; the next sync adds the points';

interface ExplanationContext {
  today: DateKey;
  signUpDate: DateKey;
  claims: CheckupClaims;
}

/** `text` never holds a reading, a note or the kind of a check-up. */
interface Explanation {
  points: number;
  text: string;
}

function createExplanation(points: number, label: string, remark?: string | null): Explanation {
  return { points, text: remark ? `${label}: ${remark}` : label };
}

function explainUnsettledDate(date: DateKey, { today }: ExplanationContext): string {
  return isInRange(date, getEntryDateRange(today))
    ? UNSETTLED_REMARK
    : `not synced within ${MAX_ENTRY_AGE_DAYS} days`;
}

function explainSteps(
  { date, steps, entries }: StoredDay,
  context: ExplanationContext,
): Explanation {
  const points = sumPoints(entries.filter(({ reason }) => reason === 'steps'));
  if (steps === null || steps.steps === 0) return createExplanation(points, 'no steps received');

  const label = `${steps.steps.toLocaleString('en')} steps`;
  if (steps.source === 'manual')
    return createExplanation(points, label, 'typed steps earn no points');
  if (points < calculateStepPoints(steps)) {
    const remark =
      date < addDays(context.signUpDate, -STEP_DAY_COUNT_BEFORE_SIGN_UP)
        ? `more than ${STEP_DAY_COUNT_BEFORE_SIGN_UP} days before sign-up`
        : explainUnsettledDate(date, context);
    return createExplanation(points, label, remark);
  }
  const [{ minSteps }] = STEP_POINT_THRESHOLDS;
  return createExplanation(
    points,
    label,
    points > 0 ? null : `below ${minSteps.toLocaleString('en')}`,
  );
}

function getCheckupRemark(
  record: HealthRecord,
  { date }: StoredDay,
  { claims, signUpDate, today }: ExplanationContext,
): string {
  const claim = findClaim(claims, record.id);
  if (claim !== undefined) {
    return `${RECORD_POINTS.checkup} pt in instalments from ${claim.awardedOn}, ${claim.remainingPoints} still to come`;
  }
  const firstEntryDate = getEntryDateRange(signUpDate).startDate;
  if (date < firstEntryDate) return `more than ${MAX_ENTRY_AGE_DAYS} days before sign-up`;
  return findClaim(assignClaims(claims, [record], { today, firstEntryDate }), record.id)
    ? UNSETTLED_REMARK
    : 'its kind has already earned in this fiscal year';
}

function getZeroRemark(record: HealthRecord, day: StoredDay, context: ExplanationContext): string {
  if (day.date < context.signUpDate) return 'dated before sign-up';
  if (!hasUnpaidAward(record, day.entries)) return 'another record has earned for this day';
  if (sumCappedPoints(day.entries) >= DAILY_POINT_CAP) {
    return `the daily cap of ${DAILY_POINT_CAP} was reached`;
  }
  return explainUnsettledDate(day.date, context);
}

function explainRecord(
  record: HealthRecord,
  day: StoredDay,
  context: ExplanationContext,
): Explanation {
  const points = sumPoints(day.entries.filter(({ refId }) => refId === record.id));
  const label = REASON_LABELS[record.type];
  if (record.deleted) {
    const remark = points > 0 ? 'deleted on a later day, so its points stay' : 'deleted';
    return createExplanation(points, label, remark);
  }
  if (record.type === 'checkup') {
    return createExplanation(points, label, getCheckupRemark(record, day, context));
  }
  return createExplanation(points, label, points > 0 ? null : getZeroRemark(record, day, context));
}

function explainEntry({ points, reason, title, refId }: PointEntry): Explanation {
  const remark = reason === 'checkup' ? 'an instalment for another date' : (title ?? refId);
  return createExplanation(points, REASON_LABELS[reason], remark);
}

/** Explains the steps, each record and each other entry. Their points add up to the day's total. */
export function explainDay(day: StoredDay, context: ExplanationContext): Explanation[] {
  const otherEntries = day.entries.filter(
    ({ reason, refId }) => reason !== 'steps' && !day.records.some(({ id }) => id === refId),
  );
  return [
    explainSteps(day, context),
    ...day.records.map((record) => explainRecord(record, day, context)),
    ...otherEntries.map(explainEntry),
  ];
}
