import {
  calculateCartSubtotal,
  calculateDeliveryFee,
  calculateMaxPoints,
  type OrderRequest,
  type Quote,
  type QuoteRequest,
} from '@avdar/domain';

import { ApiError } from '../../http/errors';
import type { CheckoutState } from './checkoutState';
import type { Destination } from './destination';

export function calculateQuote(
  {
    cartVersion,
    lines: cartLines,
    pendingOrder,
    availablePoints,
  }: CheckoutState,
  { zone }: Destination,
  request: QuoteRequest,
): Quote {
  const selectedIds = request.productIds && new Set(request.productIds);
  const lines = cartLines.filter(
    line => selectedIds?.has(line.productId) ?? true,
  );
  if (lines.length === 0)
    throw new ApiError('CART_EMPTY', 'the cart has no lines to order');

  const subtotal = calculateCartSubtotal(
    lines.map(({ qty, unitPrice }) => ({ qty, price: unitPrice })),
  );
  const deliveryFee = zone ? calculateDeliveryFee(zone, subtotal) : 0;
  const pointsUsed = Math.min(
    request.pointsUsed,
    calculateMaxPoints(subtotal, availablePoints),
  );
  return {
    cartVersion,
    lines,
    subtotal,
    deliveryFee,
    pointsUsed,
    total: subtotal + deliveryFee - pointsUsed,
    availablePoints,
    etaDays: zone?.etaDays ?? null,
    pendingOrderId: pendingOrder?.id ?? null,
  };
}

/** Returns the current quote, provided that it is the one the buyer saw and that stock covers it. */
export function confirmQuote(
  state: CheckoutState,
  destination: Destination,
  request: OrderRequest,
): Quote {
  const { cartVersion } = state;
  if (cartVersion !== request.cartVersion) {
    throw new ApiError(
      'CART_CHANGED',
      `cartVersion is ${request.cartVersion}, but the cart has version ${cartVersion}`,
      { cartVersion },
    );
  }

  const quote = calculateQuote(state, destination, request);
  const shortages = quote.lines
    .filter(line => line.qty > line.availableQty)
    .map(({ productId, availableQty }) => ({ productId, availableQty }));
  if (shortages.length > 0) {
    throw new ApiError(
      'INSUFFICIENT_STOCK',
      'the quantities of details.lines exceed the available stock',
      { lines: shortages },
    );
  }
  if (quote.total !== request.expectedTotal) {
    throw new ApiError(
      'TOTAL_CHANGED',
      `expectedTotal is ${request.expectedTotal}, but the total is ${quote.total}`,
      { total: quote.total },
    );
  }
  return quote;
}
