import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface FieldErrorProps {
  message: string | undefined;
  maxScale?: number;
}

/** Renders nothing without a `message`. */
export function FieldError({ message, maxScale }: FieldErrorProps): ReactNode {
  const { isLargeText } = useTheme();
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <View role="alert" style={styles.row}>
      {!isLargeText && <Icon icon={CircleAlert} color="error" />}
      <AppText variant="bodyStrong" color="error" maxScale={maxScale}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
