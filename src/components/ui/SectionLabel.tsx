import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/dimensions';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="captionStrong" color="onSurfaceVariant" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs, textTransform: 'uppercase' },
});
