import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { HeaderRow } from './HeaderRow';

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, children }: TabHeaderProps): ReactNode {
  // A large overline inside the row would wrap the controls onto a third line.
  const { isLargeText } = useTheme();
  const overlineText = overline !== undefined && (
    <AppText variant="caption" color="onSurfaceVariant" maxScale={FIXED_TEXT_MAX_SCALE}>
      {overline}
    </AppText>
  );
  return (
    <View style={styles.header}>
      {isLargeText && overlineText}
      <HeaderRow>
        <View>
          {!isLargeText && overlineText}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </View>
        <View style={styles.actions}>{children}</View>
      </HeaderRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
});
