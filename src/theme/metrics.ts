export const SPACING = {
  xs: 4,
  sm: 8,
  /** Gap between cards. */
  md: 12,
  lg: 16,
  xl: 24,
  /** Horizontal margin of a screen or sheet. */
  gutter: 20,
} as const;

export const RADII = { small: 12, medium: 16, card: 20, hero: 28, pill: 999 } as const;

export const SIZES = { touchTarget: 44, button: 52, chip: 38, tabBar: 70 } as const;

/** The distance between a focused field and the keyboard, which fits an error and a button. */
export const KEYBOARD_CLEARANCE = SIZES.button * 2 + SPACING.md;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 4px 12px rgba(0, 0, 0, 0.04)',
  control: '0 2px 8px rgba(0, 0, 0, 0.07)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.16)',
} as const;
