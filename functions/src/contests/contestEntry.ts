import { Timestamp } from 'firebase-admin/firestore';
import type { ContestInput } from '../../../src/domain/api/contests';
import type { EmptyPayload } from '../../../src/domain/api/emptyPayload';
import {
  getContestPhase,
  isTeamSizeAllowed,
  type Contest,
} from '../../../src/domain/contests/contest';
import { toDateKey } from '../../../src/domain/dates';
import { runOwnerTransaction } from '../groups/manageGroup';
import { createRefusal } from '../runtime/refusal';
import type { CallerContext } from '../runtime/serverContext';
import { findContest, getTeamsCollection } from './contestDocuments';

async function readOpenContest({ firestore, now }: CallerContext, id: string): Promise<Contest> {
  const contest = await findContest(firestore, id);
  if (contest === undefined || getContestPhase(contest, toDateKey(now)) !== 'announced') {
    throw createRefusal('entry_closed', 'contestId matches no contest that has yet to start');
  }
  return contest;
}

/** Succeeds without a change when the group has already entered, so a retry is safe. */
export function handleEnterContest(
  context: CallerContext,
  { contestId }: ContestInput,
): Promise<EmptyPayload> {
  return runOwnerTransaction(context, async (transaction, { id: groupId, memberCount }) => {
    if (!isTeamSizeAllowed(await readOpenContest(context, contestId), memberCount)) {
      throw createRefusal('invalid_team_size', `memberCount is ${memberCount}`);
    }
    const teamRef = getTeamsCollection(context.firestore, contestId).doc(groupId);
    if (!(await transaction.get(teamRef)).exists) {
      transaction.create(teamRef, { groupId, enteredAt: Timestamp.fromMillis(context.now) });
    }
    return {};
  });
}

export function handleWithdrawFromContest(
  context: CallerContext,
  { contestId }: ContestInput,
): Promise<EmptyPayload> {
  return runOwnerTransaction(context, async (transaction, { id: groupId }) => {
    await readOpenContest(context, contestId);
    transaction.delete(getTeamsCollection(context.firestore, contestId).doc(groupId));
    return {};
  });
}
