import { sql } from 'kysely';

import type { Database } from '@avdar/database';

// Longer than the gateway calls of one reconciliation; after it, another server repeats the work.
const LEASE_SECONDS = 30;
const MAX_RETRY_DELAY_SECONDS = 30;
// After about an hour, the cause is unlikely to be an outage.
const FAST_RETRY_COUNT = 120;
const SLOW_RETRY_DELAY_SECONDS = 600;
const MAX_REPORTED_PAYMENTS = 10;

export interface ClaimedInvoice {
  id: number;
  orderNumber: string;
  gatewayId: string | null;
  status: string;
  isPaymentReported: boolean;
  reportedPaymentIds: string[];
  retryCount: number;
  /** The end of the lease. */
  dueAt: string;
}

/** Leases due invoices. None is reconciled twice in a second, however many callbacks arrive. */
export async function claimDueInvoices(
  database: Database,
  { limit = 1, invoiceId }: { limit?: number; invoiceId?: number },
): Promise<ClaimedInvoice[]> {
  const { rows } = await sql<ClaimedInvoice>`
    UPDATE invoices SET due_at = now() + ${LEASE_SECONDS} * interval '1 s', reconciled_at = now()
    WHERE id = ANY (ARRAY(
      SELECT id FROM invoices
      WHERE due_at <= now()::timestamptz(3) AND (reconciled_at > now() - interval '1 s') IS NOT TRUE
        AND ${invoiceId ? sql`id = ${invoiceId}` : sql`true`}
      ORDER BY due_at LIMIT ${limit} FOR NO KEY UPDATE SKIP LOCKED
    ))
    RETURNING
      id, gateway_id, status, is_payment_reported, reported_payment_ids, retry_count, due_at,
      (SELECT number FROM orders WHERE orders.id = order_id) AS order_number
  `.execute(database);
  return rows;
}

/** Ends the lease. Work that was scheduled during it has changed `due_at`, and stays scheduled. */
export async function releaseInvoice(
  database: Database,
  { id, dueAt, retryCount }: ClaimedInvoice,
  needsRetry: boolean,
): Promise<void> {
  const delaySeconds =
    retryCount < FAST_RETRY_COUNT
      ? Math.min(2 ** retryCount, MAX_RETRY_DELAY_SECONDS)
      : SLOW_RETRY_DELAY_SECONDS;
  await database
    .updateTable('invoices')
    .set(
      needsRetry
        ? {
            dueAt: sql<string>`now() + ${delaySeconds} * interval '1 s'`,
            retryCount: retryCount + 1,
          }
        : {
            dueAt: null,
            retryCount: 0,
            isPaymentReported: false,
            reportedPaymentIds: [],
          },
    )
    .where('id', '=', id)
    .where('dueAt', '=', dueAt)
    .execute();
}

/** Stores a callback as due work. Returns nothing for an unknown token or a payment already recorded. */
export async function scheduleCallbackCheck(
  database: Database,
  callbackToken: string,
  paymentId: string | null,
): Promise<number | undefined> {
  const { rows } = await sql<{ id: number }>`
    UPDATE invoices SET
      due_at = now(), retry_count = 0, is_payment_reported = true,
      reported_payment_ids = (
        ${paymentId ? [paymentId] : []}::text[] || array_remove(reported_payment_ids, ${paymentId})
      )[:${MAX_REPORTED_PAYMENTS}]
    WHERE callback_token = ${callbackToken}
      AND NOT EXISTS (SELECT FROM payments WHERE payments.id = ${paymentId} AND invoice_id = invoices.id)
    RETURNING id
  `.execute(database);
  return rows[0]?.id;
}

/** Schedules a check of the order's open invoice, unless one ran within `minIntervalSeconds`. */
export async function scheduleBuyerCheck(
  database: Database,
  orderId: string,
  minIntervalSeconds: number,
  minAgeSeconds: number,
): Promise<number | undefined> {
  const { rows } = await sql<{ id: number }>`
    UPDATE invoices SET due_at = now()
    WHERE order_id = ${orderId} AND status = 'open' AND due_at IS NULL
      AND created_at <= now() - ${minAgeSeconds} * interval '1 s'
      AND (reconciled_at > now() - ${minIntervalSeconds} * interval '1 s') IS NOT TRUE
    RETURNING id
  `.execute(database);
  return rows[0]?.id;
}
