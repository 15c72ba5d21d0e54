import { createContext, useContext } from 'react';
import type { Language } from '../domain/language';
import type { Colors, ColorScheme } from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  language: Language;
  /** The in-app text size multiplied by the system font scale. */
  textScale: number;
  /** True when the text is too large for side-by-side layouts: stack them instead. */
  isLargeText: boolean;
  isMotionReduced: boolean;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (theme === null) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}
