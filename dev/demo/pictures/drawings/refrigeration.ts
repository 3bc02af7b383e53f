import {
  CHROME,
  createGradient,
  createShading,
  drawBar,
  drawCircle,
  drawDigits,
  drawDisplay,
  drawGlass,
  drawGrid,
  drawKnob,
  drawRect,
  drawSlab,
  drawSlats,
  GRAPHITE,
  INK,
  type Markup,
  shadeColor,
  type Shape,
  STEEL,
  strokePath,
  transformMarkup,
} from '../primitives';
import type { Drawing } from './drawing';
import { drawCabinet } from './majorAppliances';

function drawFridgeDoor(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  front?: Markup,
): Shape {
  return drawSlab([x, y, 34], [width, height, 6], color, 2.2, {
    front: [
      drawRect(
        0,
        0,
        width - 4,
        height,
        createGradient(
          'right',
          '#ffffff00',
          '#ffffff38',
          '#ffffff00',
          '#0000000a',
          '#00000000',
        ),
      ),
      front ?? '',
      drawRect(0, height / 2, width - 1, 1.6, GRAPHITE),
    ],
    side: drawRect(3.4, 0, 1.4, height, GRAPHITE),
  });
}

function drawFridgeBody(width: number, height: number, color: string): Shape[] {
  return drawCabinet(
    [width, height, 60],
    color,
    drawRect(0, 0, width - 1, height - 1, INK),
  );
}

function drawVerticalHandle(x: number, y: number, length: number): Shape {
  return drawBar([x, y, 39], [2.6, length, 4], shadeColor(STEEL, -0.4), 1.6, {
    front: drawRect(0, 0, 1.4, length - 3, CHROME),
  });
}

export const drawRefrigerator: Drawing = ({ color, design }) => {
  if (design === 2) {
    const dispenser = [
      drawGlass(-2, -16, 20, 38, 2),
      drawDigits(-2, -29, 4, 18),
      drawRect(-2, -10, 15, 20, createShading('down', STEEL, -0.7, -0.2), 1),
      drawRect(-2, -15, 4, 9, INK, 1),
    ];
    return [
      ...drawFridgeBody(92, 178, color),
      drawFridgeDoor(-23.3, 3, 45.4, 177, color, dispenser),
      drawFridgeDoor(23.3, 3, 45.4, 177, color),
      drawVerticalHandle(-4.5, 60, 80),
      drawVerticalHandle(4.5, 60, 80),
    ];
  }
  const [height, lowerHeight] = design === 0 ? [160, 108] : [186, 68];
  return [
    ...drawFridgeBody(64, height, color),
    drawFridgeDoor(0, 3, 64, lowerHeight, color),
    drawFridgeDoor(
      0,
      lowerHeight + 5,
      64,
      height - lowerHeight - 3,
      color,
      design === 1 && drawDisplay(0, -26, 11, 13, 4),
    ),
    drawVerticalHandle(-24, lowerHeight - 38, 35),
    drawVerticalHandle(-24, lowerHeight + 10, design === 0 ? 24 : 46),
  ];
};

export const drawFreezer: Drawing = ({ color, design, palette }) => {
  const snowflake = [0, 60, 120, 180, 240, 300].map(degrees =>
    transformMarkup(
      `rotate(${degrees})`,
      strokePath('M0,0V-8M-2.2,-7L0,-4.8 2.2,-7', '#5aa9dd', 0.9),
    ),
  );
  if (design === 2) {
    return [
      ...drawFridgeBody(60, 150, color),
      drawFridgeDoor(0, 3, 60, 149, color, [
        drawDisplay(0, -52, 16, 8, 24),
        transformMarkup('translate(0 -30)', snowflake),
      ]),
      drawVerticalHandle(-23, 70, 46),
    ];
  }
  const glassLid = [
    drawRect(0, 0, 98, 53, '#56788c', 2),
    drawGrid(0, 0, 94, 48, 6, 2, (x, y) =>
      drawRect(x, y, 13, 19, palette[Math.abs(Math.round(x + y)) % 3]!, 2),
    ),
    drawGlass(0, 0, 98, 53, 2, '#cdeeff88'),
    drawRect(0, 0, 2, 53, STEEL),
  ];
  return [
    ...drawCabinet([104, 76, 58], color, [
      snowflake,
      drawSlats(-36, 29, 20, 7, 12),
      drawRect(36, 29, 20, 8, GRAPHITE, 1.5),
      drawKnob(41, 29, 2.6),
      drawCircle(31, 29, 0.9, '#3fd07a'),
    ]),
    drawSlab([0, 78, 0], [102, 1.4, 57], GRAPHITE, 2),
    drawSlab([0, 79.4, 0], [106, 5.5, 61], color, 3, {
      top: design === 1 && glassLid,
    }),
    drawSlab([0, 79, 32], [26, 3.4, 3.5], STEEL, 1.5),
  ];
};
