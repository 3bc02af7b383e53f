import * as z from 'zod';

import { MAX_CART_LINES } from '../cart';
import {
  amountSchema,
  keySchema,
  phoneSchema,
  requiredTextSchema,
  uuidSchema,
} from '../common';
import { deliveryAddressSchema } from '../regions';
import { orderAmountsSchema, orderLineSchema } from './order';
import { fulfilmentSchema } from './status';

export const MAX_GUEST_NAME_LENGTH = 100;

export const guestContactSchema = z.object({
  guestName: requiredTextSchema.max(MAX_GUEST_NAME_LENGTH),
  guestPhone: phoneSchema,
});

const checkoutSchema = z.object({
  fulfilment: fulfilmentSchema,
  storeId: keySchema.nullish(),
  addressId: uuidSchema.nullish(),
  address: deliveryAddressSchema.nullish(),
  /** Clamped to what the buyer may spend. */
  pointsUsed: amountSchema.default(0),
  /** Orders only these lines of the cart. */
  productIds: z.array(keySchema).min(1).max(MAX_CART_LINES).nullish(),
});

export const quoteRequestSchema = checkoutSchema.extend({
  /** Gives the delivery fee before the address is complete. */
  province: keySchema.nullish(),
});
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

export const orderRequestSchema = checkoutSchema.extend({
  idempotencyKey: uuidSchema,
  cartVersion: z.int().nonnegative(),
  expectedTotal: amountSchema,
  guestName: guestContactSchema.shape.guestName.nullish(),
  guestPhone: guestContactSchema.shape.guestPhone.nullish(),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

export const quoteLineSchema = orderLineSchema.extend({
  /** At the warehouse for delivery, and at the chosen store for pickup. */
  availableQty: z.int(),
});
export type QuoteLine = z.infer<typeof quoteLineSchema>;

export const quoteSchema = orderAmountsSchema.extend({
  cartVersion: z.int(),
  lines: z.array(quoteLineSchema),
  /** The balance, plus the points of the unpaid order that this one would replace. */
  availablePoints: amountSchema,
  etaDays: z.int().nullable(),
  /** The unpaid order that this one would replace. */
  pendingOrderId: z.string().nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;
