import type { LocalizedText } from '@avdar/domain';

import {
  NO_UNIT,
  type SpecDefinition,
  type SpecValue,
} from '../../catalog/specs';
import type { Attribute } from '../indexing/AttributeTable';
import { type EncodedJson, encodeJsonPrefix } from './encodedJson';

const MAX_SPEC_VALUES = 50;
/** A specification is numeric when at least this share of its products give a number in one unit. */
const MIN_NUMERIC_FRACTION = 0.8;

export interface ValueCount {
  /** A selected value that no product has is not an `Attribute`. */
  attribute: SpecValue & Partial<Attribute>;
  count: number;
  isSelected: boolean;
}

const specPrefixes = new WeakMap<
  SpecDefinition,
  { unit: LocalizedText; json: EncodedJson }
>();

export const sumCounts = (values: ValueCount[]): number =>
  values.reduce((sum, { count }) => sum + count, 0);

export const compareByCount = (a: ValueCount, b: ValueCount): number =>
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

export function encodeValues(
  values: ValueCount[],
  limit: number,
  compareValues = compareByCount,
): EncodedJson {
  const sortedValues = limitValues(values, limit).sort(compareValues);
  let json = '[';
  sortedValues.forEach(({ attribute, count }, index) => {
    attribute.jsonPrefix ??= encodeJsonPrefix({
      value: attribute.value,
      label: attribute.label,
      count: null,
    });
    json +=
      attribute.jsonPrefix +
      (count + (index < sortedValues.length - 1 ? '},' : '}'));
  });
  return `${json}]`;
}

export function encodeRange(min: number, max: number): EncodedJson {
  return min <= max ? `{"min":${min},"max":${max}}` : 'null';
}

function encodeSpecPrefix(
  definition: SpecDefinition,
  unit: LocalizedText,
): EncodedJson {
  let prefix = specPrefixes.get(definition);
  if (prefix?.unit.en !== unit.en || prefix.unit.mn !== unit.mn) {
    const { key, label } = definition;
    prefix = {
      unit,
      json: encodeJsonPrefix({ key, label, unit, range: null }),
    };
    specPrefixes.set(definition, prefix);
  }
  return prefix.json;
}

export function encodeSpecFacet(
  definition: SpecDefinition,
  values: ValueCount[],
): EncodedJson {
  let unit;
  let min = Infinity;
  let max = -Infinity;
  let numericCount = 0;
  for (const { attribute, count } of values) {
    const { quantity } = attribute;
    unit ??= quantity?.unit;
    if (!quantity || quantity.unit.en !== unit?.en) continue;
    min = Math.min(min, quantity.amount);
    max = Math.max(max, quantity.amount);
    numericCount += count;
  }
  const isNumeric = numericCount >= sumCounts(values) * MIN_NUMERIC_FRACTION;
  return (
    encodeSpecPrefix(
      definition,
      isNumeric ? (unit ?? definition.unit) : NO_UNIT,
    ) +
    (isNumeric ? encodeRange(min, max) : 'null') +
    `,"values":${encodeValues(values, MAX_SPEC_VALUES, isNumeric ? compareByAmount : compareByCount)}}`
  );
}
