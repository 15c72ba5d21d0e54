import {
  addDays,
  countDays,
  getDayStart,
  getFiscalYear,
  getMonthRange,
  getTimeOfDay,
  getWeekRange,
  isDateKey,
  listMonths,
  toDateKey,
} from './dates';

it.each([
  ['2027-01-08T14:59:59.999Z', '2027-01-08'],
  ['2027-01-08T15:00:00.000Z', '2027-01-09'],
])('toDateKey(%s) is %s', (time, expected) => {
  expect(toDateKey(Date.parse(time))).toBe(expected);
});

it('starts a day at midnight in Japan', () => {
  expect(getDayStart('2027-01-09')).toBe(Date.parse('2027-01-08T15:00:00Z'));
});

it('returns the time of day in Japan', () => {
  expect(getTimeOfDay(Date.parse('2027-01-08T22:05:00Z'))).toEqual({ hour: 7, minute: 5 });
});

it.each([
  ['2027-03-31', 2026],
  ['2027-04-01', 2027],
])('getFiscalYear(%s) is %d', (date, expected) => {
  expect(getFiscalYear(date)).toBe(expected);
});

it.each([
  ['2027-01-03', '2026-12-28', '2027-01-03'],
  ['2027-01-04', '2027-01-04', '2027-01-10'],
])('the week of %s runs from %s to %s', (date, startDate, endDate) => {
  expect(getWeekRange(date)).toEqual({ startDate, endDate });
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
});

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2027-03-14', 1, '2027-03-15'],
  ['2027-11-08', -1, '2027-11-07'],
])('addDays(%s, %d) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it('counts both bounds of a range', () => {
  expect(countDays({ startDate: '2027-01-04', endDate: '2027-01-10' })).toBe(7);
});

it('lists every month that a range overlaps', () => {
  const range = { startDate: '2026-11-30', endDate: '2027-01-01' };
  expect(listMonths(range)).toEqual(['2026-11', '2026-12', '2027-01']);
});

it.each(['2027-02-29', '2027-1-8', '20270108', ''])('isDateKey(%j) is false', (text) => {
  expect(isDateKey(text)).toBe(false);
});
