export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
} as const;

export const radius = { tile: 16, card: 22, sheet: 28, pill: 999 } as const;

export const SCREEN_PADDING = spacing.xl;
export const MAX_CONTENT_WIDTH = 560;
export const MIN_TOUCH_SIZE = 44;

export const SPRING = { damping: 16, stiffness: 220, mass: 0.85 } as const;
