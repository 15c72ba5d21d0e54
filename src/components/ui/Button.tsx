import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { applyOpacity, OPACITY, type ColorToken } from '../../theme/colors';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorToken; content: ColorToken }> = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceVariant', content: 'onSurface' },
  destructive: { fill: 'error', content: 'onPrimary' },
  text: { content: 'primary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Omitted when the text is large, so that the label has the full width. */
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Lowers the font scale limit, for a long label that does not scroll. */
  maxScale?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  maxScale,
}: ButtonProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  // In the dark theme, a dimmed primary fill still looks enabled.
  const appearance = isDisabled && variant === 'primary' ? 'secondary' : variant;
  const { fill, content } = VARIANT_COLORS[appearance];
  // The secondary fill alone is invisible on a tinted card.
  const borderColor = applyOpacity(
    colors.outline,
    appearance === 'secondary' ? OPACITY.tintBorder : 0,
  );
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { borderColor }, fill && { backgroundColor: colors[fill] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && !isLargeText && icon && <Icon icon={icon} color={content} />}
      <AppText variant="bodyStrong" color={content} align="center" maxScale={maxScale}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md - BORDER_WIDTH,
    paddingVertical: SPACING.sm - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
});
