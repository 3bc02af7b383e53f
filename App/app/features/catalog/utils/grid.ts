import { PixelRatio } from 'react-native';

import { SPACING } from '@app/theme';

export const GRID_GAP = SPACING.md;

const MIN_TWO_COLUMN_WIDTH = 250;

export interface Grid {
  columnCount: number;
  cellWidth: number;
}

/** Cells widen with the system's text size, so that a price never wraps. */
export function calculateGrid(width: number, minCellWidth: number): Grid {
  const scaledWidth = width / Math.max(1, PixelRatio.getFontScale());
  const columnCount = Math.max(
    scaledWidth < MIN_TWO_COLUMN_WIDTH ? 1 : 2,
    Math.floor((scaledWidth + GRID_GAP) / (minCellWidth + GRID_GAP)),
  );
  return {
    columnCount,
    cellWidth: (width - GRID_GAP * (columnCount - 1)) / columnCount,
  };
}

export function calculateProductGrid(width: number): Grid {
  return calculateGrid(width, 184);
}
