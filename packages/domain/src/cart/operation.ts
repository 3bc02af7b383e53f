import * as z from 'zod';

import { keySchema, uuidSchema } from '../common';
import { cartChannelSchema, cartSchema, MAX_LINE_QTY } from './cart';

export const MAX_CART_OPERATIONS = 500;

const baseOperationSchema = z.object({
  id: uuidSchema,
  productId: keySchema,
  /** Identifies the writer, whose own changes never conflict with its later operations. */
  clientId: keySchema.nullish(),
  /** The cart version that the user saw. Without it, `set` and `remove` are unconditional. */
  baseVersion: z.int().nonnegative().nullish(),
});

export const cartOperationSchema = z.discriminatedUnion('type', [
  baseOperationSchema.extend({
    type: z.literal('add'),
    qty: z
      .int()
      .min(-MAX_LINE_QTY)
      .max(MAX_LINE_QTY)
      .refine(qty => qty !== 0, 'must not be 0'),
  }),
  baseOperationSchema.extend({
    type: z.literal('set'),
    qty: z.int().min(0).max(MAX_LINE_QTY),
  }),
  baseOperationSchema.extend({ type: z.literal('remove') }),
]);
export type CartOperation = z.infer<typeof cartOperationSchema>;

export const cartOperationsRequestSchema = z.object({
  operations: z.array(cartOperationSchema).max(MAX_CART_OPERATIONS),
  channel: cartChannelSchema.exclude(['store']).default('app'),
});
export type CartOperationsRequest = z.infer<typeof cartOperationsRequestSchema>;

export const cartRejectionCodeSchema = z.enum([
  'CART_LINE_CHANGED',
  'CART_FULL',
  'QUANTITY_LIMIT_EXCEEDED',
  'PRODUCT_NOT_FOUND',
  'PRODUCT_UNAVAILABLE',
  'OPERATION_ID_REUSED',
]);

const operationResultSchema = z.discriminatedUnion('status', [
  z.object({ id: z.string(), status: z.literal('applied') }),
  z.object({
    id: z.string(),
    status: z.literal('rejected'),
    code: cartRejectionCodeSchema,
  }),
]);

export const cartOperationsResponseSchema = z.object({
  cart: cartSchema,
  operationResults: z.array(operationResultSchema),
});
export type CartOperationsResponse = z.infer<
  typeof cartOperationsResponseSchema
>;
