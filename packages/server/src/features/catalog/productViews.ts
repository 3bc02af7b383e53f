import {
  type Availability,
  type Product,
  type ProductSummary,
  WAREHOUSE_ID,
} from '@avdar/domain';

import { getCategoryPath } from './categoryTree';
import type { Definitions } from './Definitions';
import type { ProductRecord } from './queries';
import { compareSpecDefinitions, parseSpecValue } from './specs';

function getAvailability({
  active,
  stockedLocationIds,
}: ProductRecord): Availability {
  if (!active || stockedLocationIds.length === 0) return 'sold_out';
  return stockedLocationIds.includes(WAREHOUSE_ID)
    ? 'deliverable'
    : 'stores_only';
}

export function createProductSummary(
  product: ProductRecord,
  definitions: Definitions,
): ProductSummary {
  return {
    id: product.id,
    name: { mn: product.nameMn, en: product.nameEn },
    brandId: product.brandId,
    brandName: definitions.getBrandName(product.brandId),
    categoryId: product.categoryId,
    price: product.price,
    images: product.images,
    ratingAvg: product.ratingAvg,
    ratingCount: product.ratingCount,
    availability: getAvailability(product),
  };
}

export function createProductDetails(
  product: ProductRecord,
  definitions: Definitions,
): Product {
  const category = definitions.categories.get(product.categoryId);
  return {
    ...createProductSummary(product, definitions),
    specs: product.specs,
    specRows: Object.keys(product.specs)
      .map(key => definitions.getSpecDefinition(key))
      .sort(compareSpecDefinitions)
      .map(definition => ({
        key: definition.key,
        label: definition.label,
        value: parseSpecValue(definition, product.specs[definition.key]!).label,
      }))
      .filter(row => row.value.mn),
    categoryPath: getCategoryPath(category).map(({ id, name }) => ({
      id,
      name,
    })),
    similarIds: product.similarIds.filter(id => typeof id === 'string'),
    warrantyMonths: product.warrantyMonths,
    active: product.active,
  };
}
