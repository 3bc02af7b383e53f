import type { OrderRequest } from '@avdar/domain';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/errors';
import type { Shopper } from '../auth';
import {
  cancelInvoice,
  createInvoice,
  ensureInvoice,
  type IssuedInvoice,
  verifyPayments,
} from '../payments';
import { insertOrder } from './orderInsertion';

// Each further attempt means that another device placed a different order meanwhile.
const MAX_INSERTION_ATTEMPTS = 4;

/** Throws unless the pending order's invoice is certain never to be paid. */
async function cancelReplacedInvoice(
  context: ServerContext,
  orderId: string,
  invoice: IssuedInvoice,
): Promise<void> {
  const logFailure = (error: unknown): void =>
    context.logger.warn(
      { err: error, invoiceId: invoice.id },
      'invoice replacement failed',
    );

  const result = await cancelInvoice(context, invoice).catch(logFailure);
  if (result === 'cancelled') return;
  if (result !== 'already_paid') {
    throw new ApiError(
      'PAYMENT_UNAVAILABLE',
      "QPay did not cancel the invoice of the cart's pending order",
      { orderId },
    );
  }
  // If this check fails or lags, reconciliation repeats it.
  await verifyPayments(context, invoice).catch(logFailure);
  throw new ApiError(
    'ORDER_ALREADY_PAID',
    "the cart's previous order has been paid",
    { orderId },
  );
}

/** Returns the order's id. Every gateway call happens between transactions. */
export async function placeOrder(
  context: ServerContext,
  shopper: Shopper,
  request: OrderRequest,
): Promise<string> {
  let replacedOrderId: string | undefined;
  for (
    let attemptIndex = 0;
    attemptIndex < MAX_INSERTION_ATTEMPTS;
    attemptIndex++
  ) {
    const result = await context.database
      .transaction()
      .execute(transaction =>
        insertOrder(transaction, shopper, request, replacedOrderId),
      );

    if (result.type === 'blocked') {
      await cancelReplacedInvoice(context, result.orderId, result.invoice);
      replacedOrderId = result.orderId;
      continue;
    }
    if (result.type === 'inserted' && result.attempt)
      await createInvoice(context, result.attempt);
    else await ensureInvoice(context, result.orderId);
    return result.orderId;
  }
  throw new ApiError(
    'CART_CHANGED',
    'other requests are placing orders from this cart',
  );
}
