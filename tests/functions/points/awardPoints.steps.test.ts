import { setTimeout } from 'node:timers/promises';
import { getUserRef } from '../../../functions/src/firestore/collections';
import { readUser } from '../../support/account/testUsers';
import { TestResident } from '../../support/points/TestResident';
import { storeDailySteps } from '../../support/steps/storedSteps';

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
