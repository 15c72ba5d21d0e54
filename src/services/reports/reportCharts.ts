import { countDays, getWeekRange } from '../../domain/dates';
import {
  formatBloodPressure,
  HOME_BLOOD_PRESSURE_THRESHOLD,
} from '../../domain/records/bloodPressure';
import { calculateMean } from '../../domain/records/chartSeries';
import {
  groupDays,
  listReadings,
  listReportedSlots,
  listWeights,
  type ReportDay,
  type TimeSlot,
} from '../../domain/reports/reportDays';
import { COLORS } from '../../theme/colors';
import type { Report } from './Report';
import { renderLineChart, type ChartPoint, type ChartSeries } from './svgLineChart';

/** A longer report plots weekly averages, because daily points would overlap. */
const MAX_DAILY_POINT_COUNT = 90;

const SLOT_STYLES: Record<TimeSlot, Omit<ChartSeries, 'points'>> = {
  morning: { color: COLORS.light.bloodPressure, marker: '●' },
  evening: { color: COLORS.light.weight, marker: '○' },
  daytime: { color: COLORS.light.outline, marker: '■' },
};

function getPointInterval({ range }: Report): 'day' | 'week' {
  return countDays(range) > MAX_DAILY_POINT_COUNT ? 'week' : 'day';
}

function listPoints(report: Report, listValues: (days: ReportDay[]) => number[]): ChartPoint[] {
  const isWeekly = getPointInterval(report) === 'week';
  const groups = groupDays(report.days, (date) => (isWeekly ? getWeekRange(date).startDate : date));
  return groups.flatMap(({ firstDate, days }) => {
    const values = listValues(days);
    return values.length === 0 ? [] : { date: firstDate, value: calculateMean(values) };
  });
}

export function renderBloodPressureChart(report: Report): string {
  const { t } = report;
  const slots = listReportedSlots(report.days);
  const series = slots.flatMap((slot) =>
    (['systolic', 'diastolic'] as const).map((field) => ({
      ...SLOT_STYLES[slot],
      points: listPoints(report, (days) =>
        listReadings(days, [slot]).map((reading) => reading[field]),
      ),
    })),
  );
  const legendItems = slots.map((slot) => {
    const { color, marker } = SLOT_STYLES[slot];
    return `<span style="color: ${color}">${marker} ${t(`report.slots.${slot}`)}</span>`;
  });
  const label = t(`report.bloodPressureChart.${getPointInterval(report)}`);
  const guides = [HOME_BLOOD_PRESSURE_THRESHOLD.systolic, HOME_BLOOD_PRESSURE_THRESHOLD.diastolic];
  const guideLabel = t('report.guideLine', {
    guide: formatBloodPressure(HOME_BLOOD_PRESSURE_THRESHOLD),
  });

  return `
    <section>
      <h2>${label}</h2>
      ${renderLineChart(report, { label, series, guides, height: 280 })}
      <p class="legend">${legendItems.join('')}<span>${guideLabel}</span></p>
    </section>`;
}

export function renderWeightChart(report: Report): string {
  const label = report.t(`report.weightChart.${getPointInterval(report)}`);
  const series: ChartSeries[] = [
    { points: listPoints(report, listWeights), color: COLORS.light.primary, marker: '●' },
  ];
  return `
    <section>
      <h2>${label}</h2>
      ${renderLineChart(report, { label, series, guides: [], height: 140 })}
    </section>`;
}
