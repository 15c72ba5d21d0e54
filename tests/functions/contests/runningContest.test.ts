import { seedContest } from '../../../dev/seed/seedContests';
import { handleDeleteAccount } from '../../../functions/src/account/deleteAccount';
import { handleGetContest } from '../../../functions/src/contests/contestStatus';
import { handleGetTeamRanking } from '../../../functions/src/contests/getTeamRanking';
import { handleLeaveGroup } from '../../../functions/src/groups/leaveGroup';
import { handleRemoveGroupMember } from '../../../functions/src/groups/manageGroup';
import { handleAwardPoints } from '../../../functions/src/points/awardPoints';
import { setExcludedFromRankings } from '../../../functions/src/publicNames/moderation';
import { handleSetAnonymity } from '../../../functions/src/publicNames/setAnonymity';
import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import { createTestUser } from '../../support/account/testUsers';
import {
  CONTEST_INPUT,
  createContestContext,
  enterTestTeam,
} from '../../support/contests/contestRuns';
import { TEST_CONTEST } from '../../support/contests/testContest';
import { computeRankingsAt, interleaveRankingRun } from '../../support/rankings/rankingRuns';
import { readAverages } from '../../support/rankings/storedRankings';
import { callAsOwner } from '../../support/server/callAsOwner';
import { setContextTime } from '../../support/server/contexts';
import { listMatchingPaths } from '../../support/server/dumpFirestore';
import { syncSteps } from '../../support/steps/syncSteps';

let groupId;
/** Both contexts are on day 2 of the contest. No run has taken place. */
let haru;
let mika;

async function computeAverages(dateTime = '2026-10-02T13:00', contestId = 'autumn') {
  await computeRankingsAt(haru, dateTime);
  return readAverages(haru, `contest_${contestId}`);
}

async function getTeamRanking(caller) {
  const input = { ...CONTEST_INPUT, pageIndex: 0 };
  return (await callAsOwner(handleGetTeamRanking, caller, input)).ranking;
}

beforeEach(async () => {
  const team = await enterTestTeam(await createContestContext(), 'Office', ['Haru', 'Mika']);
  groupId = team.groupId;
  [haru, mika] = team.members.map((member) => setContextTime(member, '2026-10-02T12:00'));
  await syncSteps(haru, { '2026-10-01': 8000 });
});

it('counts a member who was removed between the start and the first run', async () => {
  await handleRemoveGroupMember(haru, { userId: mika.userId });
  expect(await computeAverages()).toEqual([2000]);
});

it('applies its own dates and cap to a contest that overlaps another', async () => {
  const contest = { ...TEST_CONTEST, id: 'short', startDate: '2026-09-28', dailyStepCap: 5000 };
  await seedContest(haru, contest, [groupId]);
  expect(await computeAverages('2026-10-02T13:00', 'short')).toEqual([500]);
});

it('fixes the team again after staff postpone a contest that had started', async () => {
  await handleComputeRankings(haru);
  await seedContest(haru, { ...TEST_CONTEST, startDate: '2026-10-10' }, []);
  await handleLeaveGroup(mika);
  expect(await computeAverages('2026-10-10T00:00')).toEqual([]);
});

it('still counts day 1 of a 92-day contest on its last upload date', async () => {
  await seedContest(haru, { ...TEST_CONTEST, endDate: '2026-12-31' }, []);
  await syncSteps(setContextTime(haru, '2027-01-07T22:00'), { '2026-12-31': 10_400 });
  expect(await computeAverages('2027-01-07T23:00')).toEqual([100]);
});

it('counts a late upload at the next run when no run succeeded on the last upload date', async () => {
  await computeAverages('2026-12-01T00:00');
  await syncSteps(setContextTime(haru, '2026-12-05T12:00'), { '2026-11-30': 4200 });
  expect(await computeAverages('2026-12-10T00:00')).toEqual([100]);
});

it("returns the group's rank with the sync reply", async () => {
  await handleComputeRankings(haru);
  const { overview } = await handleAwardPoints(mika, { dates: [] });
  expect(overview.contest).toEqual({
    groupId,
    startDate: '2026-10-01',
    endDate: '2026-11-30',
    rank: 1,
  });
});

it("returns no member's average to a resident outside the team", async () => {
  await handleComputeRankings(haru);
  expect(await getTeamRanking(await createTestUser(haru))).toBeNull();
});

it('returns an anonymous member without a name or id at once', async () => {
  await handleComputeRankings(haru);
  await handleSetAnonymity(haru, { isAnonymous: true });
  const [row] = (await getTeamRanking(mika)).rows;
  expect(row).toEqual({ targetId: null, label: null, avgSteps: 4000, rank: 1 });
});

describe('an excluded member', () => {
  beforeEach(() => setExcludedFromRankings(mika, { scope: 'individual', targetId: 'Mika' }, true));

  it("leaves the team's average", async () => {
    expect(await computeAverages()).toEqual([4000]);
  });

  it('has the participation excluded', async () => {
    await handleComputeRankings(haru);
    const { status } = await callAsOwner(handleGetContest, mika, CONTEST_INPUT);
    expect(status.participation).toBe('excluded');
  });
});

describe('a deleted member', () => {
  it.each([0, 1])("leaves the team's average after %i earlier runs", async (runCount) => {
    if (runCount > 0) await handleComputeRankings(haru);
    await handleDeleteAccount(mika);
    expect(await computeAverages()).toEqual([4000]);
  });

  it('leaves no id in a departure, or in a team that a run in progress writes', async () => {
    await handleLeaveGroup(mika);
    await interleaveRankingRun(haru, () => handleDeleteAccount(mika), /\/teams\//);
    expect(await listMatchingPaths(haru, /Mika/)).toEqual(['nameRemovals/Mika', 'users/Mika']);
  });
});
