import { sql } from 'kysely';

import type { Database } from '@avdar/database';

import { REVIEW_TEXTS } from './reviewTexts';

/** Reviews about `share` of the delivered lines. The reviews trigger derives the ratings. */
export async function insertReviews(
  database: Database,
  share: number,
): Promise<void> {
  await sql`
    INSERT INTO reviews (product_id, user_id, order_id, stars, text, created_at)
    SELECT
      product_id, user_id, order_id, stars,
      -- Consecutive indexes keep a product's texts from repeating.
      texts ->> ((quality + row_number() OVER (PARTITION BY product_id, stars ORDER BY orders.created_at)) % jsonb_array_length(texts))::integer,
      least(orders.created_at + interval '4 days', now())
    FROM orders
    JOIN users ON users.id = user_id
    JOIN order_lines ON order_id = orders.id
    JOIN products ON products.id = product_id,
    LATERAL (
      SELECT CASE WHEN promoted THEN 240 ELSE hashtext(product_id) & 255 END AS quality,
        (hashtext(product_id || phone) & 255) / 256.0 AS strictness,
        (hashtext(phone || product_id) & 255) / 256.0 AS sample
    ) AS hashes,
    LATERAL (SELECT 5 - floor(strictness::float ^ 2.5 * (4.6 - quality / 110.0))::integer AS stars) AS ratings,
    LATERAL (SELECT ${JSON.stringify(REVIEW_TEXTS)}::jsonb -> category_id -> (stars - 1) AS texts) AS candidates
    WHERE status = 'delivered' AND sample < ${share}
    ON CONFLICT DO NOTHING
  `.execute(database);
}
