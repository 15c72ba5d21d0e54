import { seedMunicipalities } from '../../../dev/seed/seedMunicipalities';
import { getUserRef } from '../../../functions/src/firestore/collections';
import { handleJoinGroup } from '../../../functions/src/groups/joinGroup';
import { handleLeaveGroup } from '../../../functions/src/groups/leaveGroup';
import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import { createTestUsers } from '../../support/account/testUsers';
import { createTestGroup } from '../../support/groups/testGroups';
import { readPublishedRows } from '../../support/rankings/storedRankings';
import { createIsolatedContext } from '../../support/server/contexts';
import { createSyncedUser, syncSteps } from '../../support/steps/syncSteps';

// The context's date is Friday 8 January: 5 days of the week and 8 of the month have elapsed.
const TODAY = '2027-01-08';

let context;

async function computeWeekRows(scope) {
  await handleComputeRankings(context);
  return readPublishedRows(context, `${scope}_week_2027-01-04`);
}

beforeEach(() => {
  context = createIsolatedContext();
});

describe('individual ranking', () => {
  it('divides the total by the elapsed days, so a missing day counts as 0', async () => {
    const { userId } = await createSyncedUser(context, { '2027-01-04': 6000, [TODAY]: 4003 });
    expect(await computeWeekRows('individual')).toEqual([
      { targetId: userId, label: 'Haru', avgSteps: 2001, rank: 1 },
    ]);
  });

  it('ranks a day of 100,000 steps', async () => {
    await createSyncedUser(context, { [TODAY]: 100_000 });
    expect(await computeWeekRows('individual')).toMatchObject([{ avgSteps: 20_000 }]);
  });

  it('excludes a day of 100,001 steps', async () => {
    await createSyncedUser(context, { '2027-01-07': 5000, [TODAY]: 100_001 });
    expect(await computeWeekRows('individual')).toMatchObject([{ avgSteps: 1000 }]);
  });

  it('excludes a manual day', async () => {
    const resident = await createSyncedUser(context, { '2027-01-07': 5000 });
    await syncSteps(resident, { [TODAY]: 9000 }, 'manual');
    expect(await computeWeekRows('individual')).toMatchObject([{ avgSteps: 1000 }]);
  });

  it('counts only the latest value of a replaced day', async () => {
    const resident = await createSyncedUser(context, { [TODAY]: 9000 });
    await handleComputeRankings(context);
    await syncSteps(resident, { [TODAY]: 5000 });
    expect(await computeWeekRows('individual')).toMatchObject([{ avgSteps: 1000 }]);
  });

  it('shows a changed nickname', async () => {
    const { userId } = await createSyncedUser(context, { [TODAY]: 5000 });
    await handleComputeRankings(context);
    await getUserRef(context.firestore, userId).update({ nickname: 'Natsu' });
    expect(await computeWeekRows('individual')).toMatchObject([{ label: 'Natsu' }]);
  });
});

describe('group ranking', () => {
  it('averages over all members, including those who never synced', async () => {
    const owner = await createSyncedUser(context, { [TODAY]: 15_000 });
    const { groupId } = await createTestGroup(owner, await createTestUsers(context, 2));
    expect(await computeWeekRows('group')).toEqual([
      { targetId: groupId, label: 'Morning Walkers', avgSteps: 1000, rank: 1 },
    ]);
  });

  it('moves the steps of a resident who changed group', async () => {
    const resident = await createSyncedUser(context, { [TODAY]: 15_000 });
    await createTestGroup(resident, await createTestUsers(context, 3), 'Previous');
    const [owner, member] = await createTestUsers(context, 2);
    const nextGroup = await createTestGroup(owner, [member], 'Next');
    await handleComputeRankings(context);

    await handleLeaveGroup(resident);
    await handleJoinGroup(resident, nextGroup);

    expect(await computeWeekRows('group')).toMatchObject([
      { label: 'Next', avgSteps: 1000 },
      { label: 'Previous', avgSteps: 0 },
    ]);
  });
});

it('moves the steps of a resident who changed municipality', async () => {
  await seedMunicipalities(context);
  const { userId } = await createSyncedUser(context, { [TODAY]: 10_000 });
  await getUserRef(context.firestore, userId).update({ municipalityId: '35210' });
  expect(await computeWeekRows('municipality')).toMatchObject([{ label: '光市', avgSteps: 2000 }]);
});
