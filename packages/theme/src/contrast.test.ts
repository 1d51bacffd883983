import { palettes, subjectColors } from './index';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('%s palette', (_name, colors) => {
  test.each([
    ['muted', 'page'],
    ['muted', 'well'],
    ['muted', 'brandTint'],
    ['brand', 'page'],
    ['brand', 'brandTint'],
    ['onBrand', 'brand'],
    ['success', 'successTint'],
    ['warning', 'warningTint'],
    ['error', 'errorTint'],
    ['text', 'heatMedium'],
  ])('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(subjectColors))(
    'subject colour %s has a contrast of 3 on a card',
    (_colorName, color) => {
      expect(getContrast(color, colors.card)).toBeGreaterThanOrEqual(3);
    },
  );
});
