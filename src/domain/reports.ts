import { listReadings, type RecordDay } from './records/recordDays';
import { listDayWeights } from './records/weight';

/** Returns the days that have a blood pressure reading or a weight. */
export function listReportDays(days: RecordDay[]): RecordDay[] {
  return days.filter((day) => listReadings([day]).length + listDayWeights([day]).length > 0);
}

export function countMedicationDays(days: RecordDay[]): number {
  return days.filter((day) => listReadings([day]).some((reading) => reading.tookMedication)).length;
}
