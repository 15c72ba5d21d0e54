import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScrollIntoView } from '../../../hooks/ui/useScrollIntoView';
import { SPACING } from '../../../theme/dimensions';
import { FieldError } from '../../ui/form/FieldError';

interface RowErrorProps {
  message: string;
  /** A button that corrects the error. */
  children?: ReactNode;
}

/** The error below a row of fields. It scrolls into view, because the keyboard may cover it. */
export function RowError({ message, children }: RowErrorProps): ReactNode {
  const errorRef = useScrollIntoView(true, message);
  return (
    <View ref={errorRef} style={styles.error}>
      <FieldError message={message} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ error: { gap: SPACING.sm, paddingBottom: SPACING.xs } });
