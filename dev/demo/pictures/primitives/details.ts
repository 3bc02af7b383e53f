import {
  clipMarkup,
  drawCircle,
  drawRect,
  fillPath,
  type Markup,
  strokePath,
  transformMarkup,
} from './flat';
import { splitLength } from './geometry';
import {
  createGradient,
  createShading,
  GRAPHITE,
  INK,
  mixColors,
  type Palette,
  STEEL,
} from './paint';

export const DARK_GLASS = createGradient(
  'diagonal',
  '#3b424e',
  '#171a20',
  '#0c0e12',
);
export const CHROME = createShading('diagonal', STEEL, 0.8, -0.1, 0.4, -0.4);
export const SEAM = '#00000040';
export const LED = '#7fe3ff';

export function drawGrid(
  x: number,
  y: number,
  width: number,
  height: number,
  columnCount: number,
  rowCount: number,
  drawCell: (x: number, y: number) => Markup,
): Markup {
  return splitLength(height, rowCount).map(offsetY =>
    splitLength(width, columnCount).map(offsetX =>
      drawCell(x + offsetX, y + offsetY),
    ),
  );
}

/** A grille of round holes, `spacing` apart. */
export function drawPerforation(
  x: number,
  y: number,
  width: number,
  height: number,
  spacing: number,
  color = '#00000059',
): string {
  const rows = splitLength(height, Math.round(height / spacing)).map(
    offsetY => `M${x - width / 2},${y + offsetY}h${width + 0.01}`,
  );
  return `<g stroke-dasharray="0.01 ${spacing - 0.01}">${strokePath(rows.join(''), color, spacing / 2)}</g>`;
}

export function drawSlats(
  x: number,
  y: number,
  width: number,
  height: number,
  count: number,
  color = SEAM,
): string {
  return strokePath(
    splitLength(width, count)
      .map(offsetX => `M${x + offsetX},${y - height / 2}v${height}`)
      .join(''),
    color,
    (width / count) * 0.35,
  );
}

export function drawKnob(x: number, y: number, radius: number): Markup {
  return [
    drawCircle(x + radius * 0.12, y + radius * 0.16, radius * 1.08, SEAM),
    drawCircle(x, y, radius, CHROME),
    drawCircle(x, y, radius * 0.76, createShading('down', STEEL, -0.15, 0.5)),
    drawRect(
      x,
      y - radius * 0.45,
      radius * 0.14,
      radius * 0.5,
      GRAPHITE,
      radius,
    ),
  ];
}

export function drawLens(x: number, y: number, radius: number): Markup {
  return [
    drawCircle(x, y, radius, createShading('diagonal', '#6b727d', 0.5, -0.5)),
    drawCircle(x, y, radius * 0.9, INK),
    drawCircle(
      x,
      y,
      radius * 0.62,
      createGradient('radial', '#05060a', '#0c1030', '#2d3f8f', '#12303c'),
    ),
    drawCircle(
      x - radius * 0.22,
      y - radius * 0.24,
      radius * 0.14,
      '#ffffffaa',
    ),
    drawCircle(x + radius * 0.22, y + radius * 0.24, radius * 0.1, '#b78cff77'),
  ];
}

function drawReflection(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return fillPath(
    `M${x + width * 0.02},${y - height / 2}h${width * 0.3}l${-width * 0.34},${height}h${-width * 0.3}`,
    createGradient('down', '#ffffff22', '#ffffff03'),
  );
}

export function drawGlass(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill = DARK_GLASS,
): Markup {
  return [
    drawRect(x, y, width, height, fill, radius),
    drawReflection(x, y, width, height),
  ];
}

/** Seven-segment digits in a 1 by 2 cell. Paths, because the machine may have no fonts. */
const DIGIT_PATHS = [
  'h1v2h-1z',
  'm1,0v2',
  'h1v1h-1v1h1',
  'h1v1h-1h1v1h-1',
  'v1h1v-1v2',
  'h1h-1v1h1v1h-1',
  'h1h-1v2h1v-1h-1',
  'h1v2',
  'h1v2h-1v-2v1h1',
  'm1,1h-1v-1h1v2h-1',
];

export function drawDigits(
  x: number,
  y: number,
  height: number,
  value: number,
  color = LED,
): string {
  const digits = [...String(value)].map(Number);
  const path = splitLength(digits.length * 1.55, digits.length).map(
    (offsetX, index) => `M${offsetX - 0.5},-1${DIGIT_PATHS[digits[index]!]}`,
  );
  return transformMarkup(
    `translate(${x} ${y}) scale(${height / 2})`,
    strokePath(path.join(''), color, 0.24),
  );
}

