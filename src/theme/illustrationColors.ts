import type { ColorScheme } from './colors';

const DARK_LANDSCAPE = {
  skyTop: '#071a21',
  skyBottom: '#0e3b2c',
  sun: '#fbbf24',
  mountain: '#0f5c3c',
  farHill: '#0b402b',
  nearHill: '#082b1d',
  trail: '#00ff88',
  flag: '#00ff88',
  flagPole: '#ffffff',
};

export const LANDSCAPE_COLORS: Record<ColorScheme, typeof DARK_LANDSCAPE> = {
  dark: DARK_LANDSCAPE,
  light: {
    skyTop: '#cfeaf5',
    skyBottom: '#f0f9ec',
    sun: '#fbbf24',
    mountain: '#8fcfa9',
    farHill: '#4faa79',
    nearHill: '#23824f',
    trail: '#ffffff',
    flag: '#00733e',
    flagPole: '#101513',
  },
};
