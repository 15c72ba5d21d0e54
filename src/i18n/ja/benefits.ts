export const tiers = {
  next: '{{name}}まで',
  remainingUnit: 'pt',
  remaining: '{{name}}カードまで あと {{points, number}} pt',
  allReached: 'すべてのカードを獲得しました',
  reached: '獲得済み',
  notReached: '未獲得',
};

export const benefitCard = {
  title: '特典カード',
  show: '特典カードを見る',
  cardNumber: 'カード番号',
  validUntil: '有効期限',
  showToStaff: 'お店の方にお見せください',
  notReachedTitle: 'カードはまだありません',
  notReachedMessage: 'カードを獲得すると、\n協力店で特典を受けられます。',
  expiredTitle: 'カードの有効期限が切れました',
  expiredMessage: '{{name}}カードの有効期限は{{date}}でした。ポイントはそのまま残っています。',
  noTiersMessage: '新しいカードが用意されると、\nここに表示されます。',
  shops: '協力店',
  noShopsTitle: '協力店はまだありません',
  noShopsMessage: 'お店が加わると、\nここに表示されます。',
  showAllShops: '全地域を見る',
};
