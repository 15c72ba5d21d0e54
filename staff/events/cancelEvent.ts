import { Timestamp } from 'firebase-admin/firestore';
import { getEventsCollection } from '../../functions/src/events/eventDocuments';
import { CommandError } from '../runtime/CommandError';
import { runChange } from '../runtime/runChange';
import type { ApplyOption, StaffContext } from '../runtime/StaffContext';
import { describeEvent, readEvent } from './readEvents';

/** Also corrects the reason of an event that is already cancelled. */
export function cancelEvent(
  context: StaffContext,
  options: ApplyOption & { eventId: string; reason: string },
): Promise<void> {
  const { eventId, reason } = options;
  return runChange(context, options, async (transaction) => {
    const event = await readEvent(context, transaction, eventId);
    if (event.cancelledAt !== undefined && event.cancellationReason === reason) {
      throw new CommandError(`${describeEvent(event)} is already cancelled for this reason.`);
    }
    transaction.update(getEventsCollection(context.firestore).doc(eventId), {
      cancelledAt: Timestamp.fromMillis(event.cancelledAt ?? context.now),
      cancellationReason: reason,
    });
    return {
      summary: `Cancel ${describeEvent(event)}, and show residents the reason: ${reason}`,
      auditDetails: { eventId, reason },
    };
  });
}
