import {
  BRASS,
  CHROME,
  createGradient,
  createRange,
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
  drawPerforation,
  drawPrism,
  drawRect,
  drawSlab,
  drawSlats,
  drawTube,
  GRAPHITE,
  INK,
  LED,
  LINEN,
  moveShapes,
  parsePoints,
  SEAM,
  shadeColor,
  type Shape,
  smoothPoints,
  STEEL,
  strokePath,
  transformMarkup,
  transformShapes,
} from '../primitives';
import type { Drawing } from './drawing';

const DUST_BIN = '#9fb2c0';

export const drawVacuumCleaner: Drawing = ({ color, design }) => {
  const drawFloorHead = (x: number, z: number): Shape =>
    drawBar([x, 0, z], [28, 4.5, 10], GRAPHITE, 2, {
      front: drawRect(0, 0, 24, 1.6, color, 1),
    });
  if (design === 2) {
    return [
      drawFloorHead(0, 3),
      ...transformShapes([0, 4, 0], 'z', -16, [
        drawTube('0,1,0 0,8,0', 5, GRAPHITE),
        drawTube('0,8,0 0,56,0', 3.6, color),
        drawTube('4,82,0 19,84,0 17,64,0 4,66,0', 3.2, GRAPHITE),
        drawLathe([0, 54, 0], '2.5,0 6,2 6,4 6,18', DUST_BIN),
        drawLathe([0, 72, 0], '6.2,0 7.2,5 6,11', color),
        drawLathe([0, 83, 0], '5,0 5,5', GRAPHITE),
      ]),
    ];
  }
  return [
    drawTube('2,17,0 -12,22,0 4,58,0 -6,76,2 -20,68,6', 3.8, GRAPHITE),
    drawCushion([20, 2, 0], [42, 23, 26], color, 10),
    ...(design === 1
      ? [
          drawLathe([16, 19, 0], '9,0 9.5,14', DUST_BIN),
          drawLathe([16, 33, 0], '9.8,0 9.5,3 4,4.5', color),
        ]
      : []),
    ...moveShapes(
      [16, design === 1 ? 36 : 24, 0],
      [drawTube('-7,0,0 -6,7,0 6,7,0 7,0,0', 2.2, GRAPHITE)],
    ),
    drawBox([8, 0, 9], [6, 6, 3], GRAPHITE, 3),
    drawBox([29, 0, 13], [20, 20, 3], GRAPHITE, 10, {
      front: [drawCircle(0, 0, 7.4, CHROME), drawCircle(0, 0, 5.8, color)],
    }),
    drawFloorHead(-30, 18),
    drawTube('-30,6,16 -21,62,7', 2.8, STEEL),
    drawTube('-30,4.5,16 -29.2,11,15.2', 4, GRAPHITE),
    drawTube('-22,56,8 -21,66,7 -16,71,5', 4.4, color),
  ];
};

export const drawRobotVacuum: Drawing = ({ color, design }) => [
  design === 2
    ? drawSlab([0, 0, -21], [29, 35, 18], color, 4, {
        front: [
          drawRect(0, 8, 20, 19, DARK_GLASS, 2),
          strokePath('M-11,-9H11', SEAM, 0.25),
          drawRect(0, -4, 5, 0.6, LED, 1),
        ],
      })
    : drawSlab([-2, 0, -30], [18, 17, 8], color, 2.5, {
        front: drawGlass(0, -3.5, 12, 6, 1),
      }),
  ...transformShapes([0, 3.6, 2], 'x', 12, [
    drawLathe([0, 0, 0], '16,0 17,1.6', GRAPHITE),
    drawLathe([0, 1.6, 0], '17.5,0 17.5,5 17.4,6 16.6,6.3', color, [
      design === 0 && drawCircle(0, 0, 14.5, DARK_GLASS),
      strokePath('M-16.4,0H16.4', SEAM, 0.2),
      drawRect(0, 10.5, 6, 2.2, CHROME, 2),
    ]),
    drawDecal('front', [1.5, 4.4, 17.3], drawGlass(0, 0, 10, 2.4, 1.2)),
    ...(design === 0
      ? []
      : [
          drawLathe([0, 7.9, -3], '3.8,0 3.8,1.2', '#e3732b'),
          drawLathe([0, 9.1, -3], '4.3,0 4.3,0.9', color),
        ]),
  ]),
];

export const drawAirPurifier: Drawing = ({ color, design }) => {
  const gauge = [
    drawCircle(0, 0, 4.4, DARK_GLASS),
    strokePath('M-2.5,2.5A3.5,3.5 0 1 1 2.5,2.5', '#4fd6a0', 0.45),
    drawDigits(0, 0, 2, 12, LINEN),
  ];
  const outlet = [
    drawCircle(0, 0, 11, GRAPHITE),
    createRange(0, 350, 36).map(degrees =>
      transformMarkup(
        `rotate(${degrees})`,
        strokePath('M3,0L10.5,2', color, 0.5),
      ),
    ),
    drawCircle(0, 0, 3.4, color),
  ];
  if (design === 1) {
    return [
      ...createRange(0, 26, 18).flatMap(y => [
        drawLathe([0, y, 0], '13.4,0 13.4,0.7', shadeColor(color, -0.5)),
        drawLathe([0, y + 0.7, 0], '14,0 14,0.8', color),
      ]),
      drawLathe([0, 27.5, 0], '14,0 14,20 13.8,24 12.6,25', color, outlet),
      drawDecal('front', [3, 41, 13.6], gauge),
    ];
  }
  const width = design === 0 ? 27 : 38;
  return [
    drawSlab([0, 0, 0], [width - 3, 1.5, 23], GRAPHITE, 5),
    drawSlab([0, 1.5, 0], [width, 54, 26], color, 5, {
      top: outlet,
      front: [
        transformMarkup('translate(0 -17)', gauge),
        drawPerforation(0, 9, width - 9, 30, 1),
      ],
    }),
  ];
};

