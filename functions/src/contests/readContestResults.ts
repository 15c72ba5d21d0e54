import { isTeamSizeAllowed, type Contest } from '../../../src/domain/contests/contest';
import { toDateKey, type EpochMs } from '../../../src/domain/dates';
import { getLastUploadDate } from '../../../src/domain/periods';
import { getPublicName } from '../../../src/domain/publicNames/publicNames';
import { getContestRankingId, type RankingRow } from '../../../src/domain/rankings/ranking';
import { getGroupRef } from '../groups/groupDocuments';
import { getDeletedGroupsCollection } from '../groups/groupHistory';
import {
  findPublishedRanking,
  getPagesCollection,
  type PublishedRanking,
} from '../rankings/rankingDocuments';
import type { ServerContext } from '../runtime/serverContext';
import { listDueContests } from './computeContests';
import { findContest, readTeams, type TeamDocument } from './contestDocuments';

interface TeamResult {
  groupId: string;
  /** Null when the name is not public. */
  name: string | null;
  status: 'entered' | 'ranked' | 'dropped' | 'excluded';
  rank: number | null;
  avgSteps: number | null;
  /** At the start of the contest. Before the start, the group's current size. */
  memberCount: number;
}

interface ContestResults {
  contest: Contest;
  isFinal: boolean;
  computedAt: EpochMs | null;
  /** In rank order, followed by the teams without a rank. */
  teams: TeamResult[];
}

async function readAllRows(
  { firestore }: ServerContext,
  { id, runId }: PublishedRanking,
): Promise<RankingRow[]> {
  const { docs } = await getPagesCollection(firestore, id).where('runId', '==', runId).get();
  return docs.flatMap((page) => page.data().rows);
}

async function readUnrankedTeam(
  { firestore }: ServerContext,
  contest: Contest,
  { groupId, memberIds }: TeamDocument,
): Promise<TeamResult> {
  const group = (await getGroupRef(firestore, groupId).get()).data();
  const namedGroup =
    group ?? (await getDeletedGroupsCollection(firestore).doc(groupId).get()).data();
  const name = namedGroup ? getPublicName(namedGroup.name, namedGroup) : null;
  const team = { groupId, name, rank: null, avgSteps: null };
  if (memberIds === undefined) {
    return { ...team, status: 'entered', memberCount: group?.memberCount ?? 0 };
  }
  const status = isTeamSizeAllowed(contest, memberIds.length) ? 'excluded' : 'dropped';
  return { ...team, status, memberCount: memberIds.length };
}

/** Returns every team that entered. Returns null when `contestId` matches no valid contest. */
export async function readContestResults(
  context: ServerContext,
  contestId: string,
): Promise<ContestResults | null> {
  const { firestore, now } = context;
  const contest = await findContest(firestore, contestId);
  if (contest === undefined) return null;

  const ranking = await findPublishedRanking(firestore, getContestRankingId(contestId));
  const rows = ranking === null ? [] : await readAllRows(context, ranking);
  const rowsByGroupId = new Map(rows.map((row) => [row.targetId, row]));
  const reads = (await readTeams(firestore, contestId)).map(async (team): Promise<TeamResult> => {
    const { groupId, memberIds = [] } = team;
    const row = rowsByGroupId.get(groupId);
    if (row === undefined) return readUnrankedTeam(context, contest, team);
    const { label: name, rank, avgSteps } = row;
    return { groupId, name, status: 'ranked', rank, avgSteps, memberCount: memberIds.length };
  });
  const getSortKey = ({ rank }: TeamResult): number => rank ?? rows.length + 1;
  const teams = (await Promise.all(reads)).sort(
    (first, second) => getSortKey(first) - getSortKey(second),
  );

  const dueContests = await listDueContests(context, ranking === null ? [] : [ranking]);
  const isFinal =
    toDateKey(now) > getLastUploadDate(contest) && !dueContests.some(({ id }) => id === contestId);
  return { contest, isFinal, computedAt: ranking?.computedAt.toMillis() ?? null, teams };
}
