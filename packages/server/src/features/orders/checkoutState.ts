import { sql } from 'kysely';

import type { Database } from '@avdar/database';
import type { Cart } from '@avdar/domain';

import type { Shopper } from '../auth';
import { type IssuedInvoice, OPEN_INVOICE } from '../payments';

export interface PendingOrder {
  id: string;
  userId: string | null;
  pointsUsed: number;
  requestHash: string | null;
  invoice: IssuedInvoice | null;
  isCreatingInvoice: boolean;
}

export interface CheckoutState {
  cart: Cart;
  pendingOrder: PendingOrder | null;
  /** Includes the points that replacing `pendingOrder` refunds. */
  availablePoints: number;
}

/** Reads the cart, its pending order and the buyer's points from one snapshot. */
export async function getCheckoutState(
  database: Database,
  { ownerKey, userId }: Shopper,
): Promise<CheckoutState> {
  const { cart, pendingOrder, pointsBalance } = await database
    .selectFrom(sql`get_cart(${ownerKey})`.as('cart'))
    .select([
      sql<Cart>`cart`.as('cart'),
      sql<number>`coalesce((SELECT points_balance FROM users WHERE id = ${userId}), 0)`.as(
        'pointsBalance',
      ),
      sql<PendingOrder | null>`(
        SELECT json_build_object(
          'id', id, 'userId', user_id, 'pointsUsed', points_used, 'requestHash', request_hash, 'invoice', ${OPEN_INVOICE},
          'isCreatingInvoice', EXISTS (SELECT FROM invoices WHERE order_id = orders.id AND status = 'creating')
        )
        FROM orders WHERE cart_key = cart ->> 'ownerKey' AND status = 'pending_payment' AND expiry_reason IS NULL
      )`.as('pendingOrder'),
    ])
    .executeTakeFirstOrThrow();
  const refundablePoints =
    pendingOrder?.userId === userId ? pendingOrder.pointsUsed : 0;
  return {
    cart,
    pendingOrder,
    availablePoints: pointsBalance + refundablePoints,
  };
}
