import {
  MAX_FILTER_VALUE_LENGTH,
  MAX_FILTER_VALUES,
  parseMoney,
  productSortSchema,
  SPEC_PARAM_PREFIXES,
} from '@avdar/domain';

import type { ListingRouteParams } from '@app/navigation/types';

/** The text, order and filters of a product list, under the names that the URL and the API share. */
export type ListingParams = Readonly<Record<string, string[]>>;

/** Returns the canonical form of a typed or linked value, or undefined if it is invalid. */
export type ValueParser = (text: string) => string | undefined;

export const parsePrice: ValueParser = text => parseMoney(text)?.toString();

// A comma before exactly three digits groups thousands; any other is a decimal comma.
export const parseMeasure: ValueParser = text =>
  /^-?\d{1,15}(\.\d{1,6})?$/.exec(
    text.replace(/\s|,(?=\d{3}\b)/g, '').replace(',', '.'),
  )?.[0];

const parseText: ValueParser = text =>
  text.trim().slice(0, MAX_FILTER_VALUE_LENGTH) || undefined;

/** Keyed by a parameter's name, or by its prefix for specification filters. */
const VALUE_PARSERS = new Map<string, ValueParser>([
  ['q', parseText],
  [
    'sort',
    text => productSortSchema.exclude(['relevance']).safeParse(text).data,
  ],
  ['category', parseText],
  ['brand', parseText],
  ['minPrice', parsePrice],
  ['maxPrice', parsePrice],
  ['inStock', text => (text === 'true' ? text : undefined)],
  ['storeId', parseText],
  [SPEC_PARAM_PREFIXES.values, parseText],
  [SPEC_PARAM_PREFIXES.min, parseMeasure],
  [SPEC_PARAM_PREFIXES.max, parseMeasure],
]);

const REPEATABLE_KINDS = ['brand', SPEC_PARAM_PREFIXES.values];

/** Splits `spec.color` into the kind `spec.` and the key `color`. Other names are their own kind. */
export function splitParamName(name: string): {
  kind: string;
  specKey: string;
} {
  const [, kind = name, specKey = ''] = /^(\w+\.)(.+)$/.exec(name) ?? [];
  return { kind, specKey };
}

/** Drops unknown and invalid parameters, so that an edited or tracked link still opens. */
export function parseRouteParams(
  routeParams: ListingRouteParams = {},
): ListingParams {
  return Object.fromEntries(
    Object.entries(routeParams).flatMap(([name, texts]) => {
      const { kind } = splitParamName(name);
      const values = [texts ?? []]
        .flat()
        .flatMap(text => VALUE_PARSERS.get(kind)?.(text ?? '') ?? []);
      const maxCount = REPEATABLE_KINDS.includes(kind) ? MAX_FILTER_VALUES : 1;
      return values.length > 0
        ? [[name, [...new Set(values)].slice(0, maxCount)]]
        : [];
    }),
  );
}

function listParamPairs(
  params: ListingParams,
): [name: string, value: string][] {
  return Object.entries(params).flatMap(([name, values]) =>
    values.map((value): [string, string] => [name, value]),
  );
}

export function formatQueryString(params: ListingParams): string {
  return new URLSearchParams(listParamPairs(params)).toString();
}

export function getParam(
  params: ListingParams,
  name: string,
): string | undefined {
  return params[name]?.[0];
}

export function setParam(
  params: ListingParams,
  name: string,
  value: string | string[] | undefined,
): ListingParams {
  const { [name]: _previousValues, ...otherParams } = params;
  const values = [value ?? []].flat();
  return values.length > 0 ? { ...params, [name]: values } : otherParams;
}

export function toggleParam(
  params: ListingParams,
  name: string,
  value: string,
): ListingParams {
  const values = params[name] ?? [];
  if (values.includes(value))
    return setParam(
      params,
      name,
      values.filter(other => other !== value),
    );
  const isRepeatable = REPEATABLE_KINDS.includes(splitParamName(name).kind);
  return setParam(params, name, isRepeatable ? [...values, value] : value);
}

export function listFilters({
  q: _text,
  sort: _sort,
  ...filters
}: ListingParams): [name: string, value: string][] {
  return listParamPairs(filters);
}

export function clearFilters({ q, sort }: ListingParams): ListingParams {
  return { ...(q && { q }), ...(sort && { sort }) };
}

/** Specifications differ between categories. */
export function omitSpecFilters(params: ListingParams): ListingParams {
  return Object.fromEntries(
    Object.entries(params).filter(([name]) => !splitParamName(name).specKey),
  );
}

export interface ListingControl {
  params: ListingParams;
  onChange: (params: ListingParams) => void;
}

export function scopeToCategory(
  params: ListingParams,
  categoryId: string | undefined,
): ListingParams {
  return categoryId ? setParam(params, 'category', categoryId) : params;
}
