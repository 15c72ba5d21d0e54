import { array, number, object, string } from 'yup';
import { MAX_AWARD_DATE_COUNT } from '../../../src/domain/api/points';
import { isDateKey } from '../../../src/domain/dates';
import { defineSignedInCallable } from '../runtime/callable';
import { handleAwardPoints } from './awardPoints';

// Keeps the start of the day within the range of a Firestore timestamp.
const MIN_DATE = '1900-01-01';

const dateKeySchema = string()
  .required()
  .test('dateKey', (text) => isDateKey(text) && text >= MIN_DATE);

export const awardPoints = defineSignedInCallable(
  object({
    dates: array(dateKeySchema).required().max(MAX_AWARD_DATE_COUNT),
    confirmedRevision: number().integer().min(0),
  }),
  handleAwardPoints,
);
