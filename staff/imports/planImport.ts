import type { SheetLayout, StoredDocument } from '../layouts/SheetLayout';
import type { Sheet } from '../spreadsheets/sheet';
import { ImportPlanner, type RowPlan } from './ImportPlanner';
import { locateTable, type Assignment, type Table, type TableOptions } from './locateTable';
import { parseDefaults } from './parseRow';

export interface PlanOptions extends TableOptions {
  /** Field and value. */
  default?: Assignment[];
}

export interface ImportPlan {
  sheet: Sheet;
  layout: SheetLayout;
  table: Table;
  rowPlans: RowPlan[];
}

export function planImport(
  sheet: Sheet,
  layout: SheetLayout,
  documents: StoredDocument[],
  options: PlanOptions,
): ImportPlan {
  const table = locateTable(sheet, layout, options);
  const planner = new ImportPlanner(
    layout,
    documents,
    parseDefaults(layout, options.default ?? []),
  );
  return { sheet, layout, table, rowPlans: table.rows.map((row) => planner.planRow(row, table)) };
}

export function countRows({ rowPlans }: ImportPlan): Record<RowPlan['status'], number> {
  const counts = { new: 0, changed: 0, unchanged: 0, refused: 0 };
  for (const { status } of rowPlans) counts[status] += 1;
  return counts;
}
