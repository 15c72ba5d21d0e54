export type ColorScheme = 'dark' | 'light';

const DARK_COLORS = {
  background: '#0f0f0f',
  surface: '#1c1c1c',
  surfaceVariant: '#2a2a2a',
  outlineVariant: '#2e2e2e',
  outline: '#6b7280',
  onSurface: '#ffffff',
  onSurfaceVariant: '#9ca3af',
  primary: '#00ff88',
  onPrimary: '#0a0a0a',
  points: '#fbbf24',
  warning: '#fbbf24',
  error: '#ff6b6b',
  info: '#4dabf7',
  /** For icons and series whose colour carries no meaning. */
  blue: '#4dabf7',
  cyan: '#22d3ee',
  purple: '#b482ff',
  pink: '#ff7a9c',
  bloodPressure: '#ff7a9c',
  weight: '#4dabf7',
  diet: '#22d3ee',
  checkup: '#b482ff',
  scrim: '#000000',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type Colors = Record<ColorToken, string>;

const LIGHT_COLORS: Colors = {
  background: '#f4f6f5',
  surface: '#ffffff',
  surfaceVariant: '#e8ecea',
  outlineVariant: '#dbe1de',
  outline: '#6b7280',
  onSurface: '#101513',
  onSurfaceVariant: '#55605b',
  primary: '#00733e',
  onPrimary: '#ffffff',
  points: '#8a5300',
  warning: '#8a5300',
  error: '#b92020',
  info: '#145fae',
  blue: '#145fae',
  cyan: '#0b6a7a',
  purple: '#6d35cf',
  pink: '#b31d4e',
  bloodPressure: '#b31d4e',
  weight: '#145fae',
  diet: '#0b6a7a',
  checkup: '#6d35cf',
  scrim: '#000000',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

export const OPACITY = {
  tintFill: 0.1,
  track: 0.18,
  shadow: 0.2,
  tintBorder: 0.36,
  disabled: 0.45,
  pressed: 0.65,
  scrim: 0.65,
} as const;

/** Appends an alpha channel to a six-digit hexadecimal colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
