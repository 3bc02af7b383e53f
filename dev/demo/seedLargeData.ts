import { type RawBuilder, sql } from 'kysely';

import type { Database } from '@avdar/database';

import { generateCatalog } from './catalog/generateCatalog';
import { insertCatalog } from './catalog/insertCatalog';
import { insertCustomerActivity } from './customers/insertCustomerActivity';
import { GIVEN_NAMES } from './customers/seedUsers';
import { insertReviews } from './orders/insertReviews';
import { insertStatusEffects } from './orders/insertStatusEffects';
import { insertPlannedOrders } from './orders/plannedOrders';

/** Customers have consecutive phone numbers, from this one. */
const FIRST_CUSTOMER_PHONE_NUMBER = 61_000_000;
const REVIEWED_FRACTION = 0.2;

interface LargeDataOptions {
  database: Database;
  productCount: number;
  customerCount: number;
  orderCount: number;
}

/** One order in ten is a guest's, and the first customers have the most orders. */
function planOrders(
  customerCount: number,
  orderCount: number,
): RawBuilder<unknown> {
  return sql`
    WITH draws AS MATERIALIZED (
      SELECT index, random() AS outcome, 2 + random() * 1000 AS age_days, 1 + floor(random() ^ 3 * 3)::integer AS line_count,
        '+976' || ${sql.lit(FIRST_CUSTOMER_PHONE_NUMBER)} + floor(random() ^ 1.5 * ${sql.lit(customerCount)})::integer AS phone,
        -- An index past the end gives null, which is a delivery.
        (ARRAY(SELECT id::text FROM stores))[1 + floor(random() * 30)] AS store_id
      FROM generate_series(1, ${sql.lit(orderCount)}) AS index
    )
    SELECT gen_random_uuid() AS id, users.id AS user_id, CASE WHEN users.id IS NULL THEN draws.phone END AS guest_phone,
      CASE WHEN store_id IS NOT NULL AND users.id IS NOT NULL AND outcome > 0.6 THEN 'store' ELSE 'online' END AS channel,
      CASE
        WHEN outcome < 0.002 THEN 'paid'
        WHEN outcome < 0.004 THEN 'processing'
        WHEN outcome < 0.01 THEN CASE WHEN store_id IS NULL THEN 'shipped' ELSE 'ready_for_pickup' END
        WHEN outcome < 0.03 THEN 'cancelled'
        WHEN outcome < 0.15 THEN 'expired'
        ELSE CASE WHEN store_id IS NULL THEN 'delivered' ELSE 'picked_up' END
      END AS status,
      now() - CASE WHEN outcome < 0.01 THEN 1 + age_days / 200 ELSE age_days END * interval '1 day' AS created_at,
      store_id, line_count
    FROM draws LEFT JOIN users ON users.phone = draws.phone AND index % 10 > 0`;
}

/** Building an index once is faster than updating it for each row. Indexes of constraints stay. */
async function deferIndexes(
  transaction: Database,
  insertRows: () => Promise<void>,
): Promise<void> {
  const { rows: indexes } = await sql<{ name: string; definition: string }>`
    SELECT indexname AS name, indexdef AS definition FROM pg_indexes
    WHERE schemaname = 'public' AND indexname NOT IN (SELECT conname FROM pg_constraint)
  `.execute(transaction);
  for (const { name } of indexes) {
    await transaction.schema.dropIndex(name).execute();
  }
  await insertRows();
  for (const { definition } of indexes) {
    await sql.raw(definition).execute(transaction);
  }
}

/** Fills an empty database for benchmarks. It suspends triggers, which requires a superuser. */
export async function seedLargeData({
  database,
  productCount,
  customerCount,
  orderCount,
}: LargeDataOptions): Promise<void> {
  const catalog = generateCatalog({ productCount, seed: 1 });
  await database.transaction().execute(async transaction => {
    await sql`
      SET LOCAL session_replication_role = replica;
      SET LOCAL work_mem = '256MB';
      SET LOCAL jit = off
    `.execute(transaction);
    await insertCatalog(transaction, catalog);
    await sql`
      INSERT INTO users (phone, display_name)
      SELECT '+976' || ${FIRST_CUSTOMER_PHONE_NUMBER} + index, (${GIVEN_NAMES}::text[])[1 + index % ${GIVEN_NAMES.length}]
      FROM generate_series(0, ${customerCount - 1}) AS index
    `.execute(transaction);
    await deferIndexes(transaction, async () => {
      await insertPlannedOrders(
        transaction,
        planOrders(customerCount, orderCount),
      );
      await insertStatusEffects(transaction);
      await insertCustomerActivity(transaction);
    });
    await sql`SET LOCAL session_replication_role = DEFAULT`.execute(
      transaction,
    );
    await insertReviews(transaction, REVIEWED_FRACTION);
  });
}
