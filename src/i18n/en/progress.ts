export const stepGoal = {
  title: 'Daily goal',
  notChosen: '{{goal, number}} steps suggested. Choose your own',
  field: 'Steps a day',
  hint: 'Your goal does not change how you earn points.',
  decrease: 'Lower',
  increase: 'Raise',
  suggestion: 'We suggest {{goal, number}} steps',
  guideline:
    'Japan’s 2023 physical activity guide recommends {{adultSteps, number}} steps a day, or {{seniorSteps, number}} from age {{seniorAge}}. Choose what suits your health.',
  useSuggestion: 'Use {{goal, number}} steps',
  saved: 'Goal saved',
};

export const stepHistory = {
  title: 'Step history',
  goalMet: 'Goal met',
  legend: 'Goal of {{goal, number}} steps met',
  goalPercent: '{{percent}}% of goal',
  exceedsLimit: 'A day above {{limit, number}} steps is not ranked.',
  emptyDay: 'No steps on this day.',
  emptyMonthTitle: 'No steps in this month',
  emptyMonthMessage: 'Carry your phone when you walk, and each day will appear here.',
  monthTotal: 'Month total',
  goalDays_one: '{{count}} goal day',
  goalDays_other: '{{count}} goal days',
  average: 'Average of recorded days',
  bestDay: 'Best day ({{date}})',
};

export const cohortComparison = {
  title: 'You and people your age',
  you: 'You',
  cohorts: {
    m: 'Men aged {{ages}}',
    f: 'Women aged {{ages}}',
    other: 'Aged {{ages}}, sex “Other”',
  },
  ageBand: '{{minAge}}–{{maxAge}}',
  oldestBand: '{{minAge}} or over',
  results: {
    up: 'You are {{steps, number}} steps a day above the average.',
    steady: 'You are right around the average.',
    down: 'The average is {{steps, number}} more steps a day. Go at your own pace.',
  },
  method: 'Daily averages for this month. A day without steps counts as 0.',
};

export const weeklySummary = {
  title: 'Your week in review',
  dismiss: 'Dismiss last week’s summary',
  stepsPerDay: 'steps a day',
  trends: {
    up: 'That is {{change, number}} more a day than the week before. Well done.',
    steady: 'About the same as the week before. You are keeping a steady pace.',
    down: 'The week before was {{previousAverageSteps, number}}. Quieter weeks happen, and every step still counts.',
  },
  noComparison: 'A good start. Keep walking at your own pace.',
  goalDays: 'Goal met',
  goalDaysUnit: 'of 7 days',
  points: 'Points',
  rank: 'of {{rowCount, number}} ranked',
  rankValue: 'No. {{rank, number}}',
};

export const milestones = {
  tier: {
    title: '{{name}} card unlocked',
    message: 'You reached {{points, number}} points. Your points stay yours when you use the card.',
  },
  bloodPressureDays: {
    title: 'Blood pressure logged on {{days}} days',
    message: 'Well done. You can make a report for your doctor from the chart.',
  },
  firstGoalDay: {
    title: 'Your first goal day',
    message: 'Well done. Every goal day counts, in a row or not.',
  },
  openCard: 'See your card',
  later: 'Later',
  dismiss: 'Carry on',
};
