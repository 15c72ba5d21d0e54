import {
  getPointInterval,
  listBloodPressureSeries,
  listWeightSeries,
} from '../../domain/records/chartSeries';
import { describeThreshold } from '../../i18n/describeRecord';
import type { Report } from './Report';
import { renderLineChart, SERIES_STYLES, type LineChart } from './svgLineChart';

function renderChartSection(report: Report, chart: LineChart, legendNote = ''): string {
  const legendItems = [...new Set(chart.series.map(({ name }) => name))].map((name) => {
    const { color, marker } = SERIES_STYLES[name];
    return `<span style="color: ${color}">${marker} ${report.t(`seriesNames.${name}`)}</span>`;
  });
  return `
    <section>
      <h2>${chart.label}</h2>
      ${renderLineChart(report, chart)}
      <p class="legend">${legendItems.join('')}<span>${legendNote}</span></p>
    </section>`;
}

export function renderBloodPressureChart(report: Report): string {
  const { range, threshold, t } = report;
  const chart = {
    label: t(`report.bloodPressureChart.${getPointInterval(range)}`),
    series: listBloodPressureSeries(report),
    thresholdValues: [threshold.systolic, threshold.diastolic],
    height: 260,
  };
  const legendNote = t('report.thresholdLine', { threshold: describeThreshold(threshold, t) });
  return renderChartSection(report, chart, legendNote);
}

export function renderWeightChart(report: Report): string {
  return renderChartSection(report, {
    label: report.t(`report.weightChart.${getPointInterval(report.range)}`),
    series: listWeightSeries(report),
    thresholdValues: [],
    height: 140,
  });
}
