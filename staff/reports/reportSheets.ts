import type { CellObject } from 'write-excel-file/universal-single-thread';
import { getEventDateRange } from '../../src/domain/events/healthEvent';
import { COLORS } from '../../src/theme/colors';
import { formatDate, formatDateRange, formatYear } from '../runtime/japaneseDates';
import {
  createNumberCell,
  createTextCell,
  type PrintColumn,
  type PrintTable,
} from '../spreadsheets/printTables';
import { calculateFigure } from './figures';
import type { ReportData } from './readReportData';
import { REPORT_NOTES } from './reportNotes';
import { listReportTables, type ReportTable } from './reportTables';
import { getPrefectureGroup, listBreakdowns, type Breakdown } from './residentGroups';
import { COMPLEMENT_MARK, listSuppressionMarks, SMALL_COUNT_MARK } from './suppression';

/** In characters. With the two label columns, the figures fit an A4 landscape page. */
const FIGURES_WIDTH = 108;
const MAX_FIGURE_WIDTH = 24;
const SECTION_START_STYLE = {
  topBorderStyle: 'thin',
  topBorderColor: COLORS.light.outline,
} as const;
const SUPPRESSION_FOOTNOTE = `「${SMALL_COUNT_MARK}」「${COMPLEMENT_MARK}」は、個人が推測されないよう伏せた数値です。定義と限界は「注記」をご覧ください。`;

function describePeriod({ period }: ReportData): string {
  return `集計期間：${formatDateRange(period)}（${formatDate(period.today)}作成）`;
}

/** Adds a first column that names the section, and a rule above it. */
function createSection(label: string, rows: CellObject[][]): CellObject[][] {
  return rows.map((cells, index) =>
    index === 0
      ? [{ ...createTextCell(label), fontWeight: 'bold' as const }, ...cells].map((cell) => ({
          ...cell,
          ...SECTION_START_STYLE,
        }))
      : [{}, ...cells],
  );
}

function createSummarySheet(data: ReportData, tables: ReportTable[]): PrintTable {
  const { municipalities, period } = data;
  const prefecture = getPrefectureGroup(data);
  return {
    name: '概要',
    title: `${municipalities.prefectureName} さんポイント ${formatYear(period.fiscalYear)}度 実績報告`,
    subtitle: describePeriod(data),
    columns: [
      ['項目', 32],
      ['指標', 32],
      ['県全体', 14],
    ],
    rows: tables.flatMap(({ title, figures }) =>
      createSection(
        title,
        figures.map((figure) => [
          createTextCell(figure.heading),
          createNumberCell(calculateFigure(figure, [prefecture])[0], figure.format),
        ]),
      ),
    ),
    footnote: '歩数の変化には比較対照群がありません。定義と限界は「注記」をご覧ください。',
  };
}

function createTableSheet(
  data: ReportData,
  breakdowns: Breakdown[],
  { name, title, figures }: ReportTable,
): PrintTable {
  const figureWidth = Math.min(MAX_FIGURE_WIDTH, Math.floor(FIGURES_WIDTH / figures.length));
  const rows = breakdowns.flatMap(({ label, groups }) => {
    const valuesByFigure = figures.map((figure) => calculateFigure(figure, groups));
    const groupRows = groups.map((group, groupIndex) => [
      createTextCell(group.label),
      ...figures.map(({ format }, figureIndex) =>
        createNumberCell(valuesByFigure[figureIndex]?.[groupIndex], format),
      ),
    ]);
    return createSection(label, groupRows);
  });
  return {
    name,
    title,
    subtitle: describePeriod(data),
    columns: [
      ['区分', 8],
      ['内訳', 14],
      ...figures.map(({ heading }): PrintColumn => [heading, figureWidth]),
    ],
    rows,
    footnote: SUPPRESSION_FOOTNOTE,
  };
}

function createEventSheet(data: ReportData): PrintTable {
  const { events, municipalities } = data;
  const marks = listSuppressionMarks(events.map(({ attendanceCount }) => attendanceCount));
  return {
    name: 'イベント別',
    title: 'イベント別の参加者数',
    subtitle: describePeriod(data),
    columns: [
      ['開催日', 36],
      ['イベント名', 56],
      ['市町村', 14],
      ['参加者（人）', 14],
      ['備考', 8],
    ],
    rows: events.map((event, index) => [
      createTextCell(formatDateRange(getEventDateRange(event))),
      createTextCell(event.title),
      createTextCell(municipalities.getName(event.municipalityId)),
      createNumberCell(marks[index] ?? event.attendanceCount),
      createTextCell(event.cancelledAt === undefined ? '' : '中止'),
    ]),
    footnote: SUPPRESSION_FOOTNOTE,
  };
}

function createNotesSheet(data: ReportData): PrintTable {
  return {
    name: '注記',
    title: '数値の定義と限界',
    subtitle: describePeriod(data),
    columns: [
      ['区分', 16],
      ['項目', 24],
      ['説明', 90],
    ],
    rows: Object.entries(REPORT_NOTES).flatMap(([heading, textsByTerm]) =>
      createSection(
        heading,
        Object.entries(textsByTerm).map((texts) => texts.map(createTextCell)),
      ),
    ),
  };
}

export function createReportSheets(data: ReportData): PrintTable[] {
  const tables = listReportTables(data);
  const breakdowns = listBreakdowns(data);
  return [
    createSummarySheet(data, tables),
    ...tables.map((table) => createTableSheet(data, breakdowns, table)),
    createEventSheet(data),
    createNotesSheet(data),
  ];
}
