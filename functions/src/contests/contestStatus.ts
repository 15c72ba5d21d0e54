import type { ContestInput, GetContestResult } from '../../../src/domain/api/contests';
import { isTeamSizeAllowed, type Contest } from '../../../src/domain/contests/contest';
import type { ContestStatus, Participation } from '../../../src/domain/contests/contestStatus';
import { toDateKey } from '../../../src/domain/dates';
import { getContestRankingId } from '../../../src/domain/rankings/ranking';
import { readOwnRow } from '../rankings/getRanking';
import { findPublishedRanking } from '../rankings/rankingDocuments';
import type { OwnerContext } from '../runtime/callable';
import { findContest, findOwnTeam, getRoster, type TeamDocument } from './contestDocuments';

function getParticipation(contest: Contest, userId: string, team?: TeamDocument): Participation {
  if (team === undefined) return 'none';
  const memberIds = getRoster(contest, team);
  if (memberIds === undefined) return 'entered';
  if (!isTeamSizeAllowed(contest, memberIds.length)) return 'dropped';
  if (!memberIds.includes(userId)) return 'joinedLate';
  return team.rows?.some(({ targetId }) => targetId === userId) ? 'member' : 'excluded';
}

export async function readContestStatus(
  context: OwnerContext,
  contest: Contest,
): Promise<ContestStatus> {
  const hasStarted = toDateKey(context.now) >= contest.startDate;
  const [team, ranking] = await Promise.all([
    findOwnTeam(context, contest.id),
    hasStarted ? findPublishedRanking(context.firestore, getContestRankingId(contest.id)) : null,
  ]);
  return {
    contest,
    participation: getParticipation(contest, context.userId, team),
    teamSize: getRoster(contest, team)?.length ?? null,
    teamCount: ranking && ranking.rowCount,
    ownRank: ranking && (await readOwnRow(context, ranking, team?.groupId ?? null)).ownRank,
  };
}

export async function handleGetContest(
  context: OwnerContext,
  { contestId }: ContestInput,
): Promise<GetContestResult> {
  const contest = await findContest(context.firestore, contestId);
  return { status: contest === undefined ? null : await readContestStatus(context, contest) };
}
