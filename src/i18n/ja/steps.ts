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
    message: '歩数は手入力できます（ポイント対象外）。健康記録やイベントではポイントがたまります。',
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
  replacementHint: 'あとでスマホから歩数を読み取れた日は、その歩数に置き換わります。',
  saved: '歩数を保存しました',
  alreadyMeasured: 'この日はスマホで測った歩数があります。別の日を選んでください。',
};
