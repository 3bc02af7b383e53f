import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { FAKE_MERCHANT } from './authRoutes';
import { BANKS } from './banks';
import {
  type FakeInvoice,
  type FakePayment,
  type Ledger,
  QpayRefusal,
} from './ledger';

interface IdRoute {
  Params: { id: string };
}

const invoiceRequestSchema = z.object({
  invoice_code: z.string().max(45),
  sender_invoice_no: z.string().min(1).max(45),
  invoice_receiver_code: z.string().min(1).max(45),
  invoice_description: z.string().min(1).max(255),
  amount: z.number().positive(),
  callback_url: z.url().max(255),
});

const pageNumberSchema = z.int().min(1).max(100);
const checkRequestSchema = z.object({
  object_type: z.literal('INVOICE'),
  object_id: z.string(),
  offset: z
    .object({ page_number: pageNumberSchema, page_limit: pageNumberSchema })
    .optional(),
});

/** The QR code and every bank link open the fake bank of the server that asked for the invoice. */
function serializeNewInvoice({ id, callbackUrl }: FakeInvoice): object {
  const bankUrl = new URL('/dev/bank', callbackUrl);
  const invoiceUrl = `${bankUrl}/invoices/${id}`;
  return {
    invoice_id: id,
    qr_text: invoiceUrl,
    // As QPay sometimes does.
    qr_image: '',
    qPay_shortUrl: invoiceUrl,
    urls: BANKS.map(({ scheme, name, description }) => ({
      name,
      description,
      logo: `${bankUrl}/logos/${scheme}`,
      link: `${invoiceUrl}?bank=${scheme}`,
    })),
  };
}

function serializePayment({ id, amount }: FakePayment): object {
  return {
    payment_id: id,
    payment_status: 'PAID',
    payment_amount: amount.toFixed(2),
    payment_currency: 'MNT',
    payment_type: 'P2P',
  };
}

function listVisiblePayments(invoice: FakeInvoice): FakePayment[] {
  return invoice.payments.filter(payment => payment.visibleAt <= Date.now());
}

export function registerMerchantRoutes(
  app: FastifyInstance,
  ledger: Ledger,
): void {
  app.post(
    '/v2/invoice',
    { config: { qpayOperation: 'createInvoice' } },
    async request => {
      const body = invoiceRequestSchema.parse(request.body);
      if (body.invoice_code !== FAKE_MERCHANT.invoiceCode)
        throw new QpayRefusal(400, 'INVOICE_CODE_INVALID');
      return serializeNewInvoice(
        ledger.createInvoice({
          reference: body.sender_invoice_no,
          description: body.invoice_description,
          amount: body.amount,
          callbackUrl: body.callback_url,
        }),
      );
    },
  );

  app.get<IdRoute>(
    '/v2/invoice/:id',
    { config: { qpayOperation: 'getInvoice' } },
    async ({ params }) => {
      const invoice = ledger.getInvoice(params.id);
      return {
        invoice_id: invoice.id,
        invoice_status: invoice.status,
        sender_invoice_no: invoice.reference,
        invoice_description: invoice.description,
        callback_url: invoice.callbackUrl,
        total_amount: invoice.amount.toFixed(2),
      };
    },
  );

  app.delete<IdRoute>(
    '/v2/invoice/:id',
    { config: { qpayOperation: 'cancelInvoice' } },
    async ({ params }) => {
      ledger.getOpenInvoice(params.id).status = 'CANCELED';
      return {};
    },
  );

  app.post(
    '/v2/payment/check',
    { config: { qpayOperation: 'checkPayment' } },
    async request => {
      const { object_id } = checkRequestSchema.parse(request.body);
      const payments = listVisiblePayments(ledger.getInvoice(object_id));
      const paidAmount = payments.reduce((sum, { amount }) => sum + amount, 0);
      return {
        count: payments.length,
        paid_amount: paidAmount || undefined,
        rows: payments.map(serializePayment),
      };
    },
  );

  app.get<IdRoute>(
    '/v2/payment/:id',
    { config: { qpayOperation: 'getPayment' } },
    async ({ params }) => {
      for (const invoice of ledger.invoices.values()) {
        const payment = listVisiblePayments(invoice).find(
          ({ id }) => id === params.id,
        );
        if (payment)
          return {
            ...serializePayment(payment),
            object_type: 'INVOICE',
            object_id: invoice.id,
          };
      }
      throw new QpayRefusal(422, 'PAYMENT_NOTFOUND');
    },
  );
}
