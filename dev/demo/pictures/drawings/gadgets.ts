import {
  BRASS,
  CHROME,
  createArc,
  createRange,
  createShading,
  DARK_GLASS,
  drawBar,
  drawBox,
  drawCircle,
  drawCushion,
  drawDecal,
  drawDigits,
  drawGrid,
  drawKnob,
  drawLathe,
  drawLens,
  drawPerforation,
  drawPrism,
  drawRect,
  drawScreen,
  drawSlab,
  drawSlats,
  drawTube,
  drawWallpaper,
  fillPath,
  GRAPHITE,
  INK,
  LINEN,
  type Markup,
  parsePoints,
  SEAM,
  shadeColor,
  STEEL,
  strokePath,
  transformMarkup,
  WALNUT,
} from '../primitives';
import type { Drawing } from './drawing';

/** On a 7.4 by 15.4 back. */
function drawPhoneCameras(color: string, design: number): Markup {
  const plate = createShading('diagonal', color, 0.22, -0.18);
  return [
    [
      drawRect(-1.4, -5.35, 3.9, 3.9, '#00000026', 1),
      drawRect(-1.45, -5.45, 3.8, 3.8, plate, 1),
      drawLens(-2.3, -6.3, 0.78),
      drawLens(-2.3, -4.6, 0.78),
      drawLens(-0.65, -5.45, 0.78),
      drawCircle(-0.6, -6.75, 0.24, LINEN),
    ],
    [
      [-6.2, -4.5, -2.8].map(y => drawLens(-2.3, y, 0.72)),
      drawCircle(-0.8, -5.4, 0.2, LINEN),
    ],
    [
      drawCircle(0, -4.4, 2.5, CHROME),
      drawCircle(0, -4.4, 2.35, DARK_GLASS),
      drawGrid(0, -4.4, 3.6, 3.6, 2, 2, (x, y) => drawLens(x, y, 0.68)),
    ],
  ][design]!;
}

export const drawSmartphone: Drawing = ({ color, design, palette }) => [
  drawBox([-3.9, 0, -1.4], [7.4, 15.4, 0.8], color, 1.15, {
    front: drawPhoneCameras(color, design),
  }),
  drawBox([3.9, 0, 1.4], [7.4, 15.4, 0.8], color, 1.15, {
    front: [
      drawScreen(7.2, 15.2, palette, design + 1, 1.05),
      drawRect(0, -6.9, design === 0 ? 1.9 : 0.42, 0.45, INK, 1),
      drawDigits(0, -4.6, 1.3, 1024, '#ffffffe6'),
      drawRect(0, 7, 2.4, 0.1, '#ffffffcc', 1),
    ],
    side: drawRect(0, -2.5, 0.25, 2, SEAM, 1),
  }),
];

export const drawPhoneCase: Drawing = ({ color, design, palette }) => {
  const drawRing = (fill: string, innerFill: string): Markup => [
    drawCircle(0, 0.6, 2.6, fill),
    drawCircle(0, 0.6, 2.25, innerFill),
    drawRect(0, 4.3, 0.4, 1.3, fill, 1),
  ];
  const lining = shadeColor(color, -0.3);
  const patterns = [
    drawGrid(0, 2.1, 6.4, 10, 4, 6, (x, y) =>
      fillPath(
        `M${x},${y - 0.6}q0,0.6 0.6,0.6q-0.6,0 -0.6,0.6q0,-0.6 -0.6,-0.6q0.6,0 0.6,-0.6`,
        palette[0],
      ),
    ),
    [
      drawRect(0, 2.1, 6, 9.6, '#00000024', 0.8),
      drawSlats(0, 2.1, 5.2, 8.2, 8, '#ffffff26'),
    ],
    drawRing('#ffffffcc', color),
  ];
  return [
    drawBox([-4, 0, -1.4], [7.7, 15.7, 1.1], color, 1.3, {
      front: [
        drawRect(0, 0, 7.1, 15.1, shadeColor(color, -0.5), 1.05),
        drawRect(0.2, 0.1, 6.7, 14.9, lining, 1),
        drawRect(1.45, -5.4, 3.4, 3.4, LINEN, 0.9),
        drawRing('#ffffff33', lining),
      ],
    }),
    drawBox([4, 0, 1.4], [7.7, 15.7, 1.1], color, 1.3, {
      front: [
        patterns[design]!,
        drawRect(-1.45, -5.45, 4.25, 4.25, lining, 1.15),
        drawPhoneCameras(STEEL, 0),
      ],
      side: drawRect(0, -2.5, 0.4, 2.4, SEAM, 1),
    }),
  ];
};

