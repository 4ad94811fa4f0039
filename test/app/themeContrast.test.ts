import { describe, expect, test } from 'vitest';
import { flatTheme, glassTheme, toTint } from '../../src/shared/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_ROLES = ['text', 'secondary', 'accent', 'good', 'caution', 'danger'];

/** Returns red, green, blue and, if `hexColor` has it, alpha, each from 0 to 1. */
function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map(digits => parseInt(digits, 16) / 255);
}

function blendTint(hexColor, background) {
  const tint = parseColor(toTint(hexColor));
  return background.map((channel, index) => channel + (tint[index] - channel) * tint[3]);
}

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = color.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(hexColor, background) {
  const luminances = [getLuminance(parseColor(hexColor)), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['flat', flatTheme.colors],
  ['glass', glassTheme.colors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_ROLES)('%s text is legible on its own tint in a card', role => {
    const background = blendTint(colors[role], parseColor(colors.surface));
    expect(getContrast(colors[role], background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([
    ...TEXT_ROLES.map(role => [role, 'raised']),
    ['placeholder', 'surface'],
    ['text', 'selected'],
    ['onAccentFill', 'accentFill'],
    ['onBright', 'danger'],
  ])('%s text is legible on %s', (role, backgroundRole) => {
    expect(getContrast(colors[role], parseColor(colors[backgroundRole]))).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
