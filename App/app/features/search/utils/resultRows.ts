import { chunk } from 'es-toolkit/array';

import type { ProductPage, ProductSummary } from '@avdar/domain';

export const PARTIAL_MATCH_DIVIDER = 'partial-match-divider';

export type ResultRow = ProductSummary[] | typeof PARTIAL_MATCH_DIVIDER;

/** Lays out the loaded pages as grid rows; partial matches start a new row below a divider. */
export function buildResultRows(
  pages: Pick<ProductPage, 'items' | 'fullMatchCount'>[],
  columnCount: number,
): ResultRow[] {
  // A product whose price changed between two requests can appear in both pages.
  const products = [
    ...new Map(
      pages.flatMap(page => page.items).map(product => [product.id, product]),
    ).values(),
  ];
  const fullMatchCount = pages[0]?.fullMatchCount ?? 0;
  const fullRows = chunk(products.slice(0, fullMatchCount), columnCount);
  const partialRows = chunk(products.slice(fullMatchCount), columnCount);
  return partialRows.length > 0
    ? [...fullRows, PARTIAL_MATCH_DIVIDER, ...partialRows]
    : fullRows;
}
