import path from 'node:path';
import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import { toDateKey } from '../../src/domain/dates';
import { toExcerpt } from '../cells/cellText';
import type { CollectionName } from '../layouts/collectionNames';
import { readCollection } from '../layouts/readCollection';
import { writeAuditEntry } from '../runtime/auditLog';
import { CommandError } from '../runtime/CommandError';
import { createProgressCounter } from '../runtime/createProgressCounter';
import {
  EXIT_CODES,
  PREVIEW_NOTICE,
  type ApplyOption,
  type ExitCode,
  type StaffContext,
} from '../runtime/StaffContext';
import { readSheet } from '../spreadsheets/readSheet';
import { writeSheet } from '../spreadsheets/writeSheet';
import { createResultRows } from './createResultRows';
import { formatPreview } from './formatPreview';
import type { AcceptedRow } from './ImportPlanner';
import { countRows, planImport, type ImportPlan, type PlanOptions } from './planImport';

/** Keeps a batch of rows with long texts under Firestore's 10 MiB request limit. */
const BATCH_ROW_COUNT = 100;
const PROGRESS_ROW_COUNT = 2000;

interface ImportOptions extends PlanOptions, ApplyOption {
  collection: CollectionName;
  file: string;
  sheet?: string;
  fiscalYear?: number;
  output?: string;
}

function toUpdate(changes: DocumentData): DocumentData {
  return Object.fromEntries(
    Object.entries(changes).map(([field, value]) => [field, value ?? FieldValue.delete()]),
  );
}

function describeWrite(
  { layout }: ImportPlan,
  { id, status, values, changes }: AcceptedRow,
): object {
  const name = toExcerpt(String(layout.getIdentity(values)[0]));
  return { id, name, status, fields: Object.keys(changes) };
}

async function writeRows(
  context: StaffContext,
  plan: ImportPlan,
  { collection, file }: ImportOptions,
): Promise<void> {
  const { firestore, terminal } = context;
  const rows = plan.rowPlans.filter(
    (row): row is AcceptedRow => row.status === 'new' || row.status === 'changed',
  );
  const addProgress = createProgressCounter(terminal, 'Rows written', rows.length);

  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    const batchRows = rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
    const batch = firestore.batch();
    for (const { id, status, changes } of batchRows) {
      const ref = firestore.collection(collection).doc(id);
      if (status === 'new') batch.create(ref, changes);
      else batch.update(ref, toUpdate(changes));
    }
    const documents = batchRows.map((row) => describeWrite(plan, row));
    writeAuditEntry(context, batch, { collection, fileName: path.basename(file), documents });
    await batch.commit();
    addProgress(batchRows.length);
  }
  terminal.printLine(`Rows written to ${collection}: ${rows.length}`);
}

export async function importSheet(
  context: StaffContext,
  options: ImportOptions,
): Promise<ExitCode> {
  const { collection, file, output, apply = false } = options;
  const { terminal } = context;
  if (output !== undefined && path.resolve(output) === path.resolve(file)) {
    throw new CommandError('--output would overwrite the imported file. Choose another name.');
  }

  const sheet = await readSheet(file, options.sheet);
  if (sheet.rows.length > PROGRESS_ROW_COUNT) {
    terminal.printStatus(`Checking ${sheet.rows.length} rows`);
  }
  const { layout, documents } = await readCollection(context, collection, options.fiscalYear);
  const plan = planImport(sheet, layout, documents, options);
  terminal.printLine(formatPreview(plan, toDateKey(context.now)));

  if (apply) await writeRows(context, plan, options);
  else terminal.printLine(PREVIEW_NOTICE);

  if (output !== undefined) {
    await writeSheet(output, {
      name: sheet.name ?? layout.sheetName,
      rows: createResultRows(plan, apply),
      headerRowNumber: plan.table.header.rowNumber,
    });
    terminal.printLine(`Wrote the result of each row to ${output}`);
  }

  const refusedCount = countRows(plan).refused;
  if (refusedCount === 0) return EXIT_CODES.success;
  return refusedCount < plan.rowPlans.length ? EXIT_CODES.rowsRefused : EXIT_CODES.failure;
}
