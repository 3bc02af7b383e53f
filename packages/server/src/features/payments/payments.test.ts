import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import {
  createAddOperation,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import {
  fetchOrder,
  placeOrder,
  prepareBuyer,
} from '@avdar/dev/testing/checkout';
import {
  type ApiClient,
  setDeliveryZone,
  startTestServer,
  type TestServer,
} from '@avdar/dev/testing/index';
import { listInvariantViolations } from '@avdar/dev/testing/invariants';
import { advanceOrderClock } from '@avdar/dev/testing/orders';
import type { Order } from '@avdar/domain';

const PAYMENT_WINDOW_SECONDS = 15 * 60;
const CONFIRMED_ONCE = {
  status: 'paid',
  statusHistory: [{ status: 'pending_payment' }, { status: 'paid' }],
  refunds: [],
};

let shop: TestServer;

beforeAll(async () => {
  shop = await startTestServer();
  await setDeliveryZone(shop.database);
});
afterEach(async () => {
  shop.qpay.setFaults();
  expect(await listInvariantViolations(shop.database)).toEqual([]);
});
afterAll(() => shop.close());

async function createPendingOrder(client?: ApiClient) {
  const buyer = client ?? (await prepareBuyer(shop)).buyer;
  const { id, number, total, invoiceId } = await placeOrder(buyer);
  return {
    id,
    total,
    invoiceId: invoiceId!,
    fetch: () => fetchOrder(buyer, id),
    post: async (action: string) =>
      (await buyer.post<Order>(`/orders/${id}/${action}`)).body,
    advanceClock: (seconds: number) =>
      advanceOrderClock(shop.database, id, seconds),
    listGatewayInvoices: () =>
      [...shop.qpay.invoices.values()].filter(({ reference }) =>
        reference.startsWith(number),
      ),
    listDueInvoices: () =>
      shop.query(
        'SELECT FROM invoices WHERE order_id = $1 AND due_at IS NOT NULL',
        [id],
      ),
  };
}

async function createCompetingOrders() {
  const { buyer, productId } = await prepareBuyer(shop, {
    stock: { warehouse: 1 },
  });
  const competingOrder = await shop.createGuest();
  await sendCartOperations(competingOrder, createAddOperation(productId));
  return [
    await createPendingOrder(buyer),
    await createPendingOrder(competingOrder),
  ] as const;
}

describe('callback', () => {
  it('is answered after the payment is recorded, since no worker can lease the invoice first', async () => {
    const order = await createPendingOrder();
    // Acts as a worker that leases the invoice as soon as a transaction commits it as due.
    await shop.query(`
      CREATE FUNCTION lease_due_invoice() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE invoices SET due_at = now() + interval '30 s' WHERE id = NEW.id AND due_at <= now()::timestamptz(3);
        RETURN NULL;
      END $$;
      CREATE CONSTRAINT TRIGGER lease_due_invoice AFTER UPDATE ON invoices INITIALLY DEFERRED
      FOR EACH ROW EXECUTE FUNCTION lease_due_invoice()`);
    await shop.qpay.payInvoice(order.invoiceId);
    await shop.query('DROP FUNCTION lease_due_invoice CASCADE');
    expect(await order.fetch()).toMatchObject(CONFIRMED_ONCE);
  });

  it.each([
    ['repeated', { callbackCount: 5 }],
    ['earlier than the payment check', { checkLagMs: 500 }],
  ])('confirms the order once when it is %s', async (_name, options) => {
    const order = await createPendingOrder();
    await shop.qpay.payInvoice(order.invoiceId, options);
    await expect.poll(order.fetch).toMatchObject(CONFIRMED_ONCE);
  });

  it('confirms the order when it is 150 s late', async () => {
    const order = await createPendingOrder();
    const paymentId = await shop.qpay.payInvoice(order.invoiceId, {
      callbackCount: 0,
    });
    await order.advanceClock(150);
    await shop.qpay.sendCallback(order.invoiceId, paymentId);
    await expect.poll(order.fetch).toMatchObject(CONFIRMED_ONCE);
  });

  it('is verified later if QPay is down when it arrives', async () => {
    const order = await createPendingOrder();
    shop.qpay.setFaults({ request: 'html' });
    await shop.qpay.payInvoice(order.invoiceId);
    expect(await order.fetch()).toMatchObject({ status: 'pending_payment' });
    shop.qpay.setFaults();
    await expect.poll(order.fetch).toMatchObject(CONFIRMED_ONCE);
  });

  it("confirms nothing when it is forged, even with another invoice's payment id", async () => {
    const paymentId = await shop.qpay.payInvoice(
      (await createPendingOrder()).invoiceId,
    );
    const order = await createPendingOrder();
    const { callbackUrl } = order.listGatewayInvoices()[0]!;
    for (const [url, request] of [
      [`${callbackUrl}?qpay_payment_id=${paymentId}`, {}],
      [
        `${callbackUrl}?qpay_payment_id=%00`,
        {
          method: 'POST',
          body: new URLSearchParams({ payment_status: 'PAID' }),
        },
      ],
      [`${shop.baseUrl}/api/payments/callback/${randomUUID()}`, {}],
    ] as const) {
      const response = await fetch(url, request);
      expect([response.status, await response.text()]).toEqual([
        200,
        'SUCCESS',
      ]);
    }
    expect(await order.fetch()).toMatchObject({ status: 'pending_payment' });
  });

  it('is replaced by a check after 30 s of polling when it is missing', async () => {
    const order = await createPendingOrder();
    await shop.qpay.payInvoice(order.invoiceId, { callbackCount: 0 });
    await order.fetch();
    expect(await order.listDueInvoices()).toEqual([]);
    await order.advanceClock(30);
    await expect.poll(order.fetch).toMatchObject(CONFIRMED_ONCE);
  });

  it("is replaced by the buyer's check, at most every 10 s", async () => {
    const order = await createPendingOrder();
    await order.post('payment-check');
    await expect.poll(order.listDueInvoices).toEqual([]);
    await shop.qpay.payInvoice(order.invoiceId, { callbackCount: 0 });
    expect(await order.post('payment-check')).toMatchObject({
      status: 'pending_payment',
    });
    await order.advanceClock(10);
    await order.post('payment-check');
    await expect.poll(order.fetch).toMatchObject(CONFIRMED_ONCE);
  });
});

describe('invoice creation', () => {
  it.each(['fail', 'html', 'lose_response'] as const)(
    'leaves the order pending on fault %s, and a retry creates one invoice',
    async request => {
      shop.qpay.setFaults({ request });
      const order = await createPendingOrder();
      expect(await order.post('invoice')).toMatchObject({
        status: 'pending_payment',
        invoice: null,
      });

      shop.qpay.setFaults();
      const [first, second] = await Promise.all([
        order.post('invoice'),
        order.post('invoice'),
      ]);
      expect(second.invoice).toEqual(first.invoice);
      const response = await fetch(
        `${shop.baseUrl}/dev/invoices/${first.invoice!.id}/pay`,
        { method: 'POST' },
      );
      expect(response.status).toBe(200);
      await expect.poll(order.fetch).toMatchObject(CONFIRMED_ONCE);
    },
  );

  it('replaces the attempt of a server that crashed', async () => {
    shop.qpay.setFaults({ request: 'fail' });
    const order = await createPendingOrder();
    shop.qpay.setFaults();
    await shop.query(
      "UPDATE invoices SET status = 'creating' WHERE order_id = $1",
      [order.id],
    );
    await order.advanceClock(10);
    expect((await order.post('invoice')).invoice).not.toBeNull();
  });

  it('finds the payment of an invoice whose creation response was lost', async () => {
    shop.qpay.setFaults({
      request: operation =>
        operation === 'createInvoice' ? 'lose_response' : null,
    });
    const order = await createPendingOrder();
    await shop.qpay.payInvoice(order.listGatewayInvoices()[0]!.id);
    await expect.poll(order.fetch).toMatchObject(CONFIRMED_ONCE);
  });

  it('cancels an invoice whose order expired during the call, which holds no lock', async () => {
    const { buyer } = await prepareBuyer(shop);
    shop.qpay.setFaults({
      async request(operation) {
        if (operation === 'createInvoice') {
          await shop.query('SELECT lock_cart($1)', [buyer.ownerKey]);
          await shop.queryAsBackoffice(
            "UPDATE orders SET status = 'expired' WHERE owner_key = $1",
            [buyer.ownerKey],
          );
        }
        return null;
      },
    });
    const order = await createPendingOrder(buyer);
    await expect
      .poll(order.listGatewayInvoices)
      .toMatchObject([{ status: 'CANCELED' }]);
  });
});

describe('deadline', () => {
  it('expires the order and cancels its invoice; a transfer that was in flight is refunded', async () => {
    const order = await createPendingOrder();
    await order.advanceClock(PAYMENT_WINDOW_SECONDS);
    await expect.poll(order.fetch).toMatchObject({
      status: 'expired',
      expiryReason: 'timeout',
      invoice: null,
    });
    await expect(shop.qpay.payInvoice(order.invoiceId)).rejects.toThrow(
      'INVOICE_ALREADY_CANCELED',
    );

    await shop.qpay.payInvoice(order.invoiceId, {
      isInFlight: true,
      callbackCount: 0,
    });
    await order.advanceClock(15);
    await expect.poll(order.fetch).toMatchObject({
      status: 'expired',
      refunds: [{ amount: order.total, reason: 'order_expired' }],
    });
  });

  it.each([0, 1000])(
    'confirms a payment without a callback, whose check lags by %i ms',
    async checkLagMs => {
      const order = await createPendingOrder();
      await shop.qpay.payInvoice(order.invoiceId, {
        callbackCount: 0,
        checkLagMs,
      });
      // Only the deadline moves, so polling triggers no check of its own.
      await shop.query('UPDATE orders SET expires_at = now() WHERE id = $1', [
        order.id,
      ]);
      await expect.poll(order.fetch).toMatchObject(CONFIRMED_ONCE);
    },
  );

  it.each(['fail', 'hang'] as const)(
    'expires orders during fault %s, then closes their invoices',
    async request => {
      const [unpaid, paid] = [
        await createPendingOrder(),
        await createPendingOrder(),
      ];
      await shop.qpay.payInvoice(paid.invoiceId, { callbackCount: 0 });
      shop.qpay.setFaults({
        request: operation => (operation === 'checkPayment' ? 'fail' : request),
      });
      await shop.query(
        'UPDATE orders SET expires_at = now() WHERE id = ANY ($1)',
        [[unpaid.id, paid.id]],
      );
      for (const order of [unpaid, paid])
        await expect
          .poll(order.fetch, { timeout: 30_000 })
          .toMatchObject({ status: 'expired' });

      shop.qpay.setFaults();
      await expect
        .poll(unpaid.listGatewayInvoices, { timeout: 30_000 })
        .toMatchObject([{ status: 'CANCELED' }]);
      await expect
        .poll(paid.fetch)
        .toMatchObject({ refunds: [{ amount: paid.total }] });
    },
  );
});

describe('refunds', () => {
  it.each([-1, 1])(
    'refunds a payment that is off by %i, and the order stays payable',
    async difference => {
      const order = await createPendingOrder();
      const amount = order.total + difference;
      await shop.qpay.payInvoice(order.invoiceId, { amount });
      const refunds = [{ amount, reason: 'amount_mismatch' }];
      await expect
        .poll(order.fetch)
        .toMatchObject({ status: 'pending_payment', refunds });

      await shop.qpay.payInvoice((await order.post('invoice')).invoice!.id);
      await expect.poll(order.fetch).toMatchObject({ status: 'paid', refunds });
      await expect
        .poll(() => order.listGatewayInvoices()[0]!.status)
        .not.toBe('OPEN');
    },
  );

  it.each([{ callbackCount: 0 }, { checkLagMs: 2000 }])(
    'refunds one of two payments of an invoice, the first with %o',
    async options => {
      const order = await createPendingOrder();
      await shop.qpay.payInvoice(order.invoiceId, options);
      await shop.qpay.payInvoice(order.invoiceId, { isInFlight: true });
      await expect.poll(order.fetch).toMatchObject({
        status: 'paid',
        refunds: [{ reason: 'duplicate_payment' }],
      });
    },
  );

  it('confirms one of two payments for the last unit, and refunds the other', async () => {
    const orders = await createCompetingOrders();
    await Promise.all(
      orders.map(order => shop.qpay.payInvoice(order.invoiceId)),
    );
    await expect
      .poll(async () =>
        (await Promise.all(orders.map(order => order.fetch()))).sort((a, b) =>
          a.status.localeCompare(b.status),
        ),
      )
      .toMatchObject([
        {
          expiryReason: 'out_of_stock',
          refunds: [{ amount: 110_000, reason: 'out_of_stock' }],
        },
        CONFIRMED_ONCE,
      ]);
  });

  it('closes the invoice of a product that staff deactivate', async () => {
    const order = await createPendingOrder();
    await shop.queryAsBackoffice(
      'UPDATE products SET active = false WHERE id = $1',
      [(await order.fetch()).lines[0].productId],
    );
    await expect
      .poll(order.listGatewayInvoices)
      .toMatchObject([{ status: 'CANCELED' }]);
    expect((await order.fetch()).expiryReason).toBe('out_of_stock');
  });

  it('avoids a refund by closing competing invoices when the last unit goes', async () => {
    const [paidOrder, competingOrder] = await createCompetingOrders();
    await shop.qpay.payInvoice(paidOrder.invoiceId);
    await expect
      .poll(competingOrder.listGatewayInvoices)
      .toMatchObject([{ status: 'CANCELED' }]);
    expect(await competingOrder.fetch()).toMatchObject({
      status: 'expired',
      expiryReason: 'out_of_stock',
      refunds: [],
    });
  });
});
