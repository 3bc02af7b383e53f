import {
  compareSpecDefinitions,
  type SpecDefinition,
  type SpecValue,
} from '../../catalog/specs';
import type { Facet } from '../indexing/AttributeTable';
import { FIELDS } from '../indexing/fields';
import { appendToGroup } from '../indexing/groups';
import type { SearchIndex } from '../indexing/SearchIndex';
import type { CategoryBonus } from '../query/categoryBonus';
import { type EncodedJson, joinJson } from './encodedJson';
import {
  compareByCount,
  encodeRange,
  encodeSpecFacet,
  encodeValues,
  sumCounts,
  type ValueCount,
} from './facetEncoding';
import type { CompiledFilters } from './filters';
import type { ResultCollector } from './ResultCollector';

const MAX_BRAND_VALUES = 200;
const MAX_CATEGORY_VALUES = 30;
const MAX_SPEC_FACETS = 12;
/** A specification suits the results when at least this share of them have it. */
const MIN_SPEC_COVERAGE = 0.2;

type ValuesByFacet = Map<Facet, ValueCount[]>;

interface SpecFacet {
  definition: SpecDefinition;
  values: ValueCount[];
}

function groupCounts(
  { attributes: { list } }: SearchIndex,
  attributeCounts: Int32Array,
): ValuesByFacet {
  const valuesByFacet: ValuesByFacet = new Map();
  for (let id = 0, attributeCount = list.length; id < attributeCount; id++) {
    const count = attributeCounts[id]!;
    if (count === 0) continue;
    const attribute = list[id]!;
    appendToGroup(valuesByFacet, attribute.facet, {
      attribute,
      count,
      isSelected: false,
    });
  }
  return valuesByFacet;
}

/** Returns the counted values of `facet`, and those of `selectedValues` whose count is 0. */
function listValues(
  { attributes }: SearchIndex,
  valuesByFacet: ValuesByFacet,
  facet: Facet | undefined,
  selectedValues: SpecValue[],
): ValueCount[] {
  const values = (facet && valuesByFacet.get(facet)) ?? [];
  for (const selectedValue of selectedValues) {
    const attribute =
      facet && attributes.findAttribute(facet, selectedValue.value);
    const countedValue =
      attribute && values.find(value => value.attribute === attribute);
    if (countedValue) countedValue.isSelected = true;
    else
      values.push({
        attribute: attribute ?? selectedValue,
        count: 0,
        isSelected: true,
      });
  }
  return values;
}

/** Returns the specifications that most results have, and the filtered ones, in display order. */
function selectSpecFacets(
  index: SearchIndex,
  valuesByFacet: ValuesByFacet,
  { selectedSpecs }: CompiledFilters,
  totalCount: number,
): SpecFacet[] {
  const { attributes, definitions } = index;
  const specFacets: SpecFacet[] = [];
  valuesByFacet.forEach((values, { field, key }) => {
    if (
      field !== FIELDS.spec ||
      selectedSpecs.has(key) ||
      sumCounts(values) < totalCount * MIN_SPEC_COVERAGE
    )
      return;
    const definition = definitions.getSpecDefinition(key);
    if (definition.filterable) specFacets.push({ definition, values });
  });
  if (specFacets.length > MAX_SPEC_FACETS) {
    specFacets
      .sort((a, b) => sumCounts(b.values) - sumCounts(a.values))
      .splice(MAX_SPEC_FACETS);
  }
  selectedSpecs.forEach((selectedValues, key) =>
    specFacets.push({
      definition: definitions.getSpecDefinition(key),
      values: listValues(
        index,
        valuesByFacet,
        attributes.specs.get(key),
        selectedValues,
      ),
    }),
  );
  return specFacets.sort((a, b) =>
    compareSpecDefinitions(a.definition, b.definition),
  );
}

/** Serializes the collector's counts as the API's `Facets`. */
export function encodeFacets(
  index: SearchIndex,
  filters: CompiledFilters,
  {
    attributeCounts,
    totalCount,
    inStockCount,
    minPrice,
    maxPrice,
  }: ResultCollector,
  getCategoryBonus: CategoryBonus = () => 0,
): EncodedJson {
  const valuesByFacet = groupCounts(index, attributeCounts);
  const brands = listValues(
    index,
    valuesByFacet,
    index.attributes.brands,
    filters.selectedBrands,
  );
  const categories = valuesByFacet.get(index.attributes.categories) ?? [];
  const specs = selectSpecFacets(index, valuesByFacet, filters, totalCount).map(
    ({ definition, values }) => encodeSpecFacet(definition, values),
  );
  const compareCategories = (a: ValueCount, b: ValueCount): number =>
    getCategoryBonus(b.attribute.id!) - getCategoryBonus(a.attribute.id!) ||
    compareByCount(a, b);
  return (
    `{"brands":${encodeValues(brands, MAX_BRAND_VALUES)},` +
    `"categories":${encodeValues(categories, MAX_CATEGORY_VALUES, compareCategories)},` +
    `"price":${encodeRange(minPrice, maxPrice)},"specs":${joinJson(specs)},"inStockCount":${inStockCount}}`
  );
}
