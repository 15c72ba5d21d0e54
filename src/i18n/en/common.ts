export const common = {
  appName: 'Sanpoint',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  continue: 'Continue',
  done: 'Done',
  save: 'Save',
  retry: 'Retry',
  loading: 'Loading',
  loadFailed: 'Could not load this',
  select: 'Select',
  openSettings: 'Open settings',
  today: 'Today',
  yesterday: 'Yesterday',
  dateRange: '{{start}} – {{end}}',
  datesInYear: '{{dates}} {{year}}',
  allAreas: 'All areas',
  area: 'Area',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  cachedOffline: 'Offline. Showing the copy from {{time}}.',
  cachedAfterFailure: 'Could not refresh. Showing the copy from {{time}}.',
  clearSearch: 'Clear the search',
  copy: 'Copy',
  copied: 'Code copied',
  scanAgain: 'Scan again',
  cameraDeniedTitle: 'We can’t use the camera',
  cameraDeniedMessage: 'Allow the camera in your phone’s settings, or type the code instead.',
};

export const units = {
  steps: 'steps',
  points: 'pt',
  km: 'km',
  kcal: 'kcal',
  cm: 'cm',
  kg: 'kg',
  mmHg: 'mmHg',
  yenAmount: '¥{{amount}}',
  stepCount_one: '{{count, number}} step',
  stepCount_other: '{{count, number}} steps',
  pointAmount: '{{points, number}} pt',
  pointGain: '+{{points, number}} pt',
};

export const datePatterns = {
  yearMonthDay: 'd MMM yyyy',
  yearMonth: 'MMMM yyyy',
  monthDayWeekday: 'EEEE, d MMMM',
  shortMonthDayWeekday: 'EEE d MMM',
  monthDay: 'd MMM',
  month: 'MMM',
  narrowMonth: 'MMMMM',
  weekday: 'EEE',
};

export const tabs = {
  Home: 'Home',
  Records: 'Records',
  Ranking: 'Ranking',
  Events: 'Events',
  Menu: 'Menu',
};

export const exitPrompts = {
  unsavedInput: {
    title: 'Discard what you entered?',
    message: 'Anything unsaved will be lost.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  recoveryCode: {
    title: 'Have you saved the code?',
    message: 'It cannot be shown again after you leave this screen.',
    discard: 'Leave this screen',
    keepEditing: 'Back to the code',
  },
};

export const crash = {
  title: 'This screen could not be shown',
  message: 'Your saved records are safe. Please try again.',
};
