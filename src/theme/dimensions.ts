export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, card: 16, pill: 20, round: 999 } as const;
export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 44 } as const;

export const SCREEN_GUTTER = SPACING.lg;
export const BORDER_WIDTH = 1;
export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 52;
export const GLOW_RADIUS = 16;
