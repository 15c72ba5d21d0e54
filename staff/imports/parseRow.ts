import { CellError, type Problem } from '../cells/CellError';
import { cleanCellText } from '../cells/cellText';
import { ID_COLUMN } from '../layouts/columns';
import type { Column, RowValues, SheetLayout } from '../layouts/SheetLayout';
import { CommandError } from '../runtime/CommandError';
import type { SheetRow } from '../spreadsheets/sheet';
import { findShapeRemedy } from './findShapeRemedy';
import { getColumn, type Assignment, type ColumnMapping, type Table } from './locateTable';

const MAX_CELL_LENGTH = 5000;
/** An empty cell keeps the stored value, so removing one takes this text. */
const REMOVAL_MARK = /^[(（]削除[)）]$/;
const GARBLED_CHARACTER = /[\ufffd〓]/;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;
const DITTO_MARK = /^([〃″々]|同上|同左|上に同じ)$/;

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
  if (DITTO_MARK.test(text)) {
    throw new CellError({
      en: 'It refers to another cell. Write the value itself.',
      ja: '省略せずに、同じ内容を書いてください。',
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
  const remedy = findShapeRemedy(row, table);
  if (remedy !== undefined) return { values: {}, problems: [{ field: null, remedy }] };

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
