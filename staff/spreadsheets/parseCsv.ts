import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { CommandError } from '../runtime/CommandError';
import { createRowLimitError, hasText, MAX_ROW_COUNT, type Sheet, type SheetRow } from './sheet';

export function parseCsv(bytes: Uint8Array): Sheet {
  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimitersToGuess: [',', '\t', ';'],
    step({ data: cells, errors }) {
      rowNumber += 1;
      // An unbalanced quotation mark joins the following rows into one cell.
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw new CommandError(
          `Row ${rowNumber} has an unbalanced quotation mark. Correct it, or ask for the file as .xlsx.`,
        );
      }
      if (hasText(cells)) rows.push({ rowNumber, cells });
      if (rows.length > MAX_ROW_COUNT) throw createRowLimitError();
    },
  });
  return { name: null, otherSheetNames: [], rows };
}
