export const SEASON_HILL_COLOR = '#10b981';

export const SEASON_TREE_COLORS = {
  spring: '#ffb3c7',
  summer: '#3ecf8e',
  autumn: '#fb923c',
  winter: '#dbeafe',
} as const;
