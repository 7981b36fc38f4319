export type ColorScheme = 'light' | 'dark';

export type ThemePreference = ColorScheme | 'system';

export interface ThemeColors {
  background: string;
  /** A filled area on `background`. */
  surface: string;
  card: string;
  /** A filled area on `card`, which equals `surface` in the dark theme. */
  inset: string;
  text: string;
  secondaryText: string;
  divider: string;
  border: string;
  primary: string;
  onPrimary: string;
  primaryTint: string;
  error: string;
  errorTint: string;
  heart: string;
  selectedSegment: string;
  switchOn: string;
  track: string;
  thumb: string;
  skeleton: string;
  scrim: string;
  toast: string;
  onToast: string;
  toastAction: string;
}

export type ColorName = keyof ThemeColors;

export type Tone = 'success' | 'warning' | 'info' | 'neutral' | 'danger';

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  tones: Record<Tone, { text: string; fill: string }>;
}
