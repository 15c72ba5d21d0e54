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
  pointsExpiring: {
    title: '3週間以上前の記録が未送信です',
    message:
      '通信できる場所でアプリを開いてください。記録の日付から{{days}}日を過ぎると、ポイントが付きません。',
  },
  wrongClock: {
    title: 'スマホの日付と時刻がずれています',
    message: '記録の日時が正しく残りません。スマホの設定で「日付と時刻」を自動設定にしてください。',
  },
  lostEntries: {
    title: '未送信の記録を読み込めませんでした',
    message:
      'スマホで測った歩数は、自動で読み直します。最近の記録と手入力の歩数を確認し、足りないものはもう一度入力してください。',
  },
};
