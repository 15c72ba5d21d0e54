import { Query } from 'firebase-admin/firestore';
import { handleAwardPoints } from '../../../functions/src/points/awardPoints';
import { handleSetAnonymity } from '../../../functions/src/publicNames/setAnonymity';
import { handleGetRanking } from '../../../functions/src/rankings/getRanking';
import { findCachedRank } from '../../../functions/src/rankings/rankOverview';
import { createIsolatedUser, createTestUser } from '../../support/account/testUsers';
import { createRankedEntries, publishRankingEntries } from '../../support/rankings/storedRankings';
import { callAsOwner } from '../../support/server/callAsOwner';
import { callFunction, createIdToken } from '../../support/server/callFunction';
import { setContextTime } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';

const RANKING_ID = 'individual_week_2027-01-04';

let resident;

async function getRanking(pageIndex, caller = resident, rankingId = RANKING_ID) {
  return (await callAsOwner(handleGetRanking, caller, { rankingId, pageIndex })).ranking;
}

beforeEach(async () => {
  resident = await createIsolatedUser({ id: 'walker-201' });
  await publishRankingEntries(resident, createRankedEntries(240));
});

afterEach(() => jest.restoreAllMocks());

it('refuses a caller who has signed in without creating an account', async () => {
  const input = { rankingId: RANKING_ID, pageIndex: 0 };
  const call = callFunction('getRanking', input, await createIdToken('without-account'));
  await expectRefusal(call, 'session_revoked');
});

it('returns null for a ranking that has not been computed', async () => {
  expect(await getRanking(0, resident, 'group_week_2027-01-04')).toBeNull();
});

it.each([
  [0, [1, 25]],
  [4, [101, 125]],
  [9, [226, 240]],
  [10, [undefined, undefined]],
  [null, [197, 205]],
])('pageIndex %p returns the ranks from and to %j', async (pageIndex, expectedRanks) => {
  const { rows } = await getRanking(pageIndex);
  expect([rows[0]?.rank, rows.at(-1)?.rank]).toEqual(expectedRanks);
});

it('returns the own row and the next rank with the first page', async () => {
  expect((await getRanking(0)).ownRank).toEqual({
    targetId: 'walker-201',
    label: 'Walker 201',
    rank: 201,
    avgSteps: 17_600,
    nextHigher: { rank: 200, avgSteps: 17_612 },
  });
});

it('returns no nearby rows to a caller without a row', async () => {
  const caller = await createTestUser(resident);
  expect(await getRanking(null, caller)).toMatchObject({ rows: [], ownRank: null });
});

it('returns every municipality in the first page', async () => {
  await publishRankingEntries(resident, createRankedEntries(179), { scope: 'municipality' });
  expect((await getRanking(0, resident, 'municipality_week_2027-01-04')).rows).toHaveLength(179);
});

describe('after the resident of a cached row becomes anonymous', () => {
  let leader;

  beforeEach(async () => {
    leader = await createTestUser(resident, { id: 'walker-1' });
    await getRanking(0);
    await handleSetAnonymity(leader, { isAnonymous: true });
  });

  it('another caller gets the row without a name or id', async () => {
    const [row] = (await getRanking(0)).rows;
    expect(row).toEqual({ targetId: null, label: null, rank: 1, avgSteps: 20_000 });
  });

  it('the resident still gets their own id', async () => {
    const [row] = (await getRanking(0, leader)).rows;
    expect(row).toMatchObject({ targetId: 'walker-1', label: null });
  });
});

describe("Home's rank", () => {
  it('comes with the sync reply', async () => {
    const { overview } = await handleAwardPoints(resident, { dates: [] });
    expect(overview.weekRanks).toEqual({
      '2027-01-04': { rank: 201, rowCount: 240 },
      '2026-12-28': null,
    });
  });

  it('costs no query for a resident on a page that has been read', async () => {
    await findCachedRank(resident, RANKING_ID, 'walker-201');
    const runQuery = jest.spyOn(Query.prototype, 'get');
    await findCachedRank(resident, RANKING_ID, 'walker-240');
    expect(runQuery).not.toHaveBeenCalled();
  });

  it('follows a new run within a minute', async () => {
    await findCachedRank(resident, RANKING_ID, 'walker-201');
    const context = setContextTime(resident, '2027-01-08T12:01');
    await publishRankingEntries(context, createRankedEntries(240).slice(100));
    const position = await findCachedRank(context, RANKING_ID, 'walker-201');
    expect(position).toEqual({ rank: 101, rowCount: 140 });
  });
});
