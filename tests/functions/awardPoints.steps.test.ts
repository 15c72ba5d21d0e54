import { setTimeout } from 'node:timers/promises';
import { getUserRef } from '../../functions/src/firestore/collections';
import { readUser, storeDailySteps } from '../support/backend';
import { TestResident } from '../support/TestResident';

let resident: TestResident;

beforeEach(async () => {
  resident = await TestResident.create('2027-01-08T12:00');
});

it.each([
  [4999, 0],
  [5000, 5],
  [7999, 5],
  [8000, 10],
  [100_001, 10],
])('pays %d steps %d points', async (steps, expected) => {
  expect((await resident.syncSteps(steps)).pointsBalance).toBe(expected);
});

it('tops 5 points up to 10', async () => {
  await resident.syncSteps(5000);
  expect((await resident.syncSteps(8000)).pointsBalance).toBe(10);
});

it('keeps the points when the steps decrease', async () => {
  await resident.syncSteps(8000);
  expect((await resident.syncSteps(100)).pointsBalance).toBe(10);
});

it('stores no entry for manual steps', async () => {
  expect((await resident.syncSteps(9000, 0, 'manual')).pointEntries).toEqual([]);
});

it.each([
  [-31, 0],
  [-30, 10],
  [1, 0],
])('pays a day at offset %d %d points', async (dayOffset, expected) => {
  expect((await resident.syncSteps(8000, dayOffset)).pointsBalance).toBe(expected);
});

it('writes nothing on a replay', async () => {
  const userRef = getUserRef(resident.context.firestore, resident.context.userId);
  await resident.syncSteps(8000);
  const { updateTime } = await userRef.get();

  await resident.awardPoints(['2027-01-08']);

  expect((await userRef.get()).updateTime).toEqual(updateTime);
});

describe('concurrent calls', () => {
  const START_INTERVAL_MS = 10;

  it('pay once for ten identical requests', async () => {
    await storeDailySteps(resident.context, '2027-01-08', 8200);

    // Staggered starts make some calls read while another one commits.
    const calls = Array.from({ length: 10 }, async (_, index) => {
      await setTimeout(index * START_INTERVAL_MS);
      return (await resident.awardPoints(['2027-01-08'])).pointsBalance;
    });

    const balances = [
      ...(await Promise.all(calls)),
      (await readUser(resident.context)).pointsBalance,
    ];
    expect(new Set(balances)).toEqual(new Set([10]));
  });

  it('lose no points for different dates', async () => {
    const dates = ['2027-01-05', '2027-01-06', '2027-01-07'];
    for (const date of dates) await storeDailySteps(resident.context, date, 8200);

    await Promise.all(dates.map((date) => resident.awardPoints([date])));

    expect((await readUser(resident.context)).pointsBalance).toBe(30);
  });
});

describe('stepTotals', () => {
  async function readStepTotals() {
    return (await readUser(resident.context)).stepTotals;
  }

  it('has the current periods at 0 after a sync without steps', async () => {
    await resident.awardPoints();
    expect(await readStepTotals()).toEqual({ 'week_2027-01-04': 0, 'month_2027-01-01': 0 });
  });

  it('sums each week and month', async () => {
    await resident.syncSteps(1000, 0);
    await resident.syncSteps(200, -5);
    await resident.syncSteps(30, -8);
    expect(await readStepTotals()).toEqual({
      'week_2027-01-04': 1000,
      'week_2026-12-28': 230,
      'month_2027-01-01': 1200,
      'month_2026-12-01': 30,
    });
  });

  it('replaces the value of a day', async () => {
    await resident.syncSteps(4000);
    await resident.syncSteps(6000);
    expect(await readStepTotals()).toMatchObject({ 'week_2027-01-04': 6000 });
  });

  it.each([
    [9000, 'manual'],
    [100_001, 'health'],
  ])('omits %d steps from source %s', async (steps, source) => {
    await resident.syncSteps(steps, 0, source);
    expect(await readStepTotals()).toMatchObject({ 'week_2027-01-04': 0 });
  });

  it('drops a period before the previous one', async () => {
    await resident.syncSteps(4000);
    resident.advanceDays(14);
    await resident.awardPoints();
    expect(await readStepTotals()).toEqual({ 'week_2027-01-18': 0, 'month_2027-01-01': 4000 });
  });
});

it('drops a day before the previous month from rankedStepsByDate', async () => {
  await resident.syncSteps(4000);
  resident.advanceDays(52);

  await resident.syncSteps(6000);

  expect((await readUser(resident.context)).rankedStepsByDate).toEqual({ '2027-03-01': 6000 });
});
