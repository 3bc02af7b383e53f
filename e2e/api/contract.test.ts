// Other programs depend on these names and shapes, so they are spelled out rather than taken from the schemas.
import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { generatePhone, startTestServer } from '@avdar/dev/testing/index';
import { createPhoto, uploadMedia } from '@avdar/dev/testing/media';
import { MAX_CART_OPERATIONS, type Order, type Page } from '@avdar/domain';

import { Integrator } from './support/integrator';

const shop = await startTestServer();
afterAll(() => shop.close());
const integrator = new Integrator(shop);
const getBody = async (path: string, client = shop.api) =>
  (await client.get(path)).body;
const ANY_STRING = expect.any(String);
const GUEST_PICKUP = {
  fulfilment: 'pickup',
  storeId: 'central',
  guestName: 'Bat',
  guestPhone: '+97699112233',
};
const ADDRESS = {
  province: 'Ulaanbaatar',
  district: 'Bayanzurkh',
  khoroo: '1',
  detail: 'Apt 5',
  phone: '99112233',
};

beforeAll(async () => {
  await shop.queryAsBackoffice(`
    INSERT INTO stores (id, name_mn, name_en, province, lat, lng, hours) VALUES ('central', 'Төв', 'Central', 'MN-1', 47.9, 106.9, '10-20');
    INSERT INTO delivery_zones (province, fee, free_over, eta_days) VALUES ('MN-1', 10000, 500000, 1)`);
  await integrator.importFile('import-products', [
    'id,name_mn,name_en,brand,category_mn,category_en,price,warranty_months,spec:panel',
    'tv-1,Sony телевизор,Sony television,Sony,Телевизор,Televisions,2500000,24,OLED',
    'tv-2,LG телевизор,LG television,LG,Телевизор,Televisions,520000,12,LED',
    '1003,Данх,Kettle,LG,Данх,Kettles,15000,6,',
  ]);
  await integrator.importFile('import-stock', [
    'product_id,location_id,qty',
    'tv-2,warehouse,50',
    '1003,central,5',
  ]);
});

test.each([
  ['inStock=true&sort=price_desc', ['tv-2', '1003']],
  ['storeId=central', ['1003']],
  ['q=tel&brand=LG&maxPrice=2000000', ['tv-2']],
  ['category=Televisions&minPrice=520001', ['tv-1']],
  ['brand=Sony&brand=LG&sort=price&limit=2', ['1003', 'tv-2']],
  ['spec.panel=OLED&inStock=false&sort=rating', ['tv-1']],
  ['q=kettle&brand=&minPrice=&inStock=&sort=&limit=&cursor=', ['1003']],
])('GET /products?%s lists %j', async (query, ids) => {
  await expect
    .poll(() => getBody(`/products?${query}`))
    .toMatchObject({
      items: ids.map(id => ({ id, price: expect.any(Number) })),
      totalCount: expect.any(Number),
      facets: {},
      nextCursor: query.includes('limit=2') ? ANY_STRING : null,
    });
});

test('the other public routes and pages answer without a token', async () => {
  expect(
    (await shop.api.get<Page<unknown>>('/suggestions?q=tel')).body.items[0],
  ).toMatchObject({ type: ANY_STRING, text: ANY_STRING });
  expect(await getBody('/stores')).toMatchObject({
    items: [{ id: 'central', name: { mn: 'Төв', en: 'Central' }, lat: 47.9 }],
  });
  for (const path of '/api/health / /search?q=tv /products/tv-1 /cart /feed'.split(
    ' ',
  ))
    expect((await fetch(shop.baseUrl + path)).status, path).toBe(200);
});

test('staff write stock with every column of the data model', async () => {
  await shop.queryAsBackoffice(`
    INSERT INTO stock (product_id, location_id, qty, updated_at) VALUES ('tv-1', 'warehouse', 3, now())
    ON CONFLICT (product_id, location_id) DO UPDATE SET qty = excluded.qty, updated_at = now()`);

  expect(await getBody('/products/tv-1/stock')).toMatchObject({
    items: expect.arrayContaining([{ locationId: 'warehouse', qty: 3 }]),
  });
});

test('sign-in merges a guest cart into the cart that a store wrote by SQL', async () => {
  const phone = generatePhone();
  const customer = await integrator.signIn(phone);
  const operation = {
    id: randomUUID(),
    type: 'add',
    productId: 'tv-2',
    qty: 2,
  };
  await shop.queryAsBackoffice(
    "SELECT apply_cart_operations(owner_key => $1, channel => 'store', operations => $2)",
    [
      customer.ownerKey,
      JSON.stringify([{ ...operation, clientId: null, baseVersion: null }]),
    ],
  );
  const guest = await integrator.createGuest();
  expect(await integrator.addToCart(guest, 'tv-2', 1)).toMatchObject({
    cart: { subtotal: 520_000 },
    operationResults: [{ status: 'applied' }],
  });

  const code = await integrator.requestCode(phone);
  const { body } = await guest.post('/auth/verify', { phone, code });

  expect(body).toMatchObject({
    token: ANY_STRING,
    user: { id: customer.ownerKey, phone, pointsBalance: 0 },
    cartAdjustments: [],
  });
  expect(await getBody('/cart', customer)).toMatchObject({
    version: expect.any(Number),
    lines: [{ productId: 'tv-2', qty: 3, priceAtAdd: 520_000 }],
    subtotal: 1_560_000,
  });
});

