import pTimeout from 'p-timeout';

import type { Database } from '@avdar/database';

import type { ServerContext } from '../../context';
import { formatInvoiceReference } from './invoiceIdentifiers';
import {
  claimDueInvoices,
  type ClaimedInvoice,
  releaseInvoice,
} from './invoiceSchedule';
import { cancelInvoice, verifyPayments } from './invoiceSettlement';

// About three minutes. A callback may report a failed payment, and QPay forbids endless polling.
const MAX_REPORT_RETRIES = 10;
const MAX_REQUEST_WAIT_MS = 2000;

/** Finds the gateway's id of an invoice whose creation response was lost, from the payment that a callback named. */
async function recoverGatewayId(
  { database, paymentGateway }: ServerContext,
  invoice: ClaimedInvoice,
): Promise<string | null> {
  const [paymentId] = invoice.reportedPaymentIds;
  if (!paymentId) return null;
  const paidInvoice = await paymentGateway.findInvoiceByPayment(paymentId);
  if (paidInvoice?.reference !== formatInvoiceReference(invoice)) return null;
  await database
    .updateTable('invoices')
    .set({ gatewayId: paidInvoice.id })
    .where('id', '=', invoice.id)
    .execute();
  return paidInvoice.id;
}

/** Records the invoice's payments and cancels it if it is closing. Returns whether work remains. */
async function synchronizeInvoice(
  context: ServerContext,
  invoice: ClaimedInvoice,
): Promise<boolean> {
  const { id, isPaymentReported, reportedPaymentIds, retryCount, status } =
    invoice;
  const gatewayId =
    invoice.gatewayId ?? (await recoverGatewayId(context, invoice));
  const canRetryReport = isPaymentReported && retryCount < MAX_REPORT_RETRIES;
  if (!gatewayId) return canRetryReport;

  const isClosing = status === 'closing';
  // Cancelling schedules its own check, so a closing invoice needs one first only after a report.
  const paymentIds =
    isClosing && !isPaymentReported
      ? []
      : await verifyPayments(context, { id, gatewayId });
  if (
    isClosing &&
    (await cancelInvoice(context, { id, gatewayId })) === 'already_paid'
  ) {
    if (paymentIds.length === 0) return true;
    await context.database
      .updateTable('invoices')
      .set({ status: 'paid' })
      .where('id', '=', id)
      .execute();
  }

  const isReportVerified =
    paymentIds.length > 0 &&
    reportedPaymentIds.every(paymentId => paymentIds.includes(paymentId));
  return canRetryReport && !isReportVerified;
}

export async function reconcileInvoice(
  context: ServerContext,
  invoice: ClaimedInvoice,
): Promise<void> {
  const needsRetry = await synchronizeInvoice(context, invoice).catch(
    (error: unknown) => {
      context.logger.warn(
        { err: error, invoiceId: invoice.id },
        'invoice reconciliation failed',
      );
      // A routine check of an open invoice is repeated by the buyer's next request, and at the deadline.
      return invoice.isPaymentReported || invoice.status !== 'open';
    },
  );
  await releaseInvoice(context.database, invoice, needsRetry);
}

/**
 * Reconciles, within a request, the invoice whose id `scheduleCheck` returns.
 * A slow gateway does not delay the response; the work continues.
 */
export async function reconcileInvoiceNow(
  context: ServerContext,
  scheduleCheck: (transaction: Database) => Promise<number | undefined>,
): Promise<void> {
  // In one transaction, so that the worker cannot lease the invoice and leave the response without its result.
  const [invoice] = await context.database
    .transaction()
    .execute(async transaction => {
      const invoiceId = await scheduleCheck(transaction);
      return invoiceId ? claimDueInvoices(transaction, { invoiceId }) : [];
    });
  if (!invoice) return;
  const reconciliation = reconcileInvoice(context, invoice).catch(
    (error: unknown) =>
      context.logger.warn(
        { err: error, invoiceId: invoice.id },
        'invoice release failed',
      ),
  );
  await pTimeout(reconciliation, {
    milliseconds: MAX_REQUEST_WAIT_MS,
    message: false,
  });
}
