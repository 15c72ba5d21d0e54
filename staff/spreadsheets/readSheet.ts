import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { CommandError } from '../runtime/CommandError';
import { BYTES_PER_MB, type Sheet } from './sheet';

const MAX_FILE_SIZE_MB = 20;
const TEXT_EXTENSIONS = ['.csv', '.tsv', '.txt'];

/** Reads a CSV file, or one sheet of a workbook, with every cell as text. */
export async function readSheet(filePath: string, sheetName?: string): Promise<Sheet> {
  const extension = path.extname(filePath).toLowerCase();
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new CommandError(`There is no file at ${path.resolve(filePath)}.`);
  if (stats.size > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new CommandError(
      `${filePath} is larger than ${MAX_FILE_SIZE_MB} MB. Split it into smaller files.`,
    );
  }

  if (extension === '.xlsx') {
    const { parseWorkbook } = await import('./parseWorkbook');
    return parseWorkbook(await readFile(filePath), sheetName);
  }
  if (!TEXT_EXTENSIONS.includes(extension)) {
    throw new CommandError(`${filePath} has an unsupported format. Save it as .xlsx or .csv.`);
  }
  if (sheetName !== undefined) throw new CommandError('A CSV file has no sheets. Omit --sheet.');
  const { parseCsv } = await import('./parseCsv');
  return parseCsv(await readFile(filePath));
}
