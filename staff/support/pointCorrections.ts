import { createHash } from 'node:crypto';
import { storeCheckIn } from '../../functions/src/events/checkIn';
import { getCheckInsCollection } from '../../functions/src/events/eventDocuments';
import { getPointsCollection } from '../../functions/src/firestore/collections';
import { sendMessage } from '../../functions/src/notices/sendMessage';
import { addPointEntry } from '../../functions/src/points/writePointChanges';
import { toDateKey } from '../../src/domain/dates';
import { describeEvent, readEvent } from '../events/readEvents';
import { CommandError } from '../runtime/CommandError';
import { runChange } from '../runtime/runChange';
import type { ApplyOption, StaffContext } from '../runtime/StaffContext';
import { createAdjustmentMessage, createCheckInMessage } from './residentMessages';
import { describeResident, getAuditIds, readResident } from './residents';

const ADJUSTMENT_HASH_LENGTH = 16;

/** Depends only on the day and the arguments, so a command that is run twice pays once. */
function getAdjustmentId({ now }: StaffContext, points: number, reason: string): string {
  const hash = createHash('sha256').update(`${points} ${reason}`).digest('hex');
  return `${toDateKey(now)}_adjustment_${hash.slice(0, ADJUSTMENT_HASH_LENGTH)}`;
}

export function adjustPoints(
  context: StaffContext,
  options: ApplyOption & { cardNumber: string; points: number; reason: string },
): Promise<void> {
  const { cardNumber, points, reason } = options;
  const id = getAdjustmentId(context, points, reason);

  return runChange(context, options, async (transaction) => {
    const user = await readResident(context, cardNumber, transaction);
    if ((await transaction.get(getPointsCollection(context.firestore, user.id).doc(id))).exists) {
      throw new CommandError(
        'This adjustment was already made today. To add another, change --reason.',
      );
    }
    if (user.pointsBalance + points < 0) {
      throw new CommandError(
        `${describeResident(user)} has only ${user.pointsBalance} pt, so ${-points} cannot be removed.`,
      );
    }

    const entry = { id, reason: 'adjustment', refId: null, points, title: reason } as const;
    const { pointsBalance } = await addPointEntry(context, transaction, user, entry);
    sendMessage(context, transaction, user.id, createAdjustmentMessage(points, reason));
    return {
      summary: `Change the balance of ${describeResident(user)} from ${user.pointsBalance} to ${pointsBalance} pt, and tell them the reason: ${reason}`,
      auditDetails: { ...getAuditIds(user), points, reason },
    };
  });
}

export function addCheckIn(
  context: StaffContext,
  options: ApplyOption & { cardNumber: string; eventId: string },
): Promise<void> {
  const { cardNumber, eventId } = options;
  return runChange(context, options, async (transaction) => {
    const user = await readResident(context, cardNumber, transaction);
    const event = await readEvent(context, transaction, eventId);
    const checkInRef = getCheckInsCollection(context.firestore, user.id).doc(eventId);
    if ((await transaction.get(checkInRef)).exists) {
      throw new CommandError(`${describeResident(user)} has already checked in to this event.`);
    }
    if (event.cancelledAt !== undefined) {
      throw new CommandError(`${describeEvent(event)} is cancelled. Use adjust-points instead.`);
    }
    if (context.now < event.startsAt) {
      throw new CommandError(`${describeEvent(event)} has not started.`);
    }

    await storeCheckIn(context, transaction, user, event);
    sendMessage(context, transaction, user.id, createCheckInMessage(event));
    return {
      summary: `Check ${describeResident(user)} in to ${describeEvent(event)} for ${event.points} pt, and tell them.`,
      auditDetails: { ...getAuditIds(user), eventId, points: event.points },
    };
  });
}
