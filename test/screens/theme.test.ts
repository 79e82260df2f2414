import { DARK_THEME, LIGHT_THEME } from '../../src/components/theme';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const [darker, lighter] = [firstColor, secondColor].map(calculateLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_COLORS = ['onSurface', 'onSurfaceVariant', 'primary', 'warning', 'error'];
const SURFACE_COLORS = [
  'background',
  'surface',
  'surfaceVariant',
  'primaryContainer',
  'warningContainer',
  'errorContainer',
];

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('every text colour of the %s theme has a contrast of 4.5 on every surface', (_name, { colors }) => {
  const pairs = TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface]));

  expect(pairs.filter(([text, surface]) => calculateContrast(colors[text], colors[surface]) < 4.5)).toEqual(
    [],
  );
});
