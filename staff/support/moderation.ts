import { sendMessage } from '../../functions/src/notices/sendMessage';
import { setExcludedFromRankings, setNameHidden } from '../../functions/src/publicNames/moderation';
import type { NameTarget } from '../../src/domain/api/publicNames';
import type { ModerationFlags } from '../../src/domain/publicNames/publicNames';
import { writeAuditEntry } from '../runtime/auditLog';
import { CommandError } from '../runtime/CommandError';
import {
  APPLIED_NOTICE,
  PREVIEW_NOTICE,
  type ApplyOption,
  type StaffContext,
} from '../runtime/StaffContext';
import { findSubject } from './findSubject';
import { createModerationMessage, type ModerationMessageName } from './residentMessages';

interface ModerationOptions extends ApplyOption {
  cardNumberOrGroupId: string;
  reason: string;
  undo?: boolean;
}

interface ModerationAction {
  flag: keyof ModerationFlags;
  /** Precedes the subject's description in the summary. */
  verbPhrase: string;
  messageNames: Record<NameTarget['scope'], ModerationMessageName>;
}

const FLAG_SETTERS = {
  isNameHidden: setNameHidden,
  isExcludedFromRankings: setExcludedFromRankings,
};

const HIDE_NAME: ModerationAction = {
  flag: 'isNameHidden',
  verbPhrase: 'Hide the name of',
  messageNames: { individual: 'nameHidden', group: 'groupNameHidden' },
};
const SHOW_NAME: ModerationAction = {
  flag: 'isNameHidden',
  verbPhrase: 'Stop hiding the name of',
  messageNames: { individual: 'nameShown', group: 'groupNameShown' },
};
const EXCLUDE: ModerationAction = {
  flag: 'isExcludedFromRankings',
  verbPhrase: 'From the next hourly run of rankings, averages and contests, exclude',
  messageNames: { individual: 'excluded', group: 'groupExcluded' },
};
const INCLUDE: ModerationAction = {
  flag: 'isExcludedFromRankings',
  verbPhrase: 'From the next hourly run of rankings, averages and contests, include',
  messageNames: { individual: 'included', group: 'groupIncluded' },
};

async function runModerationAction(
  context: StaffContext,
  { cardNumberOrGroupId, reason, undo = false, apply }: ModerationOptions,
  { flag, verbPhrase, messageNames }: ModerationAction,
): Promise<void> {
  const subject = await findSubject(context, cardNumberOrGroupId);
  if (subject === undefined) {
    throw new CommandError(`${cardNumberOrGroupId} is neither a card number nor a group's id.`);
  }
  const { target, description, recipientId, auditIds } = subject;
  const value = !undo;
  if ((subject[flag] ?? false) === value) {
    throw new CommandError(`Nothing to change: ${flag} of ${description} is already ${value}.`);
  }

  context.terminal.printLine(`${verbPhrase} ${description}, and tell them the reason: ${reason}`);
  if (apply) {
    await FLAG_SETTERS[flag](context, target, value, (transaction) => {
      const message = createModerationMessage(messageNames[target.scope], reason);
      if (recipientId !== undefined) sendMessage(context, transaction, recipientId, message);
      writeAuditEntry(context, transaction, { ...auditIds, reason, undo });
    });
  }
  context.terminal.printLine(apply ? APPLIED_NOTICE : PREVIEW_NOTICE);
}

export function hideName(context: StaffContext, options: ModerationOptions): Promise<void> {
  return runModerationAction(context, options, options.undo ? SHOW_NAME : HIDE_NAME);
}

export function excludeResident(context: StaffContext, options: ModerationOptions): Promise<void> {
  return runModerationAction(context, options, options.undo ? INCLUDE : EXCLUDE);
}
