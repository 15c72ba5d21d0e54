import { ID_COLUMN } from '../layouts/columns';
import { describeProblem } from './describeProblem';
import type { RowPlan } from './ImportPlanner';
import { findColumnIndex, isHeaderRow } from './locateTable';
import type { ImportPlan } from './planImport';

const [ID_HEADING] = ID_COLUMN.headings;
const RESULT_HEADING = '取込結果';
const PREVIEW_RESULTS = { new: '追加予定', changed: '更新予定', unchanged: '変更なし' };
const APPLIED_RESULTS = { new: '追加しました', changed: '更新しました', unchanged: '変更なし' };

function describeResult(rowPlan: RowPlan, plan: ImportPlan, isApplied: boolean): string {
  if (rowPlan.status !== 'refused') {
    return (isApplied ? APPLIED_RESULTS : PREVIEW_RESULTS)[rowPlan.status];
  }
  const reasons = rowPlan.problems.map((problem) => describeProblem(problem, rowPlan.row, plan).ja);
  return ['取り込めません。', ...reasons].join('');
}

/** Returns the sender's rows at their own row numbers, with an id column and a result column. */
export function createResultRows(plan: ImportPlan, isApplied: boolean): string[][] {
  const { sheet, table, rowPlans } = plan;
  const sheetWidth = Math.max(...sheet.rows.map(({ cells }) => cells.length));
  // A corrected result sheet already has both columns.
  const idIndex = findColumnIndex(table.header, ID_HEADING) ?? sheetWidth;
  const resultIndex =
    findColumnIndex(table.header, RESULT_HEADING) ?? Math.max(sheetWidth, idIndex + 1);
  const columnCount = Math.max(sheetWidth, idIndex + 1, resultIndex + 1);
  const plansByRow = new Map(rowPlans.map((rowPlan) => [rowPlan.row, rowPlan]));

  const resultRows: string[][] = [];
  for (const row of sheet.rows) {
    const cells = Array.from({ length: columnCount }, (_, index) => row.cells[index] ?? '');
    const rowPlan = plansByRow.get(row);
    if (isHeaderRow(row, table.header)) {
      cells[idIndex] = ID_HEADING;
      cells[resultIndex] = RESULT_HEADING;
    } else if (rowPlan !== undefined) {
      const isStored = rowPlan.status !== 'new' || isApplied;
      if (rowPlan.status !== 'refused' && isStored) cells[idIndex] = rowPlan.id;
      cells[resultIndex] = describeResult(rowPlan, plan, isApplied);
    }
    resultRows[row.rowNumber - 1] = cells;
  }
  // The workbook writer drops U+FFFD, which would hide a garbled cell from the next import.
  return Array.from(resultRows, (cells = []) =>
    cells.map((text) => text.replaceAll('\ufffd', '〓')),
  );
}
