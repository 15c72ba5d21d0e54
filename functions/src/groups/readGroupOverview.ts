import type { Overview } from '../../../src/domain/home/overview';
import type { OwnerContext } from '../runtime/callable';
import { getGroupRef } from './groupDocuments';

/** Not cached, so that a member's next sync shows a new name. Costs a member one read. */
export async function readGroupOverview({
  firestore,
  user: { groupId },
}: OwnerContext): Promise<Overview['group']> {
  if (groupId === null) return null;
  const group = (await getGroupRef(firestore, groupId).get()).data();
  return group === undefined ? null : { id: groupId, name: group.name };
}
