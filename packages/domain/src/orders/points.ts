import * as z from 'zod';

import { amountSchema, createPageSchema, timestampSchema } from '../common';

export const pointsEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  orderId: z.string().nullable(),
  orderNumber: z.string().nullable(),
  delta: z.int(),
  reason: z.enum(['earn', 'spend', 'refund']),
  at: timestampSchema,
});
export type PointsEntry = z.infer<typeof pointsEntrySchema>;

export const pointsPageSchema = createPageSchema(pointsEntrySchema).extend({
  balance: amountSchema,
});
export type PointsPage = z.infer<typeof pointsPageSchema>;

/** One point pays one tugrik, for up to half of the subtotal. */
export function calculateMaxPoints(
  subtotal: number,
  availablePoints: number,
): number {
  return Math.min(availablePoints, Math.floor(subtotal / 2));
}
