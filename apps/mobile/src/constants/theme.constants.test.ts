import { DARK_THEME, LIGHT_THEME } from './theme.constants';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_ON_FILL_PAIRS = [
  ['text', 'background'],
  ['secondaryText', 'background'],
  ['secondaryText', 'card'],
  ['secondaryText', 'inset'],
  ['primary', 'card'],
  ['primary', 'inset'],
  ['primary', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['error', 'inset'],
  ['error', 'errorTint'],
  ['text', 'selectedSegment'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([LIGHT_THEME, DARK_THEME])(
  'the $colorScheme theme',
  ({ colors, tones }) => {
    it.each(TEXT_ON_FILL_PAIRS)('has readable %s on %s', (text, fill) => {
      expect(
        calculateContrastRatio(colors[text], colors[fill]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });

    it.each(Object.entries(tones))(
      'has a readable %s tone',
      (_tone, { text, fill }) => {
        expect(calculateContrastRatio(text, fill)).toBeGreaterThanOrEqual(
          MIN_CONTRAST_RATIO,
        );
      },
    );
  },
);
