export const stepGoal = {
  title: 'Daily goal',
  notChosen: '{{goal, number}} steps for now. Choose your own',
  field: 'Steps a day',
  hint: 'It applies from today, and does not change how you earn points.',
  decrease: 'Lower',
  increase: 'Raise',
  suggestion: 'We suggest {{goal, number}} steps',
  guideline:
    'Japan’s 2023 physical activity guide recommends {{adultSteps, number}} steps a day, or {{seniorSteps, number}} from age {{seniorAge}}. Choose what suits your health.',
  averageAndGuideline:
    'You have averaged {{averageSteps, number}} steps a day lately. {{guideline}}',
  useSuggestion: 'Use {{goal, number}} steps',
  saved: 'Goal saved',
};

export const stepHistory = {
  title: 'Step history',
  goalMet: 'Goal met',
  legend: 'Goal of {{goal, number}} steps met',
  changedGoalLegend: 'That day’s goal met',
  goalPercent: '{{percent}}% of goal',
  exceedsLimit: 'A day above {{limit, number}} steps is not ranked or added to your total so far.',
  editManualSteps: 'Change or remove',
  emptyDay: 'No steps on this day.',
  emptyMonthTitle: 'No steps in this month',
  emptyMonthMessage: 'Carry your phone when you walk, and each day will appear here.',
  monthTotal: 'Month total',
  goalDays_one: '{{count}} goal day',
  goalDays_other: '{{count}} goal days',
  yearTitle: 'Last 12 months',
  yearCaption: 'Average of days with steps. The dashed line is the overall average.',
  yearAverage: 'Overall average',
  bestMonth: 'Best month ({{month}})',
  lifetimeTitle: 'Total so far',
  lifetimeCaption: 'Since you joined on {{date}}',
  average: 'Average of days with steps',
  averageBeforeToday: 'Average of days with steps, before today',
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
  ageBand: '{{minAge}}\u00a0to\u00a0{{maxAge}}',
  oldestBand: '{{minAge}} or over',
  results: {
    up: 'You are {{steps, number}} steps a day above the average.',
    steady: 'You are right around the average.',
    down: 'The average is {{steps, number}} more steps a day. Go at your own pace.',
  },
  method:
    'Averaged as in the rankings: every day of the month so far is included, and a day without steps counts as 0. Typed steps do not count.',
};

export const health = {
  providers: { healthKit: 'Apple Health', healthConnect: 'Health Connect' },
  install: 'Open the store',
  notRequested: {
    title: 'Count your steps automatically',
    message: 'Let us read your steps from {{provider}} to earn up to {{points}}\u00a0pt a day.',
  },
  denied: {
    title: 'We can’t read your steps',
    message:
      'Allow access to earn up to {{points}}\u00a0pt a day. Steps you type in earn no points.',
  },
  needsInstall: {
    title: 'Health Connect is needed',
    message: 'Install or update Health Connect to count your steps automatically.',
  },
  unsupported: {
    title: 'This phone can’t share its steps',
    message: 'You can type steps in, but they earn no points. Health records and events still do.',
  },
  readFailed: {
    title: 'Your steps could not be updated',
    message: 'Your earlier steps are safe. Wait a moment and try again.',
  },
  noData: {
    title: 'No steps found',
    healthKit: 'In the Health app, tap your picture, then Apps, then Sanpoint, and turn on Steps.',
    healthConnect: 'Health Connect has no steps yet. Connect your step-counting app to it.',
  },
};

export const manualSteps = {
  title: 'Enter steps',
  date: 'Date',
  steps: 'Steps',
  totalHint: 'Enter the day’s total.',
  replacesStored: 'Enter the day’s total. It replaces the {{steps, number}} you entered.',
  notice: 'Steps you type in earn no points and are not ranked',
  replacementHint: 'If your phone later reports steps for that day, they replace these.',
  saved: 'Steps saved',
  remove: 'Remove the {{steps, number}} you entered',
  removed: 'Steps removed',
  undo: 'Undo',
  alreadyMeasured: 'Your phone measured steps on this day. Choose another day.',
};
