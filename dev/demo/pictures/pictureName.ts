import { PRODUCT_IMAGE_WIDTHS, PRODUCT_MEDIA_PATH } from '@avdar/domain';

import type { ColorId } from '../catalog/colors';
import { CATEGORY_TEMPLATES } from '../catalog/departments';

export const DESIGN_COUNT = 3;
export const PALETTE_COUNT = 6;
export const VIEWS = ['angle', 'front', 'room'] as const;
export type View = (typeof VIEWS)[number];

/** Everything that a drawing depends on. */
export interface Appearance {
  categoryId: string;
  colorId: ColorId;
  design: number;
  /** Selects secondary colours: wallpapers, cushions, books. */
  paletteIndex: number;
}

export interface Rendition {
  appearance: Appearance;
  view: View;
  width: number;
}

export const PICTURE_URL_PREFIX = `${PRODUCT_MEDIA_PATH}/demo_`;
const NAME_PATTERN = /^([a-z_]+)_([a-z]+)_(\d)(\d)_([a-z]+)-([1-9]\d+)\.webp$/;

/** The URLs have the form of imported images, so clients select a width in the same way. */
export function getPictureUrls({
  categoryId,
  colorId,
  design,
  paletteIndex,
}: Appearance): string[] {
  const name = `${categoryId.replaceAll('-', '_')}_${colorId}_${design}${paletteIndex}`;
  return VIEWS.map(
    view =>
      `${PICTURE_URL_PREFIX}${name}_${view}-${PRODUCT_IMAGE_WIDTHS.at(-1)}.webp`,
  );
}

/** Parses what follows `PICTURE_URL_PREFIX`. Returns null if no such rendition exists. */
export function parsePictureName(name: string): Rendition | null {
  const [
    ,
    category = '',
    color,
    designDigit,
    paletteDigit,
    viewName,
    widthText,
  ] = NAME_PATTERN.exec(name) ?? [];
  const categoryId = category.replaceAll('_', '-');
  const colorId = CATEGORY_TEMPLATES.get(categoryId)?.colors.find(
    id => id === color,
  );
  const view = VIEWS.find(candidate => candidate === viewName);
  const width = PRODUCT_IMAGE_WIDTHS.find(
    candidate => candidate === Number(widthText),
  );
  const design = Number(designDigit);
  const paletteIndex = Number(paletteDigit);
  return colorId &&
    view &&
    width &&
    design < DESIGN_COUNT &&
    paletteIndex < PALETTE_COUNT
    ? { appearance: { categoryId, colorId, design, paletteIndex }, view, width }
    : null;
}
