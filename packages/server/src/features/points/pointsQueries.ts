import { sql } from 'kysely';
import * as z from 'zod';

import type { Database } from '@avdar/database';
import type { PageQuery, PointsEntry, PointsPage } from '@avdar/domain';

import { createTimeOrderedPage, isBeforeCursor } from '../../http/timeCursor';

export async function getPointsPage(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<PointsPage> {
  const [user, entries] = await Promise.all([
    database
      .selectFrom('users')
      .select('pointsBalance')
      .where('id', '=', userId)
      .executeTakeFirst(),
    database
      .selectFrom('pointsEntries as entry')
      .leftJoin('orders', 'orders.id', 'entry.orderId')
      .select([
        sql`entry.id::text`.as('id'),
        'entry.userId',
        'orderId',
        'number as orderNumber',
        'delta',
        'reason',
        'at',
      ])
      .where('entry.userId', '=', userId)
      .where(isBeforeCursor(sql`(at, entry.id)`, z.int(), cursor))
      .orderBy('at', 'desc')
      .orderBy('entry.id', 'desc')
      .limit(limit + 1)
      .$castTo<PointsEntry>()
      .execute(),
  ]);
  return {
    balance: user?.pointsBalance ?? 0,
    ...createTimeOrderedPage(entries, limit, entry => [
      entry.at,
      Number(entry.id),
    ]),
  };
}
