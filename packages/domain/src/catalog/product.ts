import * as z from 'zod';

import { amountSchema, localizedTextSchema } from '../common';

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
