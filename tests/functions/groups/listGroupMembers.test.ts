import { getUserRef } from '../../../functions/src/firestore/collections';
import { handleJoinGroup } from '../../../functions/src/groups/joinGroup';
import { handleLeaveGroup } from '../../../functions/src/groups/leaveGroup';
import { handleListGroupMembers } from '../../../functions/src/groups/listGroupMembers';
import { handleRemoveGroupMember } from '../../../functions/src/groups/manageGroup';
import {
  getMemberListRef,
  readCachedMemberList,
} from '../../../functions/src/groups/memberListCache';
import { handleSetAnonymity } from '../../../functions/src/publicNames/setAnonymity';
import { createTestUsers, createTestUser, readUser } from '../../support/account/testUsers';
import { createTestGroup, readGroup } from '../../support/groups/testGroups';
import { setContextTime, createIsolatedContext } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';
import { syncSteps } from '../../support/steps/syncSteps';

let context;
let owner;
let member;
let group;

async function findListedMember(caller = owner, userId = 'member') {
  const { members } = await handleListGroupMembers(caller);
  return members.find(({ targetId }) => targetId === userId);
}

async function serializeMembers(caller = owner) {
  return JSON.stringify((await handleListGroupMembers(caller)).members);
}

beforeEach(async () => {
  context = createIsolatedContext();
  owner = await createTestUser(context, { id: 'owner' });
  member = await createTestUser(context, { id: 'member', nickname: 'Mika' });
  group = await createTestGroup(owner, [member]);
});

it('returns only the id, nickname, rank, average and status of each member', async () => {
  await syncSteps(member, { '2027-01-04': 10_000 });
  expect((await handleListGroupMembers(owner)).members).toEqual([
    { targetId: 'member', label: 'Mika', avgSteps: 2000, rank: 1, status: 'ranked' },
    { targetId: 'owner', label: 'Haru', avgSteps: 0, rank: 1, status: 'unsynced' },
  ]);
});

it('averages over the 8 elapsed days when periodType is month', async () => {
  await syncSteps(member, { '2027-01-02': 14_000, '2027-01-04': 10_000 });
  const { members } = await handleListGroupMembers(owner, { periodType: 'month' });
  expect(members[0]).toMatchObject({ targetId: 'member', avgSteps: 3000 });
});

it.each([
  ['week', 'unsynced'],
  ['month', 'ranked'],
])('this %s, a member who last synced on 2 January is %s', async (periodType, expected) => {
  await syncSteps(setContextTime(member, '2027-01-02T12:00'), {});
  const { members } = await handleListGroupMembers(owner, { periodType });
  expect(members.find(({ targetId }) => targetId === 'member').status).toBe(expected);
});

it('lists a member who synced without steps before one who has not synced', async () => {
  await syncSteps(owner, {});
  const { members } = await handleListGroupMembers(owner);
  expect(members.map(({ targetId }) => targetId)).toEqual(['owner', 'member']);
});

it('lists an excluded member last, without their name or steps', async () => {
  await syncSteps(member, { '2027-01-04': 10_000 });
  await getUserRef(context.firestore, 'member').update({ isExcludedFromRankings: true });
  const { members } = await handleListGroupMembers(owner);
  expect(members[1]).toMatchObject({ label: null, avgSteps: 0, status: 'excluded' });
});

it('refuses a caller who has left', async () => {
  await handleLeaveGroup(member);
  await expectRefusal(handleListGroupMembers(member), 'not_in_group');
});

it.each([{ isAnonymous: true }, { isNameHidden: true }, { nickname: 'spam.com' }])(
  'omits the nickname and user id of a member with %j',
  async (fields) => {
    await getUserRef(context.firestore, 'member').update(fields);
    expect(await serializeMembers()).not.toMatch(/Mika|spam|member/);
  },
);

it('lists an anonymous member under an alias with which the owner can remove them', async () => {
  await handleSetAnonymity(member, { isAnonymous: true });
  const { members } = await handleListGroupMembers(owner);
  await handleRemoveGroupMember(owner, { userId: members[1].targetId });
  expect((await readUser(member)).groupId).toBeNull();
});

describe('in a group of 21 whose list was read at 12:00', () => {
  beforeEach(async () => {
    for (const resident of await createTestUsers(context, 19)) {
      await handleJoinGroup(resident, group);
    }
    await handleListGroupMembers(owner);
  });

  it.each([
    ['12:59', 0],
    ['13:00', 2000],
  ])('at %s, later steps give an average of %i', async (time, expectedAverage) => {
    await syncSteps(member, { '2027-01-08': 10_000 });
    const row = await findListedMember(setContextTime(owner, `2027-01-08T${time}`));
    expect(row.avgSteps).toBe(expectedAverage);
  });

  it('includes a member who joined since', async () => {
    const newMember = await createTestUser(context);
    await handleJoinGroup(newMember, group);
    expect(await findListedMember(owner, newMember.userId)).toBeDefined();
  });

  it('ignores a stored list that has no memberCount', async () => {
    const entries = [{ targetId: 'member', label: 'Mika', avgSteps: 0 }];
    const storedList = { revision: 'first', entries, computedAt: new Date(context.now) };
    await getMemberListRef(context.firestore, group.groupId).set(storedList);
    expect((await handleListGroupMembers(owner)).members).toHaveLength(21);
  });

  it('omits a member who left since', async () => {
    await handleJoinGroup(await createTestUser(context), group);
    await handleLeaveGroup(member);
    expect(await findListedMember()).toBeUndefined();
  });

  it('omits the nickname and user id of a member who became anonymous since', async () => {
    await handleSetAnonymity(member, { isAnonymous: true });
    expect(await serializeMembers()).not.toMatch(/Mika|spam|member/);
  });

  it('does not cache a list that was invalidated while it was computed', async () => {
    const caller = setContextTime(owner, '2027-01-08T14:00');
    await readCachedMemberList(caller, await readGroup(context, group.groupId), async () => {
      await handleSetAnonymity(member, { isAnonymous: true });
      const entries = [{ targetId: 'member', label: 'Mika', avgSteps: { week: 0, month: 0 } }];
      return { entries, computedAt: caller.now };
    });
    expect(await serializeMembers(caller)).not.toContain('Mika');
  });
});
