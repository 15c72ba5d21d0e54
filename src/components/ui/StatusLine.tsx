import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface StatusLineProps {
  icon: LucideIcon;
  message: string;
  color?: ColorToken;
  maxScale?: number;
}

export function StatusLine({
  icon,
  message,
  color = 'onSurfaceVariant',
  maxScale,
}: StatusLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color={color} size="sm" />
      <AppText variant="caption" color={color} maxScale={maxScale}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
