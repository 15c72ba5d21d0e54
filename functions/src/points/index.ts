import { array, number, object, string } from 'yup';
import { MAX_AWARD_DATE_COUNT } from '../../../src/domain/api/points';
import { isDateKey, SUPPORTED_DATE_RANGE } from '../../../src/domain/dates';
import { DEFAULT_CALL_COST, defineSignedInCallable } from '../runtime/callable';
import { knownVersionSchema } from '../runtime/versionedResult';
import { handleAwardPoints } from './awardPoints';

/** The steps, records and point entries of a day on which everything is logged. */
const READS_PER_DATE = 10;

const dateKeySchema = string()
  .required()
  .test('dateKey', (text) => isDateKey(text) && text >= SUPPORTED_DATE_RANGE.startDate);

export const awardPoints = defineSignedInCallable(
  object({
    dates: array(dateKeySchema).required().max(MAX_AWARD_DATE_COUNT),
    confirmedRevision: number().integer().min(0),
    knownClaimsVersion: knownVersionSchema,
  }),
  handleAwardPoints,
  { estimateCost: ({ dates }) => DEFAULT_CALL_COST + dates.length * READS_PER_DATE },
);