export const drawTablet: Drawing = ({ color, design, palette }) => [
  drawBox([-8, 0, -3], [17.8, 25, 0.6], color, 1.2, {
    front: [drawLens(-7, -10.6, 0.95), drawCircle(-7, -8.7, 0.3, LINEN)],
  }),
  drawBox([3, 0, 2], [25, 17.8, 0.6], color, 1.2, {
    front: [
      drawRect(0, 0, 24.7, 17.5, INK, 1.1),
      drawScreen(23.8, 16.6, palette, design, 0.8),
    ],
  }),
  drawTube('0,0.4,8 13,0.4,7', 0.8, LINEN),
  drawTube('-1,0.4,8.08 0,0.4,8', 0.35, STEEL),
];

export const drawSmartwatch: Drawing = ({ color, design, palette }) => {
  const radius = design === 0 ? 1.1 : 3;
  const width = design === 0 ? 3.9 : 4.6;
  const metal = [STEEL, GRAPHITE, BRASS][design]!;
  const faces = [
    [
      drawWallpaper(3.3, 4, palette, 1, 0.85),
      drawDigits(0, -0.8, 1, 10, LINEN),
      drawDigits(0, 0.8, 1, 28, LINEN),
    ],
    [
      [1.7, 1.32].map((ring, index) =>
        strokePath(
          `M0,${-ring}A${ring},${ring} 0 1 1 ${-ring},0`,
          palette[index + 1]!,
          0.26,
        ),
      ),
      drawDigits(0, 0, 0.8, 72, LINEN),
    ],
    [
      createRange(0, 330, 12).map(degrees =>
        transformMarkup(
          `rotate(${degrees})`,
          drawRect(0, -1.7, 0.08, 0.32, LINEN),
        ),
      ),
      strokePath('M-0.85,-0.6L0,0 1.25,-0.8', LINEN, 0.14),
      strokePath('M0.1,-0.3L-0.5,1.5', palette[1], 0.06),
    ],
  ];
  return [
    drawPrism(
      'side',
      [0, 3.7, -2.9],
      [
        ...createArc([0, 0], 3.7, -180, 180, 90),
        ...createArc([0, 0], 3.4, 180, -180, 90),
      ].map(([x, y]) => [x * 0.82, y]),
      2.3,
      color,
    ),
    drawBox([0, 1.4, 0], [width, 4.6, 1.1], metal, radius, {
      front: [
        drawRect(0, 0, width - 0.3, 4.3, DARK_GLASS, radius - 0.1),
        faces[design]!,
      ],
    }),
    drawBar([width / 2 + 0.12, 3.7, 0], [0.35, 0.7, 0.7], metal, 1),
  ];
};

export const drawCamera: Drawing = ({ color, design }) => {
  const lensLength = [4, 6.5, 2.8][design]!;
  const leather = design === 2 ? WALNUT : GRAPHITE;
  return [
    drawSlab([0, 0, 0], [13, 7.6, 4], color, 1, {
      front: [
        drawRect(0, 0.8, 11.6, 5, leather, 0.3),
        drawPerforation(0, 0.8, 11, 4.6, 0.2),
        drawCircle(5, -2.7, 0.4, '#c63a32'),
      ],
    }),
    drawLathe(
      [-4.4, 7.6, 0],
      '1,0 1,0.7',
      STEEL,
      drawCircle(0, 0, 0.5, GRAPHITE),
    ),
    drawPrism(
      'front',
      [1, 7.6, 0],
      parsePoints('-2.6,0 2.6,0 1.6,1.9 -1.6,1.9'),
      3.8,
      color,
    ),
    drawLathe([5.1, 7.6, 0], '1.05,0 1.05,0.8', GRAPHITE, drawKnob(0, 0, 0.7)),
    drawCushion([-4.9, 0, 2.3], [3.1, 6.4, 3], leather, 1.1),
    drawBox([1, 0.3, 2.25], [7, 7, 0.5], STEEL, 4),
    ...createRange(2.7, 2.5 + lensLength, Math.round(lensLength * 1.6)).map(
      (z, index) =>
        drawBox(
          [1, 0.5 - (index % 2) * 0.12, z],
          [6.6 + (index % 2) * 0.24, 6.6 + (index % 2) * 0.24, 0.8],
          GRAPHITE,
          4,
        ),
    ),
    drawDecal('front', [1, 3.8, 2.9 + lensLength], drawLens(0, 0, 3.1)),
  ];
};
