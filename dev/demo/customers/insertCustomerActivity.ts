import { sql } from 'kysely';

import type { Database } from '@avdar/database';

import { TEST_ADDRESS } from '../../testing/orders';

/** Gives every user a session and an address, and derives carts, wishlists and posts from their orders. Triggers must be suspended. */
export async function insertCustomerActivity(
  transaction: Database,
): Promise<void> {
  await sql`
    INSERT INTO sessions (token_hash, owner_key, user_id, expires_at)
    SELECT encode(sha256(uuid_send(gen_random_uuid())), 'hex'), id, id, now() + interval '365 days' FROM users ORDER BY id;

    INSERT INTO addresses (user_id, province, district, khoroo, detail, phone, is_default)
    SELECT users.id, province, district, khoroo, detail, users.phone, true
    FROM users, jsonb_populate_record(NULL::addresses, ${sql.lit(JSON.stringify(TEST_ADDRESS))}) ORDER BY users.id;

    CREATE TEMP TABLE unpaid_lines ON COMMIT DROP AS
    SELECT user_id, product_id, min(unit_price) AS price
    FROM orders JOIN order_lines ON order_id = id WHERE status = 'expired' AND user_id IS NOT NULL GROUP BY 1, 2 ORDER BY 1, 2;

    INSERT INTO wishlist_items (user_id, product_id) SELECT user_id, product_id FROM unpaid_lines;
    INSERT INTO carts (owner_key, version) SELECT id, 1 FROM users ORDER BY id;
    INSERT INTO cart_operations (id, owner_key) SELECT gen_random_uuid(), user_id FROM unpaid_lines;
    INSERT INTO cart_entries (owner_key, product_id, qty, price_at_add, channel, sort_order, version, other_writer_version)
    SELECT user_id, product_id, 1, price, 'app', row_number() OVER (PARTITION BY user_id), 1, 0 FROM unpaid_lines;

    INSERT INTO posts (author_id, caption, bg_color, like_count, created_at)
    SELECT user_id, name_mn, '#C2410C', 1, created_at
    FROM orders JOIN order_lines ON order_id = id WHERE line_number = 3 AND user_id IS NOT NULL;
    INSERT INTO post_likes (post_id, user_id) SELECT id, author_id FROM posts;
    INSERT INTO post_reports (post_id, reporter_id, reason, dismissed)
    SELECT id, author_id, 'spam', created_at < now() - interval '30 days' FROM posts WHERE random() < 0.1
  `.execute(transaction);
}
