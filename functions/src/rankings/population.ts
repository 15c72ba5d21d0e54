import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { DateKey } from '../../../src/domain/dates';
import { MIN_RANKED_MEMBER_COUNT, type Group } from '../../../src/domain/groups/group';
import { municipalitySchema, type Municipality } from '../../../src/domain/municipality';
import { getPublicNickname } from '../../../src/domain/publicNames/publicNames';
import { getMunicipalitiesCollection, getUsersCollection } from '../firestore/collections';
import { parseStaffSnapshots } from '../firestore/parseStaffSnapshots';
import type { UserDocument } from '../firestore/userDocument';
import { getGroupsCollection } from '../groups/groupDocuments';

const RESIDENT_FIELDS = ['birthYear', 'sex', 'municipalityId', 'groupId', 'stepTotals'] as const;
const NAME_FIELDS = ['nickname', 'isAnonymous', 'isNameHidden'] as const;

export interface Resident extends Pick<UserDocument, (typeof RESIDENT_FIELDS)[number]> {
  id: string;
  label: string | null;
}

/** Everything that one run ranks. */
export interface Population {
  residents: Resident[];
  groups: Group[];
  municipalities: Municipality[];
}

/** Streams one query, so the residents are a consistent snapshot and no raw document is retained. */
async function readResidents(firestore: Firestore, activeSince: DateKey): Promise<Resident[]> {
  const stream = getUsersCollection(firestore)
    .where('lastActiveDate', '>=', activeSince)
    // The SDK resumes an interrupted stream from the last document's `lastActiveDate`.
    .select(...RESIDENT_FIELDS, ...NAME_FIELDS, 'deleted', 'lastActiveDate')
    .stream() as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot<UserDocument>>;

  const residents: Resident[] = [];
  for await (const snapshot of stream) {
    const user = snapshot.data();
    if (user.deleted) continue;
    const { birthYear, sex, municipalityId, groupId, stepTotals } = user;
    const label = getPublicNickname(user);
    residents.push({ id: snapshot.id, label, birthYear, sex, municipalityId, groupId, stepTotals });
  }
  return residents;
}

async function readRankedGroups(firestore: Firestore): Promise<Group[]> {
  const query = getGroupsCollection(firestore).where('memberCount', '>=', MIN_RANKED_MEMBER_COUNT);
  return (await query.get()).docs.map((document) => document.data());
}

async function readMunicipalities(firestore: Firestore): Promise<Municipality[]> {
  const { docs } = await getMunicipalitiesCollection(firestore).get();
  return parseStaffSnapshots('municipalities', docs, municipalitySchema);
}

export async function readPopulation(
  firestore: Firestore,
  activeSince: DateKey,
): Promise<Population> {
  const [residents, groups, municipalities] = await Promise.all([
    readResidents(firestore, activeSince),
    readRankedGroups(firestore),
    readMunicipalities(firestore),
  ]);
  return { residents, groups, municipalities };
}
