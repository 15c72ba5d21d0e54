import {
  calculateAverageBloodPressure,
  calculateAveragePulse,
  formatBloodPressure,
  isAtOrAboveThreshold,
  type BloodPressureRecord,
} from '../../domain/records/bloodPressure';
import { listDisplayedSlots, listReadings } from '../../domain/records/recordDays';
import {
  calculateAverageWeight,
  calculateBmi,
  formatWeightChange,
  summarizeWeights,
} from '../../domain/records/weight';
import { countMedicationDays } from '../../domain/reports';
import { describeThreshold } from '../../i18n/describeRecord';
import type { Report } from './Report';
import { EMPTY_VALUE, formatMeasurement, renderBloodPressure, renderCells } from './reportCells';
import { renderBloodPressureChart, renderWeightChart } from './reportCharts';

function renderAverageRow(report: Report, label: string, readings: BloodPressureRecord[]): string {
  const highReadings = readings.filter((reading) =>
    isAtOrAboveThreshold(reading, report.threshold),
  );
  const cells = renderCells('td', [
    renderBloodPressure(report, calculateAverageBloodPressure(readings)),
    formatMeasurement(report, calculateAveragePulse(readings)),
    formatMeasurement(report, readings.length),
    formatMeasurement(report, highReadings.length),
  ]);
  return `<tr><th>${label}</th>${cells}</tr>`;
}

/** Returns the averages and the chart, or nothing when the report has no reading. */
export function renderBloodPressureSummary(report: Report): string {
  const { days, threshold, t } = report;
  const readings = listReadings(days);
  if (readings.length === 0) return '';

  const headings = renderCells('th', [
    t('report.timeSlot'),
    t('report.averageBloodPressure'),
    t('report.averagePulse'),
    t('report.readingCount'),
    t('report.highReadingCount', { value: formatBloodPressure(threshold) }),
  ]);
  const slotRows = listDisplayedSlots(days).map((slot) =>
    renderAverageRow(report, t(`seriesNames.${slot}`), listReadings(days, [slot])),
  );
  const medicationDayCount = countMedicationDays(days);
  const guideSourceNote = t('report.guideSourceNote', {
    publisher: t('sources.entries.bloodPressureThreshold.publisher'),
    title: t('sources.entries.bloodPressureThreshold.title'),
  });
  const notes = [
    t('report.slotNote'),
    t('report.thresholdNote', { threshold: describeThreshold(threshold, t) }),
    ...(threshold.source === 'guide' ? [guideSourceNote] : []),
    ...(medicationDayCount > 0 ? [t('report.medicationNote', { count: medicationDayCount })] : []),
  ];
  return `
    <section>
      <h2>${t('recordTypes.bp')}</h2>
      <table>
        <thead><tr>${headings}</tr></thead>
        <tbody>${slotRows.join('')}${renderAverageRow(report, t('report.allSlots'), readings)}</tbody>
      </table>
      <p class="note">${notes.join('<br>')}</p>
    </section>
    ${renderBloodPressureChart(report)}`;
}

/** Returns the figures and the chart, or nothing when the report has no weight. */
export function renderWeightSummary(report: Report): string {
  const { days, profile, t } = report;
  const summary = summarizeWeights(days);
  if (summary === null) return '';

  const { first, latest, changeKg } = summary;
  const headings = renderCells('th', [
    t('report.firstWeight'),
    t('report.latestWeight'),
    t('report.weightChange'),
    t('report.average'),
    t('report.bmi'),
  ]);
  const cells = renderCells('td', [
    formatMeasurement(report, first.weightKg, 1),
    formatMeasurement(report, latest.weightKg, 1),
    changeKg === null ? EMPTY_VALUE : formatWeightChange(changeKg),
    formatMeasurement(report, calculateAverageWeight(days), 1),
    formatMeasurement(report, calculateBmi(latest.weightKg, profile.heightCm), 1),
  ]);
  return `
    <section>
      <h2>${t('report.weight')}</h2>
      <table><thead><tr>${headings}</tr></thead><tbody><tr>${cells}</tr></tbody></table>
      <p class="note">${t('recordChart.weightNote')}</p>
    </section>
    ${renderWeightChart(report)}`;
}
