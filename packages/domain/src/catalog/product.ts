import * as z from 'zod';

import { amountSchema, localizedTextSchema } from '../common';
import { categoryReferenceSchema } from './category';

export const availabilitySchema = z.enum([
  'deliverable',
  'stores_only',
  'sold_out',
]);
export type Availability = z.infer<typeof availabilitySchema>;

/** What a list shows of a product. */
export const productSummarySchema = z.object({
  id: z.string(),
  name: localizedTextSchema,
  brandId: z.string(),
  brandName: z.string(),
  categoryId: z.string(),
  price: amountSchema,
  images: z.array(z.string()),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  availability: availabilitySchema,
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

export const specRowSchema = z.object({
  key: z.string(),
  label: localizedTextSchema,
  value: localizedTextSchema,
});
export type SpecRow = z.infer<typeof specRowSchema>;

export const productSchema = productSummarySchema.extend({
  specs: z.record(z.string(), z.string()),
  /** `specs`, translated and in display order. */
  specRows: z.array(specRowSchema),
  /** From the root category down to the product's own. */
  categoryPath: z.array(categoryReferenceSchema),
  similarIds: z.array(z.string()),
  warrantyMonths: z.int(),
  active: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;
