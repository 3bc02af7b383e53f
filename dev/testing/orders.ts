import { randomUUID } from 'node:crypto';

import { type Insertable, sql } from 'kysely';

import type { Database, Orders } from '@avdar/database';
import {
  CAPITAL_PROVINCE_CODE,
  type DeliveryAddress,
  type OrderStatus,
} from '@avdar/domain';

export const TEST_ADDRESS: DeliveryAddress = {
  province: CAPITAL_PROVINCE_CODE,
  district: 'Баянзүрх',
  khoroo: '15',
  detail: '12-р байр, 34 тоот',
  phone: '+97699112233',
};

export interface OrderOptions extends Partial<Insertable<Orders>> {
  /** By default, one unit at the product's current price. */
  lines: {
    productId: string;
    qty?: number;
    unitPrice?: number;
    serials?: string[];
  }[];
  /** `paid` by default. */
  status?: OrderStatus;
}

/** Records a payment of the order's total, as if QPay had confirmed it. */
export async function insertPayment(
  database: Database,
  orderId: string,
): Promise<void> {
  const invoice = await database
    .insertInto('invoices')
    .values({ orderId, status: 'paid', gatewayId: randomUUID() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await sql`SELECT record_payment(${invoice.id}, ${randomUUID()}, (SELECT total FROM orders WHERE id = ${orderId}))`.execute(
    database,
  );
}

/**
 * Inserts an order and takes it to `status` through the real trigger, so its products need stock.
 * It is a pickup if `storeId` is given, and a delivery to `TEST_ADDRESS` otherwise.
 */
export async function insertOrder(
  database: Database,
  { lines, status = 'paid', ...overrides }: OrderOptions,
): Promise<{ id: string; number: string; total: number }> {
  const products = await database
    .selectFrom('products')
    .select(['id', 'price'])
    .where(
      'id',
      'in',
      lines.map(line => line.productId),
    )
    .execute();
  const prices = new Map(products.map(({ id, price }) => [id, price]));
  const pricedLines = lines.map(line => ({
    qty: 1,
    unitPrice: prices.get(line.productId) ?? 0,
    ...line,
  }));

  const order = await database
    .insertInto('orders')
    .values({
      ...(overrides.storeId
        ? { fulfilment: 'pickup' }
        : {
            fulfilment: 'delivery',
            addressSnapshot: TEST_ADDRESS,
            etaDays: 1,
          }),
      subtotal: pricedLines.reduce(
        (sum, line) => sum + line.qty * line.unitPrice,
        0,
      ),
      ...overrides,
    })
    .returning(['id', 'number', 'total'])
    .executeTakeFirstOrThrow();
  await sql`SELECT insert_order_lines(${order.id}, ${JSON.stringify(pricedLines)})`.execute(
    database,
  );

  if (status === 'pending_payment') return order;
  if (status !== 'expired' && overrides.channel !== 'store')
    await insertPayment(database, order.id);
  await sql`SELECT advance_order(${order.id}, ${status})`.execute(database);
  return order;
}

/** Credits an opening balance. */
export async function creditPoints(
  database: Database,
  userId: string,
  delta: number,
): Promise<void> {
  await database
    .insertInto('pointsEntries')
    .values({ userId, delta, reason: 'earn' })
    .execute();
}

/** Moves an order and its invoices into the past, as if `seconds` had elapsed. */
export async function advanceOrderClock(
  database: Database,
  orderId: string,
  seconds: number,
): Promise<void> {
  const elapsed = sql`${seconds} * interval '1 s'`;
  await sql`UPDATE invoices SET created_at = created_at - ${elapsed}, reconciled_at = reconciled_at - ${elapsed}, due_at = due_at - ${elapsed} WHERE order_id = ${orderId}`.execute(
    database,
  );
  await sql`UPDATE orders SET created_at = created_at - ${elapsed}, expires_at = expires_at - ${elapsed} WHERE id = ${orderId}`.execute(
    database,
  );
}
