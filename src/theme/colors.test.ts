import {DARK_COLORS, LIGHT_COLORS} from './colors';

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(color => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary'].flatMap(foreground =>
    ['backgroundStart', 'backgroundEnd', 'surface', 'surfaceTinted', 'track'].map(background => [
      foreground,
      background,
    ]),
  ),
  ['text', 'tabBar'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['good', 'goodBackground'],
  ['fair', 'fairBackground'],
  ['poor', 'poorBackground'],
  ['poor', 'surface'],
  ['onCalendarLow', 'calendarLevel2'],
  ['onCalendarHigh', 'calendarLevel3'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast ratio of at least 4.5',
    (foreground, background) => {
      expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
