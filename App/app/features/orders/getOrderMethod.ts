import type { Fulfilment, OrderSummary } from '@avdar/domain';

/** A store sale is stored as a pickup, but the buyer did not order it in advance. */
export function getOrderMethod(order: OrderSummary): Fulfilment | 'store' {
  return order.channel === 'store' ? 'store' : order.fulfilment;
}
