import * as z from 'zod';

import { amountSchema, localizedTextSchema } from '../common';

export const MAX_CART_LINES = 250;
export const MAX_LINE_QTY = 999;

export const cartChannelSchema = z.enum(['app', 'web', 'store']);

export const cartLineSchema = z.object({
  productId: z.string(),
  qty: z.int(),
  /** The current unit price, which is the one charged. */
  price: amountSchema,
  priceAtAdd: amountSchema,
  name: localizedTextSchema,
  imageUrl: z.string().nullable(),
  active: z.boolean(),
  /** The channel that added the line. */
  channel: cartChannelSchema,
  /** Increases with each line added. */
  sortOrder: z.int(),
  /** Available units by location id; locations with none are omitted. */
  stock: z.record(z.string(), z.int()),
});
export type CartLine = z.infer<typeof cartLineSchema>;

export const cartSchema = z.object({
  ownerKey: z.string(),
  /** Increases when a quantity changes; prices and stock change without it. */
  version: z.int(),
  lines: z.array(cartLineSchema),
  subtotal: amountSchema,
});
export type Cart = z.infer<typeof cartSchema>;

export function calculateCartSubtotal(
  lines: Pick<CartLine, 'qty' | 'price'>[],
): number {
  return lines.reduce((sum, line) => sum + line.qty * line.price, 0);
}
