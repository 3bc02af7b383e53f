import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { insertProduct, startTestServer } from '@avdar/dev/testing/index';
import { insertOrder, TEST_ADDRESS } from '@avdar/dev/testing/orders';

let server;
let productId;
beforeAll(async () => {
  server = await startTestServer();
  productId = await insertProduct(server.database);
});
afterAll(() => server.close());

async function listTablesMatching(pattern) {
  const { rows } = await sql`
    SELECT tablename FROM pg_tables
    WHERE CASE WHEN schemaname = 'public' THEN query_to_xml(format('TABLE %I', tablename), false, false, '')::text ~ ${pattern} END
  `.execute(server.database);
  return rows.map(row => row.tablename);
}

test('deleting an account leaves its personal data in no table, and keeps its orders', async () => {
  const customer = await server.signIn(
    TEST_ADDRESS.phone,
    await server.createGuest(),
  );
  const order = await insertOrder(server.database, {
    userId: customer.ownerKey,
    lines: [{ productId }],
    status: 'delivered',
  });
  await customer.patch('/me', { displayName: 'Сараа' });
  await customer.post('/addresses', TEST_ADDRESS);
  await customer.put(`/wishlist/${productId}`);
  await customer.post(`/products/${productId}/reviews`, { stars: 5 });
  await customer.post('/cart/operations', {
    operations: [{ id: randomUUID(), type: 'add', productId, qty: 1 }],
  });
  const personalData = [
    customer.ownerKey,
    TEST_ADDRESS.phone.slice(1),
    TEST_ADDRESS.detail,
    'Сараа',
  ].join('|');
  expect(await listTablesMatching(personalData)).toEqual(
    expect.arrayContaining([
      'addresses',
      'cart_entries',
      'orders',
      'reviews',
      'sessions',
      'users',
      'wishlist_items',
    ]),
  );

  expect((await customer.delete('/me')).status).toBe(200);

  expect(await listTablesMatching(personalData)).toEqual([]);
  expect(await listTablesMatching(order.number)).toContain('orders');
  expect((await customer.get('/cart')).status).toBe(401);
  expect(
    (await server.api.get(`/products/${productId}/reviews`)).body.ratingCount,
  ).toBe(0);
  expect(
    (await (await server.signIn(TEST_ADDRESS.phone)).get('/me')).body,
  ).toMatchObject({ displayName: '', pointsBalance: 0 });
});

test.each(['pending_payment', 'paid', 'shipped'])(
  'a %s order blocks the deletion',
  async status => {
    const customer = await server.signIn();
    await insertOrder(server.database, {
      userId: customer.ownerKey,
      lines: [{ productId }],
      status,
    });
    expect((await customer.delete('/me')).body.error.code).toBe(
      'ACCOUNT_HAS_OPEN_ORDERS',
    );
  },
);

test("a guest's pending order that followed the cart blocks the deletion", async () => {
  const customer = await server.signIn();
  await insertOrder(server.database, {
    cartKey: customer.ownerKey,
    lines: [{ productId }],
    status: 'pending_payment',
  });
  expect((await customer.delete('/me')).status).toBe(409);
});

test('an expired order blocks the deletion until its invoice is reconciled', async () => {
  const customer = await server.signIn();
  const { id } = await insertOrder(server.database, {
    userId: customer.ownerKey,
    lines: [{ productId }],
    status: 'expired',
  });
  await server.query(
    `INSERT INTO invoices (order_id, status, due_at) VALUES ($1, 'closing', now() + interval '1 hour')`,
    [id],
  );
  expect((await customer.delete('/me')).status).toBe(409);
  await server.query('UPDATE invoices SET due_at = NULL');
  expect((await customer.delete('/me')).status).toBe(200);
});

test('a refund blocks the deletion until it is settled', async () => {
  const customer = await server.signIn();
  await insertOrder(server.database, {
    userId: customer.ownerKey,
    lines: [{ productId }],
    status: 'cancelled',
  });
  expect((await customer.delete('/me')).status).toBe(409);
  await sql`UPDATE refunds SET settled_at = now()`.execute(server.database);
  expect((await customer.delete('/me')).status).toBe(200);
});
