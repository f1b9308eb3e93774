import { themes, TONE_TEXT_COLORS } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

function parseColor(color) {
  const [red, green, blue, alpha = 1] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** Returns the WCAG relative luminance of `color` drawn over the opaque `baseColor`. */
function computeLuminance(color, baseColor = color) {
  const { channels, alpha } = parseColor(color);
  const [red, green, blue] = parseColor(baseColor)
    .channels.map((base, index) => alpha * channels[index] + (1 - alpha) * base)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(textColor, fillColor, baseColor) {
  const luminances = [computeLuminance(textColor), computeLuminance(fillColor, baseColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(themes))(
  'the %s theme meets WCAG AA',
  (_colorScheme, { colors, tints }) => {
    test.each([
      ['text', 'background'],
      ['textMuted', 'background'],
      ['textMuted', 'surface'],
      ['onPrimary', 'primary'],
      ['onPrimary', 'dangerFill'],
      ['onAccent', 'accent'],
      ['onAccent', 'highlight'],
    ])('for %s on %s', (textToken, fillToken) => {
      expect(computeContrastRatio(colors[textToken], colors[fillToken])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    });

    test.each(Object.entries(TONE_TEXT_COLORS))('for text on the %s tint', (tone, textToken) => {
      const ratios = [colors.background, colors.surface].map((baseColor) =>
        computeContrastRatio(colors[textToken], tints[tone].backgroundColor, baseColor),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  },
);
