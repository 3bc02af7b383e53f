import { sql } from 'kysely';

import type { Database } from '@avdar/database';
import { type Quote, type QuoteRequest, WAREHOUSE_ID } from '@avdar/domain';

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
  cartVersion: number;
  /** The cart's lines, with the stock of the location that would supply them. */
  lines: Quote['lines'];
  pendingOrder: PendingOrder | null;
  /** Includes the points that replacing `pendingOrder` refunds. */
  availablePoints: number;
}

/** Reads the cart, its pending order and the buyer's points from one snapshot. */
export async function getCheckoutState(
  database: Database,
  { ownerKey, userId }: Shopper,
  { fulfilment, storeId }: QuoteRequest,
): Promise<CheckoutState> {
  const locationId = fulfilment === 'pickup' ? storeId : WAREHOUSE_ID;
  const { rows } = await sql<CheckoutState>`
    SELECT
      coalesce((SELECT version FROM carts WHERE owner_key = cart.key), 0) AS cart_version,
      (
        SELECT coalesce(json_agg(line), '[]') FROM (
          SELECT
            product_id AS "productId", json_build_object('mn', name_mn, 'en', name_en) AS name, images[1] AS "imageUrl",
            qty, price AS "unitPrice",
            coalesce((SELECT qty FROM list_orderable_stock(products) WHERE location_id = ${locationId}), 0) AS "availableQty"
          FROM cart_lines JOIN products ON products.id = product_id
          WHERE owner_key = cart.key
          ORDER BY sort_order
        ) AS line
      ) AS lines,
      (
        SELECT json_build_object(
          'id', id, 'userId', user_id, 'pointsUsed', points_used, 'requestHash', request_hash, 'invoice', ${OPEN_INVOICE},
          'isCreatingInvoice', EXISTS (SELECT FROM invoices WHERE order_id = orders.id AND status = 'creating')
        )
        FROM orders WHERE cart_key = cart.key AND status = 'pending_payment' AND expiry_reason IS NULL
      ) AS pending_order,
      coalesce((SELECT points_balance FROM users WHERE id = ${userId}), 0) AS available_points
    FROM get_cart_key(${ownerKey}) AS cart (key)
  `.execute(database);
  const state = rows[0]!;
  if (state.pendingOrder?.userId === userId)
    state.availablePoints += state.pendingOrder.pointsUsed;
  return state;
}
