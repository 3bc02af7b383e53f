import {
  BRASS,
  createGradient,
  createShading,
  DARK_GLASS,
  drawBox,
  drawGlass,
  drawGrid,
  drawRect,
  drawSlats,
  drawWallpaper,
  drawWoodGrain,
  fillPath,
  LINEN,
  type Markup,
  parsePoints,
  SEAM,
  shadeColor,
  type Shape,
  splitLength,
  STEEL,
  transformMarkup,
  type Vector,
} from '../primitives';
import type { Drawing } from './drawing';
import {
  drawBooks,
  drawLegs,
  drawPanel,
  drawRecess,
  drawVase,
} from './furnitureParts';

function drawCarcass(
  [width, height, depth]: Vector,
  legHeight: number,
  color: string,
  front: Markup,
): Shape[] {
  return [
    ...drawLegs(
      [width - 12, legHeight + 1, depth - 10],
      shadeColor(color, -0.3),
    ),
    drawBox([0, legHeight, 0], [width, height, depth], color, 1, {
      front,
      top: drawWoodGrain(width, depth),
      side: transformMarkup('rotate(90)', drawWoodGrain(height, depth)),
    }),
  ];
}

function drawPull(x: number, y: number, width: number, height: number): Markup {
  return [
    drawRect(x + 0.4, y + 0.6, width, height, SEAM, 2),
    drawRect(
      x,
      y,
      width,
      height,
      createShading('diagonal', BRASS, 0.4, -0.2),
      2,
    ),
  ];
}

export const drawTvStand: Drawing = ({ color, design, palette }) => {
  const drawDoor = (x: number): Markup => [
    drawPanel(x, 0, 45, 34, design === 2 ? LINEN : color),
    design === 1 && drawSlats(x, 0, 43, 31, 16),
    drawPull(x - Math.sign(x) * 17, 0, 2.4, 2.4),
  ];
  const center =
    design === 1
      ? drawDoor(0)
      : [
          drawRecess(0, -8.5, 43, 16, color),
          drawRect(2, -4.5, 26, 4.5, DARK_GLASS, 0.6),
          drawPanel(0, 9, 45, 16, color),
          drawPull(0, 8, 12, 1.2),
        ];
  return [
    ...drawCarcass([140, 39, 40], 15, color, [
      drawDoor(-45),
      center,
      drawDoor(45),
    ]),
    ...drawVase([-48, 54, 0], palette),
    drawBox([38, 54, -6], [34, 25, 1.6], LINEN, 0.3, {
      front: drawWallpaper(29, 20, palette, 0),
    }),
  ];
};

export const drawBookcase: Drawing = ({ color, design, palette }) => {
  const columnCount = design + 1;
  const rowCount = design === 1 ? 5 : 4;
  const cellWidth = [72, 46, 40][design]!;
  const cells = splitLength(rowCount * 35, rowCount).map((y, rowIndex) =>
    splitLength(columnCount * cellWidth, columnCount).map((x, columnIndex) => {
      const contentIndex = (rowIndex * 2 + columnIndex) % 3;
      const bookCount = Math.floor(
        (cellWidth / 3.7) * [0.75, 0.3, 0.5][contentIndex]!,
      );
      return [
        drawRecess(x, y, cellWidth - 2.4, 32.6, color),
        drawBooks(x - cellWidth / 2 + 5, y + 15, bookCount, palette),
        contentIndex === 1 &&
          fillPath(
            `M${x + cellWidth / 4 - 3},${y + 14.5}c-7,-8 2,-11 1,-17h4c-1,6 8,9 1,17`,
            createShading('right', LINEN, 0.3, -0.25),
          ),
      ];
    }),
  );
  return drawCarcass(
    [columnCount * cellWidth + 3, rowCount * 35 + 3, 30],
    7,
    color,
    cells,
  );
};

export const drawWardrobe: Drawing = ({ color, design }) => {
  const drawMirror = (x: number, width: number): Markup =>
    drawGlass(
      x,
      0,
      width,
      180,
      0.5,
      createGradient('diagonal', '#eef6fa', '#b4c8d4', '#dce9ef', '#9db3c2'),
    );
  const fronts = [
    [
      [-1, 1].map(side => [
        drawPanel(side * 23, -22, 46, 142, color),
        drawPull(side * 4.5, -6, 1.4, 24),
      ]),
      [60, 82].map(y => [
        drawPanel(0, y, 92, 22, color),
        drawPull(0, y, 22, 1.4),
      ]),
    ],
    [
      [-1, 1].map(side => [
        drawPanel(side * 45, 0, 45, 186, color),
        drawPull(side * 27, 4, 1.4, 30),
      ]),
      drawPanel(0, 0, 45, 186, color),
      drawMirror(0, 39),
    ],
    [
      [-62, 0, 62].map(y =>
        drawPanel(-44, y, 88, 62, y === 0 ? shadeColor(color, 0.3) : color),
      ),
      drawMirror(44, 85),
      [-87, 0, 87].map(x => drawRect(x, 0, 2.2, 186, STEEL)),
    ],
  ];
  return drawCarcass(
    [[96, 139, 180][design]!, 190, 56],
    design === 0 ? 13 : 3,
    color,
    fronts[design]!,
  );
};

export const drawDresser: Drawing = ({ color, design, palette }) => {
  const [width, rowCount] = parsePoints('82,3 64,5 132,3')[design]!;
  const columnCount = design === 2 ? 2 : 1;
  const height = rowCount * 21 + 4;
  const drawers = drawGrid(
    0,
    0,
    width,
    height - 4,
    columnCount,
    rowCount,
    (x, y) => [
      drawPanel(x, y, width / columnCount, 21, color),
      design === 0
        ? [-20, 20].map(offset => drawPull(offset, y, 3, 3))
        : drawPull(x, y - 2, 16, 1.3),
    ],
  );
  return [
    ...drawCarcass([width + 4, height, 44], 14, color, drawers),
    ...drawVase([width * 0.28, height + 14, 0], palette),
  ];
};