export function drawDisplay(
  x: number,
  y: number,
  width: number,
  height: number,
  value: number,
): Markup {
  return [
    drawRect(x, y, width, height, DARK_GLASS, height / 6),
    drawDigits(x, y, height * 0.45, value),
  ];
}

/** Mountains, steppe and a ger, in a 160 by 100 area. */
function drawLandscape([light, bright, middle, deep, dark]: Palette): Markup {
  return [
    drawRect(
      80,
      35,
      160,
      70,
      createGradient('down', deep, middle, bright, light),
    ),
    drawCircle(
      96,
      42,
      34,
      createGradient('radial', `${light}ff`, `${light}55`, `${light}00`),
    ),
    drawCircle(96, 42, 9, '#fffdf5'),
    fillPath(
      'M0,56l16,-14 9,7 21,-22 14,17 7,-4 19,19 16,-8 10,5 22,-21 26,22V100H0',
      createGradient('down', middle, bright, bright),
    ),
    fillPath(
      'M46,27l-9,9.5 6,-2 2,6 4,-6 5,2.5M134,35l-7,6.7 6,-2 3,3 5,-1.7',
      light,
    ),
    fillPath(
      'M0,62Q22,52 52,65T112,63T160,62V100H0',
      createGradient('down', mixColors(middle, deep, 0.6), middle),
    ),
    fillPath(
      'M0,80Q40,64 86,75T160,70V100H0',
      createGradient('down', deep, dark),
    ),
    fillPath(
      'M72,82v-4.5l6,-3.5h3l6,3.5V82',
      createShading('right', light, 0.5, -0.25),
    ),
    drawRect(79.5, 80.2, 2.4, 3.6, '#e3732b'),
    fillPath('M0,86Q50,98 100,89T160,88V100H0', dark),
  ];
}

function drawWaves([light, bright, middle, deep, dark]: Palette): Markup {
  return [
    drawRect(80, 50, 160, 100, createGradient('diagonal', dark, deep)),
    [deep, middle, bright, light].map((color, index) =>
      fillPath(
        `M${index * 16 - 30},100C${30 + index * 8},${index * 22 - 25} ${85 + index * 4},${62 + index * 14} 160,${index * 24 - 25}V100`,
        createGradient('diagonal', light, color, dark),
      ),
    ),
  ];
}

function drawSpheres([light, bright, middle, deep, dark]: Palette): Markup {
  const fill = createGradient('diagonal', light, bright, middle, deep, dark);
  return [
    drawRect(
      80,
      50,
      160,
      100,
      createGradient('diagonal', middle, deep, dark, dark),
    ),
    drawCircle(38, 12, 44, fill),
    drawCircle(118, 86, 60, fill),
    drawCircle(68, 68, 15, fill),
    drawCircle(128, 14, 6, fill),
  ];
}

const WALLPAPERS = [drawLandscape, drawWaves, drawSpheres];

/** A wallpaper that covers a rectangle centred on the origin. */
export function drawWallpaper(
  width: number,
  height: number,
  palette: Palette,
  wallpaperIndex: number,
  radius = 0,
): string {
  const scale = Math.max(width / 160, height / 100);
  return clipMarkup(
    drawRect(0, 0, width, height, INK, radius),
    transformMarkup(
      `scale(${scale}) translate(-80 -50)`,
      WALLPAPERS[wallpaperIndex % WALLPAPERS.length]!(palette),
    ),
  );
}

export function drawScreen(
  width: number,
  height: number,
  palette: Palette,
  wallpaperIndex: number,
  radius: number,
): Markup {
  const bezel = Math.max(width, height) * 0.022;
  return [
    drawRect(0, 0, width, height, INK, radius),
    drawWallpaper(
      width - bezel,
      height - bezel,
      palette,
      wallpaperIndex,
      Math.max(0, radius - bezel / 2),
    ),
    drawReflection(0, 0, width, height - bezel),
  ];
}

export function drawWoodGrain(width: number, height: number): string {
  const lines = splitLength(height * 0.9, Math.ceil(height / 4)).map(
    (y, index) => {
      const bend = Math.sin(index * 2.4) * 1.6;
      return `M${-width * (0.44 + bend * 0.02)},${y}q${width * 0.22},${bend} ${width * 0.44},0t${width * 0.44},0`;
    },
  );
  return strokePath(lines.join(''), '#3a20100f', 0.6);
}
