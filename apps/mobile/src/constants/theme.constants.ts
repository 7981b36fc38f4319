import type { Theme } from '../types/theme.types';

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: {
    background: '#FFFFFF',
    surface: '#F5F5F5',
    card: '#FFFFFF',
    inset: '#F5F5F5',
    text: '#000000',
    secondaryText: '#666666',
    divider: 'rgba(0, 0, 0, 0.08)',
    border: 'rgba(0, 0, 0, 0.16)',
    primary: '#0066D6',
    onPrimary: '#FFFFFF',
    primaryTint: '#E5EEFB',
    error: '#B3261E',
    errorTint: '#FCE8E6',
    heart: '#FF3B30',
    selectedSegment: '#FFFFFF',
    switchOn: '#34C759',
    track: '#DEDEE2',
    thumb: '#FFFFFF',
    skeleton: '#EDEDF0',
    scrim: 'rgba(0, 0, 0, 0.4)',
    toast: '#1C1C1E',
    onToast: '#FFFFFF',
    toastAction: '#7DBBFF',
  },
  tones: {
    success: { text: '#14692E', fill: '#E3F4E8' },
    warning: { text: '#8A4B00', fill: '#FFF1D6' },
    info: { text: '#1D4F91', fill: '#E5EEFB' },
    neutral: { text: '#55555C', fill: '#EDEDF0' },
    danger: { text: '#B3261E', fill: '#FCE8E6' },
  },
};

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  colors: {
    background: '#000000',
    surface: '#1C1C1E',
    card: '#1C1C1E',
    inset: '#2C2C2E',
    text: '#FFFFFF',
    secondaryText: '#ABABAB',
    divider: 'rgba(255, 255, 255, 0.12)',
    border: 'rgba(255, 255, 255, 0.22)',
    primary: '#4DA3FF',
    onPrimary: '#000000',
    primaryTint: '#12284A',
    error: '#FFB4AB',
    errorTint: '#4A1512',
    heart: '#FF453A',
    selectedSegment: '#55555C',
    switchOn: '#30D158',
    track: '#48484C',
    thumb: '#FFFFFF',
    skeleton: '#2C2C2E',
    scrim: 'rgba(0, 0, 0, 0.6)',
    toast: '#3A3A3C',
    onToast: '#FFFFFF',
    toastAction: '#9CC9FF',
  },
  tones: {
    success: { text: '#7BDB98', fill: '#12301C' },
    warning: { text: '#FFC266', fill: '#3A2600' },
    info: { text: '#9CC2FF', fill: '#12284A' },
    neutral: { text: '#C4C4CC', fill: '#303034' },
    danger: { text: '#FFB4AB', fill: '#4A1512' },
  },
};

/** Fills behind the white icon of a grouped row, the same in both themes. */
export const ACCENT_COLORS = {
  blue: '#007AFF',
  purple: '#5856D6',
  orange: '#F59E0B',
  green: '#10B981',
  red: '#FF3B30',
  grey: '#8E8E93',
} as const;

export const ON_ACCENT_COLOR = '#FFFFFF';

export const SHADOWS = {
  card: '0 8px 24px rgba(0, 0, 0, 0.1)',
  floating: '0 2px 8px rgba(0, 0, 0, 0.16)',
  sheet: '0 -4px 16px rgba(0, 0, 0, 0.12)',
} as const;