test('the largest batch of cart operations fits in one request', async () => {
  const key = 'ө'.repeat(100);
  const operations = Array.from({ length: MAX_CART_OPERATIONS }, () => ({
    id: randomUUID(),
    type: 'set',
    productId: key,
    qty: 999,
    clientId: randomUUID(),
    baseVersion: 1_000_000,
  }));
  const guest = await integrator.createGuest();

  expect((await guest.post('/cart/operations', { operations })).status).toBe(
    200,
  );
});

test('a guest is refused more than the stock, then orders and pays', async () => {
  const guest = await integrator.createGuest();
  const postOrder = async () =>
    guest.post<Order>(
      '/orders',
      await integrator.createOrderRequest(guest, GUEST_PICKUP),
    );
  await integrator.addToCart(guest, '1003', 6);
  const details = { lines: [{ productId: '1003', availableQty: 5 }] };
  expect(await postOrder()).toMatchObject({
    status: 409,
    body: { error: { code: 'INSUFFICIENT_STOCK', details } },
  });

  await integrator.addToCart(guest, '1003', -4);
  const { body: order } = await postOrder();
  expect(order).toMatchObject({
    ...GUEST_PICKUP,
    userId: null,
    lines: [{ productId: '1003', qty: 2, unitPrice: 15_000 }],
    total: 30_000,
    status: 'pending_payment',
    invoice: {
      id: order.invoiceId,
      qrImage: ANY_STRING,
      bankLinks: expect.any(Array),
      expiresAt: ANY_STRING,
    },
  });
  expect((await guest.post(`/orders/${order.id}/invoice`)).body).toMatchObject({
    invoice: order.invoice,
  });

  await integrator.payOrder(order);
  await expect
    .poll(() => getBody(`/orders/${order.id}`, guest))
    .toMatchObject({ status: 'paid' });
});

test('a customer orders with null for each unused field, and staff deliver by plain SQL', async () => {
  const customer = await integrator.signIn(generatePhone());
  await integrator.addToCart(customer, 'tv-2', 2);
  const request = await integrator.createOrderRequest(customer, {
    fulfilment: 'delivery',
    address: ADDRESS,
    addressId: null,
    storeId: null,
    pointsUsed: null,
    productIds: null,
    guestName: null,
    guestPhone: null,
  });
  const { body: order } = await customer.post<Order>('/orders', request);
  expect(order).toMatchObject({ deliveryFee: 0, total: 1_040_000 });
  const getOrder = () => getBody(`/orders/${order.id}`, customer);
  await integrator.payOrder(order);
  await expect.poll(getOrder).toMatchObject({ status: 'paid' });

  for (const status of ['processing', 'shipped', 'delivered'])
    await shop.queryAsBackoffice(
      'UPDATE orders SET status = $1 WHERE number = $2',
      [status, order.number],
    );

  expect(await getOrder()).toMatchObject({
    pointsEarned: 10_400,
    statusHistory: expect.arrayContaining([
      { status: 'delivered', at: ANY_STRING },
    ]),
  });
  await integrator.addToCart(customer, '1003', 1);
  const quote = await customer.post('/checkout/quote', {
    ...GUEST_PICKUP,
    pointsUsed: 10_400,
  });
  expect(quote.body).toMatchObject({ pointsUsed: 7500, total: 7500 });
});

test('a post takes an upload or a colour, and the other fields omitted or null', async () => {
  const customer = await integrator.signIn(generatePhone());
  const { body: upload } = await uploadMedia(customer, await createPhoto());
  expect(upload).toMatchObject({ type: 'image', width: 60, height: 40 });
  const textPost = { caption: 'Hello', bgColor: '#ff6600' };

  for (const [request, expected] of [
    [{ media: [upload], caption: null, bgColor: null }, { media: [upload] }],
    [{ ...textPost, media: null }, textPost],
    [textPost, { media: [], likeCount: 0, authorId: customer.ownerKey }],
  ]) {
    const { body } = await customer.post<{ id: string }>('/posts', request);
    expect(body).toMatchObject(expected!);
    expect((await fetch(`${shop.baseUrl}/posts/${body.id}`)).status).toBe(200);
  }
});
