import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { ICON_SIZE } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: keyof typeof ICON_SIZE;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'onSurface', size = 'md' }: IconProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const sizeDp = isLargeText ? Math.max(ICON_SIZE[size], ICON_SIZE.md) : ICON_SIZE[size];
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={sizeDp} />
    </View>
  );
}
