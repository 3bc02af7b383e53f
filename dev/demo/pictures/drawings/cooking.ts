import {
  BRASS,
  CHROME,
  createGradient,
  createRange,
  createShading,
  DARK_GLASS,
  drawBar,
  drawBox,
  drawCircle,
  drawCushion,
  drawDecal,
  drawDigits,
  drawDisplay,
  drawGlass,
  drawGrid,
  drawKnob,
  drawLathe,
  drawPrism,
  drawRect,
  drawSlab,
  drawSlats,
  drawTube,
  fillPath,
  GLASS,
  GRAPHITE,
  INK,
  LINEN,
  parsePoints,
  smoothPoints,
  STEEL,
  strokePath,
} from '../primitives';
import type { Drawing } from './drawing';

export const drawMicrowave: Drawing = ({ color, design }) => {
  const controls = [
    [drawKnob(18, -6, 3), drawKnob(18, 4, 3)],
    [
      drawDisplay(18, -9, 8, 3.6, 130),
      drawGrid(18, -1, 8, 9, 3, 4, (x, y) =>
        drawRect(x, y, 2, 1.3, '#8a919c', 0.3),
      ),
      drawKnob(18, 8, 2.5),
    ],
    [
      drawRect(18, 0, 10, 25, DARK_GLASS, 1),
      drawDigits(18, -8.5, 2, 230),
      drawGrid(18, 3, 8, 14, 2, 4, (x, y) => drawCircle(x, y, 0.5, LINEN)),
    ],
  ];
  return [
    ...[-19, 19].map(x => drawLathe([x, 0, 13], '1.6,0 1.8,1.5', GRAPHITE)),
    drawBox([0, 1.2, 0], [49, 28, 35], color, 1.6, {
      front: [
        drawRect(-5.5, 0, 35, 25, DARK_GLASS, 1),
        drawRect(
          -7,
          0,
          26,
          17,
          createGradient('radial', '#e0b06a', '#8a6238', '#3a2c20'),
          1.5,
        ),
        drawCircle(-7, 6, 9, '#ffffff44', 1.3),
        fillPath(
          'M-12.5,1h11q-0.5,5 -5.5,5t-5.5,-5',
          createShading('right', LINEN, 0, -0.3),
        ),
        drawGlass(-5.5, 0, 35, 25, 1, 'none'),
        controls[design]!,
      ],
    }),
    drawBar([9.6, 5, 18.7], [1.3, 20, 2.4], STEEL, 1),
  ];
};

export const drawRiceCooker: Drawing = ({ color, design }) => {
  const panel = [
    drawGlass(0, 0, 13, 8, 2),
    drawDigits(0, -1.3, 2.2, 35, '#ffb060'),
    [-4, 0, 4].map(x => drawCircle(x, 2.3, 0.7, STEEL)),
  ];
  if (design === 2) {
    return [
      drawCushion([0, 0, 0], [27, 18, 29], color, 4.5, { front: panel }),
      drawSlab([0, 15.5, 0], [26.6, 1.2, 28.6], BRASS, 6),
      drawCushion([0, 16.4, 0], [26, 6, 28], color, 3, {
        top: [
          drawCircle(0, -5, 3, GRAPHITE),
          drawRect(0, 8, 7, 3.4, CHROME, 1.5),
        ],
      }),
    ];
  }
  return [
    drawSlab([-14, 13, 0], [5, 1.6, 8], GRAPHITE, 2),
    drawLathe([0, 0, 0], '10.5,0 11.5,1.5', GRAPHITE),
    drawLathe(
      [0, 1.2, 0],
      design === 0 ? '12,0 13,2 13,16' : '11,0 14.4,3 14.4,12 13.2,16',
      color,
    ),
    drawLathe([0, 17.2, 0], '13.4,0 13.4,0.9', STEEL),
    drawLathe(
      [0, 18.1, 0],
      '13,0 11.5,3 6,4.6 1,4.8',
      design === 0 ? GLASS : color,
    ),
    drawTube('-4.5,22.5,0 -4.5,26.5,0 4.5,26.5,0 4.5,22.5,0', 1.5, GRAPHITE),
    drawSlab([15.4, 13, 0], [3.6, 1.6, 8], GRAPHITE, 1.6),
    drawDecal('front', [1.5, 9, 13.4], panel),
  ];
};

export const drawAirFryer: Drawing = ({ color, design }) => {
  const fries = createRange(-7, 7, 12).map((x, index) =>
    strokePath(
      `M${x},9.5l${Math.sin(index * 5) * 1.6},-4`,
      index % 2 ? '#f2c14e' : '#dc9a32',
      1,
    ),
  );
  return [
    drawCushion([0, 0, 0], [28, 33, 28], color, design === 1 ? 4 : 5.5, {
      top: [drawCircle(0, 0, 7.5, '#00000022'), drawSlats(0, 0, 10, 8, 8)],
      front: [
        design === 0
          ? [drawKnob(-4.5, -7.5, 3), drawKnob(5.5, -7.5, 3)]
          : [
              drawGlass(0.5, -7.5, 20, 9, 2.5),
              drawDigits(0.5, -8.8, 2.6, 200),
              drawGrid(0.5, -5, 16, 1, 6, 1, (x, y) =>
                drawCircle(x, y, 0.45, LINEN),
              ),
            ],
        strokePath(
          'M-11,-1H12V10q0,3.5 -3.5,3.5h-16q-3.5,0 -3.5,-3.5z',
          '#00000059',
          0.3,
          '#00000010',
        ),
        design === 2 && [
          drawRect(
            0.5,
            6,
            19,
            9,
            createGradient('radial', '#a8641f', '#2c1a10'),
            1.5,
          ),
          fries,
        ],
      ],
    }),
    drawBar([0.5, 7, 17], [3.8, 9, 6.5], color, 1.6, {
      front: drawRect(0, 0, 2, 6.4, design === 1 ? BRASS : CHROME, 0.6),
    }),
  ];
};

export const drawToaster: Drawing = ({ color, design }) => {
  const slice = smoothPoints(
    parsePoints(
      '-5.5,0 5.5,0 5.5,0 5.4,3.6 7,5 5,8 0,8.4 -5,8 -7,5 -5.4,3.6 -5.5,0',
    ),
  );
  return [
    drawSlab([0, 0, 0], [27, 2, 16], design === 1 ? STEEL : GRAPHITE, 4),
    drawCushion([0, 1, 0], [29, 18, 18], color, [2, 5, 3.4][design]!, {
      top: [
        drawRect(0, 0, 20, 11.5, CHROME, 2),
        [-2.8, 2.8].map(y => drawRect(0, y, 16, 3, INK, 1)),
      ],
      front: [
        design === 2 ? drawDisplay(0, 3, 6, 4, 4) : drawKnob(0, 3, 2.4),
        [-6.5, 6.5].map(x => drawCircle(x, 3, 0.9, CHROME)),
        design === 0 && drawSlats(0, -3.5, 23, 5, 24, '#00000014'),
      ],
      side: drawRect(0, 0, 1, 10, INK, 1),
    }),
    ...[-2.8, 2.8].flatMap(z => [
      drawPrism('front', [0, 19, z], slice, 1.4, '#b9772f'),
      drawPrism(
        'front',
        [0, 19, z + 0.7],
        slice.map(([x, y]) => [x * 0.88, y * 0.91]),
        0.01,
        '#efcb8a',
      ),
    ]),
    drawSlab([15.6, 12, 0], [3, 1.3, 4.5], STEEL, 1.2),
  ];
};
