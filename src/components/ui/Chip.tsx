import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  trailingIcon?: LucideIcon;
  /** When defined, the chip is one choice of a radio group, and shares its row's spare width. */
  isSelected?: boolean;
}

/** A rounded button for a screen header or a filter row. */
export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  iconColor,
  trailingIcon,
  isSelected,
}: ChipProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const isChoice = isSelected !== undefined;
  const contentColor = isSelected ? 'onPrimary' : 'onSurface';
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  const choiceStyle = [styles.choice, { paddingHorizontal: isLargeText ? SPACING.md : SPACING.sm }];
  return (
    <Touchable
      label={accessibilityLabel}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isChoice && choiceStyle, surfaceStyle]}
    >
      {icon && <Icon icon={icon} color={iconColor ?? contentColor} />}
      <AppText variant="bodyStrong" color={contentColor} maxScale={FIXED_TEXT_MAX_SCALE}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color="onSurfaceVariant" size="sm" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH,
  },
  choice: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE },
});
