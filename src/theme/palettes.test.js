import { THEME_NAMES } from '../domain/schemas/settings';
import { PALETTES, TONE_ROLES } from './palettes';

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map((hexColor) => calculateLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const SURFACES = ['background', 'card', 'cardInset'];
const tones = Object.values(TONE_ROLES);
const ROLE_PAIRS = [
  ['onPrimary', 'primary'],
  ...['foreground', 'foregroundTertiary', ...tones.map(({ content }) => content)].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...tones.flatMap(({ content, container }) =>
    [content, 'foreground', 'foregroundSecondary'].map((text) => [text, container]),
  ),
];

test.each(
  THEME_NAMES.flatMap((theme) => [
    [theme, 'light'],
    [theme, 'dark'],
  ]),
)('%s %s has a text contrast of at least 4.5:1', (theme, mode) => {
  const palette = PALETTES[theme][mode];
  expect(
    ROLE_PAIRS.filter(
      ([text, surface]) => calculateContrast(palette[text], palette[surface]) < 4.5,
    ),
  ).toEqual([]);
});
