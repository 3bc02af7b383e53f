import sharp from 'sharp';

import { drawCounter, drawRoom } from './backdrop';
import { type Camera, projectShapes } from './camera';
import { drawProduct, isFloorStanding } from './drawings';
import type { Appearance, Rendition, View } from './pictureName';
import { createDocument, type Markup, PALETTES } from './primitives';

const CANVAS_SIZE = 1000;
const CAMERAS: Record<View, Camera> = {
  angle: { yaw: 26, pitch: 16 },
  front: { yaw: 0.5, pitch: 8 },
  room: { yaw: 18, pitch: 12 },
};

function drawView(appearance: Appearance, view: View): Markup {
  const shapes = drawProduct(appearance);
  if (view !== 'room') {
    return projectShapes(shapes, CAMERAS[view], {
      x: 500,
      y: 490,
      width: 850,
      height: 810,
    }).markup;
  }
  const { markup, floorTop } = projectShapes(shapes, CAMERAS.room, {
    x: 510,
    y: 580,
    width: 700,
    height: 640,
  });
  const drawBackdrop = isFloorStanding(appearance.categoryId)
    ? drawRoom
    : drawCounter;
  return [
    drawBackdrop({
      width: CANVAS_SIZE,
      height: CANVAS_SIZE,
      horizon: floorTop - 50,
      palette: PALETTES[appearance.paletteIndex]!,
    }),
    markup,
  ];
}

export function renderPicture({
  appearance,
  view,
  width,
}: Rendition): Promise<Buffer> {
  const svg = createDocument(
    CANVAS_SIZE,
    CANVAS_SIZE,
    drawView(appearance, view),
  );
  return sharp(Buffer.from(svg))
    .resize(width)
    .webp({ quality: 88, effort: 1 })
    .toBuffer();
}
