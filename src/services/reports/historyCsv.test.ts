import Papa from 'papaparse';
import { EMPTY_RECORD_VALUES } from '../../domain/records/healthRecord';
import { createI18n } from '../../i18n/createI18n';
import { Formatter } from '../../i18n/Formatter';
import { EMPTY_HISTORY } from '../storage/localData';
import { formatHistoryCsv } from './historyCsv';

const DAY = {
  date: '2027-01-08',
  source: 'health',
  steps: 8200,
  distanceKm: 6.273,
  kcal: 395.199,
  yenSaved: 500.2,
};

function formatCsv(history, { nickname = 'Haru', language = 'en' } = {}) {
  const { t } = createI18n(language);
  const formatter = new Formatter(language, t, '2027-01-08');
  return formatHistoryCsv({ ...EMPTY_HISTORY, ...history }, nickname, t, formatter);
}

function formatRows(history, options = {}) {
  return formatCsv(history, options).split('\r\n').slice(1);
}

it('starts with a byte-order mark, followed by the Japanese headings', () => {
  expect(formatCsv({}, { language: 'ja' })).toMatch(/^\ufeff日付,時刻,種類,/);
});

it('formats a day of steps without thousands separators', () => {
  expect(formatRows({ steps: [DAY] })).toEqual([
    '2027-01-08,,Steps,Measured,8200,6.27,395,500,,,,,,Haru,,,',
  ]);
});

it.each([
  [{ type: 'bp', systolic: 128, diastolic: 82, pulse: 68 }, '7:05,Blood pressure,,,,,,,128,82,68,'],
  [{ type: 'weight', weightKg: 64.25 }, '7:05,Weight,,,,,,64.25,,,,'],
  [
    { type: 'diet', dietItems: ['vegetables', 'lessSalt'] },
    '7:05,Diet,"Vegetables, Less salt",,,,,,,,,',
  ],
  [{ type: 'checkup', checkupKind: 'dental' }, ',Check-up,Dental check-up,,,,,,,,,'],
])('formats the record %j in Japan time', (fields, expected) => {
  const record = { ...EMPTY_RECORD_VALUES, recordedAt: Date.parse('2027-01-07T22:05Z'), ...fields };
  expect(formatRows({ records: [record] })).toEqual([`2027-01-08,${expected},Haru,,,`]);
});

it('sorts rows of different categories by date', () => {
  const pointEntries = [{ date: '2027-01-07', reason: 'event', points: 20 }];
  expect(formatRows({ steps: [DAY], pointEntries })[0]).toBe(
    '2027-01-07,,Points,Event,,,,,,,,,20,Haru,,,',
  );
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['＝1+1', `"'＝1+1"`],
  ['@SUM(1)', `"'@SUM(1)"`],
  ['<b>x</b>', '<b>x</b>'],
  ['a",=1', '"a"",=1"'],
])('writes the nickname %s as the text %s', (nickname, expected) => {
  expect(formatRows({ steps: [DAY] }, { nickname })).toEqual([
    `2027-01-08,,Steps,Measured,8200,6.27,395,500,,,,,,${expected},,,`,
  ]);
});

describe('a blood pressure reading', () => {
  function parseRow(fields) {
    const reading = { type: 'bp', systolic: 128, diastolic: 82, ...fields };
    const record = {
      ...EMPTY_RECORD_VALUES,
      recordedAt: Date.parse('2027-01-07T17:00Z'),
      ...reading,
    };
    return Papa.parse(formatCsv({ records: [record] }), { header: true }).data[0];
  }

  it('includes its medication', () => {
    expect(parseRow({ tookMedication: true }).Medication).toBe('Taken');
  });

  it.each([
    ['Headache, "mild"\nafter lunch', 'Headache, "mild"\nafter lunch'],
    ['=HYPERLINK("x")\nsecond line', `'=HYPERLINK("x")\nsecond line`],
    ['－5 kg', "'－5 kg"],
  ])('has the note %j as the text %j', (note, expected) => {
    expect(parseRow({ note }).Note).toBe(expected);
  });

  it('includes its local time when it was taken abroad', () => {
    expect(parseRow({ utcOffsetMinutes: -600 })).toMatchObject({
      Date: '2027-01-08',
      Time: '2:00',
      'Local time abroad': '2027-01-07 7:00',
    });
  });
});
