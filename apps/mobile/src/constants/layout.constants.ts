export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

/** Horizontal padding of a screen. */
export const GUTTER = 16;

export const RADII = {
  field: 10,
  button: 12,
  logo: 14,
  card: 20,
  full: 999,
} as const;

export const SIZES = {
  touchTarget: 44,
  field: 48,
  button: 50,
  row: 52,
  chip: 36,
  logo: 56,
} as const;

export const ICON_SIZES = { xs: 11, sm: 14, md: 16, lg: 20, xl: 22 } as const;

export const OPACITIES = { pressed: 0.6, disabled: 0.4 } as const;
