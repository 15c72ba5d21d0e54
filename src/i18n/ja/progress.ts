export const stepGoal = {
  title: '1日の目標',
  notChosen: '{{goal, number}}歩（変更できます）',
  field: '目標歩数',
  hint: '目標を変えても、ポイントのたまり方は変わりません。',
  decrease: '減らす',
  increase: '増やす',
  suggestion: 'おすすめは{{goal, number}}歩です',
  guideline:
    '国の身体活動・運動ガイド2023の目安は1日{{adultSteps, number}}歩、{{seniorAge}}歳以上は{{seniorSteps, number}}歩です。体調に合わせて、無理のない歩数を選びましょう。',
  useSuggestion: '{{goal, number}}歩にする',
  saved: '目標を保存しました',
};

export const stepHistory = {
  title: '歩数の履歴',
  goalMet: '目標達成',
  legend: '目標の{{goal, number}}歩を達成した日',
  goalPercent: '目標の{{percent}}%',
  exceedsLimit: '{{limit, number}}歩を超えた日は、ランキングの対象になりません。',
  emptyDay: 'この日の歩数はありません。',
  emptyMonthTitle: 'この月の\n歩数はありません',
  emptyMonthMessage: 'スマホを持って歩くと、\n毎日の歩数がここに並びます。',
  monthTotal: 'この月の合計',
  goalDays_one: '目標達成 {{count}}日',
  goalDays_other: '目標達成 {{count}}日',
  average: '記録のある日の平均',
  bestDay: 'いちばん歩いた日（{{date}}）',
};

export const cohortComparison = {
  title: '同年代との比較',
  you: 'あなた',
  cohorts: { m: '{{ages}}の男性', f: '{{ages}}の女性', other: '{{ages}}（性別「その他」）' },
  ageBand: '{{minAge}}〜{{maxAge}}歳',
  oldestBand: '{{minAge}}歳以上',
  results: {
    up: '平均より1日{{steps, number}}歩多く歩いています。',
    steady: '平均とほぼ同じ歩数です。',
    down: '平均まで、1日あたりあと{{steps, number}}歩です。ご自分のペースで歩きましょう。',
  },
  method: 'この月の1日平均です。歩数のない日は0歩として数えます。',
};

export const weeklySummary = {
  title: '先週のまとめ',
  dismiss: '先週のまとめを非表示にする',
  stepsPerDay: '歩（1日平均）',
  trends: {
    up: '前の週より、1日あたり{{change, number}}歩多く歩きました。その調子です。',
    steady: '前の週とほぼ同じ歩数です。よいペースで続いています。',
    down: '前の週は{{previousAverageSteps, number}}歩でした。今週も無理のないペースで歩きましょう。',
  },
  noComparison: 'よいスタートです。今週もご自分のペースで歩きましょう。',
  goalDays: '目標達成',
  goalDaysUnit: '/ 7日',
  points: 'ポイント',
  rank: '{{rowCount, number}}人中',
  rankValue: '{{rank, number}}位',
};

export const milestones = {
  tier: {
    title: '{{name}}カード獲得',
    message: '{{points, number}}ポイント達成です。\nカードを使っても減りません。',
  },
  bloodPressureDays: {
    title: '血圧の記録 {{days}}日達成',
    message: 'よく続けていますね。\nグラフの画面から、\n受診用レポートも作れます。',
  },
  firstGoalDay: {
    title: '初めての目標達成',
    message: 'おめでとうございます。\nこの調子で歩きましょう。',
  },
  openCard: 'カードを見る',
  later: 'あとで',
  dismiss: '閉じる',
};
