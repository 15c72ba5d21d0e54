import type { TextStyle, ViewStyle } from 'react-native';
import type { Colors } from '../../../theme/colors';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADIUS, SPACING } from '../../../theme/dimensions';

/** The box's border shows the focus, so the input inside it has no outline of its own. */
export const INPUT_STYLE: TextStyle = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  paddingVertical: SPACING.md,
  paddingHorizontal: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export function getInputBoxStyle(
  colors: Colors,
  { isInvalid, isFocused }: { isInvalid: boolean; isFocused: boolean },
): ViewStyle {
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: isInvalid ? colors.error : validBorderColor,
    backgroundColor: colors.surfaceVariant,
  };
}
