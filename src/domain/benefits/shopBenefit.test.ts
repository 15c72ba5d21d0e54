import { getShopBenefit } from './shopBenefit';

const [BRONZE, SILVER, GOLD] = [300, 1000, 2000].map((minPoints, index) => ({
  name: ['銅', '銀', '金'][index],
  minPoints,
}));

function getBenefit(fields, currentTier, language = 'ja') {
  const shop = { benefitText: '一般', benefitTextEn: 'General', ...fields };
  return getShopBenefit(shop, { validTiers: [BRONZE, SILVER, GOLD], currentTier, language });
}

it.each([
  [undefined, SILVER, { text: '一般', upgrade: null }],
  [{ 金: '大' }, BRONZE, { text: '一般', upgrade: { tier: GOLD, text: '大' } }],
  [{ 金: '大' }, GOLD, { text: '大', upgrade: null }],
  [{ 銀: '中' }, GOLD, { text: '中', upgrade: null }],
  [{ 銀: '中', 金: '' }, SILVER, { text: '中', upgrade: null }],
  [{ 銅: '小', 銀: '中', 金: '大' }, null, { text: '小', upgrade: { tier: SILVER, text: '中' } }],
])('resolves benefitsByTier %j for the tier %j', (benefitsByTier, currentTier, expected) => {
  expect(getBenefit({ benefitsByTier }, currentTier)).toEqual(expected);
});

it.each([
  [{ 金: 'Large' }, 'Large'],
  [undefined, '大'],
])('in English, resolves benefitsByTierEn %j to %s', (benefitsByTierEn, expected) => {
  expect(getBenefit({ benefitsByTier: { 金: '大' }, benefitsByTierEn }, GOLD, 'en').text).toBe(
    expected,
  );
});
