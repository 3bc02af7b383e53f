import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  createTestDatabase,
  insertProduct,
  insertStore,
  setDeliveryZone,
  startTestServer,
} from '@avdar/dev/testing/index';

let server;
beforeAll(async () => {
  const testDatabase = await createTestDatabase();
  const { database, query } = testDatabase;
  await query(`
    INSERT INTO categories (id, parent_id, name_mn) VALUES
      ('furniture', NULL, 'Тавилга'), ('desks', 'furniture', 'Ширээ'), ('beds', 'furniture', 'Ор'), ('empty', NULL, 'Хоосон')`);
  for (const id of ['east', 'west', 'closed'])
    await insertStore(database, { id, active: id !== 'closed' });
  await setDeliveryZone(database);
  for (const product of [
    {
      id: 'desk',
      nameMn: 'Ширээ "<b>"',
      images: ['/media/products/desk.webp'],
      specs: { leg_style: 'Hairpin', width: '120', color: 'Хар' },
      stock: { warehouse: 5, east: 2, closed: 9 },
    },
    {
      id: 'close',
      price: 110_000,
      specs: { width: '120 cm', color: 'Хар' },
      ratingAvg: 5,
    },
    { id: 'distant', price: 900_000, specs: { width: '220 cm' } },
    { id: 'inactive', active: false, promoted: true },
    {
      id: 'bed',
      categoryId: 'beds',
      similarIds: ['distant', 'inactive', 'unknown', 'bed', 'desk'],
    },
  ]) {
    await insertProduct(database, { categoryId: 'desks', ...product });
  }
  await query(
    `UPDATE stock SET reserved_qty = 2 WHERE product_id = 'desk' AND location_id = 'warehouse'`,
  );
  server = await startTestServer({ testDatabase });
});
afterAll(() => server.close());

const getItems = async path => (await server.api.get(path)).body.items;
const getIds = async path => (await getItems(path)).map(item => item.id);

test('a product has translated specification rows and its category path', async () => {
  expect((await server.api.get('/products/desk')).body).toMatchObject({
    specs: { width: '120' },
    specRows: [
      { label: { mn: 'Өнгө' }, value: { mn: 'Хар', en: 'Black' } },
      { label: { en: 'Width' }, value: { mn: '120 см', en: '120 cm' } },
      { label: { en: 'Leg style' }, value: { mn: 'Hairpin' } },
    ],
    categoryPath: [{ id: 'furniture' }, { id: 'desks' }],
    availability: 'deliverable',
  });
});

test('an inactive product opens as sold out, and is not listed', async () => {
  expect((await server.api.get('/products/inactive')).body).toMatchObject({
    active: false,
    availability: 'sold_out',
  });
  expect(await getIds('/products')).not.toContain('inactive');
});

test.each(['', '/stock', '/similar'])(
  '/products/unknown%s is not found',
  async suffix => {
    expect((await server.api.get(`/products/unknown${suffix}`)).status).toBe(
      404,
    );
  },
);

test('stock excludes reservations and closed stores', async () => {
  expect(await getItems('/products/desk/stock')).toEqual([
    { locationId: 'warehouse', qty: 3 },
    { locationId: 'east', qty: 2 },
    { locationId: 'west', qty: 0 },
  ]);
});

test('similar products are the active curated ones, or else the closest', async () => {
  expect(await getIds('/products/bed/similar')).toEqual(['distant', 'desk']);
  expect(await getIds('/products/desk/similar')).toEqual([
    'close',
    'distant',
    'bed',
  ]);
});

test('stores and delivery zones are listed', async () => {
  expect(await getIds('/stores')).toEqual(['east', 'west']);
  expect(await getItems('/delivery-zones')).toEqual([
    { province: 'MN-1', fee: 10_000, freeOver: 500_000, etaDays: 1 },
  ]);
});

test("a product's web page has escaped link preview tags", async () => {
  const html = await (await fetch(`${server.baseUrl}/products/desk`)).text();
  expect(html).toContain(
    '<meta property="og:title" content="Ширээ &quot;&lt;b&gt;&quot;">',
  );
});

test('the best rated products are the fallback until staff promote some', async () => {
  expect((await getIds('/promoted-products'))[0]).toBe('close');
  await server.queryAsBackoffice(
    `UPDATE products SET promoted = true WHERE id = 'bed'`,
  );
  await expect.poll(() => getIds('/promoted-products')).toEqual(['bed']);
});

test('the category tree has counts and images, and survives a cycle', async () => {
  const image = '/media/products/desk.webp';
  expect(await getItems('/categories')).toMatchObject([
    { id: 'furniture', parentId: null, productCount: 4, image },
    { id: 'beds', parentId: 'furniture', productCount: 1, image: null },
    { id: 'desks', parentId: 'furniture', productCount: 3, image },
  ]);

  await server.queryAsBackoffice(
    `UPDATE categories SET parent_id = 'beds', name_en = 'Cyclic' WHERE id = 'furniture'`,
  );
  await expect.poll(() => getIds('/products?q=cyclic')).toHaveLength(4);
  expect(await getIds('/categories')).toEqual(['furniture', 'beds', 'desks']);
  expect(
    (await server.api.get('/products/bed')).body.categoryPath,
  ).toHaveLength(2);
});
