import type { DocumentData } from 'firebase-admin/firestore';
import { cleanText } from '../cells/cellText';
import { WHOLE_PREFECTURE } from '../cells/MunicipalityIndex';
import type { CollectionName } from './collectionNames';
import { createContestLayout } from './contestLayout';
import { createEventLayout } from './eventLayout';
import { createNoticeLayout } from './noticeLayout';
import type { Column, LayoutContext, RowValues, SheetLayout } from './SheetLayout';
import { createShopLayout } from './shopLayout';
import { createTierLayout } from './tierLayout';

const LAYOUT_FACTORIES = {
  events: createEventLayout,
  shops: createShopLayout,
  tiers: createTierLayout,
  notices: createNoticeLayout,
  contests: createContestLayout,
};

export function createLayout(name: CollectionName, context: LayoutContext): SheetLayout {
  return LAYOUT_FACTORIES[name](context);
}

/** Returns a document's values as an export shows them. Empty and mistyped ones are omitted. */
export function toRowValues(layout: SheetLayout, document: DocumentData): RowValues {
  const entries = Object.entries({
    ...Object.fromEntries(layout.columns.map(({ field }) => [field, document[field]])),
    ...layout.toValues?.(document),
  });
  const values: RowValues = {};
  for (const [field, storedValue] of entries) {
    const value = typeof storedValue === 'string' ? cleanText(storedValue) : storedValue;
    if (value !== '' && value !== undefined && typeof value !== 'object') values[field] = value;
    else if (field === 'municipalityId') values[field] = WHOLE_PREFECTURE;
  }
  return values;
}

/** Returns the fields to store for `values`. */
export function toDocumentFields(layout: SheetLayout, { id, ...values }: RowValues): DocumentData {
  if (values.municipalityId === WHOLE_PREFECTURE) values.municipalityId = null;
  const entries = Object.entries(layout.toFields?.(values) ?? values);
  return Object.fromEntries(entries.filter(([, value]) => value !== null && value !== undefined));
}

export function formatCell({ field, formatValue }: Column, values: RowValues): string | number {
  const value = values[field];
  if (value === undefined || value === null) return '';
  return formatValue?.(value) ?? (typeof value === 'number' ? value : String(value));
}
