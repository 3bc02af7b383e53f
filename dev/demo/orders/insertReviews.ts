import { sql } from 'kysely';

import type { Database } from '@avdar/database';

import { REVIEW_TEXTS } from './reviewTexts';

/** Reviews about `fraction` of the delivered lines. The reviews trigger derives the ratings. */
export async function insertReviews(
  database: Database,
  fraction: number,
): Promise<void> {
  await sql`
    WITH ratings AS MATERIALIZED (
      SELECT product_id, category_id, user_id, order_id, stars, orders.created_at,
        -- Consecutive indexes keep a product's texts from repeating.
        quality + row_number() OVER (PARTITION BY product_id, stars ORDER BY orders.created_at)::integer AS text_index
      FROM orders
      JOIN users ON users.id = user_id
      JOIN order_lines ON order_id = orders.id
      JOIN products ON products.id = product_id,
      LATERAL (
        SELECT CASE WHEN promoted THEN 240 ELSE hashtext(product_id) & 255 END AS quality,
          (hashtext(product_id || phone) & 255)::float / 256 AS strictness,
          (hashtext(phone || product_id) & 255)::float / 256 AS sample
      ) AS hashes,
      LATERAL (SELECT 5 - floor(strictness ^ 2.5 * (4.6 - quality::float / 110))::integer AS stars) AS scores
      WHERE status = 'delivered' AND sample < ${fraction}
    ),
    candidates AS MATERIALIZED (
      SELECT key AS category_id, stars, texts
      FROM jsonb_each(${JSON.stringify(REVIEW_TEXTS)}), jsonb_array_elements(value) WITH ORDINALITY AS lists (texts, stars)
    )
    INSERT INTO reviews (product_id, user_id, order_id, stars, text, created_at)
    SELECT product_id, user_id, order_id, stars, texts ->> (text_index % jsonb_array_length(texts)),
      least(created_at + interval '4 days', now())
    FROM ratings JOIN candidates USING (category_id, stars)
    ON CONFLICT DO NOTHING
  `.execute(database);
}
