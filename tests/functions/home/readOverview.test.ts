import { error as logError } from 'firebase-functions/logger';
import { getGroupRef } from '../../../functions/src/groups/groupDocuments';
import { handleAwardPoints } from '../../../functions/src/points/awardPoints';
import { createIsolatedUser } from '../../support/account/testUsers';

jest.mock('firebase-functions/logger');

async function syncOverview(caller) {
  return (await handleAwardPoints(caller, { dates: [] })).overview;
}

it('returns null as the group of a resident without one', async () => {
  expect((await syncOverview(await createIsolatedUser())).group).toBeNull();
});

it('returns the current name of the group', async () => {
  const member = await createIsolatedUser({ groupId: 'walkers' });
  const groupRef = getGroupRef(member.firestore, 'walkers');
  await groupRef.set({ id: 'walkers', name: 'Walkers' });
  await syncOverview(member);

  await groupRef.update({ name: 'Runners' });

  expect((await syncOverview(member)).group).toMatchObject({ id: 'walkers', name: 'Runners' });
});

it('omits and logs a field whose reader fails', async () => {
  const overview = await syncOverview(await createIsolatedUser({ groupId: 'invalid/path' }));

  expect(overview).not.toHaveProperty('group');
  expect(logError).toHaveBeenCalledWith('overview_read_failed', expect.anything(), {
    field: 'group',
  });
});
