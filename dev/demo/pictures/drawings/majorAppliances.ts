import {
  CHROME,
  createGradient,
  createRange,
  createShading,
  DARK_GLASS,
  drawBar,
  drawBox,
  drawCircle,
  drawDecal,
  drawDigits,
  drawDisplay,
  drawGlass,
  drawGrid,
  drawKnob,
  drawLathe,
  drawRect,
  drawSlab,
  drawSlats,
  drawTube,
  fillPath,
  GRAPHITE,
  INK,
  type Markup,
  parsePoints,
  SEAM,
  type Shape,
  splitLength,
  STEEL,
  strokePath,
  transformMarkup,
  transformShapes,
  type Vector,
} from '../primitives';
import type { Drawing } from './drawing';

function drawCabinet(
  [width, height, depth]: Vector,
  color: string,
  front?: Markup,
): Shape[] {
  return [
    drawBox([0, 0, 0], [width - 4, 2, depth - 4], GRAPHITE),
    drawSlab([0, 2, 0], [width, height, depth], color, 1.5, { front }),
  ];
}

function drawFridgeDoor(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  front?: Markup,
): Shape {
  return drawSlab([x, y, 34], [width, height, 6], color, 2.2, {
    front: [
      drawRect(
        0,
        0,
        width - 4,
        height,
        createGradient(
          'right',
          '#ffffff00',
          '#ffffff38',
          '#ffffff00',
          '#0000000a',
          '#00000000',
        ),
      ),
      front ?? '',
      drawRect(0, height / 2, width - 1, 1.6, GRAPHITE),
    ],
    side: drawRect(3.4, 0, 1.4, height, GRAPHITE),
  });
}

function drawFridgeBody(width: number, height: number, color: string): Shape[] {
  return drawCabinet(
    [width, height, 60],
    color,
    drawRect(0, 0, width - 1, height - 1, INK),
  );
}

function drawVerticalHandle(x: number, y: number, length: number): Shape {
  return drawBar([x, y, 39], [2.6, length, 4], shadeColor(STEEL, -0.4), 1.6, {
    front: drawRect(0, 0, 1.4, length - 3, CHROME),
  });
}

export const drawRefrigerator: Drawing = ({ color, design }) => {
  if (design === 2) {
    const dispenser = [
      drawGlass(-2, -16, 20, 38, 2),
      drawDigits(-2, -29, 4, 18),
      drawRect(-2, -10, 15, 20, createShading('down', STEEL, -0.7, -0.2), 1),
      drawRect(-2, -15, 4, 9, INK, 1),
    ];
    return [
      ...drawFridgeBody(92, 178, color),
      drawFridgeDoor(-23.3, 3, 45.4, 177, color, dispenser),
      drawFridgeDoor(23.3, 3, 45.4, 177, color),
      drawVerticalHandle(-4.5, 60, 80),
      drawVerticalHandle(4.5, 60, 80),
    ];
  }
  const [height, lowerHeight] = design === 0 ? [160, 108] : [186, 68];
  return [
    ...drawFridgeBody(64, height, color),
    drawFridgeDoor(0, 3, 64, lowerHeight, color),
    drawFridgeDoor(
      0,
      lowerHeight + 5,
      64,
      height - lowerHeight - 3,
      color,
      design === 1 && drawDisplay(0, -26, 11, 13, 4),
    ),
    drawVerticalHandle(-24, lowerHeight - 38, 35),
    drawVerticalHandle(-24, lowerHeight + 10, design === 0 ? 24 : 46),
  ];
};

export const drawFreezer: Drawing = ({ color, design, palette }) => {
  const snowflake = [0, 60, 120, 180, 240, 300].map(degrees =>
    transformMarkup(
      `rotate(${degrees})`,
      strokePath('M0,0V-8M-2.2,-7L0,-4.8 2.2,-7', '#5aa9dd', 0.9),
    ),
  );
  if (design === 2) {
    return [
      ...drawFridgeBody(60, 150, color),
      drawFridgeDoor(0, 3, 60, 149, color, [
        drawDisplay(0, -52, 16, 8, 24),
        transformMarkup('translate(0 -30)', snowflake),
      ]),
      drawVerticalHandle(-23, 70, 46),
    ];
  }
  const glassLid = [
    drawRect(0, 0, 98, 53, '#56788c', 2),
    drawGrid(0, 0, 94, 48, 6, 2, (x, y) =>
      drawRect(x, y, 13, 19, palette[Math.abs(Math.round(x + y)) % 3]!, 2),
    ),
    drawGlass(0, 0, 98, 53, 2, '#cdeeff88'),
    drawRect(0, 0, 2, 53, STEEL),
  ];
  return [
    ...drawCabinet([104, 76, 58], color, [
      snowflake,
      drawSlats(-36, 29, 20, 7, 12),
      drawRect(36, 29, 20, 8, GRAPHITE, 1.5),
      drawKnob(41, 29, 2.6),
      drawCircle(31, 29, 0.9, '#3fd07a'),
    ]),
    drawSlab([0, 78, 0], [102, 1.4, 57], GRAPHITE, 2),
    drawSlab([0, 79.4, 0], [106, 5.5, 61], color, 3, {
      top: design === 1 && glassLid,
    }),
    drawSlab([0, 79, 32], [26, 3.4, 3.5], STEEL, 1.5),
  ];
};

