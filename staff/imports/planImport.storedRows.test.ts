import { Timestamp } from 'firebase-admin/firestore';
import { planCsv, planRow } from '../../tests/support/staff/importPlans';

const EVENT = {
  イベント名: '朝の散歩A',
  開始日: '2027/4/3',
  開始時間: '9:00',
  場所名称: '中央公園',
  市町村: '萩市',
  ポイント: '20',
  電話番号: '0838-00-0001',
};
const SHOP = { 店舗名: 'みかん堂', 住所: '萩市呉服町1', 特典: '5%引き' };
const STORED_ID = { さんポイントID: 'stored' };

function createStoredDocument(collection, cells, fields = {}) {
  return { id: 'stored', ...planRow(collection, cells).changes, ...fields };
}

/** Imports `EVENT` with `storedCells`, and then plans it again with `cells`. */
function planEventAgain(cells, storedCells = {}, options = {}) {
  const stored = [createStoredDocument('events', { ...EVENT, ...storedCells })];
  return planRow('events', { ...EVENT, ...cells }, { stored, ...options });
}

describe('matching', () => {
  it.each([
    ['the same cells', 'unchanged', {}, {}],
    ['a title in another width', 'changed', { イベント名: '朝の散歩 Ａ' }, {}],
    ['another start', 'new', { 開始時間: '13:00' }, {}],
    ['another venue', 'new', { 場所名称: '北公園' }, {}],
    [
      'our id and another title and date',
      'changed',
      { ...STORED_ID, イベント名: '体操', 開始日: '2027/5/1' },
      {},
    ],
    [
      "the publisher's id and another date",
      'changed',
      { ID: '7', 開始日: '2027/5/1' },
      { ID: '007' },
    ],
    [
      "the publisher's id in another municipality",
      'new',
      { ID: '7', 市町村: '長門市', 場所名称: '港' },
      { ID: '7' },
    ],
    ["another publisher's id", 'new', { ID: '8' }, { ID: '7' }],
    ["a publisher's id for the first time", 'changed', { ID: '7' }, {}],
  ])('counts a row with %s as %s', (_, expected, cells, storedCells) => {
    expect(planEventAgain(cells, storedCells).status).toBe(expected);
  });

  it("refuses a publisher's id that belongs to an unrelated event", () => {
    const { refusal } = planEventAgain(
      { ID: '1', イベント名: '体操', 開始日: '2027/5/1' },
      { ID: '1' },
    );
    expect(refusal).toContain('This id belongs to "朝の散歩A"');
  });

  it("refuses to move another town's event of the same title, venue and start", () => {
    expect(planEventAgain({ 市町村: '長門市' }).refusal).toContain('It may be the same as stored.');
  });

  it('refuses a row that matches two documents', () => {
    const stored = ['first', 'second'].map((id) => createStoredDocument('shops', SHOP, { id }));
    expect(planRow('shops', SHOP, { stored }).refusal).toContain('the same as first, second.');
  });

  it('refuses the second of two rows with the same identity', () => {
    const { rowPlans } = planCsv('shops', [
      '店舗名,住所,特典',
      'A,萩市1,x',
      'A,萩市2,x',
      'Ａ,萩市１,y',
    ]);
    expect(rowPlans.map(({ status }) => status)).toEqual(['new', 'new', 'refused']);
  });

  it('keeps the id of a row that was exported from another project', () => {
    expect(planRow('shops', { ...SHOP, さんポイントID: 'bakery' })).toMatchObject({
      status: 'new',
      id: 'bakery',
    });
  });

  it('adds a tier of the same name for another fiscal year', () => {
    const tier = {
      ランク名: 'ゴールド',
      必要ポイント: '3000',
      有効期限: '2028/9/30',
      対象年度: '2026',
    };
    const stored = [createStoredDocument('tiers', tier)];
    expect(planRow('tiers', { ...tier, 対象年度: '2027' }, { stored }).status).toBe('new');
  });
});

describe('updating', () => {
  it('changes only the field that differs', () => {
    expect(planEventAgain({ ポイント: '30' }).changes).toStrictEqual({ points: 30 });
  });

  it.each(['', '-', undefined])('keeps the stored value for the cell %j', (text) => {
    expect(planEventAgain({ 電話番号: text }).status).toBe('unchanged');
  });

  it('removes the stored value for （削除）', () => {
    expect(planEventAgain({ 電話番号: '（削除）' }).changes).toStrictEqual({ phone: undefined });
  });

  it('overwrites no stored value with a default', () => {
    const defaults = [
      ['points', '5'],
      ['municipalityId', '35211'],
    ];
    const { status } = planEventAgain(
      { ポイント: '', 市町村: undefined },
      { 市町村: '県全域' },
      { default: defaults },
    );
    expect(status).toBe('unchanged');
  });

  it('keeps the times of an event whose sheet gives only a new date', () => {
    const stored = [createStoredDocument('events', { ...EVENT, 終了時間: '12:00' })];
    expect(
      planRow('events', { ...STORED_ID, 開始日: '2027/5/1' }, { stored }).values,
    ).toMatchObject({ startTime: '09:00', endDate: '2027-05-01', endTime: '12:00' });
  });

  it('moves a shop to the municipality of its new address', () => {
    const stored = [createStoredDocument('shops', SHOP)];
    expect(planRow('shops', { ...STORED_ID, 住所: '長門市1' }, { stored }).changes).toEqual({
      address: '長門市1',
      municipalityId: '35211',
    });
  });

  it("keeps another tier's benefit", () => {
    const stored = [createStoredDocument('shops', SHOP, { benefitsByTier: { 旧ランク: '粗品' } })];
    expect(
      planRow('shops', { ...SHOP, '特典（ゴールド）': '10%引き' }, { stored }).changes,
    ).toEqual({
      benefitsByTier: { 旧ランク: '粗品', ゴールド: '10%引き' },
    });
  });

  it('keeps the seconds of a time that was set in the console', () => {
    const startsAt = Timestamp.fromDate(new Date('2027-04-03T09:00:41+09:00'));
    const stored = [createStoredDocument('events', EVENT, { startsAt })];
    expect(planRow('events', EVENT, { stored }).status).toBe('unchanged');
  });

  it('corrects a number that was stored as a string', () => {
    const stored = [createStoredDocument('events', EVENT, { points: '20' })];
    expect(planRow('events', { ...EVENT, ...STORED_ID }, { stored }).changes).toEqual({
      points: 20,
    });
  });

  it('refuses to reuse an ended event for a later date', () => {
    expect(planEventAgain(STORED_ID, { 開始日: '2026/12/5' }).refusal).toContain('has ended');
  });

  it('refuses to move the start of a running contest', () => {
    const contest = {
      大会名: '冬',
      開始日: '2027/1/8',
      終了日: '2027/1/31',
      最少人数: 3,
      最大人数: 9,
      歩数上限: 20_000,
    };
    const stored = [createStoredDocument('contests', contest)];
    const { refusal } = planRow(
      'contests',
      { ...contest, ...STORED_ID, 開始日: '2027/1/15' },
      { stored },
    );
    expect(refusal).toContain('This contest has started');
  });
});
