import * as z from 'zod';

import { pageQuerySchema, textSchema } from '../common';

export const MAX_QUERY_LENGTH = 500;
export const MAX_FILTER_VALUES = 100;
export const MAX_FILTER_VALUE_LENGTH = 500;
export const MAX_SPEC_FILTERS = 20;

export const productSortSchema = z.enum([
  'relevance',
  'price_asc',
  'price_desc',
  'rating',
]);
export type ProductSort = z.infer<typeof productSortSchema>;

export const searchTextSchema = textSchema.max(MAX_QUERY_LENGTH);

const filterValueSchema = textSchema.max(MAX_FILTER_VALUE_LENGTH);
const repeatableValueSchema = z.union([
  filterValueSchema,
  z.array(filterValueSchema).max(MAX_FILTER_VALUES),
]);
// A form submits an empty field as an empty string, which coercion would read as 0.
const priceBoundSchema = z.preprocess(
  value => (value === '' ? undefined : value),
  z.coerce.number().int().nonnegative().optional(),
);

/** The query string of GET /products. Specification filters are the remaining keys. */
export const productQueryParamsSchema = pageQuerySchema
  .extend({
    q: searchTextSchema.optional(),
    category: filterValueSchema
      .optional()
      .describe('Id or name. Includes descendant categories.'),
    brand: repeatableValueSchema
      .optional()
      .describe('Ids or names, repeated or comma-separated.'),
    minPrice: priceBoundSchema.optional(),
    maxPrice: priceBoundSchema.optional(),
    inStock: z.stringbool().optional(),
    storeId: filterValueSchema
      .optional()
      .describe('Only products in stock at this location.'),
    sort: z
      .enum([...productSortSchema.options, 'price'])
      .default('relevance')
      .transform(sort => (sort === 'price' ? 'price_asc' : sort)),
  })
  .catchall(repeatableValueSchema);
export type ProductQueryParams = z.infer<typeof productQueryParamsSchema>;

/** A product passes when its value is one of `values` (if any) and lies within the inclusive bounds. */
export interface SpecFilter {
  values?: string[];
  min?: number;
  max?: number;
}

export const SPEC_PARAM_PREFIXES = {
  values: 'spec.',
  min: 'minSpec.',
  max: 'maxSpec.',
} as const satisfies Record<keyof SpecFilter, string>;

export interface ProductFilters {
  category?: string;
  brands?: string[];
  minPrice?: number;
  maxPrice?: number;
  specs?: Record<string, SpecFilter>;
  inStock?: boolean;
  storeId?: string;
}

export interface ProductQuery extends ProductFilters {
  q?: string;
  sort?: ProductSort;
  limit?: number;
  cursor?: string;
}
