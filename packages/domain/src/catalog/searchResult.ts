import * as z from 'zod';

import { createPageSchema, localizedTextSchema } from '../common';
import { productSummarySchema } from './product';

/** `count` applies every filter except the facet's own. A selected value stays listed at count 0. */
export const facetValueSchema = z.object({
  /** What to send back as the filter's value. */
  value: z.string(),
  label: localizedTextSchema,
  count: z.int(),
});
export type FacetValue = z.infer<typeof facetValueSchema>;

const numberRangeSchema = z.object({ min: z.number(), max: z.number() });
export type NumberRange = z.infer<typeof numberRangeSchema>;

export const specFacetSchema = z.object({
  key: z.string(),
  label: localizedTextSchema,
  /** The unit of `range`; empty for text and for plain counts. */
  unit: localizedTextSchema,
  /** Null unless the specification is numeric. */
  range: numberRangeSchema.nullable(),
  values: z.array(facetValueSchema),
});
export type SpecFacet = z.infer<typeof specFacetSchema>;

export const facetsSchema = z.object({
  brands: z.array(facetValueSchema),
  /** The categories that the results belong to directly. */
  categories: z.array(facetValueSchema),
  /** Ignores the price filter; null when no product passes the other filters. */
  price: numberRangeSchema.nullable(),
  specs: z.array(specFacetSchema),
  inStockCount: z.int(),
});
export type Facets = z.infer<typeof facetsSchema>;

export const productPageSchema = createPageSchema(productSummarySchema).extend({
  /** Includes partial matches. */
  totalCount: z.int(),
  /** Results from this index on, counted across pages, match only part of the query. */
  fullMatchCount: z.int(),
  /** The text that was searched after a typo or keyboard layout was corrected. */
  correctedQuery: z.string().nullable(),
  /** Words that match no product and were ignored. */
  droppedWords: z.array(z.string()),
  facets: facetsSchema,
});
export type ProductPage = z.infer<typeof productPageSchema>;
