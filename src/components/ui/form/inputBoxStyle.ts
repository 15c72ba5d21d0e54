import type { ViewStyle } from 'react-native';
import type { Colors } from '../../../theme/colors';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADIUS, SPACING } from '../../../theme/dimensions';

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
