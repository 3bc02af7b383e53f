import type { ColorId } from '../../catalog/colors';
import { drawCounter, drawRoom } from '../../pictures/backdrop';
import { projectShapes } from '../../pictures/camera';
import { drawProduct, isFloorStanding } from '../../pictures/drawings';
import {
  type Markup,
  moveShapes,
  PALETTES,
  type Vector,
} from '../../pictures/primitives';

export interface Canvas {
  width: number;
  height: number;
}

export const PORTRAIT: Canvas = { width: 990, height: 1760 };
const LANDSCAPE: Canvas = { width: 1760, height: 990 };
export const SQUARE: Canvas = { width: 990, height: 990 };

type Placement = [
  categoryId: string,
  colorId: ColorId,
  design: number,
  position?: Vector,
];

export interface Scene {
  canvas: Canvas;
  paletteIndex: number;
  placements: Placement[];
}

/** `placements` are in painting order. */
function createScene(
  canvas: Canvas,
  paletteIndex: number,
  ...placements: Placement[]
): Scene {
  return { canvas, paletteIndex, placements };
}

export const SCENES = {
  'living-room': createScene(
    LANDSCAPE,
    4,
    ['lamps', 'beige', 2, [-150, 0, -10]],
    ['sofas', 'green', 1],
    ['bookcases', 'oak', 0, [170, 0, -20]],
    ['coffee-tables', 'oak', 0, [30, 0, 105]],
  ),
  'reading-corner': createScene(
    PORTRAIT,
    2,
    ['lamps', 'white', 2, [-62, 0, -35]],
    ['armchairs', 'yellow', 2],
  ),
  'home-cinema': createScene(
    PORTRAIT,
    0,
    ['dressers', 'walnut', 2],
    ['televisions', 'black', 0, [0, 81, 8]],
  ),
  bedroom: createScene(
    LANDSCAPE,
    1,
    ['dressers', 'oak', 0, [-145, 0, -85]],
    ['wardrobes', 'oak', 1, [185, 0, -85]],
    ['beds', 'navy', 1],
  ),
  workspace: createScene(
    PORTRAIT,
    1,
    ['desks', 'oak', 1],
    ['office-chairs', 'navy', 1, [-50, 0, 65]],
  ),
  dining: createScene(
    SQUARE,
    4,
    ['dining-chairs', 'green', 2, [-62, 0, -42]],
    ['dining-chairs', 'green', 2, [30, 0, -66]],
    ['dining-tables', 'walnut', 0],
  ),
  library: createScene(PORTRAIT, 4, ['bookcases', 'green', 1]),
  'red-chest': createScene(
    PORTRAIT,
    5,
    ['chests', 'red', 1],
    ['lamps', 'green', 1, [-22, 71.5, 0]],
  ),
  'blue-chest': createScene(PORTRAIT, 4, ['chests', 'navy', 2]),
  kitchen: createScene(
    PORTRAIT,
    2,
    ['refrigerators', 'beige', 1, [-34, 0, 0]],
    ['cookers', 'beige', 1, [34, 0, 0]],
    ['kettles', 'red', 1, [34, 85, 0]],
  ),
  breakfast: createScene(
    SQUARE,
    1,
    ['toasters', 'red', 1, [-17, 0, 0]],
    ['kettles', 'red', 1, [16, 0, 6]],
  ),
  'air-fryer': createScene(PORTRAIT, 4, ['air-fryers', 'green', 2]),
  smoothie: createScene(PORTRAIT, 0, ['blenders', 'white', 0]),
  laundry: createScene(
    PORTRAIT,
    5,
    ['washing-machines', 'white', 2],
    ['irons', 'blue', 0, [0, 85, 8]],
  ),
  'clean-air': createScene(PORTRAIT, 1, ['air-purifiers', 'white', 1]),
  camera: createScene(SQUARE, 0, ['cameras', 'silver', 2]),
};

const CAMERA = { yaw: 20, pitch: 12 };

/** The subject stays clear of the feed's controls, which cover the bottom and the right edge. */
export function drawScene(
  { canvas, paletteIndex, placements }: Scene,
  yawOffset = 0,
): Markup {
  const shapes = placements.flatMap(([categoryId, colorId, design, position]) =>
    moveShapes(
      position ?? [0, 0, 0],
      drawProduct({ categoryId, colorId, design, paletteIndex }),
    ),
  );
  const frame = {
    x: canvas.width / 2,
    y: canvas.height * 0.54,
    width: canvas.width * 0.7,
    height: Math.min(canvas.height * 0.72, 880),
  };
  const { markup, floorTop } = projectShapes(
    shapes,
    { ...CAMERA, yaw: CAMERA.yaw + yawOffset },
    frame,
    CAMERA,
  );
  const drawBackdrop = placements.some(([categoryId]) =>
    isFloorStanding(categoryId),
  )
    ? drawRoom
    : drawCounter;
  return [
    drawBackdrop({
      ...canvas,
      horizon: floorTop - 50,
      palette: PALETTES[paletteIndex]!,
    }),
    markup,
  ];
}
