import type { Palette, Shape } from '../primitives';

export interface Style {
  color: string;
  /** 0, 1 or 2. */
  design: number;
  palette: Palette;
}

/** Returns shapes in painting order: back to front, left to right, bottom to top. */
export type Drawing = (style: Style) => Shape[];
