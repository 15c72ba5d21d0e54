import { stepGoalSchema } from '../../src/domain/steps/stepGoal';
import { isUserUpdateAllowed, seedUser } from '../support/rules';

const PAST_GOAL = { endDate: '2026-01-07', goal: 6000 };

describe.each([
  { dailyStepGoal: 6000 },
  { pastStepGoals: [PAST_GOAL] },
  { seenStampCount: 7 },
  { seenMilestoneIds: ['firstGoalDay'] },
])('%j', (fields) => {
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
  ['a negative seenStampCount', { seenStampCount: -1 }],
  ['a seenStampCount that is a string', { seenStampCount: '7' }],
  ['courseStartMunicipalityId', { courseStartMunicipalityId: '35204' }],
  ['pastStepGoals that is not a list', { pastStepGoals: PAST_GOAL }],
  ['a past goal that ends in 2999', { pastStepGoals: [{ ...PAST_GOAL, endDate: '2999-01-01' }] }],
  ['a past goal of 999', { pastStepGoals: [{ ...PAST_GOAL, goal: 999 }] }],
  ['a past goal with a malformed endDate', { pastStepGoals: [{ ...PAST_GOAL, endDate: 'May' }] }],
  ['a past goal with an unknown field', { pastStepGoals: [{ ...PAST_GOAL, points: 1 }] }],
])('denies the owner %s', async (_, fields) => {
  expect(await isUserUpdateAllowed(fields)).toBe(false);
});

it.each([
  ['appending to', [PAST_GOAL, { endDate: '2026-02-07', goal: null }], true],
  ['rewriting', [{ ...PAST_GOAL, goal: 1000 }], false],
  ['clearing', [], false],
])('%s the stored pastStepGoals as %j is allowed: %s', async (_, pastStepGoals, expected) => {
  await seedUser('owner', { pastStepGoals: [PAST_GOAL] });
  expect(await isUserUpdateAllowed({ pastStepGoals })).toBe(expected);
});
