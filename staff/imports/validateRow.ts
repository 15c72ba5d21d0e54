import type { DocumentData } from 'firebase-admin/firestore';
import { ValidationError } from 'yup';
import { MAX_CONTEST_DAY_COUNT } from '../../src/domain/contests/contest';
import type { Problem, Remedy } from '../cells/CellError';
import type { RowValues, SheetLayout } from '../layouts/SheetLayout';

function describeMissingValue(field: string, values: RowValues): Problem {
  if (field === 'municipalityId' && values.address) {
    const remedy = {
      en: 'It starts with no loaded municipality. Add one, or pass --default municipalityId=<id or all>.',
      ja: '住所は、県内の市町村名から書いてください。',
    };
    return { field: 'address', remedy };
  }
  const remedy = {
    en: `Fill it in, or pass --column ${field}=<heading> or --default ${field}=<value>.`,
    ja: '必ず記入してください。',
  };
  return { field, remedy };
}

export function listMissingValues(layout: SheetLayout, values: RowValues): Problem[] {
  return layout.requiredFields
    .filter((field) => values[field] === undefined || values[field] === null)
    .map((field) => describeMissingValue(field, values));
}

function getRemedy({ type, params = {} }: ValidationError): Remedy {
  switch (type) {
    case 'min':
      return { en: `Write ${params.min} or more.`, ja: `${params.min}以上にしてください。` };
    case 'max':
      return typeof params.value === 'string'
        ? {
            en: `Shorten it to ${params.max} characters.`,
            ja: `${params.max}文字以内にしてください。`,
          }
        : { en: `Write ${params.max} or less.`, ja: `${params.max}以下にしてください。` };
    case 'notBeforeStart':
      return {
        en: 'The end is before the start. Correct the date or the time.',
        ja: '終了が開始より前です。日付と時刻を確認してください。',
      };
    case 'maxDayCount':
      return {
        en: `Shorten the contest to ${MAX_CONTEST_DAY_COUNT} days.`,
        ja: `期間は${MAX_CONTEST_DAY_COUNT}日以内にしてください。`,
      };
    case 'webUrl':
    case 'httpsUrl':
      return {
        en: 'Write one link that starts with https://, or pass --column url= to ignore the column.',
        ja: '「https://」で始まるURLを1つ書いてください。',
      };
    default:
      return {
        en: 'The value in the sheet or the database is invalid. Write a valid one.',
        ja: '値が正しくありません。記入し直してください。',
      };
  }
}

function toColumnField(path: string, { startDate, endDate }: RowValues): string {
  if (path !== 'endsAt') return path;
  return endDate === startDate ? 'endTime' : 'endDate';
}

/** Validates `document`, which was built from `values`, with the schema that the app reads it with. */
export function listSchemaProblems(
  layout: SheetLayout,
  document: DocumentData,
  values: RowValues,
): Problem[] {
  try {
    layout.schema.validateSync(document, { strict: true, abortEarly: false });
    return [];
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const errorsByPath = new Map(error.inner.map((inner) => [inner.path ?? '', inner]));
    return [...errorsByPath].map(([path, fieldError]) => ({
      field: toColumnField(path, values),
      remedy: getRemedy(fieldError),
    }));
  }
}
