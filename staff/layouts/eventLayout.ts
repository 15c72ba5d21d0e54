import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import { generateCode } from '../../functions/src/codes/generateCode';
import { eventDocumentSchema } from '../../functions/src/events/eventDocuments';
import { toDateKey, type EpochMs } from '../../src/domain/dates';
import type { EventCategory } from '../../src/domain/events/healthEvent';
import type { Problem } from '../cells/CellError';
import { END_OF_DAY } from '../cells/timeCells';
import {
  ADDRESS_COLUMN,
  createChoiceColumn,
  createColumn,
  createIntegerColumn,
  createLineColumn,
  createMunicipalityColumn,
  ID_COLUMN,
  PHONE_COLUMN,
  SOURCE_ID_COLUMN,
  URL_COLUMN,
} from './columns';
import {
  completeSchedule,
  createDateColumns,
  getStartIdentity,
  TIME_COLUMNS,
  toScheduleFields,
  toScheduleValues,
} from './schedule';
import type { LayoutContext, SheetLayout } from './SheetLayout';

const CHECK_IN_CODE_LENGTH = 6;

const CATEGORY_LABELS: Record<EventCategory, string[]> = {
  walk: ['ウォーキング'],
  exercise: ['運動', '体操', 'スポーツ'],
  food: ['食事', '食', '料理', '栄養'],
  checkup: ['健診', '検診', '測定'],
  lecture: ['講座', '講演'],
};

/** A resident checks in to a document only once, so a later occurrence needs its own. */
function findReuseProblem(
  { endsAt }: DocumentData,
  { startsAt }: DocumentData,
  now: EpochMs,
): Problem | undefined {
  if (!(endsAt instanceof Timestamp) || endsAt.toMillis() >= now) return undefined;
  if (toDateKey(startsAt.toMillis()) <= toDateKey(endsAt.toMillis() - 1)) return undefined;
  return {
    field: 'startDate',
    remedy: {
      en: 'The event with this id has ended. Empty the id cells to add the row as a new event.',
      ja: 'このIDのイベントは終了しています。新しい回は、IDを空欄にしてください。',
    },
  };
}

export function createEventLayout(context: LayoutContext): SheetLayout {
  const { municipalities, now } = context;
  return {
    sheetName: 'イベント',
    columns: [
      ID_COLUMN,
      createLineColumn('title', ['イベント名', '行事名', '教室名', '講座名', 'タイトル', '名称']),
      ...createDateColumns(context),
      ...TIME_COLUMNS,
      createLineColumn('venue', ['場所名称', '会場', '会場名', '開催場所', '場所']),
      ADDRESS_COLUMN,
      createMunicipalityColumn(municipalities),
      createIntegerColumn('points', ['ポイント', 'ポイント数', '付与ポイント', '参加ポイント']),
      createChoiceColumn('category', ['分類'], Object.entries(CATEGORY_LABELS)),
      createColumn('description', ['説明', '概要', '内容']),
      createColumn('feeText', ['料金', '料金(基本)', '料金(詳細)', '参加費']),
      createColumn('applicationText', ['参加申込方法', '申込方法']),
      PHONE_COLUMN,
      URL_COLUMN,
      createLineColumn('titleEn', ['イベント名_英語']),
      createLineColumn('venueEn', ['場所名称_英語']),
      createColumn('descriptionEn', ['説明_英語']),
      SOURCE_ID_COLUMN,
    ],
    schema: eventDocumentSchema,
    requiredFields: ['title', 'startDate', 'venue', 'municipalityId', 'points'],
    getIdentity: (values) => [values.title, values.venue, getStartIdentity(values)],
    toValues: toScheduleValues,
    toFields: ({ description, endTime, ...otherValues }) =>
      toScheduleFields({
        ...otherValues,
        description: description ?? '',
        endTime: endTime ?? END_OF_DAY,
      }),
    completeValues: completeSchedule,
    deriveFromAddress: (address) => ({
      venue: address,
      municipalityId: municipalities.findIdByAddress(address),
    }),
    createInitialFields: () => ({ checkInCode: generateCode(CHECK_IN_CODE_LENGTH) }),
    findUpdateProblem: (stored, updated) => findReuseProblem(stored, updated, now),
  };
}
