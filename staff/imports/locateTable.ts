import { toComparisonKey, toExcerpt } from '../cells/cellText';
import { FIRST_STANDARD_CODE_HEADING, ID_COLUMN, SOURCE_ID_COLUMN } from '../layouts/columns';
import type { Column, SheetLayout } from '../layouts/SheetLayout';
import { CommandError } from '../runtime/CommandError';
import {
  createRowLimitError,
  MAX_DATA_ROW_COUNT,
  MAX_HEADER_ROW_COUNT,
  toColumnLetters,
  type Sheet,
  type SheetRow,
} from '../spreadsheets/sheet';

/** The two sides of a `name=value` option. */
export type Assignment = [name: string, value: string];

export interface TableOptions {
  /** Field and heading. An empty heading leaves the field unmapped. */
  column?: Assignment[];
  /** Heading and value. */
  where?: Assignment[];
}

export interface ColumnMapping {
  column: Column;
  /** In order of priority. */
  columnIndexes: number[];
}

export interface Table {
  header: SheetRow;
  mappings: ColumnMapping[];
  /** The data rows that `--where` selects. */
  rows: SheetRow[];
  excludedRowCount: number;
}

type HeadingTest = (cell: string) => boolean;

const REQUIRED_MARK = /[※*]|[(【](必須|任意)[)】]/g;

function toHeadingKey(heading: string): string {
  return toComparisonKey(heading).replace(REQUIRED_MARK, '').replaceAll('_', '');
}

export function getColumn({ columns }: SheetLayout, field: string): Column {
  const column = columns.find((candidate) => candidate.field === field);
  if (column !== undefined) return column;
  const fields = columns.map((candidate) => candidate.field).join(', ');
  throw new CommandError(`"${field}" is not a field. Use one of: ${fields}.`);
}

/** Refuses a heading that several columns have. */
export function findColumnIndex({ cells }: SheetRow, heading: string): number | undefined {
  const key = toHeadingKey(heading);
  const indexes = cells.flatMap((cell, index) => (toHeadingKey(cell) === key ? index : []));
  if (indexes.length <= 1) return indexes[0];
  const letters = indexes.map(toColumnLetters).join(' and ');
  throw new CommandError(`Columns ${letters} have the same heading "${heading}". Rename one.`);
}

function getColumnIndex(header: SheetRow, heading: string): number {
  const index = findColumnIndex(header, heading);
  if (index !== undefined) return index;
  const headings = header.cells.filter(Boolean).join(', ');
  throw new CommandError(
    `No column has the heading "${heading}". Row ${header.rowNumber} has: ${headings}.`,
  );
}

function listAcceptedHeadings(column: Column): string[] {
  // A column named "id" holds the publisher's id, not ours.
  return column === ID_COLUMN ? column.headings : [...column.headings, column.field];
}

function createMissingHeaderError(
  { rows, otherSheetNames }: Sheet,
  layout: SheetLayout,
): CommandError {
  const start = rows[0] ? `starts with "${toExcerpt(rows[0].cells.join(' '))}"` : 'is empty';
  const examples = layout.requiredFields.map((field) => getColumn(layout, field).headings[0]);
  const sentences = [
    `The sheet ${start}, and has no known heading.`,
    `Use headings such as ${examples.join(', ')}, or pass --column field=heading.`,
  ];
  if (otherSheetNames.length > 0) {
    sentences.push(`--sheet selects another sheet: ${otherSheetNames.join(', ')}.`);
  }
  return new CommandError(sentences.join(' '));
}

function createHeadingTest(layout: SheetLayout, assignments: Assignment[]): HeadingTest {
  const headings = [
    ...layout.columns.flatMap(listAcceptedHeadings),
    ...assignments.map(([, heading]) => heading),
  ];
  const keys = new Set(headings.filter(Boolean).map(toHeadingKey));
  return (cell) => keys.has(toHeadingKey(cell));
}

