import * as z from 'zod';

import { localizedTextSchema } from '../common';

/** A line whose summed quantity the merge at sign-in could not keep. */
export const cartAdjustmentSchema = z.object({
  productId: z.string(),
  name: localizedTextSchema,
  requestedQty: z.int(),
  qty: z.int(),
});
export type CartAdjustment = z.infer<typeof cartAdjustmentSchema>;
