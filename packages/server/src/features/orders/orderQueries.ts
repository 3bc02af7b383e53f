import { type RawBuilder, sql } from 'kysely';

import type { Database } from '@avdar/database';
import { type OrderLookup, type PageQuery, uuidSchema } from '@avdar/domain';

import { ApiError } from '../../http/errors';
import { createTimeOrderedPage, isBeforeCursor } from '../../http/timeCursor';

export interface SerializedOrder {
  id: string;
  status: string;
  /** The JSON text of an `Order`. */
  json: string;
}

const ORDER_WITH_INVOICE = sql`serialize_order(orders)::jsonb || jsonb_build_object(
  'invoice', (
    SELECT payment_options || jsonb_build_object('id', gateway_id, 'expiresAt', format_timestamp(orders.expires_at))
    FROM invoices WHERE order_id = orders.id AND status = 'open'
  ),
  'expiresInMs', CASE
    WHEN status = 'pending_payment' THEN greatest(floor(extract(epoch FROM expires_at - now()) * 1000), 0) ELSE 0
  END
)`;

const createNotFoundError = (): ApiError =>
  new ApiError('NOT_FOUND', 'order not found');

function getOrderWhere(
  database: Database,
  condition: RawBuilder<boolean>,
): Promise<SerializedOrder> {
  return database
    .selectFrom('orders')
    .select([
      'id',
      'status',
      sql<string>`(${ORDER_WITH_INVOICE})::text`.as('json'),
    ])
    .where(condition)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** For an order that the caller has already authorized. */
export function getOrder(
  database: Database,
  orderId: string,
): Promise<SerializedOrder> {
  return getOrderWhere(database, sql`id = ${orderId}`);
}

/** An order that followed its cart through a sign-in stays readable, even if it did not join the account. */
export function getOwnedOrder(
  database: Database,
  ownerKey: string,
  orderId: string,
): Promise<SerializedOrder> {
  return getOrderWhere(
    database,
    sql`id = ${orderId} AND ${ownerKey} IN (owner_key, cart_key)`,
  );
}

export function getGuestOrder(
  database: Database,
  { number, phone }: OrderLookup,
): Promise<SerializedOrder> {
  return getOrderWhere(
    database,
    sql`number = ${number} AND guest_phone = ${phone}`,
  );
}

/** Returns the JSON text of a page of `OrderSummary`, newest first. */
export async function getOrderPageJson(
  database: Database,
  ownerKey: string,
  { cursor, limit }: PageQuery,
): Promise<string> {
  const rows = await database
    .selectFrom('orders')
    .select([
      'id',
      'createdAt',
      sql<string>`serialize_order(orders)::text`.as('json'),
    ])
    .where('ownerKey', '=', ownerKey)
    .where(isBeforeCursor(sql`(created_at, id)`, uuidSchema, cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = createTimeOrderedPage(rows, limit, row => [
    row.createdAt,
    row.id,
  ]);
  return `{"items":[${items.map(row => row.json).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
