import { calculateMean, roundHalfUp } from './arithmetic';

it.each([
  [64.24, 64.2],
  [64.25, 64.3],
  [64.35, 64.4],
])('rounds %d to %d', (value, expected) => {
  expect(roundHalfUp(value, 1)).toBe(expected);
});

it('rounds up a mean whose binary value is just below the half', () => {
  expect(calculateMean([50.3, 50.4], 1)).toBe(50.4);
});

it('returns null as the mean of no values', () => {
  expect(calculateMean([], 1)).toBeNull();
});
