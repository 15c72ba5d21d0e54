import { getContestsCollection } from '../../../functions/src/contests/contestDocuments';
import {
  handleEnterContest,
  handleWithdrawFromContest,
} from '../../../functions/src/contests/contestEntry';
import { handleListContests } from '../../../functions/src/contests/listContests';
import { createTestUser, createTestUsers } from '../../support/account/testUsers';
import {
  CONTEST_INPUT,
  createContestContext,
  enterTestTeam,
} from '../../support/contests/contestRuns';
import { TEST_CONTEST } from '../../support/contests/testContest';
import { createTestGroup } from '../../support/groups/testGroups';
import { callAsOwner } from '../../support/server/callAsOwner';
import { setContextTime } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';

jest.mock('firebase-functions/logger');

let context;
let owner;
let member;

async function listStatuses(caller = member) {
  return (await callAsOwner(handleListContests, caller)).current;
}

beforeEach(async () => {
  context = await createContestContext();
  [owner, member] = (await enterTestTeam(context, 'Walkers', ['Haru', 'Mika'])).members;
});

describe.each([
  ['enterContest', handleEnterContest, 'entered'],
  ['withdrawFromContest', handleWithdrawFromContest, 'none'],
])('%s', (_, handler, expectedParticipation) => {
  it('can be repeated until the last minute before the start', async () => {
    await handler(owner, CONTEST_INPUT);
    await handler(setContextTime(owner, '2026-09-30T23:59'), CONTEST_INPUT);
    expect(await listStatuses()).toMatchObject([{ participation: expectedParticipation }]);
  });

  it('refuses a call at the start', async () => {
    const caller = setContextTime(owner, '2026-10-01T00:00');
    await expectRefusal(handler(caller, CONTEST_INPUT), 'entry_closed');
  });

  it('refuses an unknown contestId', async () => {
    await expectRefusal(handler(owner, { contestId: 'unknown' }), 'entry_closed');
  });

  it('refuses a member who is not the owner', async () => {
    await expectRefusal(handler(member, CONTEST_INPUT), 'not_group_owner');
  });

  it('refuses a resident without a group', async () => {
    await expectRefusal(handler(await createTestUser(context), CONTEST_INPUT), 'not_in_group');
  });
});

it.each([1, 4])('enterContest refuses a group of %i for teams of 2 to 3', async (memberCount) => {
  const [otherOwner, ...members] = await createTestUsers(context, memberCount);
  await createTestGroup(otherOwner, members);
  await expectRefusal(handleEnterContest(otherOwner, CONTEST_INPUT), 'invalid_team_size');
});

describe('listContests', () => {
  it('returns the contest, without unknown fields, to a resident without a group', async () => {
    await getContestsCollection(context.firestore).doc('autumn').update({ memo: 'internal' });
    expect(await listStatuses(await createTestUser(context))).toEqual([
      {
        contest: TEST_CONTEST,
        participation: 'none',
        teamSize: null,
        teamCount: null,
        ownRank: null,
      },
    ]);
  });

  it.each([
    [{}, 2],
    [{ dailyStepCap: '1万' }, 1],
  ])('after staff add a contest with %j, returns %i at once', async (fields, expectedCount) => {
    await listStatuses();
    await getContestsCollection(context.firestore).add({ ...TEST_CONTEST, ...fields });
    expect(await listStatuses()).toHaveLength(expectedCount);
  });
});
