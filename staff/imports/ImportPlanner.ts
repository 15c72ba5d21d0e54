import { isDeepStrictEqual } from 'node:util';
import type { DocumentData } from 'firebase-admin/firestore';
import { generateCode } from '../../functions/src/codes/generateCode';
import type { Problem } from '../cells/CellError';
import { toDocumentFields, toRowValues } from '../layouts/layouts';
import type { RowValues, SheetLayout, StoredDocument } from '../layouts/SheetLayout';
import type { SheetRow } from '../spreadsheets/sheet';
import { DocumentIndex } from './DocumentIndex';
import type { Table } from './locateTable';
import { parseRow, readRowId } from './parseRow';
import { listMissingValues, listSchemaProblems } from './validateRow';

/** Consonants only, so that a spreadsheet never takes an id for a number or a date. */
const ID_ALPHABET = 'bcdfghjkmnpqrstvwxz';
const ID_LENGTH = 12;

export interface AcceptedRow {
  status: 'new' | 'changed' | 'unchanged';
  row: SheetRow;
  id: string;
  storedValues: RowValues;
  values: RowValues;
  /** The document fields to write. An undefined one is removed. */
  changes: DocumentData;
}

interface RefusedRow {
  status: 'refused';
  row: SheetRow;
  problems: Problem[];
}

export type RowPlan = AcceptedRow | RefusedRow;

function createDuplicateProblem(rowNumber: number): Problem {
  const remedy = {
    en: `It is the same entry as row ${rowNumber}. Delete one, or give it its own name and an empty id.`,
    ja: `${rowNumber}行目と重複しています。どちらかを削除するか、名前を変えてIDを空欄にしてください。`,
  };
  return { field: null, remedy };
}

function getChangedFields(before: DocumentData, after: DocumentData): DocumentData {
  return Object.fromEntries(
    Object.keys({ ...before, ...after })
      .filter((field) => !isDeepStrictEqual(before[field], after[field]))
      .map((field) => [field, after[field]]),
  );
}

/** Decides, without writing, what each row of one sheet does to the stored documents. */
export class ImportPlanner {
  private readonly layout: SheetLayout;
  private readonly defaults: RowValues;
  private readonly documentsById: Map<string, StoredDocument>;
  private readonly index: DocumentIndex;
  private readonly rowNumbersById = new Map<string, number>();

  constructor(layout: SheetLayout, documents: StoredDocument[], defaults: RowValues) {
    this.layout = layout;
    this.defaults = defaults;
    this.documentsById = new Map(documents.map((document) => [document.id, document]));
    this.index = new DocumentIndex(layout);
    for (const { id } of documents) this.index.addDocument(id, this.getStoredValues(id));
  }

  planRow(row: SheetRow, table: Table): RowPlan {
    const exportedValues = this.getValidValues(readRowId(row, table));
    const { values: cellValues, problems } = parseRow(row, table, exportedValues);
    if (problems.length > 0) return { status: 'refused', row, problems };

    const supplied = this.layout.completeValues?.(cellValues, this.defaults) ?? cellValues;
    const stated = { ...this.deriveValues(supplied), ...supplied };
    const match = this.index.matchRow({ ...this.defaults, ...stated }, stated.municipalityId);
    if ('problem' in match) return { status: 'refused', row, problems: [match.problem] };

    const id = match.id ?? String(supplied.id ?? generateCode(ID_LENGTH, ID_ALPHABET));
    const earlierRowNumber = this.rowNumbersById.get(id);
    if (earlierRowNumber !== undefined) {
      return { status: 'refused', row, problems: [createDuplicateProblem(earlierRowNumber)] };
    }

    const plan = this.planChanges(row, id, supplied);
    if (plan.status !== 'refused') {
      this.rowNumbersById.set(id, row.rowNumber);
      this.index.addDocument(id, plan.values);
    }
    return plan;
  }

  private getStoredValues(id: string): RowValues {
    const document = this.documentsById.get(id);
    return document === undefined ? {} : toRowValues(this.layout, document);
  }

  /** A malformed document has none, so that importing its export corrects the types. */
  private getValidValues(id: string): RowValues {
    const document = this.documentsById.get(id);
    const isValid = document && this.layout.schema.isValidSync(document, { strict: true });
    return isValid ? this.getStoredValues(id) : {};
  }

  private deriveValues({ address }: RowValues): RowValues {
    const values = address ? this.layout.deriveFromAddress?.(String(address)) : {};
    return Object.fromEntries(Object.entries(values ?? {}).filter(([, value]) => value));
  }

  /** A cell takes precedence over the stored value, that over the address, and that over a default. */
  private mergeValues(storedValues: RowValues, supplied: RowValues): RowValues {
    // A stored value that came from the old address follows the new one.
    const oldDerivedValues = this.deriveValues(storedValues);
    const derivedEntries = Object.entries(this.deriveValues(supplied)).filter(([field]) =>
      [undefined, oldDerivedValues[field]].includes(storedValues[field]),
    );
    return {
      ...this.defaults,
      ...storedValues,
      ...Object.fromEntries(derivedEntries),
      ...supplied,
    };
  }

  private planChanges(row: SheetRow, id: string, supplied: RowValues): RowPlan {
    const { layout } = this;
    const stored = this.documentsById.get(id);
    const storedValues = this.getStoredValues(id);
    const values = this.mergeValues(storedValues, supplied);
    const missingValues = listMissingValues(layout, values);
    if (missingValues.length > 0) return { status: 'refused', row, problems: missingValues };

    // Both sides pass through the sheet's precision, so a stored time keeps its seconds.
    const fields = toDocumentFields(layout, values);
    const changes = stored
      ? getChangedFields(toDocumentFields(layout, storedValues), fields)
      : { ...layout.createInitialFields?.(), ...fields };
    const updated = { ...stored, ...changes, id };
    const updateProblem = stored && layout.findUpdateProblem?.(stored, updated);
    const problems = updateProblem ? [updateProblem] : listSchemaProblems(layout, updated, values);
    if (problems.length > 0) return { status: 'refused', row, problems };

    const updateStatus = Object.keys(changes).length > 0 ? 'changed' : 'unchanged';
    return { status: stored ? updateStatus : 'new', row, id, storedValues, values, changes };
  }
}
