import type { Category } from '@avdar/domain';

import { MATCH_SIZE } from '../search/indexing/matchList';
import type { SearchIndex } from '../search/indexing/SearchIndex';
import { TopDocuments } from '../search/results/TopDocuments';
import { listSubtree } from './categoryTree';

/** Prefers a promoted product, then the highest price, so that the image is stable across replicas and sales. */
function findCategoryImage(index: SearchIndex, id: string): string | undefined {
  const { documents } = index;
  const { data, start, end } = index.getCategoryMatches(id);
  const top = new TopDocuments(documents, 1);
  for (let offset = start; offset < end; offset += MATCH_SIZE) {
    const document = data[offset]!;
    const sortKey = Number(documents.isPromoted(document));
    const price = documents.prices[document]!;
    const best = top.entries[0];
    // Reading every product's record would cost far more than these typed arrays.
    if (best && (sortKey - best.sortKey || price - best.tieBreak) < 0) continue;
    if (documents.getProduct(document).images.length > 0)
      top.addDocument(document, sortKey, price);
  }
  const [best] = top.entries;
  return best && documents.getProduct(best.document).images[0];
}

/** Lists the categories that hold active products, depth first. */
export function listCategories(index: SearchIndex): Category[] {
  const nodes = [...index.definitions.categories.values()]
    .filter(node => !node.parent)
    .flatMap(listSubtree);
  const categories = new Map<string, Category>();
  // In reverse, children precede the parent that takes an image from them.
  for (const node of nodes.reverse()) {
    const childImage = node.children
      .map(child => categories.get(child.id)?.image)
      .find(Boolean);
    categories.set(node.id, {
      id: node.id,
      name: node.name,
      parentId: node.parent?.id ?? null,
      productCount: index.countCategoryProducts(node),
      image: findCategoryImage(index, node.id) ?? childImage ?? null,
    });
  }
  return [...categories.values()]
    .filter(category => category.productCount > 0)
    .reverse();
}
