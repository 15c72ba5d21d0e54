import { seedMunicipalities } from '../../../dev/seed/seedMunicipalities';
import { getUserRef } from '../../../functions/src/firestore/collections';
import { getDeparturesCollection } from '../../../functions/src/groups/groupHistory';
import { handleJoinGroup } from '../../../functions/src/groups/joinGroup';
import { handleLeaveGroup } from '../../../functions/src/groups/leaveGroup';
import { createTestUsers } from '../../support/account/testUsers';
import { createTestGroup } from '../../support/groups/testGroups';
import { computeRankingsAt } from '../../support/rankings/rankingRuns';
import { readPublishedRows } from '../../support/rankings/storedRankings';
import { createIsolatedContext, setContextTime } from '../../support/server/contexts';
import { createSyncedUser, syncSteps } from '../../support/steps/syncSteps';

let context;
let group;
/** The contexts of the group's members on the Monday after the week. The first has walked. */
let members;

/** No run precedes it, so the result cannot come from a snapshot that an earlier run took. */
async function computeLastWeekRows(scope) {
  await computeRankingsAt(context, '2027-01-11T10:00');
  return readPublishedRows(context, `${scope}_week_2027-01-04`);
}

beforeEach(async () => {
  context = createIsolatedContext();
  const owner = await createSyncedUser(context, { '2027-01-08': 21_000 });
  const others = await createTestUsers(context, 2);
  group = await createTestGroup(owner, others);
  members = [owner, ...others].map((member) => setContextTime(member, '2027-01-11T09:00'));
});

describe("last week's group ranking", () => {
  const expectedRows = [{ label: 'Morning Walkers', avgSteps: 1000 }];

  it('counts a member who has left since', async () => {
    await handleLeaveGroup(members[0]);
    expect(await computeLastWeekRows('group')).toMatchObject(expectedRows);
  });

  it('omits a member who has joined since', async () => {
    const resident = await createSyncedUser(context, { '2027-01-08': 50_000 });
    await handleJoinGroup(setContextTime(resident, '2027-01-11T00:00'), group);
    expect(await computeLastWeekRows('group')).toMatchObject(expectedRows);
  });

  it('lists a deleted group, and not the one that its members have created since', async () => {
    for (const member of members) await handleLeaveGroup(member);
    await createTestGroup(members[0], members.slice(1), 'Night Owls');
    expect(await computeLastWeekRows('group')).toMatchObject(expectedRows);
  });

  it('counts the late steps of a member who has left', async () => {
    await handleLeaveGroup(members[1]);
    await syncSteps(members[1], { '2027-01-10': 21_000 });
    expect(await computeLastWeekRows('group')).toMatchObject([{ avgSteps: 2000 }]);
  });
});

it('counts a resident who has moved since in their former municipality', async () => {
  await seedMunicipalities(context);
  await getUserRef(context.firestore, members[0].userId).update({ municipalityId: '35210' });
  await syncSteps(members[0], { '2027-01-10': 7000 });
  const rows = await computeLastWeekRows('municipality');
  expect(rows).toMatchObject([{ label: '萩市', avgSteps: 4000 }]);
});

it('deletes a departure after 106 days', async () => {
  await handleLeaveGroup(members[0]);
  await computeRankingsAt(context, '2027-04-27T10:00');
  expect((await getDeparturesCollection(context.firestore).get()).size).toBe(0);
});
