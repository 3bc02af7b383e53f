import {
  BRASS,
  createArc,
  createShading,
  drawBox,
  drawCircle,
  drawGrid,
  drawRect,
  INK,
  LINEN,
  type Markup,
  mixColors,
  parsePoints,
  shadeColor,
  strokePath,
  transformMarkup,
} from '../primitives';
import type { Drawing } from './drawing';

const GOLD = '#f3cd6b';
const TEAL = '#1f5c63';

/** The ulzii, or endless knot. */
function drawKnot(x: number, scale: number): Markup {
  const path =
    'M-3,-3V-6H-6V-3H5V-1H-5V1H5V3H-5M-3,-3V5H-1V-5H1V5H3V-5M3,3V6H6V3H3';
  return transformMarkup(`translate(${x}) scale(${scale}) rotate(45)`, [
    strokePath(path, '#00000055', 1.2),
    strokePath(path, GOLD, 0.7),
  ]);
}

function drawMedallion(x: number, radius: number, fill: string): Markup {
  return [
    createArc([x, 0], radius, 0, 360, 21).map(([petalX, petalY]) => [
      drawCircle(petalX, petalY, radius * 0.17, GOLD),
      drawCircle(petalX, petalY, radius * 0.11, LINEN),
    ]),
    drawCircle(x, 0, radius, GOLD),
    drawCircle(x, 0, radius * 0.93, fill),
    drawKnot(x, radius * 0.092),
  ];
}

/** A panel with the alkhan (hammer) border and cloud scrolls in its corners. */
function drawPaintedPanel(width: number, color: string): Markup {
  const borderColor = shadeColor(color, -0.45);
  const scroll =
    'M0,9C6,10 8,4 4.5,3.5C2,3.5 2,6.5 4,6.3M9,0C10,6 4,8 3.5,4.5M9,0c3,5 8,3 6,0.8M0,9c5,3 3,8 0.8,6';
  return [
    drawRect(0, 0, width, 54, borderColor, 0.5),
    drawGrid(0, 0, width - 2, 94, Math.round(width / 6.5), 2, (x, y) =>
      strokePath(`M${x - 3.2},${y + 2}h1v-4h4v2.6h-2v1.4h3.4`, GOLD, 0.6),
    ),
    drawRect(0, 0, width - 5, 40, GOLD),
    drawRect(
      0,
      0,
      width - 6.4,
      38.6,
      createShading('radial', color, 0.16, -0.06),
    ),
    parsePoints('1,1 -1,1 1,-1 -1,-1').map(signs =>
      transformMarkup(
        `scale(${signs.join()}) translate(${4.6 - width / 2} -18) scale(0.8)`,
        strokePath(scroll, GOLD, 0.9),
      ),
    ),
  ];
}

export const drawChest: Drawing = ({ color, design, palette }) => {
  const fill = mixColors(palette[3], TEAL, 0.4);
  const motifs = [
    [drawMedallion(0, 14, fill), drawKnot(-28, 0.8), drawKnot(28, 0.8)],
    [-18, 18].map(x => drawMedallion(x, 12.5, fill)),
    [
      drawMedallion(-26, 7.5, fill),
      drawMedallion(0, 13, fill),
      drawMedallion(26, 7.5, fill),
    ],
  ];
  return [
    ...parsePoints('43,-18 -43,18 43,18').map(([x, z]) =>
      drawBox([x, 0, z], [9, 6, 8], shadeColor(color, -0.45), 1),
    ),
    drawBox([0, 5, 0], [99, 3.5, 47], shadeColor(color, -0.2), 1),
    drawBox([0, 8.5, 0], [96, 59, 44], color, 0.5, {
      front: [drawPaintedPanel(90, color), motifs[design]!],
      side: [
        drawPaintedPanel(38, color),
        drawKnot(0, 0.9),
        drawRect(0, 0, 44, 59, '#00000030'),
      ],
    }),
    drawBox([0, 67.5, 0], [99, 4, 47], color, 1, {
      top: strokePath('M-44,-18H44V18H-44z', GOLD, 0.9),
      front: [
        drawRect(0, 2, 4, 8, createShading('diagonal', BRASS, 0.4, -0.2), 2),
        drawCircle(0, 3.6, 0.8, INK),
      ],
    }),
  ];
};
