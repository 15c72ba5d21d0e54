import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { RecordInput } from '../../../domain/records/recordInput';
import { useRecordFieldError } from '../../../hooks/records/useRecordFieldError';
import { useScrollIntoView } from '../../../hooks/ui/useScrollIntoView';
import { useTypography } from '../../../hooks/ui/useTypography';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { INPUT_STYLE } from '../../ui/form/inputBoxStyle';
import { Icon } from '../../ui/Icon';
import { RowError } from './RowError';

export function NoteRow(): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme, isLargeText } = useTheme();
  const textStyle = useTypography('body');
  const { value, onChange } = useController<RecordInput, 'bp.note'>({ name: 'bp.note' }).field;
  const error = useRecordFieldError('bp.note');
  const [isFocused, setIsFocused] = useState(false);
  const rowRef = useScrollIntoView(isFocused, error);
  return (
    <View ref={rowRef} style={styles.container}>
      <View style={styles.row}>
        {!isLargeText && (
          <Icon icon={Pencil} color={isFocused ? 'primary' : 'onSurfaceVariant'} size="lg" />
        )}
        <TextInput
          multiline
          aria-label={t('recordForm.note')}
          accessibilityHint={error}
          placeholder={t('recordForm.note')}
          placeholderTextColor={colors.onSurfaceVariant}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          keyboardAppearance={colorScheme}
          cursorColor={colors.primary}
          allowFontScaling={false}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[INPUT_STYLE, styles.input, textStyle, { color: colors.onSurface }]}
        />
      </View>
      {error !== undefined && <RowError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // iOS gives a multi-line input a default `paddingTop`, which overrides `paddingVertical`.
  input: { paddingTop: SPACING.lg, paddingBottom: SPACING.lg },
});
