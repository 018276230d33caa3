import { DARK_COLORS, LIGHT_COLORS, TONES, type ColorName } from './colors';

type Pair = [foreground: ColorName, background: ColorName];

/** Relative luminance as defined by WCAG 2.2. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textMuted', 'primary', 'warning', 'danger', 'info'] as const;
const BACKGROUNDS = ['background', 'surface', 'surfaceMuted', 'tintMuted'] as const;
const TEXT_PAIRS: Pair[] = [
  ...TEXT_COLORS.flatMap((color) => BACKGROUNDS.map((background): Pair => [color, background])),
  ...Object.values(TONES).map(({ foreground, background }): Pair => [foreground, background]),
  ['text', 'tint'],
  ['primary', 'tint'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];
const CONTROL_PAIRS: Pair[] = [
  ['controlBorder', 'surface'],
  ['controlBorder', 'background'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  function findPairsBelow(minRatio: number, pairs: Pair[]) {
    return pairs.filter(
      ([first, second]) => getContrastRatio(colors[first], colors[second]) < minRatio,
    );
  }

  test('gives text a contrast of at least 4.5', () => {
    expect(findPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
  });

  test('gives control outlines a contrast of at least 3', () => {
    expect(findPairsBelow(3, CONTROL_PAIRS)).toEqual([]);
  });
});
