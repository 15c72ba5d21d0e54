import type { Shop } from '../../src/domain/benefits/shop';
import municipalitiesFile from './municipalities.json';

type ShopTemplate = Omit<Shop, 'id'>;

const DEMO_RESIDENT_MUNICIPALITY_ID = '35204';
const SHOPS_PER_MUNICIPALITY = 3;

/** Every shop, address and number is invented. */
const TEMPLATES: ShopTemplate[] = [
  {
    name: 'みなとベーカリー',
    nameEn: 'Harbour Bakery',
    category: 'shopping',
    benefitText: 'パン全品 5%引き',
    benefitTextEn: '5% off all bread',
    hoursText: '8:00〜18:00',
  },
  {
    name: 'かわべ温泉',
    nameEn: 'Riverside Hot Spring',
    nameKana: 'カワベオンセン',
    category: 'bath',
    benefitText: '入浴料 100円引き',
    benefitTextEn: '¥100 off entry',
    benefitsByTier: { ゴールド: '入浴料 300円引き' },
    benefitsByTierEn: { ゴールド: '¥300 off entry' },
    hoursText: '10:00〜21:00 火曜定休',
    url: 'https://kawabe.example/',
  },
  {
    name: 'みどり食堂',
    nameEn: 'Green Table Diner',
    category: 'food',
    benefitText: 'ミニサラダをサービス',
    benefitTextEn: 'Free side salad',
    hoursText: '11:00〜20:00',
  },
  {
    name: 'あゆみスポーツ',
    nameEn: 'Stride Sports',
    category: 'sports',
    benefitText: '運動靴 5%引き',
    benefitTextEn: '5% off walking shoes',
    benefitsByTier: { シルバー: '運動靴 10%引き' },
    benefitsByTierEn: { シルバー: '10% off walking shoes' },
  },
  {
    name: '城下町薬局',
    nameEn: 'Castle Town Pharmacy',
    nameKana: 'ジョウカマチヤッキョク',
    category: 'health',
    benefitText: '血圧手帳を進呈',
    benefitTextEn: 'Free blood pressure notebook',
    hoursText: '9:00〜19:00',
  },
];

/** The other municipalities each get branches of three of these. */
const CHAIN_TEMPLATES: ShopTemplate[] = [
  {
    name: 'しおさい鮮魚店',
    nameEn: 'Sea Breeze Fishmonger',
    category: 'shopping',
    benefitText: '刺身 50円引き',
    benefitTextEn: '¥50 off sashimi',
    hoursText: '9:00〜17:00',
  },
  {
    name: '灯台カフェ',
    nameEn: 'Lighthouse Café',
    nameKana: 'トウダイカフェ',
    category: 'food',
    benefitText: 'おかわり 1杯無料',
    benefitTextEn: 'One free refill',
    benefitsByTier: { ゴールド: 'ケーキセット 200円引き' },
    benefitsByTierEn: { ゴールド: '¥200 off a cake set' },
    hoursText: '10:00〜18:00 水曜定休',
  },
  {
    name: 'あおぞらプール',
    nameEn: 'Blue Sky Pool',
    category: 'sports',
    benefitText: '利用料 100円引き',
    benefitTextEn: '¥100 off a swim',
    hoursText: '9:00〜20:00',
  },
  {
    name: 'ほたる青果',
    nameEn: 'Firefly Greengrocer',
    category: 'shopping',
    benefitText: '旬の野菜 5%引き',
    benefitTextEn: '5% off seasonal vegetables',
    hoursText: '9:00〜18:00',
  },
  {
    name: 'ゆけむりの宿',
    nameEn: 'Rising Steam Inn',
    category: 'bath',
    benefitText: 'タオルの貸し出し無料',
    benefitTextEn: 'Free towel hire',
    hoursText: '11:00〜21:00',
  },
  {
    name: 'うめの木茶屋',
    nameEn: 'Plum Tree Teahouse',
    category: 'food',
    benefitText: '抹茶 50円引き',
    benefitTextEn: '¥50 off matcha',
    hoursText: '10:00〜16:00',
  },
  {
    name: 'こもれび庭園',
    nameEn: 'Sunbeam Gardens',
    category: 'leisure',
    benefitText: '入園料 100円引き',
    benefitTextEn: '¥100 off admission',
    hoursText: '9:00〜17:00',
  },
];

const PREFECTURE_SHOP: Shop = {
  id: 'all-0',
  name: 'かもめサイクル',
  nameEn: 'Seagull Cycles',
  benefitText: '自転車の点検 無料',
  benefitTextEn: 'Free bicycle check',
};

export function listDemoShops(): Shop[] {
  const townShops = municipalitiesFile.municipalities.flatMap(({ id, name }, townIndex) => {
    const templates =
      id === DEMO_RESIDENT_MUNICIPALITY_ID
        ? TEMPLATES
        : [...CHAIN_TEMPLATES, ...CHAIN_TEMPLATES]
            .slice(townIndex % CHAIN_TEMPLATES.length)
            .slice(0, SHOPS_PER_MUNICIPALITY);
    return templates.map((template, index) => ({
      ...template,
      id: `${id}-${index}`,
      municipalityId: id,
      address: `${name}さんぽ町${index + 1}-2-3`,
      phone: `000-000-${townIndex + 10}0${index}`,
    }));
  });
  return [...townShops, PREFECTURE_SHOP];
}
