import { normalizeText } from '../input';
import type { Shop } from './shop';

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

export interface ShopFilter {
  /** Null selects every municipality. */
  municipalityId: string | null;
  searchText: string;
}

export interface IndexedShop {
  shop: Shop;
  /** Starts with the reading of the name, so that it is also the sort key. */
  searchableText: string;
}

/** Ignores width, letter case and the difference between katakana and hiragana. */
function normalizeSearchText(text: string): string {
  return normalizeText(text)
    .toLowerCase()
    .replace(KATAKANA, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET));
}

function indexShop(shop: Shop): IndexedShop {
  const texts = [
    shop.nameKana,
    shop.name,
    shop.nameEn,
    shop.benefitText,
    shop.benefitTextEn,
    ...Object.values(shop.benefitsByTier ?? {}),
    ...Object.values(shop.benefitsByTierEn ?? {}),
    shop.address,
  ];
  const searchableText = normalizeSearchText(texts.join('\n')).replaceAll(' ', '');
  return { shop, searchableText };
}

/** Sorts by municipality and name. Shops that serve the whole prefecture come last. */
function getSortKey({ shop, searchableText }: IndexedShop): string {
  return shop.municipalityId ? `0${shop.municipalityId}${searchableText}` : `1${searchableText}`;
}

/** Normalises and sorts once, so that a keystroke costs only a substring search. */
export function createShopIndex(shops: Shop[]): IndexedShop[] {
  return shops
    .map(indexShop)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** Returns the shops of the municipality, and of the whole prefecture, that contain every word. */
export function searchShops(
  index: IndexedShop[],
  { municipalityId, searchText }: ShopFilter,
): Shop[] {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return index
    .filter(({ searchableText }) => words.every((word) => searchableText.includes(word)))
    .map(({ shop }) => shop)
    .filter(
      (shop) => !municipalityId || !shop.municipalityId || shop.municipalityId === municipalityId,
    );
}
