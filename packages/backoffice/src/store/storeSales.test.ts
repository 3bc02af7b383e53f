import { randomUUID } from 'node:crypto';

import {
  afterAll,
  afterEach,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';

import { createDatabase, createPool } from '@avdar/database';
import {
  insertStoreCustomer,
  issueCartCode,
} from '@avdar/dev/testing/backoffice';
import { createAddOperation, getQuantities } from '@avdar/dev/testing/cart';
import { insertProduct, insertStore } from '@avdar/dev/testing/factories';
import { listInvariantViolations } from '@avdar/dev/testing/invariants';
import { insertOrder, insertPayment } from '@avdar/dev/testing/orders';
import { createTestDatabase } from '@avdar/dev/testing/testDatabase';
import { formatPhone, parsePhone } from '@avdar/domain';

import { StoreClient } from './StoreClient';

const testDatabase = await createTestDatabase();
const { database, query } = testDatabase;
const storeId = await insertStore(database);
const staffDatabase = createDatabase(
  createPool(testDatabase.backofficeUrl, { max: 6 }),
);
const client = new StoreClient(staffDatabase, storeId);

let televisionId;
let cableId;
let customer;
let cartCode;

beforeEach(async () => {
  televisionId = await insertProduct(database, {
    price: 1_000_000,
    stock: { [storeId]: 3, warehouse: 50 },
  });
  cableId = await insertProduct(database, {
    price: 20_000,
    warrantyMonths: 0,
    stock: { [storeId]: 10 },
  });
  customer = await insertStoreCustomer(testDatabase, 30_000);
  cartCode = customer.cartCode;
  await client.editCart(cartCode, [
    createAddOperation(televisionId, 2),
    createAddOperation(cableId),
  ]);
});
afterEach(async () =>
  expect(await listInvariantViolations(database)).toEqual([]),
);
afterAll(async () => {
  await staffDatabase.destroy();
  await testDatabase.drop();
});

function recordSale(overrides = {}) {
  return client.recordSale({
    idempotencyKey: randomUUID(),
    lines: [{ productId: televisionId, qty: 1 }],
    ...overrides,
  });
}

async function getState() {
  const [state] = await query(
    `SELECT
      (SELECT qty FROM stock WHERE product_id = $1 AND location_id = $2) AS stock,
      (SELECT points_balance FROM users WHERE id = $3) AS points,
      ARRAY(SELECT serial FROM warranties WHERE product_id = $1) AS serials`,
    [televisionId, storeId, customer.userId],
  );
  return state;
}

async function getOrder({ number }) {
  return (await query('SELECT * FROM orders WHERE number = $1', [number]))[0];
}

test('a code opens the cart with the stock of this store and the points balance', async () => {
  expect(await client.openCart(cartCode)).toMatchObject({
    subtotal: 2_020_000,
    customer: { pointsBalance: 30_000 },
    lines: [
      { productId: televisionId, qty: 2, availableQty: 3, channel: 'store' },
      { productId: cableId },
    ],
    pendingOrders: [],
  });
});

test('a sale of some units takes stock, moves points, starts warranties and leaves the rest in the cart', async () => {
  const receipt = await recordSale({
    cartCode,
    pointsUsed: 30_000,
    lines: [
      {
        productId: televisionId,
        qty: 1,
        unitPrice: 950_000,
        serials: ['SN-1'],
      },
    ],
  });
  expect(receipt).toMatchObject({
    subtotal: 950_000,
    total: 920_000,
    pointsEarned: 9200,
    lines: [{ warrantyEndsAt: expect.any(String) }],
  });
  expect(await getState()).toEqual({
    stock: 2,
    points: 9200,
    serials: ['SN-1'],
  });
  expect(getQuantities(await client.openCart(cartCode))).toEqual({
    [televisionId]: 1,
    [cableId]: 1,
  });
  expect(await getOrder(receipt)).toMatchObject({
    channel: 'store',
    status: 'picked_up',
    owner_key: customer.userId,
  });
});

test('a phone number earns points, but neither spends them nor changes the cart', async () => {
  const customerPhone = formatPhone(customer.phone);
  await expect(recordSale({ customerPhone, pointsUsed: 1 })).rejects.toThrow(
    'CART_CODE_REQUIRED',
  );
  await recordSale({ customerPhone });
  expect((await getState()).points).toBe(40_000);
  expect(getQuantities(await client.openCart(cartCode))[televisionId]).toBe(2);
});

test('a walk-in sale has no owner, and keeps an unregistered number for order lookup', async () => {
  expect(await getOrder(await recordSale())).toMatchObject({
    owner_key: null,
    total: 1_000_000,
    points_earned: 0,
  });
  expect(
    await getOrder(await recordSale({ customerPhone: '9761-2345' })),
  ).toMatchObject({ owner_key: null, guest_phone: '+97697612345' });
});

test("a guest's code sells the guest's cart, and cannot spend the points of a phone number", async () => {
  const guestKey = randomUUID();
  const guestCode = await issueCartCode(testDatabase, guestKey);
  await client.editCart(guestCode, [createAddOperation(televisionId)]);
  await expect(
    recordSale({
      cartCode: guestCode,
      customerPhone: customer.phone,
      pointsUsed: 1,
    }),
  ).rejects.toThrow('CART_CODE_REQUIRED');
  expect(
    await getOrder(await recordSale({ cartCode: guestCode })),
  ).toMatchObject({ owner_key: guestKey, user_id: null });
  expect(await client.openCart(guestCode)).toMatchObject({
    lines: [],
    customer: null,
  });
});

test("a guest's sale without a phone number joins the account at sign-in", async () => {
  const guestKey = randomUUID();
  const receipt = await recordSale({
    cartCode: await issueCartCode(testDatabase, guestKey),
  });
  await query('SELECT transfer_guest_orders($1, $2)', [
    guestKey,
    customer.userId,
  ]);
  expect((await getOrder(receipt)).user_id).toBe(customer.userId);
});

test.each([
  '\u202a+976\u00a09761\u20132345\u202c',
  '(976) 9761.2345',
  '9761\u20092345',
])('reads the phone number %j as the API does', async customerPhone => {
  const order = await getOrder(await recordSale({ customerPhone }));
  expect([order.guest_phone, parsePhone(customerPhone)]).toEqual(
    Array(2).fill('+97697612345'),
  );
});

test('retries record one sale, also at once and after the code has expired', async () => {
  const request = {
    idempotencyKey: randomUUID(),
    cartCode,
    pointsUsed: 10_000,
  };
  const receipts = await Promise.all(
    [1, 2, 3, 4].map(() => recordSale(request)),
  );
  await query('UPDATE cart_codes SET expires_at = now() WHERE code = $1', [
    cartCode,
  ]);
  expect(receipts).toEqual(Array(4).fill(await recordSale(request)));
  expect(await getState()).toMatchObject({ stock: 2, points: 29_900 });

  await expect(recordSale({ ...request, pointsUsed: 0 })).rejects.toThrow(
    'IDEMPOTENCY_KEY_REUSED',
  );
  await expect(recordSale({ cartCode })).rejects.toThrow('CART_CODE_EXPIRED');
  await expect(
    client.editCart(cartCode, [createAddOperation(cableId)]),
  ).rejects.toThrow('CART_CODE_EXPIRED');
});

test('concurrent sales with lines in either order sell exactly the stock', async () => {
  const lines = [
    { productId: televisionId, qty: 1 },
    { productId: cableId, qty: 1 },
  ];
  const results = await Promise.allSettled(
    [0, 1, 2, 3, 4, 5].map(index =>
      recordSale({ lines: index % 2 ? lines : lines.toReversed() }),
    ),
  );
  expect(
    results.flatMap(result => result.reason?.message.split(':')[0] ?? []),
  ).toEqual(Array(3).fill('INSUFFICIENT_STOCK'));
  expect((await getState()).stock).toBe(0);
});

test.each([
  [{ qty: 4 }, { pointsUsed: 100 }, 'INSUFFICIENT_STOCK'],
  [{ qty: 0 }, {}, 'lines[0].qty must be'],
  [{ qty: '1' }, {}, 'lines[0].qty must be'],
  [{ unitPrice: 99.5 }, {}, 'lines[0].unitPrice must be'],
  [{ unit_price: 5 }, {}, 'lines[0] may have only'],
  [{ serials: 'A' }, {}, 'serials must be an array'],
  [{ serials: ['A', 'B'] }, {}, 'at most qty elements'],
  [{ qty: 2, serials: ['A', 'A'] }, {}, 'must be distinct strings'],
  [{ serials: [null] }, {}, 'must be distinct strings'],
  [{ productId: 'unknown' }, {}, 'PRODUCT_NOT_FOUND'],
  [{}, { lines: [] }, 'lines must have 1 to 250'],
  [{}, { lines: [null] }, 'lines[0] must be an object'],
  [{}, { lines: null }, 'lines must be a JSON array'],
  [{}, { idempotencyKey: '' }, 'idempotency_key must have'],
  [{}, { cartCode: '1234' }, 'CART_CODE_INVALID'],
  [{}, { customerPhone: '1234' }, 'customer_phone must be'],
  [{}, { customerPhone: '99000000' }, 'customer_phone is not the number'],
  [{}, { pointsUsed: -1 }, 'points_used must be'],
  [{}, { pointsUsed: 30_001 }, 'INSUFFICIENT_POINTS'],
  [
    { unitPrice: 15_001 },
    { pointsUsed: 7501 },
    'POINTS_LIMIT_EXCEEDED: points_used must be at most 7500',
  ],
])(
  'refuses line %j with %j and changes nothing',
  async (line, request, expectedMessage) => {
    const cart = await client.openCart(cartCode);
    await expect(
      recordSale({
        cartCode,
        lines: [{ productId: televisionId, qty: 1, ...line }],
        ...request,
      }),
    ).rejects.toThrow(expectedMessage);
    expect(await client.openCart(cartCode)).toEqual(cart);
  },
);

test('refuses a repeated or inactive product, and a closed store', async () => {
  await expect(
    recordSale({ lines: Array(2).fill({ productId: cableId, qty: 1 }) }),
  ).rejects.toThrow('lines[1].productId repeats');
  await query('UPDATE products SET active = false WHERE id = $1', [
    televisionId,
  ]);
  await expect(recordSale()).rejects.toThrow('PRODUCT_UNAVAILABLE');
  const closedStoreClient = new StoreClient(
    staffDatabase,
    await insertStore(database, { active: false }),
  );
  await expect(closedStoreClient.openCart(cartCode)).rejects.toThrow(
    'STORE_NOT_FOUND',
  );
});

test('records a deactivated product at the price that was charged', async () => {
  await query('UPDATE products SET active = false WHERE id = $1', [
    televisionId,
  ]);
  await recordSale({
    lines: [{ productId: televisionId, qty: 1, unitPrice: 900_000 }],
  });
  expect((await getState()).stock).toBe(2);
});

describe('with an open online payment', () => {
  let onlineOrder;
  beforeEach(async () => {
    const { userId } = customer;
    onlineOrder = await insertOrder(database, {
      userId,
      cartKey: userId,
      pointsUsed: 30_000,
      lines: [{ productId: televisionId }],
      status: 'pending_payment',
    });
  });

  test('refuses the same product and sells another', async () => {
    await expect(recordSale({ cartCode })).rejects.toThrow(
      'PAYMENT_IN_PROGRESS',
    );
    await recordSale({
      cartCode,
      overridePayment: true,
      lines: [{ productId: cableId, qty: 1 }],
    });
    expect((await client.openCart(cartCode)).pendingOrders).toMatchObject([
      { number: onlineOrder.number, productIds: [televisionId] },
    ]);
  });

  test.each(['cartCode', 'customerPhone'])(
    'a sale with only %s is refused before and after the payment, until overridden',
    async field => {
      const request = {
        [field]: { cartCode, customerPhone: customer.phone }[field],
      };
      await expect(recordSale(request)).rejects.toThrow('PAYMENT_IN_PROGRESS');
      await insertPayment(database, onlineOrder.id);
      await expect(recordSale(request)).rejects.toThrow('ORDER_ALREADY_PAID');
      await recordSale({ ...request, overridePayment: true });
      expect((await getOrder(onlineOrder)).status).toBe('paid');
    },
  );

  test('an override frees its points, and a late payment becomes a refund', async () => {
    await recordSale({ cartCode, overridePayment: true, pointsUsed: 30_000 });
    await insertPayment(database, onlineOrder.id);
    expect(await getOrder(onlineOrder)).toMatchObject({
      status: 'expired',
      expiry_reason: 'sold_in_store',
    });
    expect(
      await query('SELECT amount FROM refunds WHERE order_id = $1', [
        onlineOrder.id,
      ]),
    ).toEqual([{ amount: 970_000 }]);
  });

  test('a payment confirmed after the cart was opened is caught by the cart version', async () => {
    const { version } = await client.openCart(cartCode);
    await insertPayment(database, onlineOrder.id);
    await expect(
      recordSale({ cartCode, cartVersion: version, overridePayment: true }),
    ).rejects.toThrow('CART_CHANGED');
    await recordSale({
      cartCode,
      cartVersion: (await client.openCart(cartCode)).version,
    });
  });
});

describe('voiding', () => {
  test('restores stock and points, deletes warranties and records one refund', async () => {
    const initialState = await getState();
    const { number } = await recordSale({ cartCode, pointsUsed: 30_000 });
    const receipt = await client.voidSale(number);
    expect(receipt).toMatchObject({
      isVoided: true,
      refund: { amount: 970_000, unrecoveredPoints: 0, settledAt: null },
    });
    expect(await client.voidSale(number)).toEqual(receipt);
    expect(await getState()).toEqual(initialState);
  });

  test('deducts earned points that are already spent from the refund', async () => {
    const { number } = await recordSale({ cartCode });
    await recordSale({
      cartCode,
      pointsUsed: 40_000,
      lines: [{ productId: cableId, qty: 4 }],
    });
    expect((await client.voidSale(number)).refund).toMatchObject({
      amount: 990_400,
      unrecoveredPoints: 9600,
    });
    expect((await getState()).points).toBe(0);
  });

  test("refuses an online order and another store's sale", async () => {
    const onlineOrder = await insertOrder(database, {
      storeId,
      lines: [{ productId: cableId }],
    });
    await expect(client.voidSale(onlineOrder.number)).rejects.toThrow(
      'SALE_NOT_FOUND',
    );
    const otherClient = new StoreClient(
      staffDatabase,
      await insertStore(database),
    );
    await expect(
      otherClient.voidSale((await recordSale()).number),
    ).rejects.toThrow('SALE_NOT_FOUND');
  });
});
