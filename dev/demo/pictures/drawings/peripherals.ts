import {
  BRASS,
  createArc,
  createGradient,
  createRange,
  createShading,
  drawBar,
  drawBox,
  drawCircle,
  drawDigits,
  drawDisplay,
  drawGlass,
  drawGrid,
  drawLathe,
  drawRect,
  drawSlab,
  drawSlats,
  drawTube,
  drawWallpaper,
  fillPath,
  GRAPHITE,
  INK,
  LINEN,
  type Markup,
  SEAM,
  shadeColor,
  type Shape,
  splitLength,
  STEEL,
  strokePath,
  transformShapes,
  type Vector,
  WALNUT,
} from '../primitives';
import type { Drawing } from './drawing';

export const drawPrinter: Drawing = ({ color, design, palette }) => {
  const height = [16, 22, 27][design]!;
  const inkTanks = ['#22b5e0', '#e0428f', '#f2cb30', INK].map((ink, index) =>
    drawRect(13.4 + index * 1.6, 3, 1, 5, ink, 0.4),
  );
  return [
    ...transformShapes(
      [0, height - 2, -13],
      'x',
      -18,
      design === 0
        ? [
            drawBox([0, 0, -0.5], [25, 11, 0.6], GRAPHITE, 1),
            drawBox([0, 0, 0], [21, 16, 0.3], '#fafafa'),
          ]
        : [],
    ),
    drawSlab([0, 0, 0], [42, height, 32], color, 2.5, {
      front: [
        drawRect(0, height / 2 - 5.5, 24, 6, INK, 0.8),
        drawDisplay(-13, 3.2 - height / 2, 8, 3.4, 1),
        [-6, -3, 0].map(x => drawCircle(x, 3.2 - height / 2, 0.8, '#8a919c')),
        design === 0 && inkTanks,
      ],
      top: [
        drawRect(0, 0, 27, 22, createShading('down', color, -0.6, -0.1), 1.5),
        drawRect(0, 2, 21, 17, '#fafafa'),
      ],
    }),
    ...(design === 1
      ? []
      : [
          drawSlab([0, height, 1.5], [41, 0.5, 28], INK, 2.5),
          drawSlab(
            [0, height + 0.5, 1.5],
            [42, design === 2 ? 5 : 1.4, 29],
            color,
            2.5,
          ),
        ]),
    drawSlab([0, 2.8, 22], [23, 0.7, 12], GRAPHITE, 1),
    drawSlab([0, 4, 24], [20, 0.15, 16], '#fafafa', 0.1, {
      top: drawWallpaper(18, 14, palette, 0),
    }),
  ];
};

export const drawRouter: Drawing = ({ color, design }) => [
  ...createRange(-10, 10, [2, 4, 6][design]!).flatMap(x =>
    transformShapes([x, 2, -8], 'z', -x * 1.3, [
      drawLathe([0, 0, 0], '0.5,0 0.5,3', GRAPHITE),
      drawBox([0, 2.6, 0], [1.4, 14, 0.6], color, 0.7),
    ]),
  ),
  drawSlab([0, 0, 0], [24, 0.8, 14], GRAPHITE, 3),
  drawSlab([0, 0.8, 0], [26, 2.8, 16], color, 3, {
    top: [
      drawSlats(0, -1.5, 21, 8, 26, '#00000030'),
      drawRect(0, 5.2, 21, 0.6, BRASS, 1),
    ],
    front: drawGrid(0, 0, 11, 1, 6, 1, (x, y) =>
      drawCircle(x, y, 0.26, '#3fd07a'),
    ),
  }),
];

export const drawKeyboard: Drawing = ({ color, design, palette }) => {
  const createKeys = (count: number): number[] => Array<number>(count).fill(1);
  const rows = [
    [...createKeys(13), 2],
    [1.5, ...createKeys(12), 1.5],
    [1.75, ...createKeys(11), 2.25],
    [2.25, ...createKeys(10), 2.75],
    [1.25, 1.25, 1.25, 6.25, 1.25, 1.25, 1.25, 1.25],
  ];
  const keys = rows.flatMap((widths, rowIndex) =>
    widths.map((width, index) => {
      const offset = widths
        .slice(0, index)
        .reduce((sum, value) => sum + value, 0);
      const isAccent =
        (rowIndex === 0 && index === 0) || (rowIndex === 2 && width > 2);
      const plainColor =
        width === 1
          ? [color, LINEN, GRAPHITE][design]!
          : shadeColor(color, -0.14);
      return drawSlab(
        [(offset + width / 2 - 7.5) * 1.9, 1.5, (rowIndex - 2) * 1.9],
        [width * 1.9 - 0.3, 0.7, 1.6],
        isAccent ? palette[2] : plainColor,
        0.3,
        { top: drawRect(0, -0.1, 0.45, 0.3, '#8a919c99', 0.1) },
      );
    }),
  );
  return transformShapes([0, 3.2, 0], 'x', 34, [
    drawSlab([0, 0, 0], [30, 1.5, 11], color, 0.8, {
      top: drawRect(
        0,
        0,
        28.7,
        9.7,
        design === 2 ? createGradient('right', ...palette.slice(0, 4)) : INK,
        0.4,
      ),
    }),
    ...keys,
  ]);
};

