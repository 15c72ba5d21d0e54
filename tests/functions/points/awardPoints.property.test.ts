import { getFiscalYear } from '../../../src/domain/dates';
import { sumPoints } from '../../../src/domain/points/pointEntry';
import { getRecordDate } from '../../../src/domain/records/healthRecord';
import { PointsSimulation } from '../../support/points/PointsSimulation';
import { TestResident } from '../../support/points/TestResident';

const OPERATION_COUNT = 80;
const SEED_COUNT = Number(process.env.POINTS_SEED_COUNT ?? 3);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => `seed-${index}`);

/** Sums check-up entries by fiscal year and kind. An entry without a claim gets the key `none`. */
function sumCheckupPoints({ user, entries }) {
  const totals = {};
  for (const { refId, points } of entries.filter(({ reason }) => reason === 'checkup')) {
    const claims = user.checkupClaims;
    const key = Object.keys(claims).find((claimKey) => claims[claimKey].refId === refId) ?? 'none';
    totals[key] = (totals[key] ?? 0) + points;
  }
  return totals;
}

describe.each(SEEDS)('random operations from 30 March with %s', (seed) => {
  let simulation;
  let states;

  beforeAll(async () => {
    simulation = new PointsSimulation(await TestResident.create('2027-03-30T22:00'), seed);
    await simulation.runOperations(OPERATION_COUNT);
    await simulation.settleAllPoints();
    states = simulation.calls.map(({ state }) => state);
  });

  it('keep the balance equal to the sum of the entries', () => {
    const balances = states.map(({ user }) => user.pointsBalance);
    expect(balances).toEqual(states.map(({ entries }) => sumPoints(entries)));
  });

  it.each([2026, 2027])(
    'keep the total of fiscal year %d equal to the sum of its entries',
    (year) => {
      expect(states.map(({ user }) => user.pointsByFiscalYear[year] ?? 0)).toEqual(
        states.map(({ entries }) =>
          sumPoints(entries.filter(({ date }) => getFiscalYear(date) === year)),
        ),
      );
    },
  );

  it('reach but never exceed 30 points for a day', () => {
    const dayTotals = states.flatMap(({ entries }) =>
      entries.map(({ date }) => sumPoints(entries.filter((entry) => entry.date === date))),
    );
    expect(Math.max(...dayTotals)).toBe(30);
  });

  it('never store an entry without points', () => {
    const entries = states.flatMap((state) => state.entries);
    expect(entries.filter(({ points }) => points <= 0)).toEqual([]);
  });

  it('reach but never exceed 50 points for a check-up kind and fiscal year', () => {
    const totals = states.flatMap((state) => Object.values(sumCheckupPoints(state)));
    expect(Math.max(...totals)).toBe(50);
  });

  it('pay exactly 50 for each check-up kind and fiscal year in the end', () => {
    const recordKeys = [...simulation.activeRecords.values()]
      .filter(({ type }) => type === 'checkup')
      .map((record) => `${getFiscalYear(getRecordDate(record))}_${record.checkupKind}`);
    const keys = [...recordKeys, ...Object.keys(states.at(-1).user.checkupClaims)];
    expect(sumCheckupPoints(states.at(-1))).toEqual(
      Object.fromEntries(keys.map((key) => [key, 50])),
    );
  });

  it('change nothing on a replay', () => {
    expect(simulation.calls.map(({ stateAfterReplay }) => stateAfterReplay)).toEqual(states);
  });

  it('leave the phone with the entries of the server', () => {
    expect(new Set(simulation.phoneEntries)).toEqual(new Set(states.at(-1).entries));
  });
});
