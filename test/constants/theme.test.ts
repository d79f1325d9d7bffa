import { PALETTES, TINT_OPACITY } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const ACCENT_COLORS = ['brand', 'mechanical', 'ebike', 'dock', 'stale', 'caution', 'danger'];

const parseChannels = (hex) =>
  [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255);

/** Returns the WCAG relative luminance. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** `tintOpacity` is the share of the text color that is blended into the background. */
function getContrast(textHex, backgroundHex, tintOpacity = 0) {
  const text = parseChannels(textHex);
  const background = parseChannels(backgroundHex).map(
    (value, index) => value + (text[index] - value) * tintOpacity,
  );
  const luminances = [getLuminance(text) + 0.05, getLuminance(background) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  test.each(['background', 'surface', 'surfaceMuted'])('keeps muted text legible on %s', (name) => {
    expect(getContrast(palette.textMuted, palette[name])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(ACCENT_COLORS)('keeps %s legible on its own tint', (name) => {
    for (const base of [palette.surface, palette.background]) {
      expect(getContrast(palette[name], base, TINT_OPACITY)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    }
  });

  test.each(ACCENT_COLORS)('keeps inverse text legible on %s', (name) => {
    expect(getContrast(palette.textInverse, palette[name])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
