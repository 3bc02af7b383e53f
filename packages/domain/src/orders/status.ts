import * as z from 'zod';

export const fulfilmentSchema = z.enum(['delivery', 'pickup']);
export type Fulfilment = z.infer<typeof fulfilmentSchema>;

export const orderStatusSchema = z.enum([
  'pending_payment',
  'paid',
  'processing',
  'shipped',
  'ready_for_pickup',
  'delivered',
  'picked_up',
  'expired',
  'cancelled',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const expiryReasonSchema = z.enum([
  'timeout',
  'replaced',
  'out_of_stock',
  'sold_in_store',
]);
export type ExpiryReason = z.infer<typeof expiryReasonSchema>;

/** The statuses of an order that completes, in order. The database enforces the transitions. */
export const FULFILMENT_STATUSES: Record<Fulfilment, OrderStatus[]> = {
  delivery: ['pending_payment', 'paid', 'processing', 'shipped', 'delivered'],
  pickup: [
    'pending_payment',
    'paid',
    'processing',
    'ready_for_pickup',
    'picked_up',
  ],
};

export function isConfirmedStatus(status: OrderStatus): boolean {
  return !['pending_payment', 'expired', 'cancelled'].includes(status);
}
