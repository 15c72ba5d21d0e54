import { Platform, type TextInputProps } from 'react-native';

/** Opens a Latin keyboard without suggestions, instead of the kana one. */
export const CODE_INPUT_PROPS = {
  keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const satisfies TextInputProps;
