import type { BankLink } from '@avdar/domain';

/** The longest that one gateway call takes, logging in included. */
export const GATEWAY_TIMEOUT_MS = 8000;

export interface InvoiceRequest {
  /** Our own identifier of the attempt: ASCII letters and digits. */
  reference: string;
  description: string;
  amount: number;
  callbackUrl: string;
}

export interface GatewayInvoice {
  id: string;
  qrText: string;
  bankLinks: BankLink[];
}

export interface GatewayPayment {
  id: string;
  amount: number;
}

export type CancellationResult = 'cancelled' | 'already_paid';

/** Every method rejects when the gateway's answer is unknown, and the call may still have taken effect. */
export interface PaymentGateway {
  createInvoice(request: InvoiceRequest): Promise<GatewayInvoice>;
  cancelInvoice(invoiceId: string): Promise<CancellationResult>;
  /** Returns the completed payments in tugriks. It can lag behind a callback. */
  listPayments(invoiceId: string): Promise<GatewayPayment[]>;
  findInvoiceByPayment(
    paymentId: string,
  ): Promise<{ id: string; reference: string } | null>;
}
