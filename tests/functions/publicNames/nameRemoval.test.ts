import { getUserRef } from '../../../functions/src/firestore/collections';
import { getGroupRef } from '../../../functions/src/groups/groupDocuments';
import { handleRenameGroup } from '../../../functions/src/groups/manageGroup';
import { getNameRemovalsCollection } from '../../../functions/src/publicNames/nameRemovals';
import { handleSetAnonymity } from '../../../functions/src/publicNames/setAnonymity';
import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import { removeUserFromRankings } from '../../../functions/src/rankings/removeUserFromRankings';
import { createTestUsers } from '../../support/account/testUsers';
import { createTestGroup } from '../../support/groups/testGroups';
import { interleaveRankingRun } from '../../support/rankings/rankingRuns';
import { readPublishedRows } from '../../support/rankings/storedRankings';
import { setContextTime, createIsolatedContext } from '../../support/server/contexts';
import { createSyncedUser, syncSteps } from '../../support/steps/syncSteps';

const USER_ID = 'removed-user';
const CURRENT_RANKING_ID = 'individual_week_2027-01-04';
const FINAL_RANKING_ID = 'individual_month_2026-12-01';

let resident;
let group;

async function serializeAllPages() {
  const { docs } = await resident.firestore.collectionGroup('pages').get();
  return JSON.stringify(docs.map((page) => page.data()));
}

function setAnonymity(isAnonymous) {
  return handleSetAnonymity(resident, { isAnonymous });
}

async function deleteResident() {
  await getUserRef(resident.firestore, USER_ID).update({ deleted: true });
  await removeUserFromRankings(resident, USER_ID);
}

beforeEach(async () => {
  const context = setContextTime(createIsolatedContext(), '2026-12-20T12:00');
  const stepsByDate = { '2026-12-20': 31_000 };
  resident = await createSyncedUser(context, stepsByDate, { id: USER_ID, nickname: 'Sakura' });
  await createSyncedUser(context, { '2026-12-20': 3100 }, { id: 'other' });
  group = await createTestGroup(resident, await createTestUsers(context, 2));
  resident = setContextTime(resident, '2027-01-08T12:00');
  await syncSteps(resident, { '2027-01-08': 5000 });
  await handleComputeRankings(resident);
});

describe('anonymity', () => {
  it('removes the nickname from every stored page at once', async () => {
    await setAnonymity(true);
    expect(await serializeAllPages()).not.toContain('Sakura');
  });

  it('changes nothing else in a final ranking', async () => {
    await setAnonymity(true);
    expect(await readPublishedRows(resident, FINAL_RANKING_ID)).toEqual([
      { targetId: USER_ID, label: null, avgSteps: 1000, rank: 1 },
      { targetId: 'other', label: 'Haru', avgSteps: 100, rank: 2 },
    ]);
  });

  it('is not undone by a run that had already read the nickname', async () => {
    await interleaveRankingRun(resident, () => setAnonymity(true));
    expect(await serializeAllPages()).not.toContain('Sakura');
  });

  it('persists after its removal record has expired', async () => {
    await setAnonymity(true);
    await handleComputeRankings(setContextTime(resident, '2027-01-08T14:00'));
    await handleComputeRankings(setContextTime(resident, '2027-01-08T15:00'));
    expect(await serializeAllPages()).not.toContain('Sakura');
  });

  it('ends at the next run after it is turned off', async () => {
    await setAnonymity(true);
    await setAnonymity(false);
    await handleComputeRankings(resident);
    const rows = await readPublishedRows(resident, CURRENT_RANKING_ID);
    expect(rows).toMatchObject([{ label: 'Sakura' }]);
  });
});

describe('deletion', () => {
  it('removes the nickname and the id from every stored page at once', async () => {
    await deleteResident();
    expect(await serializeAllPages()).not.toMatch(/Sakura|removed-user/);
  });

  it.each([1, 2])(
    'keeps the rank and average in a final ranking after call %i',
    async (callCount) => {
      for (let index = 0; index < callCount; index += 1) await deleteResident();
      const [row] = await readPublishedRows(resident, FINAL_RANKING_ID);
      expect(row).toEqual({ targetId: null, label: null, avgSteps: 1000, rank: 1 });
    },
  );

  it('is not undone by a run that had already read the user', async () => {
    await interleaveRankingRun(resident, deleteResident);
    expect(await serializeAllPages()).not.toMatch(/Sakura|removed-user/);
  });

  it('redacts both of two users who are removed from one page concurrently', async () => {
    await Promise.all([deleteResident(), removeUserFromRankings(resident, 'other')]);
    const rows = await readPublishedRows(resident, FINAL_RANKING_ID);
    expect(rows).toMatchObject([{ label: null }, { label: null }]);
  });

  it('drops the row at the next run', async () => {
    await deleteResident();
    await handleComputeRankings(resident);
    expect(await readPublishedRows(resident, CURRENT_RANKING_ID)).toEqual([]);
  });

  it('leaves no removal record after an hour', async () => {
    await deleteResident();
    await handleComputeRankings(setContextTime(resident, '2027-01-08T13:01'));
    expect((await getNameRemovalsCollection(resident.firestore).get()).size).toBe(0);
  });
});

describe('the run after staff set isNameHidden', () => {
  it('removes a nickname from every stored page', async () => {
    await getUserRef(resident.firestore, USER_ID).update({ isNameHidden: true });
    await handleComputeRankings(resident);
    expect(await serializeAllPages()).not.toContain('Sakura');
  });

  it('removes a group name from every stored page', async () => {
    await getGroupRef(resident.firestore, group.groupId).update({ isNameHidden: true });
    await handleComputeRankings(resident);
    expect(await serializeAllPages()).not.toContain('Morning Walkers');
  });
});

describe('the run after a change of name', () => {
  it('replaces a nickname in a final ranking', async () => {
    await getUserRef(resident.firestore, USER_ID).update({ nickname: 'Natsu' });
    await handleComputeRankings(resident);
    const rows = await readPublishedRows(resident, FINAL_RANKING_ID);
    expect(rows).toMatchObject([{ label: 'Natsu' }, { label: 'Haru' }]);
  });

  it('removes the former name of a group from every stored page', async () => {
    await handleRenameGroup(resident, { name: 'Night Owls' });
    await handleComputeRankings(resident);
    expect(await serializeAllPages()).not.toContain('Morning Walkers');
  });
});

it('never publishes a nickname that matches the name filter', async () => {
  await getUserRef(resident.firestore, USER_ID).update({ nickname: 'spam.com' });
  await handleComputeRankings(resident);
  expect(await serializeAllPages()).not.toContain('spam.com');
});
