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

export const seriesNames = {
  morning: 'Morning',
  evening: 'Evening',
  daytime: 'Daytime',
  weight: 'Weight',
  movingAverage: '7-day average',
  weeklyAverage: 'Weekly average',
};

export const thresholds = {
  guide: 'Guide {{value}} mmHg',
  target: 'Doctor’s target {{value}} mmHg',
};

export const records = {
  listSeparator: ', ',
  listEnd: '{{others}} and {{last}}',
  slots: { morning: 'Morning pressure', evening: 'Evening pressure', daytime: 'Daytime pressure' },
  high: 'High',
  highLegend: '▲High: {{threshold}} or above',
  medication: 'Medicine',
  addReading: 'Add',
  eveningStart: 'From {{hour}}:00',
  noReading: 'No reading',
  deletedValue: 'Deleted record',
  type: 'Record type',
  allTypes: 'All',
  shortTypes: { bp: 'Pressure', weight: 'Weight', diet: 'Diet', checkup: 'Check-up' },
  pulse: 'Pulse {{pulse}}',
  deferredPoints: '{{points}} pt to come',
  syncStates: {
    pending: 'Pending',
    uploaded: 'Uploaded',
    failed: 'Failed',
    deletionFailed: 'Deletion failed',
  },
  retryUpload: 'Upload again',
  emptyTitle: 'No records yet',
  emptyMessage: 'Log your blood pressure, weight and diet to earn up to {{points}} points a day.',
  addFirst: 'Add your first record',
  noRecentTitle: 'No recent records',
  emptyTypeTitle: '{{type}}: no records',
  emptyTypeMessage: 'Add one and it will appear here.',
  showEarlier: 'Show before {{month}}',
};

export const recordTrends = {
  open: { bp: 'Blood pressure chart', weight: 'Weight chart' },
  pressure: '{{slot}} · {{days}}-day avg',
  weight: '{{days}}-day weight {{change}}',
  empty: 'Nothing recent',
};

export const recordForm = {
  addTitle: 'Add record',
  editTitle: 'Edit record',
  systolic: 'Systolic (upper)',
  diastolic: 'Diastolic (lower)',
  pulse: 'Pulse (optional)',
  columns: { systolic: 'Systolic', diastolic: 'Diastolic', pulse: 'Pulse (optional)' },
  readings: { first: 'First reading', second: 'Second reading (optional)' },
  secondReading: 'Second reading',
  average: 'Average of the two',
  swap: 'Swap to {{value}}',
  tookMedication: 'Took my medicine',
  note: 'Note (optional)',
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
  checkupCapHint:
    'Earning them fills today’s limit of {{cap}} pt, so enter today’s blood pressure, weight and diet before you save.',
  changeTime: 'Change the date or time',
  timeSummaries: {
    bp: '{{date}} {{time}} ({{slot}})',
    weight: '{{date}} {{time}}',
    diet: '{{date}} {{time}}',
    checkup: 'Date: {{date}}',
  },
  date: 'Date',
  checkupDate: 'Date of the check-up',
  time: 'Time',
  typeNames: { bp: 'blood pressure', weight: 'weight', diet: 'diet', checkup: 'check-up' },
  typeStatuses: { filled: 'Filled in', invalid: 'Has an error' },
  saveTypes: 'Save {{types}}',
  clear: 'Clear the {{type}}',
  lastRecord: 'Last: {{value}} ({{time}})',
  finishOtherForm: 'Finish this screen first, then log your blood pressure.',
  fieldError: '{{field}}: {{message}}',
};

export const recordValidation = {
  systolicNotAboveDiastolic: 'Systolic must exceed diastolic',
  noteTooLong: 'Keep the note to {{max}} characters',
  noDietItem: 'Tick at least one',
  futureDate: 'The date and time cannot be in the future',
  dateTooOld: 'Choose a date within the last {{days}} days',
};

