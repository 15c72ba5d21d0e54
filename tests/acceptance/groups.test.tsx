import { screen } from '@testing-library/react-native';
import { handleJoinGroup } from '../../functions/src/groups/joinGroup';
import { handleComputeRankings } from '../../functions/src/rankings/computeRankings';
import { createTestGroup, createTestUsers } from '../support/community';
import { openMenuRow } from '../support/menu';
import { pullToRefreshList } from '../support/rankingScreens';
import { expectText, fillField, press } from '../support/screens';
import { createSignedInPhone } from '../support/TestPhone';

it('acceptance check 7: a group is ranked only after a third member joins', async () => {
  const phone = await createSignedInPhone();
  const [owner, thirdMember] = await createTestUsers(phone.server, 2);
  const groupName = `Club ${owner.userId.slice(0, 8)}`;
  const group = await createTestGroup(owner, [], groupName);
  await openMenuRow(phone, /^Group,/);
  await press('Join with a code');
  await fillField('Join code', group.joinCode);
  await press('Join');
  await expectText('2 members');

  await handleComputeRankings(phone.server);
  await press('Back');
  await press('Ranking', 'tab');
  await press('Group', 'radio');
  await expectText('Your group will appear once it has 3 members.');
  expect(screen.queryByText(groupName)).toBeNull();

  await handleJoinGroup(thirdMember, group);
  await handleComputeRankings(phone.server);
  pullToRefreshList();
  await expectText(groupName);
});
