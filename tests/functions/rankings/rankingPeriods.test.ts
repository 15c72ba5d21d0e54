import { Timestamp } from 'firebase-admin/firestore';
import { getPagesCollection } from '../../../functions/src/rankings/rankingDocuments';
import { createIsolatedUser, createTestUser } from '../../support/account/testUsers';
import { computeRankingsAt, listStreamedIds } from '../../support/rankings/rankingRuns';
import { readAverages, readRanking } from '../../support/rankings/storedRankings';
import { setContextTime } from '../../support/server/contexts';
import { syncSteps } from '../../support/steps/syncSteps';

const WEEK_ID = 'individual_week_2027-01-04';

let resident;

function syncStepsAt(dateTime, stepsByDate) {
  return syncSteps(setContextTime(resident, dateTime), stepsByDate);
}

beforeEach(async () => {
  resident = await createIsolatedUser({ id: 'active', createdAt: Timestamp.fromMillis(0) });
});

describe('with 7,000 steps on Sunday 10 January', () => {
  beforeEach(async () => {
    await syncStepsAt('2027-01-10T23:00', { '2027-01-10': 7000 });
    await computeRankingsAt(resident, '2027-01-10T23:59:59');
  });

  it('Sunday belongs to the week that began on Monday', async () => {
    expect(await readAverages(resident, WEEK_ID)).toEqual([1000]);
  });

  it('Monday 00:00 starts an empty week', async () => {
    await computeRankingsAt(resident, '2027-01-11T00:00');
    expect(await readAverages(resident, 'individual_week_2027-01-11')).toEqual([]);
  });

  it.each([
    ['is recomputed by the first run of Monday', '2027-01-10T23:59:59', '2027-01-11T00:00', 2000],
    ['is not recomputed twice in a day', '2027-01-11T00:00', '2027-01-11T23:00', 1000],
    ['is recomputed on day 7', '2027-01-16T00:00', '2027-01-17T00:00', 2000],
  ])('the ended week %s', async (_, previousRunTime, runTime, expectedAverage) => {
    await computeRankingsAt(resident, previousRunTime);
    await syncStepsAt(runTime, { '2027-01-09': 7000 });
    await computeRankingsAt(resident, runTime);
    expect(await readAverages(resident, WEEK_ID)).toEqual([expectedAverage]);
  });

  it('the ranking is deleted two weeks after it began', async () => {
    await computeRankingsAt(resident, '2027-01-18T00:00');
    expect(await readRanking(resident, WEEK_ID)).toBeUndefined();
  });

  it('the pages are deleted two weeks after it began', async () => {
    await computeRankingsAt(resident, '2027-01-18T00:00');
    expect((await getPagesCollection(resident.firestore, WEEK_ID).get()).size).toBe(0);
  });
});

it('does not recompute the previous month after day 7', async () => {
  await syncStepsAt('2027-01-07T00:00', { '2026-12-30': 31_000 });
  await computeRankingsAt(resident, '2027-01-07T00:00');
  await syncStepsAt('2027-01-08T00:00', { '2026-12-31': 31_000 });
  await computeRankingsAt(resident, '2027-01-08T00:00');
  expect(await readAverages(resident, 'individual_month_2026-12-01')).toEqual([1000]);
});

it.each([
  ['individual_week_2026-12-28', 6500],
  ['individual_month_2026-12-01', 1000],
  ['individual_month_2027-01-01', 4000],
])('in a week across two months, %s has an average of %i', async (rankingId, expectedAverage) => {
  await syncStepsAt('2027-01-02T12:00', { '2026-12-31': 31_000, '2027-01-01': 8000 });
  await computeRankingsAt(resident, '2027-01-02T13:00');
  expect(await readAverages(resident, rankingId)).toEqual([expectedAverage]);
});

it('reads each resident who synced in a due period once, and no other', async () => {
  await syncStepsAt('2027-01-01T12:00', {});
  await createTestUser(resident, { lastActiveDate: '2026-12-31' });
  await computeRankingsAt(resident, '2027-01-08T00:00');
  expect(await listStreamedIds(resident)).toEqual(['active']);
});
