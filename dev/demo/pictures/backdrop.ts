import {
  createGradient,
  createRange,
  createShading,
  drawCircle,
  drawGrid,
  drawRect,
  drawWallpaper,
  fillPath,
  LINEN,
  type Markup,
  mixColors,
  OAK,
  type Palette,
  strokePath,
  transformMarkup,
} from './primitives';

interface BackdropOptions {
  width: number;
  height: number;
  /** The canvas y where the wall meets the floor or the counter. */
  horizon: number;
  palette: Palette;
}

/** Stands on the origin and is about 330 units tall. */
function drawPlant(potColor: string): Markup {
  const leaves = [-44, 40, -24, 22, -6, 8].map((degrees, index) =>
    transformMarkup(
      `translate(0 -70) rotate(${degrees}) scale(${1 - Math.abs(degrees) / 130})`,
      [
        strokePath('M0,0V-130', '#3d6b4a', 4),
        fillPath(
          'M0,-105C-48,-140 -34,-215 0,-262C34,-215 48,-140 0,-105',
          createShading(
            'right',
            index % 2 ? '#4f8a5c' : '#3a7251',
            0.14,
            -0.16,
          ),
        ),
        strokePath('M0,-108V-235', '#ffffff38', 2),
      ],
    ),
  );
  return [
    drawCircle(
      10,
      0,
      70,
      createGradient('radial', '#00000055', '#00000000'),
      15,
    ),
    leaves,
    fillPath(
      'M-44,-84H44L35,-8Q0,8 -35,-8',
      createShading('right', potColor, 0, 0.25, -0.05, -0.25),
    ),
  ];
}

function drawWall({ width, horizon, palette }: BackdropOptions): Markup {
  const sunlight = drawGrid(
    width * 0.3,
    horizon * 0.36,
    width * 0.36,
    horizon * 0.56,
    2,
    2,
    (x, y) =>
      drawRect(
        x,
        y,
        width * 0.165,
        horizon * 0.255,
        createGradient('right', '#fffaf04d', '#fffaf026'),
      ),
  );
  return [
    drawRect(
      width / 2,
      horizon / 2,
      width,
      horizon + 2,
      createShading(
        'diagonal',
        mixColors(palette[2], '#e9e4da', 0.76),
        0.2,
        0,
        -0.12,
      ),
    ),
    transformMarkup('skewY(12)', sunlight),
  ];
}

/** A wooden floor, a framed print and a plant, for furniture and large appliances. */
export function drawRoom(options: BackdropOptions): Markup {
  const { width, height, horizon, palette } = options;
  const planks = createRange(-width * 0.2, width * 2.6, 24).map(
    x => `M${x},${horizon}L${x - (height - horizon) * 1.9},${height}`,
  );
  return [
    drawWall(options),
    transformMarkup(
      `translate(${Math.min(width * 0.8, 860)} ${horizon * 0.3})`,
      [
        drawRect(5, 7, 196, 146, '#0000001c', 4),
        drawRect(0, 0, 196, 146, OAK, 2),
        drawRect(0, 0, 184, 134, LINEN),
        drawWallpaper(154, 104, palette, 0),
      ],
    ),
    drawRect(
      width / 2,
      (horizon + height) / 2,
      width,
      height - horizon,
      createShading('down', '#dfc3a0', -0.12, 0.05, 0.16),
    ),
    strokePath(planks.join(''), '#6f483022', 2),
    drawRect(
      width / 2,
      horizon - 11,
      width,
      24,
      createShading('down', LINEN, 0.4, -0.08),
    ),
    transformMarkup(
      `translate(${width * 0.1} ${horizon + 36}) scale(0.95)`,
      drawPlant(LINEN),
    ),
  ];
}

/** A stone counter with a small plant, for everything that stands on furniture. */
export function drawCounter(options: BackdropOptions): Markup {
  const { width, height, horizon, palette } = options;
  return [
    drawWall(options),
    drawRect(
      width / 2,
      (horizon + height) / 2,
      width,
      height - horizon,
      createShading('down', '#ebe5db', -0.1, 0.1, 0.4),
    ),
    drawRect(
      width / 2,
      height - 20,
      width,
      40,
      createShading('down', OAK, 0.15, -0.15),
    ),
    transformMarkup(
      `translate(${width * 0.89} ${horizon + 34}) scale(0.8)`,
      drawPlant(mixColors(palette[3], LINEN, 0.35)),
    ),
  ];
}
