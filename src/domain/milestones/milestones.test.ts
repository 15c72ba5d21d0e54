import {
  countReadingDays,
  isMilestoneGoalDay,
  listReachedMilestones,
  selectNewMilestones,
} from './milestones';

const TIERS = [{ id: 'bronze' }, { id: 'silver' }];
const NO_ACHIEVEMENTS = { tiers: [], bloodPressureDayCount: 0, hasGoalDay: false };

function listNewIds(achievements, seenIds = []) {
  const reachedMilestones = listReachedMilestones({ ...NO_ACHIEVEMENTS, ...achievements }, seenIds);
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

it.each([
  ['2027-01-07T21:00', 1],
  ['2027-01-08T00:30', 1],
  ['2027-01-08T07:00', 2],
])('counts readings at 2027-01-07T07:00 and %s as %i days', (secondTime, expected) => {
  const readings = ['2027-01-07T07:00', secondTime].map((time) => ({
    recordedAt: Date.parse(`${time}+09:00`),
  }));
  expect(countReadingDays(readings)).toBe(expected);
});

it('returns the highest milestone of each kind, the tier first', () => {
  expect(listNewIds({ tiers: TIERS, bloodPressureDayCount: 30, hasGoalDay: true })).toEqual([
    'tier_silver',
    'bloodPressureDays30',
    'firstGoalDay',
  ]);
});

it('omits a seen milestone', () => {
  expect(listNewIds({ hasGoalDay: true }, ['firstGoalDay'])).toEqual([]);
});

it('omits an unseen tier below a seen one', () => {
  expect(listNewIds({ tiers: TIERS }, ['tier_silver'])).toEqual([]);
});

it('lists a seen milestone whose days are no longer counted', () => {
  expect(listReachedMilestones(NO_ACHIEVEMENTS, ['bloodPressureDays7'])).toMatchObject([
    { id: 'bloodPressureDays7' },
  ]);
});

it.each([
  ['2027-01-07', 5000, false],
  ['2027-01-08', 5000, false],
  ['2027-01-08', 8000, true],
  ['2027-01-09', 5000, true],
])(
  'with the goal lowered from 8,000 to 4,000 on 8 January, %s with %i steps counts: %s',
  (date, steps, expected) => {
    const owner = { dailyStepGoal: 4000, pastStepGoals: [{ endDate: '2027-01-07', goal: 8000 }] };
    expect(isMilestoneGoalDay({ date, steps }, owner)).toBe(expected);
  },
);
