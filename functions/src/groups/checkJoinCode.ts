import type { CheckJoinCodeResult, JoinCodePayload } from '../../../src/domain/api/groups';
import { runCodeAttempt } from '../codes/runCodeAttempt';
import type { CallerContext } from '../runtime/serverContext';
import { findGroupByJoinCode } from './groupDocuments';
import { assertGroupNotFull } from './joinGroup';

/** Returns the group's name without joining it. Wrong codes count as they do in `joinGroup`. */
export function handleCheckJoinCode(
  context: CallerContext,
  { joinCode }: JoinCodePayload,
): Promise<CheckJoinCodeResult> {
  return runCodeAttempt(context, async () => {
    const group = await findGroupByJoinCode(context.firestore, joinCode);
    if (group === undefined) return null;
    assertGroupNotFull(group);
    return { name: group.name };
  });
}
