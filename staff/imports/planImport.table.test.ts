import { planCsv, planRow } from '../../tests/support/staff/importPlans';

const SHOP = { 店舗名: 'みかん堂', 住所: '萩市呉服町1', 特典: '5%引き' };
const SHOP_DEFAULTS = [
  ['benefitText', '5%引き'],
  ['municipalityId', 'all'],
];

function listNames({ rowPlans }) {
  return rowPlans.map(({ status, values }) => values?.name ?? status);
}

it('finds the header below title rows', () => {
  const lines = ['協力店一覧', '市町村,萩市', '', '店舗名 ,住所（必須）', 'みかん堂,萩市1'];
  expect(planCsv('shops', lines).table.header.rowNumber).toBe(4);
});

it('skips a repeated header', () => {
  const plan = planCsv('shops', ['店舗名', 'A', '店舗名', 'B'], { default: SHOP_DEFAULTS });
  expect(listNames(plan)).toEqual(['A', 'B']);
});

it.each(['合計,3,', '※4月現在,,', '飲食店,,', '記入例,萩市1,0838-00-0000', 'A,萩市1,2,3'])(
  'refuses the row %s',
  (line) => {
    const plan = planCsv('shops', ['店舗名,住所,電話番号', line], { default: SHOP_DEFAULTS });
    expect(listNames(plan)).toEqual(['refused']);
  },
);

it('reads the rows that match any value of every --where heading', () => {
  const lines = ['店舗名,地区,協力', 'A,北,○', 'B,南,○', 'C,西,○', 'D,北,'];
  const where = [
    ['地区', '北'],
    ['地区', '南'],
    ['協力', '○'],
  ];
  expect(listNames(planCsv('shops', lines, { default: SHOP_DEFAULTS, where }))).toEqual(['A', 'B']);
});

it('reads a field from the column that --column names', () => {
  const { values } = planRow('shops', { ...SHOP, 通称: '蜜柑' }, { column: [['name', '通称']] });
  expect(values.name).toBe('蜜柑');
});

it('ignores a field whose --column is empty', () => {
  expect(planRow('shops', { ...SHOP, URL: '準備中' }, { column: [['url', '']] }).status).toBe(
    'new',
  );
});

it.each([
  [{ column: [['name', '表示']] }, 'Columns B and C have the same heading "表示"'],
  [
    { column: [['name', '屋号']] },
    'No column has the heading "屋号". Row 1 has: 店舗名, 表示, 表示.',
  ],
  [{ column: [['title', '店舗名']] }, '"title" is not a field. Use one of: id, name,'],
  [{ default: [['municipalityId', '東京']] }, '--default municipalityId=東京: Write the code'],
  [{ where: [['店舗名', 'Z']] }, 'None of the 1 rows matches --where'],
])('stops for the options %j', (options, expected) => {
  expect(() => planCsv('shops', ['店舗名,表示,表示', 'A,B,C'], options)).toThrow(expected);
});

it('stops for a sheet without a known heading', () => {
  expect(() => planCsv('shops', ['あ,い'])).toThrow(
    'starts with "あ い", and has no known heading',
  );
});

it('stops for a second table with other headings', () => {
  const lines = ['店舗名,住所,特典', 'A,萩市1,粗品', '特典,住所,店名', '粗品,萩市2,B'];
  expect(() => planCsv('shops', lines)).toThrow('Rows 1 and 3 hold different headings');
});

it.each([
  ['行事名,期間,,,住所,ポイント', 'refused'],
  ['行事名,開始日,,終了日,住所,ポイント', 'new'],
])('under the header %s, counts a range in three cells as %s', (header, expected) => {
  const { rowPlans } = planCsv('events', [header, '展示,2027/6/1,〜,2027/6/30,萩市1,5']);
  expect(rowPlans[0].status).toBe(expected);
});

it('stops at 20,001 data rows', () => {
  expect(() => planCsv('shops', ['店舗名', ...Array(20_001).fill('A')])).toThrow(
    'more than 20,000 rows',
  );
});
