import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, OPACITY, type ColorToken } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { Icon } from './Icon';

/** A large icon inside two tinted circles. */
export function IconHalo({ icon, color }: { icon: LucideIcon; color: ColorToken }): ReactNode {
  const backgroundColor = applyOpacity(useTheme().colors[color], OPACITY.tintFill);
  return (
    <View style={[styles.outerCircle, { backgroundColor }]}>
      <View style={[styles.innerCircle, { backgroundColor }]}>
        <Icon icon={icon} color={color} size="xl" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerCircle: { alignSelf: 'center', padding: SPACING.lg, borderRadius: RADIUS.round },
  innerCircle: { padding: SPACING.xl, borderRadius: RADIUS.round },
});
