import { EMULATOR_HOST, FIRESTORE_PORT } from '../../../dev/emulators/addresses';
import { CALLABLE_NAMES } from '../../../dev/emulators/inProcessCallables';
import { uploadRules } from '../../../dev/emulators/projects';
import { createTestUser } from '../../support/account/testUsers';
import { AUTHENTICATED_INPUTS, VALID_INPUTS } from '../../support/server/callableInputs';
import {
  callFunction,
  createIdToken,
  exchangeCustomToken,
} from '../../support/server/callFunction';
import { createTestContext, TEST_PROJECT_ID } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';
import { transferAccount } from '../../support/transfer/transferCodes';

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
  await uploadRules(TEST_PROJECT_ID);
  const owner = await createTestUser(createTestContext());
  userId = owner.userId;
  oldIdToken = await createIdToken(userId);
  newIdToken = await exchangeCustomToken((await transferAccount(owner)).customToken);
});

it('has a valid input for every deployed callable', () => {
  expect(Object.keys(VALID_INPUTS).sort()).toEqual([...CALLABLE_NAMES].sort());
});

describe('the unexpired ID token of the old phone', () => {
  it.each(Object.entries(AUTHENTICATED_INPUTS))('is refused by %s', async (name, input) => {
    await expectRefusal(callFunction(name, input, oldIdToken), 'session_revoked');
  });

  it.each(['', '/dailySteps', '/records', '/points', '/checkIns'])(
    'is refused by the rules on users/{uid}%s, unlike the new token',
    async (path) => {
      const url = `http://${EMULATOR_HOST}:${FIRESTORE_PORT}/v1/projects/${TEST_PROJECT_ID}/databases/(default)/documents/users/${userId}${path}`;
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
    await expectRefusal(callFunction(name, input, newIdToken), 'invalid_argument');
  });
});
