import { deleteField } from 'firebase/firestore/lite';
import { createProfileSchema } from '../../src/domain/account/profile';
import { getYear, toDateKey } from '../../src/domain/dates';
import { TEST_ACCOUNT_INPUT } from '../support/account/testUsers';
import {
  createUserData,
  isSetAllowed,
  isUserUpdateAllowed,
  seedDocument,
  seedUser,
} from '../support/rules';
import { MIDNIGHT_WAIT_TIMEOUT_MS, waitPastMidnight } from '../support/setup/waitPastMidnight';

const OWNER_WRITABLE_FIELDS = [
  'nickname',
  'birthYear',
  'sex',
  'heightCm',
  'municipalityId',
  'dailyStepGoal',
  'seenMilestoneIds',
];
const SERVER_ONLY_FIELDS = Object.keys(createUserData('owner')).filter(
  (field) => !OWNER_WRITABLE_FIELDS.includes(field),
);

function isProfileValid(fields) {
  const profile = { ...TEST_ACCOUNT_INPUT, ...fields };
  return createProfileSchema(Date.now()).isValidSync(profile, { strict: true });
}

it.each([
  ['owner', true],
  ['otherUser', false],
  ['signedOut', false],
])('a profile update by %s is allowed: %s', async (actor, expected) => {
  expect(await isUserUpdateAllowed({ nickname: 'Aki' }, actor)).toBe(expected);
});

it.each(SERVER_ONLY_FIELDS)('denies the owner an update of %s', async (field) => {
  expect(await isUserUpdateAllowed({ [field]: 999 })).toBe(false);
});

it.each([
  { groupId: 'walkers' },
  { groupJoinedAt: new Date(0) },
  { isAnonymous: true },
  { isNameHidden: false },
  { isExcludedFromRankings: false },
  { municipalityIdsByPeriod: {} },
])('denies the owner the well-typed update %j', async (fields) => {
  await seedUser('owner', { isNameHidden: true });
  expect(await isUserUpdateAllowed(fields)).toBe(false);
});

it.each(OWNER_WRITABLE_FIELDS)('denies the owner a removal of %s', async (field) => {
  expect(await isUserUpdateAllowed({ [field]: deleteField() })).toBe(false);
});

it('denies a client the creation of its user document', async () => {
  expect(await isSetAllowed('newUser', 'users/newUser', createUserData('newUser'))).toBe(false);
});

it('denies an update with an outdated tokenVersion', async () => {
  await seedUser('owner', { tokenVersion: 1 });
  expect(await isUserUpdateAllowed({ nickname: 'Aki' })).toBe(false);
});

it('allows an update that leaves an invalid stored nickname unchanged', async () => {
  await seedUser('owner', { nickname: '\u200b\u200b' });
  expect(await isUserUpdateAllowed({ heightCm: 160 })).toBe(true);
});

it('allows a municipalityId that exists', async () => {
  await seedDocument('municipalities/35201', { name: '下関市' });
  expect(await isUserUpdateAllowed({ municipalityId: '35201' })).toBe(true);
});

it('denies a municipalityId that does not exist', async () => {
  expect(await isUserUpdateAllowed({ municipalityId: '99999' })).toBe(false);
});

describe.each([
  ['nickname', 'あ', false],
  ['nickname', 'あい', true],
  ['nickname', 'あ'.repeat(12), true],
  ['nickname', 'あ'.repeat(13), false],
  ['nickname', '𠮷', false],
  ['nickname', '𠮷'.repeat(12), true],
  ['nickname', 'a\nb', false],
  ['nickname', '   ', false],
  ['nickname', 12, false],
  ['nickname', '\u200b\u200b', false],
  ['nickname', '\u3164\u3164', false],
  ['nickname', 'あ\ufe0f', false],
  ['nickname', 'ab\u202ecd', false],
  ['nickname', 'ab\u2028cd', false],
  ['nickname', 'ab\u0301\u0302\u0303', false],
  ['nickname', 'ab\u0301\u200d\u0302\u200d\u0303', false],
  ['nickname', 'Vie\u0323\u0302t', true],
  ['nickname', '👨\u200d👩\u200d👧家族', true],
  ['nickname', '❤\ufe0fはる', true],
  ['birthYear', 1899, false],
  ['birthYear', 1900, true],
  ['birthYear', 1960.5, false],
  ['heightCm', 99.9, false],
  ['heightCm', 100, true],
  ['heightCm', 250, true],
  ['heightCm', 250.1, false],
  ['heightCm', '170', false],
  ['sex', 'other', true],
  ['sex', 'x', false],
])('%s = %j is valid: %s', (field, value, expected) => {
  it('in the rules', async () => {
    expect(await isUserUpdateAllowed({ [field]: value })).toBe(expected);
  });

  it('in the schema', () => {
    expect(isProfileValid({ [field]: value })).toBe(expected);
  });
});

describe.each([
  [0, true],
  [1, false],
])('birthYear = the current year + %i is valid: %s', (yearOffset, expected) => {
  let birthYear;

  beforeAll(async () => {
    await waitPastMidnight();
    birthYear = getYear(toDateKey(Date.now())) + yearOffset;
  }, MIDNIGHT_WAIT_TIMEOUT_MS);

  it('in the rules', async () => {
    expect(await isUserUpdateAllowed({ birthYear })).toBe(expected);
  });

  it('in the schema', () => {
    expect(isProfileValid({ birthYear })).toBe(expected);
  });
});
