import { MATCH_SIZE } from '../search/indexing/matchList';
import type { SearchIndex } from '../search/indexing/SearchIndex';
import { TopDocuments } from '../search/results/TopDocuments';
import { listSubtree } from './categoryTree';
import type { ProductRecord } from './queries';
import type { Catalog } from './startCatalog';

const MAX_SIMILAR_PRODUCTS = 12;

// Each weight is what a perfect match on that aspect adds.
const SAME_CATEGORY_WEIGHT = 10;
const SPECS_WEIGHT = 2;
const PRICE_WEIGHT = 2;
const IN_STOCK_WEIGHT = 1;

/** 1 for equal amounts, falling towards 0 as their ratio grows. */
function calculateSimilarity(a: number, b: number): number {
  return a === b ? 1 : 1 - Math.abs(a - b) / (Math.abs(a) + Math.abs(b));
}

function computeSimilarProducts(
  index: SearchIndex,
  product: ProductRecord,
): ProductRecord[] {
  const { documents, attributes, definitions } = index;
  const [, , ...specs] = attributes.resolveProduct(product);
  const specsByFacet = new Map(specs.map(spec => [spec.facet, spec]));

  // Few distinct values recur in many products, so each is compared once.
  const attributeScores = new Float64Array(attributes.list.length).fill(-1);

  function scoreAttribute(attributeId: number): number {
    const attribute = attributes.list[attributeId]!;
    const spec = specsByFacet.get(attribute.facet);
    return spec?.quantity && attribute.quantity
      ? calculateSimilarity(spec.quantity.amount, attribute.quantity.amount) **
          4
      : Number(spec === attribute);
  }

  function scoreDocument(document: number): number {
    const { attributeIds, attributeOffsets, prices } = documents;
    const endOffset = attributeOffsets[document + 1]!;
    let specScore = 0;
    for (
      let offset = attributeOffsets[document]!;
      offset < endOffset;
      offset++
    ) {
      const id = attributeIds[offset]!;
      if (attributeScores[id]! < 0) attributeScores[id] = scoreAttribute(id);
      specScore += attributeScores[id]!;
    }
    return (
      (SPECS_WEIGHT * specScore) / Math.max(specs.length, 1) +
      PRICE_WEIGHT *
        calculateSimilarity(product.price, prices[document]!) ** 2 +
      IN_STOCK_WEIGHT * Number(documents.isInStock(document))
    );
  }

  // Sibling categories are included when the product's own has too few products.
  const parent = definitions.categories.get(product.categoryId)?.parent;
  const categoryIds = new Set([product.categoryId]);
  for (const { id } of parent ? listSubtree(parent) : []) categoryIds.add(id);

  const ownDocument = documents.findDocument(product.id);
  const top = new TopDocuments(documents, MAX_SIMILAR_PRODUCTS);
  for (const categoryId of categoryIds) {
    const isOwnCategory = categoryId === product.categoryId;
    const bonus = isOwnCategory ? SAME_CATEGORY_WEIGHT : 0;
    const { data, start, end } = index.getCategoryMatches(categoryId);
    for (let offset = start; offset < end; offset += MATCH_SIZE) {
      const document = data[offset]!;
      if (document === ownDocument) continue;
      top.addDocument(document, bonus + scoreDocument(document), 0);
    }
    if (isOwnCategory && top.entries.length === MAX_SIMILAR_PRODUCTS) break;
  }
  return top.entries.map(entry => documents.getProduct(entry.document));
}

/** Returns the active products among `similarIds`, or else the closest in category, specifications and price. */
export function findSimilarProducts(
  catalog: Catalog,
  product: ProductRecord,
): ProductRecord[] {
  const curatedProducts = [...new Set(product.similarIds)]
    .flatMap(id => catalog.getProduct(id) ?? [])
    .filter(candidate => candidate.active && candidate.id !== product.id);
  return curatedProducts.length > 0
    ? curatedProducts.slice(0, MAX_SIMILAR_PRODUCTS)
    : computeSimilarProducts(catalog.getIndex(), product);
}
