import { randomUUID } from 'node:crypto';
import { EMULATOR_HOST, FIRESTORE_PORT, PROJECT_ID } from '../../dev/emulators/addresses';
import { createEmulatorContext } from '../../dev/emulators/adminContext';
import { createTestUser, expectRefusal, TEST_ACCOUNT_INPUT } from '../support/backend';
import { CALLABLE_NAMES } from '../support/callableNames';
import { callOverHttp, createIdToken, exchangeCustomToken } from '../support/httpCallable';
import { PIN, transferAccount } from '../support/transfer';

const AUTHENTICATED_INPUTS = {
  awardPoints: { dates: ['2027-01-08'], confirmedRevision: 0 },
  checkIn: { eventId: 'walk', code: 'ABCD' },
  createAccount: TEST_ACCOUNT_INPUT,
  createGroup: { name: 'Walkers' },
  deleteAccount: {},
  discardUnusedAccount: {},
  getAccount: {},
  issueRecoveryCode: { pin: PIN },
  issueTransfer: { pin: PIN },
  joinGroup: { joinCode: 'AAAAAAAA' },
  leaveGroup: {},
  listEvents: { month: '2027-01' },
  listGroupMembers: {},
  listShops: {},
  removeGroupMember: { userId: 'other' },
  renameGroup: { name: 'Walkers' },
  reportName: { scope: 'group', targetId: 'other' },
  rotateJoinCode: {},
  setAnonymity: { isAnonymous: true },
};

const VALID_INPUTS = {
  ...AUTHENTICATED_INPUTS,
  redeemTransfer: { code: 'AAAAAAAAAAAA', pin: PIN, requestId: randomUUID() },
  resumeTransfer: { code: 'AAAAAAAAAAAA', requestId: randomUUID() },
};

function listInvalidValues(value) {
  const wrongTypes = [
    ['an object', { nested: value }],
    typeof value === 'string' ? ['a number', 1234] : ['a string', String(value)],
  ];
  if (typeof value === 'string')
    return [...wrongTypes, ['an oversized string', value.repeat(1000)]];
  if (Array.isArray(value))
    return [...wrongTypes, ['an oversized array', Array(1000).fill(value[0])]];
  return wrongTypes;
}

function listInvalidInputs(input: object) {
  const invalidFields = Object.entries(input).flatMap(([field, value]) =>
    listInvalidValues(value).map(([description, invalidValue]) => [
      `${description} as ${field}`,
      { ...input, [field]: invalidValue },
    ]),
  );
  return [
    ['a string as input', 'text'],
    ['an unknown field', { ...input, now: 0 }],
    ...invalidFields,
  ];
}

let userId: string;
let oldIdToken: string;
let newIdToken: string;

beforeAll(async () => {
  const owner = await createTestUser(createEmulatorContext());
  userId = owner.userId;
  oldIdToken = await createIdToken(userId);
  newIdToken = await exchangeCustomToken((await transferAccount(owner)).customToken);
});

it('has a valid input for every deployed callable', () => {
  expect(Object.keys(VALID_INPUTS).sort()).toEqual([...CALLABLE_NAMES].sort());
});

describe('the unexpired ID token of the old phone', () => {
  it.each(Object.entries(AUTHENTICATED_INPUTS))('is refused by %s', async (name, input) => {
    await expectRefusal(callOverHttp(name, input, oldIdToken), 'session_revoked');
  });

  it.each(['', '/dailySteps', '/records', '/points', '/checkIns'])(
    'is refused by the rules on users/{uid}%s, unlike the new token',
    async (path) => {
      const url = `http://${EMULATOR_HOST}:${FIRESTORE_PORT}/v1/projects/${PROJECT_ID}/databases/(default)/documents/users/${userId}${path}`;
      const responses = await Promise.all(
        [oldIdToken, newIdToken].map((idToken) =>
          fetch(url, { headers: { authorization: `Bearer ${idToken}` } }),
        ),
      );
      expect(responses.map(({ status }) => status)).toEqual([403, 200]);
    },
  );
});

describe.each(Object.entries(VALID_INPUTS))('%s', (name, validInput) => {
  it.each(listInvalidInputs(validInput))('refuses %s', async (_, input) => {
    await expectRefusal(callOverHttp(name, input, newIdToken), 'invalid_argument');
  });
});
