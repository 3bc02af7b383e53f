import * as z from 'zod';

import { localizedTextSchema } from '../common';

/** Dates are calendar days in Ulaanbaatar. */
export const warrantySchema = z.object({
  id: z.string(),
  orderId: z.string(),
  productId: z.string(),
  name: localizedTextSchema,
  imageUrl: z.string().nullable(),
  serial: z.string().nullable(),
  qty: z.int(),
  startsAt: z.iso.date(),
  /** The last covered day; equal to `startsAt` for a product without a warranty. */
  endsAt: z.iso.date(),
});
export type Warranty = z.infer<typeof warrantySchema>;
