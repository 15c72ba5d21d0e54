import type { Auth } from 'firebase-admin/auth';
import { getUserRef, getUsersCollection } from '../../functions/src/firestore/collections';
import { countDocuments } from '../../functions/src/firestore/countDocuments';
import type { UserDocument } from '../../functions/src/firestore/userDocument';
import { writeInBatches } from '../../functions/src/firestore/writeInBatches';
import { writeAuditEntry } from '../runtime/auditLog';
import { CommandError } from '../runtime/CommandError';
import { createProgressCounter } from '../runtime/createProgressCounter';
import { readPages } from '../runtime/readPages';
import { APPLIED_NOTICE, type ApplyOption, type StaffContext } from '../runtime/StaffContext';
import { describeResident, getAuditIds, readResident } from './residents';

/** The limit of `Auth.getUsers`. */
const LOOKUP_USER_COUNT = 100;
/** Residents do not delete this share of all accounts within the lifetime of a backup. */
const MAX_MISSING_PERCENT = 10;

interface RepeatDeletionsOptions extends ApplyOption {
  /** Card numbers. */
  keep?: string[];
  count?: number;
}

async function filterMissingInAuth(auth: Auth, users: UserDocument[]): Promise<UserDocument[]> {
  const missingUsers: UserDocument[] = [];
  for (let startIndex = 0; startIndex < users.length; startIndex += LOOKUP_USER_COUNT) {
    const batchUsers = users.slice(startIndex, startIndex + LOOKUP_USER_COUNT);
    const result = await auth.getUsers(batchUsers.map(({ id }) => ({ uid: id })));
    const foundIds = new Set(result.users.map(({ uid }) => uid));
    missingUsers.push(...batchUsers.filter(({ id }) => !foundIds.has(id)));
  }
  return missingUsers;
}

/** Throws when all accounts, or more than `MAX_MISSING_PERCENT` of them, have no Auth user. */
async function listUsersMissingInAuth(context: StaffContext): Promise<UserDocument[]> {
  const query = getUsersCollection(context.firestore).where('deleted', '==', false);
  const userCount = await countDocuments(query);
  if (userCount === 0) return [];
  const maxMissingCount = Math.min(
    userCount - 1,
    Math.ceil((userCount * MAX_MISSING_PERCENT) / 100),
  );
  const addProgress = createProgressCounter(context.terminal, 'Accounts checked', userCount);

  const missingUsers: UserDocument[] = [];
  for await (const users of readPages(query)) {
    missingUsers.push(...(await filterMissingInAuth(context.auth, users)));
    if (missingUsers.length > maxMissingCount) {
      throw new CommandError(
        `At least ${missingUsers.length} of ${userCount} accounts have no Auth user, which is too many to be deletions. Check that the backup is from this project, and that Auth's automatic clean-up is off.`,
      );
    }
    addProgress(users.length);
  }
  return missingUsers;
}

function describeAccount(user: UserDocument): string {
  const { pointsBalance, lastActiveDate, recoveryCodeStatus } = user;
  return `${describeResident(user)}: ${pointsBalance} pt, last sync ${lastActiveDate ?? 'never'}, recovery code ${recoveryCodeStatus}`;
}

/**
 * A Firestore backup does not include Auth, so an account that was deleted after the backup is
 * restored without its Auth user. Marks those accounts for `finishDeletions`. An Auth user can also
 * be deleted by mistake, so `--count` must confirm the previewed list.
 */
export async function repeatDeletions(
  context: StaffContext,
  { keep = [], count, apply }: RepeatDeletionsOptions,
): Promise<void> {
  const { firestore, terminal } = context;
  const keptUsers = await Promise.all(keep.map((cardNumber) => readResident(context, cardNumber)));
  const keptIds = new Set(keptUsers.map(({ id }) => id));
  const users = (await listUsersMissingInAuth(context)).filter(({ id }) => !keptIds.has(id));
  const title = `Accounts without an Auth user, to delete at the next hourly run: ${users.length}`;
  terminal.printLine([title, ...users.map(describeAccount)].join('\n  '));
  if (users.length === 0) return;

  const instruction = `Pass --keep for any that its resident did not delete. To delete all of these, which cannot be undone, pass --apply --count ${users.length}.`;
  if (!apply) {
    terminal.printLine(`Preview only: nothing was changed. ${instruction}`);
    return;
  }
  if (count !== users.length) throw new CommandError(`Nothing was changed. ${instruction}`);

  await writeInBatches(firestore, users, (batch, user) => {
    batch.update(getUserRef(firestore, user.id), { deleted: true, isDeletionPending: true });
    writeAuditEntry(context, batch, getAuditIds(user));
  });
  terminal.printLine(APPLIED_NOTICE);
}