function drawUsbPort(x: number, y: number, tongueColor: string): Markup {
  return [
    drawRect(x, y, 1.3, 0.55, STEEL, 1),
    drawRect(x, y, 1.16, 0.42, INK, 1),
    drawRect(x, y, 0.75, 0.12, tongueColor, 1),
  ];
}

export const drawCharger: Drawing = ({ color, design, palette }) => {
  const height = 3.6 + design * 0.9;
  return [
    ...[-0.8, 0.8].map(y =>
      drawTube(`-5.6,${height / 2 + y},0 -3,${height / 2 + y},0`, 0.42, STEEL),
    ),
    drawBar([-2.8, height / 2 - 1.45, 0], [2, 2.9, 1.4], color, 0.7),
    drawBox([0, 0, 0], [3.8, height, 3.4], color, 0.7, {
      front: [
        drawRect(
          0,
          0,
          3.3,
          height - 0.5,
          createShading('diagonal', color, -0.05, -0.3),
          0.5,
        ),
        splitLength(height - 1.4, design + 1).map(y =>
          drawUsbPort(0, y, palette[1]),
        ),
      ],
      side: fillPath(
        'M0.25,-1l-0.8,1.15h0.5l-0.2,0.85 0.8,-1.15h-0.5',
        '#ffffff66',
      ),
    }),
  ];
};

export const drawPowerBank: Drawing = ({ color, design, palette }) => {
  const faces = [
    [
      drawSlats(0, 1.4, 5.4, 8, 14, '#0000001c'),
      drawGrid(0, -4.6, 2.6, 1, 4, 1, (x, y) =>
        drawCircle(x, y, 0.16, '#3fd07a'),
      ),
    ],
    [
      drawDisplay(0, -4.2, 5.4, 3, 100),
      fillPath('M0.4,-0.2l-1.5,2.3h1l-0.4,1.8 1.6,-2.4h-1', SEAM),
    ],
    [
      drawGlass(0, -2.2, 5.4, 7, 0.6),
      strokePath('M0,-4.2A2,2 0 1 1 -1.7,-3.2', palette[1], 0.3),
      drawDigits(0, -2.2, 1.2, 86, LINEN),
    ],
  ];
  return [
    drawSlab([0, 0, 0], [7.2, 13, 1.7 + design * 0.8], color, 0.8, {
      front: faces[design]!,
      top: [-1.8, 0, 1.8].map(x => drawUsbPort(x, 0, palette[1])),
    }),
    drawSlab([1.8, 13, 0], [1.2, 1.6, 0.6], STEEL, 0.3),
    drawTube(
      '1.8,14.7,0 1.8,18,0 8,17,0 7,3,0 10,0.3,2 8,0.3,5 5,0.3,5',
      0.38,
      GRAPHITE,
    ),
    drawBar([2.8, 0.15, 5], [1, 0.3, 0.85], STEEL, 0.2),
    drawBar([4.2, 0, 5], [1.9, 0.6, 1.2], STEEL, 0.3),
  ];
};

export const drawHdmiCable: Drawing = ({ color, design }) => {
  const shellColor = [color, STEEL, GRAPHITE][design]!;
  const drawPlug = (x: number, y: number): Shape[] => [
    drawTube(
      `${Math.sign(x) * 5.5},6,-2 ${Math.sign(x) * 5.5},0,-1 ${x},-0.5,2 ${x},${y},2`,
      0.7,
      color,
    ),
    drawLathe([x, y - 1, 2], '0.42,0 0.6,1.4', GRAPHITE),
    drawSlab([x, y + 0.2, 2], [2.6, 3.8, 1.2], shellColor, 0.45, {
      front: [
        drawSlats(0, 0.7, 1.5, 1.2, 4),
        drawRect(0, -1.2, 1.8, 0.14, BRASS),
      ],
    }),
    drawSlab([x, y + 4, 2], [1.9, 1.5, 0.6], '#e0b655', 0.2, {
      front: [-0.45, 0.45].map(holeX => drawRect(holeX, 0, 0.28, 0.3, WALNUT)),
      top: drawRect(0, 0, 1.6, 0.34, INK, 0.1),
    }),
  ];
  return [
    ...createRange(-4, -2, design + 2).map(z =>
      drawTube(
        createArc([0, 6], 5.5, 0, 360, 80).map((point): Vector => [
          ...point,
          z,
        ]),
        0.7,
        color,
      ),
    ),
    drawBox([0, 10.9, -3], [1.2, 1.2, 3], GRAPHITE, 0.3),
    ...drawPlug(-1.2, 4),
    ...drawPlug(2.6, 3),
  ];
};
