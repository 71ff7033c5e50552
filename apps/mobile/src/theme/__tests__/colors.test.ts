import { colors } from '../colors';

const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accent', 'danger'];
const SURFACES = Object.keys(colors).filter((name) => /background|surface|tabBar/i.test(name));

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test('getContrastRatio gives 21 for white on black', () => {
  expect(getContrastRatio('#FFFFFF', '#000000')).toBeCloseTo(21);
});

test.each([
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
])('%s on %s reaches 4.5:1', (textColor, surface) => {
  expect(getContrastRatio(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(4.5);
});
