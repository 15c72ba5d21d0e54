import type { DocumentData } from 'firebase-admin/firestore';
import { shopSchema, type ShopCategory } from '../../src/domain/benefits/shop';
import { webUrlSchema } from '../../src/domain/links';
import { CellError } from '../cells/CellError';
import {
  ADDRESS_COLUMN,
  createColumn,
  createLineColumn,
  createMunicipalityColumn,
  ID_COLUMN,
  PHONE_COLUMN,
  SOURCE_ID_COLUMN,
  URL_COLUMN,
} from './columns';
import type { Column, LayoutContext, RowValues, SheetLayout } from './SheetLayout';

const CATEGORY_LABELS = new Map<string, string[]>(
  Object.entries({
    food: ['飲食', '飲食業', '飲食店'],
    shopping: ['買い物', '小売', '小売業'],
    bath: ['温泉・宿泊', '温泉', '宿泊', '宿泊業'],
    sports: ['スポーツ'],
    health: ['健康・美容', '健康', '美容'],
    leisure: ['レジャー'],
  } satisfies Record<ShopCategory, string[]>),
);

/** The app lists a shop of any category, so an unknown one is kept as text. */
const CATEGORY_COLUMN: Column = {
  ...createColumn(
    'category',
    ['分類', '業種', 'カテゴリ', 'カテゴリー', 'ジャンル'],
    (text) => [...CATEGORY_LABELS].find(([, labels]) => labels.includes(text))?.[0] ?? text,
  ),
  formatValue: (value) => CATEGORY_LABELS.get(String(value))?.[0] ?? String(value),
};

/** Excel stores a typed `5%` as 0.05, and keeps a unit in the cell's format. */
function parseBenefit(text: string): string {
  if (!/^[\d.]+$/.test(text)) return text;
  throw new CellError({
    en: 'It is only a number. Write the benefit in words, such as 5%引き.',
    ja: '数値だけになっています。「5%引き」のように、特典の内容を書いてください。',
  });
}

/** Each entry of these maps is a column whose field is `<map field>.<tier name>`. */
const TIER_MAP_FIELDS = ['benefitsByTier', 'benefitsByTierEn'];

function flattenTierMaps(document: DocumentData): RowValues {
  return Object.fromEntries(
    TIER_MAP_FIELDS.flatMap((mapField) =>
      Object.entries<string>(document[mapField] ?? {}).map(([tierName, text]) => [
        `${mapField}.${tierName}`,
        text,
      ]),
    ),
  );
}

function nestTierMaps(values: RowValues): DocumentData {
  const fields: DocumentData = {};
  for (const [field, value] of Object.entries(values)) {
    const [mapField = '', tierName] = field.split(/\.(.*)/s);
    if (tierName === undefined) fields[field] = value;
    else if (value) fields[mapField] = { ...fields[mapField], [tierName]: value };
  }
  return fields;
}

export function createShopLayout({ municipalities, tierNames }: LayoutContext): SheetLayout {
  return {
    sheetName: '協力店',
    columns: [
      ID_COLUMN,
      createLineColumn('name', [
        '店舗名',
        '店名',
        '店舗名称',
        '協力店名',
        '施設名',
        '名称',
        '事業所名',
      ]),
      createLineColumn('nameKana', ['店舗名_カナ', '名称_カナ', 'フリガナ', 'ふりがな']),
      createMunicipalityColumn(municipalities),
      ADDRESS_COLUMN,
      CATEGORY_COLUMN,
      createColumn('benefitText', ['特典', '特典内容', 'サービス内容'], parseBenefit),
      ...tierNames.map((name) =>
        createColumn(
          `benefitsByTier.${name}`,
          [`特典（${name}）`, `${name}特典`, `特典_${name}`],
          parseBenefit,
        ),
      ),
      createColumn('hoursText', ['営業時間']),
      PHONE_COLUMN,
      URL_COLUMN,
      createLineColumn('nameEn', ['店舗名_英語', '名称_英語']),
      createColumn('benefitTextEn', ['特典_英語'], parseBenefit),
      ...tierNames.map((name) =>
        createColumn(`benefitsByTierEn.${name}`, [`特典（${name}）_英語`], parseBenefit),
      ),
      SOURCE_ID_COLUMN,
    ],
    // The app hides a malformed link, which the sender should correct instead.
    schema: shopSchema.shape({ url: webUrlSchema }),
    requiredFields: ['name', 'municipalityId', 'benefitText'],
    getIdentity: ({ name, address, municipalityId }) => [name, address ?? municipalityId],
    toValues: flattenTierMaps,
    toFields: nestTierMaps,
    deriveFromAddress: (address) => ({ municipalityId: municipalities.findIdByAddress(address) }),
  };
}