export const drawWashingMachine: Drawing = ({ color, design }) => [
  ...drawCabinet([60, 83, 55], color, [
    design === 2 && drawRect(0, -34.5, 56, 11, DARK_GLASS, 1),
    strokePath('M-29,-27.5H29M-29,34H29M-11,-40V-28', SEAM, 0.3),
    drawRect(-20, -31, 12, 1.4, SEAM, 1),
    drawKnob(0, -34.5, 4),
    drawDisplay(18, -34.5, 17, 7, 140),
    drawRect(22, 37.7, 8, 4.6, '#00000018', 1),
  ]),
  drawBox([0, 17, 29.5], [48, 48, 4], [STEEL, GRAPHITE, color][design]!, 24, {
    front: [
      drawCircle(
        0,
        0,
        22.6,
        [CHROME, DARK_GLASS, createShading('diagonal', '#c08a68', 0.4, -0.3)][
          design
        ]!,
      ),
      drawCircle(0, 0, 20, DARK_GLASS),
      drawCircle(
        0,
        0,
        15.5,
        createGradient('radial', '#9fb0c2', '#6a7b8f', '#46546a', '#161c28'),
      ),
      createRange(0, 345, 24).map(degrees =>
        transformMarkup(
          `rotate(${degrees})`,
          [6.5, 9, 11.5].map(x => drawCircle(x, 0, 0.38, '#10141c99')),
        ),
      ),
      drawCircle(0, 0, 3.4, createShading('diagonal', STEEL, 0, -0.5)),
      fillPath('M-14,1A14,14 0 0 1 4,-13.5A22,22 0 0 0 -14,1', '#ffffff66'),
      strokePath('M17,-5A18,18 0 0 1 17,5', STEEL, 1.3),
    ],
  }),
];

export const drawDishwasher: Drawing = ({ color, design, palette }) => {
  const width = design === 0 ? 46 : 60;
  const drawRack = (
    y: number,
    z: number,
    plateSize: number,
    plateColor: string,
  ): Shape[] => [
    ...splitLength(width - 16, 7).map(x =>
      drawBar([x, y, z - 13], [0.8, plateSize, plateSize], plateColor, 20, {
        side: [
          drawCircle(0, 0, plateSize * 0.48, plateColor),
          drawCircle(0, 0, plateSize * 0.3, '#0000001a'),
        ],
      }),
    ),
    ...[y, y + 8].map(railY =>
      drawTube(
        [
          [5 - width / 2, railY, 29],
          [5 - width / 2, railY, z],
          [width / 2 - 5, railY, z],
          [width / 2 - 5, railY, 29],
        ],
        0.8,
        STEEL,
      ),
    ),
    drawDecal('front', [0, y + 4, z], drawSlats(0, 0, width - 8, 8, 22, STEEL)),
  ];
  return [
    ...drawCabinet([width, 82, 58], color, [
      drawRect(
        0,
        2,
        width - 5,
        62,
        createShading('down', '#5b7088', -0.7, -0.1),
        1.5,
      ),
      design === 2 && drawRect(0, -35, width - 4, 9, DARK_GLASS, 1),
      drawDisplay(0, -35, 12, 5.5, 125),
      drawKnob(width / 2 - 8, -35, 2.8),
      [0, 4, 8].map(x => drawCircle(x + 6 - width / 2, -35, 1, '#8a919c')),
    ]),
    ...transformShapes([0, 9, 29], 'x', -8, [
      drawSlab([0, 0, 24], [width, 4, 48], color, 1.5, {
        top: [
          drawRect(0, 0, width - 6, 42, CHROME, 3),
          drawRect(0, 12, 16, 8, GRAPHITE, 1.5),
        ],
      }),
    ]),
    ...drawRack(18, 54, 25, '#fafafa'),
    ...drawRack(49, 46, 17, palette[1]),
  ];
};

export const drawCooker: Drawing = ({ color, design }) => [
  ...drawCabinet([60, 82, 58], color, [
    [-23, -14, 14, 23].map(x => drawKnob(x, -34.5, 2.7)),
    drawDisplay(0, -34.5, 14, 6, 180),
    drawRect(0, -1, 56, 53, DARK_GLASS, 1.5),
    drawRect(
      0,
      3,
      42,
      30,
      createGradient('radial', '#f0a548', '#a85a22', '#3d2214'),
      2.5,
    ),
    fillPath(
      'M-11,9C-11,-1 11,-1 11,9',
      createShading('down', '#d8903f', 0.35, -0.3),
    ),
    strokePath('M-20,9.5H20M-20,-4H20', '#2a180f', 0.7),
    drawGlass(0, -1, 56, 53, 1.5, 'none'),
    strokePath('M-29,27.5H29', SEAM, 0.4),
    drawRect(0, 31, 22, 1.5, SEAM, 1),
  ]),
  drawSlab([0, 64, 31.5], [48, 2, 4], STEEL, 1.5),
  drawSlab([0, 84, 0], [60.5, 1.2, 59], design === 0 ? color : INK, 1.5, {
    top: drawGrid(0, 0, 54, 52, 2, 2, (x, y) => [
      drawCircle(x, y, 10, '#9aa1ab'),
      drawCircle(
        x,
        y,
        9.3,
        design === 1 && x * y < 0
          ? createGradient('radial', '#ff8a3d', '#e0341f', '#4d1512')
          : GRAPHITE,
      ),
    ]),
  }),
  ...(design === 0
    ? parsePoints('-13.5,-13 13.5,-13 -13.5,13 13.5,13')
    : []
  ).map(([x, z]) =>
    drawLathe(
      [x, 85.2, z],
      '8.8,0 8.8,1.3',
      GRAPHITE,
      drawCircle(0, 0, 2.4, '#a8392f'),
    ),
  ),
];
