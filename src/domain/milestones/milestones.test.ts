import { listReachedMilestones, selectNewMilestones } from './milestones';

const TIERS = [{ id: 'bronze' }, { id: 'silver' }];

function listNewIds(achievements, seenIds = []) {
  const reachedMilestones = listReachedMilestones({
    tiers: [],
    bloodPressureDayCount: 0,
    goalDayCount: 0,
    ...achievements,
  });
  return selectNewMilestones(reachedMilestones, seenIds).map(({ id }) => id);
}

it.each([
  [6, []],
  [7, ['bloodPressureDays7']],
  [29, ['bloodPressureDays7']],
  [30, ['bloodPressureDays30']],
])('for bloodPressureDayCount %i returns %j', (bloodPressureDayCount, expected) => {
  expect(listNewIds({ bloodPressureDayCount })).toEqual(expected);
});

it('returns the highest milestone of each kind, the tier first', () => {
  expect(listNewIds({ tiers: TIERS, bloodPressureDayCount: 30, goalDayCount: 1 })).toEqual([
    'tier_silver',
    'bloodPressureDays30',
    'firstGoalDay',
  ]);
});

it('omits a seen milestone', () => {
  expect(listNewIds({ goalDayCount: 2 }, ['firstGoalDay'])).toEqual([]);
});

it('omits an unseen tier below a seen one', () => {
  expect(listNewIds({ tiers: TIERS }, ['tier_silver'])).toEqual([]);
});
