import { array, number, object, string } from 'yup';
import { MAX_AWARD_DATE_COUNT, type AwardPointsInput } from '../../../src/domain/api/points';
import { isDateKey, SUPPORTED_DATE_RANGE } from '../../../src/domain/dates';
import { MAX_ENTRY_AGE_DAYS } from '../../../src/domain/entryDates';
import { DEFAULT_CALL_COST, defineSignedInCallable } from '../runtime/callable';
import { knownVersionSchema } from '../runtime/versionedResult';
import { handleAwardPoints } from './awardPoints';

/** The steps, records and point entries of a day on which everything is logged. */
const READS_PER_DATE = 10;

const dateKeySchema = string()
  .required()
  .test('dateKey', (text) => isDateKey(text) && text >= SUPPORTED_DATE_RANGE.startDate);

function estimateCost({ dates, confirmedRevision }: AwardPointsInput): number {
  const recentDateCount = confirmedRevision === null ? MAX_ENTRY_AGE_DAYS : 0;
  return DEFAULT_CALL_COST + (dates.length + recentDateCount) * READS_PER_DATE;
}

export const awardPoints = defineSignedInCallable(
  object({
    dates: array(dateKeySchema).required().max(MAX_AWARD_DATE_COUNT),
    confirmedRevision: number().integer().min(0).nullable(),
    knownClaimsVersion: knownVersionSchema,
  }),
  handleAwardPoints,
  { estimateCost },
);
