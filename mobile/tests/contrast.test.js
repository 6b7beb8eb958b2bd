import { darkColors, lightColors } from '../theme/colors';

const MIN_AA_CONTRAST = 4.5;

/** The text colours on each fill. axe cannot judge text on a gradient or under a floating bar. */
const TEXT_COLORS_BY_FILL = {
  background: ['onSurface', 'onSurfaceVariant', 'primary', 'error'],
  surface: ['onSurface', 'onSurfaceVariant', 'primary', 'error', 'freeNow', 'freeLater'],
  inputFill: ['onSurface', 'onSurfaceVariant'],
  tabBar: ['onSurfaceVariant', 'primary'],
  primary: ['onPrimary'],
  primaryContainer: ['primary'],
  error: ['onError'],
  errorContainer: ['onErrorContainer'],
  warningContainer: ['onWarningContainer'],
  inverseSurface: ['inverseOnSurface'],
  badge: ['onBrand'],
  brandPurple: ['onBrand', 'onBrandSecondary'],
  brandNavy: ['onBrand', 'onBrandSecondary'],
};

/** The relative luminance of "#rrggbb", as WCAG defines it. */
function computeLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s theme has AA contrast', (_name, colors) => {
  const lowContrastPairs = Object.entries(TEXT_COLORS_BY_FILL)
    .flatMap(([fill, textColors]) => textColors.map((text) => [text, fill]))
    .filter(([text, fill]) => computeContrast(colors[text], colors[fill]) < MIN_AA_CONTRAST);

  expect(lowContrastPairs).toEqual([]);
});
