import { collection, getDocs, query, where } from 'firebase/firestore/lite';
import {
  getDatabase,
  isAllowed,
  isDeleteAllowed,
  isGetAllowed,
  isSetAllowed,
  isUpdateAllowed,
  seedDocument,
  seedUser,
} from '../support/rules';

const GROUP_PATH = 'groups/walkers';
const GROUP = { name: 'Walkers', joinCode: 'W4RK8N2P', ownerUserId: 'owner', memberCount: 1 };

beforeEach(async () => {
  await seedDocument(GROUP_PATH, { ...GROUP, isNameHidden: true });
  await seedUser('owner', { groupId: 'walkers' });
});

it('denies a member a get, which would reveal the id of an anonymous owner', async () => {
  await seedUser('otherUser', { groupId: 'walkers' });
  expect(await isGetAllowed('otherUser', GROUP_PATH)).toBe(false);
});

it('denies a query by joinCode', async () => {
  const groups = collection(getDatabase('otherUser'), 'groups');
  const request = getDocs(query(groups, where('joinCode', '==', GROUP.joinCode)));
  expect(await isAllowed(request)).toBe(false);
});

it('denies a create', async () => {
  expect(await isSetAllowed('owner', 'groups/new', GROUP)).toBe(false);
});

it.each([
  { name: 'Renamed' },
  { joinCode: 'AAAAAAAA' },
  { ownerUserId: 'otherUser' },
  { memberCount: 3 },
  { isNameHidden: false },
])('denies the group owner an update of %j', async (fields) => {
  expect(await isUpdateAllowed('owner', GROUP_PATH, fields)).toBe(false);
});

it('denies a member an update of ownerUserId', async () => {
  await seedUser('otherUser', { groupId: 'walkers' });
  expect(await isUpdateAllowed('otherUser', GROUP_PATH, { ownerUserId: 'otherUser' })).toBe(false);
});

it('denies the group owner a delete', async () => {
  expect(await isDeleteAllowed('owner', GROUP_PATH)).toBe(false);
});
