import { array, object, string } from 'yup';
import { MAX_AWARD_DATE_COUNT } from '../../../src/domain/api/points';
import { isDateKey } from '../../../src/domain/dates';
import { defineSignedInCallable } from '../runtime/callable';
import { handleAwardPoints } from './awardPoints';

const dateKeySchema = string().required().test('dateKey', isDateKey);

export const awardPoints = defineSignedInCallable(
  object({ dates: array(dateKeySchema).required().max(MAX_AWARD_DATE_COUNT) }),
  handleAwardPoints,
);
