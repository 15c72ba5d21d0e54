import { CellError, type Problem } from '../cells/CellError';
import { cleanCellText, toComparisonKey } from '../cells/cellText';
import { ID_COLUMN } from '../layouts/columns';
import type { Column, RowValues, SheetLayout } from '../layouts/SheetLayout';
import { CommandError } from '../runtime/CommandError';
import { hasText, type SheetRow } from '../spreadsheets/sheet';
import { getColumn, type Assignment, type ColumnMapping, type Table } from './locateTable';

const MAX_CELL_LENGTH = 5000;
/** In a table with this many columns, a data row has more than one cell. */
const MIN_WIDE_TABLE_COLUMN_COUNT = 3;
/** An empty cell keeps the stored value, so removing one takes this text. */
const REMOVAL_MARK = /^[(（]削除[)）]$/;
const GARBLED_CHARACTER = /[\ufffd〓]/;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;
const TOTAL_OR_EXAMPLE_LABEL =
  /^[(【]?((合|小|総|総合)?計|total|以上|(記入|記載|入力)?例)[)】:]?(\d+[件店]舗?)?$/;
const NOTE_LABEL = /^([※*#【■●<]|\(?(注\d*|備考|出典|資料|source|notes?)[):])/;

/** Returns the first of the mapping's cells that is not empty, or else its first. */
export function selectCell(
  { cells }: SheetRow,
  { columnIndexes }: ColumnMapping,
): { columnIndex: number; text: string } {
  const getText = (index: number): string => cleanCellText(cells[index] ?? '');
  const columnIndex = columnIndexes.find(getText) ?? columnIndexes[0] ?? 0;
  return { columnIndex, text: getText(columnIndex) };
}

function parseCell(column: Column, text: string): RowValues {
  if (text === '') return {};
  if (REMOVAL_MARK.test(text)) return { [column.field]: null };
  if (FORMULA_ERROR.test(text)) {
    throw new CellError({
      en: 'It is a formula error. Enter the value itself.',
      ja: '数式がエラーになっています。値を直接入力してください。',
    });
  }
  if (GARBLED_CHARACTER.test(text)) {
    throw new CellError({
      en: 'A character was lost in an earlier conversion. Type the text again.',
      ja: '文字化けしています。入力し直してください。',
    });
  }
  if (text.length > MAX_CELL_LENGTH) {
    throw new CellError({
      en: `Shorten it to ${MAX_CELL_LENGTH} characters.`,
      ja: `${MAX_CELL_LENGTH}文字以内にしてください。`,
    });
  }
  return column.parseCell(text);
}

function addCellValues(values: RowValues, column: Column, text: string): void {
  for (const [field, value] of Object.entries(parseCell(column, text))) {
    if (value === undefined) continue;
    if (field in values && values[field] !== value) {
      throw new CellError({
        en: `Another cell of this row gives ${values[field]}. Make them agree.`,
        ja: `同じ行のほかの欄（${values[field]}）と合いません。どちらかを直してください。`,
      });
    }
    values[field] = value;
  }
}

/** With defaults, a subheading or footer in the name column would otherwise be a valid row. */
function isAnnotationRow({ cells }: SheetRow, { mappings }: Table): boolean {
  const [label = '', ...otherCells] = cells.filter((cell) => cell.trim() !== '');
  const key = toComparisonKey(label);
  if (TOTAL_OR_EXAMPLE_LABEL.test(key)) return true;
  const isWideTable = mappings.length >= MIN_WIDE_TABLE_COLUMN_COUNT;
  return otherCells.length === 0 && (isWideTable || NOTE_LABEL.test(key));
}

function findShapeProblem(row: SheetRow, table: Table): Problem | undefined {
  if (isAnnotationRow(row, table)) {
    const remedy = {
      en: 'It looks like a subheading, a total, an example or a note. Delete or complete the row.',
      ja: '小見出し、合計、記入例、注記の行のようです。行を削除するか、ほかの欄も記入してください。',
    };
    return { field: null, remedy };
  }
  if (hasText(row.cells.slice(table.header.cells.length))) {
    const remedy = {
      en: 'It has more cells than the header. Put quotation marks around text with a comma.',
      ja: '見出しより列が多くなっています。列がずれていないか確認してください。',
    };
    return { field: null, remedy };
  }
  return undefined;
}

/** Returns our id of the row, or '' when it has none. */
export function readRowId(row: SheetRow, { mappings }: Table): string {
  const mapping = mappings.find(({ column }) => column === ID_COLUMN);
  return mapping === undefined ? '' : selectCell(row, mapping).text;
}

/**
 * Returns the values that the row's cells supply, and a problem for each unreadable cell. A cell
 * that still holds a text of `exportedValues` is not normalised, so an export imports unchanged.
 */
export function parseRow(
  row: SheetRow,
  table: Table,
  exportedValues: RowValues,
): { values: RowValues; problems: Problem[] } {
  const shapeProblem = findShapeProblem(row, table);
  if (shapeProblem !== undefined) return { values: {}, problems: [shapeProblem] };

  const values: RowValues = {};
  const problems: Problem[] = [];
  for (const mapping of table.mappings) {
    const { column } = mapping;
    const { text } = selectCell(row, mapping);
    try {
      if (text === exportedValues[column.field]) values[column.field] ??= text;
      else addCellValues(values, column, text);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problems.push({ field: column.field, remedy: error.remedy });
    }
  }
  return { values, problems };
}

export function parseDefaults(layout: SheetLayout, assignments: Assignment[]): RowValues {
  const values: RowValues = {};
  for (const [field, text] of assignments) {
    try {
      addCellValues(values, getColumn(layout, field), cleanCellText(text));
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      throw new CommandError(`--default ${field}=${text}: ${error.message}`);
    }
  }
  return values;
}
