import { BROWSE_TIE_BREAK_MASK } from '../search/indexing/DocumentTable';
import { MATCH_SIZE } from '../search/indexing/matchList';
import type { SearchIndex } from '../search/indexing/SearchIndex';
import { TopDocuments } from '../search/results/TopDocuments';
import type { ProductRecord } from './queries';

const MAX_PROMOTED_PRODUCTS = 48;
const DEFAULT_PRODUCT_COUNT = 12;

function listTopProducts(
  index: SearchIndex,
  { isPromoted, limit }: { isPromoted: boolean; limit: number },
): ProductRecord[] {
  const { documents } = index;
  const top = new TopDocuments(documents, limit);
  const { data, start, end } = index.getAllMatches();
  for (let offset = start; offset < end; offset += MATCH_SIZE) {
    const document = data[offset]!;
    if (documents.isPromoted(document) !== isPromoted) continue;
    top.addDocument(
      document,
      0,
      documents.tieBreaks[document]! & BROWSE_TIE_BREAK_MASK,
    );
  }
  return top.entries.map(entry => documents.getProduct(entry.document));
}

/** Returns the products that staff promote, or the best rated ones in stock if there are none. */
export function listPromotedProducts(index: SearchIndex): ProductRecord[] {
  const products = listTopProducts(index, {
    isPromoted: true,
    limit: MAX_PROMOTED_PRODUCTS,
  });
  return products.length > 0
    ? products
    : listTopProducts(index, {
        isPromoted: false,
        limit: DEFAULT_PRODUCT_COUNT,
      });
}
