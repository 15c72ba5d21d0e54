import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowWindow } from '../../hooks/ui/useIsNarrowWindow';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { Card } from './Card';

interface DialogCardProps {
  tint?: ColorToken;
  /** The buttons, most expected first. They stay in view while `children` scroll. */
  actions: ReactNode;
  children: ReactNode;
}

/** The card of a dialog, for content that `Dialog` cannot lay out. Its parent is an `Overlay`. */
export function DialogCard({ tint, actions, children }: DialogCardProps): ReactNode {
  const spacing = useIsNarrowWindow() ? SPACING.md : SPACING.xl;
  const marginBottom = useSafeAreaInsets().bottom + spacing;
  return (
    <Card
      tint={tint}
      hasGradient
      style={[styles.card, { margin: spacing, marginBottom, padding: spacing }]}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  content: { gap: SPACING.md },
  actions: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
