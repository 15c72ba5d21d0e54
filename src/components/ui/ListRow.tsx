import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorToken;
  /** A coloured line between `title` and `subtitle`. */
  highlight?: string;
  highlightColor?: ColorToken;
  subtitle?: string;
  subtitleVariant?: 'caption' | 'body';
  /** A decorative tile or avatar. It is omitted when the text is large. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  highlight,
  highlightColor = 'primary',
  subtitle,
  subtitleVariant = 'caption',
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} isInColumn={Boolean(trailing)}>
          {title}
        </AppText>
        {highlight !== undefined && (
          <AppText variant="bodyStrong" color={highlightColor}>
            {highlight}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant={subtitleVariant} color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="onSurfaceVariant" />)}
    </>
  );

  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  const label = [title, highlight, subtitle].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
