import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import { CONTEST_HISTORY_DAY_COUNT, type Contest } from '../../../src/domain/contests/contest';
import { getDayStart, getTrailingRange, HOUR_MS, toDateKey } from '../../../src/domain/dates';
import { getLastUploadDate } from '../../../src/domain/periods';
import { getContestRankingId } from '../../../src/domain/rankings/ranking';
import { writeInBatches } from '../firestore/writeInBatches';
import type { Population } from '../rankings/population';
import { stageRanking, type StagedRanking } from '../rankings/publishRanking';
import type { PublishedRanking } from '../rankings/rankingDocuments';
import { readRosters, type Rosters } from '../rankings/rosters';
import type { ServerContext } from '../runtime/serverContext';
import { calculateContest } from './calculateContest';
import {
  getContestsCollection,
  getRoster,
  getTeamsCollection,
  readContests,
  readTeams,
  type TeamDocument,
} from './contestDocuments';

/**
 * A contest is due from its start to the run at the midnight that ends its last upload date. It
 * stays due if no run succeeded on that date, for as long as its daily counts are kept.
 */
export async function listDueContests(
  { firestore, now }: ServerContext,
  rankings: PublishedRanking[],
): Promise<Contest[]> {
  const { startDate, endDate } = getTrailingRange(toDateKey(now), CONTEST_HISTORY_DAY_COUNT);
  const query = getContestsCollection(firestore)
    .where('startDate', '>=', startDate)
    .where('startDate', '<=', endDate);

  return (await readContests(query)).filter((contest) => {
    const lastUploadDate = getLastUploadDate(contest);
    const ranking = rankings.find(({ id }) => id === getContestRankingId(contest.id));
    if (ranking === undefined || toDateKey(now - HOUR_MS) <= lastUploadDate) return true;
    return toDateKey(ranking.computedAt.toMillis()) < lastUploadDate;
  });
}

/** Only the first run reads the groups' members. Later runs take them from the team documents. */
async function readTeamRosters(
  firestore: Firestore,
  contest: Contest,
  teams: TeamDocument[],
): Promise<Rosters> {
  const isFixed = teams.every((team) => getRoster(contest, team) !== undefined);
  const rosters = isFixed ? null : await readRosters(firestore, getDayStart(contest.startDate));
  return new Map(
    teams.map((team) => [
      team.groupId,
      getRoster(contest, team) ?? rosters?.get(team.groupId) ?? [],
    ]),
  );
}

/** Stores the members' averages of each team that changed, and stages the ranking of the teams. */
export async function stageContest(
  context: ServerContext,
  contest: Contest,
  population: Population,
): Promise<StagedRanking> {
  const { firestore, now } = context;
  const teams = await readTeams(firestore, contest.id);
  const rosters = await readTeamRosters(firestore, contest, teams);
  const result = calculateContest(contest, rosters, population, toDateKey(now));

  const changedTeams = teams
    .map((team) => ({
      ...team,
      rosterDate: contest.startDate,
      memberIds: rosters.get(team.groupId),
      rows: result.memberRowsByGroupId.get(team.groupId) ?? [],
    }))
    .filter((team, index) => !isDeepStrictEqual(team, teams[index]));
  const collection = getTeamsCollection(firestore, contest.id);
  await writeInBatches(firestore, changedTeams, (batch, team) =>
    batch.set(collection.doc(team.groupId), team),
  );

  const ranking = { rows: result.rows, cohortAverages: {}, contestId: contest.id };
  return stageRanking(context, { scope: 'group', contestId: contest.id }, ranking);
}
