import { noticeDocumentSchema } from '../../functions/src/notices/noticeDocuments';
import {
  createChoiceColumn,
  createColumn,
  createLineColumn,
  createMunicipalityColumn,
  ID_COLUMN,
  URL_COLUMN,
} from './columns';
import {
  createDateColumns,
  getStartIdentity,
  TIME_COLUMNS,
  toScheduleFields,
  toScheduleValues,
} from './schedule';
import type { LayoutContext, SheetLayout } from './SheetLayout';

export function createNoticeLayout(context: LayoutContext): SheetLayout {
  return {
    sheetName: 'お知らせ',
    columns: [
      ID_COLUMN,
      createLineColumn('title', ['タイトル', '件名']),
      createColumn('body', ['本文', '内容']),
      ...createDateColumns(context, '掲載'),
      ...TIME_COLUMNS,
      createMunicipalityColumn(context.municipalities),
      createChoiceColumn(
        'isUrgent',
        ['緊急', '重要'],
        [
          [true, ['はい', '○', '〇', '1', 'yes']],
          [false, ['いいえ', '×', '0', 'no']],
        ],
      ),
      URL_COLUMN,
      createLineColumn('titleEn', ['タイトル_英語']),
      createColumn('bodyEn', ['本文_英語']),
    ],
    schema: noticeDocumentSchema,
    requiredFields: ['title', 'body', 'startDate', 'municipalityId'],
    getIdentity: (values) => [values.title, values.municipalityId, getStartIdentity(values)],
    toValues: toScheduleValues,
    toFields: toScheduleFields,
  };
}
