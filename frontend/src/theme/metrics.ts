export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  side: 20,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  badge: 7,
  row: 12,
  button: 14,
  field: 16,
  card: 20,
  feature: 24,
  pill: 999,
} as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;
/** The app stays a phone-width column on a wide screen. */
export const COLUMN_WIDTH = 480;
export const MAX_FONT_SCALE = 1.5;
