import * as z from 'zod';

import { storeSchema } from '../catalog';
import {
  amountSchema,
  localizedTextSchema,
  phoneSchema,
  timestampSchema,
} from '../common';
import { invoiceSchema } from './invoice';
import { orderNumberSchema } from './orderNumber';
import {
  expiryReasonSchema,
  fulfilmentSchema,
  orderStatusSchema,
} from './status';
import { warrantySchema } from './warranty';

export const orderLineSchema = z.object({
  productId: z.string(),
  name: localizedTextSchema,
  imageUrl: z.string().nullable(),
  qty: z.int(),
  unitPrice: amountSchema,
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderAmountsSchema = z.object({
  subtotal: amountSchema,
  deliveryFee: amountSchema,
  pointsUsed: amountSchema,
  total: amountSchema,
});
export type OrderAmounts = z.infer<typeof orderAmountsSchema>;

export const refundSchema = z.object({
  id: z.string(),
  amount: amountSchema,
  reason: z.enum([
    'order_cancelled',
    'order_expired',
    'out_of_stock',
    'amount_mismatch',
    'duplicate_payment',
  ]),
  /** Null while the refund is due. */
  settledAt: timestampSchema.nullable(),
});
export type Refund = z.infer<typeof refundSchema>;

/** An order without its invoice, whose QR code and bank links would dominate a list. */
export const orderSummarySchema = orderAmountsSchema.extend({
  id: z.string(),
  number: z.string(),
  channel: z.enum(['online', 'store']),
  userId: z.string().nullable(),
  guestName: z.string().nullable(),
  guestPhone: z.string().nullable(),
  lines: z.array(orderLineSchema),
  fulfilment: fulfilmentSchema,
  addressSnapshot: z
    .object({
      province: z.string(),
      district: z.string(),
      khoroo: z.string(),
      detail: z.string(),
      phone: z.string(),
    })
    .nullable(),
  /** A calendar day in Ulaanbaatar; null for pickup and before payment. */
  estimatedDeliveryDate: z.iso.date().nullable(),
  storeId: z.string().nullable(),
  store: storeSchema
    .pick({ name: true, address: true, hours: true })
    .nullable(),
  status: orderStatusSchema,
  statusHistory: z.array(
    z.object({ status: orderStatusSchema, at: timestampSchema }),
  ),
  expiryReason: expiryReasonSchema.nullable(),
  invoiceId: z.string().nullable(),
  pointsEarned: amountSchema,
  /** Points that delivery or pickup will credit. */
  pointsPending: amountSchema,
  warranties: z.array(warrantySchema),
  refunds: z.array(refundSchema),
  createdAt: timestampSchema,
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const orderSchema = orderSummarySchema.extend({
  /** Null unless the order can be paid now. */
  invoice: invoiceSchema.nullable(),
  /** Time left to pay when the response was built, so that a countdown needs no device clock. */
  expiresInMs: z.int(),
});
export type Order = z.infer<typeof orderSchema>;

export const orderLookupSchema = z.object({
  phone: phoneSchema,
  number: orderNumberSchema,
});
export type OrderLookup = z.infer<typeof orderLookupSchema>;
