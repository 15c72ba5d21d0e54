export const recordTypes = { bp: '血圧', weight: '体重', diet: '食事', checkup: '健診・検診' };

export const dietItems = { vegetables: '野菜', breakfast: '朝食', lessSalt: '減塩' };

export const checkupKinds = {
  specific: '特定健診',
  cancer: 'がん検診',
  dental: '歯科健診',
  other: 'その他の健診',
};

export const seriesNames = {
  morning: '朝',
  evening: '晩',
  daytime: '日中',
  weight: '体重',
  movingAverage: '7日平均',
  weeklyAverage: '週の平均',
};

export const thresholds = { guide: '目安 {{value}} mmHg', target: '医師の目標値 {{value}} mmHg' };

export const records = {
  listSeparator: '・',
  listEnd: '{{others}}と{{last}}',
  slots: { morning: '朝の血圧', evening: '晩の血圧', daytime: '日中の血圧' },
  high: '高め',
  highLegend: '▲高め：{{threshold}} 以上',
  medication: '服薬',
  addReading: '記録する',
  eveningStart: '{{hour}}:00から',
  noReading: '記録なし',
  deletedValue: '削除した記録',
  type: '記録の種類',
  allTypes: 'すべて',
  shortTypes: { bp: '血圧', weight: '体重', diet: '食事', checkup: '健診' },
  pulse: '脈拍 {{pulse}}',
  deferredPoints: 'あと {{points}} pt 加算予定',
  syncStates: {
    pending: '送信待ち',
    uploaded: '送信済み',
    failed: '送信失敗',
    deletionFailed: '削除失敗',
  },
  retryUpload: 'もう一度送信する',
  emptyTitle: 'まだ記録がありません',
  emptyMessage: '血圧・体重・食事を記録すると、1日最大{{points}}ポイントたまります。',
  addFirst: '記録をはじめる',
  noRecentTitle: '最近の記録はありません',
  emptyTypeTitle: '{{type}}の記録はありません',
  emptyTypeMessage: '記録をつけると、ここに表示されます。',
  showEarlier: '{{month}}より前を見る',
};

export const recordTrends = {
  open: { bp: '血圧のグラフ', weight: '体重のグラフ' },
  pressure: '{{slot}}の血圧 · {{days}}日平均',
  weight: '体重 · {{days}}日で\u00a0{{change}}',
  empty: '最近の記録なし',
};

export const recordForm = {
  addTitle: '記録をつける',
  editTitle: '記録の修正',
  systolic: '最高血圧（上）',
  diastolic: '最低血圧（下）',
  pulse: '脈拍（任意）',
  columns: { systolic: '最高（上）', diastolic: '最低（下）', pulse: '脈拍（任意）' },
  readings: { first: '1回目', second: '2回目（任意）' },
  secondReading: '2回目',
  average: '2回の平均',
  swap: '入れ替えて {{value}} にする',
  tookMedication: '血圧の薬を飲んだ',
  note: 'メモ（任意）',
  pulseUnit: '回/分',
  weightKg: '体重',
  dietQuestion: 'できたことを選んでください',
  dietChoices: { vegetables: '野菜を食べた', breakfast: '朝食を食べた', lessSalt: '塩分を控えた' },
  dietHint: '1つにつき{{itemPoints}}ポイントたまります。',
  checkupQuestion: '受けた健診を選んでください',
  checkupHint: '種類ごとに年度に1回、{{points}}ポイントがたまります。',
  checkupCapHint:
    'このポイントが付くと、今日の上限（{{cap}}ポイント）に達します。今日の血圧・体重・食事がまだなら、一緒に保存してください。',
  changeTime: '日時を変更',
  timeSummaries: {
    bp: '{{date}} {{time}}（{{slot}}）',
    weight: '{{date}} {{time}}',
    diet: '{{date}} {{time}}',
    checkup: '受けた日 {{date}}',
  },
  date: '日付',
  checkupDate: '受けた日',
  time: '時刻',
  typeNames: { bp: '血圧', weight: '体重', diet: '食事', checkup: '健診' },
  typeStatuses: { filled: '入力済み', invalid: '入力に誤りがあります' },
  saveTypes: '{{types}}を保存する',
  clear: '{{type}}の入力を消す',
  lastRecord: '前回：{{value}}（{{time}}）',
  finishOtherForm: 'この画面の入力を終えてから、血圧を記録してください。',
  fieldError: '{{field}}：{{message}}',
};

