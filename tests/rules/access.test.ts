import { collection, getDocs } from 'firebase/firestore/lite';
import {
  getDatabase,
  isAllowed,
  isDeleteAllowed,
  isGetAllowed,
  isSetAllowed,
  seedUser,
} from '../support/rules';

const ACTORS = ['owner', 'otherUser', 'signedOut'];
const SIGNED_IN_ACTORS = ['owner', 'otherUser'];
const OWNER_PATHS = [
  'users/owner',
  'users/owner/dailySteps/2027-01-08',
  'users/owner/records/record',
  'users/owner/points/entry',
  'users/owner/checkIns/event',
];

beforeEach(() => seedUser('owner', { groupId: 'ownersGroup' }));

describe.each([
  ...OWNER_PATHS.map((path) => [path, ['owner']]),
  ['municipalities/35204', ACTORS],
  ['tiers/gold', SIGNED_IN_ACTORS],
  ['shops/bakery', []],
  ['rankings/individual_week_2027-01-04', []],
  ['rankings/individual_week_2027-01-04/pages/page', []],
  ['groups/ownersGroup', []],
  ['contests/autumn', []],
  ['contests/autumn/teams/ownersGroup', []],
  ['groupDepartures/departure', []],
  ['deletedGroups/ownersGroup', []],
  ['events/walk', []],
  ['transferCodes/hash', []],
  ['memberLists/ownersGroup', []],
  ['nameRemovals/owner', []],
  ['nameReports/otherUser_owner', []],
  ['staffLog/entry', []],
  ['unlistedCollection/document', []],
])('%s', (path, readers) => {
  it.each(ACTORS.map((actor) => [actor, readers.includes(actor)]))(
    'read by %s is allowed: %s',
    async (actor, expected) => {
      expect(await isGetAllowed(actor, path)).toBe(expected);
    },
  );

  it.each(ACTORS)('denies a write of arbitrary data by %s', async (actor) => {
    expect(await isSetAllowed(actor, path, { points: 100 }, { merge: true })).toBe(false);
  });

  it.each(ACTORS)('denies a deletion by %s', async (actor) => {
    expect(await isDeleteAllowed(actor, path)).toBe(false);
  });
});

describe.each(OWNER_PATHS)('session check on %s', (path) => {
  it.each([
    ['an absent tokenVersion claim after a transfer', { tokenVersion: 1 }, {}, false],
    ['an outdated tokenVersion claim', { tokenVersion: 2 }, { tokenVersion: 1 }, false],
    ['the current tokenVersion claim', { tokenVersion: 2 }, { tokenVersion: 2 }, true],
    ['a newer tokenVersion claim', { tokenVersion: 1 }, { tokenVersion: 2 }, true],
    ['a deleted user', { deleted: true }, {}, false],
  ])('decides a read with %s', async (_, fields, claims, expected) => {
    await seedUser('owner', { groupId: 'ownersGroup', ...fields });
    expect(await isGetAllowed('owner', path, claims)).toBe(expected);
  });
});

it.each(['users', 'groups', 'events', 'transferCodes', 'staffLog'])(
  'denies listing %s',
  async (path) => {
    expect(await isAllowed(getDocs(collection(getDatabase('owner'), path)))).toBe(false);
  },
);
