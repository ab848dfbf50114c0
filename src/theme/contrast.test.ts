import { type ColorName, tones } from './colors';
import { darkTheme, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

const PAGE_BACKGROUNDS = ['background', 'surface', 'surfaceMuted'] as const;
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'primary',
  'positive',
  'caution',
  'critical',
] as const;

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_PAIRS: ColorPair[] = [
  ...TEXT_COLORS.flatMap((foreground) =>
    PAGE_BACKGROUNDS.map((background): ColorPair => [foreground, background]),
  ),
  ...[tones.primary, tones.positive, tones.caution, tones.critical].flatMap(
    ({ foreground, background }): ColorPair[] => [
      [foreground, background],
      ['text', background],
      ['textSecondary', background],
    ],
  ),
  ['text', 'surfaceRaised'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'critical'],
  ['onInverse', 'inverse'],
  ['primaryOnInverse', 'inverse'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('computes the published ratio of %s on white', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text contrast in the %s theme', (_themeName, { colors, categoryColors }) => {
  it.each(TEXT_PAIRS)('is at least 4.5 for %s on %s', (foreground, background) => {
    const ratio = getContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each(Object.entries(categoryColors))('of the %s category', (_category, color) => {
    it.each(['surface', 'background', 'onPrimary'] as const)(
      'is at least 4.5 against %s',
      (colorName) => {
        expect(getContrastRatio(color, colors[colorName])).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      },
    );
  });
});
