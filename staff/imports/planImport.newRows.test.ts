import { parseJapanTime } from '../../tests/support/parseJapanTime';
import { planRow } from '../../tests/support/staff/importPlans';

const EVENT = {
  イベント名: '朝の散歩',
  開始日: '2027/4/3',
  場所名称: '中央公園',
  市町村: '萩市',
  ポイント: '20',
};
const SHOP = { 店舗名: 'みかん堂', 住所: '萩市呉服町1', 特典: '5%引き' };
const NOTICE = { タイトル: '台風', 本文: '中止します', 掲載開始日: '2027/4/3', 市町村: '県全域' };
const CONTEST = {
  大会名: '秋の大会',
  開始日: '2027/10/1',
  終了日: '2027/11/30',
  最少人数: '3人',
  最大人数: '10',
  歩数上限: '20,000歩',
};

describe('events', () => {
  it('spans the whole start date when the end and the times are empty', () => {
    const { startsAt, endsAt } = planRow('events', { ...EVENT, 終了日: '', 開始時間: '-' }).changes;
    expect([startsAt.toMillis(), endsAt.toMillis()]).toEqual([
      parseJapanTime('2027-04-03T00:00'),
      parseJapanTime('2027-04-04T00:00') - 1,
    ]);
  });

  it.each([
    [
      { 開始時間: '0:00', 終了時間: '0:00' },
      { startTime: '00:00', endTime: '23:59' },
    ],
    [{ 開始日: '2027/4/3〜5日' }, { startDate: '2027-04-03', endDate: '2027-04-05' }],
    [{ 場所名称: '', 住所: '萩市江向1' }, { venue: '萩市江向1' }],
    [{ 市町村: '', 住所: '山口県長門市仙崎1' }, { municipalityId: '35211' }],
    [{ ポイント: '１，５００pt' }, { points: 1500 }],
    [{ ポイント: '0' }, { points: 0 }],
    [{ 分類: '体操' }, { category: 'exercise' }],
    [{ イベント名: '体操①\n（初級）' }, { title: '体操① （初級）' }],
    [{ TEL: '０８３８ー００ー０００１' }, { phone: '0838-00-0001' }],
    [{ URL: '公式サイト\nhttps://example.jp/' }, { url: 'https://example.jp/' }],
  ])('reads the cells %j', (cells, expected) => {
    expect(planRow('events', { ...EVENT, ...cells }).values).toMatchObject(expected);
  });

  it('stores no municipalityId for the whole prefecture', () => {
    expect(planRow('events', { ...EVENT, 市町村: '350001' }).changes).not.toHaveProperty(
      'municipalityId',
    );
  });

  it('generates a check-in code without 0, O, 1 and I', () => {
    expect(planRow('events', EVENT).changes.checkInCode).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
  });

  it.each([
    [undefined, 5],
    ['', 5],
    ['20', 20],
  ])('with --default points=5, reads the cell %j as %d', (text, expected) => {
    const { values } = planRow(
      'events',
      { ...EVENT, ポイント: text },
      { default: [['points', '5']] },
    );
    expect(values.points).toBe(expected);
  });

  it('reads the first version of the national list', () => {
    const cells = {
      市町村: undefined,
      都道府県コード又は市区町村コード: '352039',
      NO: '0007',
      住所: '中央1',
    };
    expect(planRow('events', { ...EVENT, ...cells }).values).toMatchObject({
      municipalityId: '35203',
      sourceId: '0007',
      address: '中央1',
    });
  });

  it('reads the second version of the national list', () => {
    const cells = {
      市町村: undefined,
      全国地方公共団体コード: '350001',
      所在地_全国地方公共団体コード: '352039',
      ID: 'E7',
      説明: '',
      概要: '約4km',
    };
    expect(planRow('events', { ...EVENT, ...cells }).values).toMatchObject({
      municipalityId: '35203',
      sourceId: 'E7',
      description: '約4km',
    });
  });

  it.each(['№', 'NO'])('takes no id from a %s column outside the national list', (heading) => {
    expect(planRow('events', { ...EVENT, [heading]: '1' }).values).not.toHaveProperty('sourceId');
  });
});

