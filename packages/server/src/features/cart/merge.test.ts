import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import {
  applyStoreOperations,
  createAddOperation,
  createRemoveOperation,
  createSetOperation,
  fetchCart,
  getOutcomes,
  getQuantities,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import { createOrderRequest, prepareBuyer } from '@avdar/dev/testing/checkout';
import {
  generatePhone,
  insertProduct,
  insertStore,
  setDeliveryZone,
  startTestServer,
} from '@avdar/dev/testing/index';
import { MAX_CART_LINES, MAX_LINE_QTY } from '@avdar/domain';

let shop, guest, user, phone;

beforeAll(async () => {
  shop = await startTestServer();
  for (const id of ['tv', 'stand', 'cable'])
    await insertProduct(shop.database, { id, stock: { warehouse: 5000 } });
});
beforeEach(async () => {
  await shop.query('DELETE FROM rate_limits');
  phone = generatePhone();
  [guest, user] = await Promise.all([shop.createGuest(), shop.signIn(phone)]);
});
afterAll(() => shop.close());

/** Returns a function that sends the guest's sign-in request. */
async function prepareSignIn() {
  await guest.post('/auth/request-code', { phone });
  const code = shop.sms.getLatestCode(phone);
  return async () => (await guest.post('/auth/verify', { phone, code })).body;
}

test('quantities are summed and capped at the largest stock of one location', async () => {
  const storeId = await insertStore(shop.database);
  const lowStockProductId = await insertProduct(shop.database, {
    stock: { warehouse: 3, [storeId]: 4 },
  });
  const soldOutId = await insertProduct(shop.database, { stock: {} });
  const userOnlyId = await insertProduct(shop.database, {
    stock: { warehouse: 1 },
  });
  await sendCartOperations(
    user,
    createAddOperation('tv', 2),
    createAddOperation(lowStockProductId, 3),
    createAddOperation(userOnlyId, 5),
    createAddOperation('cable', 600),
  );
  await sendCartOperations(
    guest,
    createAddOperation('tv'),
    createAddOperation(lowStockProductId, 3),
    createAddOperation(soldOutId, 2),
    createAddOperation('cable', 600),
  );

  const { cartAdjustments } = await (await prepareSignIn())();
  expect(getQuantities(await fetchCart(user))).toEqual({
    tv: 3,
    [lowStockProductId]: 4,
    [soldOutId]: 2,
    [userOnlyId]: 5,
    cable: MAX_LINE_QTY,
  });
  expect(cartAdjustments).toMatchObject([
    {
      productId: lowStockProductId,
      name: { en: `Product ${lowStockProductId}` },
      requestedQty: 6,
      qty: 4,
    },
    { productId: 'cable', requestedQty: 1200, qty: MAX_LINE_QTY },
  ]);
});

test('a repeated sign-in merges once and reports the same adjustments', async () => {
  const lowStockProductId = await insertProduct(shop.database, {
    stock: { warehouse: 1 },
  });
  await sendCartOperations(
    guest,
    createAddOperation('tv'),
    createAddOperation(lowStockProductId, 2),
  );
  const sendSignIn = await prepareSignIn();
  for (const { cartAdjustments } of await Promise.all([
    sendSignIn(),
    sendSignIn(),
    sendSignIn(),
  ])) {
    expect(cartAdjustments).toMatchObject([
      { productId: lowStockProductId, qty: 1 },
    ]);
  }
  expect(getQuantities(await fetchCart(user))).toEqual({
    tv: 1,
    [lowStockProductId]: 1,
  });
});

test("a merged guest can neither order the account's cart nor get its code", async () => {
  const { buyer } = await prepareBuyer(shop);
  await shop.signIn(phone, buyer);
  await setDeliveryZone(shop.database);

  const responses = [
    await buyer.post('/orders', await createOrderRequest(buyer)),
    await buyer.post('/cart/code'),
  ];
  expect(responses.map(({ status }) => status)).toEqual([401, 401]);
});

test('adds that race with the merge all reach the account', async () => {
  const sendSignIn = await prepareSignIn();
  async function sendAddOperations(client) {
    for (let index = 0; index < 15; index++)
      await sendCartOperations(client, createAddOperation('tv'));
  }
  await Promise.all([
    sendAddOperations(guest),
    sendAddOperations(guest),
    sendAddOperations(user),
    sendSignIn(),
  ]);
  expect(getQuantities(await fetchCart(user))).toEqual({ tv: 45 });
});

test("a guest's operation is not applied again with the user's token", async () => {
  const operation = createAddOperation('tv');
  await sendCartOperations(guest, operation);
  await shop.signIn(phone, guest);
  for (const client of [user, guest]) {
    const response = await sendCartOperations(client, operation);
    expect(getOutcomes(response)).toEqual(['applied']);
    expect(getQuantities(response.cart)).toEqual({ tv: 1 });
  }
});

test('a baseVersion from before the merge applies only to lines that the merge left unchanged', async () => {
  const { cart: userCart } = await sendCartOperations(
    user,
    createAddOperation('tv', 2, { clientId: 'laptop' }),
  );
  for (const productId of ['tv', 'stand', 'cable']) {
    await sendCartOperations(
      guest,
      createAddOperation(productId, 1, { clientId: 'phone' }),
    );
  }
  const writer = {
    clientId: 'phone',
    baseVersion: (await fetchCart(guest)).version,
  };
  await applyStoreOperations(
    shop,
    guest.ownerKey,
    createRemoveOperation('cable'),
  );
  await shop.signIn(phone, guest);

  const response = await sendCartOperations(
    user,
    createSetOperation('stand', 4, writer),
    createRemoveOperation('tv', writer),
    createSetOperation('cable', 2, writer),
    createSetOperation('tv', 9, {
      clientId: 'laptop',
      baseVersion: userCart.version,
    }),
  );
  expect(getOutcomes(response)).toEqual([
    'applied',
    ...Array(3).fill('CART_LINE_CHANGED'),
  ]);
  expect(getQuantities(response.cart)).toEqual({ tv: 3, stand: 4 });
});

test("a merged guest that signs in as another user carries nothing of the first user's", async () => {
  const operation = createAddOperation('stand');
  await sendCartOperations(user, createAddOperation('tv'));
  await sendCartOperations(guest, operation);
  await shop.signIn(phone, guest);
  const otherUser = await shop.signIn(generatePhone(), guest);

  expect(getOutcomes(await sendCartOperations(otherUser, operation))).toEqual([
    'OPERATION_ID_REUSED',
  ]);
  expect(await fetchCart(guest)).toMatchObject({
    ownerKey: otherUser.ownerKey,
    lines: [],
  });
  expect(getQuantities(await fetchCart(user))).toEqual({ tv: 1, stand: 1 });
});

test('lines that do not fit in the cart are reported', async () => {
  const products = await shop.query(
    `INSERT INTO products (id, name_mn, brand_id, category_id, price)
     SELECT n, 'Бараа', 'test-brand', 'test-category', 1 FROM generate_series(2, $1) AS n RETURNING id`,
    [MAX_CART_LINES],
  );
  await sendCartOperations(
    user,
    ...products.map(({ id }) => createAddOperation(id)),
  );
  await sendCartOperations(
    guest,
    createAddOperation('tv'),
    createAddOperation('stand'),
    createAddOperation('2'),
  );

  const { cartAdjustments } = await (await prepareSignIn())();
  expect(cartAdjustments).toMatchObject([
    { productId: 'stand', requestedQty: 1, qty: 0 },
  ]);
  expect(getQuantities(await fetchCart(user))).toMatchObject({ tv: 1, 2: 2 });
});
