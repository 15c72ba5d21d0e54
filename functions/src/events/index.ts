import { object, string } from 'yup';
import { checkInFormSchema } from '../../../src/domain/events/checkInCode';
import { documentIdSchema } from '../../../src/domain/validation';
import { defineOwnerCallable, defineSignedInCallable } from '../runtime/callable';
import { knownVersionSchema } from '../runtime/versionedResult';
import { handleCheckIn } from './checkIn';
import { handleGetEvent } from './getEvent';
import { handleListEvents } from './listEvents';

const MONTH_KEY_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])$/;
const LIST_EVENTS_COST = 100;

export const listEvents = defineOwnerCallable(
  object({
    month: string().required().matches(MONTH_KEY_PATTERN),
    knownVersion: knownVersionSchema,
  }),
  handleListEvents,
  { estimateCost: () => LIST_EVENTS_COST },
);

export const getEvent = defineOwnerCallable(object({ eventId: documentIdSchema }), handleGetEvent);

export const checkIn = defineSignedInCallable(
  checkInFormSchema.shape({ eventId: documentIdSchema }),
  handleCheckIn,
);
