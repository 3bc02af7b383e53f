import { type ColorName, DARK_THEME, LIGHT_THEME, TONES } from './theme';

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['onAccent', 'accent'],
  ['onAccent', 'accentActive'],
  ['onInverse', 'inverse'],
  ['inverseAccent', 'inverse'],
  ...Object.values(TONES).flatMap(({ foreground, background }) =>
    (['page', 'card', 'fill', background] as const).flatMap(
      (surface): [ColorName, ColorName][] => [
        [foreground, surface],
        ['text', surface],
      ],
    ),
  ),
];

test.each([LIGHT_THEME, DARK_THEME])(
  'text has a contrast of 4.5:1 (isDark: $isDark)',
  ({ colors }) => {
    expect(
      TEXT_PAIRS.filter(
        ([text, surface]) => getContrast(colors[text], colors[surface]) < 4.5,
      ),
    ).toEqual([]);
  },
);
