import type { Category } from '@avdar/domain';

import { MATCH_SIZE } from '../search/indexing/matchList';
import type { SearchIndex } from '../search/indexing/SearchIndex';
import { listSubtree } from './categoryTree';
import type { ProductRecord } from './queries';

/** Prefers a promoted product, then the lowest id, so that the image is stable across replicas and sales. */
function findCategoryImage(index: SearchIndex, id: string): string | undefined {
  const { data, start, end } = index.getCategoryMatches(id);
  let best: ProductRecord | undefined;
  for (let offset = start; offset < end; offset += MATCH_SIZE) {
    const product = index.documents.getProduct(data[offset]!);
    if (product.images.length === 0) continue;
    if (
      !best ||
      (product.promoted === best.promoted
        ? product.id < best.id
        : product.promoted)
    ) {
      best = product;
    }
  }
  return best?.images[0];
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
