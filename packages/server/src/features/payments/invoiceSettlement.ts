import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { CancellationResult } from './paymentGateway';

// How long a transfer that started before the cancellation may take to appear.
const TRANSFER_DURATION_SECONDS = 15;

export interface IssuedInvoice {
  id: number;
  gatewayId: string;
}

/** Records each payment that the gateway confirms, and returns their ids. */
export async function verifyPayments(
  { database, paymentGateway }: ServerContext,
  invoice: IssuedInvoice,
): Promise<string[]> {
  const payments = await paymentGateway.listPayments(invoice.gatewayId);
  for (const payment of payments) {
    await sql`SELECT record_payment(${invoice.id}, ${payment.id}, ${payment.amount})`.execute(
      database,
    );
  }
  return payments.map(payment => payment.id);
}

/** Cancels the invoice at the gateway. Either result schedules a payment check, since a transfer may be in flight. */
export async function cancelInvoice(
  { database, paymentGateway }: ServerContext,
  invoice: IssuedInvoice,
): Promise<CancellationResult> {
  const result = await paymentGateway.cancelInvoice(invoice.gatewayId);
  const update = database
    .updateTable('invoices')
    .where('id', '=', invoice.id)
    .where('status', 'in', ['open', 'closing']);
  if (result === 'cancelled') {
    const dueAt = sql<string>`now() + CASE WHEN is_payment_reported THEN 0 ELSE ${TRANSFER_DURATION_SECONDS} END * interval '1 s'`;
    await update.set({ status: 'cancelled', dueAt, retryCount: 0 }).execute();
  } else {
    await update
      .set({ isPaymentReported: true, dueAt: sql`now()`, retryCount: 0 })
      .where('isPaymentReported', '=', false)
      .execute();
  }
  return result;
}
