import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  insertProduct,
  insertStore,
  setStock,
  startTestServer,
} from '@avdar/dev/testing/index';
import { formatProductQuery } from '@avdar/dev/testing/productQuery';

let server;
let clients;
beforeAll(async () => {
  server = await startTestServer();
  clients = [
    server.api,
    server.api.withBaseUrl((await server.startReplica()).baseUrl),
  ];
  await insertProduct(server.database);
});
afterAll(() => server.close());

const searchProducts = async (query, api = server.api) =>
  (await api.get(`/products?${formatProductQuery(query)}`)).body;

async function expectOnEveryReplica(query, expectedPage) {
  for (const api of clients)
    await expect
      .poll(() => searchProducts(query, api))
      .toMatchObject(expectedPage);
}

const insertProducts = (name, count) =>
  server.queryAsBackoffice(
    `INSERT INTO products (id, name_mn, brand_id, category_id, price)
     SELECT $1 || number, $1, 'test-brand', 'test-category', 500 FROM generate_series(1, $2) AS number`,
    [name, count],
  );

test('each change to a product reaches every replica', async () => {
  const id = await insertProduct(server.database, { nameMn: 'Quasar' });
  await expectOnEveryReplica(
    { q: 'quasar' },
    { items: [{ id, availability: 'deliverable' }] },
  );

  await server.queryAsBackoffice(
    'UPDATE products SET price = 777 WHERE id = $1',
    [id],
  );
  await setStock(server.database, id, { warehouse: 0 });
  await expectOnEveryReplica(
    { q: 'quasar', maxPrice: 777 },
    { items: [{ price: 777, availability: 'sold_out' }] },
  );

  await server.queryAsBackoffice(
    `UPDATE products SET name_mn = 'Nebula' WHERE id = $1`,
    [id],
  );
  await expectOnEveryReplica({ q: 'nebula' }, { items: [{ id }] });
  await expectOnEveryReplica({ q: 'quasar' }, { items: [] });

  for (const isActive of [false, true]) {
    await server.queryAsBackoffice(
      'UPDATE products SET active = $2 WHERE id = $1',
      [id, isActive],
    );
    await expectOnEveryReplica(
      { q: 'nebul' },
      { totalCount: Number(isActive) },
    );
  }
  await server.query('DELETE FROM products WHERE id = $1', [id]);
  await expectOnEveryReplica({ q: 'nebula' }, { items: [] });
});

test('edits of brands, categories, translations and synonyms reach every replica', async () => {
  const id = await insertProduct(server.database, {
    brandId: 'b',
    categoryId: 'c',
    specs: { finish: 'Гялгар' },
  });
  await expectOnEveryReplica({ q: 'гялгар' }, { items: [{ id }] });
  for (const [statement, q] of [
    [`UPDATE brands SET name = 'Gobi' WHERE id = 'b'`, 'gobi'],
    [`UPDATE categories SET name_en = 'Hammocks' WHERE id = 'c'`, 'hammock'],
    [`INSERT INTO spec_values VALUES ('finish', 'Гялгар', 'Glossy')`, 'glossy'],
    [`INSERT INTO search_synonyms VALUES ('hammock', '{гамак}')`, 'gamak'],
  ]) {
    await server.queryAsBackoffice(statement);
    await expectOnEveryReplica({ q }, { items: [{ id, brandName: 'Gobi' }] });
  }
  await server.queryAsBackoffice(
    `DELETE FROM search_synonyms WHERE term = 'hammock'`,
  );
  await expectOnEveryReplica({ q: 'gamak' }, { items: [] });
});

test('closing a store removes its stock', async () => {
  const storeId = await insertStore(server.database);
  await insertProduct(server.database, {
    nameMn: 'Pulsar',
    stock: { [storeId]: 1 },
  });
  await expectOnEveryReplica(
    { storeId },
    { items: [{ availability: 'stores_only' }] },
  );
  await server.queryAsBackoffice(
    'UPDATE stores SET active = false WHERE id = $1',
    [storeId],
  );
  await expectOnEveryReplica(
    { q: 'pulsar' },
    { items: [{ availability: 'sold_out' }] },
  );
});

test('a price changed while the listener is disconnected is correct after it reconnects', async () => {
  await insertProduct(server.database, { id: 'comet', nameMn: 'Comet' });
  await expectOnEveryReplica({ q: 'comet' }, { totalCount: 1 });
  // Disabling the trigger loses the notification however quickly the listeners reconnect.
  await server.query(`
    ALTER TABLE products DISABLE TRIGGER notify_update;
    UPDATE products SET price = 4242 WHERE id = 'comet';
    ALTER TABLE products ENABLE TRIGGER notify_update`);
  await server.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'avdar_listener'`);
  await expectOnEveryReplica({ q: 'comet' }, { items: [{ price: 4242 }] });
});

test.each([
  ['price_asc', 'meteor'],
  ['relevance', 'asteroid'],
])(
  'paging by %s neither repeats nor skips a product while others change',
  async (sort, q) => {
    await insertProducts(q, 30);
    await expectOnEveryReplica({ q }, { totalCount: 30 });
    const firstPage = await searchProducts({ q, sort, limit: 10 });
    const changedId = firstPage.items.at(-1).id;

    // New products change the inverse document frequency, and with it every score.
    await insertProducts(`filler ${sort}`, 200);
    await server.queryAsBackoffice(
      'UPDATE products SET price = 900 WHERE id = $1',
      [changedId],
    );
    await expectOnEveryReplica({ q, minPrice: 900 }, { totalCount: 1 });

    const secondPage = await searchProducts(
      { q, sort, limit: 100, cursor: firstPage.nextCursor },
      clients[1],
    );
    const otherIds = [...firstPage.items, ...secondPage.items]
      .map(item => item.id)
      .filter(id => id !== changedId);
    expect([otherIds.length, new Set(otherIds).size]).toEqual([29, 29]);
  },
);

test('bulk changes, and a change during the compaction that follows them, are applied', async () => {
  await insertProducts('galaxy', 3000);
  await expectOnEveryReplica({ q: 'galaxy' }, { totalCount: 3000 });
  await server.queryAsBackoffice(
    `UPDATE products SET name_mn = 'cosmos' WHERE name_mn = 'galaxy'`,
  );
  await expectOnEveryReplica({ q: 'cosmos' }, { totalCount: 3000 });
  await server.queryAsBackoffice(
    `UPDATE products SET name_mn = 'galaxy' WHERE id = 'galaxy7'`,
  );
  await expectOnEveryReplica({ q: 'galaxy' }, { items: [{ id: 'galaxy7' }] });
});
