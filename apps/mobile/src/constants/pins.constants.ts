/** Pins keep these colours in both themes, since the artwork needs a light fill. */
export const PIN_COLORS = {
  fill: '#FFFFFF',
  text: '#000000',
  open: '#34C759',
  confirmed: '#14692E',
  warning: '#F59E0B',
  upcoming: '#C7C7CC',
  inactive: '#8E8E93',
  inactiveFill: '#E3E3E8',
  cluster: '#1C1C1E',
  position: '#007AFF',
  positionHalo: 'rgba(0, 122, 255, 0.18)',
} as const;

export const PIN_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.28)';

export const PIN_SIZES = { small: 32, large: 42, selected: 54 } as const;

/** Space around a pin for its shadow, which Android would clip at the marker's edge. */
export const PIN_MARGIN = 6;
