import { writeFile } from 'node:fs/promises';
import Papa from 'papaparse';
import type { OutputSheet } from './sheet';

/** Excel needs it to open a CSV file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Japanese Excel also starts a formula at the full-width signs. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

/** Writes a CSV file or a workbook, by the extension of `filePath`. No cell becomes a formula. */
export async function writeSheet(filePath: string, sheet: OutputSheet): Promise<void> {
  if (filePath.toLowerCase().endsWith('.csv')) {
    const text = Papa.unparse(sheet.rows, { escapeFormulae: FORMULA_START });
    return writeFile(filePath, `${BYTE_ORDER_MARK}${text}\r\n`);
  }
  const { createListSheet, writeWorkbook } = await import('./writeWorkbook');
  return writeWorkbook(filePath, [createListSheet(sheet)]);
}
