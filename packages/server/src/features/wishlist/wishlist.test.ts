import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  insertProduct,
  setStock,
  startTestServer,
} from '@avdar/dev/testing/index';
import { MAX_WISHLIST_SIZE } from '@avdar/domain';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const listProducts = async customer =>
  (await customer.get('/wishlist')).body.items.map(item => item.product);

test('adding and removing are idempotent and affect only the caller', async () => {
  const [customer, otherCustomer] = [
    await server.signIn(),
    await server.signIn(),
  ];
  const id = await insertProduct(server.database, { id: 'TV/55 №1' });
  const path = `/wishlist/${encodeURIComponent(id)}`;

  await Promise.all([customer.put(path), customer.put(path)]);
  await otherCustomer.delete(path);
  await expect.poll(() => listProducts(customer)).toMatchObject([{ id }]);
  expect(await listProducts(otherCustomer)).toEqual([]);

  await customer.delete(path);
  expect((await customer.delete(path)).status).toBe(200);
  expect(await listProducts(customer)).toEqual([]);
});

test('the list shows the current price and availability, newest first', async () => {
  const customer = await server.signIn();
  const ids = [
    await insertProduct(server.database),
    await insertProduct(server.database),
  ];
  for (const id of ids) await customer.put(`/wishlist/${id}`);

  await sql`UPDATE products SET price = 77000, active = id <> ${ids[1]}`.execute(
    server.database,
  );
  await setStock(server.database, ids[0], { warehouse: 3 });
  await expect
    .poll(() => listProducts(customer))
    .toMatchObject([
      { id: ids[1], availability: 'sold_out' },
      { id: ids[0], availability: 'deliverable', price: 77_000 },
    ]);
});

test('an unknown product and a guest are refused', async () => {
  expect((await (await server.signIn()).put('/wishlist/unknown')).status).toBe(
    404,
  );
  expect((await (await server.createGuest()).get('/wishlist')).status).toBe(
    403,
  );
});

test('a full wishlist refuses only new products', async () => {
  const customer = await server.signIn();
  const id = await insertProduct(server.database);
  await sql`
    WITH inserted AS (
      INSERT INTO products (id, name_mn, brand_id, category_id, price)
      SELECT 'bulk-' || n, 'Бараа', 'test-brand', 'test-category', 1000 FROM generate_series(1, ${MAX_WISHLIST_SIZE}) AS n
      RETURNING id
    )
    INSERT INTO wishlist_items (user_id, product_id) SELECT ${customer.ownerKey}, id FROM inserted
  `.execute(server.database);

  expect((await customer.put(`/wishlist/${id}`)).body.error).toMatchObject({
    code: 'WISHLIST_LIMIT_REACHED',
    details: { maxCount: MAX_WISHLIST_SIZE },
  });
  expect((await customer.put('/wishlist/bulk-1')).status).toBe(200);
});
