import { TestResident } from '../../support/points/TestResident';
import { storeRecord } from '../../support/records/storedRecords';
import { CANCER_CHECKUP, DENTAL_CHECKUP, WEIGHT } from '../../support/records/testRecords';

let resident: TestResident;

beforeEach(async () => {
  resident = await TestResident.create('2027-03-30T12:00');
});

function syncNextDay() {
  resident.advanceDays(1);
  return resident.awardPoints();
}

async function expectBalances(pointsBalance, deferredPoints) {
  expect(await resident.awardPoints()).toMatchObject({ pointsBalance, deferredPoints });
}

it('pays 30 on the day that the server first sees it, then 12 a day', async () => {
  await resident.addRecord(DENTAL_CHECKUP, -10);
  await syncNextDay();
  await syncNextDay();
  await syncNextDay();
  expect(await resident.readPointsBy('date')).toEqual({
    '2027-03-30': 30,
    '2027-03-31': 12,
    '2027-04-01': 8,
  });
});

it('pays nothing for days without a sync', async () => {
  await resident.addRecord(DENTAL_CHECKUP);
  resident.advanceDays(5);
  await expectBalances(42, 8);
});

it('shares the 12 a day between check-ups', async () => {
  await resident.addRecord(DENTAL_CHECKUP);
  await resident.addRecord(CANCER_CHECKUP);
  resident.advanceDays(1);
  await expectBalances(42, 58);
});

it('pays a kind once in a fiscal year', async () => {
  await resident.addRecord(DENTAL_CHECKUP);
  resident.advanceDays(2);
  await resident.addRecord(DENTAL_CHECKUP, -1);
  await expectBalances(42, 8);
});

it('pays a kind again from 1 April', async () => {
  await resident.addRecord(DENTAL_CHECKUP);
  resident.advanceDays(2);
  await resident.addRecord(DENTAL_CHECKUP);
  await expectBalances(60, 40);
});

it.each([
  [30, { checkup: 30 }],
  [31, {}],
])('pays a late upload dated %d days before the account as %j', async (dayCount, expected) => {
  resident.advanceDays(100);
  await resident.addRecord(DENTAL_CHECKUP, -100 - dayCount);
  expect(await resident.readPointsBy('reason')).toEqual(expected);
});

describe('at the cap', () => {
  it('a later record earns 0', async () => {
    await resident.addRecord(DENTAL_CHECKUP);
    await resident.addRecord(WEIGHT);
    expect(await resident.readPointsBy('reason')).toEqual({ checkup: 30 });
  });

  it('a record in the same call is paid first', async () => {
    await storeRecord(resident.context, DENTAL_CHECKUP);
    await resident.addRecord(WEIGHT);
    expect(await resident.readPointsBy('reason')).toEqual({ weight: 2, checkup: 28 });
  });

  it('later steps displace check-up points', async () => {
    await resident.addRecord(WEIGHT);
    await resident.addRecord(DENTAL_CHECKUP);
    await resident.syncSteps(8000);
    expect(await resident.readPointsBy('reason')).toEqual({ steps: 10, weight: 2, checkup: 18 });
  });

  it('steps uploaded on the next day defer the displaced points', async () => {
    await resident.addRecord(DENTAL_CHECKUP);
    resident.advanceDays(1);
    await resident.syncSteps(8000, -1);
    await expectBalances(42, 18);
  });
});

describe('a deletion', () => {
  it('made on the same day removes the points of every day', async () => {
    const record = await resident.addRecord(DENTAL_CHECKUP, -3);
    await syncNextDay();
    await syncNextDay();
    await resident.deleteRecord(record, resident.getTime(-2));
    await expectBalances(0, 0);
  });

  it('made on the same day frees the kind for a record on another date', async () => {
    const firstRecord = await resident.addRecord(DENTAL_CHECKUP);
    const secondRecord = await resident.addRecord(DENTAL_CHECKUP, -5);
    const { pointEntries } = await resident.deleteRecord(firstRecord);
    expect(pointEntries).toMatchObject([{ refId: secondRecord.id, points: 30 }]);
  });

  it('made on the same day lets a record that was added at the cap earn', async () => {
    const record = await resident.addRecord(DENTAL_CHECKUP);
    await resident.addRecord(WEIGHT);
    await resident.deleteRecord(record);
    expect(await resident.readPointsBy('reason')).toEqual({ weight: 2 });
  });

  it('made on a later day keeps paid and deferred points', async () => {
    const record = await resident.addRecord(DENTAL_CHECKUP);
    resident.advanceDays(1);
    await resident.deleteRecord(record);
    await expectBalances(42, 8);
  });
});

describe('an edit of the kind', () => {
  it('moves the claim without paying again', async () => {
    const record = await resident.addRecord(DENTAL_CHECKUP);
    resident.advanceDays(1);
    const { checkupClaims } = await resident.editRecord(record, CANCER_CHECKUP);
    expect(checkupClaims).toEqual({
      '2026_cancer': { refId: record.id, awardedOn: '2027-03-30', remainingPoints: 8 },
    });
  });

  it('removes the points when the new kind is already claimed', async () => {
    const record = await resident.addRecord(DENTAL_CHECKUP);
    await resident.addRecord(CANCER_CHECKUP);
    await resident.editRecord(record, CANCER_CHECKUP);
    await expectBalances(30, 20);
  });
});

describe('settledDates', () => {
  it('repeats the days whose replies were lost', async () => {
    await resident.addRecord(DENTAL_CHECKUP);
    const { pointsRevision } = await resident.awardPoints();
    resident.advanceDays(1);
    await resident.awardPoints([], pointsRevision);
    resident.advanceDays(1);

    const { settledDates } = await resident.awardPoints([], pointsRevision);

    expect(settledDates).toEqual(['2027-03-31', '2027-04-01']);
  });

  it('is only today once the last reply is confirmed', async () => {
    await resident.addRecord(DENTAL_CHECKUP);
    const { pointsRevision } = await syncNextDay();
    resident.advanceDays(1);

    expect((await resident.awardPoints([], pointsRevision)).settledDates).toEqual(['2027-04-01']);
  });
});
