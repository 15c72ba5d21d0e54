import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { OPACITY } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/dimensions';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** What a screen reader speaks in place of the children. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a required label, a role, a minimum height and pressed feedback. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
