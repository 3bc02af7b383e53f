import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import type { LimitFunction } from 'p-limit';

import type { Database } from '@avdar/database';
import type { ExpiryReason } from '@avdar/domain';

import type { ServerContext } from '../../context';
import {
  cancelInvoice,
  type IssuedInvoice,
  verifyPayments,
} from './invoiceSettlement';

// An overdue order expires after this long, whatever the gateway answers.
const LAST_CHECK_TIMEOUT_MS = 20_000;

interface OverdueOrder {
  id: string;
  invoice: IssuedInvoice | null;
}

/** A subquery of `orders`. */
export const OPEN_INVOICE = sql<IssuedInvoice | null>`(
  SELECT json_build_object('id', id, 'gatewayId', gateway_id) FROM invoices WHERE order_id = orders.id AND status = 'open'
)`;

/** Does nothing unless the order is pending. The status trigger refunds its points and closes its invoice. */
export async function expireOrder(
  database: Database,
  orderId: string,
  reason: ExpiryReason,
): Promise<void> {
  await database
    .updateTable('orders')
    .set({
      status: 'expired',
      expiryReason: sql`coalesce(expiry_reason, ${reason})`,
    })
    .where('id', '=', orderId)
    .where('status', '=', 'pending_payment')
    .execute();
}

export function listOverdueOrders(database: Database): Promise<OverdueOrder[]> {
  return database
    .selectFrom('orders')
    .select(['id', OPEN_INVOICE.as('invoice')])
    .where('status', '=', 'pending_payment')
    .where('expiresAt', '<=', sql<string>`now()`)
    .execute();
}

/** Returns true if the gateway holds a payment that its check does not list yet. */
async function runLastCheck(
  context: ServerContext,
  invoice: IssuedInvoice,
): Promise<boolean> {
  const logFailure = (error: unknown): void =>
    context.logger.warn(
      { err: error, invoiceId: invoice.id },
      'last payment check failed',
    );
  const paymentIds = await verifyPayments(context, invoice).catch(logFailure);
  if (paymentIds?.length) return false;
  return (
    (await cancelInvoice(context, invoice).catch(logFailure)) === 'already_paid'
  );
}

export async function expireOverdueOrder(
  context: ServerContext,
  { id, invoice }: OverdueOrder,
  limitConcurrency: LimitFunction,
): Promise<void> {
  if (invoice) {
    let hasTimedOut = false;
    const timeout = sleep(LAST_CHECK_TIMEOUT_MS, null, { ref: false }).then(
      () => (hasTimedOut = true),
    );
    const lastCheck = limitConcurrency(
      () => !hasTimedOut && runLastCheck(context, invoice),
    );
    // Reconciliation retries a lagging check meanwhile, which saves the buyer a refund.
    if (await Promise.race([lastCheck, timeout])) await timeout;
  }
  await expireOrder(context.database, id, 'timeout');
}

/** Expires the unpaid orders that stock can no longer supply. A null `productIds` checks every product. */
export async function expireUnsuppliableOrders(
  database: Database,
  productIds: string[] | null,
): Promise<void> {
  const shortages = await database
    .selectFrom('orderShortages')
    .select('orderId')
    .distinct()
    .where('status', '=', 'pending_payment')
    .$if(productIds !== null, query =>
      query.where(sql<boolean>`product_id = ANY (${productIds})`),
    )
    .$castTo<{ orderId: string }>()
    .execute();
  for (const { orderId } of shortages)
    await expireOrder(database, orderId, 'out_of_stock');
}
