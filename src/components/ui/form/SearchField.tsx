import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTypography } from '../../../hooks/ui/useTypography';
import { useTheme } from '../../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../../theme/typography';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { getInputBoxStyle, INPUT_STYLE } from './inputBoxStyle';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onFocusChange,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { fontSize } = useTypography('body', FIXED_TEXT_MAX_SCALE);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <View style={getInputBoxStyle(colors, { isInvalid: false, isFocused })}>
      <Icon icon={Search} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        returnKeyType="search"
        autoCapitalize="none"
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        cursorColor={colors.primary}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[INPUT_STYLE, { fontSize, color: colors.onSurface }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="onSurfaceVariant"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
