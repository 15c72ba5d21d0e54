import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import { getPagesCollection } from '../../../functions/src/rankings/rankingDocuments';
import { failRankingRun, interleaveRankingRun } from '../../support/rankings/rankingRuns';
import { readPublishedRows, readRanking } from '../../support/rankings/storedRankings';
import { setContextTime, createIsolatedContext } from '../../support/server/contexts';
import { createSyncedUser, syncSteps } from '../../support/steps/syncSteps';

const RANKING_ID = 'individual_week_2027-01-04';

let resident;
let firstRunId;

function getContextAt(time) {
  return setContextTime(resident, `2027-01-08T${time}`);
}

/** Returns the runId that is published afterwards. */
async function computeRankingsAt(time) {
  await handleComputeRankings(getContextAt(time));
  return (await readRanking(resident, RANKING_ID)).runId;
}

async function listStoredRunIds() {
  const { docs } = await getPagesCollection(resident.firestore, RANKING_ID).get();
  return docs.map((page) => page.data().runId);
}

beforeEach(async () => {
  resident = await createSyncedUser(createIsolatedContext(), { '2027-01-08': 5000 });
  firstRunId = await computeRankingsAt('12:00');
  await syncSteps(resident, { '2027-01-08': 10_000 });
});

it('keeps the pages of the published run and the preceding one', async () => {
  const runIds = [await computeRankingsAt('13:00'), await computeRankingsAt('14:00')];
  expect(await listStoredRunIds()).toEqual(runIds);
});

describe('after a run fails midway', () => {
  beforeEach(() => failRankingRun(getContextAt('13:00')));

  it('the previous ranking is still published', async () => {
    expect(await readPublishedRows(resident, RANKING_ID)).toMatchObject([{ avgSteps: 1000 }]);
  });

  it('the next run deletes its pages', async () => {
    const runId = await computeRankingsAt('14:00');
    expect(await listStoredRunIds()).toEqual([firstRunId, runId]);
  });
});

describe('when a later run finishes during an earlier one', () => {
  let laterRunId;

  beforeEach(() =>
    interleaveRankingRun(getContextAt('13:00'), async () => {
      await syncSteps(resident, { '2027-01-08': 15_000 });
      laterRunId = await computeRankingsAt('13:01');
    }),
  );

  it('the later ranking stays published', async () => {
    expect(await readPublishedRows(resident, RANKING_ID)).toMatchObject([{ avgSteps: 3000 }]);
  });

  it('the earlier run deletes its own pages', async () => {
    expect(await listStoredRunIds()).toEqual([firstRunId, laterRunId]);
  });
});

it('keeps the unpublished pages of a run that started later', async () => {
  await failRankingRun(getContextAt('13:01'));
  await computeRankingsAt('13:00');
  expect(await listStoredRunIds()).toHaveLength(3);
});

it('publishes a complete ranking after three concurrent runs', async () => {
  await Promise.all(['13:01', '13:00', '13:00'].map(computeRankingsAt));
  expect(await readPublishedRows(resident, RANKING_ID)).toMatchObject([{ avgSteps: 2000 }]);
});
