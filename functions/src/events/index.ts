import { object, string } from 'yup';
import type { ListEventsInput, ListEventsResult } from '../../../src/domain/api/events';
import { checkInFormSchema } from '../../../src/domain/events/checkInCode';
import { documentIdSchema } from '../../../src/domain/validation';
import { defineOwnerCallable, defineSignedInCallable } from '../runtime/callable';
import { handleCheckIn } from './checkIn';
import { EventCache } from './EventCache';

const MONTH_KEY_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])$/;

const eventCache = new EventCache();

export const listEvents = defineOwnerCallable(
  object({ month: string().required().matches(MONTH_KEY_PATTERN) }),
  async (context, { month }: ListEventsInput): Promise<ListEventsResult> => ({
    events: await eventCache.listEvents(context, month),
  }),
);

export const checkIn = defineSignedInCallable(
  checkInFormSchema.shape({ eventId: documentIdSchema }),
  handleCheckIn,
);
