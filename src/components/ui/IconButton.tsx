import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  fill?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} color={color} size="lg" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
