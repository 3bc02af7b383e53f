import { hash } from 'node:crypto';

import { sql } from 'kysely';

import type { Database } from '@avdar/database';
import type { OrderRequest } from '@avdar/domain';

import { ApiError } from '../../http/errors';
import type { Shopper } from '../auth';
import {
  expireOrder,
  type InvoiceAttempt,
  type IssuedInvoice,
  recordInvoiceAttempt,
} from '../payments';
import { getCheckoutState } from './checkoutState';
import { getDestination } from './destination';
import { confirmQuote } from './quote';

type InsertionResult =
  | { type: 'inserted'; orderId: string; attempt?: InvoiceAttempt }
  | { type: 'repeated'; orderId: string }
  /** The cart's pending order has an invoice, which must be cancelled outside the transaction. */
  | { type: 'blocked'; orderId: string; invoice: IssuedInvoice };

/** Locks the cart, then its pending order, which gets no new invoice while it is locked. Returns the cart's key. */
async function lockCheckout(
  transaction: Database,
  ownerKey: string,
): Promise<string> {
  const { cartKey } = await transaction
    .selectNoFrom(sql<string>`lock_cart(${ownerKey})`.as('cartKey'))
    .executeTakeFirstOrThrow();
  await sql`
    SELECT FROM orders WHERE cart_key = ${cartKey} AND status = 'pending_payment' AND expiry_reason IS NULL FOR NO KEY UPDATE
  `.execute(transaction);
  return cartKey;
}

function getGuestContact({ guestName, guestPhone }: OrderRequest): {
  guestName: string;
  guestPhone: string;
} {
  if (!guestName || !guestPhone)
    throw new ApiError(
      'INVALID_REQUEST',
      'a guest order requires guestName and guestPhone',
    );
  return { guestName, guestPhone };
}

/**
 * Inserts the order in place of the cart's pending one. `replacedOrderId` is the pending order that
 * this request found in an earlier attempt; any other was placed concurrently.
 */
export async function insertOrder(
  transaction: Database,
  shopper: Shopper,
  request: OrderRequest,
  replacedOrderId?: string,
): Promise<InsertionResult> {
  const { ownerKey, userId } = shopper;
  const { idempotencyKey, ...requestContent } = request;
  const cartKey = await lockCheckout(transaction, ownerKey);

  const repeatedOrder = await transaction
    .selectFrom('orders')
    .select('id')
    .where(
      sql<boolean>`id = ANY (ARRAY(
        SELECT id FROM orders WHERE channel = 'online' AND idempotency_key = ${idempotencyKey}
        UNION ALL SELECT order_id FROM order_key_aliases WHERE idempotency_key = ${idempotencyKey}
      ))`,
    )
    .where(({ or }) => or({ ownerKey, cartKey }))
    .executeTakeFirst();
  if (repeatedOrder) return { type: 'repeated', orderId: repeatedOrder.id };
  if (cartKey !== ownerKey)
    throw new ApiError(
      'UNAUTHENTICATED',
      "this guest has signed in; use the customer's token",
    );

  const guestContact = userId ? null : getGuestContact(request);
  const destination = await getDestination(transaction, request, userId);
  const state = await getCheckoutState(transaction, shopper, request);
  const quote = confirmQuote(state, destination, request);
  const requestHash = hash('sha256', JSON.stringify(requestContent));

  if (state.pendingOrder) {
    const { id: orderId, invoice, isCreatingInvoice } = state.pendingOrder;
    const isConcurrent =
      isCreatingInvoice || orderId !== (replacedOrderId ?? orderId);
    // The same order from a second device, which has its own idempotency key.
    if (isConcurrent && state.pendingOrder.requestHash === requestHash) {
      await transaction
        .insertInto('orderKeyAliases')
        .values({ idempotencyKey, orderId })
        .execute();
      return { type: 'repeated', orderId };
    }
    if (invoice) return { type: 'blocked', orderId, invoice };
    await expireOrder(transaction, orderId, 'replaced');
  }

  const { id: orderId } = await transaction
    .insertInto('orders')
    .values({
      idempotencyKey,
      requestHash,
      ownerKey,
      cartKey,
      userId,
      ...guestContact,
      fulfilment: request.fulfilment,
      storeId: destination.storeId,
      addressSnapshot: destination.address,
      etaDays: quote.etaDays,
      subtotal: quote.subtotal,
      deliveryFee: quote.deliveryFee,
      pointsUsed: quote.pointsUsed,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const linesJson = JSON.stringify(quote.lines, [
    'productId',
    'qty',
    'unitPrice',
  ]);
  await sql`SELECT insert_order_lines(${orderId}, ${linesJson})`.execute(
    transaction,
  );
  return {
    type: 'inserted',
    orderId,
    attempt: await recordInvoiceAttempt(transaction, orderId),
  };
}
