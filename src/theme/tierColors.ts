import type { Tier } from '../domain/benefits/tier';

interface TierColors {
  /** The card's gradient runs from `shade` through `light` back to `shade`. */
  light: string;
  shade: string;
}

/** A card has the same colours in both themes, so that shop staff recognise it. */
export const CARD_TEXT_COLOR = '#101513';
export const SAMPLE_TEXT_COLOR = '#49524e';

const DEFAULT_TIER_COLORS: TierColors = { light: '#d5fbe8', shade: '#5fd6a0' };
const COLORS_BY_PATTERN: [RegExp, TierColors][] = [
  [/bronze|ブロンズ/i, { light: '#f8dfc8', shade: '#d4955f' }],
  [/silver|シルバー/i, { light: '#f3f6fa', shade: '#a6b1c0' }],
  [/gold|ゴールド/i, { light: '#fdf1bf', shade: '#e0b032' }],
];

export function getTierColors({ id, name }: Tier): TierColors {
  const match = COLORS_BY_PATTERN.find(([pattern]) => pattern.test(`${id} ${name}`));
  return match?.[1] ?? DEFAULT_TIER_COLORS;
}
