import { COLORS } from '../tokens';

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorA, colorB) {
  const luminances = [getLuminance(colorA), getLuminance(colorB)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s theme', (_scheme, colors) => {
  const grounds = ['background', 'surface', 'surfaceRaised', 'surfaceInset'];
  const texts = ['textPrimary', 'textSecondary', 'accentText', 'error', 'success'];
  const pairs = [
    ...texts.flatMap((text) => grounds.map((ground) => [text, ground])),
    ['accentText', 'accentTint'],
    ['onAccent', 'accent'],
    ['onPalette', 'error'],
  ];

  test.each(pairs)('%s on %s has a contrast of at least 4.5', (text, ground) => {
    expect(getContrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(colors.palette)('text on %s has a contrast of at least 4.5', (ground) => {
    expect(getContrast(colors.onPalette, ground)).toBeGreaterThanOrEqual(4.5);
  });
});
