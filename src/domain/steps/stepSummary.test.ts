import { getStepTrend, summarizeSteps } from './stepSummary';

function createDay(date, steps) {
  return { date, steps, distanceKm: 1.5, kcal: 100, yenSaved: 60 };
}

const DAYS = [
  createDay('2027-01-20', 9000),
  createDay('2027-01-01', 2000),
  createDay('2027-01-05', 9000),
];

it('returns no summary without days', () => {
  expect(summarizeSteps([])).toBeNull();
});

it('sums each quantity', () => {
  expect(summarizeSteps(DAYS).totals).toEqual({
    steps: 20_000,
    distanceKm: 4.5,
    kcal: 300,
    yenSaved: 180,
  });
});

it('averages over the days that have a value', () => {
  expect(summarizeSteps(DAYS).averageSteps).toBe(6667);
});

it('selects the earlier of two equal best days', () => {
  expect(summarizeSteps(DAYS).bestDay.date).toBe('2027-01-05');
});

it.each([
  [100, 'up'],
  [99, 'steady'],
  [-99, 'steady'],
  [-100, 'down'],
])('classifies an average change of %i as %s', (change, expected) => {
  expect(getStepTrend(change)).toBe(expected);
});
