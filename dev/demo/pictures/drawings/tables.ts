import {
  BRASS,
  createGradient,
  drawBox,
  drawCircle,
  drawDecal,
  drawDigits,
  drawGrid,
  drawLathe,
  drawRect,
  drawSlab,
  drawTube,
  GRAPHITE,
  LINEN,
  type Markup,
  moveShapes,
  OAK,
  parsePoints,
  shadeColor,
  type Shape,
  STEEL,
  transformShapes,
  type Vector,
} from '../primitives';
import type { Drawing } from './drawing';
import { drawLegs, drawPanel, drawTabletop, drawVase } from './furnitureParts';
import { drawLaptop } from './screens';

export const drawCoffeeTable: Drawing = ({ color, design, palette }) => {
  const drawRoundTable = (
    diameter: number,
    height: number,
    legColor: string,
  ): Shape[] => [
    ...drawLegs(
      [diameter * 0.56, height, diameter * 0.56],
      legColor,
      design === 2 ? 1.2 : 2.4,
    ),
    drawTabletop(height, diameter, diameter, color, diameter),
  ];
  const tables = [
    drawRoundTable(80, 40, color),
    [
      ...drawLegs([96, 14, 46], color, 1.8),
      drawTabletop(13, 100, 50, color, 2),
      ...moveShapes([0, 16, 0], drawLegs([94, 24, 44], color, 2.6)),
      drawTabletop(40, 110, 58, color, 5),
    ],
    [
      ...drawRoundTable(70, 40, BRASS),
      ...moveShapes([48, 0, 24], drawRoundTable(48, 29, BRASS)),
    ],
  ];
  return [
    ...tables[design]!,
    ...drawVase([-14, 43, -4], palette),
    drawSlab([10, 43, 4], [22, 2.2, 16], palette[3], 0.3, {
      front: drawRect(0, 0, 21, 1.3, LINEN),
    }),
  ];
};

export const drawDiningTable: Drawing = ({ color, design, palette }) => {
  const tables = [
    [
      drawLathe([0, 0, 0], '30,0 29,3 8,8 6,45 10,68 20,72', color),
      drawTabletop(72, 112, 112, color, 56),
    ],
    [
      ...drawLegs([140, 68, 70], color, 3.8),
      drawBox([0, 65, 0], [146, 7, 76], shadeColor(color, -0.15)),
      drawTabletop(72, 164, 90, color, 3),
    ],
    [
      ...[-48, 48].map(x => drawLathe([x, 0, 0], '21,0 15,72', color)),
      drawTabletop(72, 200, 100, color, 50),
    ],
  ];
  return [
    ...tables[design]!,
    ...drawVase([-10, 75, -4], palette),
    drawLathe(
      [18, 75, 6],
      '5,0 11,2 13,7',
      LINEN,
      drawCircle(0, 0, 12, '#00000022'),
    ),
  ];
};

export const drawDesk: Drawing = ({ color, design, palette }) => {
  const drawColumn = (x: number): Shape[] => [
    drawSlab([x, 0, 0], [8, 3, 58], GRAPHITE, 2),
    drawBox([x, 3, 0], [7, 38, 7], GRAPHITE),
    drawBox([x, 41, 0], [5.6, 31, 5.6], STEEL),
  ];
  const drawDrawer =
    (width: number, height: number) =>
    (x: number, y: number): Markup => [
      drawPanel(x, y, width, height, color),
      drawRect(x, y - height * 0.15, 12, 1.2, BRASS, 1),
    ];
  const frames = [
    [
      ...drawLegs([110, 62, 46], color, 2.8),
      drawBox([0, 61, 0], [118, 11, 55], color, 0.5, {
        front: drawGrid(0, 0, 112, 9, 2, 1, drawDrawer(56, 9)),
      }),
    ],
    [
      drawBox([-59, 0, 0], [3, 72, 56], color),
      drawBox([-18, 36, -22], [79, 36, 2], shadeColor(color, -0.25)),
      drawBox([41, 0, 0], [40, 72, 56], color, 0.3, {
        front: drawGrid(0, -1, 37, 66, 1, 3, drawDrawer(37, 22)),
      }),
    ],
    [
      ...drawColumn(-46),
      ...drawColumn(46),
      drawBox([44, 69, 28], [12, 3, 4], GRAPHITE, 0.5, {
        front: drawDigits(0, 0, 1.5, 75),
      }),
    ],
  ];
  return [
    ...frames[design]!,
    drawTabletop(72, 126, 60, color, 2),
    ...moveShapes([-8, 75, 2], drawLaptop({ color: STEEL, design, palette })),
    ...drawVase([44, 75, -12], palette),
  ];
};

export const drawLamp: Drawing = ({ color, design }) => {
  const drawGlow = (center: Vector, radius: number): Shape =>
    drawDecal(
      'front',
      center,
      drawCircle(
        0,
        0,
        radius,
        createGradient('radial', '#ffe9a8ee', '#ffd97a55', '#ffd97a00'),
      ),
    );
  return [
    [
      drawLathe([10, 0, 0], '9,0 9,1.6 8,2.4 1,2.8', color),
      drawTube(parsePoints<Vector>('10,3,0 17,26,0 -5,45,0'), 1.3, BRASS),
      drawBox([17, 24.3, 0.5], [3.4, 3.4, 2], color, 2),
      drawGlow([-12, 30, 0], 13),
      ...transformShapes([-11, 32, 0], 'z', -24, [
        drawLathe([0, 0, 0], '10,0 9,6 3.4,10 3.2,15 2,16', color),
      ]),
    ],
    [
      drawLathe([0, 0, 0], '5,0 12,8 10,19 3,24 2.6,27', color),
      drawGlow([0, 29, 0], 19),
      drawLathe([0, 27, 0], '1.2,0 1.2,6', BRASS),
      drawLathe(
        [0, 32, 0],
        '18,0 12,22',
        '#f7e6c2',
        drawCircle(0, 0, 11.4, '#fff6d8'),
      ),
    ],
    [
      ...parsePoints('2,-24 -23,10 21,14').map(([x, z]) =>
        drawTube(`${x},1,${z} 0,108,0`, 2.8, OAK),
      ),
      drawGlow([0, 102, 0], 32),
      drawLathe(
        [0, 106, 0],
        '27,0 23,32',
        color,
        drawCircle(0, 0, 22, '#fff0c4'),
      ),
    ],
  ][design]!;
};
