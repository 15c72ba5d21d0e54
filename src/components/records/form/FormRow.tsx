import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface FormRowProps extends ComponentProps<typeof Touchable> {
  icon: LucideIcon;
  text: string;
  /** The icon at the trailing edge. */
  children: ReactNode;
}

/** A pressable `ListGroup` row of the record form. */
export function FormRow({ icon, text, children, ...touchableProps }: FormRowProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {!isLargeText && <Icon icon={icon} color="onSurfaceVariant" size="lg" />}
      <AppText variant="bodyStrong" style={styles.text}>
        {text}
      </AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1 },
});
