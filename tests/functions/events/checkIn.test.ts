import { Timestamp } from 'firebase-admin/firestore';
import { handleCheckIn } from '../../../functions/src/events/checkIn';
import { handleAwardPoints } from '../../../functions/src/points/awardPoints';
import { HOUR_MS } from '../../../src/domain/dates';
import { createIsolatedUser, readUser } from '../../support/account/testUsers';
import { storeEvent } from '../../support/events/storeEvent';
import { parseJapanTime } from '../../support/parseJapanTime';
import { readPointEntries } from '../../support/points/readPointEntries';
import { storeRecord } from '../../support/records/storedRecords';
import { expectRefusal } from '../../support/server/expectRefusal';
import { storeDailySteps } from '../../support/steps/storedSteps';

jest.mock('firebase-functions/logger');

const STARTS_AT = parseJapanTime('2027-01-08T09:00');
const ENDS_AT = parseJapanTime('2027-01-08T17:00');

let caller;

function storeWalkEvent(fields = {}) {
  return storeEvent(caller, { id: 'walk', startsAt: STARTS_AT, endsAt: ENDS_AT, ...fields });
}

function checkIn({ code = 'WALK25', now = caller.now } = {}) {
  return handleCheckIn({ ...caller, now }, { eventId: 'walk', code });
}

async function sendWrongCodes(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expectRefusal(checkIn({ code: 'WRONG' }), 'invalid_code');
  }
}

beforeEach(async () => {
  caller = await createIsolatedUser({ pointsBalance: 100 });
  await storeWalkEvent();
});

describe('checkIn', () => {
  it('returns the points and the new balance only', async () => {
    expect(await checkIn()).toEqual({ points: 20, pointsBalance: 120 });
  });

  it('stores a point entry for the day of the check-in', async () => {
    await checkIn();
    expect(await readPointEntries(caller)).toMatchObject([
      { date: '2027-01-08', reason: 'event', refId: 'walk', points: 20, title: 'Morning walk' },
    ]);
  });

  it('has its point entry returned by a first sync on the next day', async () => {
    await checkIn();
    const nextDayCaller = { ...caller, now: parseJapanTime('2027-01-09T08:00') };
    const { pointEntries } = await handleAwardPoints(nextDayCaller, {
      dates: [],
      confirmedRevision: 0,
    });
    expect(pointEntries).toMatchObject([{ date: '2027-01-08', reason: 'event' }]);
  });

  it('stores the check-in without the code', async () => {
    await checkIn();
    const snapshot = await caller.firestore.doc(`users/${caller.userId}/checkIns/walk`).get();
    expect(snapshot.data()).toEqual({
      userId: caller.userId,
      eventId: 'walk',
      checkedInAt: Timestamp.fromMillis(caller.now),
    });
  });

  it('stores no point entry when points is 0', async () => {
    await storeWalkEvent({ points: 0 });
    await checkIn();
    expect(await readPointEntries(caller)).toEqual([]);
  });

  it.each([
    ['startsAt', STARTS_AT],
    ['endsAt', ENDS_AT],
  ])('accepts a check-in exactly at %s', async (_, now) => {
    await expect(checkIn({ now })).resolves.toMatchObject({ points: 20 });
  });

  it.each([
    ['before startsAt', STARTS_AT - 1, 'event_not_started'],
    ['after endsAt', ENDS_AT + 1, 'event_ended'],
  ])('refuses a check-in 1 ms %s', async (_, now, reason) => {
    await expectRefusal(checkIn({ now }), reason);
  });

  it.each([
    ['WALK25', 'walk25'],
    ['WALK25', ' ＷＡＬＫー２５ '],
    ['walk-25 ', 'WALK25'],
  ])('matches the stored code %j with %j', async (checkInCode, code) => {
    await storeWalkEvent({ checkInCode });
    await expect(checkIn({ code })).resolves.toMatchObject({ points: 20 });
  });

  it.each([
    ['during the event', ENDS_AT],
    ['after endsAt', ENDS_AT + 1],
  ])('answers a repeat %s with already_checked_in', async (_, now) => {
    await checkIn();
    await expectRefusal(checkIn({ now }), 'already_checked_in');
  });

  it('pays once for concurrent check-ins', async () => {
    const results = await Promise.allSettled([checkIn(), checkIn(), checkIn()]);

    const outcomes = results.map(({ status, reason }) => reason?.details.reason ?? status);
    expect(outcomes.sort()).toEqual(['already_checked_in', 'already_checked_in', 'fulfilled']);
    expect(await readUser(caller)).toMatchObject({ pointsBalance: 120 });
  });

  it('pays for both of two events checked in to concurrently', async () => {
    const eventId = await storeEvent(caller, { points: 15 });
    await Promise.all([checkIn(), handleCheckIn(caller, { eventId, code: 'WALK25' })]);
    expect(await readUser(caller)).toMatchObject({ pointsBalance: 135 });
  });

  it.each([STARTS_AT - 1, STARTS_AT])('refuses a cancelled event at %i', async (now) => {
    await storeWalkEvent({ cancelledAt: STARTS_AT - HOUR_MS });
    await expectRefusal(checkIn({ now }), 'event_cancelled');
  });

  it('refuses an unknown eventId', async () => {
    await expectRefusal(
      handleCheckIn(caller, { eventId: 'other', code: 'WALK25' }),
      'event_not_found',
    );
  });

  it('does not match a blank code with a blank checkInCode', async () => {
    await storeWalkEvent({ checkInCode: ' - ' });
    await expectRefusal(checkIn({ code: '-' }), 'event_not_found');
  });
});

describe('the daily cap', () => {
  it('does not reduce event points', async () => {
    await storeRecord(caller, { type: 'checkup', checkupKind: 'dental' });
    await handleAwardPoints(caller, { dates: [] });
    expect(await checkIn()).toEqual({ points: 20, pointsBalance: 150 });
  });

  it('is not consumed by event points', async () => {
    await storeWalkEvent({ points: 50 });
    await checkIn();
    await storeDailySteps(caller, '2027-01-08', 8200);
    expect(await handleAwardPoints(caller, { dates: [] })).toMatchObject({ pointsBalance: 160 });
  });
});

describe('the rate limit', () => {
  it('accepts the correct code after 9 wrong ones', async () => {
    await sendWrongCodes(9);
    expect(await checkIn()).toEqual({ points: 20, pointsBalance: 120 });
  });

  it('refuses the correct code after 10 wrong ones', async () => {
    await sendWrongCodes(10);
    await expectRefusal(checkIn(), 'rate_limited');
  });

  it('expires after an hour', async () => {
    await sendWrongCodes(10);
    await expect(checkIn({ now: caller.now + HOUR_MS })).resolves.toMatchObject({ points: 20 });
  });
});
