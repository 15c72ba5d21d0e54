import { handleGetContest } from '../../../functions/src/contests/contestStatus';
import { handleGetTeamRanking } from '../../../functions/src/contests/getTeamRanking';
import { handleListContests } from '../../../functions/src/contests/listContests';
import { readContestResults } from '../../../functions/src/contests/readContestResults';
import { handleJoinGroup } from '../../../functions/src/groups/joinGroup';
import { handleLeaveGroup } from '../../../functions/src/groups/leaveGroup';
import { handleGetRanking } from '../../../functions/src/rankings/getRanking';
import { createTestUser } from '../../support/account/testUsers';
import {
  CONTEST_INPUT,
  createContestContext,
  enterTestTeam,
} from '../../support/contests/contestRuns';
import { computeRankingsAt } from '../../support/rankings/rankingRuns';
import { callAsOwner } from '../../support/server/callAsOwner';
import { setContextTime } from '../../support/server/contexts';
import { syncSteps } from '../../support/steps/syncSteps';

const MARCH = '2027-03-15T12:00';

let residents;

function syncStepsAt(resident, dateTime, stepsByDate) {
  return syncSteps(setContextTime(resident, dateTime), stepsByDate);
}

function callInMarch(handler, resident, input = CONTEST_INPUT) {
  return callAsOwner(handler, setContextTime(resident, MARCH), input);
}

// The contest has 61 days and a cap of 12,200, so each 6,100 steps add 100 to a member's average.
beforeAll(async () => {
  const context = await createContestContext();
  const office = await enterTestTeam(context, 'Office', ['Haru', 'Mika']);
  const club = await enterTestTeam(context, 'Club', ['Sho', 'Ken']);
  const pair = await enterTestTeam(context, 'Pair', ['Aya', 'Rin']);
  const [haru, mika] = office.members;
  const [sho] = club.members;
  const newcomer = await createTestUser(context);
  residents = { haru, mika, sho, newcomer, aya: pair.members[0] };

  await handleLeaveGroup(setContextTime(pair.members[1], '2026-09-30T23:00'));
  await computeRankingsAt(context, '2026-10-01T00:00');
  await syncStepsAt(haru, '2026-10-01T20:00', { '2026-09-30': 9000, '2026-10-01': 30_000 });
  await syncStepsAt(sho, '2026-10-01T20:00', { '2026-10-01': 6100 });

  // Mika leaves and keeps walking, a newcomer joins, and Club is deleted.
  await handleLeaveGroup(setContextTime(mika, '2026-10-15T12:00'));
  await handleJoinGroup(setContextTime(newcomer, '2026-10-15T12:00'), office);
  for (const member of club.members) {
    await handleLeaveGroup(setContextTime(member, '2026-10-20T12:00'));
  }
  for (const resident of [mika, sho, newcomer]) {
    await syncStepsAt(resident, '2026-11-10T20:00', { '2026-11-10': 6100 });
  }
  await computeRankingsAt(context, '2026-12-07T23:00');

  // The first upload is 30 minutes before the deadline, and the second is after it.
  await syncStepsAt(haru, '2026-12-07T23:30', { '2026-11-30': 6100, '2026-12-01': 6100 });
  await computeRankingsAt(context, '2026-12-08T00:00');
  await syncStepsAt(mika, '2026-12-08T00:30', { '2026-11-30': 6100 });
  await computeRankingsAt(context, '2026-12-08T01:00');

  await syncStepsAt(haru, MARCH, { '2027-03-15': 5000 });
  await computeRankingsAt(context, MARCH);
}, 120_000);

describe('in March, a contest from 1 October to 30 November', () => {
  it('is listed as past', async () => {
    const list = await callInMarch(handleListContests, residents.haru);
    expect(list).toMatchObject({ current: [], past: [{ id: 'autumn' }] });
  });

  it('still ranks the teams of 1 October, with the uploads up to 7 December', async () => {
    const input = { rankingId: 'contest_autumn', pageIndex: 0 };
    const { ranking } = await callInMarch(handleGetRanking, residents.haru, input);
    expect(ranking.rows).toMatchObject([
      { rank: 1, label: 'Office', avgSteps: 200 },
      { rank: 2, label: 'Club', avgSteps: 100 },
    ]);
  });

  it("still shows the members' capped averages to the member who left", async () => {
    const input = { ...CONTEST_INPUT, pageIndex: 0 };
    const { ranking } = await callInMarch(handleGetTeamRanking, residents.mika, input);
    expect(ranking.rows).toMatchObject([
      { label: 'Haru', avgSteps: 300 },
      { label: 'Mika', avgSteps: 100 },
    ]);
  });

  it.each([
    ['mika', { participation: 'member', ownRank: { rank: 1 }, teamCount: 2 }],
    ['sho', { participation: 'member', ownRank: { rank: 2, nextHigher: { avgSteps: 200 } } }],
    ['newcomer', { participation: 'joinedLate', ownRank: { rank: 1 } }],
    ['aya', { participation: 'dropped', ownRank: null, teamSize: 1 }],
  ])('gives %s the status %j', async (name, expectedStatus) => {
    const { status } = await callInMarch(handleGetContest, residents[name]);
    expect(status).toMatchObject(expectedStatus);
  });

  it('gives staff a final result with every entry', async () => {
    expect(await readContestResults(setContextTime(residents.haru, MARCH), 'autumn')).toMatchObject(
      {
        isFinal: true,
        teams: [
          { name: 'Office', status: 'ranked', rank: 1, avgSteps: 200, memberCount: 2 },
          { name: 'Club', status: 'ranked', rank: 2, avgSteps: 100, memberCount: 2 },
          { name: 'Pair', status: 'dropped', rank: null, avgSteps: null, memberCount: 1 },
        ],
      },
    );
  });
});
