import { screen } from '@testing-library/react-native';
import { handleJoinGroup } from '../../../functions/src/groups/joinGroup';
import { handleRemoveGroupMember } from '../../../functions/src/groups/manageGroup';
import { formatCode } from '../../../src/domain/input';
import { createTestUser } from '../../support/account/testUsers';
import { createTestGroup, readGroup } from '../../support/groups/testGroups';
import { openMenuRow } from '../../support/menu/openMenuRow';
import { expectText, fillField, pressControl } from '../../support/phone/screens';
import { pullToRefreshList } from '../../support/phone/scrolling';
import { createPhoneInUnusedWeek, publishEntries } from '../../support/rankings/rankingScreens';

let phone;
let otherResident;

beforeEach(async () => {
  phone = await createPhoneInUnusedWeek();
  otherResident = await createTestUser(phone.server, { nickname: 'Mika' });
});

describe('without a group', () => {
  beforeEach(() => openMenuRow(phone, /^Group,/));

  async function submitGroupName(name) {
    await pressControl('Create a group');
    await fillField('Group name', name);
    await pressControl('Create');
  }

  it('creates a group and says how many members it lacks', async () => {
    await submitGroupName(' Night Owls ');
    await expectText('Invite 2 more members to enter the ranking.');
  });

  it('does not announce the deletion of a group that someone has just joined', async () => {
    await submitGroupName('Night Owls');
    await pressControl('Group settings');
    await handleJoinGroup(
      otherResident,
      await readGroup(phone.server, phone.account.user.get().groupId),
    );

    await pressControl('Leave the group');

    await expectText('The member who joined first will become the organiser.');
  });

  it('shows why a name is refused', async () => {
    await submitGroupName('visit spam.com');
    await expectText('That name cannot be used. Please choose another.');
  });

  it.each([
    ['ABC', 'Enter the 8 characters of the code'],
    ['0000 0000', 'That code is not right. Check it and enter it again.'],
  ])('answers the join code %p with %p', async (joinCode, expectedMessage) => {
    await pressControl('Join with a code');
    await fillField('Join code', joinCode);
    await pressControl('Join');
    await expectText(expectedMessage);
  });
});

describe('as the owner', () => {
  let group;

  beforeEach(async () => {
    const members = [otherResident, await createTestUser(phone.server, { nickname: 'Sho' })];
    group = await createTestGroup(phone.server, members);
    const entries = [{ targetId: group.groupId, label: 'Morning Walkers', avgSteps: 7912 }];
    await publishEntries(phone, entries, { scope: 'group' });
    await openMenuRow(phone, /^Group,/);
  });

  it('shows the published average of the group', async () => {
    await expectText('No. 1 of 1 this week · 7,912 a day');
  });

  it('copies the join code', async () => {
    await pressControl('Invite');
    await pressControl('Copy');
    expect(phone.sharing.copyText).toHaveBeenCalledWith(group.joinCode);
  });

  it('shares a link with the join code', async () => {
    await pressControl('Invite');
    await pressControl('Send link');
    const expectedText = expect.stringContaining(`/serveStaticPage/join?code=${group.joinCode}\n`);
    expect(phone.sharing.shareText).toHaveBeenCalledWith(expectedText);
  });

  it('lists members who have not synced apart, for the selected period', async () => {
    await pressControl('Period, This week');
    await pressControl('This month', 'radio');
    await expectText('Not sent yet this month');
  });

  it('renames the group', async () => {
    await pressControl('Group settings');
    await pressControl(/^Rename the group/);
    await fillField('Group name', 'Night Owls');
    await pressControl('Save');
    expect(await screen.findByLabelText('Rename the group, Night Owls')).toBeVisible();
  });

  it('shows the new code after replacing it', async () => {
    await pressControl('Group settings');
    await pressControl(/^Replace the join code/);
    await pressControl('Replace');
    await expectText('Join code replaced');
    await expectText(formatCode((await readGroup(phone.server, group.groupId)).joinCode));
  });

  it('removes a member', async () => {
    await pressControl(/^Mika, Not sent yet/);
    await pressControl('Remove from the group');
    await pressControl('Remove');
    await expectText('2 members · you are the organiser');
  });

  it('renders the empty state after leaveGroup', async () => {
    await pressControl('Group settings');
    await pressControl('Leave the group');
    await pressControl('Leave');
    await expectText('Walk together');
  });
});

describe('as a member', () => {
  beforeEach(async () => {
    await createTestGroup(otherResident, [phone.server]);
    await openMenuRow(phone, /^Group,/);
    await expectText('Mika');
  });

  it('offers no owner settings', async () => {
    await pressControl('Group settings');
    await expectText('Leave the group');
    expect(screen.queryByText(/^(Rename|Replace)/)).toBeNull();
  });

  it('offers no removal of another member', async () => {
    await pressControl(/^Mika, Organiser, Not sent yet/);
    await expectText('Report this name');
    expect(screen.queryByText('Remove from the group')).toBeNull();
  });

  it('renders the empty state when groupId becomes null', async () => {
    await handleRemoveGroupMember(otherResident, { userId: phone.server.userId });
    pullToRefreshList();
    await expectText('Walk together');
  });
});
