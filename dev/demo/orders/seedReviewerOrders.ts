import { sql } from 'kysely';

import type { Database } from '@avdar/database';

import { insertReviews } from './insertReviews';
import { insertPlannedOrders } from './plannedOrders';

const ORDERS_PER_REVIEWER = 3;
const LINES_PER_ORDER = 7;

/** Delivers orders through the status trigger and reviews every line. Stock ends as it began. */
export async function seedReviewerOrders(
  transaction: Database,
  reviewerIds: string[],
): Promise<void> {
  await insertPlannedOrders(
    transaction,
    sql`
    SELECT gen_random_uuid() AS id, user_id, NULL AS guest_phone, 'online' AS channel, NULL AS store_id,
      'pending_payment' AS status, now() - (6 + random() * 360) * interval '1 day' AS created_at,
      ${sql.lit(LINES_PER_ORDER)} AS line_count
    FROM unnest(${sql.lit(`{${reviewerIds.join()}}`)}::uuid[]) AS user_id, generate_series(1, ${sql.lit(ORDERS_PER_REVIEWER)})
  `,
  );
  await sql`
    UPDATE stock SET qty = qty + sold_qty
    FROM (SELECT product_id, sum(qty) AS sold_qty FROM order_lines GROUP BY 1) AS sales
    WHERE stock.product_id = sales.product_id AND store_id IS NULL;

    UPDATE orders SET status = 'paid';
    UPDATE orders SET status = 'processing';
    UPDATE orders SET status = 'shipped';
    UPDATE orders SET status = 'delivered'
  `.execute(transaction);
  await insertReviews(transaction, 1);
}
