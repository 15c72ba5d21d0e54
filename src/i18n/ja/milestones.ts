export const milestones = {
  title: '達成したこと',
  empty: '目標の達成や血圧の記録、特典カードの獲得がここに並びます。',
  tier: {
    title: '{{name}}カード獲得',
    message: '{{points, number}}\u00a0pt 達成です。カードを使ってもポイントは減りません。',
  },
  bloodPressureDays: {
    title: '血圧の記録 {{days}}日達成',
    message: 'よく続けていますね。グラフの画面から、受診用レポートも作れます。',
  },
  firstGoalDay: {
    title: '初めての目標達成',
    message: 'おめでとうございます。この調子で歩きましょう。',
  },
  openCard: 'カードを見る',
  later: 'あとで',
  dismiss: '閉じる',
};
