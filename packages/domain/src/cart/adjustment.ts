import * as z from 'zod';

import { localizedTextSchema } from '../common';

/** A line whose summed quantity the merge at sign-in could not keep. */
export const cartAdjustmentSchema = z.object({
  productId: z.string(),
  name: localizedTextSchema,
  requestedQty: z.int(),
  /** 0 if the cart had no room for another line. */
  qty: z.int(),
});
export type CartAdjustment = z.infer<typeof cartAdjustmentSchema>;
