import { Timestamp } from 'firebase-admin/firestore';
import { getUserRef } from '../../../../functions/src/firestore/collections';
import { getFirstEntryDate } from '../../../../src/domain/entryDates';
import { sumPoints } from '../../../../src/domain/points/pointEntry';
import { parseJapanTime } from '../../../support/parseJapanTime';
import { createSignedInPhone } from '../../../support/phone/TestPhone';
import { setServerClock } from '../../../support/server/serverClock';
import { FaultSimulation } from './FaultSimulation';
import { WEIGHTED_OPERATIONS } from './operations';
import { readCheckpoint } from './readCheckpoint';

const SEED = process.env.FAULT_SEED ?? 'sanpoint';
const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 400);
const CHECKPOINT_INTERVAL = 200;
const TIMEOUT_MS_PER_OPERATION = 1000;
// In the past, because the rules refuse future records; and shortly before a new fiscal year.
const START_TIME = parseJapanTime('2023-03-24T08:00');

const checkpoints = [];
let simulation;

beforeAll(async () => {
  const phone = await createSignedInPhone();
  const { firestore, userId } = phone.server;
  await getUserRef(firestore, userId).update({ createdAt: Timestamp.fromMillis(START_TIME) });
  phone.clock.setTime(START_TIME);
  setServerClock(phone.clock);
  await phone.startApp();
  await phone.account.refresh();

  simulation = new FaultSimulation(phone, SEED);
  for (let count = 1; count <= OPERATION_COUNT; count += 1) {
    await simulation.runOperation(simulation.getRandomElement(WEIGHTED_OPERATIONS));
    if (count % CHECKPOINT_INTERVAL === 0 || count === OPERATION_COUNT) {
      checkpoints.push(await readCheckpoint(simulation, getFirstEntryDate(START_TIME)));
    }
  }
  process.stdout.write(
    `${OPERATION_COUNT} operations up to ${phone.getDate()}, faults: ${JSON.stringify(simulation.faultCounts)}\n`,
  );
}, OPERATION_COUNT * TIMEOUT_MS_PER_OPERATION);

function listEntries({ server }, reasons) {
  return Object.values(server.pointEntries).filter(({ reason }) => reasons.includes(reason));
}

function listDailyTotals(checkpoint, reasons) {
  const totalsByDate = {};
  for (const { date, points } of listEntries(checkpoint, reasons)) {
    totalsByDate[date] = (totalsByDate[date] ?? 0) + points;
  }
  return Object.values(totalsByDate);
}

it('injects every kind of fault', () => {
  expect(Object.values(simulation.faultCounts)).not.toContain(0);
});

describe('at every checkpoint', () => {
  it('one sync without faults empties the outbox', () => {
    for (const { outbox } of checkpoints) expect(outbox).toEqual([]);
  });

  it('the phone and the server agree', () => {
    for (const { phone, server } of checkpoints) expect(phone).toEqual(server);
  });

  it.each(['records', 'steps'])('the server has exactly the saved %s', (kind) => {
    for (const { saved, server } of checkpoints) expect(server[kind]).toEqual(saved[kind]);
  });

  it('the balance equals the sum of the point entries', () => {
    for (const { server } of checkpoints) {
      expect(server.pointsBalance).toBe(sumPoints(Object.values(server.pointEntries)));
    }
  });

  it('each step threshold reached has paid 5 points once', () => {
    for (const checkpoint of checkpoints) {
      const reachedThresholds = Object.values(checkpoint.healthSteps).flatMap((steps) =>
        [5000, 8000].filter((threshold) => steps >= threshold),
      );
      expect(sumPoints(listEntries(checkpoint, ['steps']))).toBe(5 * reachedThresholds.length);
    }
  });

  it('each claimed check-up has 50 points, paid or deferred', () => {
    for (const checkpoint of checkpoints) {
      const claims = Object.values(checkpoint.server.checkupClaims);
      const expectedPoints = claims.reduce((total, claim) => total + 50 - claim.remainingPoints, 0);
      expect(sumPoints(listEntries(checkpoint, ['checkup']))).toBe(expectedPoints);
    }
  });

  it.each([
    [['weight'], 2],
    [['bp'], 3],
    [['diet'], 3],
    [['steps', 'weight', 'bp', 'diet', 'checkup'], 30],
  ])('no day pays more for %j than %d points', (reasons, limit) => {
    const dailyTotals = checkpoints.flatMap((checkpoint) => listDailyTotals(checkpoint, reasons));
    expect(dailyTotals).not.toEqual([]);
    expect(dailyTotals.filter((total) => total > limit)).toEqual([]);
  });
});
