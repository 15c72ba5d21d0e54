export const health = {
  providers: { healthKit: 'Apple Health', healthConnect: 'Health Connect' },
  install: 'Open the store',
  notRequested: {
    title: 'Count your steps automatically',
    message: 'Let us read your steps from {{provider}} to earn up to {{points}} pt a day.',
  },
  denied: {
    title: 'We can’t read your steps',
    message: 'Allow access to earn up to {{points}} pt a day. Steps you type in earn no points.',
  },
  needsInstall: {
    title: 'Health Connect is needed',
    message: 'Install or update Health Connect to count your steps automatically.',
  },
  unsupported: {
    title: 'This phone can’t share its steps',
    message: 'You can type steps in, for no points. Health records and events still earn points.',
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
  alreadyMeasured: 'Your phone measured steps on this day. Choose another day.',
};
