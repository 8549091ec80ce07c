import {COLOR_SCHEMES} from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const PAGE_BACKGROUNDS = [
  'background',
  'surface',
  'groupedBackground',
  'groupedSurface',
];
const PAGE_TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'primaryText',
  'successText',
  'warningText',
  'dangerText',
];
const TONES = ['success', 'warning', 'danger', 'info', 'neutral'];

const TEXT_PAIRS = [
  ...PAGE_TEXT_COLORS.flatMap(text =>
    PAGE_BACKGROUNDS.map(background => [text, background]),
  ),
  ...TONES.flatMap(tone =>
    [`${tone}Text`, 'textPrimary', 'textSecondary'].map(text => [
      text,
      `${tone}Background`,
    ]),
  ),
  ['primaryText', 'infoBackground'],
  ['textPrimary', 'inputBackground'],
  ['textPlaceholder', 'inputBackground'],
  ['onPrimary', 'primary'],
  ['onDangerFill', 'dangerFill'],
];

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hexDigits => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives 21 for black on white', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('light and dark define the same colours', () => {
  const {light, dark} = COLOR_SCHEMES;

  expect(Object.keys(dark).sort()).toEqual(Object.keys(light).sort());
});

describe.each(Object.entries(COLOR_SCHEMES))('%s', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (text, background) => {
    expect(
      calculateContrast(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
