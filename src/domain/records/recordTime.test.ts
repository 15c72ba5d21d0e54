import {
  getDayPart,
  getMissedMorningTime,
  getReadingDate,
  listRecordedDayParts,
} from './recordTime';

function createJapanTime(dateTime) {
  return { recordedAt: Date.parse(`${dateTime}+09:00`) };
}

function createHonoluluTime(dateTime) {
  return { recordedAt: Date.parse(`${dateTime}-10:00`), utcOffsetMinutes: -600 };
}

it.each([
  ['02:59', 'evening'],
  ['03:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', null],
  ['17:59', null],
  ['18:00', 'evening'],
])('classifies %s as %s', (time, expected) => {
  expect(getDayPart(createJapanTime(`2027-01-08T${time}`))).toBe(expected);
});

it('classifies 07:00 in Honolulu as morning', () => {
  expect(getDayPart(createHonoluluTime('2027-01-08T07:00'))).toBe('morning');
});

it.each([
  ['00:30', '2027-01-07'],
  ['02:59', '2027-01-07'],
  ['03:00', '2027-01-08'],
  ['23:59', '2027-01-08'],
])('dates a reading at %s on 8 January %s', (time, expected) => {
  expect(getReadingDate(createJapanTime(`2027-01-08T${time}`))).toBe(expected);
});

it('dates an evening reading in Honolulu by the local date', () => {
  expect(getReadingDate(createHonoluluTime('2027-01-08T21:00'))).toBe('2027-01-08');
});

it.each([
  ['2027-01-07T22:00', ['morning', 'evening']],
  ['2027-01-08T01:00', ['morning', 'evening']],
  ['2027-01-08T07:00', []],
])('lists the recorded day parts at %s as %j', (dateTime, expected) => {
  const records = [
    { type: 'bp', ...createJapanTime('2027-01-07T06:30') },
    { type: 'bp', ...createJapanTime('2027-01-08T00:30') },
    { type: 'weight', ...createJapanTime('2027-01-08T06:00') },
  ];
  expect(listRecordedDayParts(records, createJapanTime(dateTime))).toEqual(expected);
});

it.each([
  ['2027-01-08T09:00', null],
  ['2027-01-08T20:00', Date.parse('2027-01-08T07:00+09:00')],
  ['2027-01-09T01:00', Date.parse('2027-01-08T07:00+09:00')],
])('at %s, suggests %p for a morning reading', (dateTime, expected) => {
  expect(getMissedMorningTime(createJapanTime(dateTime))).toBe(expected);
});
