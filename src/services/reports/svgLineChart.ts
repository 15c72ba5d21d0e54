import { addDays, countDays, type DateKey } from '../../domain/dates';
import { calculateValueAxis } from '../../domain/records/chartSeries';
import { COLORS } from '../../theme/colors';
import type { Report } from './Report';

const WIDTH = 700;
const MARGIN = { top: 8, right: 28, bottom: 24, left: 36 };
const GRID_STEP_HEIGHT = 30;
const DATE_INTERVAL_COUNT = 6;
const colors = COLORS.light;

/** Each marker has its own shape, so that the series differ in a monochrome print. */
type Marker = '●' | '○' | '■';

export interface ChartPoint {
  date: DateKey;
  value: number;
}

export interface ChartSeries {
  /** Oldest first. */
  points: ChartPoint[];
  color: string;
  marker: Marker;
}

interface LineChart {
  label: string;
  height: number;
  series: ChartSeries[];
  /** Values at which a dashed line is drawn. */
  guides: number[];
}

function renderMarker({ marker, color }: ChartSeries, x: number, y: number): string {
  if (marker === '■')
    return `<rect x="${x - 3}" y="${y - 3}" width="6" height="6" fill="${color}"/>`;
  const fill = marker === '●' ? color : colors.surface;
  return `<circle cx="${x}" cy="${y}" r="2.8" fill="${fill}" stroke="${color}" stroke-width="1.2"/>`;
}

/** Spaces points by date across the report's range. `chart` needs at least one point. */
export function renderLineChart({ range, days, formatter }: Report, chart: LineChart): string {
  // A reading just after the first midnight of the range is dated one day before it.
  const firstDate = days[0]?.date ?? range.startDate;
  const startDate = firstDate < range.startDate ? firstDate : range.startDate;
  const dayCount = countDays({ startDate, endDate: range.endDate });
  const values = chart.series.flatMap(({ points }) => points.map(({ value }) => value));
  const { min, max, ticks } = calculateValueAxis(
    [...values, ...chart.guides],
    Math.floor(chart.height / GRID_STEP_HEIGHT),
  );
  const right = WIDTH - MARGIN.right;
  const bottom = chart.height - MARGIN.bottom;

  const getX = (date: DateKey): number =>
    MARGIN.left +
    ((countDays({ startDate, endDate: date }) - 0.5) / dayCount) * (right - MARGIN.left);
  const getY = (value: number): number =>
    bottom - ((value - min) / (max - min)) * (bottom - MARGIN.top);

  const valueGrid = ticks.map(
    (value) => `
      <path d="M${MARGIN.left} ${getY(value)}H${right}" stroke="${colors.outlineVariant}"/>
      <text x="${MARGIN.left - 6}" y="${getY(value) + 4}" text-anchor="end">${value}</text>`,
  );
  const dateGrid = Array.from({ length: DATE_INTERVAL_COUNT + 1 }, (_, index) => {
    const date = addDays(startDate, Math.round((index * (dayCount - 1)) / DATE_INTERVAL_COUNT));
    const label = formatter.formatDate(date, 'monthDay');
    return `
      <path d="M${getX(date)} ${MARGIN.top}V${bottom}" stroke="${colors.outlineVariant}"/>
      <text x="${getX(date)}" y="${bottom + 16}" text-anchor="middle">${label}</text>`;
  });
  const guideLines = chart.guides.map(
    (value) =>
      `<path d="M${MARGIN.left} ${getY(value)}H${right}" stroke="${colors.onSurface}" stroke-dasharray="4 4"/>`,
  );
  const lines = chart.series.map((series) => {
    const vertices = series.points.map(({ date, value }) => [getX(date), getY(value)] as const);
    return `
      <polyline points="${vertices.join(' ')}" fill="none" stroke="${series.color}" stroke-width="1.2"/>
      ${vertices.map(([x, y]) => renderMarker(series, x, y)).join('')}`;
  });

  return `
    <svg viewBox="0 0 ${WIDTH} ${chart.height}" role="img" aria-label="${chart.label}"
      font-size="12" fill="${colors.onSurfaceVariant}">
      ${[...valueGrid, ...dateGrid, ...guideLines, ...lines].join('')}
    </svg>`;
}
