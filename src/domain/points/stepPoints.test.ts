import { getNextStepAward } from './stepPoints';

it.each([
  [4999, 0, { remainingSteps: 1, additionalPoints: 5 }],
  [5000, 0, { remainingSteps: 3000, additionalPoints: 5 }],
  [8000, 5, null],
  [4000, 5, { remainingSteps: 4000, additionalPoints: 5 }],
  [7000, 10, null],
])('for %i steps and %i paid points returns the next award %j', (steps, paidPoints, expected) => {
  expect(getNextStepAward(steps, paidPoints)).toEqual(expected);
});
