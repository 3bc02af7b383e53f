import { sql } from 'kysely';

import type { Database } from '@avdar/database';

/** Each query returns the rows that violate its rule. They hold in every snapshot, also under load. */
const INVARIANT_QUERIES = {
  'reserved_qty equals the paid units not handed over': `
    SELECT product_id, location_id, reserved_qty, expected_qty FROM stock
    FULL JOIN (
      SELECT product_id, location_id, sum(qty) AS expected_qty FROM orders JOIN order_lines ON order_id = id
      WHERE status IN ('paid', 'processing', 'ready_for_pickup') GROUP BY 1, 2
    ) AS reservations USING (product_id, location_id)
    WHERE reserved_qty IS DISTINCT FROM coalesce(expected_qty, 0) OR qty < 0`,

  'points_balance equals the sum of the entries': `
    SELECT users.id, points_balance FROM users LEFT JOIN points_entries ON user_id = users.id
    GROUP BY users.id HAVING points_balance <> coalesce(sum(delta), 0) OR points_balance < 0`,

  'the points entries of an order match its status': `
    SELECT orders.id, status, sum(delta) FROM orders LEFT JOIN points_entries ON order_id = orders.id
    WHERE orders.user_id IS NOT NULL GROUP BY orders.id
    HAVING NOT CASE
      WHEN status = 'expired' THEN coalesce(sum(delta), 0) = 0
      WHEN status = 'cancelled' THEN coalesce(sum(delta), 0) IS NOT DISTINCT FROM
        total - (SELECT amount FROM refunds WHERE refunds.order_id = orders.id AND refunds.reason = 'order_cancelled')
      WHEN status IN ('delivered', 'picked_up') THEN
        coalesce(sum(delta), 0) = points_earned - points_used AND (points_earned = total / 100 OR guest_phone IS NOT NULL)
      ELSE coalesce(sum(delta), 0) = -points_used
    END`,

  'subtotal equals the sum of the lines': `
    SELECT id, subtotal FROM orders LEFT JOIN order_lines ON order_id = id
    GROUP BY id HAVING subtotal IS DISTINCT FROM sum(qty * unit_price)`,

  'a confirmed online order has one payment of its total, and every other payment a refund': `
    SELECT orders.id, status, total, sum(kept.amount) FROM orders
    LEFT JOIN (
      SELECT * FROM payments
      WHERE NOT EXISTS (SELECT FROM refunds WHERE payment_id = payments.id AND refunds.amount = payments.amount)
    ) AS kept ON order_id = orders.id
    GROUP BY orders.id
    HAVING NOT CASE
      WHEN channel = 'store' OR status IN ('pending_payment', 'expired', 'cancelled') THEN count(kept.id) = 0
      ELSE count(kept.id) = 1 AND sum(kept.amount) = total
    END`,

  'every status history is legal and ends in the current status': `
    SELECT id, status, history FROM (
      SELECT orders.id, orders.status, channel, string_agg(entry.status, ' ' ORDER BY entry.id) AS history
      FROM orders LEFT JOIN order_status_history AS entry ON order_id = orders.id GROUP BY orders.id
    ) AS histories
    WHERE history IS NULL OR history NOT LIKE '%' || status OR history !~ CASE channel
      WHEN 'store' THEN '^pending_payment paid processing ready_for_pickup picked_up( cancelled)?$'
      ELSE '^pending_payment( expired| paid( cancelled| processing( cancelled| shipped( delivered)?| ready_for_pickup( picked_up)?)?)?)?$'
    END`,

  'warranties cover exactly the units handed over': `
    SELECT order_id, product_id FROM order_lines JOIN orders ON orders.id = order_id
    LEFT JOIN warranties USING (order_id, product_id)
    GROUP BY order_id, product_id, order_lines.qty, status
    HAVING coalesce(sum(warranties.qty), 0) <> CASE WHEN status IN ('delivered', 'picked_up') THEN order_lines.qty ELSE 0 END`,

  'an invoice is open only for a pending order, and scheduled until it is closed': `
    SELECT invoices.id, invoices.status FROM invoices JOIN orders ON orders.id = order_id
    WHERE (invoices.status = 'open' AND orders.status <> 'pending_payment') OR (invoices.status = 'closing' AND due_at IS NULL)`,
};

/** Returns a description of each violated stock, points, payment or status rule. */
export async function listInvariantViolations(
  database: Database,
): Promise<string[]> {
  const violations: string[] = [];
  for (const [rule, query] of Object.entries(INVARIANT_QUERIES)) {
    const { rows } = await sql.raw(`${query} LIMIT 5`).execute(database);
    if (rows.length > 0) violations.push(`${rule}: ${JSON.stringify(rows)}`);
  }
  return violations;
}
