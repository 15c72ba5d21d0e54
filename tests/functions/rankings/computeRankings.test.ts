import { seedMunicipalities } from '../../../dev/seed/seedMunicipalities';
import { getUserRef } from '../../../functions/src/firestore/collections';
import { handleJoinGroup } from '../../../functions/src/groups/joinGroup';
import { handleLeaveGroup } from '../../../functions/src/groups/leaveGroup';
import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import { createTestUsers, createTestUser } from '../../support/account/testUsers';
import { createTestGroup } from '../../support/groups/testGroups';
import { readPublishedRows, readRanking } from '../../support/rankings/storedRankings';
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

  it('omits a resident without ranked steps', async () => {
    await createSyncedUser(context);
    expect(await computeWeekRows('individual')).toEqual([]);
  });

  it('gives equal rounded averages the same rank', async () => {
    for (const steps of [5001, 5000, 4000]) await createSyncedUser(context, { [TODAY]: steps });
    expect((await computeWeekRows('individual')).map(({ rank }) => rank)).toEqual([1, 1, 3]);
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
  it('omits a group of 2', async () => {
    const owner = await createSyncedUser(context, { [TODAY]: 15_000 });
    await createTestGroup(owner, await createTestUsers(context, 1));
    expect(await computeWeekRows('group')).toEqual([]);
  });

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

describe('municipality ranking', () => {
  let resident;

  beforeEach(async () => {
    await seedMunicipalities(context);
    resident = await createSyncedUser(context, { [TODAY]: 10_000 });
  });

  it('counts a member who synced without steps', async () => {
    await createSyncedUser(context);
    expect(await computeWeekRows('municipality')).toEqual([
      { targetId: '35204', label: '萩市', avgSteps: 1000, rank: 1 },
    ]);
  });

  it('ignores a member who last synced before the period', async () => {
    const stepTotals = { 'week_2026-12-28': 500, 'month_2027-01-01': 500 };
    await createTestUser(context, { lastActiveDate: '2027-01-03', stepTotals });
    expect(await computeWeekRows('municipality')).toMatchObject([{ avgSteps: 2000 }]);
  });

  it('moves the steps of a resident who changed municipality', async () => {
    await handleComputeRankings(context);
    await getUserRef(context.firestore, resident.userId).update({ municipalityId: '35210' });
    expect(await computeWeekRows('municipality')).toMatchObject([
      { label: '光市', avgSteps: 2000 },
    ]);
  });
});

describe('cohort averages', () => {
  const fields = { lastActiveDate: TODAY, stepTotals: { 'month_2027-01-01': 40_000 } };

  it.each([
    [9, {}],
    [10, { f_50: 5000 }],
  ])('for %i women in their fifties with steps are %j', async (residentCount, expectedAverages) => {
    await createTestUsers(context, residentCount, fields);
    await createTestUser(context, { ...fields, sex: 'm' });
    await createSyncedUser(context);

    await handleComputeRankings(context);

    const ranking = await readRanking(context, 'individual_month_2027-01-01');
    expect(ranking.cohortAverages).toEqual(expectedAverages);
  });
});
