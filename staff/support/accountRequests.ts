import { scheduleDeletion } from '../../functions/src/account/scheduleDeletion';
import { sendMessage } from '../../functions/src/notices/sendMessage';
import { unlockRecoveryCode } from '../../functions/src/transfer/unlockRecoveryCode';
import { toDateKey } from '../../src/domain/dates';
import { CommandError } from '../runtime/CommandError';
import { runChange } from '../runtime/runChange';
import type { ApplyOption, StaffContext } from '../runtime/StaffContext';
import { describeResident, getAuditIds, readResident } from './residents';

interface ResidentOptions extends ApplyOption {
  cardNumber: string;
}

export function sendPrivateMessage(
  context: StaffContext,
  options: ResidentOptions & { title: string; body: string },
): Promise<void> {
  const { cardNumber, title, body } = options;
  return runChange(context, options, async (transaction) => {
    const user = await readResident(context, cardNumber, transaction);
    sendMessage(context, transaction, user.id, { title, body });
    return {
      summary: `Send ${describeResident(user)} this message:\n${title}\n${body}`,
      auditDetails: { ...getAuditIds(user), title },
    };
  });
}

export function scheduleAccountDeletion(
  context: StaffContext,
  options: ResidentOptions,
): Promise<void> {
  return runChange(context, options, async (transaction) => {
    const user = await readResident(context, options.cardNumber, transaction);
    const dueDate = toDateKey(scheduleDeletion(context, transaction, user));
    if (user.deletionDueAt !== undefined) {
      throw new CommandError(
        `The deletion of ${describeResident(user)} is already scheduled for ${dueDate}.`,
      );
    }
    return {
      summary: `Delete the account of ${describeResident(user)} on ${dueDate}, unless they cancel it in the app.`,
      auditDetails: { ...getAuditIds(user), dueDate },
    };
  });
}

export function unlockResidentCode(context: StaffContext, options: ResidentOptions): Promise<void> {
  return runChange(context, options, async (transaction) => {
    const user = await readResident(context, options.cardNumber, transaction);
    if (!(await unlockRecoveryCode(context, transaction, user.id))) {
      throw new CommandError(`${describeResident(user)} has no locked recovery code.`);
    }
    return {
      summary: `Unlock the recovery code of ${describeResident(user)}. They still need the code and its PIN.`,
      auditDetails: getAuditIds(user),
    };
  });
}
