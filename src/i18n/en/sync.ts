export const sync = {
  syncing: 'Uploading…',
  uploadedAt: 'Uploaded at {{time}}',
  notUploaded: 'Not uploaded yet',
  offline: 'Offline. New entries are saved on this phone.',
  offlineEntries_one: 'Offline. {{count}} entry is saved on this phone.',
  offlineEntries_other: 'Offline. {{count}} entries are saved on this phone.',
  pendingEntries_one: '{{count}} entry is waiting. We will try again shortly.',
  pendingEntries_other: '{{count}} entries are waiting. We will try again shortly.',
  failedEntries_one: '{{count}} entry was not uploaded. {{reason}}',
  failedEntries_other: '{{count}} entries were not uploaded. {{reason}}',
  pointsExpiring: {
    title: 'Entries from over three weeks ago are still unsent',
    message:
      'Open the app where you have a connection to send them. They earn no points once they are over {{days}} days old.',
  },
  wrongClock: {
    title: 'Your phone’s clock is wrong',
    message:
      'New entries will get the wrong time. Turn on automatic date and time in your phone’s settings.',
  },
  lostEntries: {
    title: 'Some unsent entries could not be read',
    message:
      'Measured steps are read again automatically. Check your recent records and typed steps, and enter any missing ones again.',
  },
};