export const recordValidation = {
  systolicNotAboveDiastolic: '最高血圧は最低血圧より大きい値にしてください',
  noteTooLong: 'メモは{{max}}文字以内にしてください',
  noDietItem: '1つ以上選んでください',
  futureDate: '未来の日時は選べません',
  dateTooOld: '{{days}}日前までの日付を選んでください',
};

export const highPressureAdvice = {
  title: '{{value}} はかなり高い値です',
  message:
    '5分ほど安静にして、もう一度測ってください。高い値が続くときや体調が悪いときは、すぐ医師にご相談ください。',
  emergencyMessage: '胸の痛み、息切れ、しびれ、話しにくさがあるときは、119番に電話してください。',
};

export const saveOutcome = {
  saved: '保存しました',
  pending: 'このスマホに保存しました。あとで自動で送信します。',
  pendingPoints: 'このスマホに保存しました。送信後にポイントが付きます。',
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
  beforeSignUp: '保存しました。ポイントがたまるのは、登録した日からの記録です。',
  dateOutOfRange: '保存しました。ポイントがたまるのは、{{days}}日前から今日までの記録です。',
};

export const checkupChange = {
  title: '{{points}}ポイントが取り消されます',
  message:
    '変更後の健診は、同じ年度にポイントを獲得済みです。保存すると、この記録の{{points}}ポイントは、加算予定の分も含めてなくなります。',
  confirm: '変更して保存する',
};

export const recordDeletion = {
  open: 'この記録を削除',
  title: '記録を削除しますか？',
  removesPoints: 'この記録で獲得した{{points}}ポイントも取り消されます。',
  keepsPoints: '獲得済みのポイントは減りません。',
  confirm: '削除する',
  deleted: '削除しました',
  failed: '削除できませんでした。{{reason}}',
  undo: '元に戻す',
};

export const recordChart = {
  title: 'グラフ',
  period: '期間',
  dayCount: '{{days}}日',
  slotAverages: { morning: '朝の平均', evening: '晩の平均', daytime: '日中の平均' },
  dayPartNote:
    '朝は3:00〜11:59、晩は18:00〜翌2:59の測定です。上の線が最高血圧、下の線が最低血圧です。このアプリは診断を行いません。',
  latest: '最新（{{date}}）',
  change: '{{days}}日間の変化',
  bmi: 'BMI（体格指数）',
  weightNote: '1日に何回か測った日は、最初の体重を使います。',
  bmiNote: 'BMIは体重と身長から計算します。18.5以上25未満が普通体重の目安で、診断ではありません。',
  childBmiNote: 'BMIは体重と身長から計算します。成長期の方には、大人の目安は当てはまりません。',
  tapHint: 'グラフを押すと値が表示されます',
  selection: '{{date}}の値です',
  pressureSummary: '血圧のグラフ。{{days}}日間の平均は、{{averages}}。',
  weightSummary:
    '体重のグラフ。{{firstDate}} {{firstValue}} kg から、{{lastDate}} {{lastValue}} kg まで。',
  emptyTitle: '最近{{days}}日間の記録がありません',
  emptyMessage: '記録をつけると、変化をグラフで見られます。',
};

export const highAverage = {
  subjects: { morning: '朝の平均', evening: '晩の平均', both: '朝と晩の平均' },
  titles: { guide: '{{subject}}が目安以上です', target: '{{subject}}が医師の目標値以上です' },
  message: '続くときは、この記録を医師に見せてご相談ください。',
};

export const bloodPressureTarget = {
  open: { guide: '医師の目標値を入れる', target: '変更する' },
  title: '医師の目標値',
  introduction: '医師から伝えられた、家庭で測る血圧の目標値（mmHg）を入力してください。',
  note: '「高め」の表示、グラフの点線、受診用レポートで、目安（{{guide}} mmHg）の代わりに使います。診察室での目標値とは違うことがあります。わからないときは、医師にお尋ねください。',
  remove: '目安（{{guide}}）に戻す',
};
