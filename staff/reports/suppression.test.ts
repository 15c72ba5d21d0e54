import { listSuppressionMarks } from './suppression';

it.each([
  ['shows counts of 10 or more', [10, 25], [null, null]],
  [
    'suppresses the smallest other count with a lone small one',
    [30, 9, 12],
    [null, '10人未満', '秘匿'],
  ],
  [
    'suppresses no other count when the small ones add up to 10',
    [30, 4, 6],
    [null, '10人未満', '10人未満'],
  ],
  ['suppresses no other count with a count of 0', [30, 0], [null, '10人未満']],
  ['suppresses a small total', [9], ['10人未満']],
])('%s', (_, residentCounts, expected) => {
  expect(listSuppressionMarks(residentCounts)).toEqual(expected);
});
