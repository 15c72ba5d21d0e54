import escapeHtml from 'escape-html';
import { getMonthRange, listMonths, type MonthKey } from '../../domain/dates';
import { calculateAveragePulse } from '../../domain/records/bloodPressure';
import { listActiveRecords } from '../../domain/records/healthRecord';
import {
  calculateSlotAverage,
  listDisplayedSlots,
  listReadings,
  type RecordDay,
  type TimeSlot,
} from '../../domain/records/recordDays';
import { selectDays } from '../../domain/records/recordPeriod';
import { toWallClockTime } from '../../domain/records/recordTime';
import { calculateAverageWeight } from '../../domain/records/weight';
import { countMedicationDays, listReportDays } from '../../domain/reports';
import type { Report } from './Report';
import { formatMeasurement, renderBloodPressure, renderCells } from './reportCells';

const COLUMNS_PER_SLOT = 3;

interface TableColumns {
  slots: TimeSlot[];
  /** An empty column would suggest missed doses to the doctor of a resident who records none. */
  hasMedication: boolean;
}

function renderTableHead({ t }: Report, { slots, hasMedication }: TableColumns): string {
  const slotHeadings = slots.map(
    (slot) => `<th colspan="${COLUMNS_PER_SLOT}">${t(`seriesNames.${slot}`)}</th>`,
  );
  const valueHeadings = renderCells('th', [
    t('report.time'),
    t('report.bloodPressure'),
    t('report.pulse'),
  ]);
  return `
    <thead>
      <tr>
        <th rowspan="2">${t('report.date')}</th>
        ${slotHeadings.join('')}
        ${hasMedication ? `<th rowspan="2">${t('report.medication')}</th>` : ''}
        <th rowspan="2">${t('report.weight')}</th>
      </tr>
      <tr>${valueHeadings.repeat(slots.length)}</tr>
    </thead>`;
}

function renderDayRow(
  report: Report,
  { slots, hasMedication }: TableColumns,
  day: RecordDay,
): string {
  const { t, formatter } = report;
  const label = t('report.dayOfMonth', {
    day: Number(day.date.slice(-2)),
    weekday: formatter.formatDate(day.date, 'weekday'),
  });
  const readingCells = slots.flatMap((slot) => {
    const readings = day.readings[slot];
    return [
      readings.map((reading) => formatter.formatTime(toWallClockTime(reading))).join('<br>'),
      readings.map((reading) => renderBloodPressure(report, reading)).join('<br>'),
      readings.map(({ pulse }) => formatMeasurement(report, pulse)).join('<br>'),
    ];
  });
  const medicationCell = slots
    .filter((slot) => day.readings[slot].some(({ tookMedication }) => tookMedication))
    .map((slot) => t(`seriesNames.${slot}`))
    .join(t('records.listSeparator'));
  const weightCell = formatMeasurement(report, calculateAverageWeight([day]), 1);
  const cells = [...readingCells, ...(hasMedication ? [medicationCell] : []), weightCell];
  return `<tr><th>${label}</th>${renderCells('td', cells)}</tr>`;
}

function renderNoteRow({ t, formatter }: Report, columns: TableColumns, day: RecordDay): string {
  const notes = listActiveRecords(listReadings([day])).flatMap(({ note, ...reading }) =>
    note ? `${formatter.formatTime(toWallClockTime(reading))} ${escapeHtml(note)}` : [],
  );
  if (notes.length === 0) return '';

  const columnCount = columns.slots.length * COLUMNS_PER_SLOT + (columns.hasMedication ? 2 : 1);
  const cell = `<td colspan="${columnCount}">${notes.join('<br>')}</td>`;
  return `<tr class="notes"><th>${t('report.note')}</th>${cell}</tr>`;
}

function renderAverageRow(report: Report, columns: TableColumns, days: RecordDay[]): string {
  const readingCells = columns.slots.flatMap((slot) => [
    '',
    renderBloodPressure(report, calculateSlotAverage(days, slot)),
    formatMeasurement(report, calculateAveragePulse(listReadings(days, [slot]))),
  ]);
  const weightCell = formatMeasurement(report, calculateAverageWeight(days), 1);
  const cells = [...readingCells, ...(columns.hasMedication ? [''] : []), weightCell];
  return `<tr class="average"><th>${report.t('report.average')}</th>${renderCells('td', cells)}</tr>`;
}

function renderMonthTable(report: Report, month: MonthKey): string {
  const days = listReportDays(selectDays(report.days, getMonthRange(month)));
  if (days.length === 0) return '';

  const hasMedication = countMedicationDays(report.days) > 0;
  const columns = { slots: listDisplayedSlots(days), hasMedication };
  const rows = days.map(
    (day) => renderDayRow(report, columns, day) + renderNoteRow(report, columns, day),
  );
  return `
    <section>
      <h2>${report.formatter.formatDate(month, 'yearMonth')}</h2>
      <table class="days">
        ${renderTableHead(report, columns)}
        <tbody>${rows.join('')}${renderAverageRow(report, columns, days)}</tbody>
      </table>
    </section>`;
}

/** Returns one table per month, so that each page has its own column headings. */
export function renderDayTables(report: Report): string {
  return listMonths(report.range)
    .map((month) => renderMonthTable(report, month))
    .join('');
}
