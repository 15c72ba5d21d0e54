import { EMPTY_RECORD_VALUES } from '../records/healthRecord';
import {
  calculateAveragePulse,
  isAtOrAboveThreshold,
  listReportDays,
  listReportedSlots,
} from './reportDays';

function createRecord(japanTime, values = { systolic: 128, diastolic: 82 }) {
  return { ...EMPTY_RECORD_VALUES, recordedAt: Date.parse(`${japanTime}+09:00`), ...values };
}

it.each([
  ['2027-01-08T02:59', '2027-01-07', 'evening'],
  ['2027-01-08T03:00', '2027-01-08', 'morning'],
  ['2027-01-08T12:00', '2027-01-08', 'daytime'],
  ['2027-01-08T18:00', '2027-01-08', 'evening'],
])('lists a reading at %s under %s, %s', (japanTime, date, slot) => {
  const record = createRecord(japanTime);
  expect(listReportDays([record])).toMatchObject([{ date, readings: { [slot]: [record] } }]);
});

it('sorts the days by date', () => {
  const days = listReportDays([
    createRecord('2027-01-08T00:10', { weightKg: 60 }),
    createRecord('2027-01-08T00:20'),
  ]);
  expect(days.map(({ date }) => date)).toEqual(['2027-01-07', '2027-01-08']);
});

it('keeps every reading of a slot, oldest first', () => {
  const firstReading = createRecord('2027-01-08T07:00');
  const secondReading = createRecord('2027-01-08T07:02');
  const [day] = listReportDays([secondReading, firstReading]);
  expect(day.readings.morning).toEqual([firstReading, secondReading]);
});

it('keeps the last weight of a day', () => {
  const [day] = listReportDays([
    createRecord('2027-01-08T21:00', { weightKg: 61 }),
    createRecord('2027-01-08T07:00', { weightKg: 60 }),
  ]);
  expect(day.weightKg).toBe(61);
});

it('omits a day that has only a diet record', () => {
  expect(listReportDays([createRecord('2027-01-08T07:00', { dietItems: ['breakfast'] })])).toEqual(
    [],
  );
});

it.each([
  ['2027-01-08T07:00', ['morning', 'evening']],
  ['2027-01-08T14:00', ['morning', 'evening', 'daytime']],
])('for a reading at %s reports the slots %j', (japanTime, expected) => {
  expect(listReportedSlots(listReportDays([createRecord(japanTime)]))).toEqual(expected);
});

it.each([
  [134, 84, false],
  [135, 84, true],
  [134, 85, true],
])('%i/%i is at or above the guide: %s', (systolic, diastolic, expected) => {
  expect(isAtOrAboveThreshold({ systolic, diastolic })).toBe(expected);
});

it('excludes readings without a pulse from the average pulse', () => {
  expect(calculateAveragePulse([{ pulse: 60 }, { pulse: null }, { pulse: 70 }])).toBe(65);
});
