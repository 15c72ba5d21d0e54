import {
  getNameReportsCollection,
  handleReportName,
} from '../../../functions/src/publicNames/reportName';
import { removeUserFromRankings } from '../../../functions/src/rankings/removeUserFromRankings';
import {
  createTestUsers,
  createIsolatedUser,
  createTestUser,
} from '../../support/account/testUsers';
import { createTestGroup } from '../../support/groups/testGroups';
import { publishRankingEntries } from '../../support/rankings/storedRankings';
import { expectRefusal } from '../../support/server/expectRefusal';

let reporter;
let target;

function reportUser(targetId) {
  return handleReportName(reporter, { scope: 'individual', targetId });
}

async function readReports() {
  const { docs } = await getNameReportsCollection(reporter.firestore).get();
  return docs.map((report) => report.data());
}

beforeEach(async () => {
  reporter = await createIsolatedUser({ id: 'reporter' });
  target = await createTestUser(reporter, { id: 'target', nickname: 'Reported' });
});

it('stores a report with the nickname', async () => {
  await reportUser('target');
  expect(await readReports()).toMatchObject([
    { scope: 'individual', targetId: 'target', name: 'Reported', reporterId: 'reporter' },
  ]);
});

it('stores one report when repeated', async () => {
  await reportUser('target');
  await reportUser('target');
  expect(await readReports()).toMatchObject([{ name: 'Reported' }]);
});

it('stores the name of a reported group', async () => {
  const { groupId } = await createTestGroup(target);
  await handleReportName(reporter, { scope: 'group', targetId: groupId });
  expect(await readReports()).toMatchObject([{ scope: 'group', name: 'Morning Walkers' }]);
});

it.each([
  ['Former', 'Former'],
  ['Forged', 'Reported'],
])('with the label %p, while a ranking shows Former, stores %p', async (label, expectedName) => {
  await publishRankingEntries(reporter, [{ targetId: 'target', label: 'Former', avgSteps: 1 }]);
  await handleReportName(reporter, { scope: 'individual', targetId: 'target', label });
  expect(await readReports()).toMatchObject([{ name: expectedName }]);
});

it('ignores an unknown targetId', async () => {
  await reportUser('unknown');
  expect(await readReports()).toEqual([]);
});

it('refuses report 11 within an hour', async () => {
  for (const { userId } of await createTestUsers(reporter, 10)) await reportUser(userId);
  await expectRefusal(reportUser('target'), 'rate_limited');
});

it.each(['reporter', 'target'])('deletes the report with the account of its %s', async (userId) => {
  await reportUser('target');
  await removeUserFromRankings(reporter, userId);
  expect(await readReports()).toEqual([]);
});
