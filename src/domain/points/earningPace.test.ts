import { estimateDayCount } from './earningPace';

const TODAY = '2027-01-08';

it.each([
  ['no entries', [], null],
  [
    'only a check-up, an event and an adjustment',
    [
      ['2027-01-07', 'checkup', 30],
      ['2027-01-07', 'event', 20],
      ['2027-01-07', 'adjustment', 100],
    ],
    null,
  ],
  ['only today', [[TODAY, 'bp', 3]], 20],
  [
    'a whole day and an unfinished today',
    [
      ['2027-01-07', 'steps', 10],
      [TODAY, 'bp', 3],
    ],
    6,
  ],
  [
    'days without points',
    [
      ['2027-01-04', 'steps', 10],
      ['2027-01-06', 'weight', 2],
      ['2027-01-06', 'steps', 5],
    ],
    15,
  ],
])('estimates the days to 60 points from %s', (_, rows, expected) => {
  const entries = rows.map(([date, reason, points]) => ({ date, reason, points }));
  expect(estimateDayCount(60, entries, TODAY)).toBe(expected);
});
