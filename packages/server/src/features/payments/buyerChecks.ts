import type { ServerContext } from '../../context';
import { reconcileInvoiceNow } from './invoiceReconciliation';
import { scheduleBuyerCheck } from './invoiceSchedule';

// Callbacks can be late or missing, but QPay forbids scheduled polling. These checks need a waiting buyer.
const POLLING_CHECK_INTERVAL_SECONDS = 30;
const REQUESTED_CHECK_INTERVAL_SECONDS = 10;

export async function checkPaymentWhilePolled(
  { database }: ServerContext,
  orderId: string,
): Promise<void> {
  await scheduleBuyerCheck(
    database,
    orderId,
    POLLING_CHECK_INTERVAL_SECONDS,
    POLLING_CHECK_INTERVAL_SECONDS,
  );
}

export async function checkPaymentOnRequest(
  context: ServerContext,
  orderId: string,
): Promise<void> {
  await reconcileInvoiceNow(context, transaction =>
    scheduleBuyerCheck(
      transaction,
      orderId,
      REQUESTED_CHECK_INTERVAL_SECONDS,
      0,
    ),
  );
}
