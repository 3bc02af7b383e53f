import {
  BRASS,
  CHROME,
  createArc,
  createGradient,
  createShading,
  DARK_GLASS,
  drawBar,
  drawBox,
  drawCircle,
  drawCushion,
  drawDisplay,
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
  LINEN,
  type Markup,
  parsePoints,
  type Point,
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

function drawDriver(y: number, radius: number, rimFill = CHROME): Markup {
  return [
    drawCircle(0, y, radius, rimFill),
    drawCircle(
      0,
      y,
      radius * 0.92,
      createShading('diagonal', GRAPHITE, 0.2, -0.7),
    ),
    drawCircle(
      0,
      y,
      radius * 0.76,
      createShading('diagonal', GRAPHITE, -0.9, 0.25),
    ),
    drawCircle(
      0,
      y,
      radius * 0.28,
      createShading('diagonal', GRAPHITE, 0.4, -0.8),
    ),
  ];
}

export const drawSoundbar: Drawing = ({ color, design }) => {
  const drawGrille = (width: number, height: number): Markup => [
    drawRect(0, 0, width, height, '#0000001f', 1),
    drawPerforation(0, 0, width - 1.2, height - 0.8, 0.6),
  ];
  const subwoofer = drawSlab(
    [design === 2 ? -4 : 16, 0, -22],
    [22, 38, 26],
    color,
    2.5,
    { front: [drawDriver(-5, 8), drawCircle(0, 11, 3, DARK_GLASS)] },
  );
  const drawSatellite = (x: number): Shape =>
    drawSlab([x, 0, -16], [11, 21, 11], color, 2, {
      front: drawGrille(7.6, 18),
    });
  return [
    ...[[], [subwoofer], [drawSatellite(-32), subwoofer, drawSatellite(27)]][
      design
    ]!,
    drawSlab([0, 0, 0], [80, 8, 11], color, 3, {
      front: [drawGrille(74, 6.4), drawDisplay(29, 0, 7, 3.4, 24)],
      top: drawGrid(0, -1, 12, 1, 4, 1, (x, y) =>
        drawCircle(x, y, 0.7, '#8a919c'),
      ),
    }),
    ...transformShapes([16, 0, 20], 'y', -14, [
      drawSlab([0, 0, 0], [16, 1.2, 4.4], GRAPHITE, 1.6, {
        top: [
          drawKnob(-4.5, 0, 1.5),
          drawGrid(2.5, 0, 8, 3.4, 4, 2, (x, y) =>
            drawCircle(x, y, 0.5, STEEL),
          ),
        ],
      }),
    ]),
  ];
};

export const drawSpeaker: Drawing = ({ color, design, palette }) => {
  if (design === 0) {
    return [
      drawTube('8,7,0 13,11,0 17,8,0 13,5,0 8,6,0', 0.55, palette[1]),
      drawCushion([0, 0, 0], [20, 9.5, 7], color, 2.4, {
        front: [
          drawPerforation(0, 0, 16.4, 6.2, 0.4),
          drawRect(0, 0, 3.4, 1.8, palette[1], 0.4),
          drawSlats(0, 0, 2.2, 0.8, 4, LINEN),
        ],
        top: strokePath(
          'M-4.5,0h1.4M3.1,0h1.4M3.8,-0.7v1.4M-0.4,-0.7l1,0.7 -1,0.7z',
          LINEN,
          0.3,
        ),
      }),
    ];
  }
  if (design === 1) {
    return [
      ...[-12, 12].map(x => drawLathe([x, 0, 5], '1.4,0 1.7,1.5', GRAPHITE)),
      drawBox([0, 1.2, 0], [34, 20, 16], color, 2.4, {
        front: [
          drawRect(0, 0, 31, 17, BRASS, 1.4),
          drawRect(0, 0, 30.4, 16.4, '#4b4944', 1.2),
          [-7.6, 7.6].map(x =>
            transformMarkup(`translate(${x})`, drawDriver(0, 5.8, INK)),
          ),
          drawPerforation(0, 0, 29, 15.6, 0.5, '#d8cdb477'),
        ],
        top: drawRect(0, 1, 24, 5.5, BRASS, 1),
      }),
      ...[-7, 0, 7].map(x =>
        drawLathe(
          [x, 21.2, 1],
          '1.3,0 1.2,1.6',
          GRAPHITE,
          drawCircle(0, 0, 1, BRASS),
        ),
      ),
    ];
  }
  const lightRing = createGradient(
    'diagonal',
    palette[0],
    palette[1],
    palette[2],
  );
  return [
    drawTube('-8,55,0 -8,62,0 8,62,0 8,55,0', 2, GRAPHITE),
    drawCushion([0, 0, 0], [30, 57, 27], color, 3, {
      front: [
        drawRect(0, 0, 25, 51.5, DARK_GLASS, 3),
        drawDriver(-8.5, 10, lightRing),
        drawDriver(13.5, 10, lightRing),
        [-7, 0, 7].map(x => drawKnob(x, -22, 1.7)),
      ],
    }),
  ];
};

export const drawHeadphones: Drawing = ({ color, design }) => {
  const trim = [color, STEEL, BRASS][design]!;
  const padColor = shadeColor(color, -0.14);
  const cupDepth = [8, 9.4, 7.6][design]!;
  const cupRadius = design === 2 ? 2.6 : 5;
  const drawBand = (
    radius: number,
    fromDegrees: number,
    thickness: number,
    depth: number,
    fill: string,
  ): Shape =>
    drawPrism(
      'front',
      [0, 11.5, 0],
      [
        ...createArc([0, 0], radius, fromDegrees, 180 - fromDegrees),
        ...createArc(
          [0, 0],
          radius - thickness,
          180 - fromDegrees,
          fromDegrees,
        ),
      ],
      depth,
      fill,
    );
  const drawCup = (side: number): Shape[] => {
    // Thin layers, from the ear outwards, follow the curve of the pad and of the shell.
    const drawLayer = (
      [offset, inset]: Point,
      fill: string,
      decal?: Markup,
    ): Shape =>
      drawBar(
        [side * offset, inset - 4.8, 0],
        [0.3, 9.6 - inset * 2, cupDepth - inset * 2],
        fill,
        cupRadius,
        { side: decal },
      );
    const parts = [
      drawLayer(
        [-2.6, 0.7],
        padColor,
        drawRect(
          0,
          0,
          cupDepth - 3.8,
          5.6,
          createShading('right', color, -0.75, -0.5),
          cupRadius,
        ),
      ),
      ...smoothPoints(parsePoints('-2.6,0.6 -2.3,0 -1.2,0 -0.9,0.5'), 2).map(
        layer => drawLayer(layer, padColor),
      ),
      drawLayer([-0.6, 0.1], trim),
      ...smoothPoints(parsePoints('-0.3,0.1 0.2,0.1 0.8,0.4 1.1,1.1'), 2).map(
        layer => drawLayer(layer, color),
      ),
    ];
    return transformShapes(
      [side * 5.8, 5.8, 0],
      'z',
      -side * 10,
      side < 0 ? parts.toReversed() : parts,
    );
  };
  const drawArm = (side: number): Shape =>
    drawTube(
      `${side * 7.7},12.5,0 ${side * 7.9},9.5,0 ${side * 7.4},6,0`,
      0.9,
      trim,
    );
  return [
    drawArm(-1),
    ...drawCup(-1),
    drawBand(7.5, 32, 0.9, 2.6, shadeColor(color, -0.14)),
    ...drawCup(1),
    drawArm(1),
    drawBand(8.1, 0, 0.7, 3, color),
  ];
};

export const drawEarbuds: Drawing = ({ color, design }) => {
  const drawBud = (side: number): Shape[] =>
    transformShapes([side * 1.75, 6.9, 0], 'z', side * 14, [
      drawCushion(
        [-side * 0.85, -0.65, 0],
        [1.1, 1.1, 1.1],
        shadeColor(color, -0.2),
        0.5,
      ),
      drawCushion([0, -0.85, 0], [1.8, 1.7, 1.6], color, 0.76),
      drawCushion(
        [side * 0.2, design === 1 ? -0.7 : -2.5, 0.7],
        design === 1 ? [1.3, 1.3, 0.7] : [0.72, 3.1, 0.66],
        color,
        0.33,
        {
          front: drawRect(0, design === 1 ? 0 : -0.85, 0.2, 0.55, GRAPHITE, 1),
        },
      ),
    ]);
  const width = [6.2, 5.2, 6.6][design]!;
  return [
    drawCushion([0, 0, 0], [width, 3.9, 2.6], color, 1.25, {
      front: [
        strokePath(
          `M${0.62 - width / 2},-0.95q0.2,0.3 0.7,0.3H${width / 2 - 0.8}q0.6,0 0.75,-0.15`,
          design === 2 ? BRASS : SEAM,
          0.06,
        ),
        drawRect(0.1, -0.65, 1.6, 0.4, '#0000001a', 1),
        drawCircle(0.1, 0.4, 0.09, '#4fd67f'),
      ],
    }),
    ...drawBud(-1),
    ...drawBud(1),
  ];
};
