import type { Remedy } from '../cells/CellError';
import { toComparisonKey } from '../cells/cellText';
import { hasText, type SheetRow } from '../spreadsheets/sheet';
import type { Table } from './locateTable';

/** In a table with this many columns, a data row has more than one cell. */
const MIN_WIDE_TABLE_COLUMN_COUNT = 3;
const TOTAL_OR_EXAMPLE_LABEL =
  /^[(【]?((合|小|総|総合)?計|total|以上|(記入|記載|入力)?例)[)】:]?(\d+[件店]舗?)?$/;
const NOTE_LABEL = /^([※*#【■●<]|\(?(注\d*|備考|出典|資料|source|notes?)[):])/;
const RANGE_START_FIELDS = ['startDate', 'startTime'];

/** With defaults, a subheading or footer in the name column would otherwise be a valid row. */
function isAnnotationRow({ cells }: SheetRow, { mappings }: Table): boolean {
  const [label = '', ...otherCells] = cells.filter((cell) => cell.trim() !== '');
  const key = toComparisonKey(label);
  if (TOTAL_OR_EXAMPLE_LABEL.test(key)) return true;
  const isWideTable = mappings.length >= MIN_WIDE_TABLE_COLUMN_COUNT;
  return otherCells.length === 0 && (isWideTable || NOTE_LABEL.test(key));
}

/** Under a merged heading, as in `6/1 | 〜 | 6/30`, the end of a range has no heading. */
function hasUnreadRangeEnd({ cells }: SheetRow, { header, mappings }: Table): boolean {
  const hasUnreadNumber = (index: number): boolean =>
    header.cells[index]?.trim() === '' &&
    (/\p{Nd}/u.test(cells[index] ?? '') || hasUnreadNumber(index + 1));
  return mappings
    .filter(({ column }) => RANGE_START_FIELDS.includes(column.field))
    .some(({ columnIndexes }) => columnIndexes.some((index) => hasUnreadNumber(index + 1)));
}

/** Returns a remedy when the row's cells do not correspond to the table's headings. */
export function findShapeRemedy(row: SheetRow, table: Table): Remedy | undefined {
  if (isAnnotationRow(row, table)) {
    return {
      en: 'It looks like a subheading, a total, an example or a note. Delete or complete the row.',
      ja: '小見出し、合計、記入例、注記の行のようです。行を削除するか、ほかの欄も記入してください。',
    };
  }
  if (hasText(row.cells.slice(table.header.cells.length))) {
    return {
      en: 'It has more cells than the header. Put quotation marks around text with a comma.',
      ja: '見出しより列が多くなっています。列がずれていないか確認してください。',
    };
  }
  if (hasUnreadRangeEnd(row, table)) {
    return {
      en: 'Its date or time continues in a column without a heading. Add one, such as 終了日 or 終了時間.',
      ja: '日付や時刻の右の列に見出しがありません。「終了日」「終了時間」などの見出しを付けてください。',
    };
  }
  return undefined;
}
