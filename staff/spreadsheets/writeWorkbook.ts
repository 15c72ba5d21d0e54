import { writeFile } from 'node:fs/promises';
import writeExcelFile, {
  type CellObject,
  type Feature,
  type FileContent,
  type Sheet,
} from 'write-excel-file/universal-single-thread';
import { COLORS } from '../../src/theme/colors';
import type { OutputSheet } from './sheet';

export type WorkbookSheet = Sheet<FileContent>;

const { primary, onPrimary, outlineVariant } = COLORS.light;
const COLUMN_WIDTH_BOUNDS = { min: 8, max: 50 };
/** Excel's Text format, which keeps an edited cell from becoming a number, a date or a formula. */
const TEXT_FORMAT = '@';

export const BODY_STYLE = {
  borderStyle: 'thin',
  borderColor: outlineVariant,
  alignVertical: 'center',
} as const;

export function createHeaderRow(headings: (string | number)[]): CellObject[] {
  return headings.map((value) => ({
    ...BODY_STYLE,
    value,
    fontWeight: 'bold',
    textColor: onPrimary,
    backgroundColor: primary,
    align: 'center',
    wrap: true,
  }));
}

/** Counts a Japanese character as two, as Excel's column widths do. */
export function measureTextWidth(text: string): number {
  return text.length + (text.match(/[^ -~]/g)?.length ?? 0);
}

/** Returns a sheet for editing: a frozen header, and columns as wide as their contents. */
export function createListSheet({ name, rows, headerRowNumber }: OutputSheet): WorkbookSheet {
  const tableRows = rows.slice(headerRowNumber - 1);
  const columns = (tableRows[0] ?? []).map((_, index) => {
    const contentWidth = tableRows.reduce(
      (width, cells) => Math.max(width, measureTextWidth(String(cells[index] ?? '')) + 2),
      COLUMN_WIDTH_BOUNDS.min,
    );
    return { width: Math.min(contentWidth, COLUMN_WIDTH_BOUNDS.max) };
  });
  const data = rows.map((cells, index) =>
    index === headerRowNumber - 1
      ? createHeaderRow(cells)
      : cells.map((value) =>
          typeof value === 'number' ? value : { value, type: String, format: TEXT_FORMAT },
        ),
  );
  return { sheet: name, data, columns, stickyRowsCount: headerRowNumber };
}

export async function writeWorkbook(
  filePath: string,
  sheets: WorkbookSheet[],
  features: Feature<FileContent | string>[] = [],
): Promise<void> {
  const workbook = writeExcelFile(sheets, { fontFamily: 'Yu Gothic', fontSize: 10, features });
  await writeFile(filePath, Buffer.from(await workbook.toArrayBuffer()));
}
