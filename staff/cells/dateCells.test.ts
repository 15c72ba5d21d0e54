import { parseDate, parseDateRange, parseFiscalYear } from './dateCells';

describe('parseDate', () => {
  it.each([
    '2027-04-03',
    '2027/4/3',
    '2027.4.3',
    '2027年4月3日',
    '２０２７年４月３日（土）',
    '20270403',
    '46480',
    '令和9年4月3日',
    '令和 ９年 ４月 ３日（土曜日）',
    'R9.4.3',
    'r09/04/03',
    '4月3日(土）',
    '4月3日（土・祝）',
    '4月3日(aaa)',
    '4/3',
    '2027/4/3 0:00',
  ])('reads %s as 2027-04-03', (text) => {
    expect(parseDate(text, 2027)).toEqual({ date: '2027-04-03' });
  });

  it('reads the first year of an era', () => {
    expect(parseDate('令和元年5月1日').date).toBe('2019-05-01');
  });

  it.each([
    ['4月1日', '2026-04-01'],
    ['3月31日', '2027-03-31'],
  ])('reads %s in fiscal year 2026 as %s', (text, expected) => {
    expect(parseDate(text, 2026).date).toBe(expected);
  });

  it.each([
    '2027/4/3 13:30',
    '2027-04-03T13:30:00+09:00',
    '2027年4月3日（土）午後1時30分',
    '46480.5625',
  ])('reads the time in %s', (text) => {
    expect(parseDate(text)).toEqual({ date: '2027-04-03', time: '13:30' });
  });

  it.each([
    '03/04/2027',
    '27/4/3',
    '9.4.3',
    '90403',
    '5.1',
    '2027年4月',
    '2027/4',
    '4月3日、10日',
    '4月3日（土）\n4月4日（日）',
    '4月3日 ※雨天中止',
    '4月3日まで',
    '4月3日〜',
    '4月3日〜4月5日',
    '随時（要調整）',
  ])('refuses %j', (text) => {
    expect(() => parseDate(text, 2027)).toThrow('Write one date');
  });

  it.each([
    ['4月3日', 'has no year'],
    ['2027/2/29', 'not a valid date'],
    ['1927/4/3', 'not a valid date'],
    ['2027/4/3（金）', 'The weekday of 2027-04-03 is 土, not 金'],
    ['2027-04-03T04:30:00Z', 'Write one time'],
  ])('refuses %s with "%s"', (text, expected) => {
    expect(() => parseDate(text)).toThrow(expected);
  });
});

describe('parseDateRange', () => {
  it.each([
    ['12月1日(火）〜2月7日(日）', { date: '2027-02-07' }],
    ['12月1日（火）\n～27日（日）', { date: '2026-12-27' }],
    ['12月1日から12月3日まで', { date: '2026-12-03' }],
    ['2026/12/1 - 2027/4/2', { date: '2027-04-02' }],
    ['12月1日 10:00〜11:30', { date: '2026-12-01', time: '11:30' }],
    ['12月1日 午後1時〜3時', { date: '2026-12-01', time: '15:00' }],
  ])('reads the end of %j', (text, expected) => {
    expect(parseDateRange(text, 2026).end).toEqual(expected);
  });
});

it.each(['2027', '2027年度', '令和９年度', 'R9'])('reads %s as fiscal year 2027', (text) => {
  expect(parseFiscalYear(text)).toBe(2027);
});
