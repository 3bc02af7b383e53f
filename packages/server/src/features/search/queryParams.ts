import {
  MAX_SPEC_FILTERS,
  type ProductQuery,
  type ProductQueryParams,
  SPEC_PARAM_PREFIXES,
  type SpecFilter,
} from '@avdar/domain';

import { ApiError } from '../../http/errors';

const SPEC_FILTER_FIELDS = Object.keys(
  SPEC_PARAM_PREFIXES,
) as (keyof SpecFilter)[];

function listValues(value: string | string[]): string[] {
  return (Array.isArray(value) ? value : [value]).filter(text => text.trim());
}

function parseBound(name: string, values: string[]): number {
  const bound = Number(values[0]);
  if (values.length > 1 || !Number.isFinite(bound)) {
    throw new ApiError('INVALID_REQUEST', `${name} must be one number`);
  }
  return bound;
}

function parseSpecFilters(params: ProductQueryParams): ProductQuery['specs'] {
  const filters = new Map<string, SpecFilter>();
  for (const name in params) {
    const field = SPEC_FILTER_FIELDS.find(candidate =>
      name.startsWith(SPEC_PARAM_PREFIXES[candidate]),
    );
    const values = field ? listValues(params[name]!) : [];
    if (!field || values.length === 0) continue;
    const key = name.slice(SPEC_PARAM_PREFIXES[field].length);
    filters.set(key, {
      ...filters.get(key),
      [field]: field === 'values' ? values : parseBound(name, values),
    });
  }
  if (filters.size > MAX_SPEC_FILTERS) {
    throw new ApiError(
      'INVALID_REQUEST',
      `${filters.size} specification keys are filtered; the limit is ${MAX_SPEC_FILTERS}`,
    );
  }
  return filters.size > 0 ? Object.fromEntries(filters) : undefined;
}

/** An empty parameter is no filter. */
export function parseProductQuery(params: ProductQueryParams): ProductQuery {
  const {
    q,
    category,
    minPrice,
    maxPrice,
    inStock,
    storeId,
    sort,
    limit,
    cursor,
  } = params;
  const brands = listValues(params.brand ?? []);
  const specs = parseSpecFilters(params);
  return {
    q,
    category,
    brands,
    minPrice,
    maxPrice,
    specs,
    inStock,
    storeId,
    sort,
    limit,
    cursor,
  };
}
