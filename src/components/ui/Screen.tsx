import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import { SCREEN_GUTTER, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { ScrollArea } from './ScrollArea';
import { ToastOutlet } from './toast/ToastOutlet';

interface ScreenProps {
  /** Fixed above the content: a `StackHeader` or a `TabHeader`. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Set it when a child, such as a FlatList, scrolls by itself. */
  hasList?: boolean;
  /** Enables pull to refresh. With `hasList`, give `usePullToRefresh` to the list instead. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The root of every screen: background, safe areas, gutters, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  hasList = false,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: insets.top, paddingBottom },
      ]}
    >
      {/* Android is edge-to-edge, so it does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {hasList ? (
          <View style={[styles.fill, styles.content]}>{children}</View>
        ) : (
          <ScrollArea
            contentStyle={[styles.content, styles.scrollContent]}
            refreshControl={refreshControl}
            isInTab={isAboveTabBar}
          >
            {children}
          </ScrollArea>
        )}
        <ToastOutlet />
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
  scrollContent: { paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
});
