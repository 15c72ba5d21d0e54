import { parseJapanTime } from '../../../tests/support/parseJapanTime';
import {
  BLOOD_PRESSURE,
  createTestRecord,
  WEIGHT,
} from '../../../tests/support/records/testRecords';
import { calculateSlotAverage, listDisplayedSlots, listRecordDays } from './recordDays';

function createRecord(japanTime, fields = BLOOD_PRESSURE) {
  return createTestRecord(parseJapanTime(japanTime), fields);
}

it.each([
  ['2027-01-08T00:30', '2027-01-07', 'evening'],
  ['2027-01-08T03:00', '2027-01-08', 'morning'],
  ['2027-01-08T12:00', '2027-01-08', 'daytime'],
  ['2027-01-08T18:00', '2027-01-08', 'evening'],
])('lists a reading at %s under %s, %s', (japanTime, date, slot) => {
  const record = createRecord(japanTime);
  expect(listRecordDays([record])).toMatchObject([{ date, readings: { [slot]: [record] } }]);
});

it('keeps a weight after midnight on its own date', () => {
  const days = listRecordDays([
    createRecord('2027-01-08T00:10', WEIGHT),
    createRecord('2027-01-08T00:20'),
  ]);
  expect(days.map(({ date }) => date)).toEqual(['2027-01-07', '2027-01-08']);
});

it('lists a reading and a weight from Honolulu under their local date', () => {
  const records = [BLOOD_PRESSURE, WEIGHT].map((fields) =>
    createRecord('2027-01-09T04:00', { ...fields, utcOffsetMinutes: -600 }),
  );
  expect(listRecordDays(records).map(({ date }) => date)).toEqual(['2027-01-08']);
});

it('keeps every reading of a slot, oldest first', () => {
  const firstReading = createRecord('2027-01-08T07:00');
  const secondReading = createRecord('2027-01-08T07:02');
  const [day] = listRecordDays([secondReading, firstReading]);
  expect(day.readings.morning).toEqual([firstReading, secondReading]);
});

it('excludes an afternoon reading from the morning average', () => {
  const days = listRecordDays([
    createRecord('2027-01-08T07:00'),
    createRecord('2027-01-08T14:00', { ...BLOOD_PRESSURE, systolic: 160 }),
  ]);
  expect(calculateSlotAverage(days, 'morning')).toEqual({ systolic: 128, diastolic: 82 });
});

it.each([
  ['2027-01-08T07:00', ['morning', 'evening']],
  ['2027-01-08T14:00', ['morning', 'evening', 'daytime']],
])('for a reading at %s displays the slots %j', (japanTime, expected) => {
  expect(listDisplayedSlots(listRecordDays([createRecord(japanTime)]))).toEqual(expected);
});
