export const sync = {
  syncing: '送信しています…',
  uploadedAt: '{{time}} に送信しました',
  notUploaded: 'まだ送信していません',
  offline: 'オフラインです。記録はこのスマホに保存されます。',
  offlineEntries_one: 'オフラインです。{{count}}件をこのスマホに保存しています。',
  offlineEntries_other: 'オフラインです。{{count}}件をこのスマホに保存しています。',
  pendingEntries_one: '{{count}}件が送信待ちです。自動で再送します。',
  pendingEntries_other: '{{count}}件が送信待ちです。自動で再送します。',
  failedEntries_one: '{{count}}件を送信できませんでした。{{reason}}',
  failedEntries_other: '{{count}}件を送信できませんでした。{{reason}}',
};
