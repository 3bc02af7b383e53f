import type { ProductFilters, SpecFilter } from '@avdar/domain';

import { type CategoryNode, listSubtree } from '../../catalog/categoryTree';
import type { Definitions } from '../../catalog/Definitions';
import { parseSpecValue, type SpecValue } from '../../catalog/specs';
import {
  type Attribute,
  describeBrand,
  type Facet,
} from '../indexing/AttributeTable';
import type { SearchIndex } from '../indexing/SearchIndex';

// Each filter has one bit, which a document sets by passing it.
export const PRICE_FILTER_BIT = 1 << 0;
export const IN_STOCK_FILTER_BIT = 1 << 1;
const CATEGORY_FILTER_BIT = 1 << 2;
const BRAND_FILTER_BIT = 1 << 3;
const FIRST_SPEC_FILTER_BIT = 1 << 4;

const NO_BITS = new Int32Array(0);

export interface CompiledFilters {
  minPrice: number;
  maxPrice: number;
  inStock: boolean;
  storeId: string | undefined;
  /** The bits of the active category, brand and specification filters. */
  requiredBits: number;
  /** By attribute id: the bit of the filter that the attribute passes. */
  passedBits: Int32Array;
  /** By attribute id: the bit of the filter that the attribute's count ignores. */
  ignoredBits: Int32Array;
  categoryIds: Set<string> | undefined;
  selectedBrands: SpecValue[];
  /** Has an entry for every filtered key, even one with only a range. */
  selectedSpecs: Map<string, SpecValue[]>;
}

export function listSubtreeIds(categories: CategoryNode[]): Set<string> {
  return new Set(categories.flatMap(listSubtree).map(({ id }) => id));
}

/** A name may itself contain a comma, so `text` is a list only if no brand has it as a whole. */
function resolveBrandIds(definitions: Definitions, text: string): string[] {
  const ids = definitions.findBrandIds(text);
  if (ids.length > 0) return ids;
  if (!text.includes(',')) return text ? [text] : [];
  return text
    .split(',')
    .flatMap(part => resolveBrandIds(definitions, part.trim()));
}

function isInRange({ quantity }: Attribute, { min, max }: SpecFilter): boolean {
  if (min === undefined && max === undefined) return true;
  return (
    !!quantity &&
    quantity.amount >= (min ?? -Infinity) &&
    quantity.amount <= (max ?? Infinity)
  );
}

/** Resolves ids, names and spellings, and turns each filter into a lookup by attribute id. */
export function compileFilters(
  { attributes, definitions }: SearchIndex,
  query: ProductFilters,
): CompiledFilters {
  const brandIds = new Set(
    query.brands?.flatMap(text => resolveBrandIds(definitions, text)),
  );
  const categoryIds = query.category
    ? listSubtreeIds(definitions.findCategories(query.category))
    : undefined;
  const filters: CompiledFilters = {
    minPrice: query.minPrice ?? 0,
    maxPrice: query.maxPrice ?? Infinity,
    inStock: query.inStock ?? false,
    storeId: query.storeId || undefined,
    requiredBits: 0,
    passedBits: NO_BITS,
    ignoredBits: NO_BITS,
    categoryIds,
    selectedBrands: [...brandIds].map(id => describeBrand(definitions, id)),
    selectedSpecs: new Map(),
  };

  function addFilter(
    bit: number,
    facet: Facet | undefined,
    isPassing: (attribute: Attribute) => boolean,
  ): void {
    if (filters.requiredBits === 0) {
      filters.passedBits = new Int32Array(attributes.list.length);
      filters.ignoredBits = new Int32Array(attributes.list.length);
    }
    filters.requiredBits |= bit;
    for (const attribute of facet?.attributesByValue.values() ?? []) {
      if (isPassing(attribute)) filters.passedBits[attribute.id] = bit;
      // The category is the scope of a listing, so it narrows its own facet too.
      if (bit !== CATEGORY_FILTER_BIT) filters.ignoredBits[attribute.id] = bit;
    }
  }

  if (categoryIds) {
    addFilter(CATEGORY_FILTER_BIT, attributes.categories, ({ value }) =>
      categoryIds.has(value),
    );
  }
  if (brandIds.size > 0) {
    addFilter(BRAND_FILTER_BIT, attributes.brands, ({ value }) =>
      brandIds.has(value),
    );
  }
  Object.entries(query.specs ?? {}).forEach(([key, filter], index) => {
    const definition = definitions.getSpecDefinition(key);
    const selectedValues = new Map(
      filter.values
        ?.map(text => parseSpecValue(definition, text))
        .map(specValue => [specValue.value.toLowerCase(), specValue]),
    );
    filters.selectedSpecs.set(key, [...selectedValues.values()]);
    addFilter(
      FIRST_SPEC_FILTER_BIT << index,
      attributes.specs.get(key),
      attribute =>
        isInRange(attribute, filter) &&
        (selectedValues.size === 0 ||
          selectedValues.has(attribute.value.toLowerCase())),
    );
  });
  return filters;
}
