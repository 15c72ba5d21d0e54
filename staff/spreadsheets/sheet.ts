import { CommandError } from '../runtime/CommandError';

export const BYTES_PER_MB = 1_000_000;
export const MAX_DATA_ROW_COUNT = 20_000;
/** The heading row and the title rows above it. */
export const MAX_HEADER_ROW_COUNT = 30;
export const MAX_ROW_COUNT = MAX_HEADER_ROW_COUNT + MAX_DATA_ROW_COUNT;

export interface SheetRow {
  /** As a spreadsheet program shows it, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  otherSheetNames: string[];
  /** Omits empty rows. */
  rows: SheetRow[];
}

export interface OutputSheet {
  name: string;
  rows: (string | number)[][];
  headerRowNumber: number;
}

const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** Returns `A` for 0 and `AA` for 26. */
export function toColumnLetters(columnIndex: number): string {
  if (columnIndex < 0) return '';
  const lastLetter = String.fromCharCode(FIRST_LETTER_CODE + (columnIndex % LETTER_COUNT));
  return toColumnLetters(Math.floor(columnIndex / LETTER_COUNT) - 1) + lastLetter;
}

export function toColumnIndex(letters: string): number {
  return [...letters].reduce(
    (index, letter) => (index + 1) * LETTER_COUNT + letter.charCodeAt(0) - FIRST_LETTER_CODE,
    -1,
  );
}

export function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

export function createRowLimitError(): CommandError {
  const limit = MAX_DATA_ROW_COUNT.toLocaleString('en');
  return new CommandError(`The sheet has more than ${limit} rows. Split it into smaller files.`);
}
