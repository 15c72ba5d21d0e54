import type { ReactNode } from 'react';
import {
  Platform,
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

/** iOS speaks the first two roles in English in a Japanese app, and has no trait for `tab`. */
const UNSUPPORTED_IOS_ROLES = ['radio', 'checkbox', 'tab'];

type RoleProps = Pick<PressableProps, 'role' | 'aria-checked' | 'aria-selected'>;

function getRoleProps({ role = 'button', ...state }: RoleProps): RoleProps {
  if (Platform.OS !== 'ios' || !UNSUPPORTED_IOS_ROLES.includes(role)) return { role };
  const isSelected = Boolean(state['aria-checked'] ?? state['aria-selected']);
  return { role: 'button', 'aria-checked': undefined, 'aria-selected': isSelected };
}

/** The base of every control: a required label, a role, a minimum height and pressed feedback. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
      {...getRoleProps(props)}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
