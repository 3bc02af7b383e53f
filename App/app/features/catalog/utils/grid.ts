import { SPACING } from '@app/theme';

export const GRID_GAP = SPACING.md;

export interface Grid {
  columnCount: number;
  cellWidth: number;
}

export function calculateGrid(width: number, minCellWidth: number): Grid {
  const columnCount = Math.max(
    2,
    Math.floor((width + GRID_GAP) / (minCellWidth + GRID_GAP)),
  );
  return {
    columnCount,
    cellWidth: (width - GRID_GAP * (columnCount - 1)) / columnCount,
  };
}

export function calculateProductGrid(width: number): Grid {
  return calculateGrid(width, 184);
}

export function splitIntoRows<Item>(
  items: readonly Item[],
  columnCount: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / columnCount) },
    (_, rowIndex) =>
      items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
