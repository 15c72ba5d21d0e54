import { normalizeText, parseInteger } from '../../src/domain/input';
import { documentIdSchema } from '../../src/domain/validation';
import { CellError } from '../cells/CellError';
import { toComparisonKey } from '../cells/cellText';
import type { MunicipalityIndex } from '../cells/MunicipalityIndex';
import type { CellValue, Column } from './SheetLayout';

type Headings = Column['headings'];

/** Only the first version of the national standard has this heading. */
export const FIRST_STANDARD_CODE_HEADING = '都道府県コード又は市区町村コード';

const SCIENTIFIC_NOTATION = /^\d(\.\d+)?e\+\d+$/i;
const INTEGER_SUFFIX = /(\.00?)?\s*(pt|ポイント|点|人|名|歩)?$/i;
const WEB_URL = /^https?:\/\//i;

export function createColumn(
  field: string,
  headings: Headings,
  parseValue: (text: string) => CellValue = (text) => text,
): Column {
  return { field, headings, parseCell: (text) => ({ [field]: parseValue(text) }) };
}

/** For a name or an address, whose line breaks only fit it to the cell. */
export function createLineColumn(field: string, headings: Headings): Column {
  return createColumn(field, headings, (text) => text.replace(/\s*[\n\t]\s*/g, ' '));
}

export function createIntegerColumn(field: string, headings: Headings): Column {
  return createColumn(field, headings, (text) => {
    const value = parseInteger(normalizeText(text).replace(INTEGER_SUFFIX, ''));
    if (Number.isSafeInteger(value)) return value;
    throw new CellError({
      en: 'Write one whole number, 0 or more.',
      ja: '0以上の整数を1つ書いてください。',
    });
  });
}

/** `choices` pairs each value with its accepted labels. An export writes the first label. */
export function createChoiceColumn(
  field: string,
  headings: Headings,
  choices: [CellValue, string[]][],
): Column {
  function parseChoice(text: string): CellValue {
    const choice = choices.find(([value, labels]) =>
      [String(value), ...labels].map(toComparisonKey).includes(toComparisonKey(text)),
    );
    if (choice !== undefined) return choice[0];
    const labels = choices.map(([, [label]]) => label);
    throw new CellError({
      en: `Write one of: ${labels.join(', ')}.`,
      ja: `「${labels.join('」「')}」のどれかを書いてください。`,
    });
  }
  return {
    ...createColumn(field, headings, parseChoice),
    formatValue: (value) => new Map(choices).get(value)?.[0] ?? String(value),
  };
}

export function createMunicipalityColumn(municipalities: MunicipalityIndex): Column {
  // The location's municipality takes precedence over the publisher's.
  const headings: Headings = [
    '市町村',
    '所在地_全国地方公共団体コード',
    '市町村コード',
    '市区町村コード',
    '市町村名',
    '市区町村名',
    '市区町村',
    '市町名',
    '市町',
    '所在地_市区町村',
    '全国地方公共団体コード',
    FIRST_STANDARD_CODE_HEADING,
    '地方公共団体名',
    'municipality',
  ];
  function parseMunicipalityId(text: string): string {
    const id = municipalities.findId(text.replace(/\.0$/, ''));
    if (id !== undefined) return id;
    throw new CellError({
      en: 'Write the code or name of one loaded municipality, or "all" for the whole prefecture.',
      ja: '県内の市町村名かコードを1つ書いてください。県全体が対象の場合は「県全域」と書いてください。',
    });
  }
  return {
    ...createColumn('municipalityId', headings, parseMunicipalityId),
    formatValue: (id) => municipalities.getName(String(id)),
  };
}

export const ID_COLUMN = createColumn('id', ['さんポイントID'], (text) => {
  if (documentIdSchema.isValidSync(text)) return text;
  throw new CellError({
    en: 'Keep the id that an export or import gave, and leave it empty for a new row.',
    ja: 'IDは書き換えないでください。新しい行では空欄にしてください。',
  });
});

export const SOURCE_ID_COLUMN = createColumn('sourceId', ['提供元ID', 'ID'], (text) => {
  if (!SCIENTIFIC_NOTATION.test(text)) return normalizeText(text);
  throw new CellError({
    en: 'Excel has rounded this id. Format the column as text and enter it again.',
    ja: 'IDが指数表示になっています。列の書式を「文字列」にして、入力し直してください。',
  });
});

export const ADDRESS_COLUMN = createLineColumn('address', [
  '住所',
  '所在地_連結表記',
  '所在地',
  '店舗住所',
  '店舗所在地',
  '会場住所',
]);

export const PHONE_COLUMN = createColumn(
  'phone',
  ['電話番号', '連絡先電話番号', '電話', 'TEL', 'telephoneNumber'],
  (text) => {
    const phone = normalizeText(text)
      .replace(/(?<=\d)[\u2010-\u2015−ー](?=\d)/g, '-')
      .replace(/\s+/g, ' ');
    if (!/^[1-9]\d{8,9}$/.test(phone) && !SCIENTIFIC_NOTATION.test(phone)) return phone;
    throw new CellError({
      en: 'Excel has dropped the leading 0. Write the number with hyphens.',
      ja: '先頭の0が消えています。ハイフンを入れて書いてください。',
    });
  },
);

/** A cell may hold a site's name on one line and its URL on the next. */
export const URL_COLUMN = createColumn(
  'url',
  ['URL', '店舗URL', 'ホームページ', 'コンテンツURL'],
  (text) => {
    const [url = text, ...otherUrls] = text
      .split('\n')
      // A half-width URL can have full-width characters in its path.
      .map((line) => (WEB_URL.test(line) ? line.trim() : normalizeText(line)))
      .filter((line) => WEB_URL.test(line));
    return otherUrls.length === 0 ? url : text;
  },
);
