import {
  CHROME,
  createGradient,
  DARK_GLASS,
  drawBox,
  drawCircle,
  drawCushion,
  drawGrid,
  drawKnob,
  drawLathe,
  drawLens,
  drawRect,
  drawScreen,
  drawSlab,
  drawSlats,
  drawTube,
  GRAPHITE,
  INK,
  SEAM,
  shadeColor,
  STEEL,
  transformMarkup,
  transformShapes,
} from '../primitives';
import type { Drawing } from './drawing';

export const drawTelevision: Drawing = ({ color, design, palette }) => {
  const stands = [
    [-44, 44].map(x =>
      drawTube(`${x},0.7,-12 ${x},8,0 ${x},8,0 ${x},0.7,13`, 1.8, color),
    ),
    [
      drawSlab([0, 0, 0], [44, 1.2, 24], color, 2),
      drawBox([0, 1.2, -3], [16, 10, 2.5], shadeColor(color, -0.2)),
    ],
    [
      drawSlab([0, 0, 0], [70, 1.2, 22], color, 11),
      drawBox([0, 1.2, -3], [44, 10, 2], shadeColor(color, -0.3)),
    ],
  ];
  return [
    ...stands[design]!,
    drawBox([0, 7, 0], [123, 71.5, 2.4], color, 0.8, {
      front: transformMarkup(
        'translate(0 -0.4)',
        drawScreen(122, 69.7, palette, design, 0.5),
      ),
    }),
  ];
};

export const drawMonitor: Drawing = ({ color, design, palette }) => {
  const width = design === 2 ? 74 : 61;
  const bases = [
    drawSlab([0, 0, -1], [25, 1, 19], color, 2),
    drawSlab([0, 0, -1], [23, 1, 23], color, 12),
    drawTube('-19,1,10 0,1,-5 0,1,-5 19,1,10', 2.2, color),
  ];
  return [
    bases[design]!,
    drawSlab([0, 1, -5], [6, 26, 3.5], color, 1.7),
    drawBox([0, 12, 0], [width, 36.5, 1.8], color, 0.6, {
      front: transformMarkup(
        'translate(0 -0.7)',
        drawScreen(width - 0.3, 34.8, palette, design + 1, 0.4),
      ),
    }),
  ];
};

export const drawLaptop: Drawing = ({ color, design, palette }) => [
  ...transformShapes([0, 1.2, -10.8], 'x', -14, [
    drawBox([0, 0, 0], [32, 21.5, 0.45], color, 0.9, {
      front: [
        drawRect(0, 0, 31.6, 21.1, INK, 0.8),
        transformMarkup(
          'translate(0 -0.4)',
          drawScreen(31.4, 19.8, palette, design, 0.6),
        ),
      ],
    }),
  ]),
  drawSlab([0, 0, 0], [32, 1.1, 22], color, 1.2, {
    top: [
      drawRect(0, -3.6, 28.6, 11.4, '#00000026', 0.5),
      drawGrid(0, -3.6, 28, 11, 14, 6, (x, y) =>
        drawRect(x, y, 1.7, 1.45, INK, 0.25),
      ),
      drawRect(-1, 1, 9.7, 1.45, INK, 0.25),
      drawRect(0, 6.6, 11.5, 6.8, '#0000001f', 0.5),
    ],
    front: drawRect(0, -0.35, 5, 0.4, SEAM, 0.2),
  }),
];

export const drawProjector: Drawing = ({ color, design }) => {
  const lensX = [8, 0, -8][design]!;
  return [
    ...[-11, 11].map(x => drawLathe([x, 0, 8], '1.5,0 1.5,1.4', GRAPHITE)),
    drawCushion([0, 1, 0], [32, 12, 24], color, 1.6, {
      front: [
        drawRect(0, 0, 28.5, 8.8, design === 1 ? '#00000014' : DARK_GLASS, 1.5),
        drawSlats(0, 0, 26, 6, 36, '#80889466'),
      ],
      top: [
        drawRect(lensX, 6, 7, 3.6, GRAPHITE, 1),
        drawSlats(lensX, 6, 5.5, 2, 9, STEEL),
        drawKnob(0, -4, 2.4),
        [-6, 6].map(x => drawCircle(x, -4, 1, SEAM)),
      ],
    }),
    drawBox([lensX, 2.2, 13], [9.6, 9.6, 2.4], GRAPHITE, 5, {
      front: [
        drawCircle(0, 0, 4.6, CHROME),
        drawLens(0, 0, 4.3),
        drawCircle(
          0,
          0,
          2.6,
          createGradient('radial', '#ffffffee', '#7fc4ff77', '#7fc4ff00'),
        ),
      ],
    }),
  ];
};
