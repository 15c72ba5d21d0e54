import { getDayKind } from './holidays';

it.each([
  ['2027-11-05', 'a Friday', 'weekday'],
  ['2027-11-06', 'a Saturday', 'saturday'],
  ['2027-11-07', 'a Sunday', 'sundayOrHoliday'],
  ['2027-11-03', 'Culture Day', 'sundayOrHoliday'],
  ['2027-03-22', 'a substitute holiday', 'sundayOrHoliday'],
  ['2028-01-01', 'a holiday on a Saturday', 'sundayOrHoliday'],
])('classifies %s, %s, as %s', (date, _, expectedKind) => {
  expect(getDayKind(date)).toBe(expectedKind);
});
