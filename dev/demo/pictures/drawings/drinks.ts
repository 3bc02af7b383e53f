import {
  CHROME,
  createGradient,
  drawCircle,
  drawCushion,
  drawDecal,
  drawDigits,
  drawGlass,
  drawKnob,
  drawLathe,
  drawPrism,
  drawRect,
  drawSlab,
  drawSlats,
  drawTube,
  GLASS,
  GRAPHITE,
  LED,
  LINEN,
  mixColors,
  OAK,
  parsePoints,
  STEEL,
  strokePath,
  WALNUT,
} from '../primitives';
import type { Drawing } from './drawing';

export const drawKettle: Drawing = ({ color, design }) => {
  const profiles = [
    '8,0 8.2,1 7.4,10 6.2,19',
    '8.6,0 9.8,3 9,12 6.8,17.5 4.6,19',
    '7.4,0 7.4,19',
  ];
  const handleColor = design === 2 ? OAK : GRAPHITE;
  return [
    drawLathe([0, 0, 0], '9,0 9.2,1.4 8.4,2', GRAPHITE),
    design === 2
      ? drawTube(
          '-6,5.5,0 -12,5.5,0 -10.5,18,0 -14,20,0 -15.5,19,0',
          1.4,
          color,
        )
      : drawPrism(
          'front',
          [-6, 17, 0],
          parsePoints('-1,-3.5 2,-3.5 2,4 -4.4,4.6'),
          3,
          design === 1 ? STEEL : color,
        ),
    drawLathe([0, 2, 0], '8.1,0 8.1,1', STEEL),
    drawLathe([0, 3, 0], profiles[design]!, color),
    drawLathe(
      [0, 22, 0],
      `${[6, 4.6, 7.2][design]},0 4.6,0.9 1,1.3`,
      design === 2 ? color : STEEL,
    ),
    drawLathe([0, 23.2, 0], '0.7,0 0.7,0.8 1.6,1.2 1.4,2', handleColor),
    drawTube('6.8,20,0 14.5,21.5,0 15,11,0 12,6,0 8.8,6,0', 2.2, handleColor),
    drawDecal(
      'front',
      [1.5, 11.5, 8],
      design === 0
        ? [
            drawRect(0, 0, 2.2, 11, GRAPHITE, 1.1),
            drawRect(
              0,
              1.5,
              1.5,
              7.2,
              createGradient('down', LED, '#2f86d1'),
              0.8,
            ),
          ]
        : drawCircle(0, 5.5, 0.45, LED),
    ),
  ];
};

export const drawBlender: Drawing = ({ color, design, palette }) => [
  drawLathe([0, 0, 0], '8.4,0 8.4,1', GRAPHITE),
  design === 1
    ? drawCushion([0, 0.6, 0], [17, 14.4, 17], color, 2.5)
    : drawLathe(
        [0, 1, 0],
        design === 0 ? '9,0 9.2,3 7.6,11 6,14' : '8.4,0 8.4,12 8,14 6,14',
        color,
      ),
  drawDecal(
    'front',
    [design === 1 ? 0 : 1.5, 7, 8.5],
    [drawKnob(0, 0, 2.7), [-4.6, 4.6].map(x => drawCircle(x, 0, 0.6, STEEL))],
  ),
  drawLathe([0, 15, 0], '5.6,0 5.4,2.4', GRAPHITE),
  drawLathe(
    [0, 17.4, 0],
    '5,0 5.7,1.5 6.7,13',
    mixColors(palette[1], GLASS, 0.15),
  ),
  drawLathe([0, 30.4, 0], '6.7,0 7.3,7', `${GLASS}aa`),
  drawDecal(
    'front',
    [0, 27, 6.4],
    strokePath('M0,-7h2M0,-4h1.2M0,-1h2M0,2h1.2M0,5h2', '#ffffffcc', 0.25),
  ),
  drawTube(
    '7.6,35,0 13.5,35.5,0 12.5,24,0 6.8,22,0',
    1.7,
    design === 1 ? GRAPHITE : GLASS,
  ),
  drawLathe([0, 37.4, 0], '7.6,0 7.6,1.6', GRAPHITE),
  drawLathe([0, 39, 0], '2.6,0 2.4,1.6', color),
];

export const drawCoffeeMachine: Drawing = ({ color, design }) => {
  const width = [16, 28, 25][design]!;
  const controls = [
    [-3, 3].map(x => drawKnob(x, 0, 1.4)),
    [
      drawCircle(0, 0, 3.1, CHROME),
      drawCircle(0, 0, 2.5, LINEN),
      strokePath('M-1.7,0.5A1.8,1.8 0 1 1 1.7,0.5M0,0l1,-1', GRAPHITE, 0.22),
      [-10, -6, 6, 10].map(x => drawKnob(x, 0, 1.25)),
    ],
    [
      drawGlass(0, 0, 21, 7, 1),
      drawDigits(0, 0, 2.2, 92),
      [-8, -5, 5, 8].map(x => drawCircle(x, 0, 0.6, LINEN)),
    ],
  ];
  return [
    drawSlab([0, 0, 2], [width, 4, 30], color, 2.5, {
      top: [
        drawRect(0, 7, width - 3, 13, CHROME, 1.5),
        drawSlats(0, 7, width - 6, 10, 12, GRAPHITE),
      ],
    }),
    drawSlab([0, 4, -5], [width, 20, 16], color, 2.5, {
      front: drawRect(
        0,
        0,
        width - 4,
        20,
        createGradient('down', '#000000aa', '#00000022'),
      ),
    }),
    drawTube('3,9.5,9 6.4,9.8,9 6,6,9 2.6,6,9', 0.7, LINEN),
    drawLathe([0, 4, 9], '2,0 3.6,1.5 3.9,6.5', LINEN, [
      drawCircle(0, 0, 3.4, '#7a4522'),
      drawCircle(0, 0, 2.4, '#cf9a5c'),
    ]),
    drawTube('0,10.7,9 0,18,9', 0.35, '#7a4522'),
    drawLathe(
      [0, 16.5, 9],
      '0.8,0 1,1.5 3.8,2 3.8,3 3.8,8',
      design === 0 ? GRAPHITE : STEEL,
    ),
    ...(design === 1
      ? [
          drawTube('-2,20,12 -8,19,21', 2, WALNUT),
          drawTube('11,24,9 12,19,10 15,17,11 16,9,12', 0.8, STEEL),
        ]
      : []),
    drawSlab([0, 23.5, 0], [width, 9.5, 26], color, 2.5, {
      front: controls[design]!,
    }),
    ...(design === 0
      ? [drawTube('-5,33,-2 -5,36,11 5,36,11 5,33,-2', 1.1, STEEL)]
      : [
          drawLathe([-4, 33, -3], '4.5,0 6.2,5', '#54382a'),
          drawLathe([-4, 38, -3], '6.5,0 6.5,1', GRAPHITE),
        ]),
  ];
};
