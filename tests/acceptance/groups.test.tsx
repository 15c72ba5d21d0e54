import { screen } from '@testing-library/react-native';
import { handleJoinGroup } from '../../functions/src/groups/joinGroup';
import { handleComputeRankings } from '../../functions/src/rankings/computeRankings';
import { createTestUsers } from '../support/account/testUsers';
import { createTestGroup } from '../support/groups/testGroups';
import { openMenuRow } from '../support/menu/openMenuRow';
import { expectText, fillField, pressControl } from '../support/phone/screens';
import { pullToRefreshList } from '../support/phone/scrolling';
import { createSignedInPhone } from '../support/phone/TestPhone';

it('acceptance check 7: a group is ranked only after a third member joins', async () => {
  const phone = await createSignedInPhone();
  const [owner, thirdMember] = await createTestUsers(phone.server, 2);
  const groupName = `Club ${owner.userId.slice(0, 8)}`;
  const group = await createTestGroup(owner, [], groupName);
  await openMenuRow(phone, /^Group,/);
  await pressControl('Join with a code');
  await fillField('Join code', group.joinCode);
  await pressControl('Join');
  await expectText('2 members');

  await handleComputeRankings(phone.server);
  await pressControl('Back');
  await pressControl('Ranking', 'tab');
  await pressControl('Group', 'radio');
  await expectText('Your group will appear once it has 3 members.');
  expect(screen.queryByText(groupName)).toBeNull();

  await handleJoinGroup(thirdMember, group);
  await handleComputeRankings(phone.server);
  pullToRefreshList();
  await expectText(groupName);
});
