export const common = {
  appName: 'さんポイント',
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  continue: '次へ',
  done: '完了',
  save: '保存する',
  retry: 'もう一度試す',
  loading: '読み込み中です',
  loadFailed: '読み込めませんでした',
  select: '選んでください',
  openSettings: '設定を開く',
  today: '今日',
  yesterday: '昨日',
  dateRange: '{{start}}〜{{end}}',
  datesInYear: '{{year}}年{{dates}}',
  allAreas: '全地域',
  area: '地域',
  previousMonth: '前の月',
  nextMonth: '次の月',
  cachedOffline: 'オフラインです。{{time}} 時点の内容です。',
  cachedAfterFailure: '更新できませんでした。{{time}} 時点の内容です。',
  clearSearch: '入力を消す',
  copy: 'コピー',
  copied: 'コードをコピーしました',
  scanAgain: 'もう一度読み取る',
  cameraDeniedTitle: 'カメラを使えません',
  cameraDeniedMessage: 'スマホの設定でカメラを許可するか、コードを入力してください。',
};

export const units = {
  steps: '歩',
  points: 'pt',
  km: 'km',
  kcal: 'kcal',
  cm: 'cm',
  kg: 'kg',
  mmHg: 'mmHg',
  yenAmount: '¥{{amount}}',
  stepCount_one: '{{count, number}}歩',
  stepCount_other: '{{count, number}}歩',
  pointAmount: '{{points, number}} pt',
  pointGain: '+{{points, number}} pt',
};

export const datePatterns = {
  yearMonthDay: 'yyyy年M月d日',
  yearMonth: 'yyyy年M月',
  monthDayWeekday: 'M月d日（E）',
  shortMonthDayWeekday: 'M月d日（E）',
  monthDay: 'M月d日',
  month: 'M月',
  narrowMonth: 'M',
  weekday: 'E',
};

export const tabs = {
  Home: 'ホーム',
  Records: '記録',
  Ranking: 'ランキング',
  Events: 'イベント',
  Menu: 'メニュー',
};

export const exitPrompts = {
  unsavedInput: {
    title: '入力をやめますか？',
    message: '未保存の内容があれば、失われます。',
    discard: '入力をやめる',
    keepEditing: '入力を続ける',
  },
  recoveryCode: {
    title: 'コードは控えましたか？',
    message: 'この画面を閉じると、同じコードはもう表示できません。',
    discard: '画面を閉じる',
    keepEditing: 'コードに戻る',
  },
};

export const crash = {
  title: '画面を表示できませんでした',
  message: '保存した記録は残っています。もう一度お試しください。',
};
