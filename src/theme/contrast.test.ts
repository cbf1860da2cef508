import {DARK_COLORS, LIGHT_COLORS, TONES, type ColorName} from './colors';
import {PRODUCT_TINT_NAMES, PRODUCT_TINTS} from './productTints';

const MIN_CONTRAST_RATIO = 4.5;

function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function calculateContrastRatio(foreground: string, background: string) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'primaryText',
  'success',
  'warning',
  'danger',
] as const;
const SURFACES = ['background', 'surface', 'surfaceRaised'] as const;
const COLOR_PAIRS: {foreground: ColorName; background: ColorName}[] = [
  ...TEXT_COLORS.flatMap(foreground => SURFACES.map(background => ({foreground, background}))),
  ...Object.values(TONES),
  {foreground: 'onPrimary', background: 'dangerFill'},
  {foreground: 'onPrimarySecondary', background: 'primary'},
  {foreground: 'onPrimarySecondary', background: 'inverse'},
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
] as const)('%s theme', (scheme, colors) => {
  test.each(COLOR_PAIRS)('$foreground on $background reaches 4.5:1', ({foreground, background}) => {
    const ratio = calculateContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(PRODUCT_TINT_NAMES)('the %s product tint reaches 4.5:1', tint => {
    const {foreground, background} = PRODUCT_TINTS[tint][scheme];

    expect(calculateContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
