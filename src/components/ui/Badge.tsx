import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, OPACITY, type ColorToken } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  color: ColorToken;
  icon?: LucideIcon;
}

export function Badge({ label, color, icon }: BadgeProps): ReactNode {
  const backgroundColor = applyOpacity(useTheme().colors[color], OPACITY.tintFill);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size="sm" />}
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

export function BadgeRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
