import { applyOpacity, THEMES, TONES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'tile', 'floating'];
const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger', 'gold'];
const TINTS = ['neutralTint', 'accentTint', 'successTint', 'warningTint', 'dangerTint'];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) => NEUTRAL_BACKGROUNDS.map((background) => [foreground, background])),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ...TINTS.map((tint) => ['text', tint]),
  ['text', 'selected'],
  ['onAccentSecondary', 'accent'],
  ['onAccent', 'accentShade'],
];

// WCAG 2.2 relative luminance.
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEMES))('%s theme', (_name, { colors, avatarColors, zoneColors }) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5:1 for %s on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(avatarColors)(
    'has a contrast of 4.5:1 for initials in $foreground',
    ({ foreground, background }) => {
      expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(zoneColors)('has a contrast of 3:1 for the zone colour %s on a card', (zoneColor) => {
    expect(computeContrast(zoneColor, colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

it('defines the same colour tokens in both themes', () => {
  expect(Object.keys(THEMES.light.colors)).toEqual(Object.keys(THEMES.dark.colors));
});

it('pads the alpha channel to two digits', () => {
  expect(applyOpacity('#0B0E12', 0)).toBe('#0B0E1200');
});
