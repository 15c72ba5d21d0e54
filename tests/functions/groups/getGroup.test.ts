import { getUserRef } from '../../../functions/src/firestore/collections';
import { handleGetGroup } from '../../../functions/src/groups/getGroup';
import { handleLeaveGroup } from '../../../functions/src/groups/leaveGroup';
import { createTestUser, readUser } from '../../support/account/testUsers';
import { createTestGroup } from '../../support/groups/testGroups';
import { createIsolatedContext } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';

let owner;
let member;
let group;

async function getGroup(caller) {
  return handleGetGroup({ ...caller, user: await readUser(caller) });
}

beforeEach(async () => {
  const context = createIsolatedContext();
  owner = await createTestUser(context, { id: 'owner' });
  member = await createTestUser(context, { id: 'member' });
  group = await createTestGroup(owner, [member]);
});

it("returns the caller's group", async () => {
  expect(await getGroup(member)).toEqual({
    id: group.groupId,
    name: 'Morning Walkers',
    joinCode: group.joinCode,
    ownerUserId: 'owner',
    memberCount: 2,
    isNameHidden: false,
    isExcludedFromRankings: false,
  });
});

it('refuses a caller who has left', async () => {
  await handleLeaveGroup(member);
  await expectRefusal(getGroup(member), 'not_in_group');
});

describe('when the owner is anonymous', () => {
  beforeEach(() => getUserRef(owner.firestore, 'owner').update({ isAnonymous: true }));

  it('returns no ownerUserId to a member', async () => {
    expect((await getGroup(member)).ownerUserId).toBeNull();
  });

  it('returns ownerUserId to the owner', async () => {
    expect((await getGroup(owner)).ownerUserId).toBe('owner');
  });
});
