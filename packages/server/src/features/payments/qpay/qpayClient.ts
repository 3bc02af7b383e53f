import type { Database } from '@avdar/database';

import type { Settings } from '../../../settings';
import { GATEWAY_TIMEOUT_MS, type PaymentGateway } from '../paymentGateway';
import { QpayError, type QpayRequest, sendQpayRequest } from './qpayRequest';
import {
  createdInvoiceSchema,
  invoiceResponseSchema,
  paymentCheckSchema,
  paymentResponseSchema,
  tokenResponseSchema,
} from './qpayResponses';
import { type AccessToken, createSharedToken } from './sharedToken';

const TOKEN_RENEWAL_MARGIN_MS = 5 * 60_000;
const MIN_UNIX_TIMESTAMP = 1e9;
// The website opens these links, so none may run as a script.
const BANK_LINK_PATTERN = /^(?!javascript:|data:)[a-z][a-z\d+.-]*:\/\//i;

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof QpayError && codes.includes(error.code);
}

function parseToken(body: unknown): AccessToken {
  const { access_token, expires_in } = tokenResponseSchema.parse(body);
  // Despite its name, expires_in is normally a Unix timestamp.
  const lifetimeMs =
    expires_in * 1000 - (expires_in < MIN_UNIX_TIMESTAMP ? 0 : Date.now());
  const usableMs = Math.max(
    lifetimeMs - TOKEN_RENEWAL_MARGIN_MS,
    lifetimeMs / 2,
  );
  return {
    accessToken: access_token,
    renewAt: new Date(Date.now() + usableMs).toISOString(),
  };
}

/** A client of QPay's merchant API v2. */
export function createQpayClient(
  { baseUrl, username, password, invoiceCode }: Settings['qpay'],
  database: Database,
  timeoutMs = GATEWAY_TIMEOUT_MS,
): PaymentGateway {
  const apiUrl = baseUrl.replace(/\/$/, '');
  const getToken = createSharedToken({
    database,
    username,
    timeoutMs,
    logIn: signal =>
      sendQpayRequest({
        method: 'POST',
        url: `${apiUrl}/auth/token`,
        authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`,
        signal,
      }).then(parseToken),
  });

  async function callApi(
    method: QpayRequest['method'],
    path: string,
    body?: object,
  ): Promise<unknown> {
    const signal = AbortSignal.timeout(timeoutMs);
    const sendWithToken = (token: string): Promise<unknown> =>
      sendQpayRequest({
        method,
        url: apiUrl + path,
        authorization: `Bearer ${token}`,
        body,
        signal,
      });

    const token = await getToken();
    try {
      return await sendWithToken(token);
    } catch (error) {
      if (!(error instanceof QpayError) || error.status !== 401) throw error;
      return sendWithToken(await getToken(token));
    }
  }

  return {
    async createInvoice({ reference, description, amount, callbackUrl }) {
      const invoice = createdInvoiceSchema.parse(
        await callApi('POST', '/invoice', {
          invoice_code: invoiceCode,
          sender_invoice_no: reference,
          invoice_receiver_code: 'terminal',
          invoice_description: description,
          amount,
          callback_url: callbackUrl,
        }),
      );
      return {
        id: invoice.invoice_id,
        qrText: invoice.qr_text,
        bankLinks: invoice.urls.filter(({ link }) =>
          BANK_LINK_PATTERN.test(link),
        ),
      };
    },

    async cancelInvoice(invoiceId) {
      try {
        await callApi('DELETE', `/invoice/${encodeURIComponent(invoiceId)}`);
      } catch (error) {
        if (hasErrorCode(error, 'INVOICE_PAID')) return 'already_paid';
        if (
          !hasErrorCode(error, 'INVOICE_ALREADY_CANCELED', 'INVOICE_NOTFOUND')
        )
          throw error;
      }
      return 'cancelled';
    },

    async listPayments(invoiceId) {
      try {
        const { rows } = paymentCheckSchema.parse(
          await callApi('POST', '/payment/check', {
            object_type: 'INVOICE',
            object_id: invoiceId,
            offset: { page_number: 1, page_limit: 100 },
          }),
        );
        return rows
          .filter(
            row =>
              row.payment_status === 'PAID' && row.payment_currency === 'MNT',
          )
          .map(row => ({
            id: row.payment_id,
            amount: Math.floor(row.payment_amount),
          }));
      } catch (error) {
        if (hasErrorCode(error, 'INVOICE_NOTFOUND')) return [];
        throw error;
      }
    },

    async findInvoiceByPayment(paymentId) {
      try {
        const { object_id: id } = paymentResponseSchema.parse(
          await callApi('GET', `/payment/${encodeURIComponent(paymentId)}`),
        );
        const invoice = invoiceResponseSchema.parse(
          await callApi('GET', `/invoice/${encodeURIComponent(id)}`),
        );
        return { id, reference: invoice.sender_invoice_no };
      } catch (error) {
        if (hasErrorCode(error, 'PAYMENT_NOTFOUND', 'INVOICE_NOTFOUND'))
          return null;
        throw error;
      }
    },
  };
}
