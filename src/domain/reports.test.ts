import {
  BLOOD_PRESSURE,
  createDiet,
  createTestRecord,
} from '../../tests/support/records/testRecords';
import { DAY_MS } from './dates';
import { listRecordDays } from './records/recordDays';
import { countMedicationDays, listReportDays } from './reports';

const TIME = Date.parse('2027-01-08T07:00+09:00');

it('omits a day that has only a diet record', () => {
  const days = listRecordDays([createTestRecord(TIME, createDiet('breakfast'))]);
  expect(listReportDays(days)).toEqual([]);
});

it('counts a day with two medication entries once', () => {
  const days = listRecordDays([
    createTestRecord(TIME, { ...BLOOD_PRESSURE, tookMedication: true }),
    createTestRecord(TIME, { ...BLOOD_PRESSURE, tookMedication: true }),
    createTestRecord(TIME + DAY_MS, BLOOD_PRESSURE),
  ]);
  expect(countMedicationDays(days)).toBe(1);
});
