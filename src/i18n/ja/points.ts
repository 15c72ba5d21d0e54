import { recordTypes } from './records';

export const pointReasons = {
  ...recordTypes,
  steps: '歩数',
  event: 'イベント',
  adjustment: '事務局による調整',
  other: 'その他',
};

export const points = {
  title: 'ポイント',
  balance: '現在のポイント',
  capReached: '1日の上限 {{cap}} pt に達しました。',
  deferredTitle: 'あと{{points}}ポイント加算されます',
  deferredMessage:
    '健診のポイントの残りです。明日以降、アプリを開いた日に、1日最大{{limit}}ポイントずつ加算されます。',
  emptyTitle: 'まだ履歴がありません',
  noRecentTitle: '最近の履歴はありません',
  emptyMessage: '歩いたり、記録をつけたりすると、ポイントがたまります。',
  entryDetails: {
    steps: '{{steps, number}}歩以上',
    bp: 'その日の最初の記録',
    weight: 'その日の最初の記録',
    checkup: '{{total}} pt のうち {{points}} pt',
    event: 'イベント（上限とは別）',
  },
};

export const earningGuide = {
  title: 'ポイントのため方',
  capNote:
    'イベント以外は1日{{cap}}ポイントまでです。上限を超えた健診のポイントは、翌日以降に加算されます。',
  cardNote: '特典カードを使っても、ポイントは減りません。',
};

export const recordTiles = {
  hints: {
    bp: '記録で +{{points}} pt',
    weight: '記録で +{{points}} pt',
    diet: '最大 +{{points}} pt',
    checkup: '受診で +{{points}} pt',
  },
  earlierCheckup: '先日の受診分',
  label: '記録する：{{type}}',
};
