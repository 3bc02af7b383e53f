import * as z from 'zod';

import {
  cartAdjustmentSchema,
  cartLineSchema,
  cartOperationSchema,
  cartSchema,
} from '@avdar/domain';

const localLineSchema = cartLineSchema.extend({
  /** False until the server has returned the line. */
  isStockKnown: z.boolean(),
});
export type LocalLine = z.infer<typeof localLineSchema>;

export const pendingOperationSchema = z.object({
  operation: cartOperationSchema,
  /** What to display while the server's cart lacks the product. */
  line: localLineSchema,
  /** The position in the queue. */
  sequence: z.number(),
});
export type PendingOperation = z.infer<typeof pendingOperationSchema>;

const rejectionSchema = pendingOperationSchema.extend({ code: z.string() });
export type Rejection = z.infer<typeof rejectionSchema>;

export const snapshotSchema = z.object({
  serverCart: cartSchema.nullable(),
  rejections: z.array(rejectionSchema),
  adjustments: z.array(cartAdjustmentSchema),
  /** Operations that `serverCart` includes, in case the app is killed before their keys are removed. */
  settledIds: z.array(z.string()),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