export const highPressureAdvice = {
  title: '{{value}} is a very high reading',
  message:
    'Rest for five minutes and measure again. If it stays this high or you feel unwell, contact a doctor straight away.',
  emergencyMessage:
    'Call 119 if you have chest pain, shortness of breath, numbness or difficulty speaking.',
};

export const saveOutcome = {
  saved: 'Saved',
  pending: 'Saved on this phone. It will be uploaded automatically.',
  pendingPoints: 'Saved on this phone. Points follow once it is uploaded.',
  failed: 'Saved on this phone, but not uploaded. {{reason}}',
  earned: 'Saved. +{{points}} pt',
  earnedInPart: 'Saved. {{points}} pt now, {{deferredPoints}} more over the next days.',
  deferred: 'Saved. Today’s limit is reached, so {{deferredPoints}} pt follow over the next days.',
  reduced: 'Saved. This change removed {{points}} pt.',
  checkupClaimed:
    'Saved. This kind of check-up has already earned its points for that fiscal year.',
  alreadyEarned: 'Saved. That day has already earned these points.',
  capReached: 'Saved. No points, because the daily limit of {{cap}} pt is reached.',
  beforeSignUp: 'Saved. Records earn points from the day you signed up.',
  dateOutOfRange: 'Saved. Only today and the last {{days}} days earn points.',
};

export const checkupChange = {
  title: 'This change removes {{points}} pt',
  message:
    'That kind of check-up has already earned its points for the fiscal year. If you save, this record loses its {{points}} pt, including any still to come.',
  confirm: 'Save the change',
};

export const recordDeletion = {
  open: 'Delete this record',
  title: 'Delete this record?',
  removesPoints: 'The {{points}} pt that it earned will be removed too.',
  keepsPoints: 'You keep the points you have earned.',
  confirm: 'Delete',
  deleted: 'Record deleted',
  failed: 'The record was not deleted. {{reason}}',
  undo: 'Undo',
};

export const recordChart = {
  title: 'Chart',
  period: 'Period',
  dayCount: '{{days}} days',
  slotAverages: {
    morning: 'Morning average',
    evening: 'Evening average',
    daytime: 'Daytime average',
  },
  dayPartNote:
    'Morning is 3:00–11:59 and evening is 18:00–2:59. The upper lines are systolic and the lower ones diastolic. This app gives no diagnosis.',
  latest: 'Latest ({{date}})',
  change: '{{days}}-day change',
  bmi: 'BMI',
  weightNote: 'The chart uses the first weight of each day.',
  bmiNote:
    'BMI uses the height in your profile. From 18.5 to under 25 is the standard range: a guide, not a diagnosis.',
  childBmiNote:
    'BMI uses the height in your profile. The range for adults does not apply while you are growing.',
  tapHint: 'Tap the chart to see a value',
  selection: 'Showing {{date}}',
  pressureSummary: 'Blood pressure chart. Averages over {{days}} days: {{averages}}.',
  weightSummary:
    'Weight chart, from {{firstValue}} kg ({{firstDate}}) to {{lastValue}} kg ({{lastDate}}).',
  emptyTitle: 'No records in the last {{days}} days',
  emptyMessage: 'Add a record to see your trend here.',
};

export const highAverage = {
  subjects: {
    morning: 'Your morning average is',
    evening: 'Your evening average is',
    both: 'Your morning and evening averages are',
  },
  titles: {
    guide: '{{subject}} at or above the guide',
    target: '{{subject}} at or above your doctor’s target',
  },
  message: 'If this continues, show these records to your doctor.',
};

export const bloodPressureTarget = {
  open: { guide: 'Set doctor’s target', target: 'Change' },
  title: 'Doctor’s target',
  introduction: 'Enter the target that your doctor gave you for readings at home, in mmHg.',
  note: 'It replaces the guide of {{guide}} mmHg in the High marks, the chart’s dashed lines and the report. It can differ from the target for readings at the clinic. If you are unsure, ask your doctor.',
  remove: 'Reset to the guide, {{guide}}',
};
