import { getYear, type DateKey } from '../../../src/domain/dates';
import { MIN_RANKED_MEMBER_COUNT } from '../../../src/domain/groups/group';
import { countElapsedDays, getPeriodKey, type Period } from '../../../src/domain/periods';
import {
  getCohort,
  getCohortKey,
  MIN_COHORT_SIZE,
  type CohortAverages,
} from '../../../src/domain/rankings/cohorts';
import {
  calculateAverageSteps,
  rankEntries,
  type RankedEntry,
  type RankingEntry,
} from '../../../src/domain/rankings/rankEntries';
import type { PeriodRankingKey, RankingScope } from '../../../src/domain/rankings/ranking';
import type { Population, RankedGroup, Resident } from './population';

interface CalculatedRanking {
  rows: RankedEntry[];
  cohortAverages: CohortAverages;
}

interface StepSum {
  totalSteps: number;
  residentCount: number;
}

type EntryLister = (population: Population, periodKey: string, dayCount: number) => RankingEntry[];

/** Counts only residents who have a total, even of 0, for `periodKey`. */
function sumStepsBy<Key>(
  residents: Resident[],
  periodKey: string,
  getKey: (resident: Resident) => Key,
): Map<Key, StepSum> {
  const sums = new Map<Key, StepSum>();
  for (const resident of residents) {
    const steps = resident.stepTotals[periodKey];
    if (steps === undefined) continue;
    const key = getKey(resident);
    const { totalSteps = 0, residentCount = 0 } = sums.get(key) ?? {};
    sums.set(key, { totalSteps: totalSteps + steps, residentCount: residentCount + 1 });
  }
  return sums;
}

function selectResidentsWithSteps(residents: Resident[], periodKey: string): Resident[] {
  return residents.filter(({ stepTotals }) => (stepTotals[periodKey] ?? 0) > 0);
}

const listIndividualEntries: EntryLister = ({ residents }, periodKey, dayCount) =>
  selectResidentsWithSteps(residents, periodKey).map(({ id, label, stepTotals }) => ({
    targetId: id,
    label,
    avgSteps: calculateAverageSteps(stepTotals[periodKey] ?? 0, dayCount),
  }));

function isGroupListed({ isExcluded, memberCount, countedMemberCount }: RankedGroup): boolean {
  return !isExcluded && memberCount >= MIN_RANKED_MEMBER_COUNT && countedMemberCount > 0;
}

const listGroupEntries: EntryLister = ({ residents, groups }, periodKey, dayCount) => {
  const sums = sumStepsBy(residents, periodKey, ({ groupId }) => groupId);
  return groups.filter(isGroupListed).map(({ id, label, countedMemberCount }) => ({
    targetId: id,
    label,
    avgSteps: calculateAverageSteps(sums.get(id)?.totalSteps ?? 0, dayCount, countedMemberCount),
  }));
};

const listMunicipalityEntries: EntryLister = (population, periodKey, dayCount) => {
  const sums = sumStepsBy(population.residents, periodKey, ({ municipalityId }) => municipalityId);
  return population.municipalities.flatMap(({ id, name }) => {
    const sum = sums.get(id);
    if (sum === undefined) return [];
    const avgSteps = calculateAverageSteps(sum.totalSteps, dayCount, sum.residentCount);
    return { targetId: id, label: name, avgSteps };
  });
};

const ENTRY_LISTERS: Record<RankingScope, EntryLister> = {
  individual: listIndividualEntries,
  group: listGroupEntries,
  municipality: listMunicipalityEntries,
};

function calculateCohortAverages(
  residents: Resident[],
  month: Period,
  dayCount: number,
): CohortAverages {
  const periodKey = getPeriodKey(month);
  const year = getYear(month.startDate);
  const sums = sumStepsBy(selectResidentsWithSteps(residents, periodKey), periodKey, (resident) =>
    getCohortKey(getCohort(resident, year)),
  );

  const averages: CohortAverages = {};
  for (const [cohortKey, { totalSteps, residentCount }] of sums) {
    if (residentCount < MIN_COHORT_SIZE) continue;
    averages[cohortKey] = calculateAverageSteps(totalSteps, dayCount, residentCount);
  }
  return averages;
}

export function calculateRanking(
  population: Population,
  { scope, period }: PeriodRankingKey,
  today: DateKey,
): CalculatedRanking {
  const dayCount = countElapsedDays(period, today);
  const rows = rankEntries(ENTRY_LISTERS[scope](population, getPeriodKey(period), dayCount));
  if (scope !== 'individual' || period.type !== 'month') return { rows, cohortAverages: {} };
  return { rows, cohortAverages: calculateCohortAverages(population.residents, period, dayCount) };
}
