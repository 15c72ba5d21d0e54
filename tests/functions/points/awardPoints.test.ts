import { setTimeout } from 'node:timers/promises';
import { Transaction } from 'firebase-admin/firestore';
import { handleAwardPoints } from '../../../functions/src/points/awardPoints';
import { listDates } from '../../../src/domain/dates';
import { readUser } from '../../support/account/testUsers';
import { TestResident } from '../../support/points/TestResident';
import { storeRecord } from '../../support/records/storedRecords';
import {
  BLOOD_PRESSURE,
  CANCER_CHECKUP,
  DENTAL_CHECKUP,
  WEIGHT,
} from '../../support/records/testRecords';
import { storeDailySteps } from '../../support/steps/storedSteps';

let resident: TestResident;

beforeEach(async () => {
  resident = await TestResident.create('2027-01-08T12:00');
});

afterEach(() => jest.restoreAllMocks());

it('pays a new account only for today when it back-dates 31 days of records', async () => {
  const newResident = await TestResident.create('2027-01-08T12:00', { accountAgeDays: 0 });
  const dates = listDates({ startDate: '2026-12-09', endDate: '2027-01-08' });
  await Promise.all(
    dates.map((_, index) =>
      storeRecord(newResident.context, {
        ...BLOOD_PRESSURE,
        recordedAt: newResident.getTime(-index),
      }),
    ),
  );

  expect((await newResident.awardPoints(dates)).pointsBalance).toBe(3);
});

it('settles a range that contains a stored impossible date and ends before a future one', async () => {
  resident.advanceDays(52);
  for (const date of ['2027-02-28', '2027-02-31', '2027-03-01', '2027-03-08']) {
    await storeDailySteps(resident.context, date, 8200);
  }

  await resident.awardPoints(['2027-02-28', '2027-03-01', '2027-03-08']);

  expect(await resident.readPointsBy('date')).toEqual({ '2027-02-28': 10, '2027-03-01': 10 });
});

it('pays a day that was uploaded a day early at the next call, without its date', async () => {
  await resident.syncSteps(8000, 1);
  resident.advanceDays(3);

  await resident.awardPoints();

  expect(await resident.readPointsBy('date')).toEqual({ '2027-01-09': 10 });
});

it.each([
  ['a replay', 0],
  ['a call that confirms the revision', 1],
])('writes nothing on %s', async (_, confirmedRevision) => {
  await resident.syncSteps(8000);
  const writeSpies = ['create', 'set', 'update', 'delete'].map((method) =>
    jest.spyOn(Transaction.prototype, method),
  );

  await resident.awardPoints(['2027-01-08'], confirmedRevision);

  expect(writeSpies.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0, 0]);
});

describe('an edit of the date', () => {
  it('moves the points of a record older than 30 days', async () => {
    const record = await resident.addRecord(WEIGHT);
    resident.advanceDays(40);
    await resident.editRecord(record, { recordedAt: resident.getTime() });
    expect(await resident.readPointsBy('date')).toEqual({ '2027-02-17': 2 });
  });

  it('moves the points when its two dates arrive in separate calls', async () => {
    const record = await resident.addRecord(WEIGHT, -1);
    await storeRecord(resident.context, { ...record, recordedAt: resident.getTime(-2) });

    await resident.awardPoints(['2027-01-06']);
    await resident.awardPoints(['2027-01-07']);

    expect(await resident.readPointsBy('date')).toEqual({ '2027-01-06': 2 });
  });
});

describe('a check-up', () => {
  it('pays 30 on the day that the server first sees it, then 12 a day', async () => {
    await resident.addRecord(DENTAL_CHECKUP, -10);
    await resident.syncDaily(3);
    expect(await resident.readPointsBy('date')).toEqual({
      '2027-01-08': 30,
      '2027-01-09': 12,
      '2027-01-10': 8,
    });
  });

  it('loses the points of every day when a same-day deletion arrives late', async () => {
    const record = await resident.addRecord(DENTAL_CHECKUP, -3);
    await resident.syncDaily(2);
    expect(await resident.deleteRecord(record, resident.getTime(-2))).toMatchObject({
      pointsBalance: 0,
      deferredPoints: 0,
    });
  });

  it('frees its kind for a record on another date when it is deleted on the same day', async () => {
    const firstRecord = await resident.addRecord(DENTAL_CHECKUP);
    const secondRecord = await resident.addRecord(DENTAL_CHECKUP, -5);
    const { pointEntries } = await resident.deleteRecord(firstRecord);
    expect(pointEntries).toMatchObject([{ refId: secondRecord.id, points: 30 }]);
  });

  it.each([
    ['on a later day', 0],
    ['by a phone whose clock is a year behind', -365],
  ])('keeps its paid and deferred points when it is deleted %s', async (_, clockOffsetDays) => {
    const record = await resident.addRecord(DENTAL_CHECKUP);
    resident.advanceDays(1);
    expect(await resident.deleteRecord(record, resident.getTime(clockOffsetDays))).toMatchObject({
      pointsBalance: 42,
      deferredPoints: 8,
    });
  });

  it('loses its points when its new kind is already claimed', async () => {
    const record = await resident.addRecord(DENTAL_CHECKUP);
    await resident.addRecord(CANCER_CHECKUP);
    expect(await resident.editRecord(record, CANCER_CHECKUP)).toMatchObject({
      pointsBalance: 30,
      deferredPoints: 20,
    });
  });
});

it.each([
  [1, ['2027-01-09', '2027-01-10']],
  [2, ['2027-01-10']],
])(
  'returns for confirmedRevision %d of 2 the settledDates %j',
  async (confirmedRevision, expected) => {
    await resident.addRecord(DENTAL_CHECKUP);
    await resident.syncDaily(1);
    resident.advanceDays(1);

    expect((await resident.awardPoints([], confirmedRevision)).settledDates).toEqual(expected);
  },
);

it('repeats no changed date when confirmedRevision is absent', async () => {
  await resident.addRecord(WEIGHT, -1);
  const { settledDates } = await handleAwardPoints(resident.context, { dates: [] });
  expect(settledDates).toEqual(['2027-01-08']);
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
