import { array, number, object, string } from 'yup';
import { MAX_AWARD_DATE_COUNT } from '../../../src/domain/api/points';
import { isDateKey, SUPPORTED_DATE_RANGE } from '../../../src/domain/dates';
import { defineSignedInCallable } from '../runtime/callable';
import { handleAwardPoints } from './awardPoints';

const dateKeySchema = string()
  .required()
  .test('dateKey', (text) => isDateKey(text) && text >= SUPPORTED_DATE_RANGE.startDate);

export const awardPoints = defineSignedInCallable(
  object({
    dates: array(dateKeySchema).required().max(MAX_AWARD_DATE_COUNT),
    confirmedRevision: number().integer().min(0),
  }),
  handleAwardPoints,
);
