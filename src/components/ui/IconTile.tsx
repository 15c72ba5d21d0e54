import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, OPACITY, type ColorToken } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { Icon } from './Icon';

export function IconTile({ icon, color }: { icon: LucideIcon; color: ColorToken }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: applyOpacity(colors[color], OPACITY.track) }]}>
      <Icon icon={icon} color={color} size="lg" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.sm, borderRadius: RADIUS.control },
});
