import { handleJoinGroup } from '../../../functions/src/groups/joinGroup';
import {
  handleRemoveGroupMember,
  handleRenameGroup,
  handleRotateJoinCode,
} from '../../../functions/src/groups/manageGroup';
import { createTestUsers, readUser } from '../../support/account/testUsers';
import { createTestGroup, readGroup } from '../../support/groups/testGroups';
import { createIsolatedContext } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';

let owner;
let member;
let nonMember;
let group;

beforeEach(async () => {
  [owner, member, nonMember] = await createTestUsers(createIsolatedContext(), 3);
  group = await createTestGroup(owner, [member]);
});

describe.each([
  ['renameGroup', (caller) => handleRenameGroup(caller, { name: 'Renamed' })],
  ['rotateJoinCode', handleRotateJoinCode],
  ['removeGroupMember', (caller) => handleRemoveGroupMember(caller, { userId: owner.userId })],
])('access to %s', (_, callHandler) => {
  it('refuses a member who is not the owner', async () => {
    await expectRefusal(callHandler(member), 'not_group_owner');
  });

  it('refuses a caller without a group', async () => {
    await expectRefusal(callHandler(nonMember), 'not_in_group');
  });
});

describe('renameGroup', () => {
  it('stores the name', async () => {
    await handleRenameGroup(owner, { name: 'Renamed' });
    expect((await readGroup(owner, group.groupId)).name).toBe('Renamed');
  });

  it('refuses a filtered name', async () => {
    await expectRefusal(handleRenameGroup(owner, { name: '090-1234-5678' }), 'name_not_allowed');
  });
});

describe('rotateJoinCode', () => {
  it('invalidates the previous code', async () => {
    await handleRotateJoinCode(owner);
    await expectRefusal(handleJoinGroup(nonMember, group), 'invalid_code');
  });

  it('returns a code that joins the group', async () => {
    const rotation = await handleRotateJoinCode(owner);
    expect(await handleJoinGroup(nonMember, rotation)).toEqual({ groupId: group.groupId });
  });
});

describe('removeGroupMember', () => {
  it('clears the groupId of the member', async () => {
    await handleRemoveGroupMember(owner, { userId: member.userId });
    expect((await readUser(member)).groupId).toBeNull();
  });

  it('decrements memberCount once when repeated', async () => {
    await handleRemoveGroupMember(owner, { userId: member.userId });
    await handleRemoveGroupMember(owner, { userId: member.userId });
    expect((await readGroup(owner, group.groupId)).memberCount).toBe(1);
  });

  it('does not change a member of another group', async () => {
    const otherGroup = await createTestGroup(nonMember);
    await handleRemoveGroupMember(owner, { userId: nonMember.userId });
    expect((await readUser(nonMember)).groupId).toBe(otherGroup.groupId);
  });
});
