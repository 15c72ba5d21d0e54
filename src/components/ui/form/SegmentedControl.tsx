import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/ui/useServices';
import { applyOpacity, OPACITY } from '../../../theme/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import type { Option } from './Option';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `secondary` tints the selection instead of filling it. */
  variant?: 'primary' | 'secondary';
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'primary',
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { platform } = useServices();
  const isFilled = variant === 'primary';
  const selectedTextColor = isFilled ? 'onPrimary' : 'primary';
  const selectedStyle = {
    backgroundColor: isFilled ? colors.primary : applyOpacity(colors.primary, OPACITY.tintFill),
    borderColor: colors.primary,
  };
  // Without a selection, or on several lines, unfilled segments look like plain text.
  const hasSegmentFill = value === null || isLargeText;
  const unselectedStyle = hasSegmentFill && { backgroundColor: colors.surfaceVariant };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              platform.playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.segment, isSelected ? selectedStyle : unselectedStyle]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? selectedTextColor : 'onSurfaceVariant'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs / 2,
    padding: SPACING.xs / 2,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
});
