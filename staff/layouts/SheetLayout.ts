import type { DocumentData } from 'firebase-admin/firestore';
import type { Schema } from 'yup';
import type { EpochMs } from '../../src/domain/dates';
import type { Problem } from '../cells/CellError';
import type { MunicipalityIndex } from '../cells/MunicipalityIndex';

export type CellValue = string | number | boolean;

/** A row's values by column field. Null removes the stored value. */
export type RowValues = Partial<Record<string, CellValue | null>>;

/** It may be malformed, because staff can also write it in the console. */
export type StoredDocument = DocumentData & { id: string };

export interface Column {
  /** The name that `--column` and `--default` use. It is also accepted as a heading. */
  field: string;
  /** An export writes the first. An import takes the first whose cell is not empty. */
  headings: [string, ...string[]];
  /** One cell can supply several fields, as a date range does. Throws a `CellError`. */
  parseCell(text: string): RowValues;
  formatValue?(value: CellValue): string;
}

export interface LayoutContext {
  municipalities: MunicipalityIndex;
  tierNames: string[];
  /** The fiscal year of dates that have no year. */
  fiscalYear?: number;
  now: EpochMs;
}

/** How the documents of one collection correspond to the rows of a sheet. */
export interface SheetLayout {
  sheetName: string;
  columns: Column[];
  /** The app's schema of the stored document. */
  schema: Schema;
  requiredFields: string[];
  /** Identifies a row that has no id. The first part is its title or name. */
  getIdentity(values: RowValues): unknown[];
  /** Returns the values that are not stored under their column's field. */
  toValues?(document: DocumentData): RowValues;
  /** The inverse of `toValues`, for all values. */
  toFields?(values: RowValues): DocumentData;
  /** Adds the values that the row's cells imply. They replace stored ones. */
  completeValues?(values: RowValues, defaults: RowValues): RowValues;
  /** Returns the values that an address implies. They fill only what is empty. */
  deriveFromAddress?(address: string): RowValues;
  createInitialFields?(): DocumentData;
  findUpdateProblem?(stored: DocumentData, updated: DocumentData): Problem | undefined;
}
