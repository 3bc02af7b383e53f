import Color from 'color';

import { type ColorName, DARK_THEME, LIGHT_THEME, TONES } from './theme';

const getContrast = (foreground, background) =>
  Color(foreground).contrast(Color(background));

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
