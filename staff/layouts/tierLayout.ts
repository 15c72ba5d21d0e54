import { tierSchema } from '../../src/domain/benefits/tier';
import { parseDate, parseFiscalYear } from '../cells/dateCells';
import { createColumn, createIntegerColumn, createLineColumn, ID_COLUMN } from './columns';
import type { LayoutContext, SheetLayout } from './SheetLayout';

export function createTierLayout(context: LayoutContext): SheetLayout {
  return {
    sheetName: '特典ランク',
    columns: [
      ID_COLUMN,
      createLineColumn('name', ['ランク名', 'ランク', '名称']),
      createIntegerColumn('minPoints', ['必要ポイント', 'ポイント']),
      createColumn('validUntil', ['有効期限'], (text) => parseDate(text, context.fiscalYear).date),
      createColumn('fiscalYear', ['対象年度', '年度'], parseFiscalYear),
      createLineColumn('nameEn', ['ランク名_英語', '名称_英語']),
    ],
    schema: tierSchema,
    requiredFields: ['name', 'minPoints', 'validUntil'],
    getIdentity: ({ name, fiscalYear }) => [name, fiscalYear],
  };
}
