export const recordTypes = {
  bp: 'Blood pressure',
  weight: 'Weight',
  diet: 'Diet',
  checkup: 'Check-up',
};

export const dietItems = {
  vegetables: 'Vegetables',
  breakfast: 'Breakfast',
  lessSalt: 'Less salt',
};

export const checkupKinds = {
  specific: 'Specific health check-up',
  cancer: 'Cancer screening',
  dental: 'Dental check-up',
  other: 'Other check-up',
};

export const records = {
  listSeparator: ', ',
  deletedValue: 'Deleted record',
  type: 'Record type',
  allTypes: 'All',
  shortTypes: { bp: 'Pressure', weight: 'Weight', diet: 'Diet', checkup: 'Check-up' },
  pulse: 'Pulse {{pulse}}',
  deferredPoints: '{{points}} pt to come',
  syncStates: { pending: 'Pending', uploaded: 'Uploaded', failed: 'Failed' },
  retryUpload: 'Upload again',
  emptyTitle: 'No records yet',
  emptyMessage: 'Log your blood pressure, weight and diet to earn up to {{points}} points a day.',
  addFirst: 'Add your first record',
  emptyTypeTitle: '{{type}}: no records',
  emptyTypeMessage: 'Add one and it will appear here.',
  showEarlier: 'Show before {{month}}',
};

export const recordForm = {
  addTitle: 'Add record',
  editTitle: 'Edit record',
  systolic: 'Systolic (upper)',
  diastolic: 'Diastolic (lower)',
  pulse: 'Pulse (optional)',
  pulseUnit: '/min',
  weightKg: 'Your weight',
  dietQuestion: 'Tick what you did',
  dietChoices: {
    vegetables: 'Ate vegetables',
    breakfast: 'Ate breakfast',
    lessSalt: 'Used less salt',
  },
  dietHint: 'Each item earns {{itemPoints}} pt a day.',
  checkupQuestion: 'Which check-up did you have?',
  checkupHint: 'Each kind earns {{points}} pt, once a fiscal year.',
  date: 'Date',
  checkupDate: 'Date of the check-up',
  time: 'Time',
  lastRecord: 'Last: {{value}} ({{time}})',
  finishOtherForm: 'Finish this screen first, then log your blood pressure.',
  fieldError: '{{field}}: {{message}}',
};

export const recordValidation = {
  systolicNotAboveDiastolic: 'Systolic must exceed diastolic',
  noDietItem: 'Tick at least one',
  futureDate: 'The date and time cannot be in the future',
  dateTooOld: 'Choose a date within the last {{days}} days',
};

export const highPressureAdvice = {
  title: '{{value}} is a very high reading',
  message:
    'Rest for five minutes and measure again. If it stays this high or you feel unwell, contact a doctor straight away.',
};

export const saveOutcome = {
  saved: 'Saved',
  pending: 'Saved on this phone. Points follow once it is uploaded.',
  failed: 'Saved on this phone, but not uploaded. {{reason}}',
  earned: 'Saved. +{{points}} pt',
  earnedInPart: 'Saved. {{points}} pt now, {{deferredPoints}} more over the next days.',
  deferred: 'Saved. Today’s limit is reached, so {{deferredPoints}} pt follow over the next days.',
  reduced: 'Saved. This change removed {{points}} pt.',
  checkupClaimed:
    'Saved. This kind of check-up has already earned its points for that fiscal year.',
  alreadyEarned: 'Saved. That day has already earned these points.',
  capReached: 'Saved. No points, because the daily limit of {{cap}} pt is reached.',
  dateOutOfRange: 'Saved. Only today and the last {{days}} days earn points.',
};

export const recordDeletion = {
  open: 'Delete this record',
  title: 'Delete this record?',
  removesPoints: 'The {{points}} pt that it earned will be removed too.',
  keepsPoints: 'You keep the points you have earned.',
  confirm: 'Delete',
  deleted: 'Record deleted',
  undo: 'Undo',
};

export const recordChart = {
  title: 'Chart',
  period: 'Period',
  dayCount: '{{days}} days',
  average: '{{days}}-day average',
  dayPartAverages: { morning: 'Morning average', evening: 'Evening average' },
  dayPartNote:
    'Morning is 3:00–11:59 and evening is 18:00–2:59. The dotted lines are a guide for home readings, not a diagnosis.',
  systolic: 'Systolic',
  diastolic: 'Diastolic',
  guide: 'Guide {{value}}',
  latest: 'Latest ({{date}})',
  change: '{{days}}-day change',
  bmi: 'BMI',
  bmiNote:
    'BMI uses the height in your profile. From 18.5 to under 25 is the standard range: a guide, not a diagnosis.',
  pointAverage: '{{date}} (average of {{recordCount}})',
  tapHint: 'Tap the chart to see a value',
  summary: '{{type}} chart, from {{firstValue}} ({{firstDate}}) to {{lastValue}} ({{lastDate}}).',
  emptyTitle: 'No records in the last {{days}} days',
  emptyMessage: 'Add a record to see your trend here.',
};
