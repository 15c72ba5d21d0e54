import {
  calculateAverageBloodPressure,
  formatBloodPressure,
  HOME_BLOOD_PRESSURE_THRESHOLD,
  type BloodPressureRecord,
} from '../../domain/records/bloodPressure';
import { calculateBmi } from '../../domain/records/weight';
import {
  calculateAveragePulse,
  calculateAverageWeight,
  isAtOrAboveThreshold,
  listReadings,
  listReportedSlots,
  listWeights,
} from '../../domain/reports/reportDays';
import type { Report } from './Report';
import { formatMeasurement, renderBloodPressure, renderCells } from './reportCells';
import { renderBloodPressureChart, renderWeightChart } from './reportCharts';

function renderAverageRow(
  { formatter }: Report,
  label: string,
  readings: BloodPressureRecord[],
): string {
  const cells = renderCells('td', [
    renderBloodPressure(calculateAverageBloodPressure(readings)),
    formatMeasurement(formatter, calculateAveragePulse(readings)),
    formatter.formatNumber(readings.length),
    formatter.formatNumber(readings.filter(isAtOrAboveThreshold).length),
  ]);
  return `<tr><th>${label}</th>${cells}</tr>`;
}

/** Returns the averages and the chart, or nothing when the report has no reading. */
export function renderBloodPressureSummary(report: Report): string {
  const { days, t } = report;
  const readings = listReadings(days);
  if (readings.length === 0) return '';

  const guide = formatBloodPressure(HOME_BLOOD_PRESSURE_THRESHOLD);
  const headings = renderCells('th', [
    t('report.timeSlot'),
    t('report.averageBloodPressure'),
    t('report.averagePulse'),
    t('report.readingCount'),
    t('report.highReadingCount', { guide }),
  ]);
  const slotRows = listReportedSlots(days).map((slot) =>
    renderAverageRow(report, t(`report.slots.${slot}`), listReadings(days, [slot])),
  );
  return `
    <section>
      <h2>${t('recordTypes.bp')}</h2>
      <table>
        <thead><tr>${headings}</tr></thead>
        <tbody>${slotRows.join('')}${renderAverageRow(report, t('report.allSlots'), readings)}</tbody>
      </table>
      <p class="note">${t('report.slotNote')}<br>${t('report.guideNote', { guide })}</p>
    </section>
    ${renderBloodPressureChart(report)}`;
}

/** Returns the figures and the chart, or nothing when the report has no weight. */
export function renderWeightSummary(report: Report): string {
  const { days, profile, formatter, t } = report;
  const weights = listWeights(days);
  const firstKg = weights.at(0);
  const latestKg = weights.at(-1);
  if (firstKg === undefined || latestKg === undefined) return '';

  // Rounding first keeps the change equal to the difference of the two printed weights.
  const changeKg = (Math.round(latestKg * 10) - Math.round(firstKg * 10)) / 10;
  const headings = renderCells('th', [
    t('report.firstWeight'),
    t('report.latestWeight'),
    t('report.weightChange'),
    t('report.average'),
    t('report.bmi'),
  ]);
  const cells = renderCells('td', [
    formatter.formatNumber(firstKg, 1),
    formatter.formatNumber(latestKg, 1),
    (changeKg > 0 ? '+' : '') + formatter.formatNumber(changeKg, 1),
    formatMeasurement(formatter, calculateAverageWeight(days), 1),
    formatter.formatNumber(calculateBmi(latestKg, profile.heightCm), 1),
  ]);
  return `
    <section>
      <h2>${t('report.weight')}</h2>
      <table><thead><tr>${headings}</tr></thead><tbody><tr>${cells}</tr></tbody></table>
    </section>
    ${renderWeightChart(report)}`;
}
