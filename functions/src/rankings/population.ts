import type { Profile } from '../../../src/domain/account/profile';
import { getNextDayStart, type EpochMs } from '../../../src/domain/dates';
import type { Municipality } from '../../../src/domain/municipality';
import { getPeriodKey, type Period, type StepTotals } from '../../../src/domain/periods';
import type { Rosters } from './rosters';

export interface Resident extends Pick<Profile, 'birthYear' | 'sex' | 'municipalityId'> {
  id: string;
  label: string | null;
  groupId: string | null;
  createdAt: EpochMs;
  /** Also holds the capped total of each contest, by its ranking id. */
  stepTotals: StepTotals;
  /** By period key. Present only for a resident who has moved since a period ended. */
  municipalityIdsByPeriod?: Record<string, string>;
}

export interface RankedGroup {
  id: string;
  label: string | null;
  isExcluded: boolean;
  /** Decides whether the group is listed. */
  memberCount: number;
  /** The divisor of its average: `memberCount` without the excluded and deleted members. */
  countedMemberCount: number;
}

/** The input of one run. */
export interface Population {
  /** Omits excluded residents, and those who have not synced in a due period or contest. */
  residents: Resident[];
  excludedUserIds: Set<string>;
  groups: RankedGroup[];
  municipalities: Municipality[];
}

export function listCountedMemberIds(
  { excludedUserIds }: Population,
  memberIds: (string | null)[],
): string[] {
  return memberIds.filter((id) => id !== null).filter((id) => !excludedUserIds.has(id));
}

/** Returns the accounts, groups and municipalities as they were when `period` ended. */
export function getPopulationAtEnd(
  population: Population,
  period: Period,
  rosters: Rosters,
): Population {
  const endedAt = getNextDayStart(period.endDate);
  const periodKey = getPeriodKey(period);
  const groupIdsByUserId = new Map<string | null, string>();
  rosters.forEach((roster, groupId) => roster.forEach((id) => groupIdsByUserId.set(id, groupId)));

  const residents = population.residents
    .filter(({ createdAt }) => createdAt < endedAt)
    .map((resident) => {
      const groupId = groupIdsByUserId.get(resident.id) ?? null;
      const municipalityId =
        resident.municipalityIdsByPeriod?.[periodKey] ?? resident.municipalityId;
      // Sharing the unchanged objects keeps a second copy of the population out of memory.
      const isChanged = groupId !== resident.groupId || municipalityId !== resident.municipalityId;
      return isChanged ? { ...resident, groupId, municipalityId } : resident;
    });
  const groups = population.groups.map((group) => {
    const roster = rosters.get(group.id) ?? [];
    const countedMemberCount = listCountedMemberIds(population, roster).length;
    return { ...group, memberCount: roster.length, countedMemberCount };
  });
  return { ...population, residents, groups };
}
