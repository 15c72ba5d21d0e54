import { getPointsCollection } from '../../../functions/src/firestore/collections';
import { TestResident } from '../../support/points/TestResident';
import { storeRecord } from '../../support/records/storedRecords';
import { BLOOD_PRESSURE, createDiet, WEIGHT } from '../../support/records/testRecords';

let resident: TestResident;

beforeEach(async () => {
  resident = await TestResident.create('2027-01-08T12:00');
});

it.each([
  [WEIGHT, { weight: 2 }],
  [BLOOD_PRESSURE, { bp: 3 }],
])('pays two records %j on one day once', async (fields, expected) => {
  await resident.addRecord(fields);
  await resident.addRecord(fields);
  expect(await resident.readPointsBy('reason')).toEqual(expected);
});

it('counts distinct diet items across the records of a day', async () => {
  await resident.addRecord(createDiet('vegetables'));
  await resident.addRecord(createDiet('vegetables', 'breakfast'));
  expect(await resident.readPointsBy('reason')).toEqual({ diet: 2 });
});

it.each([
  [-30, { '2026-12-09': 2 }],
  [-31, {}],
])('pays a record at day offset %d as %j', async (dayOffset, expected) => {
  await resident.addRecord(WEIGHT, dayOffset);
  expect(await resident.readPointsBy('date')).toEqual(expected);
});

it('neither changes an event entry nor counts it under the cap', async () => {
  const { firestore, userId } = resident.context;
  const date = '2027-01-08';
  await getPointsCollection(firestore, userId).doc('event').set({
    id: 'event',
    userId,
    date,
    reason: 'event',
    refId: 'walk',
    points: 100,
    awardedOn: date,
  });

  await resident.addRecord(WEIGHT);

  expect(await resident.readPointsBy('reason')).toEqual({ event: 100, weight: 2 });
});

describe('a deletion', () => {
  it('removes the points on the day of the award', async () => {
    const record = await resident.addRecord(WEIGHT, -3);
    expect((await resident.deleteRecord(record)).pointsBalance).toBe(0);
  });

  it('keeps the points on a later day', async () => {
    const record = await resident.addRecord(WEIGHT);
    resident.advanceDays(1);
    expect((await resident.deleteRecord(record)).pointsBalance).toBe(2);
  });

  it('removes the points when it was made on the same day and uploaded later', async () => {
    const record = await resident.addRecord(WEIGHT);
    resident.advanceDays(2);
    expect((await resident.deleteRecord(record, resident.getTime(-2))).pointsBalance).toBe(0);
  });

  it('passes the points to a second record', async () => {
    const firstRecord = await resident.addRecord(WEIGHT);
    const secondRecord = await resident.addRecord(WEIGHT);
    const { pointEntries } = await resident.deleteRecord(firstRecord);
    expect(pointEntries).toMatchObject([{ refId: secondRecord.id, points: 2 }]);
  });

  it('that kept its points does not let the same diet item earn again', async () => {
    const record = await resident.addRecord(createDiet('vegetables'));
    resident.advanceDays(1);
    await resident.deleteRecord(record);
    await resident.addRecord(createDiet('vegetables'), -1);
    expect(await resident.readPointsBy('reason')).toEqual({ diet: 1 });
  });
});

describe('an edit', () => {
  it.each([
    [1, { '2027-01-09': 2 }],
    [40, { '2027-02-17': 2 }],
  ])('of the date moves the points after %d days', async (dayCount, expected) => {
    const record = await resident.addRecord(WEIGHT);
    resident.advanceDays(dayCount);
    await resident.editRecord(record, { recordedAt: resident.getTime() });
    expect(await resident.readPointsBy('date')).toEqual(expected);
  });

  it('moves the points when its two dates arrive in separate calls', async () => {
    const record = await resident.addRecord(WEIGHT, -1);
    await storeRecord(resident.context, { ...record, recordedAt: resident.getTime(-2) });

    await resident.awardPoints(['2027-01-06']);
    await resident.awardPoints(['2027-01-07']);

    expect(await resident.readPointsBy('date')).toEqual({ '2027-01-06': 2 });
  });

  it('of the diet items changes the points on a later day', async () => {
    const record = await resident.addRecord(createDiet('vegetables', 'breakfast'));
    resident.advanceDays(1);
    expect((await resident.editRecord(record, { dietItems: ['lessSalt'] })).pointsBalance).toBe(1);
  });

  it('of the value keeps the points of a record older than 30 days', async () => {
    const record = await resident.addRecord(WEIGHT);
    resident.advanceDays(40);
    expect((await resident.editRecord(record, { weightKg: 60 })).pointsBalance).toBe(2);
  });
});
