import * as z from 'zod';

import { localizedTextSchema } from '../common';

export const categoryReferenceSchema = z.object({
  id: z.string(),
  name: localizedTextSchema,
});
export type CategoryReference = z.infer<typeof categoryReferenceSchema>;

/** A node of the category tree. The API lists the nodes depth first. */
export const categorySchema = categoryReferenceSchema.extend({
  parentId: z.string().nullable(),
  /** Active products in the category and its descendants. */
  productCount: z.int(),
  image: z.string().nullable(),
});
export type Category = z.infer<typeof categorySchema>;
