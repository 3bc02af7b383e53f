import * as z from 'zod';

import { productSummarySchema } from '../catalog';
import { timestampSchema } from '../common';

export const MAX_WISHLIST_SIZE = 200;

export const wishlistItemSchema = z.object({
  productId: z.string(),
  addedAt: timestampSchema,
  product: productSummarySchema,
});
export type WishlistItem = z.infer<typeof wishlistItemSchema>;
