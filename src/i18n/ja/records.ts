export const recordTypes = { bp: '血圧', weight: '体重', diet: '食事', checkup: '健診・検診' };

export const dietItems = { vegetables: '野菜', breakfast: '朝食', lessSalt: '減塩' };

export const checkupKinds = {
  specific: '特定健診',
  cancer: 'がん検診',
  dental: '歯科健診',
  other: 'その他の健診',
};

export const records = {
  listSeparator: '・',
  deletedValue: '削除した記録',
  type: '記録の種類',
  allTypes: 'すべて',
  shortTypes: { bp: '血圧', weight: '体重', diet: '食事', checkup: '健診' },
  pulse: '脈拍 {{pulse}}',
  deferredPoints: 'あと {{points}} pt 加算予定',
  syncStates: { pending: '送信待ち', uploaded: '送信済み', failed: '送信失敗' },
  retryUpload: 'もう一度送信する',
  emptyTitle: 'まだ記録がありません',
  emptyMessage: '血圧・体重・食事を記録すると、\n1日最大{{points}}ポイントたまります。',
  addFirst: '記録をはじめる',
  emptyTypeTitle: '{{type}}の記録はありません',
  emptyTypeMessage: '記録をつけると、\nここに表示されます。',
  showEarlier: '{{month}}より前を見る',
};

export const recordForm = {
  addTitle: '記録をつける',
  editTitle: '記録の修正',
  systolic: '最高血圧（上）',
  diastolic: '最低血圧（下）',
  pulse: '脈拍（任意）',
  pulseUnit: '回/分',
  weightKg: '体重',
  dietQuestion: 'できたことを選んでください',
  dietChoices: { vegetables: '野菜を食べた', breakfast: '朝食を食べた', lessSalt: '塩分を控えた' },
  dietHint: '1つにつき{{itemPoints}}ポイントたまります。',
  checkupQuestion: '受けた健診を選んでください',
  checkupHint: '種類ごとに年度に1回、{{points}}ポイントたまります。',
  date: '日付',
  checkupDate: '受けた日',
  time: '時刻',
  lastRecord: '前回：{{value}}（{{time}}）',
  finishOtherForm: 'この画面の入力を終えてから、血圧を記録してください。',
  fieldError: '{{field}}：{{message}}',
};

export const recordValidation = {
  systolicNotAboveDiastolic: '最高血圧は最低血圧より大きい値にしてください',
  noDietItem: '1つ以上選んでください',
  futureDate: '未来の日時は選べません',
  dateTooOld: '{{days}}日前までの日付を選んでください',
};

export const highPressureAdvice = {
  title: '{{value}} はかなり高い値です',
  message:
    '5分ほど安静にして、もう一度測ってください。高い値が続くときや体調が悪いときは、すぐ医師にご相談ください。',
};

export const saveOutcome = {
  saved: '保存しました',
  pending: 'このスマホに保存しました。ポイントは送信後に加算されます。',
  failed: 'このスマホに保存しましたが、送信できませんでした。{{reason}}',
  earned: '保存しました。+{{points}}\u00a0pt',
  earnedInPart:
    '保存しました。{{points}}ポイント獲得です。残りの{{deferredPoints}}ポイントは明日以降に加算されます。',
  deferred:
    '保存しました。今日は上限に達したため、{{deferredPoints}}ポイントは明日以降に加算されます。',
  reduced: '保存しました。この変更で{{points}}ポイント減りました。',
  checkupClaimed: '保存しました。この健診のポイントは、同じ年度に獲得済みです。',
  alreadyEarned: '保存しました。この日の分のポイントは獲得済みです。',
  capReached: '保存しました。1日の上限（{{cap}}ポイント）に達しているため、加算はありません。',
  dateOutOfRange: '保存しました。ポイントがたまるのは、{{days}}日前から今日までの記録です。',
};

export const recordDeletion = {
  open: 'この記録を削除',
  title: '記録を削除しますか？',
  removesPoints: 'この記録で獲得した\n{{points}}ポイントも取り消されます。',
  keepsPoints: '獲得済みのポイントは減りません。',
  confirm: '削除する',
  deleted: '削除しました',
  undo: '元に戻す',
};

export const recordChart = {
  title: 'グラフ',
  period: '期間',
  dayCount: '{{days}}日',
  average: '{{days}}日間の平均',
  dayPartAverages: { morning: '朝の平均', evening: '晩の平均' },
  dayPartNote:
    '朝は3:00〜11:59、晩は18:00〜翌2:59の測定です。点線は家庭血圧の目安で、診断ではありません。',
  systolic: '最高血圧',
  diastolic: '最低血圧',
  guide: '目安 {{value}}',
  latest: '最新（{{date}}）',
  change: '{{days}}日間の変化',
  bmi: 'BMI（体格指数）',
  bmiNote: 'BMIは体重と身長から計算します。18.5以上25未満が普通体重の目安で、診断ではありません。',
  pointAverage: '{{date}}（{{recordCount}}回の平均）',
  tapHint: 'グラフを押すと値が表示されます',
  summary: '{{type}}のグラフ。{{firstDate}} {{firstValue}} から、{{lastDate}} {{lastValue}} まで。',
  emptyTitle: '最近{{days}}日間の\n記録がありません',
  emptyMessage: '記録をつけると、\n変化をグラフで見られます。',
};
