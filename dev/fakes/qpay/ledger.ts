import { randomInt, randomUUID } from 'node:crypto';

export interface FakePayment {
  id: string;
  amount: number;
  /** Epoch milliseconds from which the API returns the payment. */
  visibleAt: number;
}

export interface FakeInvoice {
  id: string;
  reference: string;
  description: string;
  amount: number;
  callbackUrl: string;
  status: 'OPEN' | 'CLOSED' | 'CANCELED';
  payments: FakePayment[];
}

/** An error response of QPay. */
export class QpayRefusal extends Error {
  constructor(
    readonly statusCode: number,
    code: string,
  ) {
    super(code);
  }
}

/** Invoices and payments. Like QPay, it never expires an invoice and accepts a repeated reference. */
export class Ledger {
  readonly invoices = new Map<string, FakeInvoice>();

  createInvoice(
    fields: Pick<
      FakeInvoice,
      'reference' | 'description' | 'amount' | 'callbackUrl'
    >,
  ): FakeInvoice {
    const invoice: FakeInvoice = {
      ...fields,
      id: randomUUID(),
      status: 'OPEN',
      payments: [],
    };
    this.invoices.set(invoice.id, invoice);
    return invoice;
  }

  getInvoice(id: string): FakeInvoice {
    const invoice = this.invoices.get(id);
    if (!invoice) throw new QpayRefusal(422, 'INVOICE_NOTFOUND');
    return invoice;
  }

  getOpenInvoice(id: string): FakeInvoice {
    const invoice = this.getInvoice(id);
    if (invoice.status === 'OPEN') return invoice;
    throw new QpayRefusal(
      400,
      invoice.status === 'CLOSED' ? 'INVOICE_PAID' : 'INVOICE_ALREADY_CANCELED',
    );
  }

  addPayment(
    invoice: FakeInvoice,
    amount: number,
    checkLagMs: number,
  ): FakePayment {
    const payment = {
      id: String(randomInt(1e14, 2e14)),
      amount,
      visibleAt: Date.now() + checkLagMs,
    };
    invoice.payments.push(payment);
    if (invoice.status === 'OPEN' && amount >= invoice.amount)
      invoice.status = 'CLOSED';
    return payment;
  }
}
