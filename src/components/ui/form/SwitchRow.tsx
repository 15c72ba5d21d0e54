import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { OPACITY } from '../../../theme/colors';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { ListRow } from '../ListRow';

export interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A `ListGroup` row with the platform's switch. A press on the text toggles it too. */
export function SwitchRow({
  isOn,
  isDisabled = false,
  onChange,
  ...row
}: SwitchRowProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <View style={styles.row}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!isOn)}
        style={({ pressed }) => [
          styles.text,
          pressed && styles.pressed,
          isDisabled && styles.disabled,
        ]}
      >
        <ListRow {...row} />
      </Pressable>
      {/* On iOS, Switch sets alignSelf to flex-start, so a parent centres it. */}
      <View>
        <Switch
          // Switch does not map aria-label to the native view.
          accessibilityLabel={row.title}
          accessibilityHint={row.subtitle}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colorScheme === 'dark' ? colors.onSurface : colors.surface}
          ios_backgroundColor={colors.outline}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  text: { flex: 1 },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
