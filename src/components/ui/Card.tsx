import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, OPACITY, type ColorToken } from '../../theme/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  tint?: ColorToken;
  /** Fades `tint` from the top edge instead of filling the card with it. */
  hasGradient?: boolean;
  /** Makes the whole card one button. `label` must state everything that the card shows. */
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tint, hasGradient = false, action, style }: CardProps): ReactNode {
  const { colors } = useTheme();
  const hue = tint && colors[tint];
  const cardStyle = [
    styles.card,
    {
      backgroundColor: colors.surface,
      borderColor: hue ? applyOpacity(hue, OPACITY.tintBorder) : colors.outlineVariant,
    },
    style,
  ];
  const content = (
    <>
      {hue !== undefined && (
        <LinearGradient
          colors={[
            applyOpacity(hue, OPACITY.tintFill),
            applyOpacity(hue, hasGradient ? 0 : OPACITY.tintFill),
          ]}
          locations={[0, 0.7]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </>
  );

  if (action === undefined) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable label={action.label} onPress={() => action.onPress()} style={cardStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    overflow: 'hidden',
  },
});
