import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/ui/useServices';
import { applyOpacity, OPACITY } from '../../../theme/colors';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

/** A radio button or checkbox as a full-width row. */
export function ChoiceRow({ role, label, isChecked, onPress }: ChoiceRowProps): ReactNode {
  const { platform } = useServices();
  const checkedFill = applyOpacity(useTheme().colors.primary, OPACITY.tintFill);
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isChecked}
      onPress={() => {
        platform.playHaptic('selection');
        onPress();
      }}
      style={[styles.row, isChecked && { backgroundColor: checkedFill }]}
    >
      <Icon
        icon={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
        color={isChecked ? 'primary' : 'outline'}
        size="lg"
      />
      <AppText variant="bodyStrong">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
});
