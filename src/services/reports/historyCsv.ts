import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import { getDayStart, toDateKey, type DateKey } from '../../domain/dates';
import type { PointEntry } from '../../domain/points/pointEntry';
import {
  getRecordDate,
  listActiveRecords,
  type HealthRecord,
} from '../../domain/records/healthRecord';
import { toWallClockTime } from '../../domain/records/recordTime';
import type { DailySteps } from '../../domain/steps/dailySteps';
import { describeRecord } from '../../i18n/describeRecord';
import type { Formatter } from '../../i18n/Formatter';
import type { History } from '../storage/localData';

const COLUMNS = [
  'date',
  'time',
  'category',
  'details',
  'steps',
  'distanceKm',
  'kcal',
  'yenSaved',
  'weightKg',
  'systolic',
  'diastolic',
  'pulse',
  'points',
  'nickname',
  'medication',
  'note',
  'localTime',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>> & { date: DateKey };

// Without it, Japanese Excel decodes the file as Shift_JIS.
const BYTE_ORDER_MARK = '\ufeff';
// Papa's default pattern lacks the full-width signs, which Japanese Excel may also evaluate.
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

function createStepsRow(day: DailySteps, t: TFunction): Row {
  return {
    date: day.date,
    category: t('dataExport.steps'),
    details: t(`dataExport.stepSources.${day.source}`),
    steps: day.steps,
    distanceKm: day.distanceKm.toFixed(2),
    kcal: Math.round(day.kcal),
    yenSaved: Math.round(day.yenSaved),
  };
}

function createRecordRow(record: HealthRecord, t: TFunction, formatter: Formatter): Row {
  const { type, weightKg, systolic, diastolic, pulse, note } = record;
  const localTime = toWallClockTime(record);
  const isAbroad = localTime !== record.recordedAt;
  const { title, value } = describeRecord(record, t);
  return {
    date: getRecordDate(record),
    time: type === 'checkup' ? null : formatter.formatTime(record.recordedAt),
    category: title,
    details: type === 'diet' || type === 'checkup' ? value : null,
    weightKg,
    systolic,
    diastolic,
    pulse,
    medication: record.tookMedication ? t('dataExport.tookMedication') : null,
    note,
    localTime: isAbroad ? `${toDateKey(localTime)} ${formatter.formatTime(localTime)}` : null,
  };
}

function createPointsRow({ date, reason, points }: PointEntry, t: TFunction): Row {
  return { date, category: t('dataExport.points'), details: t(`pointReasons.${reason}`), points };
}

/** Returns one table in date order. Within a date, steps precede records and records precede points. */
export function formatHistoryCsv(
  { steps, records, pointEntries }: History,
  nickname: string,
  t: TFunction,
  formatter: Formatter,
): string {
  const rows = [
    ...steps.map((day) => createStepsRow(day, t)),
    ...listActiveRecords(records).map((record) => createRecordRow(record, t, formatter)),
    ...pointEntries.map((entry) => createPointsRow(entry, t)),
  ]
    .map((row) => ({ ...row, nickname }))
    .sort((first, second) => getDayStart(first.date) - getDayStart(second.date));
  const table = {
    fields: COLUMNS.map((column) => t(`dataExport.columns.${column}`)),
    data: rows.map((row) => COLUMNS.map((column) => row[column])),
  };
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
