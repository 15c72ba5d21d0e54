import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { Card } from './Card';
import { CenteredMessage } from './CenteredMessage';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message: string;
  onClose: () => void;
  illustration?: ReactNode;
  /** Scrolls with the text, below `message`. */
  details?: ReactNode;
  tint?: ColorToken;
  /** The buttons, most expected first. They stay in view while the text scrolls. */
  children: ReactNode;
}

/** It is open while it is mounted. iOS presents only one sibling dialog or sheet at a time. */
export function Dialog({
  title,
  message,
  onClose,
  illustration,
  details,
  tint,
  children,
}: DialogProps): ReactNode {
  const { isLargeText } = useTheme();
  const spacing = isLargeText ? SPACING.md : SPACING.xl;
  const marginBottom = useSafeAreaInsets().bottom + spacing;
  return (
    <Overlay label={title} justifyContent="center" onClose={onClose}>
      <Card
        tint={tint}
        hasGradient
        style={[styles.dialog, { margin: spacing, marginBottom, padding: spacing }]}
      >
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {illustration && !isLargeText && <View style={styles.illustration}>{illustration}</View>}
          <CenteredMessage title={title} message={message} />
          {details}
        </ScrollView>
        <View style={styles.actions}>{children}</View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1 },
  content: { gap: SPACING.md },
  // The scroll view would clip a glow that reaches above the illustration.
  illustration: { alignItems: 'center', paddingTop: SPACING.md },
  actions: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
