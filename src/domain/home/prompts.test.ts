import { isGoalReviewDue, isInWelcomePeriod, selectHomePrompt } from './prompts';

it.each([
  [['goal', 'recoveryCode', 'weeklySummary', 'welcome'], false, 'welcome'],
  [['goal', 'recoveryCode', 'weeklySummary'], false, 'weeklySummary'],
  [['goal', 'recoveryCode', 'weeklySummary'], true, 'recoveryCode'],
  [['goal', 'recoveryCode'], false, 'recoveryCode'],
  [['weeklySummary'], true, 'weeklySummary'],
  [['goal'], false, 'goal'],
  [[], false, undefined],
])('from %j with wasSummaryShownEarlier %s selects %s', (kinds, wasShownEarlier, expected) => {
  const isDue = Object.fromEntries(kinds.map((kind) => [kind, true]));
  expect(selectHomePrompt(isDue, wasShownEarlier)).toBe(expected);
});

it.each([
  ['2027-01-07', true],
  ['2027-01-08', false],
])('after a sign-up on 1 January, %s is in the welcome period: %s', (today, expected) => {
  expect(isInWelcomePeriod('2027-01-01', today)).toBe(expected);
});

it.each([
  [null, true],
  ['2027-01-02', false],
  ['2027-01-01', true],
])('with reviewedOn %s, a goal review is due on 31 January: %s', (reviewedOn, expected) => {
  expect(isGoalReviewDue(reviewedOn, '2027-01-31')).toBe(expected);
});
