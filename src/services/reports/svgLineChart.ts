import { addDays, countDays } from '../../domain/dates';
import type { ChartSeries, SeriesName } from '../../domain/records/chartSeries';
import { calculateValueAxis } from '../../domain/records/valueAxis';
import { COLORS } from '../../theme/colors';
import type { Report } from './Report';

const WIDTH = 700;
const MARGIN = { top: 8, right: 28, bottom: 24, left: 36 };
const PLOT_INSET = 8;
const GRID_STEP_HEIGHT = 30;
const DATE_INTERVAL_COUNT = 6;
const colors = COLORS.light;

/** The series of one chart have different markers, so that they differ in a monochrome print. */
export const SERIES_STYLES = {
  morning: { color: colors.bloodPressure, marker: '●', lineWidth: 1.2 },
  evening: { color: colors.purple, marker: '□', lineWidth: 1.2 },
  daytime: { color: colors.outline, marker: '○', lineWidth: 1.2 },
  weight: { color: colors.weight, marker: '○', lineWidth: 0 },
  movingAverage: { color: colors.weight, marker: '━', lineWidth: 2.4 },
  weeklyAverage: { color: colors.weight, marker: '●', lineWidth: 1.2 },
} as const satisfies Record<SeriesName, object>;

export interface LineChart {
  label: string;
  height: number;
  series: ChartSeries[];
  /** Values at which a dashed line is drawn. */
  thresholdValues: number[];
}

function renderMarker(name: SeriesName, x: number, y: number): string {
  const { marker, color } = SERIES_STYLES[name];
  if (marker === '━') return '';
  const paint = `fill="${marker === '●' ? color : colors.surface}" stroke="${color}" stroke-width="1.2"`;
  return marker === '□'
    ? `<rect x="${x - 2.5}" y="${y - 2.5}" width="5" height="5" ${paint}/>`
    : `<circle cx="${x}" cy="${y}" r="2.6" ${paint}/>`;
}

/** Spaces points by date across the report's range. `chart` needs at least one point. */
export function renderLineChart({ range, formatter }: Report, chart: LineChart): string {
  const values = chart.series.flatMap(({ points }) => points.map(({ value }) => value));
  const { min, max, ticks } = calculateValueAxis(
    [...values, ...chart.thresholdValues],
    Math.floor(chart.height / GRID_STEP_HEIGHT),
  );
  const right = WIDTH - MARGIN.right;
  const bottom = chart.height - MARGIN.bottom;
  const lastDayIndex = countDays(range) - 1;

  const getX = (position: number): number =>
    MARGIN.left + PLOT_INSET + position * (right - MARGIN.left - 2 * PLOT_INSET);
  const getY = (value: number): number =>
    bottom - ((value - min) / (max - min)) * (bottom - MARGIN.top);

  const valueGrid = ticks.map(
    (value) => `
      <path d="M${MARGIN.left} ${getY(value)}H${right}" stroke="${colors.outlineVariant}"/>
      <text x="${MARGIN.left - 6}" y="${getY(value) + 4}" text-anchor="end">${value}</text>`,
  );
  const dateGrid = Array.from({ length: DATE_INTERVAL_COUNT + 1 }, (_, index) => {
    const dayIndex = Math.round((index * lastDayIndex) / DATE_INTERVAL_COUNT);
    const x = getX(dayIndex / lastDayIndex);
    const label = formatter.formatDate(addDays(range.startDate, dayIndex), 'monthDay');
    return `
      <path d="M${x} ${MARGIN.top}V${bottom}" stroke="${colors.outlineVariant}"/>
      <text x="${x}" y="${bottom + 16}" text-anchor="middle">${label}</text>`;
  });
  const thresholdLines = chart.thresholdValues.map(
    (value) =>
      `<path d="M${MARGIN.left} ${getY(value)}H${right}" stroke="${colors.onSurface}" stroke-dasharray="4 4"/>`,
  );
  const lines = chart.series.map(({ name, points }) => {
    const { color, lineWidth } = SERIES_STYLES[name];
    const vertices = points.map(({ position, value }) => [getX(position), getY(value)] as const);
    return `
      <polyline points="${vertices.join(' ')}" fill="none" stroke="${color}" stroke-width="${lineWidth}"/>
      ${vertices.map(([x, y]) => renderMarker(name, x, y)).join('')}`;
  });

  return `
    <svg viewBox="0 0 ${WIDTH} ${chart.height}" role="img" aria-label="${chart.label}"
      font-size="12" fill="${colors.onSurfaceVariant}">
      ${[...valueGrid, ...dateGrid, ...thresholdLines, ...lines].join('')}
    </svg>`;
}
