import { Appearance } from 'react-native';
import type { ColorScheme } from '../theme/colors';

export function setColorScheme(colorScheme: ColorScheme | 'system'): void {
  Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
}
