import type { LocalizedText } from '@avdar/domain';

import {
  compareSpecDefinitions,
  NO_UNIT,
  type SpecDefinition,
  type SpecValue,
} from '../../catalog/specs';
import type { Attribute, Facet } from '../indexing/AttributeTable';
import { appendToGroup } from '../indexing/groups';
import type { SearchIndex } from '../indexing/SearchIndex';
import type { CategoryBonus } from '../query/categoryBonus';
import { type EncodedJson, encodeJsonPrefix } from './encodedJson';
import type { CompiledFilters } from './filters';
import type { ResultCollector } from './ResultCollector';

const MAX_BRAND_VALUES = 200;
const MAX_CATEGORY_VALUES = 30;
const MAX_SPEC_VALUES = 50;
const MAX_SPEC_FACETS = 12;
/** A specification suits the results when at least this share of them have it. */
const MIN_SPEC_COVERAGE = 0.2;
/** A specification is numeric when at least this share of its products give a number in one unit. */
const MIN_NUMERIC_SHARE = 0.8;

interface ValueCount {
  attribute: SpecValue & Partial<Attribute>;
  count: number;
  isSelected: boolean;
}

const specHeaders = new WeakMap<
  SpecDefinition,
  { unit: LocalizedText; json: EncodedJson }
>();

const sumCounts = (values: ValueCount[]): number =>
  values.reduce((sum, { count }) => sum + count, 0);

const compareByCount = (a: ValueCount, b: ValueCount): number =>
  b.count - a.count || (a.attribute.value < b.attribute.value ? -1 : 1);

const getAmount = ({ attribute }: ValueCount): number =>
  attribute.quantity?.amount ?? Number.MAX_VALUE;

const compareByAmount = (a: ValueCount, b: ValueCount): number =>
  getAmount(a) - getAmount(b) || compareByCount(a, b);

/** Keeps the selected values and the `limit` most frequent ones, without sorting the rest. */
function limitValues(values: ValueCount[], limit: number): ValueCount[] {
  if (values.length <= limit) return values;
  const counts = Int32Array.from(values, value => value.count).sort();
  const minCount = counts[values.length - limit]!;
  let tieCount = counts.lastIndexOf(minCount) + 1 - (values.length - limit);
  return values.filter(
    ({ count, isSelected }) =>
      count > minCount || (count === minCount && tieCount-- > 0) || isSelected,
  );
}

function encodeValues(
  values: ValueCount[],
  limit: number,
  compareValues = compareByCount,
): EncodedJson {
  let json = '';
  for (const { attribute, count } of limitValues(values, limit).sort(
    compareValues,
  )) {
    attribute.jsonPrefix ??= encodeJsonPrefix({
      value: attribute.value,
      label: attribute.label,
    });
    json += `${json && ','}${attribute.jsonPrefix}"count":${count}}`;
  }
  return `[${json}]`;
}

function encodeRange(min: number, max: number): EncodedJson {
  return min <= max ? `{"min":${min},"max":${max}}` : 'null';
}

function encodeSpecHeader(
  definition: SpecDefinition,
  unit: LocalizedText,
): EncodedJson {
  let header = specHeaders.get(definition);
  if (header?.unit !== unit) {
    const { key, label } = definition;
    header = { unit, json: encodeJsonPrefix({ key, label, unit }) };
    specHeaders.set(definition, header);
  }
  return header.json;
}

function encodeSpecFacet(
  definition: SpecDefinition,
  values: ValueCount[],
): EncodedJson {
  let unit;
  let [min, max, numericCount] = [Infinity, -Infinity, 0];
  for (const {
    attribute: { quantity },
    count,
  } of values) {
    unit ??= quantity?.unit;
    if (!quantity || quantity.unit.en !== unit?.en) continue;
    min = Math.min(min, quantity.amount);
    max = Math.max(max, quantity.amount);
    numericCount += count;
  }
  const isNumeric = numericCount >= sumCounts(values) * MIN_NUMERIC_SHARE;
  return (
    encodeSpecHeader(
      definition,
      isNumeric ? (unit ?? definition.unit) : NO_UNIT,
    ) +
    `"range":${isNumeric ? encodeRange(min, max) : 'null'},` +
    `"values":${encodeValues(values, MAX_SPEC_VALUES, isNumeric ? compareByAmount : compareByCount)}}`
  );
}

/** Serializes the collector's counts as the API's `Facets`. */
export function encodeFacets(
  { attributes, definitions }: SearchIndex,
  { selectedBrands, selectedSpecs }: CompiledFilters,
  collector: ResultCollector,
  getCategoryBonus: CategoryBonus = () => 0,
): EncodedJson {
  const valuesByFacet = new Map<Facet | undefined, ValueCount[]>();
  for (let id = 0; id < attributes.list.length; id++) {
    const count = collector.attributeCounts[id]!;
    if (count === 0) continue;
    const attribute = attributes.list[id]!;
    appendToGroup(valuesByFacet, attribute.facet, {
      attribute,
      count,
      isSelected: false,
    });
  }

  function listValues(
    facet: Facet | undefined,
    selectedValues: SpecValue[] = [],
  ): ValueCount[] {
    const values = valuesByFacet.get(facet) ?? [];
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

  const suitableKeys: { key: string; count: number }[] = [];
  valuesByFacet.forEach((values, facet) => {
    if (
      !facet ||
      facet === attributes.brands ||
      facet === attributes.categories
    )
      return;
    const { key } = facet;
    const count = sumCounts(values);
    if (
      count < collector.totalCount * MIN_SPEC_COVERAGE ||
      selectedSpecs.has(key)
    )
      return;
    if (definitions.getSpecDefinition(key).filterable)
      suitableKeys.push({ key, count });
  });
  const specFacets = suitableKeys
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_SPEC_FACETS)
    .map(({ key }) => key)
    .concat([...selectedSpecs.keys()])
    .map(key => definitions.getSpecDefinition(key))
    .sort(compareSpecDefinitions)
    .map(definition =>
      encodeSpecFacet(
        definition,
        listValues(
          attributes.specs.get(definition.key),
          selectedSpecs.get(definition.key),
        ),
      ),
    );

  const compareCategories = (a: ValueCount, b: ValueCount): number =>
    getCategoryBonus(b.attribute.id!) - getCategoryBonus(a.attribute.id!) ||
    compareByCount(a, b);

  return (
    `{"brands":${encodeValues(listValues(attributes.brands, selectedBrands), MAX_BRAND_VALUES)},` +
    `"categories":${encodeValues(listValues(attributes.categories), MAX_CATEGORY_VALUES, compareCategories)},` +
    `"price":${encodeRange(collector.minPrice, collector.maxPrice)},` +
    `"specs":[${specFacets.join()}],"inStockCount":${collector.inStockCount}}`
  );
}
