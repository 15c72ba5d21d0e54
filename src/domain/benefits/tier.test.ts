import { getEarningDeadline, getTierStatus, tierSchema } from './tier';

const GOLD = { id: 'gold', name: 'Gold', minPoints: 2000, validUntil: '2027-01-31' };
const BRONZE = { id: 'bronze', name: 'Bronze', minPoints: 300, validUntil: '2027-03-31' };
const SILVER = { id: 'silver', name: 'Silver', minPoints: 1000, validUntil: '2027-03-31' };

describe('tiers without fiscalYear', () => {
  function getStatus(pointsBalance, today) {
    return getTierStatus([GOLD, BRONZE, SILVER], { pointsBalance }, today);
  }

  it.each([
    [299, '2027-01-08', undefined],
    [300, '2027-01-08', 'bronze'],
    [2000, '2027-01-31', 'gold'],
    [2000, '2027-02-01', 'silver'],
    [2000, '2027-04-01', undefined],
  ])('give %d points on %s the tier %s', (pointsBalance, today, expected) => {
    expect(getStatus(pointsBalance, today).currentTier?.id).toBe(expected);
  });

  it('have no progress towards an expired tier', () => {
    expect(getStatus(1240, '2027-02-01').progress).toBeNull();
  });

  it('measure progress from the current tier', () => {
    expect(getStatus(1240, '2027-01-08').progress).toMatchObject({
      remainingPoints: 760,
      fraction: 0.24,
    });
  });

  it('report the highest of the tiers that expired last', () => {
    expect(getStatus(2000, '2027-04-01').expiredTier.id).toBe('silver');
  });
});

describe('tiers with fiscalYear', () => {
  const TIERS = [
    { ...BRONZE, id: 'bronze2026', fiscalYear: 2026, validUntil: '2027-06-30' },
    { ...GOLD, id: 'gold2026', fiscalYear: 2026, validUntil: '2027-06-30' },
    { ...BRONZE, id: 'bronze2027', fiscalYear: 2027, validUntil: '2028-06-30' },
    { ...GOLD, id: 'gold2027', fiscalYear: 2027, validUntil: '2028-06-30' },
  ];

  function getStatus(pointsByFiscalYear, today) {
    return getTierStatus(TIERS, { pointsBalance: 9000, pointsByFiscalYear }, today);
  }

  it.each([
    [{ 2025: 8701, 2026: 299 }, '2027-03-31', undefined],
    [{ 2026: 2000 }, '2027-06-30', 'gold2026'],
    [{ 2026: 2000 }, '2027-07-01', undefined],
    [{ 2026: 2000, 2027: 300 }, '2027-06-30', 'gold2026'],
    [{ 2026: 2000, 2027: 300 }, '2027-07-01', 'bronze2027'],
    [{ 2026: 300, 2027: 300 }, '2027-06-30', 'bronze2027'],
    [undefined, '2027-03-31', undefined],
  ])('give %j on %s the tier %s', (pointsByFiscalYear, today, expected) => {
    expect(getStatus(pointsByFiscalYear, today).currentTier?.id).toBe(expected);
  });

  it.each([
    ['2027-03-31', ['bronze2026', 'gold2026']],
    ['2027-04-01', ['bronze2027', 'gold2027']],
  ])('are open on %s: %j', (today, expected) => {
    expect(getStatus({}, today).openTiers.map(({ id }) => id)).toEqual(expected);
  });

  it('measure progress with the points of the current fiscal year', () => {
    expect(getStatus({ 2026: 1900, 2027: 30 }, '2027-04-03').progress).toMatchObject({
      nextTier: { id: 'bronze2027' },
      remainingPoints: 270,
      fraction: 0.1,
    });
  });
});

it.each([
  ['2027-02-28', false],
  ['2027-03-01', true],
  ['2027-03-31', true],
  ['2027-04-01', false],
])('isExpiringSoon on %s is %s for validUntil 2027-03-31', (today, expected) => {
  expect(getTierStatus([BRONZE], { pointsBalance: 300 }, today).isExpiringSoon).toBe(expected);
});

it.each([
  [{ validUntil: '2027-06-30' }, '2027-06-30'],
  [{ validUntil: '2027-06-30', fiscalYear: 2026 }, '2027-03-31'],
  [{ validUntil: '2027-02-28', fiscalYear: 2026 }, '2027-02-28'],
])('getEarningDeadline of %j is %s', (fields, expected) => {
  expect(getEarningDeadline({ ...BRONZE, ...fields })).toBe(expected);
});

it.each([
  { validUntil: '2027/03/31' },
  { validUntil: undefined },
  { minPoints: '300' },
  { fiscalYear: '2027' },
  { fiscalYear: 9 },
])('refuses a tier with %j', (fields) => {
  expect(tierSchema.isValidSync({ ...GOLD, ...fields }, { strict: true })).toBe(false);
});
