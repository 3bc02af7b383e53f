import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import {
  insertProduct,
  insertStore,
  startTestServer,
} from '@avdar/dev/testing/index';
import { insertOrder } from '@avdar/dev/testing/orders';

import { encodeCursor } from '../../http/cursor';

let server;
let storeId;
let productId;
let path;
beforeAll(async () => {
  server = await startTestServer();
  storeId = await insertStore(server.database);
});
beforeEach(async () => {
  productId = await insertProduct(server.database, {
    stock: { warehouse: 50, [storeId]: 50 },
  });
  path = `/products/${productId}/reviews`;
});
afterAll(() => server.close());

async function createBuyer(order = { status: 'delivered' }) {
  const buyer = await server.signIn();
  await insertOrder(server.database, {
    userId: buyer.ownerKey,
    lines: [{ productId }],
    ...order,
  });
  return buyer;
}

const getEligibility = async customer =>
  (await customer.get(`${path}/eligibility`)).body.status;

test.each([
  ['pending_payment', 'not_purchased', 403],
  ['shipped', 'not_purchased', 403],
  ['cancelled', 'not_purchased', 403],
  ['delivered', 'eligible', 200],
  ['picked_up', 'eligible', 200],
])(
  'a %s order makes its buyer %s',
  async (status, expectedEligibility, expectedStatus) => {
    const buyer = await createBuyer({
      status,
      ...(status === 'picked_up' && { storeId }),
    });
    expect(await getEligibility(buyer)).toBe(expectedEligibility);
    expect((await buyer.post(path, { stars: 4 })).status).toBe(expectedStatus);
    expect(await getEligibility(await server.signIn())).toBe('not_purchased');
  },
);

test('a buyer reviews once, and the list shows only their display name', async () => {
  const buyer = await createBuyer();
  await buyer.patch('/me', { displayName: 'Сараа' });
  const responses = await Promise.all(
    [1, 2].map(() => buyer.post(path, { stars: 5, text: ' <b>Сайн</b> ' })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await server.api.get(path)).body.items).toEqual([
    {
      id: expect.any(String),
      productId,
      authorName: 'Сараа',
      stars: 5,
      text: '<b>Сайн</b>',
      createdAt: expect.any(String),
    },
  ]);
});

test('parallel reviews all count, and one that staff hide leaves the list and the average', async () => {
  const buyers = [
    await createBuyer(),
    await createBuyer(),
    await createBuyer(),
  ];
  await Promise.all(
    [1, 4, 5].map((stars, index) => buyers[index].post(path, { stars })),
  );
  expect((await server.api.get(path)).body).toMatchObject({
    ratingAvg: 3.33,
    ratingCount: 3,
  });

  await server.database.transaction().execute(async transaction => {
    await sql`SET LOCAL ROLE backoffice`.execute(transaction);
    await sql`UPDATE reviews SET hidden = true WHERE stars = 1`.execute(
      transaction,
    );
  });
  const { body } = await server.api.get(path);
  expect([body.ratingAvg, body.ratingCount, body.items.length]).toEqual([
    4.5, 2, 2,
  ]);
  expect(await getEligibility(buyers[0])).toBe('already_reviewed');
});

test('paging neither repeats nor skips reviews that share a timestamp', async () => {
  for (const stars of [1, 2, 3])
    await (await createBuyer()).post(path, { stars });
  await sql`UPDATE reviews SET created_at = now()`.execute(server.database);

  const firstPage = (await server.api.get(`${path}?limit=2`)).body;
  const lastPage = (
    await server.api.get(`${path}?limit=2&cursor=${firstPage.nextCursor}`)
  ).body;
  expect(
    [...firstPage.items, ...lastPage.items].map(({ stars }) => stars).sort(),
  ).toEqual([1, 2, 3]);
  expect(lastPage.nextCursor).toBeNull();
});

test('invalid input is refused', async () => {
  const buyer = await createBuyer();
  for (const body of [
    { stars: 0 },
    { stars: 6 },
    { stars: 4.5 },
    { stars: 3, text: 'x'.repeat(2001) },
  ]) {
    expect((await buyer.post(path, body)).status).toBe(400);
  }
  await buyer.post(path, { stars: 3 });
  for (const cursor of [
    'broken',
    encodeCursor(['0000-01-01T00:00:00Z', buyer.ownerKey]),
    encodeCursor([Date.parse('0000-01-01T00:00:00Z'), buyer.ownerKey]),
  ]) {
    expect((await server.api.get(`${path}?cursor=${cursor}`)).status).toBe(400);
  }
  expect((await server.api.get('/products/unknown/reviews')).status).toBe(404);
});
