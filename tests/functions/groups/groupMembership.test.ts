import { getUserRef } from '../../../functions/src/firestore/collections';
import { handleCreateGroup } from '../../../functions/src/groups/createGroup';
import { getGroupRef, getMembersQuery } from '../../../functions/src/groups/groupDocuments';
import { handleJoinGroup } from '../../../functions/src/groups/joinGroup';
import { handleLeaveGroup, removeUserFromGroup } from '../../../functions/src/groups/leaveGroup';
import { HOUR_MS } from '../../../src/domain/dates';
import { createTestUsers, createTestUser, readUser } from '../../support/account/testUsers';
import { createTestGroup, readGroup } from '../../support/groups/testGroups';
import { createIsolatedContext } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';

const WRONG_CODE = { joinCode: '00000000' };

let context;
let owner;
let resident;

beforeEach(async () => {
  context = createIsolatedContext();
  [owner, resident] = await createTestUsers(context, 2);
});

describe('createGroup', () => {
  it('makes the caller the owner and only member', async () => {
    const { groupId } = await handleCreateGroup(owner, { name: '朝の会' });
    expect(await readGroup(context, groupId)).toMatchObject({
      name: '朝の会',
      ownerUserId: owner.userId,
      memberCount: 1,
    });
  });

  it('returns an 8-character joinCode without 0, O, 1 or I', async () => {
    expect((await createTestGroup(owner)).joinCode).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
  });

  it('refuses a caller who is in a group', async () => {
    await createTestGroup(owner);
    await expectRefusal(createTestGroup(owner), 'already_in_group');
  });

  it('refuses a filtered name', async () => {
    await expectRefusal(handleCreateGroup(owner, { name: 'www.example' }), 'name_not_allowed');
  });
});

describe('joinGroup', () => {
  let group;

  beforeEach(async () => {
    group = await createTestGroup(owner);
  });

  async function submitWrongCodes(attemptCount) {
    for (let index = 0; index < attemptCount; index += 1) {
      await expectRefusal(handleJoinGroup(resident, WRONG_CODE), 'invalid_code');
    }
  }

  it('sets the groupId of the caller', async () => {
    await handleJoinGroup(resident, group);
    expect((await readUser(resident)).groupId).toBe(group.groupId);
  });

  it.each(['w4rk 8n2p', 'Ｗ４ＲＫー８Ｎ２Ｐ', ' W4RK-8N2P '])('accepts %p', async (joinCode) => {
    await getGroupRef(context.firestore, group.groupId).update({ joinCode: 'W4RK8N2P' });
    expect(await handleJoinGroup(resident, { joinCode })).toEqual({ groupId: group.groupId });
  });

  it('refuses a repeated call', async () => {
    await handleJoinGroup(resident, group);
    await expectRefusal(handleJoinGroup(resident, group), 'already_in_group');
  });

  it('admits member 2,000', async () => {
    await getGroupRef(context.firestore, group.groupId).update({ memberCount: 1999 });
    await handleJoinGroup(resident, group);
    expect((await readGroup(context, group.groupId)).memberCount).toBe(2000);
  });

  it('refuses member 2,001', async () => {
    await getGroupRef(context.firestore, group.groupId).update({ memberCount: 2000 });
    await expectRefusal(handleJoinGroup(resident, group), 'group_full');
  });

  it('refuses the correct code after 10 wrong codes', async () => {
    await submitWrongCodes(10);
    await expectRefusal(handleJoinGroup(resident, group), 'rate_limited');
  });

  it('accepts the correct code an hour after 10 wrong codes', async () => {
    await submitWrongCodes(10);
    const result = await handleJoinGroup({ ...resident, now: resident.now + HOUR_MS }, group);
    expect(result).toEqual({ groupId: group.groupId });
  });
});

describe('leaveGroup', () => {
  it('passes ownership to the member who joined first', async () => {
    const firstMember = await createTestUser(context, { id: 'z-first' });
    const secondMember = await createTestUser(context, { id: 'a-second' });
    const { groupId } = await createTestGroup(owner, [firstMember, secondMember]);
    await handleLeaveGroup(owner);
    expect((await readGroup(context, groupId)).ownerUserId).toBe('z-first');
  });

  it('deletes a group that becomes empty', async () => {
    const { groupId } = await createTestGroup(owner);
    await handleLeaveGroup(owner);
    expect(await readGroup(context, groupId)).toBeUndefined();
  });

  it('decrements memberCount once when repeated', async () => {
    const { groupId } = await createTestGroup(owner, [resident]);
    await handleLeaveGroup(resident);
    await handleLeaveGroup(resident);
    expect((await readGroup(context, groupId)).memberCount).toBe(1);
  });

  it('removes an owner who is already marked deleted', async () => {
    const { groupId } = await createTestGroup(owner, [resident]);
    await getUserRef(context.firestore, owner.userId).update({ deleted: true });
    await removeUserFromGroup(context, owner.userId);
    expect(await readGroup(context, groupId)).toMatchObject({
      ownerUserId: resident.userId,
      memberCount: 1,
    });
  });
});

describe('concurrent calls', () => {
  it('admit and count 100 residents who join at once', async () => {
    const group = await createTestGroup(owner);
    const residents = await createTestUsers(context, 100);
    await Promise.all(residents.map((caller) => handleJoinGroup(caller, group)));
    expect((await readGroup(context, group.groupId)).memberCount).toBe(101);
  });

  it('admit exactly 10 of 30 residents when memberCount is 1,990', async () => {
    const group = await createTestGroup(owner);
    await getGroupRef(context.firestore, group.groupId).update({ memberCount: 1990 });
    const residents = await createTestUsers(context, 30);

    const results = await Promise.allSettled(
      residents.map((caller) => handleJoinGroup(caller, group)),
    );

    const refusalReasons = results.flatMap(({ reason: error }) => error?.details.reason ?? []);
    expect(refusalReasons).toEqual(Array(20).fill('group_full'));
  });

  it('make the next member the owner when the owner and the successor both leave', async () => {
    const [successor, remainingMember] = await createTestUsers(context, 2);
    const group = await createTestGroup(owner, [successor, remainingMember]);
    await Promise.all([
      handleLeaveGroup(owner),
      handleLeaveGroup(successor),
      handleJoinGroup({ ...resident, now: resident.now + HOUR_MS }, group),
    ]);
    expect(await readGroup(context, group.groupId)).toMatchObject({
      ownerUserId: remainingMember.userId,
      memberCount: 2,
    });
  });

  it('leave no member in a deleted group', async () => {
    const group = await createTestGroup(owner);
    await Promise.allSettled([handleLeaveGroup(owner), handleJoinGroup(resident, group)]);
    const members = await getMembersQuery(context.firestore, group.groupId).get();
    expect(members.size).toBe((await readGroup(context, group.groupId))?.memberCount ?? 0);
  });
});
