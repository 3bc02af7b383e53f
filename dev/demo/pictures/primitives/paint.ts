import Color from 'color';

export const INK = '#15171c';
export const GRAPHITE = '#2c3037';
export const STEEL = '#c3c9d1';
export const BRASS = '#cfa552';
export const OAK = '#c99a63';
export const WALNUT = '#6f4830';
export const LINEN = '#f2eee6';
export const GLASS = '#cfe2ea';

/** Secondary colours, from light to dark. */
export type Palette = [string, string, string, string, string];

export const PALETTES: Palette[] = [
  ['#ffe3b3', '#ff9f5a', '#e2564b', '#7b2f5e', '#2b1b47'],
  ['#d9f4ff', '#72cdf0', '#2f86d1', '#24499b', '#141f52'],
  ['#f3f7c9', '#a5d98b', '#3fa684', '#1e6a6b', '#12343f'],
  ['#ffe0ec', '#f59ac2', '#b05fd0', '#5a3fb0', '#211a57'],
  ['#fff1c9', '#f7c65c', '#d9883a', '#964a2d', '#40221f'],
  ['#dcfbf1', '#6fe0cf', '#27a5b8', '#33589e', '#2a1f5c'],
];

/** The result has the opacity of `from`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const mixture = Color(from).alpha(1).mix(Color(to).alpha(1), fraction);
  return mixture.hex().toLowerCase() + from.slice(7);
}

/** A positive `amount` lightens and a negative one darkens, up to ±1. */
export function shadeColor(color: string, amount: number): string {
  return mixColors(
    color,
    amount > 0 ? '#ffffff' : '#0d1018',
    Math.min(1, Math.abs(amount)),
  );
}

/** The id encodes the whole gradient, so drawings need no shared state; see `defineGradients`. */
export function createGradient(
  direction: keyof typeof GRADIENT_TAGS,
  ...colors: string[]
): string {
  return `url(#${direction}${colors.join('').replaceAll('#', '_')})`;
}

/** A gradient of shades of one colour. */
export function createShading(
  direction: keyof typeof GRADIENT_TAGS,
  color: string,
  ...amounts: number[]
): string {
  return createGradient(
    direction,
    ...amounts.map(amount => shadeColor(color, amount)),
  );
}

const GRADIENT_TAGS = {
  right: ['linearGradient', ''],
  down: ['linearGradient', 'x2="0" y2="1"'],
  diagonal: ['linearGradient', 'x2="1" y2="1"'],
  radial: ['radialGradient', ''],
};

/** Returns the definitions of the gradients that `svg` references. */
export function defineGradients(svg: string): string {
  return [...new Set(svg.match(/(?<=url\(#)[a-z]+(_[\da-f]+)+(?=\))/g))]
    .map(id => {
      const [direction, ...colors] = id.split('_');
      const [tag, attributes] =
        GRADIENT_TAGS[direction as keyof typeof GRADIENT_TAGS];
      const stops = colors.map(
        (color, index) =>
          `<stop offset="${index / (colors.length - 1)}" stop-color="#${color}"/>`,
      );
      return `<${tag} id="${id}" ${attributes}>${stops.join('')}</${tag}>`;
    })
    .join('');
}
