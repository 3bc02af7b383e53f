import { sql } from 'kysely';
import type { Pool } from 'pg';

import type { Database } from '@avdar/database';
import type { CartCode, CartOperationsRequest } from '@avdar/domain';

/** Returns the JSON text of a `Cart`. */
export async function getCartJson(
  pool: Pool,
  ownerKey: string,
): Promise<string> {
  const { rows } = await pool.query<{ json: string }>({
    name: 'get_cart',
    text: 'SELECT get_cart($1)::text AS json',
    values: [ownerKey],
  });
  return rows[0]!.json;
}

/** Returns the JSON text of a `CartOperationsResponse`. */
export async function applyCartOperations(
  pool: Pool,
  ownerKey: string,
  { channel, operations }: CartOperationsRequest,
): Promise<string> {
  const { rows } = await pool.query<{ json: string }>({
    name: 'apply_cart_operations',
    text: 'SELECT apply_cart_operations($1, $2, $3)::text AS json',
    values: [ownerKey, channel, JSON.stringify(operations)],
  });
  return rows[0]!.json;
}

export function issueCartCode(
  database: Database,
  ownerKey: string,
): Promise<CartCode> {
  return database
    .selectFrom(
      sql<{ code: string }>`issue_cart_code(${ownerKey})`.as('issued'),
    )
    .select([
      'code',
      sql<number>`floor(extract(epoch FROM expires_at - now()))`.as(
        'expiresInSeconds',
      ),
    ])
    .executeTakeFirstOrThrow();
}

export async function deleteExpiredCartData(database: Database): Promise<void> {
  await sql`CALL delete_expired_cart_data()`.execute(database);
}
