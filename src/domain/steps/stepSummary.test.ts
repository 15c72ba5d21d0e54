import { getStepTrend, summarizeSteps } from './stepSummary';

function createDay(date, steps) {
  return { date, steps, distanceKm: 1.5, kcal: 100, yenSaved: 60 };
}

const TODAY = '2027-01-25';
const DAYS = [
  createDay('2027-01-20', 9000),
  createDay('2027-01-01', 2000),
  createDay('2027-01-05', 9000),
];

it('returns no summary without days', () => {
  expect(summarizeSteps([], TODAY)).toBeNull();
});

it('sums each quantity', () => {
  expect(summarizeSteps(DAYS, TODAY).totals).toEqual({
    steps: 20_000,
    distanceKm: 4.5,
    kcal: 300,
    yenSaved: 180,
  });
});

it('averages over the days that have a value', () => {
  expect(summarizeSteps(DAYS, TODAY).averageSteps).toBe(6667);
});

it.each([
  ['leaves out the unfinished today', { '2027-01-24': 10_000, [TODAY]: 100 }, 10_000],
  ['leaves out a day of 0 steps', { '2027-01-23': 0, '2027-01-24': 6000 }, 6000],
  ['is today’s count when no other day has steps', { '2027-01-24': 0, [TODAY]: 100 }, 100],
])('the average %s', (_, stepsByDate, expected) => {
  const days = Object.entries(stepsByDate).map(([date, steps]) => createDay(date, steps));
  expect(summarizeSteps(days, TODAY).averageSteps).toBe(expected);
});

it('selects the earlier of two equal best days', () => {
  expect(summarizeSteps(DAYS, TODAY).bestDay.date).toBe('2027-01-05');
});

it.each([
  [100, 'up'],
  [99, 'steady'],
  [-99, 'steady'],
  [-100, 'down'],
])('classifies an average change of %i as %s', (change, expected) => {
  expect(getStepTrend(change)).toBe(expected);
});
