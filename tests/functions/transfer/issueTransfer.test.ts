import { handleIssueCode } from '../../../functions/src/transfer/issueCode';
import { createIsolatedUser } from '../../support/account/testUsers';
import { parseJapanTime } from '../../support/parseJapanTime';
import { listMatchingPaths } from '../../support/server/dumpFirestore';
import { issueTestCode, PIN } from '../../support/transfer/transferCodes';

describe('an issued code', () => {
  let owner;
  let reply;

  beforeAll(async () => {
    owner = await createIsolatedUser();
    reply = await handleIssueCode(owner, 'transfer', { pin: PIN });
  });

  it('has 12 characters without 0, O, 1 or I', () => {
    expect(reply.code).toMatch(/^[2-9A-HJ-NP-Z]{12}$/);
  });

  it('is returned with an expiresAt 7 days later', () => {
    expect(reply).toEqual({
      code: expect.any(String),
      expiresAt: parseJapanTime('2027-01-15T12:00'),
    });
  });

  it('is not stored as plain text', async () => {
    expect(await listMatchingPaths(owner, new RegExp(reply.code))).toEqual([]);
  });

  it('does not have its PIN stored as plain text', async () => {
    expect(await listMatchingPaths(owner, new RegExp(`"${PIN}"`))).toEqual([]);
  });
});

it('leaves one code after concurrent calls', async () => {
  const owner = await createIsolatedUser();
  await Promise.all([issueTestCode(owner), issueTestCode(owner)]);
  expect((await owner.firestore.collection('transferCodes').get()).size).toBe(1);
});
