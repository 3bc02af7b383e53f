import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import {
  createAddOperation,
  fetchCart,
  getQuantities,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import {
  createOrderRequest,
  fetchOrder,
  placeOrder,
  prepareBuyer,
} from '@avdar/dev/testing/checkout';
import {
  type ApiClient,
  generatePhone,
  insertStore,
  setDeliveryZone,
  startTestServer,
  type TestServer,
} from '@avdar/dev/testing/index';
import { listInvariantViolations } from '@avdar/dev/testing/invariants';
import { creditPoints, TEST_ADDRESS } from '@avdar/dev/testing/orders';
import {
  calculateMaxPoints,
  type ErrorResponse,
  type Order,
  type Page,
  type PointsPage,
  type Quote,
} from '@avdar/domain';

let shop: TestServer;
let replicaUrl: string;
let storeId: string;

beforeAll(async () => {
  shop = await startTestServer();
  replicaUrl = (await shop.startReplica()).baseUrl;
  storeId = await insertStore(shop.database);
  await setDeliveryZone(shop.database);
});
afterEach(async () => {
  shop.qpay.setFaults();
  expect(await listInvariantViolations(shop.database)).toEqual([]);
});
afterAll(() => shop.close());

const DELIVERY = { fulfilment: 'delivery', address: TEST_ADDRESS };

const fetchQuote = async (buyer: ApiClient, request: object) =>
  (await buyer.post<Quote>('/checkout/quote', request)).body;
const listOrders = async (buyer: ApiClient) =>
  (await buyer.get<Page<Order>>('/orders')).body.items;
const fetchBalance = async (buyer: ApiClient) =>
  (await buyer.get<PointsPage>('/points')).body.balance;

async function postRefusedOrder(buyer: ApiClient, request: object) {
  const { status, body } = await buyer.post<ErrorResponse>('/orders', request);
  return { status, ...body.error };
}

async function prepareCustomer(points: number, price = 100_000) {
  const client = await shop.signIn();
  await creditPoints(shop.database, client.ownerKey, points);
  return prepareBuyer(shop, { client, price });
}

describe('quote', () => {
  it.each([
    [499_999, 10_000],
    [500_000, 0],
    [520_000, 0],
  ])(
    'charges a subtotal of %i a delivery fee of %i, and pickup nothing',
    async (price, deliveryFee) => {
      const { buyer } = await prepareBuyer(shop, { price });
      const expected = {
        subtotal: price,
        deliveryFee,
        total: price + deliveryFee,
      };
      expect(await fetchQuote(buyer, DELIVERY)).toMatchObject(expected);
      expect(
        await fetchQuote(buyer, { fulfilment: 'delivery', province: 'MN-1' }),
      ).toMatchObject(expected);
      expect(
        await fetchQuote(buyer, { fulfilment: 'pickup', storeId }),
      ).toMatchObject({ deliveryFee: 0, total: price });
    },
  );

  it.each([
    { balance: 10_000, price: 15_000, expected: 7500 },
    { balance: 10_000, price: 15_001, expected: 7500 },
    { balance: 300, price: 15_000, expected: 300 },
  ])(
    'clamps points to $expected for a balance of $balance and a subtotal of $price',
    async ({ balance, price, expected }) => {
      const { buyer } = await prepareCustomer(balance, price);
      const order = await placeOrder(buyer, { pointsUsed: 10_000 });
      expect(order).toMatchObject({
        pointsUsed: expected,
        total: price + 10_000 - expected,
      });
      expect(await fetchBalance(buyer)).toBe(balance - expected);
    },
  );

  it.each([0, 1, 15_000, 15_001])(
    'has the points limit of the database for a subtotal of %i',
    async subtotal => {
      expect(
        await shop.query('SELECT calculate_max_points($1)::integer AS points', [
          subtotal,
        ]),
      ).toEqual([{ points: calculateMaxPoints(subtotal, Infinity) }]);
    },
  );

  it('gives a guest no points', async () => {
    const { buyer } = await prepareBuyer(shop);
    expect(await placeOrder(buyer, { pointsUsed: 500 })).toMatchObject({
      pointsUsed: 0,
      pointsPending: 0,
    });
  });
});

describe('refusals', () => {
  it('refuses a quantity above the stock of the chosen location, which the quote accepts', async () => {
    const { buyer, productId } = await prepareBuyer(shop, {
      qty: 2,
      stock: { warehouse: 1, [storeId]: 2 },
    });
    expect(
      await postRefusedOrder(buyer, await createOrderRequest(buyer)),
    ).toMatchObject({
      status: 409,
      code: 'INSUFFICIENT_STOCK',
      details: { lines: [{ productId, availableQty: 1 }] },
    });
    expect(await placeOrder(buyer, { storeId })).toMatchObject({
      status: 'pending_payment',
    });
  });

  it.each([
    [
      'UPDATE products SET price = 90000 WHERE id = $1',
      'TOTAL_CHANGED',
      { total: 100_000 },
    ],
    [
      "UPDATE delivery_zones SET fee = 15000 WHERE province = 'MN-035' AND $1 <> ''",
      'TOTAL_CHANGED',
      { total: 115_000 },
    ],
    [
      'UPDATE products SET active = false WHERE id = $1',
      'INSUFFICIENT_STOCK',
      { lines: [{ availableQty: 0 }] },
    ],
  ])('creates no order after %s', async (statement, code, details) => {
    await setDeliveryZone(shop.database, { province: 'MN-035' });
    const { buyer, productId } = await prepareBuyer(shop);
    const request = await createOrderRequest(buyer, {
      address: { ...TEST_ADDRESS, province: 'MN-035', district: 'Баян-Өндөр' },
    });
    await shop.queryAsBackoffice(statement, [productId]);
    expect(await postRefusedOrder(buyer, request)).toMatchObject({
      status: 409,
      code,
      details,
    });
    expect(await listOrders(buyer)).toEqual([]);
  });

  it.each([
    [{ cartVersion: 0 }, 409, 'CART_CHANGED'],
    [{ productIds: ['other'] }, 409, 'CART_EMPTY'],
    [{ guestPhone: null }, 400, 'INVALID_REQUEST'],
    [{ guestName: ' ' }, 400, 'INVALID_REQUEST'],
    [{ address: null, province: 'MN-1' }, 400, 'INVALID_REQUEST'],
    [{ address: null, addressId: randomUUID() }, 404, 'NOT_FOUND'],
    [{ fulfilment: 'pickup' }, 400, 'INVALID_REQUEST'],
    [{ fulfilment: 'pickup', storeId: 'warehouse' }, 409, 'STORE_UNAVAILABLE'],
    [
      { address: { ...TEST_ADDRESS, province: 'MN-037', district: 'Дархан' } },
      409,
      'DELIVERY_UNAVAILABLE',
    ],
  ])(
    'refuses request %# and keeps the pending order',
    async (overrides, status, code) => {
      const { buyer } = await prepareBuyer(shop);
      const pendingOrder = await placeOrder(buyer);
      expect(
        await postRefusedOrder(buyer, {
          ...(await createOrderRequest(buyer)),
          ...overrides,
        }),
      ).toMatchObject({ status, code });
      expect(await fetchOrder(buyer, pendingOrder.id)).toMatchObject({
        status: 'pending_payment',
        invoice: pendingOrder.invoice,
      });
    },
  );
});

describe('placing an order', () => {
  it('returns an invoice for the total, payable for 15 minutes', async () => {
    const { buyer } = await prepareBuyer(shop);
    const { invoice, createdAt, number, invoiceId } = await placeOrder(buyer);
    expect(number).toMatch(/^\d{12}$/);
    expect(invoice).toMatchObject({
      id: invoiceId,
      qrImage: expect.stringMatching(/^data:image\/png;base64,iVBOR/),
    });
    expect(invoice!.bankLinks).toHaveLength(23);
    expect(
      (Date.parse(invoice!.expiresAt) - Date.parse(createdAt)) / 60_000,
    ).toBeCloseTo(15, 1);
    expect(shop.qpay.invoices.get(invoice!.id)).toMatchObject({
      amount: 110_000,
    });
  });

  it('creates one order and one invoice for a repeated idempotency key, also after payment', async () => {
    const { buyer } = await prepareBuyer(shop);
    const request = await createOrderRequest(buyer);
    const invoiceCount = shop.qpay.invoices.size;
    const responses = await Promise.all(
      [buyer, buyer, buyer.withBaseUrl(replicaUrl)].map(client =>
        client.post<Order>('/orders', request),
      ),
    );
    const { id, invoice } = responses[0]!.body;
    for (const { body } of responses)
      expect(body).toMatchObject({ id, invoice: { id: invoice!.id } });

    await shop.qpay.payInvoice(invoice!.id);
    expect((await buyer.post('/orders', request)).body).toMatchObject({
      id,
      status: 'paid',
    });
    expect(shop.qpay.invoices.size).toBe(invoiceCount + 1);
  });

  it('creates one order when a second device orders while the first waits for QPay, and when both repeat', async () => {
    const { buyer } = await prepareBuyer(shop);
    const request = await createOrderRequest(buyer);
    shop.qpay.setFaults({
      request: () => new Promise(resolve => setTimeout(resolve, 2000, null)),
    });
    const keys = [randomUUID(), randomUUID()];
    const sendRequests = () =>
      Promise.all(
        [buyer, buyer.withBaseUrl(replicaUrl)].map((client, index) =>
          client.post<Order>('/orders', {
            ...request,
            idempotencyKey: keys[index],
          }),
        ),
      );
    const responses = [...(await sendRequests()), ...(await sendRequests())];
    const [order, ...otherOrders] = await listOrders(buyer);
    expect(otherOrders).toEqual([]);
    for (const { body } of responses)
      expect(body).toMatchObject({
        id: order!.id,
        invoice: { id: order!.invoiceId },
      });
  });

  it("does not return another buyer's order for the same idempotency key", async () => {
    const idempotencyKey = randomUUID();
    const first = await placeOrder((await prepareBuyer(shop)).buyer, {
      idempotencyKey,
    });
    const second = await placeOrder((await prepareBuyer(shop)).buyer, {
      idempotencyKey,
    });
    expect(second.id).not.toBe(first.id);
  });

  it('removes only the ordered quantities at payment', async () => {
    const { buyer, productId } = await prepareBuyer(shop, { qty: 2 });
    const soldOut = await prepareBuyer(shop, { client: buyer, stock: {} });
    const order = await placeOrder(buyer, { productIds: [productId] });
    await sendCartOperations(buyer, createAddOperation(productId));
    await shop.qpay.payInvoice(order.invoice!.id);
    expect(getQuantities(await fetchCart(buyer))).toEqual({
      [productId]: 1,
      [soldOut.productId]: 1,
    });
  });

  it('keeps a snapshot of a saved address, which no other customer can use', async () => {
    const { buyer } = await prepareCustomer(1);
    const { id: addressId } = await shop.database
      .insertInto('addresses')
      .values({ ...TEST_ADDRESS, userId: buyer.ownerKey })
      .returning('id')
      .executeTakeFirstOrThrow();
    const order = await placeOrder(buyer, { addressId });
    await expect(
      placeOrder((await prepareCustomer(1)).buyer, { addressId }),
    ).rejects.toThrow('NOT_FOUND');
    await shop.query('DELETE FROM addresses');
    expect((await fetchOrder(buyer, order.id)).addressSnapshot).toEqual(
      TEST_ADDRESS,
    );
  });
});

describe('replacing the pending order', () => {
  it('cancels its invoice and reuses its points', async () => {
    const { buyer } = await prepareCustomer(8000);
    const first = await placeOrder(buyer, { pointsUsed: 8000 });
    expect(await fetchQuote(buyer, DELIVERY)).toMatchObject({
      availablePoints: 8000,
      pendingOrderId: first.id,
    });
    expect(await placeOrder(buyer, { pointsUsed: 7000 })).toMatchObject({
      pointsUsed: 7000,
    });
    expect(await fetchOrder(buyer, first.id)).toMatchObject({
      status: 'expired',
      expiryReason: 'replaced',
      invoice: null,
    });
    expect(shop.qpay.invoices.get(first.invoice!.id)!.status).toBe('CANCELED');
    expect(await fetchBalance(buyer)).toBe(1000);
  });

  it('spends the same points once across concurrent checkouts', async () => {
    const { buyer } = await prepareCustomer(8000);
    await Promise.all(
      [8000, 7999, 7998].map(pointsUsed => placeOrder(buyer, { pointsUsed })),
    );
    const pendingOrders = (await listOrders(buyer)).filter(
      order => order.status === 'pending_payment',
    );
    expect(pendingOrders).toHaveLength(1);
    expect(await fetchBalance(buyer)).toBe(8000 - pendingOrders[0]!.pointsUsed);
  });

  it.each([0, 700])(
    'confirms it instead if it is paid, with a check that lags by %i ms',
    async checkLagMs => {
      const { buyer } = await prepareBuyer(shop);
      const first = await placeOrder(buyer);
      await shop.qpay.payInvoice(first.invoice!.id, {
        callbackCount: 0,
        checkLagMs,
      });
      expect(
        await postRefusedOrder(buyer, await createOrderRequest(buyer)),
      ).toMatchObject({
        status: 409,
        code: 'ORDER_ALREADY_PAID',
        details: { orderId: first.id },
      });
      await expect
        .poll(() => listOrders(buyer))
        .toMatchObject([{ id: first.id, status: 'paid' }]);
    },
  );

  it('keeps it while QPay cannot cancel its invoice', async () => {
    const { buyer } = await prepareBuyer(shop);
    const first = await placeOrder(buyer);
    shop.qpay.setFaults({ request: 'fail' });
    expect(
      await postRefusedOrder(buyer, await createOrderRequest(buyer)),
    ).toMatchObject({ status: 503, code: 'PAYMENT_UNAVAILABLE' });
    expect(await listOrders(buyer)).toMatchObject([
      { id: first.id, status: 'pending_payment' },
    ]);
  });
});

describe('sign-in', () => {
  it('moves a guest order to the account only if both the token and the phone number match', async () => {
    const guestPhone = generatePhone();
    const { buyer } = await prepareBuyer(shop);
    const otherPhoneOrder = await placeOrder(buyer);
    const matchingOrder = await placeOrder(buyer, { guestPhone });
    await placeOrder((await prepareBuyer(shop)).buyer, { guestPhone });

    const customer = await shop.signIn(guestPhone, buyer);
    expect(await listOrders(customer)).toMatchObject([
      { id: matchingOrder.id, userId: customer.ownerKey },
    ]);
    await expect(fetchOrder(customer, otherPhoneOrder.id)).rejects.toThrow(
      'NOT_FOUND',
    );
  });

  it('lets a pending order with another phone number follow the cart without joining the account', async () => {
    const { buyer } = await prepareBuyer(shop);
    const order = await placeOrder(buyer);
    const customer = await shop.signIn(generatePhone(), buyer);
    await shop.qpay.payInvoice(order.invoice!.id);
    expect(await fetchOrder(customer, order.id)).toMatchObject({
      status: 'paid',
      userId: null,
    });
    expect((await fetchCart(customer)).lines).toEqual([]);
    expect(await listOrders(customer)).toEqual([]);
  });

  it.each([
    {
      isPaid: false,
      expected: { status: 'expired', expiryReason: 'replaced' },
    },
    { isPaid: true, expected: { status: 'paid', expiryReason: null } },
  ])(
    'keeps the newer of two pending orders, and the older becomes $expected.status',
    async ({ isPaid, expected }) => {
      const guestPhone = generatePhone();
      const customer = await shop.signIn(guestPhone);
      await prepareBuyer(shop, { client: customer });
      const older = await placeOrder(customer);
      if (isPaid)
        await shop.qpay.payInvoice(older.invoice!.id, { callbackCount: 0 });
      const { buyer } = await prepareBuyer(shop);
      await placeOrder(buyer, { guestPhone });

      await shop.signIn(guestPhone, buyer);
      await expect
        .poll(() => listOrders(customer))
        .toMatchObject([{ status: 'pending_payment' }, expected]);
    },
  );
});
