import { type RawBuilder, sql } from 'kysely';

import type { Database } from '@avdar/database';

import { TEST_ADDRESS } from '../../testing/orders';

/**
 * Inserts orders with random lines and their payments, inside the caller's transaction.
 * `plans` selects id, user_id, guest_phone, channel, store_id, status, created_at and line_count.
 */
export async function insertPlannedOrders(
  transaction: Database,
  plans: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    SELECT setseed(0.5);
    CREATE TEMP TABLE order_plans ON COMMIT DROP AS ${plans};
    ANALYZE order_plans, products (id);

    -- The exponent concentrates sales on the first ranks, which the promoted products hold.
    CREATE TEMP TABLE line_plans ON COMMIT DROP AS
    SELECT order_id, products.id AS product_id, price, line_number, qty
    FROM (
      SELECT id AS order_id, 1 + floor(random() ^ 2.2 * (SELECT count(*) FROM products))::bigint AS sales_rank,
        min(line_number) AS line_number, 1 + (min(line_number) = 3)::integer AS qty
      FROM order_plans, generate_series(1, line_count) AS line_number GROUP BY 1, 2
    ) AS picks
    JOIN (
      SELECT id, price, row_number() OVER (ORDER BY promoted DESC, md5(id)) AS sales_rank FROM products
    ) AS products USING (sales_rank);
    ANALYZE line_plans;

    INSERT INTO orders (
      number, id, channel, owner_key, user_id, guest_name, guest_phone, fulfilment, store_id, address_snapshot, eta_days,
      subtotal, delivery_fee, points_earned, status, expiry_reason, created_at, expires_at
    )
    SELECT
      -- Distinct 12-digit numbers, without the lookup that the column's default makes for each row.
      310482957163 + row_number() OVER (ORDER BY id) * (600000000007 / (SELECT count(*) + 7 FROM order_plans)),
      id, channel, coalesce(user_id, id), user_id, CASE WHEN user_id IS NULL THEN 'Ганболд' END, guest_phone,
      CASE WHEN store_id IS NULL THEN 'delivery' ELSE 'pickup' END, store_id,
      CASE WHEN store_id IS NULL THEN ${sql.lit(JSON.stringify(TEST_ADDRESS))}::jsonb END, eta_days, subtotal, delivery_fee,
      CASE WHEN status IN ('delivered', 'picked_up') AND user_id IS NOT NULL THEN (subtotal + delivery_fee) / 100 ELSE 0 END,
      status, CASE status WHEN 'expired' THEN 'timeout' END, created_at, created_at + interval '15 minutes'
    FROM order_plans
    JOIN (SELECT order_id AS id, sum(qty * price)::bigint AS subtotal FROM line_plans GROUP BY 1) AS subtotals USING (id)
    LEFT JOIN delivery_zones ON store_id IS NULL AND province = ${sql.lit(TEST_ADDRESS.province)},
    LATERAL (SELECT CASE WHEN subtotal < free_over THEN fee ELSE 0 END AS delivery_fee) AS fees
    ORDER BY id;

    INSERT INTO order_lines (order_id, product_id, line_number, name_mn, name_en, image, warranty_months, qty, unit_price)
    SELECT order_id, product_id, line_number, name_mn, name_en, images[1], warranty_months, qty, line_plans.price
    FROM line_plans JOIN products ON products.id = product_id ORDER BY order_id;
    ANALYZE orders (id, status), order_lines (order_id), stock (product_id);

    -- Reusing the order id keeps every unique index in insertion order, which is much faster to build.
    WITH paid_invoices AS (
      INSERT INTO invoices (order_id, callback_token, gateway_id, status, created_at)
      SELECT id, id, id, 'paid', created_at FROM order_plans WHERE channel = 'online' AND status <> 'expired' ORDER BY id
      RETURNING id, order_id
    )
    INSERT INTO payments (id, invoice_id, order_id, amount, created_at)
    SELECT order_id, paid_invoices.id, order_id, total, ${getStatusTime(sql.lit('paid'))}
    FROM paid_invoices JOIN orders ON orders.id = order_id ORDER BY order_id
  `.execute(transaction);
}

/** When a row of `orders` entered `status`. A store sale completes at once. */
export function getStatusTime(status: RawBuilder<unknown>): RawBuilder<string> {
  return sql`orders.created_at + (orders.channel = 'online')::integer * CASE ${status}
    WHEN 'pending_payment' THEN interval '0'
    WHEN 'paid' THEN '2 minutes'
    WHEN 'expired' THEN '15 minutes'
    WHEN 'processing' THEN '47 minutes'
    WHEN 'cancelled' THEN '3 hours 5 minutes'
    WHEN 'ready_for_pickup' THEN '4 hours 20 minutes'
    WHEN 'shipped' THEN '21 hours 10 minutes'
    ELSE '24 hours 35 minutes'
  END`;
}
