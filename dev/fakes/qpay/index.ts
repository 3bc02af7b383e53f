import { setTimeout as sleep } from 'node:timers/promises';

import Fastify, { type FastifyError } from 'fastify';
import * as z from 'zod';

import type { Settings } from '@avdar/server';

import { FAKE_MERCHANT, registerAuthRoutes } from './authRoutes';
import {
  NO_FAULTS,
  type QpayFaults,
  type QpayOperation,
  registerRequestFaults,
} from './faults';
import { type FakeInvoice, Ledger } from './ledger';
import { registerMerchantRoutes } from './merchantRoutes';

export { BANKS } from './banks';
export type { QpayOperation, RequestFault } from './faults';
export type { FakeInvoice } from './ledger';

export interface PaymentOptions extends Partial<Omit<QpayFaults, 'request'>> {
  /** The invoice's amount by default. */
  amount?: number;
  /** Completes although the invoice is cancelled or paid, like a transfer that had already started. */
  isInFlight?: boolean;
}

export interface FakeQpay {
  credentials: Settings['qpay'];
  invoices: ReadonlyMap<string, FakeInvoice>;
  /** Replaces the current faults; without an argument, ends them. */
  setFaults(faults?: Partial<QpayFaults>): void;
  countRequests(operation: QpayOperation): number;
  /** Rejects unless the invoice is open. Waits for callbacks that are not delayed, and returns the payment's id. */
  payInvoice(invoiceId: string, options?: PaymentOptions): Promise<string>;
  /** Ignores a delivery failure, and does not retry. */
  sendCallback(invoiceId: string, paymentId: string): Promise<void>;
  close(): Promise<void>;
}

/** Starts a stand-in for QPay's merchant API v2 on a free loopback port. */
export async function startFakeQpay(): Promise<FakeQpay> {
  const ledger = new Ledger();
  const faults = { ...NO_FAULTS };
  const requestCounts = new Map<QpayOperation | undefined, number>();
  const countRequests = (operation?: QpayOperation): number =>
    requestCounts.get(operation) ?? 0;

  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async ({ routeOptions: { config } }) => {
    requestCounts.set(
      config.qpayOperation,
      countRequests(config.qpayOperation) + 1,
    );
  });
  app.setErrorHandler((error: FastifyError, _request, reply) => {
    // QPay reports invalid fields as an object in place of the code.
    const code =
      error instanceof z.ZodError
        ? z.flattenError(error).fieldErrors
        : error.message;
    return reply
      .status(error.statusCode ?? 400)
      .send({ error: code, message: code });
  });
  registerRequestFaults(app, faults);
  registerAuthRoutes(app);
  registerMerchantRoutes(app, ledger);
  const address = await app.listen({ host: '127.0.0.1', port: 0 });

  async function sendCallback(
    invoiceId: string,
    paymentId: string,
  ): Promise<void> {
    if (!app.server.listening) return;
    const url = new URL(ledger.getInvoice(invoiceId).callbackUrl);
    url.searchParams.set('qpay_payment_id', paymentId);
    await fetch(url)
      .then(response => response.text())
      .catch(() => {});
  }

  return {
    credentials: { ...FAKE_MERCHANT, baseUrl: `${address}/v2` },
    invoices: ledger.invoices,
    countRequests,
    sendCallback,
    setFaults(newFaults) {
      Object.assign(faults, NO_FAULTS, newFaults);
    },
    async payInvoice(invoiceId, options = {}) {
      const invoice = options.isInFlight
        ? ledger.getInvoice(invoiceId)
        : ledger.getOpenInvoice(invoiceId);
      const {
        amount = invoice.amount,
        callbackCount,
        callbackDelayMs,
        checkLagMs,
      } = { ...faults, ...options };
      const payment = ledger.addPayment(invoice, amount, checkLagMs);

      const sendCallbacks = (): Promise<unknown> =>
        Promise.all(
          Array.from({ length: callbackCount }, () =>
            sendCallback(invoiceId, payment.id),
          ),
        );
      if (callbackDelayMs > 0)
        void sleep(callbackDelayMs, null, { ref: false }).then(sendCallbacks);
      else await sendCallbacks();
      return payment.id;
    },
    close: () => app.close(),
  };
}
