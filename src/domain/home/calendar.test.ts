import { getGreetingPeriod, getSeason } from './calendar';

it.each([
  ['2027-02-28', 'winter'],
  ['2027-03-01', 'spring'],
  ['2027-05-31', 'spring'],
  ['2027-06-01', 'summer'],
  ['2027-08-31', 'summer'],
  ['2027-09-01', 'autumn'],
  ['2027-11-30', 'autumn'],
  ['2027-12-01', 'winter'],
])('returns for %s the season %s', (date, expected) => {
  expect(getSeason(date)).toBe(expected);
});

it.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['09:59', 'morning'],
  ['10:00', 'daytime'],
  ['17:59', 'daytime'],
  ['18:00', 'evening'],
])('returns for %s in Japan the greeting period %s', (time, expected) => {
  expect(getGreetingPeriod(Date.parse(`2027-01-08T${time}+09:00`))).toBe(expected);
});
