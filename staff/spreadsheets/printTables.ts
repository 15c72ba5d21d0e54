import type { CellObject, Feature, FileContent } from 'write-excel-file/universal-single-thread';
import { insertElementMarkupAccordingToOrderOfSiblings as insertElement } from 'write-excel-file/utility';
import { COLORS } from '../../src/theme/colors';
import {
  BODY_STYLE,
  createHeaderRow,
  measureTextWidth,
  writeWorkbook,
  type WorkbookSheet,
} from './writeWorkbook';

export const NUMBER_FORMAT = '#,##0';

const SECONDARY_TEXT_COLOR = COLORS.light.onSurfaceVariant;
const TITLE_STYLE = { fontWeight: 'bold', fontSize: 14, height: 24 } as const;
const LINE_HEIGHT_PT = 16;
/** The characters that fit across an A4 portrait page. */
const PORTRAIT_WIDTH = 84;
/** A longer table continues on further pages instead of shrinking to one. */
const MAX_SINGLE_PAGE_ROW_COUNTS = { portrait: 60, landscape: 40 };
const SHEET_PART = 'xl/worksheets/sheet{id}.xml';
const HEADER_ROW_NUMBER = 3;

export type PrintColumn = [heading: string, width: number];

export interface PrintTable {
  name: string;
  title: string;
  subtitle: string;
  columns: PrintColumn[];
  rows: CellObject[][];
  footnote?: string;
}

export function createTextCell(value: string): CellObject {
  return { ...BODY_STYLE, value, wrap: true };
}

/** A text `value` is a mark that stands for a missing or suppressed number. */
export function createNumberCell(value: number | string = '', format = NUMBER_FORMAT): CellObject {
  const style = typeof value === 'number' ? { format } : { textColor: SECONDARY_TEXT_COLOR };
  return { ...BODY_STYLE, ...style, value, align: 'right' };
}

/** Sets the height that the wrapped text needs, which not every spreadsheet program computes. */
function fitRowHeight(cells: CellObject[], columns: PrintColumn[]): CellObject[] {
  const lineCounts = columns.map(([, width], index) => {
    const { value, wrap } = cells[index] ?? {};
    return wrap ? Math.ceil(measureTextWidth(String(value)) / (width - 1)) : 1;
  });
  const height = Math.max(1, ...lineCounts) * LINE_HEIGHT_PT;
  return cells.map((cell) => ({ ...cell, height }));
}

function createPrintSheet(table: PrintTable): WorkbookSheet {
  const { name, title, subtitle, columns, rows, footnote } = table;
  const header = createHeaderRow(columns.map(([heading]) => heading));
  return {
    sheet: name,
    data: [
      [{ ...TITLE_STYLE, value: title }],
      [{ value: subtitle, textColor: SECONDARY_TEXT_COLOR }],
      ...[header, ...rows].map((cells) => fitRowHeight(cells, columns)),
      ...(footnote ? [[{ value: footnote, textColor: SECONDARY_TEXT_COLOR }]] : []),
    ],
    columns: columns.map(([, width]) => ({ width })),
    stickyRowsCount: HEADER_ROW_NUMBER,
    showGridLines: false,
  };
}

function addPageSetup(sheetXml: string, { columns, rows }: PrintTable): string {
  const totalWidth = columns.reduce((total, [, width]) => total + width, 0);
  const orientation = totalWidth > PORTRAIT_WIDTH ? 'landscape' : 'portrait';
  // Paper size 9 is A4, and a page count of 0 is unlimited.
  const pageCount = rows.length > MAX_SINGLE_PAGE_ROW_COUNTS[orientation] ? 0 : 1;
  return [
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
    `<pageSetup paperSize="9" orientation="${orientation}" fitToHeight="${pageCount}"/>`,
  ].reduce((xml, element) => insertElement(xml, SHEET_PART, 'worksheet', element), sheetXml);
}

/** Writes each table as a titled sheet that prints at the width of an A4 page. */
export function writePrintTables(filePath: string, tables: PrintTable[]): Promise<void> {
  const pageSetup: Feature<FileContent | string> = {
    files: {
      transform: {
        [SHEET_PART]: {
          transform(xml, _, { sheetIndex }) {
            const table = tables[sheetIndex];
            return table === undefined ? xml : addPageSetup(xml, table);
          },
        },
      },
    },
  };
  return writeWorkbook(filePath, tables.map(createPrintSheet), [pageSetup]);
}
