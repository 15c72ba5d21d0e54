import type { TextStyle } from 'react-native';
import { useTheme } from '../../theme/Theme';
import { TYPOGRAPHY, type TextVariant } from '../../theme/typography';

interface Typography {
  textStyle: TextStyle;
  maxFontSizeMultiplier: number;
}

/** Applies the in-app text size. Together with the system font scale it stays within `maxScale`. */
export function useTypography(
  variant: TextVariant,
  maxScale: number = TYPOGRAPHY[variant].maxScale,
): Typography {
  const { fontSize, lineHeight, fontWeight } = TYPOGRAPHY[variant];
  const scale = Math.min(useTheme().textScale, maxScale);
  return {
    textStyle: { fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontWeight },
    maxFontSizeMultiplier: maxScale / scale,
  };
}
