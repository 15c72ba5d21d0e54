import type { TextStyle } from 'react-native';
import { useTheme } from '../../theme/Theme';
import { TYPOGRAPHY, type TextVariant } from '../../theme/typography';

/**
 * Scales `variant` up to `maxScale`. Use it with `allowFontScaling={false}`: Android's
 * `maxFontSizeMultiplier` limits the font size but not the line height.
 */
export function useTypography(
  variant: TextVariant,
  maxScale: number = TYPOGRAPHY[variant].maxScale,
): TextStyle & { fontSize: number } {
  const { fontSize, lineHeight, fontWeight } = TYPOGRAPHY[variant];
  const scale = Math.min(useTheme().textScale, maxScale);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontWeight };
}
