import { handleCreateGroup } from '../../functions/src/groups/createGroup';
import { getGroupRef } from '../../functions/src/groups/groupDocuments';
import { handleJoinGroup } from '../../functions/src/groups/joinGroup';
import { handleAwardPoints } from '../../functions/src/points/awardPoints';
import {
  getPagesCollection,
  getRankingsCollection,
} from '../../functions/src/rankings/rankingDocuments';
import { createTestUser, parseJapanTime, storeDailySteps } from './backend';

/** Returns a copy of `context` at `dateTime` in Japan time. */
export function setContextTime<Context>(context: Context, dateTime: string): Context {
  return { ...context, now: parseJapanTime(dateTime) };
}

/** Uploads and settles days as a phone's sync does. */
export async function syncSteps(resident, stepsByDate: Record<string, number>, source?) {
  for (const [date, steps] of Object.entries(stepsByDate)) {
    await storeDailySteps(resident, date, steps, source);
  }
  await handleAwardPoints(resident, { dates: Object.keys(stepsByDate) });
}

export async function createSyncedUser(context, stepsByDate = {}, fields = {}) {
  const resident = await createTestUser(context, fields);
  await syncSteps(resident, stepsByDate);
  return resident;
}

/** `members` join in order, one millisecond apart. */
export async function createTestGroup(owner, members = [], name = 'Morning Walkers') {
  const group = await handleCreateGroup(owner, { name });
  for (const [index, member] of members.entries()) {
    await handleJoinGroup({ ...member, now: owner.now + index + 1 }, group);
  }
  return group;
}

export function createTestUsers(context, userCount: number, fields = {}) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser(context, fields)));
}

export async function readGroup({ firestore }, groupId: string) {
  return (await getGroupRef(firestore, groupId).get()).data();
}

export async function readRanking({ firestore }, rankingId: string) {
  return (await getRankingsCollection(firestore).doc(rankingId).get()).data();
}

export async function readPublishedRows(context, rankingId: string) {
  const { runId } = await readRanking(context, rankingId);
  const pages = getPagesCollection(context.firestore, rankingId);
  const { docs } = await pages.where('runId', '==', runId).get();
  return docs
    .map((page) => page.data())
    .sort((first, second) => first.pageIndex - second.pageIndex)
    .flatMap(({ rows }) => rows);
}
