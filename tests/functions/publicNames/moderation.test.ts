import {
  setExcludedFromRankings,
  setNameHidden,
} from '../../../functions/src/publicNames/moderation';
import { createTestUsers } from '../../support/account/testUsers';
import { createTestGroup } from '../../support/groups/testGroups';
import { computeRankingsAt } from '../../support/rankings/rankingRuns';
import { readPublishedRows } from '../../support/rankings/storedRankings';
import { createIsolatedContext, setContextTime } from '../../support/server/contexts';
import { syncSteps } from '../../support/steps/syncSteps';

// On 8 January the week of 28 December still accepts late uploads, and December is final.
const FINAL_RANKING_ID = 'individual_month_2026-12-01';
const ENDED_RANKING_ID = 'individual_week_2026-12-28';

let context;
let residentTarget;
let groupTarget;

async function computeRows(rankingId, time = '13:00') {
  await computeRankingsAt(context, `2027-01-08T${time}`);
  return readPublishedRows(context, rankingId);
}

beforeEach(async () => {
  context = createIsolatedContext();
  const [owner, ...members] = await createTestUsers(setContextTime(context, '2026-12-01T12:00'), 3);
  const { groupId } = await createTestGroup(owner, members);
  await syncSteps({ ...owner, now: context.now }, { '2026-12-30': 31_000, '2027-01-08': 90_000 });
  await syncSteps({ ...members[0], now: context.now }, { '2027-01-08': 10_000 });
  await computeRankingsAt(context, '2027-01-08T12:00');
  residentTarget = { scope: 'individual', targetId: owner.userId };
  groupTarget = { scope: 'group', targetId: groupId };
});

describe('an excluded resident', () => {
  beforeEach(() => setExcludedFromRankings(context, residentTarget, true));

  it("leaves their group's total and divisor", async () => {
    expect(await computeRows('group_week_2027-01-04')).toMatchObject([{ avgSteps: 1000 }]);
  });

  it('leaves an ended week at the next run, although it was recomputed that day', async () => {
    expect(await computeRows(ENDED_RANKING_ID)).toEqual([]);
  });

  it('loses only the name in a final ranking', async () => {
    expect(await computeRows(FINAL_RANKING_ID)).toMatchObject([{ label: null, avgSteps: 1000 }]);
  });

  it('returns at the run after the exclusion is undone', async () => {
    await computeRows(ENDED_RANKING_ID);
    await setExcludedFromRankings(context, residentTarget, false);
    expect(await computeRows(ENDED_RANKING_ID, '14:00')).toMatchObject([{ label: 'Haru' }]);
  });
});

it('removes an excluded group at the next run', async () => {
  await setExcludedFromRankings(context, groupTarget, true);
  expect(await computeRows('group_week_2026-12-28')).toEqual([]);
});

it.each([
  [[true], null],
  [[true, false], 'Morning Walkers'],
])('setNameHidden with %j sets a final label to %p at once', async (values, expectedLabel) => {
  for (const isHidden of values) await setNameHidden(context, groupTarget, isHidden);
  const rows = await readPublishedRows(context, 'group_month_2026-12-01');
  expect(rows).toMatchObject([{ label: expectedLabel }]);
});
