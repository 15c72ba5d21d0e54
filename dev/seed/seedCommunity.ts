import { getUserRef } from '../../functions/src/firestore/collections';
import { writeInBatches } from '../../functions/src/firestore/writeInBatches';
import { handleComputeRankings } from '../../functions/src/rankings/computeRankings';
import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { groupNames } from './communityNames.json';
import { generateResident } from './generateResident';
import { seedContests } from './seedContests';
import { seedGroup } from './seedGroup';
import { DEMO_JOIN_CODE, DEMO_RESIDENT_ID } from './testLogins';

const UNGROUPED_RESIDENT_COUNT = 160;
const MAX_GROUP_SIZE = 11;
const DEMO_GROUP = { ownerUserId: DEMO_RESIDENT_ID, joinCode: DEMO_JOIN_CODE };
/** A member of the demo group who is listed as "not sent yet". */
const UNSYNCED_MEMBER_ID = 'member-0-10';

export function listResidentIds(prefix: string, residentCount: number): string[] {
  return Array.from({ length: residentCount }, (_, index) => `${prefix}-${index}`);
}

export function seedUngroupedResidents(
  { firestore, now }: ServerContext,
  residentIds: string[],
): Promise<void> {
  return writeInBatches(firestore, residentIds, (batch, id) =>
    batch.set(getUserRef(firestore, id), generateResident(id, now)),
  );
}

/** Adds residents, groups of 2 to 12 members and contests, and publishes the first rankings. */
export async function seedCommunity(context: ServerContext): Promise<void> {
  await seedUngroupedResidents(context, listResidentIds('resident', UNGROUPED_RESIDENT_COUNT));
  const groupIds: string[] = [];
  for (const [index, name] of groupNames.entries()) {
    const residentCount = MAX_GROUP_SIZE - (index % (MAX_GROUP_SIZE - 1));
    const residentIds = listResidentIds(`member-${index}`, residentCount);
    const group = await seedGroup(context, { name, residentIds, ...(index === 0 && DEMO_GROUP) });
    groupIds.push(group.id);
  }
  await getUserRef(context.firestore, UNSYNCED_MEMBER_ID).update({
    stepTotals: {},
    rankedStepsByDate: {},
  });
  await seedContests(context, groupIds);
  await handleComputeRankings(context);
}
