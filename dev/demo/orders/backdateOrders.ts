import { sql } from 'kysely';

import type { Database } from '@avdar/database';

import { getStatusTime } from './plannedOrders';

/** The status trigger dates its rows now; this moves them to follow each order's `created_at`. */
export async function backdateOrders(database: Database): Promise<void> {
  const finalTime = getStatusTime(sql.ref('orders.status'));
  await sql`
    UPDATE order_status_history AS entry SET at = ${getStatusTime(sql.ref('entry.status'))}
    FROM orders WHERE orders.id = order_id;

    UPDATE points_entries SET at = CASE reason WHEN 'spend' THEN created_at ELSE ${finalTime} END
    FROM orders WHERE orders.id = order_id;

    UPDATE payments SET created_at = ${getStatusTime(sql.lit('paid'))} FROM orders WHERE orders.id = order_id;
    UPDATE refunds SET created_at = ${finalTime} FROM orders WHERE orders.id = order_id;

    DELETE FROM warranties;
    SELECT start_warranties(id, ${finalTime}) FROM orders WHERE status IN ('delivered', 'picked_up')
  `.execute(database);
}
