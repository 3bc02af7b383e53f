import {
  createArc,
  createGradient,
  createRange,
  drawBar,
  drawBox,
  drawCircle,
  drawCushion,
  drawGrid,
  drawLathe,
  drawPerforation,
  drawSlab,
  drawSlats,
  drawTube,
  GRAPHITE,
  type Markup,
  moveShapes,
  OAK,
  type Palette,
  parsePoints,
  SEAM,
  shadeColor,
  type Shape,
  splitLength,
  STEEL,
  transformShapes,
  type Vector,
  WALNUT,
} from '../primitives';
import type { Drawing } from './drawing';
import { drawLegs, drawPillow } from './furnitureParts';

interface CouchOptions {
  seatCount: number;
  armWidth: number;
  legHeight: number;
  backHeight: number;
  hasChaise?: boolean;
}

const SEAT_WIDTH = 60;

export function drawTufting(
  width: number,
  height: number,
  columnCount: number,
  rowCount: number,
): Markup {
  return drawGrid(0, 0, width, height, columnCount, rowCount, (x, y) => [
    drawCircle(x, y, 4.5, createGradient('radial', '#00000030', '#00000000')),
    drawCircle(x, y, 0.8, SEAM),
  ]);
}

function drawCouch(
  color: string,
  palette: Palette,
  { seatCount, armWidth, legHeight, backHeight, hasChaise }: CouchOptions,
): Shape[] {
  const width = seatCount * SEAT_WIDTH;
  const seatCenters = splitLength(width, seatCount);
  const drawArm = (side: number): Shape =>
    armWidth > 5
      ? drawCushion(
          [(side * (width + armWidth - 2)) / 2, 0, 0],
          [armWidth, 46, 84],
          color,
          7,
        )
      : drawTube(
          parsePoints('4,36 42,38 42,38 42,-36 42,-36 4,-36').map(
            ([y, z]): Vector => [side * (width / 2 + 2), y, z],
          ),
          armWidth,
          OAK,
        );
  const drawSeat = (x: number, index: number): Shape[] => {
    const extension = hasChaise && index === 0 ? 62 : 0;
    return [
      drawCushion(
        [x, 0, 8 + extension / 2],
        [SEAT_WIDTH + 2, 16, 66 + extension],
        shadeColor(color, -0.08),
        2.5,
      ),
      drawCushion(
        [x, 15, 10 + extension / 2],
        [SEAT_WIDTH, 16, 68 + extension],
        color,
        6,
      ),
    ];
  };
  return [
    ...drawLegs(
      [width + armWidth - 2, legHeight + 2, 70],
      armWidth > 5 ? WALNUT : OAK,
      2.8,
    ),
    ...(hasChaise
      ? moveShapes(
          [seatCenters[0]!, 0, 66],
          drawLegs([48, legHeight + 2, 60], WALNUT, 2.8),
        )
      : []),
    ...moveShapes(
      [0, legHeight, 0],
      [
        drawArm(-1),
        drawCushion(
          [0, 0, -34],
          [width + 4, backHeight + 18, 16],
          shadeColor(color, -0.08),
          6,
        ),
        ...seatCenters.flatMap(drawSeat),
        ...seatCenters.flatMap(x =>
          transformShapes([x, 29, -15], 'x', -11, [
            drawCushion([0, 0, 0], [SEAT_WIDTH, backHeight, 18], color, 8, {
              front: !hasChaise && drawTufting(44, backHeight * 0.7, 3, 2),
            }),
          ]),
        ),
        ...drawPillow([seatCenters[0]! - 4, 30, 4], 33, palette),
        ...(seatCount > 1
          ? drawPillow([seatCenters.at(-1)! + 6, 30, 4], 33, palette)
          : []),
        drawArm(1),
      ],
    ),
  ];
}

export const drawSofa: Drawing = ({ color, design, palette }) =>
  drawCouch(color, palette, {
    seatCount: design === 0 ? 2 : 3,
    armWidth: 15 + design * 4,
    legHeight: 16 - design * 4,
    backHeight: 44,
    hasChaise: design === 2,
  });

export const drawArmchair: Drawing = ({ color, design, palette }) =>
  drawCouch(color, palette, {
    seatCount: 1,
    armWidth: [18, 4.5, 12][design]!,
    legHeight: [9, 17, 18][design]!,
    backHeight: [44, 50, 64][design]!,
  });

export const drawDiningChair: Drawing = ({ color, design }) => {
  const frameColor = [OAK, GRAPHITE, WALNUT][design]!;
  const drawPosts = (count: number, diameter: number): Shape[] =>
    createRange(-18, 18, count).map(x =>
      drawTube(`${x},0,0 ${x},36,0`, diameter, frameColor),
    );
  const backs = [
    [...drawPosts(2, 3.2), drawCushion([0, 22, 2], [45, 20, 5], color, 2.5)],
    [
      drawCushion([0, 0, 0], [44, 46, 7], color, 3.5, {
        front: drawSlats(0, 0, 36, 36, 7, '#00000014'),
      }),
    ],
    [...drawPosts(6, 1.9), drawBox([0, 35, 0], [45, 8, 2.6], frameColor, 3.5)],
  ];
  return [
    ...drawLegs([36, 42, 36], frameColor, 2),
    drawSlab([0, 38, 0], [41, 4, 41], frameColor, 3),
    ...transformShapes([0, 43, -18], 'x', -8, backs[design]!),
    drawCushion([0, 41.5, 2], [45, 7, 42], color, 3.4),
  ];
};

export const drawOfficeChair: Drawing = ({ color, design }) => {
  const backHeight = [40, 52, 68][design]!;
  const drawArm = (x: number): Shape[] => [
    drawTube(`${x * 0.85},45,0 ${x},46,0 ${x},66,0`, 3, STEEL),
    drawCushion([x, 65, 2], [7, 3.5, 27], GRAPHITE, 1.7),
  ];
  const spokes = createArc([0, 0], 30, 28, 316, 5).sort(
    (left, right) => left[1] - right[1],
  );
  return [
    ...spokes.flatMap(([x, z]) => [
      drawBar([x, 0, z], [4.5, 6, 6], GRAPHITE, 3),
      drawTube(`0,14,0 ${x},7.5,${z}`, 3.8, design === 0 ? GRAPHITE : STEEL),
    ]),
    drawLathe([0, 11, 0], '3.6,0 3.2,16', GRAPHITE),
    drawLathe([0, 27, 0], '2,0 2,16', STEEL),
    ...drawArm(-28),
    ...transformShapes([0, 46, -23], 'x', -8, [
      drawBox(
        [0, 0, -3],
        [7, backHeight + (design === 1 ? 16 : 0), 2.5],
        GRAPHITE,
      ),
      drawCushion([0, 7, 0], [46, backHeight, 10], color, 5, {
        front:
          design === 2
            ? drawTufting(36, 56, 3, 4)
            : drawPerforation(0, 0, 36, backHeight - 10, 1.2, '#00000038'),
      }),
      ...(design === 1
        ? [drawCushion([0, backHeight + 10, 1], [28, 14, 8], color, 4)]
        : []),
    ]),
    drawCushion([0, 42, 3], [50, 10, 48], color, 5),
    ...drawArm(28),
  ];
};
