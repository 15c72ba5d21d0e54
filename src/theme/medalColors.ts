import type { ColorScheme } from './colors';

export type Medal = 'gold' | 'silver' | 'bronze';

export const MEDAL_COLORS: Record<ColorScheme, Record<Medal, string>> = {
  dark: { gold: '#fbbf24', silver: '#cbd5e1', bronze: '#f0a06a' },
  light: { gold: '#8a6100', silver: '#526071', bronze: '#9a4a1c' },
};
