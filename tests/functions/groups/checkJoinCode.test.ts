import { handleCheckJoinCode } from '../../../functions/src/groups/checkJoinCode';
import { getGroupRef } from '../../../functions/src/groups/groupDocuments';
import { createIsolatedUser, createTestUser } from '../../support/account/testUsers';
import { createTestGroup } from '../../support/groups/testGroups';
import { expectRefusal } from '../../support/server/expectRefusal';

let resident;
let group;

beforeEach(async () => {
  resident = await createIsolatedUser();
  group = await createTestGroup(await createTestUser(resident));
});

it('returns only the name for a lower-case code', async () => {
  const result = await handleCheckJoinCode(resident, { joinCode: group.joinCode.toLowerCase() });
  expect(result).toEqual({ name: 'Morning Walkers' });
});

it('refuses a group with 2,000 members', async () => {
  await getGroupRef(resident.firestore, group.groupId).update({ memberCount: 2000 });
  await expectRefusal(handleCheckJoinCode(resident, group), 'group_full');
});

it('refuses a correct code after 10 wrong ones', async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    await expectRefusal(handleCheckJoinCode(resident, { joinCode: '00000000' }), 'invalid_code');
  }
  await expectRefusal(handleCheckJoinCode(resident, group), 'rate_limited');
});
