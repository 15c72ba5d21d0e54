import { TEST_CONTEST } from '../../../tests/support/contests/testContest';
import {
  contestSchema,
  countRemainingDays,
  getContestPhase,
  selectCurrentContests,
  sumCappedSteps,
} from './contest';

it.each([
  [{ endDate: '2026-10-01' }, true],
  [{ endDate: '2026-09-30' }, false],
  [{ endDate: '2026-12-31' }, true],
  [{ endDate: '2027-01-01' }, false],
  [{ startDate: '2026/10/01' }, false],
  [{ startDate: undefined }, false],
  [{ minMemberCount: 3 }, true],
  [{ minMemberCount: 4 }, false],
  [{ dailyStepCap: 0 }, false],
  [{ dailyStepCap: '10000' }, false],
])('a contest from 1 October with %j is valid: %s', (fields, expected) => {
  expect(contestSchema.isValidSync({ ...TEST_CONTEST, ...fields }, { strict: true })).toBe(
    expected,
  );
});

it.each([
  ['2026-09-30', 'announced'],
  ['2026-10-01', 'running'],
  ['2026-11-30', 'running'],
  ['2026-12-01', 'counting'],
  ['2026-12-07', 'counting'],
  ['2026-12-08', 'final'],
])('the phase on %s is %s', (today, expectedPhase) => {
  expect(getContestPhase(TEST_CONTEST, today)).toBe(expectedPhase);
});

it.each([
  ['2026-11-05', 25],
  ['2026-11-30', 0],
])('on %s, %i days remain', (today, expectedDayCount) => {
  expect(countRemainingDays(TEST_CONTEST, today)).toBe(expectedDayCount);
});

it('sums only the days of the contest, each capped at dailyStepCap', () => {
  const stepsByDate = { '2026-09-30': 1, '2026-10-01': 30_000, '2026-11-30': 500, '2026-12-01': 1 };
  expect(sumCappedSteps(TEST_CONTEST, stepsByDate)).toBe(12_700);
});

it.each([
  ['2026-10-05', ['autumn', 'winter']],
  ['2026-12-21', ['winter', 'autumn']],
  ['2026-12-22', ['winter']],
])('the current contests on %s are %j', (today, expectedIds) => {
  const winter = { id: 'winter', startDate: '2027-01-10', endDate: '2027-01-31' };
  const contests = selectCurrentContests([winter, TEST_CONTEST], today);
  expect(contests.map(({ id }) => id)).toEqual(expectedIds);
});
