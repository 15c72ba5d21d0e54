import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { CommandError } from '../runtime/CommandError';
import {
  BYTES_PER_MB,
  createRowLimitError,
  MAX_ROW_COUNT,
  toColumnIndex,
  toColumnLetters,
} from './sheet';

// read-excel-file has no size limit, and reports no hidden sheet, merged cell or formula error.

const MAX_EXPANDED_SIZE_MB = 100;
/** The reader allocates every cell up to the last row and column that hold a value. */
const MAX_CELL_COUNT = 10_000_000;
const FILLED_CELL_TAG = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;
const ERROR_CELL_TAG = /<(?:\w+:)?c\s(?=[^<>]*\bt="e")[^<>]*?\br="([A-Z]+)(\d+)"/g;
const MERGED_RANGE_TAG = /<(?:\w+:)?mergeCell\s+ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

export interface Worksheet {
  name: string;
  isHidden: boolean;
  xml: string;
}

/** The first column of a merged range. Its value is stored in the first row only. */
interface MergedRange {
  columnIndex: number;
  firstRowNumber: number;
  lastRowNumber: number;
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  htmlEntities: true,
  isArray: (tagName) => ['sheet', 'Relationship'].includes(tagName),
});

function expandArchive(bytes: Uint8Array): Unzipped {
  let expandedSize = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      expandedSize += originalSize;
      if (expandedSize > MAX_EXPANDED_SIZE_MB * BYTES_PER_MB) {
        throw new CommandError(
          `The workbook expands to more than ${MAX_EXPANDED_SIZE_MB} MB. Copy the rows into a new workbook, or split it.`,
        );
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
}

export function listWorksheets(bytes: Uint8Array): Worksheet[] {
  const files = expandArchive(bytes);
  function readPart(target: string): string {
    const content = files[path.posix.resolve('/xl', target).slice(1)];
    if (content === undefined) throw new Error(`${target} is missing`);
    return strFromU8(content);
  }

  const sheets: { name: string; id: string; state?: string }[] = xmlParser.parse(
    readPart('workbook.xml'),
  ).workbook.sheets.sheet;
  const relationships: { Id: string; Target: string }[] = xmlParser.parse(
    readPart('_rels/workbook.xml.rels'),
  ).Relationships.Relationship;

  return sheets.map(({ name, id, state = 'visible' }) => ({
    name,
    isHidden: state !== 'visible',
    xml: readPart(relationships.find(({ Id }) => Id === id)?.Target ?? id),
  }));
}

export function assertWorksheetSize({ xml }: Worksheet): void {
  const rowNumbers = new Set<number>();
  let columnCount = 0;
  for (const [, letters = '', digits] of xml.matchAll(FILLED_CELL_TAG)) {
    const rowNumber = Number(digits);
    columnCount = Math.max(columnCount, toColumnIndex(letters) + 1);
    if (rowNumbers.add(rowNumber).size > MAX_ROW_COUNT) throw createRowLimitError();
    if (rowNumber * columnCount > MAX_CELL_COUNT) {
      throw new CommandError(
        `The sheet extends to cell ${toColumnLetters(columnCount - 1)}${rowNumber}. Delete the cells outside the table.`,
      );
    }
  }
}

export function listMergedRanges({ xml }: Worksheet): MergedRange[] {
  return [...xml.matchAll(MERGED_RANGE_TAG)].map(([, letters = '', firstRow, lastRow]) => ({
    columnIndex: toColumnIndex(letters),
    firstRowNumber: Number(firstRow),
    lastRowNumber: Number(lastRow),
  }));
}

export function listErrorCells({ xml }: Worksheet): { columnIndex: number; rowNumber: number }[] {
  return [...xml.matchAll(ERROR_CELL_TAG)].map(([, letters = '', digits]) => ({
    columnIndex: toColumnIndex(letters),
    rowNumber: Number(digits),
  }));
}
