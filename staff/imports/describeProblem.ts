import type { Language } from '../../src/domain/language';
import type { Problem } from '../cells/CellError';
import { toExcerpt } from '../cells/cellText';
import type { SheetRow } from '../spreadsheets/sheet';
import type { ColumnMapping, Table } from './locateTable';
import { selectCell } from './parseRow';
import type { ImportPlan } from './planImport';

/** A field without its own column can come from a range in another field's cell. */
const RANGE_SOURCE_FIELDS: Partial<Record<string, string[]>> = {
  endDate: ['startDate'],
  endTime: ['startTime', 'endDate', 'startDate'],
};

function findMapping({ mappings }: Table, field: string): ColumnMapping | undefined {
  return [field, ...(RANGE_SOURCE_FIELDS[field] ?? [])]
    .map((sourceField) => mappings.find(({ column }) => column.field === sourceField))
    .find(Boolean);
}

/** Names the heading, the value and the remedy. */
export function describeProblem(
  { field, remedy }: Problem,
  row: SheetRow,
  { table, layout }: ImportPlan,
): Record<Language, string> {
  if (field === null) {
    const rowText = toExcerpt(row.cells.filter(Boolean).join(', '));
    return { en: `"${rowText}". ${remedy.en}`, ja: remedy.ja };
  }
  const mapping = findMapping(table, field);
  if (mapping === undefined) {
    const heading = layout.columns.find((column) => column.field === field)?.headings[0] ?? field;
    return {
      en: `${heading} is not in the sheet. ${remedy.en}`,
      ja: `${heading}（列がありません）：${remedy.ja}`,
    };
  }

  const { columnIndex, text } = selectCell(row, mapping);
  const heading = toExcerpt(table.header.cells[columnIndex] ?? '');
  const excerpt = toExcerpt(text);
  return excerpt === ''
    ? { en: `${heading} is empty. ${remedy.en}`, ja: `${heading}（空欄）：${remedy.ja}` }
    : {
        en: `${heading} is "${excerpt}". ${remedy.en}`,
        ja: `${heading}「${excerpt}」：${remedy.ja}`,
      };
}
