import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getDatabase, isAllowed, seedDocument, seedUser } from '../support/rules';

const GROUP_PATH = 'groups/walkers';
const GROUP = { name: 'Walkers', joinCode: 'W4RK8N2P', ownerUserId: 'owner', memberCount: 1 };
const RANKING_PATH = 'rankings/individual_week_2027-01-04';

function canGet(actor, path) {
  return isAllowed(getDoc(doc(getDatabase(actor), path)));
}

function canSet(path, data = {}) {
  return isAllowed(setDoc(doc(getDatabase('owner'), path), data));
}

function canUpdate(actor, path, fields) {
  return isAllowed(updateDoc(doc(getDatabase(actor), path), fields));
}

describe('groups', () => {
  beforeEach(async () => {
    await seedDocument(GROUP_PATH, { ...GROUP, isNameHidden: true });
    await seedUser('owner', { groupId: 'walkers' });
  });

  it.each([
    ['owner', true],
    ['otherUser', false],
    ['signedOut', false],
  ])('get by %s is allowed: %s', async (actor, expected) => {
    expect(await canGet(actor, GROUP_PATH)).toBe(expected);
  });

  it.each([{ tokenVersion: 1 }, { deleted: true }])('denies a member with %j', async (fields) => {
    await seedUser('owner', { groupId: 'walkers', ...fields });
    expect(await canGet('owner', GROUP_PATH)).toBe(false);
  });

  it('denies a query by joinCode', async () => {
    const groups = collection(getDatabase('otherUser'), 'groups');
    const request = getDocs(query(groups, where('joinCode', '==', GROUP.joinCode)));
    expect(await isAllowed(request)).toBe(false);
  });

  it('denies a create', async () => {
    expect(await canSet('groups/new', GROUP)).toBe(false);
  });

  it.each([{ name: 'Renamed' }, { memberCount: 3 }, { isNameHidden: false }])(
    'denies the group owner an update of %j',
    async (fields) => {
      expect(await canUpdate('owner', GROUP_PATH, fields)).toBe(false);
    },
  );

  it('denies a member an update of ownerUserId', async () => {
    await seedUser('otherUser', { groupId: 'walkers' });
    expect(await canUpdate('otherUser', GROUP_PATH, { ownerUserId: 'otherUser' })).toBe(false);
  });

  it('denies the group owner a delete', async () => {
    expect(await isAllowed(deleteDoc(doc(getDatabase('owner'), GROUP_PATH)))).toBe(false);
  });
});

it.each([
  { groupId: 'walkers' },
  { groupJoinedAt: new Date(0) },
  { isAnonymous: true },
  { isNameHidden: false },
])('denies a user an update of their own %j', async (fields) => {
  await seedUser('owner', { isNameHidden: true });
  expect(await canUpdate('owner', 'users/owner', fields)).toBe(false);
});

describe.each([RANKING_PATH, `${RANKING_PATH}/pages/run_0`])('%s', (path) => {
  it.each([
    ['owner', true],
    ['signedOut', false],
  ])('get by %s is allowed: %s', async (actor, expected) => {
    expect(await canGet(actor, path)).toBe(expected);
  });

  it('denies a write', async () => {
    expect(await canSet(path)).toBe(false);
  });
});

describe.each(['memberLists/walkers', 'nameRemovals/owner', 'nameReports/otherUser_owner'])(
  'server-only document %s',
  (path) => {
    it('denies a get', async () => {
      expect(await canGet('owner', path)).toBe(false);
    });

    it('denies a write', async () => {
      expect(await canSet(path)).toBe(false);
    });
  },
);
