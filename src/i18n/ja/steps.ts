export const stepGoal = {
  title: '1日の目標',
  notChosen: '{{goal, number}}歩（変更できます）',
  field: '目標歩数',
  hint: '今日からの目標になります。ポイントのたまり方は変わりません。',
  decrease: '減らす',
  increase: '増やす',
  suggestion: 'おすすめは{{goal, number}}歩です',
  guideline:
    '国の目安は1日{{adultSteps, number}}歩、{{seniorAge}}歳以上は{{seniorSteps, number}}歩です。体調に合わせて、無理のない歩数を選びましょう。',
  averageAndGuideline: '最近は1日平均{{averageSteps, number}}歩です。{{guideline}}',
  useSuggestion: '{{goal, number}}歩にする',
  saved: '目標を保存しました',
};

export const stepHistory = {
  title: '歩数の履歴',
  goalMet: '目標達成',
  legend: '目標の{{goal, number}}歩を達成した日',
  changedGoalLegend: 'その日の目標を達成した日',
  goalPercent: '目標の{{percent}}%',
  exceedsLimit: '{{limit, number}}歩を超えた日は、ランキングやこれまでの合計に入りません。',
  editManualSteps: '歩数を修正・削除',
  emptyDay: 'この日の歩数はありません。',
  emptyMonthTitle: 'この月の歩数はありません',
  emptyMonthMessage: 'スマホを持って歩くと、毎日の歩数がここに並びます。',
  monthTotal: 'この月の合計',
  goalDays_one: '目標達成 {{count}}日',
  goalDays_other: '目標達成 {{count}}日',
  yearTitle: 'この12か月',
  yearCaption: '歩いた日の1日平均です。点線は全体の平均です。',
  yearAverage: '全体の平均',
  bestMonth: '最高の月（{{month}}）',
  lifetimeTitle: 'これまでの合計',
  lifetimeCaption: '{{date}}の登録から',
  average: '歩いた日の平均',
  averageBeforeToday: '歩いた日の平均（昨日まで）',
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
  method:
    'ランキングと同じ計算の1日平均です。歩数のない日は0歩として数え、月の途中では今日も含めます。手入力の歩数は含みません。',
};

export const health = {
  providers: { healthKit: 'ヘルスケア', healthConnect: 'ヘルスコネクト' },
  install: 'ストアを開く',
  notRequested: {
    title: '歩数を自動で記録しましょう',
    message: '「{{provider}}」の歩数の読み取りを許可すると、1日最大{{points}}ポイントたまります。',
  },
  denied: {
    title: '歩数を読み取れません',
    message:
      '設定で歩数の読み取りを許可すると、1日最大{{points}}ポイントたまります。手入力の歩数はポイントの対象外です。',
  },
  needsInstall: {
    title: 'ヘルスコネクトが必要です',
    message: '歩数を自動で記録するには、ヘルスコネクトをインストールまたは更新してください。',
  },
  unsupported: {
    title: 'このスマホでは歩数を読み取れません',
    message:
      '歩数は手入力できますが、ポイントは付きません。ポイントは健康記録やイベントでたまります。',
  },
  readFailed: {
    title: '歩数を更新できませんでした',
    message: 'これまでの歩数は残っています。少し待ってから、もう一度お試しください。',
  },
  noData: {
    title: '歩数が見つかりません',
    healthKit:
      '「ヘルスケア」アプリで右上のアイコン →「アプリ」→「さんポイント」と進み、「歩数」をオンにしてください。',
    healthConnect:
      'ヘルスコネクトに歩数がありません。お使いの歩数計アプリをヘルスコネクトに接続してください。',
  },
};

export const manualSteps = {
  title: '歩数を入力',
  date: '日付',
  steps: '歩数',
  totalHint: 'その日の合計を入力してください。',
  replacesStored: 'その日の合計を入力してください。入力済みの{{steps, number}}歩と置き換わります。',
  notice: '手入力の歩数は、ポイントとランキングの対象外です',
  replacementHint: 'あとでスマホから歩数を読み取れた日は、その歩数に変わります。',
  saved: '歩数を保存しました',
  remove: '入力した{{steps, number}}歩を削除',
  removed: '歩数を削除しました',
  undo: '元に戻す',
  alreadyMeasured: 'この日はスマホで測った歩数があります。別の日を選んでください。',
};
