import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { fetchOrder } from '@avdar/dev/testing/checkout';
import {
  type ApiClient,
  generatePhone,
  insertProduct,
  insertStore,
  openEventSocket,
  startTestServer,
  type TestServer,
} from '@avdar/dev/testing/index';
import { insertOrder } from '@avdar/dev/testing/orders';
import {
  createPageSchema,
  formatOrderNumber,
  formatPhone,
  orderSummarySchema,
  type Page,
} from '@avdar/domain';

import { encodeCursor } from '../../http/cursor';

let shop: TestServer;
let storeId: string;
let lines: { productId: string }[];

beforeAll(async () => {
  shop = await startTestServer();
  storeId = await insertStore(shop.database);
  lines = [
    {
      productId: await insertProduct(shop.database, {
        nameMn: 'Зурагт',
        nameEn: 'Television',
        stock: { warehouse: 100, [storeId]: 100 },
      }),
    },
  ];
});
afterAll(() => shop.close());

async function listAllPages(client: ApiClient, path: string) {
  const items: { id: string; orderId?: string }[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<(typeof items)[number]> = (
      await client.get<typeof page>(`${path}?limit=2&cursor=${cursor}`)
    ).body;
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

it('pages orders, points and warranties newest first, with store sales, for their owner only', async () => {
  const customer = await shop.signIn();
  const orderIds: string[] = [];
  for (const channel of ['online', 'store', 'online', 'online', 'store']) {
    const { id } = await insertOrder(shop.database, {
      userId: customer.ownerKey,
      channel,
      storeId,
      lines,
      status: 'picked_up',
    });
    orderIds.unshift(id);
  }
  const otherCustomer = await shop.signIn();
  for (const path of ['/orders', '/points', '/warranties']) {
    expect(
      (await listAllPages(customer, path)).map(item => item.orderId ?? item.id),
    ).toEqual(orderIds);
    expect(await listAllPages(otherCustomer, path)).toEqual([]);
    expect(
      (await customer.get(`${path}?cursor=${encodeCursor([9e15, 1])}`)).status,
    ).toBe(400);
  }
  expect((await customer.get('/points')).body).toMatchObject({ balance: 5000 });
  const { body: orderPage } = await customer.get('/orders');
  expect(orderPage).toEqual(
    createPageSchema(orderSummarySchema).parse(orderPage),
  );
});

it("answers 404 to every request about another shopper's order", async () => {
  const { id } = await insertOrder(shop.database, {
    ownerKey: 'other',
    lines,
    status: 'pending_payment',
  });
  const guest = await shop.createGuest();
  expect((await guest.get(`/orders/${id}`)).status).toBe(404);
  expect((await guest.post(`/orders/${id}/invoice`)).status).toBe(404);
  expect((await guest.post(`/orders/${id}/payment-check`)).status).toBe(404);
  expect(shop.qpay.invoices.size).toBe(0);
});

it('sends status changes and refund settlements to the buyer', async () => {
  const customer = await shop.signIn();
  const { id, number } = await insertOrder(shop.database, {
    userId: customer.ownerKey,
    lines,
  });
  await shop.query(
    "UPDATE order_status_history SET at = '2027-01-31T16:00:00Z' WHERE order_id = $1",
    [id],
  );
  expect(await fetchOrder(customer, id)).toMatchObject({
    lines: [{ name: { mn: 'Зурагт', en: 'Television' } }],
    estimatedDeliveryDate: '2027-02-02',
    pointsEarned: 0,
    pointsPending: 1000,
  });

  const { events } = await openEventSocket(customer);
  const cancellationEvent = {
    type: 'order_changed',
    orderId: id,
    number,
    status: 'cancelled',
  };
  await shop.queryAsBackoffice(
    "UPDATE orders SET status = 'cancelled' WHERE id = $1",
    [id],
  );
  await expect.poll(() => events).toContainEqual(cancellationEvent);
  expect((await fetchOrder(customer, id)).refunds).toMatchObject([
    { amount: 100_000, reason: 'order_cancelled', settledAt: null },
  ]);

  events.length = 0;
  await shop.queryAsBackoffice(
    'UPDATE refunds SET settled_at = now() WHERE order_id = $1',
    [id],
  );
  await expect.poll(() => events).toContainEqual(cancellationEvent);
  expect((await fetchOrder(customer, id)).refunds).toMatchObject([
    { settledAt: expect.any(String) },
  ]);
});

describe('guest lookup', () => {
  it('needs the phone number and the order number, as people type them', async () => {
    const guestPhone = generatePhone();
    const { id, number } = await insertOrder(shop.database, {
      guestPhone,
      lines,
    });
    // More than the limit, which counts only failures.
    for (let index = 0; index < 12; index++) {
      const { body } = await shop.api.post('/orders/lookup', {
        phone: formatPhone(guestPhone),
        number: `№ ${formatOrderNumber(number)} `,
      });
      expect(body).toMatchObject({ id });
    }
    expect(
      (
        await shop.api.post('/orders/lookup', {
          phone: generatePhone(),
          number,
        })
      ).status,
    ).toBe(404);
  });

  it('allows ten parallel guesses across replicas', async () => {
    const clients = [
      shop.api,
      shop.api.withBaseUrl((await shop.startReplica()).baseUrl),
    ];
    const phone = generatePhone();
    const responses = await Promise.all(
      Array.from({ length: 24 }, (_, index) =>
        clients[index % 2]!.post('/orders/lookup', {
          phone,
          number: String(1e11 + index),
        }),
      ),
    );
    expect(responses.filter(({ status }) => status === 404)).toHaveLength(10);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(14);
  });
});
