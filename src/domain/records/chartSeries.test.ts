import { calculateValueAxis, groupIntoBuckets } from './chartSeries';

const RANGE = { startDate: '2027-01-01', endDate: '2027-01-30' };

function createRecords(...dayTimes) {
  return dayTimes.map((dayTime) => ({ recordedAt: Date.parse(`2027-01-${dayTime}+09:00`) }));
}

it('spaces readings on days 1, 2 and 30 by date', () => {
  const buckets = groupIntoBuckets(createRecords('30T23:59', '02T00:00', '01T23:59'), RANGE, 1);
  expect(buckets.map(({ dayOffset }) => dayOffset)).toEqual([0, 1, 29]);
});

it('groups the readings of seven days', () => {
  const buckets = groupIntoBuckets(createRecords('01T07:00', '07T07:00', '08T07:00'), RANGE, 7);
  expect(buckets).toMatchObject([
    { dayOffset: 3, firstDate: '2027-01-01', lastDate: '2027-01-07' },
    { dayOffset: 7, firstDate: '2027-01-08', lastDate: '2027-01-08' },
  ]);
});

it.each([
  [[64.2], [65, 64]],
  [
    [64, 64, 64],
    [65, 64, 63],
  ],
  [
    [85, 135],
    [140, 120, 100, 80],
  ],
  [
    [20, 300],
    [400, 300, 200, 100, 0],
  ],
])('encloses %j in the ticks %j', (values, expected) => {
  expect(calculateValueAxis(values).ticks).toEqual(expected);
});
