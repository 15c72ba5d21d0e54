import { getTierProgress, getTierStatus, tierSchema } from './tier';

const TIERS = [
  { id: 'gold', name: 'Gold', minPoints: 2000, validUntil: '2027-01-31' },
  { id: 'bronze', name: 'Bronze', minPoints: 300, validUntil: '2027-03-31' },
  { id: 'silver', name: 'Silver', minPoints: 1000, validUntil: '2027-03-31' },
];

it.each([
  [299, '2027-01-08', undefined],
  [300, '2027-01-08', 'bronze'],
  [2000, '2027-01-31', 'gold'],
  [2000, '2027-02-01', 'silver'],
  [2000, '2027-04-01', undefined],
])('gives %d points on %s the tier %s', (balance, today, expected) => {
  expect(getTierStatus(TIERS, balance, today).currentTier?.id).toBe(expected);
});

it('does not offer an expired tier as the next one', () => {
  expect(getTierStatus(TIERS, 1240, '2027-02-01').nextTier).toBeNull();
});

it('measures progress from the current tier', () => {
  const progress = getTierProgress(getTierStatus(TIERS, 1240, '2027-01-08'), 1240);
  expect(progress).toMatchObject({ remainingPoints: 760, fraction: 0.24 });
});

it.each([{ validUntil: '2027/03/31' }, { validUntil: undefined }, { minPoints: '300' }])(
  'refuses a tier with %j',
  (fields) => {
    expect(tierSchema.isValidSync({ ...TIERS[0], ...fields }, { strict: true })).toBe(false);
  },
);
