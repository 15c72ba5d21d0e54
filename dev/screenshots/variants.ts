import type { DisplayPreferences } from '../../src/services/displayPreferences';

export interface Variant extends DisplayPreferences {
  width: number;
  height: number;
}

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

/** Each language appears in both themes, at both widths and at both text sizes. */
export const VARIANTS = [
  { language: 'ja', theme: 'dark', textScale: 1, ...REGULAR_PHONE },
  { language: 'en', theme: 'light', textScale: 1, ...REGULAR_PHONE },
  { language: 'ja', theme: 'light', textScale: 1, ...SMALL_PHONE },
  { language: 'en', theme: 'dark', textScale: 2, ...SMALL_PHONE },
  { language: 'ja', theme: 'dark', textScale: 2, ...SMALL_PHONE },
] as const satisfies Variant[];

export function getVariantName({ language, theme, width, textScale }: Variant): string {
  return `${language}-${theme}-${width}dp-${textScale * 100}`;
}
