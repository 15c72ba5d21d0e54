import { FieldValue } from 'firebase-admin/firestore';
import { getUserRef } from '../../../functions/src/firestore/collections';
import { getTierStatus } from '../../../src/domain/benefits/tier';
import { toDateKey } from '../../../src/domain/dates';
import { TestResident } from '../../support/points/TestResident';
import { WEIGHT } from '../../support/records/testRecords';

let resident: TestResident;

function createTiers(suffix, fields) {
  return Object.entries({ bronze: 300, silver: 1000, gold: 2000 }).map(([name, minPoints]) => ({
    id: `${name}${suffix}`,
    name,
    minPoints,
    ...fields,
  }));
}

// A resident with 4,000 points on 31 March, in a document that has no yearly totals yet.
beforeEach(async () => {
  resident = await TestResident.create('2027-03-31T12:00', { accountAgeDays: 500 });
  await resident.addAdjustment(1500, '2026-03-31');
  await resident.addAdjustment(2500, '2026-04-01');
  const { firestore, userId } = resident.context;
  await getUserRef(firestore, userId).update({ pointsByFiscalYear: FieldValue.delete() });
});

describe('pointsByFiscalYear', () => {
  it('is summed from the stored entries at the first sync', async () => {
    expect((await resident.syncSteps(8000)).pointsByFiscalYear).toEqual({ 2025: 1500, 2026: 2510 });
  });

  it('is summed from the stored entries at a negative adjustment', async () => {
    expect(await resident.addAdjustment(-100)).toMatchObject({
      pointsBalance: 3900,
      pointsByFiscalYear: { 2025: 1500, 2026: 2400 },
    });
  });

  it('counts a late upload for the year of its date', async () => {
    resident.advanceDays(1);
    await resident.syncSteps(5000);
    expect((await resident.syncSteps(8000, -1)).pointsByFiscalYear).toEqual({
      2025: 1500,
      2026: 2510,
      2027: 5,
    });
  });

  it('follows a record whose date moves into the next year', async () => {
    const record = await resident.addRecord(WEIGHT);
    resident.advanceDays(1);
    const { pointsByFiscalYear } = await resident.editRecord(record, {
      recordedAt: resident.getTime(),
    });
    expect(pointsByFiscalYear).toEqual({ 2025: 1500, 2026: 2500, 2027: 2 });
  });
});

describe('across 31 March', () => {
  /** Syncs on 31 March, and 8,000 steps `dayCount` days later. */
  async function syncTierStatus(tiers, dayCount) {
    await resident.awardPoints();
    resident.advanceDays(dayCount);
    const user = await resident.syncSteps(8000);
    const { currentTier, progress } = getTierStatus(tiers, user, toDateKey(user.serverTime));
    return {
      balance: user.pointsBalance,
      card: currentTier?.id,
      next: progress?.nextTier.id,
      remainingPoints: progress?.remainingPoints,
    };
  }

  it.each([
    [0, { balance: 4010, card: 'gold2026' }],
    [1, { balance: 4010, card: 'silver2027' }],
  ])(
    'tiers without fiscalYear compare the balance after %d days: %j',
    async (dayCount, expected) => {
      const tiers = [
        ...createTiers(2026, { validUntil: '2027-03-31' }),
        ...createTiers(2027, { validUntil: '2028-03-31' }).slice(0, 2),
      ];
      expect(await syncTierStatus(tiers, dayCount)).toEqual(expected);
    },
  );

  it.each([
    [0, { balance: 4010, card: 'gold2026' }],
    [1, { balance: 4010, card: 'gold2026', next: 'bronze2027', remainingPoints: 290 }],
    [92, { balance: 4010, next: 'bronze2027', remainingPoints: 290 }],
  ])(
    'yearly tiers compare the points of their year after %d days: %j',
    async (dayCount, expected) => {
      const tiers = [
        ...createTiers(2026, { fiscalYear: 2026, validUntil: '2027-06-30' }),
        ...createTiers(2027, { fiscalYear: 2027, validUntil: '2028-06-30' }),
      ];
      expect(await syncTierStatus(tiers, dayCount)).toEqual(expected);
    },
  );
});
