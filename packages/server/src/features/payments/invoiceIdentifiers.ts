/** Relative to `/api`; the attempt's secret token follows. */
export const CALLBACK_PATH = '/payments/callback';

/** QPay's `sender_invoice_no`: unique per attempt, and it leads staff to the order. */
export function formatInvoiceReference(attempt: {
  id: number;
  orderNumber: string;
}): string {
  return `${attempt.orderNumber}A${attempt.id}`;
}
