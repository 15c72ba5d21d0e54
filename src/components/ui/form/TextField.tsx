import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useScrollIntoView } from '../../../hooks/ui/useScrollIntoView';
import { useTypography } from '../../../hooks/ui/useTypography';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../AppText';
import { Field, type FieldProps } from './Field';
import { getInputBoxStyle, INPUT_STYLE } from './inputBoxStyle';

/** It has no `maxLength`: a limit would cut text while a Japanese keyboard is composing it. */
export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'maxLength' | 'onFocus' | 'onBlur'> {
  /** A unit or a counter at the end of the box. */
  suffix?: string;
  variant?: 'heading' | 'title';
  /** Lowers the font scale limit, for a long value that must stay in view. */
  maxScale?: number;
  /** Marks the box when the message is shown elsewhere. Defaults to whether `error` is set. */
  isInvalid?: boolean;
  /** Centres the text and hides `label`, for an input below a column heading. */
  isTableCell?: boolean;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

export function TextField({
  label,
  hint,
  error,
  suffix,
  variant = 'heading',
  maxScale,
  isInvalid = error !== undefined,
  isTableCell = false,
  ref,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const textStyle = useTypography(variant, maxScale);
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useScrollIntoView(isFocused, error);
  const inputRef = useRef<TextInput>(null);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);
  // A line height shifts the text of a single-line input off centre on iOS.
  const { lineHeight, ...inputTextStyle } = textStyle;

  return (
    <Field ref={fieldRef} label={isTableCell ? undefined : label} hint={hint} error={error}>
      <View style={getInputBoxStyle(colors, { isInvalid, isFocused })}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          // The iOS number pad has no return key. These two props add a Done bar above it.
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          keyboardAppearance={colorScheme}
          cursorColor={colors.primary}
          placeholderTextColor={colors.onSurfaceVariant}
          allowFontScaling={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            INPUT_STYLE,
            isTableCell && styles.tableCell,
            inputTextStyle,
            { color: colors.onSurface },
          ]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <View style={styles.suffix}>
            <AppText variant="captionStrong" color="onSurfaceVariant">
              {suffix}
            </AppText>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={focusInput}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tableCell: { paddingVertical: SPACING.sm, textAlign: 'center' },
  suffix: { alignSelf: 'stretch', justifyContent: 'center' },
});