/** The header is the first of the top rows with the most known headings. */
function findHeader(sheet: Sheet, layout: SheetLayout, isHeading: HeadingTest): SheetRow {
  const matchCounts = sheet.rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .map(({ cells }) => cells.filter(isHeading).length);
  const header = sheet.rows[matchCounts.indexOf(Math.max(1, ...matchCounts))];
  if (header === undefined) throw createMissingHeaderError(sheet, layout);
  return header;
}

function listColumnIndexes(header: SheetRow, column: Column, assignedHeading?: string): number[] {
  if (assignedHeading === '') return [];
  if (assignedHeading !== undefined) return [getColumnIndex(header, assignedHeading)];

  // Outside the national standard, "NO" and "№" are row numbers.
  const hasStandardId =
    column === SOURCE_ID_COLUMN &&
    findColumnIndex(header, FIRST_STANDARD_CODE_HEADING) !== undefined;
  const indexes = [...listAcceptedHeadings(column), ...(hasStandardId ? ['NO'] : [])].flatMap(
    (heading) => findColumnIndex(header, heading) ?? [],
  );
  return [...new Set(indexes)];
}

/** A sheet laid out for printing repeats its header on each page. */
export function isHeaderRow({ cells }: SheetRow, header: SheetRow): boolean {
  return header.cells.every((heading, index) => heading.trim() === (cells[index] ?? '').trim());
}

/** The columns of a second table may be in another order. */
function assertSingleHeader(
  { header, mappings, rows }: Omit<Table, 'excludedRowCount'>,
  isHeading: HeadingTest,
): void {
  const indexes = mappings.flatMap(({ columnIndexes }) => columnIndexes);
  const otherHeader = rows.find(({ cells }) => {
    const texts = indexes.map((index) => cells[index] ?? '').filter(Boolean);
    return texts.filter(isHeading).length > Math.max(1, texts.length / 2);
  });
  if (otherHeader === undefined) return;
  throw new CommandError(
    `Rows ${header.rowNumber} and ${otherHeader.rowNumber} hold different headings. Keep one table, with one row of headings, on each sheet.`,
  );
}

/** A row must match every heading in `conditions`, with any of that heading's values. */
function filterRows(header: SheetRow, rows: SheetRow[], conditions: Assignment[]): SheetRow[] {
  const keysByIndex = new Map<number, string[]>();
  for (const [heading, value] of conditions) {
    const index = getColumnIndex(header, heading);
    keysByIndex.set(index, [...(keysByIndex.get(index) ?? []), toComparisonKey(value)]);
  }
  const selectedRows = rows.filter(({ cells }) =>
    [...keysByIndex].every(([index, keys]) => keys.includes(toComparisonKey(cells[index] ?? ''))),
  );
  if (selectedRows.length === 0 && rows.length > 0) {
    throw new CommandError(`None of the ${rows.length} rows matches --where. Check its value.`);
  }
  return selectedRows;
}

/** Finds the header below any title rows, and the columns that supply each field. */
export function locateTable(
  sheet: Sheet,
  layout: SheetLayout,
  { column: assignments = [], where: conditions = [] }: TableOptions,
): Table {
  const headingsByColumn = new Map(
    assignments.map(([field, heading]) => [getColumn(layout, field), heading]),
  );
  const isHeading = createHeadingTest(layout, assignments);
  const header = findHeader(sheet, layout, isHeading);
  const mappings = layout.columns
    .map((column) => ({
      column,
      columnIndexes: listColumnIndexes(header, column, headingsByColumn.get(column)),
    }))
    .filter(({ columnIndexes }) => columnIndexes.length > 0);

  const dataRows = sheet.rows.filter(
    (row) => row.rowNumber > header.rowNumber && !isHeaderRow(row, header),
  );
  if (dataRows.length > MAX_DATA_ROW_COUNT) throw createRowLimitError();
  assertSingleHeader({ header, mappings, rows: dataRows }, isHeading);

  const rows = filterRows(header, dataRows, conditions);
  return { header, mappings, rows, excludedRowCount: dataRows.length - rows.length };
}
