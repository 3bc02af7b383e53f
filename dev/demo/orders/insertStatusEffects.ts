import { sql } from 'kysely';

import type { Database } from '@avdar/database';

import { getStatusTime } from './plannedOrders';

/** The set-based equivalent of the status trigger, which handles one order at a time. */
export async function insertStatusEffects(
  transaction: Database,
): Promise<void> {
  const finalTime = getStatusTime(sql.ref('orders.status'));
  await sql`
    INSERT INTO order_status_history (order_id, status, at)
    SELECT id, step, ${getStatusTime(sql.ref('step'))}
    FROM orders JOIN (
      SELECT status, fulfilment, step, step_number
      FROM (SELECT DISTINCT status, fulfilment FROM orders) AS outcomes, list_fulfilment_statuses(fulfilment) AS path,
      unnest(CASE status
        WHEN 'expired' THEN path[:1] || status
        WHEN 'cancelled' THEN path[:2] || status
        ELSE path[:array_position(path, status)]
      END) WITH ORDINALITY AS steps (step, step_number)
    ) AS histories USING (status, fulfilment)
    ORDER BY id, step_number;

    INSERT INTO refunds (order_id, payment_id, amount, reason, created_at, settled_at)
    SELECT order_id, payments.id, amount, 'order_cancelled', ${finalTime},
      CASE WHEN orders.created_at < now() - interval '30 days' THEN orders.created_at + interval '2 days' END
    FROM orders JOIN payments ON order_id = orders.id WHERE status = 'cancelled';

    INSERT INTO points_entries (user_id, order_id, delta, reason, at)
    SELECT user_id, id, points_earned, 'earn', ${finalTime} FROM orders WHERE points_earned > 0;
    UPDATE users SET points_balance = balance
    FROM (SELECT user_id, sum(delta) AS balance FROM points_entries GROUP BY 1) AS balances WHERE user_id = id;

    INSERT INTO warranties (order_id, product_id, qty, starts_at, ends_at)
    SELECT id, product_id, qty, start_date, start_date + make_interval(months => warranty_months)
    FROM orders JOIN order_lines ON order_id = id, get_shop_date(${finalTime}) AS start_date
    WHERE status IN ('delivered', 'picked_up');

    INSERT INTO stock (product_id, location_id, qty, reserved_qty)
    SELECT product_id, location_id, sum(qty), sum(qty) FROM orders JOIN order_lines ON order_id = id
    WHERE status IN ('paid', 'processing', 'ready_for_pickup') GROUP BY 1, 2
    ON CONFLICT (product_id, location_id) DO UPDATE SET qty = stock.qty + excluded.qty, reserved_qty = excluded.reserved_qty
  `.execute(transaction);
}
