import {
  changeGoal,
  clampGoal,
  countGoalDays,
  getGoalOnDate,
  isGoalDay,
  isGoalMismatched,
  stepGoalSchema,
  suggestGoal,
} from './stepGoal';

const TODAY = '2027-01-08';

/** Applies each `[date, goal]` in order. */
function createOwner(dailyStepGoal, ...changes) {
  return changes.reduce((owner, [date, goal]) => ({ ...owner, ...changeGoal(owner, goal, date) }), {
    birthYear: 1962,
    dailyStepGoal,
  });
}

it.each([
  [null, 1963, 8000],
  [null, 1962, 6000],
  [300, 1963, 2000],
  [3500, 1963, 4000],
  [3749, 1963, 4000],
  [3750, 1963, 4500],
  [12_000, 1963, 8000],
  [12_000, 1962, 6000],
])('for an average of %s and birthYear %i suggests %i', (averageSteps, birthYear, expected) => {
  expect(suggestGoal(averageSteps, birthYear, TODAY).goal).toBe(expected);
});

it.each([
  [8000, 3500, true],
  [4500, 3500, false],
  [4000, 4000, false],
  [4000, 4500, true],
  [2000, 300, false],
  [10_000, 11_000, false],
  [15_000, 9000, true],
])('a goal of %i with an average of %i is mismatched: %s', (goal, averageSteps, expected) => {
  const suggestion = suggestGoal(averageSteps, 1970, TODAY);
  expect(isGoalMismatched(goal, suggestion.goal, averageSteps)).toBe(expected);
});

it.each([
  ['2026-12-31', 8000],
  ['2027-01-02', 6000],
  ['2027-01-03', 4000],
  ['2027-01-07', 4000],
  ['2027-01-08', 7000],
])('after several changes, the goal on %s is %i', (date, expected) => {
  const owner = createOwner(null, ['2027-01-03', 4000], [TODAY, 9000], [TODAY, 7000]);
  expect(getGoalOnDate(owner, date)).toBe(expected);
});

it('keeps yesterday’s 6,500 steps a goal day when the goal rises from 6,000 to 7,000', () => {
  expect(isGoalDay({ date: '2027-01-07', steps: 6500 }, createOwner(6000, [TODAY, 7000]))).toBe(
    true,
  );
});

it('appends no past goal when the goal is unchanged', () => {
  expect(changeGoal({ dailyStepGoal: 6000 }, 6000, TODAY)).toEqual({ dailyStepGoal: 6000 });
});

it.each(['7500', '7,500', '７，５００', ' 7500 '])('parses the goal %j as 7500', (text) => {
  expect(stepGoalSchema.validateSync({ dailyStepGoal: text })).toEqual({ dailyStepGoal: 7500 });
});

it.each([
  [500, 1000],
  [7500, 7500],
  [30_500, 30_000],
])('clamps the goal %i to %i', (goal, expected) => {
  expect(clampGoal(goal)).toBe(expected);
});

it('counts the days at or above the goal, whether or not they are consecutive', () => {
  const days = [8000, 7999, 9000].map((steps, index) => ({ date: `2027-01-0${index + 1}`, steps }));
  expect(countGoalDays(days, createOwner(8000))).toBe(2);
});
