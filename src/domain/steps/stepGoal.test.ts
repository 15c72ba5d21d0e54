import { clampGoal, countGoalDays, getSuggestedGoal, stepGoalSchema } from './stepGoal';

it.each([
  [1963, 8000],
  [1962, 6000],
])('suggests for birthYear %i in 2027 a goal of %i', (birthYear, expected) => {
  expect(getSuggestedGoal(birthYear, '2027-01-08')).toBe(expected);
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
  expect(countGoalDays([{ steps: 8000 }, { steps: 7999 }, { steps: 9000 }], 8000)).toBe(2);
});
