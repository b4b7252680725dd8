import { darkColors, lightColors } from '../../src/theme/colors';
import { TONES } from '../../src/theme/tones';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const SURFACES = ['background', 'surface', 'raisedSurface', 'accentTint'];
const TEXT_COLORS = [
  'text',
  'secondaryText',
  'tertiaryText',
  'accentText',
  'success',
  'warning',
  'error',
];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(color => SURFACES.map(surface => [color, surface])),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ...['successTint', 'warningTint', 'errorTint'].flatMap(tint => [
    ['text', tint],
    ['secondaryText', tint],
  ]),
  ['onDanger', 'danger'],
  ['onInverse', 'inverseSurface'],
  ['accent', 'inverseSurface'],
];

const getLuminance = hexColor => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test('black on white has the maximum contrast', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBe(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('has AA contrast for %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(SURFACES)('has a visible input border on %s', surface => {
    expect(getContrast(colors.inputBorder, colors[surface])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
