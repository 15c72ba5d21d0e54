import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme/dimensions';
import { AppText } from '../AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error and hint below it. */
export function Field({
  label,
  hint,
  error,
  ref,
  children,
}: Partial<FieldProps> & { ref?: Ref<View>; children: ReactNode }): ReactNode {
  return (
    <View ref={ref} style={styles.field}>
      {label !== undefined && <AppText variant="bodyStrong">{label}</AppText>}
      {children}
      <FieldError message={error} />
      {hint !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm, paddingBottom: SPACING.xs } });
