import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, OPACITY, type ColorToken } from '../../theme/colors';
import { RADIUS } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from './AppText';

export const AVATAR_DIAMETERS = { small: 36, large: 52 };

interface AvatarProps {
  name: string;
  color?: ColorToken;
  size?: keyof typeof AVATAR_DIAMETERS;
}

export function getInitial(name: string): string | undefined {
  return Array.from(name)[0]?.toUpperCase();
}

/** A circle with the first character of `name`. */
export function Avatar({ name, color = 'primary', size = 'small' }: AvatarProps): ReactNode {
  const backgroundColor = applyOpacity(useTheme().colors[color], OPACITY.tintFill);
  const diameter = AVATAR_DIAMETERS[size];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      <AppText variant={size === 'large' ? 'value' : 'bodyStrong'} color={color} maxScale={1}>
        {getInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
