import { stepGoalSchema } from '../../src/domain/steps/stepGoal';
import { isUserUpdateAllowed } from '../support/rules';

describe.each([{ dailyStepGoal: 6000 }, { seenMilestoneIds: ['firstGoalDay'] }])('%j', (fields) => {
  it.each([
    ['owner', true],
    ['otherUser', false],
    ['signedOut', false],
  ])('an update by %s is allowed: %s', async (actor, expected) => {
    expect(await isUserUpdateAllowed(fields, actor)).toBe(expected);
  });
});

describe.each([
  [999, false],
  [1000, true],
  [30_000, true],
  [30_001, false],
  [6000.5, false],
])('dailyStepGoal %d is valid: %s', (dailyStepGoal, expected) => {
  it('in the rules', async () => {
    expect(await isUserUpdateAllowed({ dailyStepGoal })).toBe(expected);
  });

  it('in the schema', () => {
    expect(stepGoalSchema.isValidSync({ dailyStepGoal })).toBe(expected);
  });
});

it.each([
  ['a goal that is a string', { dailyStepGoal: '6000' }],
  ['a goal together with pointsBalance', { dailyStepGoal: 6000, pointsBalance: 999 }],
  ['seenMilestoneIds that is not a list', { seenMilestoneIds: 'firstGoalDay' }],
  ['201 milestone ids', { seenMilestoneIds: Array(201).fill('id') }],
  ['a milestone id of 10,001 characters', { seenMilestoneIds: ['x'.repeat(10_001)] }],
])('denies the owner %s', async (_, fields) => {
  expect(await isUserUpdateAllowed(fields)).toBe(false);
});
