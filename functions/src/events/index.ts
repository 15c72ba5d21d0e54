import { object, string } from 'yup';
import { checkInFormSchema } from '../../../src/domain/events/checkInCode';
import { documentIdSchema } from '../../../src/domain/validation';
import { defineOwnerCallable, defineSignedInCallable } from '../runtime/callable';
import { knownVersionSchema } from '../runtime/versionedResult';
import { handleCheckIn } from './checkIn';
import { handleListEvents } from './listEvents';

const MONTH_KEY_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])$/;

export const listEvents = defineOwnerCallable(
  object({
    month: string().required().matches(MONTH_KEY_PATTERN),
    knownVersion: knownVersionSchema,
  }),
  handleListEvents,
);

export const checkIn = defineSignedInCallable(
  checkInFormSchema.shape({ eventId: documentIdSchema }),
  handleCheckIn,
);
