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
};
