import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { getFiscalYear, toDateKey } from '../../src/domain/dates';

const TIERS = {
  bronze: { name: 'ブロンズ', nameEn: 'Bronze', minPoints: 300 },
  silver: { name: 'シルバー', nameEn: 'Silver', minPoints: 1000 },
  gold: { name: 'ゴールド', nameEn: 'Gold', minPoints: 2000 },
};

/** Invented shops: municipalityId, name, nameEn, benefitText, benefitTextEn. */
const SHOPS = [
  ['35204', 'みなとベーカリー', 'Harbour Bakery', 'パン全品 5%引き', '5% off all bread'],
  ['35204', 'かわべ温泉', 'Riverside Hot Spring', '入浴料 100円引き', '¥100 off entry'],
  ['35204', 'みどり食堂', 'Green Table Diner', 'ミニサラダをサービス', 'Free side salad'],
  ['35204', 'あゆみスポーツ', 'Stride Sports', '運動靴 10%引き', '10% off walking shoes'],
  ['35204', '城下町薬局', 'Castle Town Pharmacy', '血圧手帳を進呈', 'Free pressure notebook'],
  ['35201', 'しおさい鮮魚店', 'Sea Breeze Fishmonger', '刺身 50円引き', '¥50 off sashimi'],
  ['35201', '灯台カフェ', 'Lighthouse Café', 'おかわり 1杯無料', 'One free refill'],
  ['35202', 'あおぞらプール', 'Blue Sky Pool', '利用料 100円引き', '¥100 off a swim'],
  ['35203', 'ほたる青果', 'Firefly Greengrocer', '旬の野菜 5%引き', '5% off seasonal vegetables'],
  ['35203', 'こもれび書店', 'Sunbeam Books', '散歩地図を進呈', 'Free walking map'],
  ['35206', 'うめの木茶屋', 'Plum Tree Teahouse', '抹茶 50円引き', '¥50 off matcha'],
  ['35208', 'はす田とうふ店', 'Lotus Field Tofu', '豆乳を 1杯サービス', 'Free cup of soya milk'],
  ['35215', 'かもめサイクル', 'Seagull Cycles', '自転車の点検 無料', 'Free bicycle check'],
];

export async function seedBenefits({ firestore, now }: ServerContext): Promise<void> {
  const validUntil = `${getFiscalYear(toDateKey(now)) + 1}-03-31`;
  const batch = firestore.batch();
  for (const [id, tier] of Object.entries(TIERS)) {
    batch.set(firestore.doc(`tiers/${id}`), { ...tier, validUntil });
  }
  SHOPS.forEach(([municipalityId, name, nameEn, benefitText, benefitTextEn], index) => {
    const shop = { municipalityId, name, nameEn, benefitText, benefitTextEn };
    batch.set(firestore.doc(`shops/${municipalityId}-${index}`), shop);
  });
  await batch.commit();
}
