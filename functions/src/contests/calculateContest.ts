import { isTeamSizeAllowed, type Contest } from '../../../src/domain/contests/contest';
import type { DateKey } from '../../../src/domain/dates';
import { countElapsedDays } from '../../../src/domain/periods';
import {
  calculateAverageSteps,
  rankEntries,
  type RankedEntry,
  type RankingEntry,
} from '../../../src/domain/rankings/rankEntries';
import { getContestRankingId } from '../../../src/domain/rankings/ranking';
import { listCountedMemberIds, type Population } from '../rankings/population';
import type { Rosters } from '../rankings/rosters';

interface CalculatedContest {
  /** One row per team. Omits a team that is dropped for its size, excluded or without members. */
  rows: RankedEntry[];
  memberRowsByGroupId: Map<string, RankedEntry[]>;
}

/** `rosters` holds only the groups that entered. */
export function calculateContest(
  contest: Contest,
  rosters: Rosters,
  population: Population,
  today: DateKey,
): CalculatedContest {
  const dayCount = countElapsedDays(contest, today);
  const totalKey = getContestRankingId(contest.id);
  const entrantIds = new Set([...rosters.values()].flat());
  const entrants = population.residents.filter(({ id }) => entrantIds.has(id));
  const stepsByUserId = new Map(entrants.map(({ id, stepTotals }) => [id, stepTotals[totalKey]]));
  const getSteps = (userId: string): number => stepsByUserId.get(userId) ?? 0;

  const entries: RankingEntry[] = [];
  const memberRowsByGroupId = new Map<string, RankedEntry[]>();
  for (const { id: groupId, label, isExcluded } of population.groups) {
    const roster = rosters.get(groupId) ?? [];
    const memberIds = listCountedMemberIds(population, roster);
    if (isExcluded || !isTeamSizeAllowed(contest, roster.length) || memberIds.length === 0) {
      continue;
    }

    const totalSteps = memberIds.reduce((sum, userId) => sum + getSteps(userId), 0);
    const avgSteps = calculateAverageSteps(totalSteps, dayCount, memberIds.length);
    entries.push({ targetId: groupId, label, avgSteps });
    const memberEntries = memberIds.map((userId) => ({
      targetId: userId,
      label: null,
      avgSteps: calculateAverageSteps(getSteps(userId), dayCount),
    }));
    memberRowsByGroupId.set(groupId, rankEntries(memberEntries));
  }
  return { rows: rankEntries(entries), memberRowsByGroupId };
}
