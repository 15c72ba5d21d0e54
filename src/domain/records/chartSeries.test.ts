import { parseJapanTime } from '../../../tests/support/parseJapanTime';
import { createTestRecord } from '../../../tests/support/records/testRecords';
import { getTrailingRange, listDates } from '../dates';
import { listBloodPressureSeries, listWeightSeries } from './chartSeries';
import { createRecordPeriod } from './recordPeriod';

const MONTH = getTrailingRange('2027-01-30', 30);
const YEAR = getTrailingRange('2027-01-30', 365);

function createWeight(date, weightKg = 60) {
  return createTestRecord(parseJapanTime(`${date}T07:00`), { type: 'weight', weightKg });
}

function createReading(japanTime, systolic, diastolic) {
  return createTestRecord(parseJapanTime(japanTime), { type: 'bp', systolic, diastolic });
}

function listValues(series) {
  return series.map(({ name, points }) => [name, ...points.map(({ value }) => value)]);
}

it('spaces weights on days 1, 2 and 30 by date', () => {
  const records = ['2027-01-30', '2027-01-02', '2027-01-01'].map((date) => createWeight(date));
  const [{ points }] = listWeightSeries(createRecordPeriod(records, MONTH));
  expect(points.map(({ position }) => Math.round(position * 29))).toEqual([0, 1, 29]);
});

it('plots morning and evening separately', () => {
  const records = [
    createReading('2027-01-08T07:00', 143, 86),
    createReading('2027-01-08T21:00', 120, 73),
  ];
  expect(listValues(listBloodPressureSeries(createRecordPeriod(records, MONTH)))).toEqual([
    ['morning', 143],
    ['morning', 86],
    ['evening', 120],
    ['evening', 73],
  ]);
});

it('omits a reading at 0:30 on the first date, which belongs to the date before', () => {
  const period = createRecordPeriod([createReading('2027-01-01T00:30', 120, 73)], MONTH);
  expect(listBloodPressureSeries(period)).toEqual([]);
});

it('averages the seven days up to each weight, including days before the range', () => {
  const records = [
    createWeight('2026-12-25', 90),
    createWeight('2026-12-26', 62),
    createWeight('2027-01-01', 60),
  ];
  expect(listValues(listWeightSeries(createRecordPeriod(records, MONTH)))).toEqual([
    ['weight', 60],
    ['movingAverage', 61],
  ]);
});

describe('365 days of weights', () => {
  const records = listDates(YEAR).map((date) => createWeight(date));
  const [{ points }] = listWeightSeries(createRecordPeriod(records, YEAR));

  it('end with a point of seven days', () => {
    expect(points.at(-1).range).toEqual({ startDate: '2027-01-24', endDate: '2027-01-30' });
  });

  it('are each in exactly one point', () => {
    expect(points.flatMap(({ days }) => days.map(({ date }) => date))).toEqual(listDates(YEAR));
  });
});
