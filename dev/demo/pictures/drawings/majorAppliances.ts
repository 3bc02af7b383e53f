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

export function drawCabinet(
  [width, height, depth]: Vector,
  color: string,
  front?: Markup,
): Shape[] {
  return [
    drawBox([0, 0, 0], [width - 4, 2, depth - 4], GRAPHITE),
    drawSlab([0, 2, 0], [width, height, depth], color, 1.5, { front }),
  ];
}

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
