import { type ColorId, COLORS } from '../../catalog/colors';
import { projectShapes } from '../../pictures/camera';
import { getDrawing } from '../../pictures/drawings';
import {
  createGradient,
  createRange,
  drawCircle,
  drawRect,
  fillPath,
  type Markup,
  mixColors,
  type Palette,
  PALETTES,
  splitLength,
  strokePath,
  transformMarkup,
} from '../../pictures/primitives';
import {
  type Canvas,
  drawScene,
  PORTRAIT,
  type Scene,
  SCENES,
  SQUARE,
} from './scenes';

export interface Clip {
  canvas: Canvas;
  hasAudio?: boolean;
  /** `progress` runs from 0 to 1. Both ends give the same frame, so the clip loops. */
  drawFrame(progress: number): Markup;
}

const getWave = (progress: number): number => Math.sin(progress * 2 * Math.PI);

/** A ring of the alkhan pattern, rising sparks and a stage. */
function drawStage(
  { width, height }: Canvas,
  [light, bright, middle, deep, dark]: Palette,
  floorTop: number,
  progress: number,
): Markup {
  const ring = createRange(0, 350, 36).map(degrees =>
    transformMarkup(
      `rotate(${degrees})`,
      strokePath('M-34,-386h12v-42h44v27h-22v15h34', `${light}88`, 5),
    ),
  );
  const sparks = createRange(1, 12, 12).map(index => {
    const phase = (progress + index * 0.618) % 1;
    return transformMarkup(
      `translate(${(index * 383) % width} ${((index * 571) % floorTop) - phase * 130}) scale(${Math.sin(phase * Math.PI)})`,
      fillPath('M0,-16Q0,0 16,0Q0,0 0,16Q0,0 -16,0Q0,0 0,-16', light),
    );
  });
  return [
    drawRect(
      width / 2,
      height / 2,
      width,
      height,
      createGradient('down', dark, deep, middle, middle),
    ),
    transformMarkup(`translate(${width / 2} ${height / 2 - 110})`, [
      drawCircle(0, 0, 360, createGradient('down', light, bright)),
      ring,
    ]),
    sparks,
    fillPath(
      `M0,${floorTop + 30}Q${width / 2},${floorTop - 130} ${width},${floorTop + 30}V${height}H0`,
      createGradient('down', light, bright, middle, deep),
    ),
  ];
}

/** The product turns on a stage and changes through `colorIds`. */
function createShowcase(
  canvas: Canvas,
  categoryId: string,
  design: number,
  paletteIndex: number,
  colorIds: ColorId[],
): Clip {
  const palette = PALETTES[paletteIndex]!;
  const colors = colorIds.map(colorId => COLORS[colorId].hex);
  const frame = {
    x: canvas.width / 2,
    y: canvas.height / 2,
    width: 680,
    height: Math.min(canvas.height * 0.62, 740),
  };
  return {
    canvas,
    drawFrame(progress) {
      const colorIndex = Math.floor(progress * colors.length);
      const transition = Math.max(0, ((progress * colors.length) % 1) * 5 - 4);
      const color = mixColors(
        colors[colorIndex]!,
        colors[(colorIndex + 1) % colors.length]!,
        transition,
      );
      const shapes = getDrawing(categoryId)({ color, design, palette });
      const { markup, floorTop } = projectShapes(
        shapes,
        { yaw: 24 + 13 * getWave(progress), pitch: 14 },
        frame,
        { yaw: 24, pitch: 14 },
      );
      const swatches = splitLength(colors.length * 84, colors.length).map(
        (x, index) => [
          drawCircle(
            frame.x + x,
            260,
            index === colorIndex ? 33 : 25,
            '#ffffff',
          ),
          drawCircle(frame.x + x, 260, 23, colors[index]!),
        ],
      );
      return [
        drawStage(canvas, palette, Math.min(floorTop, frame.y + 150), progress),
        markup,
        canvas === PORTRAIT && swatches,
      ];
    },
  };
}

/** The camera swings around the room and moves in and out. */
function createRoomTour(scene: Scene): Clip {
  const { width, height } = scene.canvas;
  return {
    canvas: scene.canvas,
    drawFrame: progress =>
      transformMarkup(
        `translate(${width / 2} ${height * 0.7}) scale(${1.1 + 0.05 * getWave(progress - 0.25)}) translate(${-width / 2} ${-height * 0.7})`,
        drawScene(scene, 6 * getWave(progress)),
      ),
  };
}

export const CLIPS: Record<string, Clip> = {
  'chest-clip': {
    ...createShowcase(PORTRAIT, 'chests', 0, 0, [
      'orange',
      'navy',
      'green',
      'red',
    ]),
    hasAudio: true,
  },
  'headphones-clip': createShowcase(PORTRAIT, 'headphones', 1, 3, [
    'navy',
    'black',
    'red',
  ]),
  'coffee-clip': createShowcase(PORTRAIT, 'coffee-machines', 1, 5, [
    'red',
    'beige',
    'black',
  ]),
  'phone-clip': createShowcase(SQUARE, 'smartphones', 0, 1, [
    'orange',
    'purple',
    'black',
  ]),
  'living-room-clip': createRoomTour(SCENES['living-room']),
};
