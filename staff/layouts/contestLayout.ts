import type { DocumentData } from 'firebase-admin/firestore';
import { contestSchema } from '../../src/domain/contests/contest';
import { toDateKey, type DateKey } from '../../src/domain/dates';
import type { Problem } from '../cells/CellError';
import { createColumn, createIntegerColumn, createLineColumn, ID_COLUMN } from './columns';
import { completeSchedule, createDateColumns } from './schedule';
import type { LayoutContext, SheetLayout } from './SheetLayout';

function findRestartProblem(
  stored: DocumentData,
  updated: DocumentData,
  today: DateKey,
): Problem | undefined {
  const hasStarted =
    contestSchema.isValidSync(stored, { strict: true }) && stored.startDate <= today;
  if (!hasStarted || updated.startDate === stored.startDate) return undefined;
  return {
    field: 'startDate',
    remedy: {
      en: 'This contest has started, and its teams are fixed. Empty the id cell to add a new contest.',
      ja: '始まった対抗戦の開始日は変えられません。新しい対抗戦は、IDを空欄にしてください。',
    },
  };
}

export function createContestLayout(context: LayoutContext): SheetLayout {
  return {
    sheetName: '対抗戦',
    columns: [
      ID_COLUMN,
      createLineColumn('title', ['対抗戦名', '大会名', 'タイトル', '名称']),
      ...createDateColumns(context),
      createIntegerColumn('minMemberCount', ['最少人数', '最小人数']),
      createIntegerColumn('maxMemberCount', ['最大人数', '最多人数']),
      createIntegerColumn('dailyStepCap', ['1日の歩数上限', '歩数上限']),
      createColumn('description', ['説明', '概要', '内容']),
      createLineColumn('titleEn', ['対抗戦名_英語']),
      createColumn('descriptionEn', ['説明_英語']),
    ],
    schema: contestSchema,
    requiredFields: ['title', 'startDate', 'minMemberCount', 'maxMemberCount', 'dailyStepCap'],
    getIdentity: ({ title, startDate }) => [title, startDate],
    toFields: ({ startTime, endTime, ...values }) => ({ endDate: values.startDate, ...values }),
    completeValues: completeSchedule,
    findUpdateProblem: (stored, updated) =>
      findRestartProblem(stored, updated, toDateKey(context.now)),
  };
}
