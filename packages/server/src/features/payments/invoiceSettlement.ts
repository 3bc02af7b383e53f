import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { CancellationResult } from './paymentGateway';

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
    .set({ dueAt: sql`now()`, retryCount: 0 })
    .where('id', '=', invoice.id)
    .where('status', 'in', ['open', 'closing']);
  await (
    result === 'cancelled'
      ? update.set({ status: 'cancelled' })
      : update
          .set({ isPaymentReported: true })
          .where('isPaymentReported', '=', false)
  ).execute();
  return result;
}
