import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { sumCappedSteps, type Contest } from '../../../src/domain/contests/contest';
import { getDayStart, listDates, type DateKey } from '../../../src/domain/dates';
import { municipalitySchema, type Municipality } from '../../../src/domain/municipality';
import { getPeriodKey, type Period } from '../../../src/domain/periods';
import { getPublicName, getPublicNickname } from '../../../src/domain/publicNames/publicNames';
import { getContestRankingId } from '../../../src/domain/rankings/ranking';
import { getMunicipalitiesCollection, getUsersCollection } from '../firestore/collections';
import { parseStaffSnapshots } from '../firestore/parseStaffSnapshots';
import { streamDocuments } from '../firestore/streamDocuments';
import type { UserDocument } from '../firestore/userDocument';
import { getGroupsCollection } from '../groups/groupDocuments';
import { getDeletedGroupsCollection } from '../groups/groupHistory';
import type { Exclusions } from './exclusions';
import type { Population, RankedGroup, Resident } from './population';

const RESIDENT_FIELDS: (keyof UserDocument)[] = [
  // `snapshot.id` is a slice that retains the whole document path, 96 bytes more per resident.
  'id',
  'nickname',
  'isAnonymous',
  'isNameHidden',
  'birthYear',
  'sex',
  'municipalityId',
  'groupId',
  'createdAt',
  'stepTotals',
  'lastActiveDate',
  'deleted',
];

interface PopulationRequest {
  /** The earliest start date of the periods and contests to rank. */
  activeSince: DateKey;
  endedPeriods: Period[];
  contests: Contest[];
  exclusions: Exclusions;
}

function listResidentFields({ endedPeriods, contests }: PopulationRequest): (string | FieldPath)[] {
  const contestDates = [...new Set(contests.flatMap(listDates))];
  return [
    ...RESIDENT_FIELDS,
    ...endedPeriods.map((period) => new FieldPath('municipalityIdsByPeriod', getPeriodKey(period))),
    ...contestDates.map((date) => new FieldPath('rankedStepsByDate', date)),
  ];
}

/** Reduces the daily counts to one total per contest, so that they are not retained. */
function toResident(user: UserDocument, contests: Contest[]): Resident {
  const { id, birthYear, sex, municipalityId, groupId, stepTotals } = user;
  // A projection omits a map in which it matches no key.
  const { rankedStepsByDate = {}, municipalityIdsByPeriod = {} } = user;
  for (const contest of contests) {
    stepTotals[getContestRankingId(contest.id)] = sumCappedSteps(contest, rankedStepsByDate);
  }
  const hasMoved = Object.values(municipalityIdsByPeriod).some((past) => past !== municipalityId);
  return {
    id,
    label: getPublicNickname(user),
    birthYear,
    sex,
    municipalityId,
    groupId,
    createdAt: user.createdAt.toMillis(),
    stepTotals,
    municipalityIdsByPeriod: hasMoved ? municipalityIdsByPeriod : undefined,
  };
}

async function readResidents(
  firestore: Firestore,
  request: PopulationRequest,
): Promise<Resident[]> {
  const query = getUsersCollection(firestore).where('lastActiveDate', '>=', request.activeSince);
  const residents: Resident[] = [];
  for await (const snapshot of streamDocuments(query, listResidentFields(request))) {
    const user = snapshot.data();
    if (user.deleted || request.exclusions.groupIdsByUserId.has(user.id)) continue;
    residents.push(toResident(user, request.contests));
  }
  return residents;
}

/** Includes small and deleted groups, which can have a row in an ended period or a contest. */
async function readGroups(
  firestore: Firestore,
  { activeSince, exclusions }: PopulationRequest,
): Promise<RankedGroup[]> {
  const groups = await getGroupsCollection(firestore).get();
  const deletedGroups = await getDeletedGroupsCollection(firestore)
    .where('deletedAt', '>=', new Date(getDayStart(activeSince)))
    .get();
  const excludedMemberGroupIds = [...exclusions.groupIdsByUserId.values()];

  // A group that is deleted between the two queries is in the results of both.
  const groupsById = new Map<string, RankedGroup>();
  for (const snapshot of [...groups.docs, ...deletedGroups.docs]) {
    const { id } = snapshot;
    const group = { memberCount: 0, ...snapshot.data() };
    const excludedCount = excludedMemberGroupIds.filter((groupId) => groupId === id).length;
    groupsById.set(id, {
      id,
      label: getPublicName(group.name, group),
      isExcluded: group.isExcludedFromRankings === true,
      memberCount: group.memberCount,
      countedMemberCount: group.memberCount - excludedCount,
    });
  }
  return [...groupsById.values()];
}

async function readMunicipalities(firestore: Firestore): Promise<Municipality[]> {
  const { docs } = await getMunicipalitiesCollection(firestore).get();
  return parseStaffSnapshots('municipalities', docs, municipalitySchema);
}

export async function readPopulation(
  firestore: Firestore,
  request: PopulationRequest,
): Promise<Population> {
  const [residents, groups, municipalities] = await Promise.all([
    readResidents(firestore, request),
    readGroups(firestore, request),
    readMunicipalities(firestore),
  ]);
  const excludedUserIds = new Set(request.exclusions.groupIdsByUserId.keys());
  return { residents, excludedUserIds, groups, municipalities };
}
