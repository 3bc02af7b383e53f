import type { Feature } from '../../context';
import { registerCallbackRoute } from './callbackRoute';
import { startPaymentWorker } from './paymentWorker';

export { checkPaymentOnRequest, checkPaymentWhilePolled } from './buyerChecks';
export {
  createInvoice,
  ensureInvoice,
  type InvoiceAttempt,
  recordInvoiceAttempt,
} from './invoiceCreation';
export {
  cancelInvoice,
  type IssuedInvoice,
  verifyPayments,
} from './invoiceSettlement';
export { expireOrder, OPEN_INVOICE } from './orderExpiry';
export type { PaymentGateway } from './paymentGateway';
export { createQpayClient } from './qpay/qpayClient';

export const registerPaymentsFeature: Feature = (api, context) => {
  registerCallbackRoute(api, context);
  api.addHook('onClose', startPaymentWorker(context));
};
