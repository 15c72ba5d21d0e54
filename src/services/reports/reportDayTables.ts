import { toMonthKey } from '../../domain/dates';
import { calculateAverageBloodPressure } from '../../domain/records/bloodPressure';
import {
  calculateAveragePulse,
  calculateAverageWeight,
  groupDays,
  listReadings,
  listReportedSlots,
  type DayGroup,
  type ReportDay,
  type TimeSlot,
} from '../../domain/reports/reportDays';
import type { Report } from './Report';
import { formatMeasurement, renderBloodPressure, renderCells } from './reportCells';

function renderTableHead({ t }: Report, slots: TimeSlot[]): string {
  const slotHeadings = slots.map((slot) => `<th colspan="3">${t(`report.slots.${slot}`)}</th>`);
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
        <th rowspan="2">${t('report.weight')}</th>
      </tr>
      <tr>${valueHeadings.repeat(slots.length)}</tr>
    </thead>`;
}

function renderDayRow({ t, formatter }: Report, slots: TimeSlot[], day: ReportDay): string {
  const label = t('report.dayOfMonth', {
    day: Number(day.date.slice(-2)),
    weekday: formatter.formatDate(day.date, 'weekday'),
  });
  const readingCells = slots.flatMap((slot) => {
    const readings = day.readings[slot];
    return [
      readings.map(({ recordedAt }) => formatter.formatTime(recordedAt)).join('<br>'),
      readings.map(renderBloodPressure).join('<br>'),
      readings.map(({ pulse }) => formatMeasurement(formatter, pulse)).join('<br>'),
    ];
  });
  const weightCell = day.weightKg === null ? '' : formatter.formatNumber(day.weightKg, 1);
  return `<tr><th>${label}</th>${renderCells('td', [...readingCells, weightCell])}</tr>`;
}

function renderMonthAverageRow(
  { t, formatter }: Report,
  slots: TimeSlot[],
  days: ReportDay[],
): string {
  const readingCells = slots.flatMap((slot) => {
    const readings = listReadings(days, [slot]);
    return [
      '',
      renderBloodPressure(calculateAverageBloodPressure(readings)),
      formatMeasurement(formatter, calculateAveragePulse(readings)),
    ];
  });
  const weightCell = formatMeasurement(formatter, calculateAverageWeight(days), 1);
  const cells = renderCells('td', [...readingCells, weightCell]);
  return `<tr class="average"><th>${t('report.average')}</th>${cells}</tr>`;
}

function renderMonthTable(report: Report, { firstDate, days }: DayGroup): string {
  const slots = listReportedSlots(days);
  return `
    <section>
      <h2>${report.formatter.formatDate(firstDate, 'yearMonth')}</h2>
      <table>
        ${renderTableHead(report, slots)}
        <tbody>
          ${days.map((day) => renderDayRow(report, slots, day)).join('')}
          ${renderMonthAverageRow(report, slots, days)}
        </tbody>
      </table>
    </section>`;
}

/** Returns one table per month, so that each page has its own column headings. */
export function renderDayTables(report: Report): string {
  return groupDays(report.days, toMonthKey)
    .map((month) => renderMonthTable(report, month))
    .join('');
}