export const drawHeater: Drawing = ({ color, design }) => {
  const drawFeet = (offset: number): Shape[] =>
    [-offset, offset].map(x =>
      drawTube(`${x},1.2,-12 ${x},7,-5 ${x},7,5 ${x},1.2,13`, 2.6, GRAPHITE),
    );
  if (design === 0) {
    const glow = createGradient(
      'down',
      '#7a2410',
      '#ff7a26',
      '#fff1b8',
      '#ff7a26',
      '#7a2410',
    );
    return [
      drawSlab([0, 0, 0], [34, 3, 24], color, 10),
      drawBox([0, 3, 0], [38, 54, 13], color, 4, {
        front: [
          drawRect(0, 4, 32, 39, CHROME, 2),
          [-8, 4, 16].map(y => drawRect(0, y, 29, 11.5, glow, 1)),
          drawSlats(0, 4, 30, 37, 26, '#ffffff55'),
          [-9, 9].map(x => drawKnob(x, -21, 2.8)),
        ],
      }),
    ];
  }
  if (design === 1) {
    return [
      ...drawFeet(24),
      drawBox([0, 6, 0], [70, 42, 9], color, 2.5, {
        front: [
          drawRect(0, -13, 62, 8, createGradient('down', INK, '#a8401c'), 1),
          drawSlats(0, -13, 62, 8, 34, color),
          drawDisplay(24, 0, 11, 6, 24),
        ],
      }),
    ];
  }
  return [
    ...drawFeet(16),
    ...createRange(-21, 15, 9).map(x =>
      drawBar([x, 6, 0], [2.4, 56, 16], color, 6),
    ),
    drawBar([22, 6, 0], [9, 56, 17], color, 4, {
      front: [
        drawKnob(0, -17, 2.7),
        drawKnob(0, -8, 2.7),
        drawCircle(0, 0, 0.8, '#ff7a26'),
      ],
      side: [
        drawRect(0, -19, 9, 3, GRAPHITE, 1.5),
        drawSlats(0, 14, 10, 14, 6),
      ],
    }),
  ];
};

export const drawAirConditioner: Drawing = ({ color, design }) => [
  drawBox([6, 0, -6], [62, 42, 22], '#e2e4e6', 2, {
    front: [
      drawCircle(-9, 0, 17.5, GRAPHITE),
      createRange(0, 350, 36).map(degrees =>
        transformMarkup(
          `translate(-9) rotate(${degrees})`,
          strokePath('M4,0Q11,0 17,4', STEEL, 0.5),
        ),
      ),
      drawCircle(-9, 0, 4.4, STEEL),
      strokePath('M14,-21V21', SEAM, 0.3),
      drawRect(22, -13, 9, 3.4, '#5aa9dd', 0.6),
    ],
    side: drawSlats(0, 0, 16, 30, 9),
  }),
  drawBar([0, 50, 0], [88, 29, 20], color, 5, {
    front: [
      drawRect(0, 9.5, 78, 4.6, INK, 1.5),
      drawRect(0, 10, 77, 1.3, color, 1),
      design === 1
        ? drawGlass(0, -3, 86, 15, 1)
        : drawRect(0, 5, 88, 0.6, design === 2 ? BRASS : SEAM),
      drawDigits(31, -3, 4, 22, '#4db8ee'),
    ],
  }),
  drawBox([-32, 0, 12], [8, 24, 2.4], color, 1.6, {
    front: [
      drawDisplay(0, -7, 6, 6, 22),
      drawGrid(0, 4, 6, 12, 2, 4, (x, y) => drawCircle(x, y, 0.85, '#8a919c')),
    ],
  }),
];

export const drawIron: Drawing = ({ color, design }) => {
  const shellColor = [LINEN, color, GRAPHITE][design]!;
  const sole = smoothPoints(
    parsePoints(
      '-16,0 -9,-5.5 3,-6.5 13,-5.5 13,-5.5 13,5.5 13,5.5 3,6.5 -9,5.5 -16,0',
    ),
  );
  // Thin layers that shrink towards the heel form the tapered body.
  const drawLayer = (y: number, fill: string): Shape =>
    drawPrism(
      'top',
      [y * y * 0.055, y, 0],
      sole.map(([x, z]) => [x * (1 - y * y * 0.0048), z * (1 - y * y * 0.008)]),
      0.5,
      fill,
    );
  return [
    drawTube('13,11,0 20,14,-1 23,4,-3 19,0.4,-9 8,0.4,-12', 0.7, GRAPHITE),
    drawLayer(0.25, STEEL),
    drawLayer(0.7, STEEL),
    ...createRange(1.2, 6.5, 24).map(y =>
      drawLayer(y, y < 2.6 ? shellColor : color),
    ),
    drawLathe([1.5, 6.7, 0], '2.4,0 2.2,0.9', STEEL),
    drawTube('-7.5,7,0 -4,13.5,0 6,13.5,0 13,12.5,0 10.5,7,0', 3.3, shellColor),
    drawTube('-1,14.2,0 4,14.7,0 8,14,0', 1.1, design === 1 ? GRAPHITE : color),
    drawLathe([-4, 13.2, 0], '1.1,0 1,1.5', STEEL),
  ];
};
