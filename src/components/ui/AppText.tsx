import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTypography } from '../../hooks/ui/useTypography';
import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/Theme';
import type { TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
  /** Lowers the variant's font scale limit, for text in a grid or a chart. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { textStyle, maxFontSizeMultiplier } = useTypography(variant, maxScale);
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // Avoids a last line with a single word or character.
      lineBreakStrategyIOS="standard"
      style={[styles.text, textStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
