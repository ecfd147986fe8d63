import { DARK_COLORS, LIGHT_COLORS, TONES } from '@/lib/theme/colors';

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(a: string, b: string) {
  const luminances = [getLuminance(a), getLuminance(b)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONES),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onFence', background: 'fenceStrong' },
  ...['text', 'textMuted', 'primary', 'pass', 'check', 'fail'].flatMap((foreground) =>
    ['background', 'surface'].map((background) => ({ foreground, background })),
  ),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test('every text color has a contrast of at least 4.5', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ({ foreground, background }) => getContrast(colors[foreground], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test.each(['outline', 'fence'])('the %s color has a contrast of at least 3', (name) => {
    expect(getContrast(colors[name], colors.background)).toBeGreaterThanOrEqual(3);
  });
});
