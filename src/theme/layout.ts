export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 16,
} as const;

export const radii = { tile: 12, input: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 56,
  /** The end padding that keeps a tab screen's content clear of the tab bar's raised button. */
  tabBarClearance: 40,
} as const;
