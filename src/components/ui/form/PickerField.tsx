import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { getInputBoxStyle } from './inputBoxStyle';

interface PickerFieldProps extends FieldProps {
  /** Undefined shows a placeholder. */
  valueText: string | undefined;
  icon: LucideIcon;
  onPress: () => void;
}

/** A field that looks like an input and opens a picker. */
export function PickerField({ valueText, icon, onPress, ...field }: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = valueText ?? t('common.select');
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={getInputBoxStyle(colors, { isInvalid: field.error !== undefined, isFocused: false })}
      >
        <AppText
          variant={valueText === undefined ? 'body' : 'heading'}
          color={valueText === undefined ? 'onSurfaceVariant' : 'onSurface'}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon icon={icon} color="onSurfaceVariant" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACING.sm } });
