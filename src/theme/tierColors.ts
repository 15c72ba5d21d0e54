interface TierColors {
  /** The card's gradient alternates between `light` and `shade`. */
  light: string;
  shade: string;
}

/** A card has the same colours in both themes, so that shop staff recognise it. */
export const CARD_TEXT_COLOR = '#101513';

const DEFAULT_TIER_COLORS: TierColors = { light: '#d5fbe8', shade: '#5fd6a0' };
const COLORS_BY_ID_PREFIX: Record<string, TierColors> = {
  bronze: { light: '#f8dfc8', shade: '#d4955f' },
  silver: { light: '#f3f6fa', shade: '#a6b1c0' },
  gold: { light: '#fdf1bf', shade: '#e0b032' },
};

export function getTierColors(tierId: string): TierColors {
  const match = Object.entries(COLORS_BY_ID_PREFIX).find(([prefix]) => tierId.startsWith(prefix));
  return match?.[1] ?? DEFAULT_TIER_COLORS;
}
