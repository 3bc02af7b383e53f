import {
  createShading,
  drawCushion,
  drawDecal,
  drawGrid,
  drawLathe,
  drawRect,
  drawSlab,
  drawTube,
  drawWoodGrain,
  fillPath,
  LINEN,
  type Markup,
  mixColors,
  moveShapes,
  type Palette,
  parsePoints,
  shadeColor,
  type Shape,
  strokePath,
  transformMarkup,
  transformShapes,
  type Vector,
} from '../primitives';

/** Four tapered legs under a `width` by `depth` rectangle. */
export function drawLegs(
  [width, height, depth]: Vector,
  color: string,
  radius = 2.4,
): Shape[] {
  return parsePoints('-1,-1 1,-1 -1,1 1,1').map(([signX, signZ]) =>
    drawLathe(
      [(signX * width) / 2, 0, (signZ * depth) / 2],
      `${radius * 0.6},0 ${radius},${height}`,
      color,
    ),
  );
}

export function drawTabletop(
  y: number,
  width: number,
  depth: number,
  color: string,
  radius: number,
): Shape {
  const grainShare = radius > 10 ? 0.7 : 1;
  return drawSlab([0, y, 0], [width, 3, depth], color, radius, {
    top: drawWoodGrain(width * grainShare, depth * grainShare),
  });
}

/** The front of a door or a drawer. */
export function drawPanel(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
): Markup {
  return transformMarkup(`translate(${x} ${y})`, [
    drawRect(0, 0, width, height, shadeColor(color, -0.5)),
    drawRect(
      0,
      0,
      width - 0.8,
      height - 0.8,
      createShading('diagonal', color, 0.12, -0.06),
      0.4,
    ),
    height > width
      ? transformMarkup('rotate(90)', drawWoodGrain(height, width))
      : drawWoodGrain(width, height),
  ]);
}

/** An open compartment. */
export function drawRecess(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
): Markup {
  return [
    drawRect(x, y, width, height, createShading('down', color, -0.55, -0.32)),
    fillPath(
      `M${x - width / 2},${y - height / 2}h9v${height - 5}l-9,5`,
      shadeColor(color, -0.24),
    ),
    fillPath(
      `M${x - width / 2},${y + height / 2}l9,-5h${width - 9}v5`,
      shadeColor(color, -0.04),
    ),
  ];
}

export function drawBooks(
  left: number,
  bottom: number,
  count: number,
  palette: Palette,
): Markup {
  return Array.from({ length: count }, (_, index) => {
    const height = 20 + 3.5 * Math.sin(index * 2.2 + bottom);
    const cover = mixColors(
      palette[(index * 2 + count) % palette.length]!,
      '#b8ab98',
      0.3,
    );
    const x = left + index * 3.7;
    return [
      drawRect(
        x,
        bottom - height / 2,
        3.4,
        height,
        createShading('right', cover, 0.12, -0.12),
        0.4,
      ),
      drawRect(x, bottom - height + 4, 2.2, 0.9, '#ffffff99'),
    ];
  });
}

export function drawVase(position: Vector, palette: Palette): Shape[] {
  const sprigs = [-24, 2, 26].map(degrees =>
    transformMarkup(`rotate(${degrees})`, [
      strokePath('M0,0V-19', '#4a7355', 0.4),
      [-8, -12, -16, -19].map((y, index) =>
        fillPath(
          `M0,${y}q${index % 2 ? '4,0 4,-4q-4,0 -4,4' : '-4,0 -4,-4q4,0 4,4'}`,
          '#5c9068',
        ),
      ),
    ]),
  );
  return moveShapes(position, [
    drawLathe(
      [0, 0, 0],
      '3,0 6.5,5 4.5,11 1.6,13 2.2,16',
      mixColors(palette[2], LINEN, 0.5),
    ),
    drawTube('0,16,0 0.7,38,0', 0.4, '#4a7355'),
    drawDecal('front', [0, 16, 0], sprigs),
  ]);
}

export function drawPillow(
  position: Vector,
  size: number,
  palette: Palette,
): Shape[] {
  const color = mixColors(palette[1], LINEN, 0.45);
  const motif = drawGrid(0, 0, size * 0.66, size * 0.66, 3, 3, (x, y) =>
    strokePath(`M${x},${y - 3}l3,3 -3,3 -3,-3z`, `${palette[3]}77`, 0.7),
  );
  return transformShapes(position, 'x', -20, [
    drawCushion([0, 0, 0], [size, size, 12], color, 6, { front: motif }),
  ]);
}
