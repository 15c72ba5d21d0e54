import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTypography } from '../../hooks/ui/useTypography';
import { bindPhrases } from '../../i18n/bindPhrases';
import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/Theme';
import type { TextVariant } from '../../theme/typography';

/** A list row on a small phone. Measuring each line instead would render every text twice. */
const MIN_LINE_WIDTH = 176;
const MIN_COLUMN_WIDTH = 112;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
  /** Lowers the variant's font scale limit, for text in a grid or a chart. */
  maxScale?: number;
  /** Lets a shorter Japanese phrase wrap between its words, for a name in a narrow column. */
  isInColumn?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  maxScale,
  isInColumn = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, language } = useTheme();
  const textStyle = useTypography(variant, maxScale);
  // Selectable text is prose, and a copy of it must not contain word joiners.
  const hasPhraseBreaks = language === 'ja' && !textProps.selectable;
  const lineWidthEm = (isInColumn ? MIN_COLUMN_WIDTH : MIN_LINE_WIDTH) / textStyle.fontSize;
  const content = useMemo(
    () =>
      hasPhraseBreaks && typeof children === 'string'
        ? bindPhrases(children, lineWidthEm)
        : children,
    [children, hasPhraseBreaks, lineWidthEm],
  );
  return (
    <Text
      allowFontScaling={false}
      // Word joiners would make a screen reader pronounce a compound one kanji at a time.
      aria-label={content === children ? undefined : String(children)}
      // Avoids a last line with a single word or character.
      lineBreakStrategyIOS="standard"
      style={[styles.text, textStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {content}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' } });
