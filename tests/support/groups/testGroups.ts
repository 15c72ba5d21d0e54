import { handleCreateGroup } from '../../../functions/src/groups/createGroup';
import { getGroupRef } from '../../../functions/src/groups/groupDocuments';
import { handleJoinGroup } from '../../../functions/src/groups/joinGroup';

/** `members` join in order, one millisecond apart. */
export async function createTestGroup(owner, members = [], name = 'Morning Walkers') {
  const group = await handleCreateGroup(owner, { name });
  for (const [index, member] of members.entries()) {
    await handleJoinGroup({ ...member, now: owner.now + index + 1 }, group);
  }
  return group;
}

export async function readGroup({ firestore }, groupId: string) {
  return (await getGroupRef(firestore, groupId).get()).data();
}
