export const events = {
  detailTitle: 'イベント',
  eventCount_one: 'イベント{{count}}件',
  eventCount_other: 'イベント{{count}}件',
  range: '{{start}}〜{{end}}',
  rangeEnd: '〜{{end}}',
  from: '{{date}}{{time}} から',
  until: '{{date}}{{time}} まで',
  location: '{{venue}}（{{municipality}}）',
  openMap: '地図を開く',
  attendancePoints: '参加で +{{points, number}} pt',
  statuses: {
    upcoming: '開催予定',
    running: '開催中',
    checkedIn: '参加済み',
    ended: '終了',
  },
  emptyDay: { title: 'この日の開催はありません', message: '印のついた日を選んでください。' },
  emptyMonth: { title: 'この月の開催はありません', message: 'ほかの月や地域をご覧ください。' },
  showNext: '次の開催日：{{date}}',
  notFound: {
    title: 'イベントが\n見つかりません',
    message: '中止か、日程変更の\n可能性があります。',
    action: 'カレンダーを見る',
  },
};

export const checkIn = {
  title: 'チェックイン',
  enterAgain: 'コードを再入力',
  hints: {
    upcoming: '{{date}} {{time}} からチェックインできます',
    running: 'コードは会場に掲示されています',
    checkedIn: 'ご参加ありがとうございます',
    ended: 'チェックインの受付は終了しました',
    offline: 'チェックインには通信が必要です',
  },
  method: 'チェックインの方法',
  methods: { keyboard: '手で入力', camera: 'QRコード' },
  code: 'イベントのコード',
  codeHint: '会場に掲示されています。小文字でも入力できます。',
  submit: 'コードを送信する',
  scanHint: '会場のQRコードを、枠の中に写してください。',
  scanAgain: 'もう一度読み取る',
  invalidQrCode: 'チェックイン用のQRコードではありません。',
  cameraDeniedTitle: 'カメラを使えません',
  cameraDeniedMessage: 'スマホの設定でカメラを許可するか、コードを入力してください。',
  confirmation: 'チェックインしました',
  balance: '合計 {{points, number}} pt',
};

export const bloodPressurePage = {
  title: '血圧のページ',
  subtitle: '家庭で測る理由と測り方',
  loadFailed: 'ページを読み込めません',
  unavailable: 'ただいまページを表示できません。しばらくしてから、もう一度お試しください。',
  addRecord: '血圧を記録する',
};
