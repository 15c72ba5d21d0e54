export const course = {
  nextStamp: '次のスタンプは{{name}}',
  cardTitle: '{{name}}まで',
  distancePrefix: 'あと',
  lengthUnit: 'km / {{lengthKm, number}}\u00a0km',
  lap: '{{lap}}周目',
  start: 'スタート {{name}}',
  mapSummary:
    'コースの地図。{{start}}を出発して、いまは{{last}}から{{next}}へ向かっています。{{stampCount}}個のスタンプのうち{{reachedCount}}個を集めました。',
  nextWaypoint: '{{name}}まで あと\u00a0{{distance}}\u00a0km',
  stepEstimate: '約{{steps, number}}歩',
  nextStampDistance: '{{name}}のスタンプまで {{distance}}\u00a0km',
  dayEstimate_one: 'いまのペースで あと{{count, number}}日ほど',
  dayEstimate_other: 'いまのペースで あと{{count, number}}日ほど',
  noPace: '歩いた分だけ近づきます',
  note: 'どこを歩いても、その距離だけ地図の上を進みます。実際に歩く道ではありません。',
};

export const stampBook = {
  title: 'スタンプ帳',
  heading: 'スタンプ帳 {{reachedCount}}\u00a0/\u00a0{{stampCount}}',
  seeAll: 'すべて見る',
  reached: '獲得済み',
  notReached: '未獲得',
  firstDate: '獲得した日',
  lapDate: '{{lap}}周目に獲得した日',
  remaining: 'あと{{distance}}\u00a0km',
  remainingHint: '到着するとスタンプがもらえます',
  shops: '{{name}}の協力店',
};

export const newStamp = {
  label: '新しいスタンプ',
  title: '{{name}}に到着',
  lapTitle: '{{lap}}周達成',
  ordinal: '{{number}}個目のスタンプ',
  otherStamps_one: 'ほかに{{count}}個のスタンプも獲得しました',
  otherStamps_other: 'ほかに{{count}}個のスタンプも獲得しました',
  openShops: '{{name}}の協力店を見る',
  openStampBook: 'スタンプ帳を見る',
};
