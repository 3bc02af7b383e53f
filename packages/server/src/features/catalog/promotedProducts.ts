import { BROWSE_TIE_BREAK_MASK } from '../search/indexing/DocumentTable';
import { MATCH_SIZE } from '../search/indexing/matchList';
import type { SearchIndex } from '../search/indexing/SearchIndex';
import { TopDocuments } from '../search/results/TopDocuments';
import type { ProductRecord } from './queries';

const MAX_PROMOTED_PRODUCTS = 48;
const DEFAULT_PRODUCT_COUNT = 12;

/** Returns the products that staff promote, or the best rated ones in stock if there are none. */
export function listPromotedProducts(index: SearchIndex): ProductRecord[] {
  const { documents } = index;
  const top = new TopDocuments(documents, MAX_PROMOTED_PRODUCTS);
  const { data, start, end } = index.getAllMatches();
  for (let offset = start; offset < end; offset += MATCH_SIZE) {
    const document = data[offset]!;
    top.addDocument(
      document,
      Number(documents.isPromoted(document)),
      documents.tieBreaks[document]! & BROWSE_TIE_BREAK_MASK,
    );
  }
  const products = top.entries.map(entry =>
    documents.getProduct(entry.document),
  );
  return products[0]?.promoted
    ? products.filter(product => product.promoted)
    : products.slice(0, DEFAULT_PRODUCT_COUNT);
}
