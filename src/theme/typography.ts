import type { TextStyle } from 'react-native';

interface TypeStyle {
  fontSize: number;
  /** Explicit, because Japanese glyphs clip at the default line height. */
  lineHeight: number;
  fontWeight: TextStyle['fontWeight'];
  /** Large styles scale less, as in Android's non-linear font scaling. */
  maxScale: number;
}

export const TYPOGRAPHY = {
  display: { fontSize: 44, lineHeight: 52, fontWeight: '800', maxScale: 1.2 },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '800', maxScale: 1.4 },
  value: { fontSize: 22, lineHeight: 28, fontWeight: '800', maxScale: 1.6 },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: '700', maxScale: 1.8 },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400', maxScale: 2 },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '700', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 19, fontWeight: '400', maxScale: 2 },
  captionStrong: { fontSize: 13, lineHeight: 19, fontWeight: '700', maxScale: 2 },
  // Five labels fill a 320 dp bar. iOS shows the enlarged label on a long press instead.
  tabLabel: { fontSize: 12, lineHeight: 17, fontWeight: '700', maxScale: 1 },
} as const satisfies Record<string, TypeStyle>;

/** The limit for text that does not scroll, so that it leaves room for the content. */
export const FIXED_TEXT_MAX_SCALE = 1.4;

export type TextVariant = keyof typeof TYPOGRAPHY;
