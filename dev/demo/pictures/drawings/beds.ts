import {
  BRASS,
  createGradient,
  drawCircle,
  drawCushion,
  drawGrid,
  drawRect,
  drawSlab,
  drawSlats,
  LINEN,
  mixColors,
  shadeColor,
  splitLength,
  strokePath,
  transformMarkup,
  transformShapes,
  WALNUT,
} from '../primitives';
import type { Drawing } from './drawing';
import { drawLegs, drawPillow } from './furnitureParts';
import { drawTufting } from './seating';

export const drawBed: Drawing = ({ color, design, palette }) => {
  const headboards = [
    [
      drawCushion([0, 10, -102], [176, 106, 12], color, 6, {
        front: transformMarkup('translate(0 -24)', drawTufting(160, 48, 8, 3)),
      }),
    ],
    splitLength(180, 8).map(x =>
      drawCushion([x, 10, -102], [23, 116 - (x * x) / 260, 14], color, 7),
    ),
    [-44, 44].map(x => drawCushion([x, 10, -102], [88, 98, 16], color, 8)),
  ];
  return [
    ...drawLegs([152, 12, 186], WALNUT, 3.6),
    ...headboards[design]!,
    drawCushion([0, 10, 2], [170, 25, 200], color, 4),
    drawCushion([0, 32, 0], [160, 19, 190], LINEN, 7),
    ...[-39, 39].flatMap(x =>
      transformShapes([x, 51, -72], 'x', -34, [
        drawCushion([0, 0, 0], [66, 38, 15], '#f8f6f1', 7.5),
      ]),
    ),
    ...drawPillow([0, 50, -52], 34, palette),
    drawCushion([0, 33, 34], [166, 22, 128], mixColors(color, LINEN, 0.72), 8),
    drawCushion(
      [0, 30, 54],
      [170, 27, 48],
      mixColors(palette[3], '#a79d90', 0.5),
      7,
      { top: drawSlats(0, 0, 156, 36, 40, '#ffffff18') },
    ),
  ];
};

export const drawMattress: Drawing = ({ color, design }) => {
  const height = 17 + design * 5;
  const quilting = drawGrid(0, 0, 138, 184, 6, 8, (x, y) =>
    design === 0
      ? strokePath(`M${x - 11.5},${y}q5.75,-7 11.5,0t11.5,0`, '#0000001c', 1)
      : [
          strokePath(
            `M${x},${y - 11.5}l11.5,11.5 -11.5,11.5 -11.5,-11.5z`,
            '#00000014',
            0.8,
            createGradient('diagonal', '#ffffff88', '#0000000d'),
          ),
          design === 2 && drawCircle(x, y, 1.4, color),
        ],
  );
  return transformShapes([0, 24, 0], 'x', 14, [
    drawSlab([0, 0, 0], [152, 2, 200], LINEN, 12),
    drawSlab([0, 2, 0], [150, height, 198], color, 12, {
      front: [
        drawSlats(0, 0, 124, height - 5, 44, '#00000012'),
        drawRect(42, 0, 22, 9, LINEN, 1),
        drawRect(42, 0, 14, 1.6, BRASS),
      ],
      side: [-45, 45].map(x => drawRect(x, 0, 26, 4.5, LINEN, 1)),
    }),
    drawSlab([0, height + 2, 0], [152, 2, 200], shadeColor(color, -0.25), 12),
    drawSlab([0, height + 4, 0], [150, 2 + design * 2, 198], LINEN, 12, {
      top: quilting,
    }),
  ]);
};
