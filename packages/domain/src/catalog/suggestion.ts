import * as z from 'zod';

import { languageSchema } from '../common';
import { productSummarySchema } from './product';
import { searchTextSchema } from './productQuery';

/** A shorter query gets an empty list. */
export const MIN_SUGGESTION_QUERY_LENGTH = 2;

export const suggestionQuerySchema = z.object({
  q: searchTextSchema.default(''),
  language: languageSchema.default('mn'),
});
export type SuggestionQuery = z.infer<typeof suggestionQuerySchema>;

/** UTF-16 offsets; `end` is exclusive. */
const textRangeSchema = z.object({ start: z.int(), end: z.int() });
export type TextRange = z.infer<typeof textRangeSchema>;

const suggestionTextSchema = z.object({
  text: z.string(),
  highlights: z.array(textRangeSchema),
});

export const suggestionSchema = z.discriminatedUnion('type', [
  suggestionTextSchema.extend({ type: z.literal('term') }),
  suggestionTextSchema.extend({
    type: z.literal('category'),
    categoryId: z.string(),
    productCount: z.int(),
  }),
  suggestionTextSchema.extend({
    type: z.literal('brand'),
    brandId: z.string(),
    productCount: z.int(),
  }),
  suggestionTextSchema.extend({
    type: z.literal('product'),
    product: productSummarySchema,
  }),
]);
export type Suggestion = z.infer<typeof suggestionSchema>;
