import type { DateKey } from '../../src/domain/dates';
import { toExcerpt } from '../cells/cellText';
import { formatCell } from '../layouts/layouts';
import type { Column, RowValues, SheetLayout } from '../layouts/SheetLayout';
import { toColumnLetters } from '../spreadsheets/sheet';
import { describeProblem } from './describeProblem';
import type { AcceptedRow } from './ImportPlanner';
import { countRows, type ImportPlan } from './planImport';

const MAX_LISTED_ROW_COUNT = 50;
/** Shown beside the required fields, so that a misread date or time is visible before it is stored. */
const SCHEDULE_FIELDS = ['endDate', 'startTime', 'endTime'];

function formatSource({ sheet, table }: ImportPlan): string[] {
  const { header, mappings, rows, excludedRowCount } = table;
  const getHeading = (index: number): string =>
    toExcerpt(header.cells[index] ?? '') || `${toColumnLetters(index)} (no heading)`;
  const isFilled = (index: number): boolean =>
    [header, ...rows].some(({ cells }) => cells[index]?.trim());
  const usedIndexes = mappings.flatMap(({ columnIndexes }) => columnIndexes);
  const unusedHeadings = [...header.cells.keys()]
    .filter((index) => !usedIndexes.includes(index) && isFilled(index))
    .map(getHeading);
  const assignments = mappings.map(
    ({ column, columnIndexes }) => `${column.field}=${columnIndexes.map(getHeading).join(' or ')}`,
  );

  const lines: string[] = [];
  if (sheet.name !== null) lines.push(`Sheet: ${sheet.name}`);
  if (sheet.otherSheetNames.length > 0) {
    lines.push(`Sheets not read (see --sheet): ${sheet.otherSheetNames.join(', ')}`);
  }
  lines.push(`Columns, from row ${header.rowNumber}: ${assignments.join(', ')}`);
  if (unusedHeadings.length > 0) lines.push(`Columns not read: ${unusedHeadings.join(', ')}`);
  if (excludedRowCount > 0) lines.push(`Rows excluded by --where: ${excludedRowCount}`);
  return [...lines, `Rows read: ${rows.length}`];
}

function formatAcceptedRow(layout: SheetLayout, plan: AcceptedRow): string {
  const { status, row, storedValues, values } = plan;
  const getText = (column: Column, source: RowValues): string =>
    toExcerpt(String(formatCell(column, source)));

  if (status === 'new') {
    const texts = layout.columns
      .filter(({ field }) => [...layout.requiredFields, ...SCHEDULE_FIELDS].includes(field))
      .map((column) => getText(column, values) || '-');
    return `  Row ${row.rowNumber}: ${texts.join(' | ')}`;
  }
  const differences = layout.columns
    .filter(({ field }) => (values[field] ?? '') !== (storedValues[field] ?? ''))
    .map(
      (column) =>
        `${column.headings[0]} "${getText(column, storedValues)}" -> "${getText(column, values)}"`,
    );
  const name = toExcerpt(String(layout.getIdentity(values)[0]));
  return `  Row ${row.rowNumber}: ${name}: ${differences.join(', ')}`;
}

function formatAcceptedRows(
  { layout, rowPlans }: ImportPlan,
  status: AcceptedRow['status'],
): string[] {
  const plans = rowPlans.filter((plan): plan is AcceptedRow => plan.status === status);
  const lines = plans.slice(0, MAX_LISTED_ROW_COUNT).map((plan) => formatAcceptedRow(layout, plan));
  const omittedCount = plans.length - lines.length;
  return omittedCount > 0 ? [...lines, `  and ${omittedCount} more`] : lines;
}

/** Rows with the same problem share a line. */
function formatRefusals(plan: ImportPlan): string[] {
  const rowNumbersByText = new Map<string, number[]>();
  for (const { row, problems } of plan.rowPlans.filter((rowPlan) => rowPlan.status === 'refused')) {
    for (const problem of problems) {
      const text = describeProblem(problem, row, plan).en;
      const rowNumbers = rowNumbersByText.get(text) ?? [];
      rowNumbers.push(row.rowNumber);
      rowNumbersByText.set(text, rowNumbers);
    }
  }
  return [...rowNumbersByText].map(([text, rowNumbers]) => {
    if (rowNumbers.length === 1) return `  Row ${rowNumbers[0]}: ${text}`;
    if (rowNumbers.length === plan.rowPlans.length) return `  Every row: ${text}`;
    return `  Rows ${rowNumbers.join(', ')}: ${text}`;
  });
}

/** Excel gives a typed `1/15` the current year, and then does not display that year. */
function formatEndedRows({ rowPlans }: ImportPlan, today: DateKey): string[] {
  const rowNumbers = rowPlans
    .filter((plan) => plan.status === 'new' && String(plan.values.endDate ?? today) < today)
    .map(({ row }) => row.rowNumber);
  return rowNumbers.length === 0 ? [] : [`  ${rowNumbers.join(', ')}`];
}

function formatSection(title: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : ['', title, ...lines];
}

export function formatPreview(plan: ImportPlan, today: DateKey): string {
  const counts = Object.entries(countRows(plan)).map(([status, count]) => `${count} ${status}`);
  return [
    ...formatSource(plan),
    ...formatSection('New:', formatAcceptedRows(plan, 'new')),
    ...formatSection(
      'New rows that have already ended (check the year):',
      formatEndedRows(plan, today),
    ),
    ...formatSection('Changed:', formatAcceptedRows(plan, 'changed')),
    ...formatSection('Refused:', formatRefusals(plan)),
    '',
    counts.join(', '),
  ].join('\n');
}
