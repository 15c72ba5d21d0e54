import { readSheet } from 'read-excel-file/universal';
import { SECOND_MS } from '../../src/domain/dates';
import { toComparisonKey } from '../cells/cellText';
import { CommandError } from '../runtime/CommandError';
import { hasText, type Sheet } from './sheet';
import {
  assertWorksheetSize,
  listErrorCells,
  listMergedRanges,
  listWorksheets,
  type Worksheet,
} from './workbookArchive';

/** Excel stores a time without a date on day 0 of its 1900 or 1904 date system. */
const TIME_ONLY_DATES = ['1899-12-30', '1904-01-01'];
const END_OF_DAY_DATES = ['1899-12-31', '1904-01-02'];
/** The reader returns a formula error as an empty cell, which a default would fill. */
const ERROR_TEXT = '#ERROR!';

/** `cell` holds the displayed date and time as UTC, up to a millisecond early. */
function formatDateCell(cell: Date): string {
  const isoText = new Date(Math.round(cell.getTime() / SECOND_MS) * SECOND_MS).toISOString();
  const date = isoText.slice(0, 10);
  const time = isoText.slice(11, 16);
  if (TIME_ONLY_DATES.includes(date)) return time;
  if (time !== '00:00') return `${date} ${time}`;
  return END_OF_DAY_DATES.includes(date) ? '24:00' : date;
}

function formatCell(cell: unknown): string {
  return cell instanceof Date ? formatDateCell(cell) : String(cell ?? '');
}

function selectWorksheet(worksheets: Worksheet[], sheetName?: string): Worksheet {
  const worksheet = worksheets.find(({ name, isHidden }) =>
    sheetName === undefined ? !isHidden : toComparisonKey(name) === toComparisonKey(sheetName),
  );
  if (worksheet !== undefined) return worksheet;
  const names = worksheets.map(({ name }) => `"${name}"`).join(', ');
  throw new CommandError(`--sheet must be one of the workbook's sheets: ${names}.`);
}

async function readWorksheet(bytes: Uint8Array, sheetName?: string): Promise<Sheet> {
  const worksheets = listWorksheets(bytes);
  const worksheet = selectWorksheet(worksheets, sheetName);
  assertWorksheetSize(worksheet);

  const data = await readSheet(bytes, worksheets.indexOf(worksheet) + 1);
  const rows = data.map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(formatCell) }));
  for (const { columnIndex, rowNumber } of listErrorCells(worksheet)) {
    rows[rowNumber - 1]?.cells.fill(ERROR_TEXT, columnIndex, columnIndex + 1);
  }
  // A row that holds only the lower part of merged cells stays empty.
  const filledRows = rows.filter(({ cells }) => hasText(cells));
  for (const { columnIndex, firstRowNumber, lastRowNumber } of listMergedRanges(worksheet)) {
    const text = rows[firstRowNumber - 1]?.cells[columnIndex] ?? '';
    for (const { cells } of rows.slice(firstRowNumber, lastRowNumber)) cells[columnIndex] = text;
  }
  return {
    name: worksheet.name,
    otherSheetNames: worksheets.filter((other) => other !== worksheet).map(({ name }) => name),
    rows: filledRows,
  };
}

/** Reads `sheetName`, or the first visible sheet. A merged cell applies to each of its rows. */
export async function parseWorkbook(bytes: Uint8Array, sheetName?: string): Promise<Sheet> {
  try {
    return await readWorksheet(bytes, sheetName);
  } catch (error) {
    if (error instanceof CommandError) throw error;
    throw new CommandError(
      `The workbook cannot be read (${String(error)}). Open it in Excel, remove any password, and save it as .xlsx.`,
    );
  }
}