it.each([
  [
    'shops',
    { ...SHOP, 業種: '飲食業', '特典（ゴールド）': '10%引き' },
    {
      name: 'みかん堂',
      address: '萩市呉服町1',
      municipalityId: '35204',
      category: 'food',
      benefitText: '5%引き',
      benefitsByTier: { ゴールド: '10%引き' },
    },
  ],
  [
    'tiers',
    { ランク名: 'ゴールド', 必要ポイント: '3,000', 有効期限: 'R10.9.30', 対象年度: '令和9年度' },
    { name: 'ゴールド', minPoints: 3000, validUntil: '2028-09-30', fiscalYear: 2027 },
  ],
  [
    'notices',
    { ...NOTICE, 緊急: '○' },
    { title: '台風', body: '中止します', isUrgent: true, startsAt: expect.anything() },
  ],
  [
    'contests',
    CONTEST,
    {
      title: '秋の大会',
      startDate: '2027-10-01',
      endDate: '2027-11-30',
      minMemberCount: 3,
      maxMemberCount: 10,
      dailyStepCap: 20_000,
    },
  ],
])('builds a document of %s', (collection, cells, expected) => {
  expect(planRow(collection, cells).changes).toEqual(expected);
});

it.each([
  [
    '開始日 is "4月3日". The date has no year. Add it, or pass --fiscal-year.',
    'events',
    { ...EVENT, 開始日: '4月3日' },
  ],
  [
    '場所名称 is empty. Fill it in, or pass --column venue=<heading> or --default',
    'events',
    { ...EVENT, 場所名称: '' },
  ],
  ['ポイント is not in the sheet.', 'events', { ...EVENT, ポイント: undefined }],
  ['市町村 is not in the sheet.', 'events', { ...EVENT, 市町村: undefined }],
  ['ポイント is "10001". Write 10000 or less.', 'events', { ...EVENT, ポイント: '10001' }],
  ['ポイント is "1.5". Write one whole number', 'events', { ...EVENT, ポイント: '1.5' }],
  [
    '終了時間 is "9:00". The end is before the start.',
    'events',
    { ...EVENT, 開始時間: '13:00', 終了時間: '9:00' },
  ],
  [
    '終了日 is "2027/4/9". Another cell of this row gives 2027-04-05.',
    'events',
    { ...EVENT, 開始日: '2027/4/3〜5日', 終了日: '2027/4/9' },
  ],
  [
    'A character was lost in an earlier conversion.',
    'shops',
    { ...SHOP, 住所: '萩市1 \ufffd号館' },
  ],
  ['時間 is "13:00〜9:00". The end is before', 'events', { ...EVENT, 時間: '13:00〜9:00' }],
  ['特典 is "0.05". It is only a number.', 'shops', { ...SHOP, 特典: '0.05' }],
  ['場所名称 is "〃". It refers to another cell.', 'events', { ...EVENT, 場所名称: '〃' }],
  ['特典 is "#N/A". It is a formula error.', 'shops', { ...SHOP, 特典: '#N/A' }],
  [
    '住所 is "益田市1". It starts with no loaded municipality.',
    'shops',
    { ...SHOP, 住所: '益田市1' },
  ],
  ['ID is "1.00002E+12". Excel has rounded this id.', 'shops', { ...SHOP, ID: '1.00002E+12' }],
  [
    '電話番号 is "838000001". Excel has dropped the leading 0.',
    'shops',
    { ...SHOP, 電話番号: '838000001' },
  ],
  [
    'URL is "javascript:alert(1)". Write one link',
    'shops',
    { ...SHOP, URL: 'javascript:alert(1)' },
  ],
  [
    'URL is "http://example.jp". Write one link that starts with https://',
    'notices',
    { ...NOTICE, URL: 'http://example.jp' },
  ],
  [
    '終了日 is "2028/1/1". Shorten the contest to 92 days.',
    'contests',
    { ...CONTEST, 終了日: '2028/1/1' },
  ],
  ['最大人数 is "2". Write 3 or more.', 'contests', { ...CONTEST, 最大人数: '2' }],
])('refuses a row with: %s', (expected, collection, cells) => {
  expect(planRow(collection, cells).refusal).toContain(expected);
});
