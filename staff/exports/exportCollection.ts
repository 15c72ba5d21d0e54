import pMap from 'p-map';
import { countAttendance } from '../events/attendance';
import type { CollectionName } from '../layouts/collectionNames';
import { formatCell, toRowValues } from '../layouts/layouts';
import { readCollection } from '../layouts/readCollection';
import type { RowValues, StoredDocument } from '../layouts/SheetLayout';
import { createProgressCounter } from '../runtime/createProgressCounter';
import type { StaffContext } from '../runtime/StaffContext';
import { writeSheet } from '../spreadsheets/writeSheet';

const QUERY_CONCURRENCY = 20;
/** An import ignores these columns. */
const EVENT_STATUS_HEADINGS = ['参加者数', 'チェックインコード', '中止'];
const SORT_FIELDS = ['startDate', 'startTime', 'municipalityId', 'fiscalYear', 'minPoints', 'name'];

const collator = new Intl.Collator('ja', { numeric: true });

function getSortKey(values: RowValues): string {
  return SORT_FIELDS.map((field) => values[field]).join(' ');
}

async function readEventStatus(
  { firestore }: StaffContext,
  { id, checkInCode, cancelledAt, cancellationReason }: StoredDocument,
): Promise<(string | number)[]> {
  return [
    await countAttendance(firestore, id),
    String(checkInCode ?? ''),
    cancelledAt ? String(cancellationReason || '中止') : '',
  ];
}

/** Writes a sheet that imports again with no change. An empty collection gives a template. */
export async function exportCollection(
  context: StaffContext,
  { collection, output }: { collection: CollectionName; output: string },
): Promise<void> {
  const { layout, documents } = await readCollection(context, collection);
  const hasEventStatus = collection === 'events';
  const entries = documents
    .map((document) => ({ document, values: toRowValues(layout, document) }))
    .sort((first, second) => collator.compare(getSortKey(first.values), getSortKey(second.values)));

  const addProgress = createProgressCounter(context.terminal, 'Rows exported', entries.length);
  const rows = await pMap(
    entries,
    async ({ document, values }) => {
      const statusCells = hasEventStatus ? await readEventStatus(context, document) : [];
      addProgress(1);
      return [...layout.columns.map((column) => formatCell(column, values)), ...statusCells];
    },
    { concurrency: QUERY_CONCURRENCY },
  );
  const headings = [
    ...layout.columns.map((column) => column.headings[0]),
    ...(hasEventStatus ? EVENT_STATUS_HEADINGS : []),
  ];

  await writeSheet(output, {
    name: layout.sheetName,
    rows: [headings, ...rows],
    headerRowNumber: 1,
  });
  context.terminal.printLine(`Rows written to ${output}: ${rows.length}`);
}
