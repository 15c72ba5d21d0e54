import { FakeClock } from '../../../dev/fakes/FakeClock';
import {
  addDays,
  getTrailingRange,
  HOUR_MS,
  listDates,
  toDateKey,
} from '../../../src/domain/dates';
import { createTestUser } from '../../support/account/testUsers';
import { callFunction, createIdToken } from '../../support/server/callFunction';
import { createTestContext } from '../../support/server/contexts';
import { setServerClock } from '../../support/server/serverClock';

const MAX_CALL_COUNT = 200;

let clock: FakeClock;
let idToken: string;

beforeEach(async () => {
  clock = new FakeClock();
  setServerClock(clock);
  idToken = await createIdToken((await createTestUser(createTestContext())).userId);
});

async function countCallsUntilLimit(functionName, input) {
  for (let callCount = 0; callCount < MAX_CALL_COUNT; callCount++) {
    const outcome = await callFunction(functionName, input, idToken).catch((error) => error);
    if (outcome.details?.reason === 'rate_limited') return callCount;
  }
  return Infinity;
}

it('allows 119 awardPoints calls with 31 dates at once, where a 90-day backlog needs 3', async () => {
  const dates = listDates(getTrailingRange(addDays(toDateKey(clock.getTime()), -1), 31));
  expect(await countCallsUntilLimit('awardPoints', { dates })).toBe(119);
});

it('allows 62 such calls when each also requests the last 30 days', async () => {
  const dates = listDates(getTrailingRange(toDateKey(clock.getTime()), 31));
  expect(await countCallsUntilLimit('awardPoints', { dates, confirmedRevision: null })).toBe(62);
});

describe('after 20 setAnonymity calls', () => {
  const INPUT = { isAnonymous: false };
  let callCount;

  beforeEach(async () => {
    callCount = await countCallsUntilLimit('setAnonymity', INPUT);
  });

  it('refuses the next one with rate_limited', () => {
    expect(callCount).toBe(20);
  });

  it('allows one more after an hour', async () => {
    clock.advanceTime(HOUR_MS);
    expect(await countCallsUntilLimit('setAnonymity', INPUT)).toBe(1);
  });

  it('still allows a sync', async () => {
    expect(await callFunction('awardPoints', { dates: [] }, idToken)).toMatchObject({
      pointsBalance: 0,
    });
  });
});
