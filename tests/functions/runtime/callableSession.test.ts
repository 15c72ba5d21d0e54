import { randomUUID } from 'node:crypto';
import { createTestUser } from '../../support/account/testUsers';
import { callFunction, createIdToken } from '../../support/server/callFunction';
import { createTestContext } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';

async function callAwardPoints({ userFields = {}, claims = {} }) {
  const { userId } = await createTestUser(createTestContext(), userFields);
  return callFunction('awardPoints', { dates: [] }, await createIdToken(userId, claims));
}

describe('callable wrapper', () => {
  it('treats an absent tokenVersion claim as 0', async () => {
    await expect(callAwardPoints({})).resolves.toMatchObject({ pointsBalance: 0 });
  });

  it('accepts a tokenVersion claim that equals the stored one', async () => {
    const call = callAwardPoints({ userFields: { tokenVersion: 2 }, claims: { tokenVersion: 2 } });
    await expect(call).resolves.toMatchObject({ pointsBalance: 0 });
  });

  it('refuses an outdated tokenVersion', async () => {
    await expectRefusal(callAwardPoints({ userFields: { tokenVersion: 1 } }), 'session_revoked');
  });

  it('refuses a deleted user', async () => {
    await expectRefusal(callAwardPoints({ userFields: { deleted: true } }), 'session_revoked');
  });

  it('refuses a caller without a user document', async () => {
    const idToken = await createIdToken(randomUUID());
    await expectRefusal(callFunction('awardPoints', { dates: [] }, idToken), 'session_revoked');
  });

  it('refuses a missing ID token without a reason', async () => {
    await expect(callFunction('awardPoints', { dates: [] })).rejects.toEqual({
      status: 'UNAUTHENTICATED',
      message: 'ID token is missing',
    });
  });
});
