import { sql } from 'kysely';
import * as z from 'zod';

import type { Database } from '@avdar/database';
import type { Page, PageQuery, Warranty } from '@avdar/domain';

import { createTimeOrderedPage, isBeforeCursor } from '../../http/timeCursor';

export async function listWarranties(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Warranty>> {
  const rows = await database
    .selectFrom('warranties')
    .innerJoin('orders', 'orders.id', 'warranties.orderId')
    .select(
      sql<Warranty>`(
        SELECT serialize_warranty(warranties, order_lines) FROM order_lines
        WHERE order_id = warranties.order_id AND product_id = warranties.product_id
      )`.as('warranty'),
    )
    .where('userId', '=', userId)
    .where(isBeforeCursor(sql`(starts_at, warranties.id)`, z.int(), cursor))
    .orderBy('startsAt', 'desc')
    .orderBy('warranties.id', 'desc')
    .limit(limit + 1)
    .execute();
  return createTimeOrderedPage(
    rows.map(row => row.warranty),
    limit,
    warranty => [warranty.startsAt, Number(warranty.id)],
  );
}
