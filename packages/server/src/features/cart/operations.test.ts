import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';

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
import {
  insertProduct,
  insertStore,
  openEventSocket,
  setStock,
  startTestServer,
} from '@avdar/dev/testing/index';
import {
  MAX_CART_LINES,
  MAX_CART_OPERATIONS,
  MAX_LINE_QTY,
} from '@avdar/domain';

let shop, guest;

beforeAll(async () => {
  shop = await startTestServer();
  for (const id of ['tv', 'stand', 'cable'])
    await insertProduct(shop.database, { id });
});
beforeEach(async () => {
  guest = await shop.createGuest();
});
afterAll(() => shop.close());

const sendOperations = (...operations) =>
  sendCartOperations(guest, ...operations);
const editInStore = (...operations) =>
  applyStoreOperations(shop, guest.ownerKey, ...operations);

describe('reading', () => {
  test('a new owner has an empty cart, and reading stores nothing', async () => {
    expect(await fetchCart(guest)).toEqual({
      ownerKey: guest.ownerKey,
      version: 0,
      lines: [],
      subtotal: 0,
    });
    expect(
      await shop.query('SELECT FROM carts WHERE owner_key = $1', [
        guest.ownerKey,
      ]),
    ).toEqual([]);
  });

  test('every route requires a token', async () => {
    const responses = await Promise.all([
      shop.api.get('/cart'),
      shop.api.post('/cart/operations', { operations: [] }),
      shop.api.post('/cart/code'),
    ]);
    expect(responses.map(response => response.status)).toEqual([401, 401, 401]);
  });

  test('lines have the current price, and the unreserved stock of active locations', async () => {
    const openStoreId = await insertStore(shop.database);
    const closedStoreId = await insertStore(shop.database, { active: false });
    const productId = await insertProduct(shop.database, {
      nameMn: 'Зурагт 55" <b>',
      nameEn: '',
      price: 1000,
      images: ['/media/a.webp', '/media/b.webp'],
      stock: { warehouse: 5, [openStoreId]: 2, [closedStoreId]: 9 },
    });
    await guest.post('/cart/operations', {
      channel: 'web',
      operations: [createAddOperation(productId, 7)],
    });
    await shop.query('UPDATE products SET price = 1200 WHERE id = $1', [
      productId,
    ]);
    await shop.query(
      "UPDATE stock SET reserved_qty = 2 WHERE product_id = $1 AND location_id = 'warehouse'",
      [productId],
    );

    const cart = await fetchCart(guest);
    expect(cart).toMatchObject({ version: 1, subtotal: 8400 });
    expect(cart.lines).toEqual([
      {
        productId,
        qty: 7,
        price: 1200,
        priceAtAdd: 1000,
        name: { mn: 'Зурагт 55" <b>', en: '' },
        imageUrl: '/media/a.webp',
        active: true,
        channel: 'web',
        sortOrder: 1,
        stock: { warehouse: 3, [openStoreId]: 2 },
      },
    ]);
  });

  test('deactivated and sold-out lines stay readable and removable', async () => {
    const inactiveId = await insertProduct(shop.database);
    const soldOutId = await insertProduct(shop.database);
    await sendOperations(
      createAddOperation(inactiveId, 2),
      createAddOperation(soldOutId),
    );
    await shop.query('UPDATE products SET active = false WHERE id = $1', [
      inactiveId,
    ]);
    await setStock(shop.database, soldOutId, { warehouse: 0 });

    const { lines } = await fetchCart(guest);
    expect(lines.map(line => [line.active, line.stock])).toEqual([
      [false, {}],
      [true, {}],
    ]);
    const response = await sendOperations(
      createAddOperation(inactiveId),
      createAddOperation(inactiveId, -1),
      createRemoveOperation(inactiveId),
      createRemoveOperation(soldOutId),
    );
    expect(getOutcomes(response)).toEqual([
      'PRODUCT_UNAVAILABLE',
      'applied',
      'applied',
      'applied',
    ]);
    expect(response.cart.lines).toEqual([]);
  });
});

describe('applying', () => {
  test('operations apply in order, and a rejected one does not block the rest', async () => {
    const response = await sendOperations(
      createAddOperation('tv', 2),
      createSetOperation('tv', 5),
      createAddOperation('unknown'),
      createAddOperation('tv', -1),
      createAddOperation('stand'),
      createAddOperation('stand', -3),
      createAddOperation('cable'),
    );
    expect(getOutcomes(response)).toEqual(
      Array(7).fill('applied').with(2, 'PRODUCT_NOT_FOUND'),
    );
    expect(Object.entries(getQuantities(response.cart))).toEqual([
      ['tv', 4],
      ['cable', 1],
    ]);
  });

  test('a repeated request applies once and returns the same response', async () => {
    const operation = createAddOperation('tv');
    const responses = await Promise.all(
      Array.from({ length: 8 }, () => sendOperations(operation, operation)),
    );
    expect(responses).toEqual(Array(8).fill(responses[0]));
    expect(responses[0].cart).toMatchObject({
      version: 1,
      lines: [{ qty: 1 }],
    });
  });

  test('a replay returns the first result, even if the operation would now succeed', async () => {
    const operation = createAddOperation('added-later');
    await sendOperations(operation);
    await insertProduct(shop.database, { id: 'added-later' });
    const response = await sendOperations(operation);
    expect(getOutcomes(response)).toEqual(['PRODUCT_NOT_FOUND']);
    expect(response.cart).toMatchObject({ version: 0, lines: [] });
  });

  test("another owner's operation id is rejected and changes neither cart", async () => {
    const operation = createAddOperation('tv');
    await sendOperations(operation);
    const response = await sendCartOperations(
      await shop.createGuest(),
      operation,
    );
    expect(getOutcomes(response)).toEqual(['OPERATION_ID_REUSED']);
    expect(response.cart.lines).toEqual([]);
    expect(getQuantities(await fetchCart(guest))).toEqual({ tv: 1 });
  });

  test('concurrent first adds create one cart with every line', async () => {
    await Promise.all([
      sendOperations(createAddOperation('tv')),
      sendOperations(createAddOperation('stand')),
      editInStore(createAddOperation('tv')),
      editInStore(createAddOperation('cable')),
    ]);
    const cart = await fetchCart(guest);
    expect(getQuantities(cart)).toEqual({ tv: 2, stand: 1, cable: 1 });
    expect(cart.version).toBe(4);
  });

  test('each change notifies the owner; a replay does not', async () => {
    const { socket, events } = await openEventSocket(guest);
    const operation = createAddOperation('tv');
    await editInStore(operation);
    await editInStore(operation);
    await sendOperations(createAddOperation('tv'));
    await expect
      .poll(() =>
        events
          .filter(event => event.type === 'cart_changed')
          .map(event => event.version),
      )
      .toEqual([1, 2]);
    socket.close();
  });

  test('a purchase removes only the purchased quantities', async () => {
    await sendOperations(
      createAddOperation('tv', 3),
      createAddOperation('stand'),
    );
    const lines = [
      ['tv', 1],
      ['tv', 1],
      ['stand', 5000],
      ['cable', 1],
    ].map(([productId, qty]) => ({ productId, qty }));
    await shop.query('SELECT remove_purchased_quantities($1, $2)', [
      guest.ownerKey,
      JSON.stringify(lines),
    ]);
    expect(await fetchCart(guest)).toMatchObject({
      version: 2,
      lines: [{ productId: 'tv', qty: 1 }],
    });
  });

  test('an undo restores the position and channel of a line; a new add does not', async () => {
    const writer = { clientId: 'phone', baseVersion: 1 };
    const original = await editInStore(
      createAddOperation('tv', 2),
      createAddOperation('stand'),
    );
    await sendOperations(createRemoveOperation('tv', writer));
    const restored = await sendOperations(createSetOperation('tv', 2, writer));
    expect(restored.cart.lines).toEqual(original.cart.lines);

    const readded = await sendOperations(
      createRemoveOperation('tv', writer),
      createAddOperation('tv', 1, writer),
    );
    expect(readded.cart.lines[1]).toMatchObject({
      productId: 'tv',
      channel: 'app',
    });
  });
});

describe('conflicts', () => {
  const writer = { clientId: 'phone', baseVersion: 1 };
  beforeEach(async () => {
    await sendOperations(createAddOperation('tv', 2, writer));
  });

  test("set and remove keep another writer's later change", async () => {
    await editInStore(createAddOperation('tv'));
    const response = await sendOperations(
      createSetOperation('tv', 9, writer),
      createRemoveOperation('tv', writer),
    );
    expect(getOutcomes(response)).toEqual([
      'CART_LINE_CHANGED',
      'CART_LINE_CHANGED',
    ]);
    expect(getQuantities(response.cart)).toEqual({ tv: 3 });

    const repeated = await sendOperations(
      createSetOperation('tv', 9, {
        ...writer,
        baseVersion: response.cart.version,
      }),
    );
    expect(getQuantities(repeated.cart)).toEqual({ tv: 9 });
  });

  test("the writer's own later adds do not hide another writer's change", async () => {
    await editInStore(createAddOperation('tv'));
    await sendOperations(createAddOperation('tv', 1, writer));
    const response = await sendOperations(
      createAddOperation('tv', 1, writer),
      createRemoveOperation('tv', writer),
    );
    expect(getOutcomes(response)).toEqual(['applied', 'CART_LINE_CHANGED']);
    expect(getQuantities(response.cart)).toEqual({ tv: 5 });
  });

  test('set does not restore a line that another writer removed; remove agrees with it', async () => {
    await editInStore(createRemoveOperation('tv'));
    const response = await sendOperations(
      createRemoveOperation('tv', writer),
      createSetOperation('tv', 4, writer),
    );
    expect(getOutcomes(response)).toEqual(['applied', 'CART_LINE_CHANGED']);
    expect(response.cart.lines).toEqual([]);
  });

  test("neither the writer's own changes nor changes to other lines conflict", async () => {
    await editInStore(createAddOperation('cable'));
    await sendOperations(createSetOperation('tv', 4, writer));
    const response = await sendOperations(
      createSetOperation('tv', 6, writer),
      createAddOperation('stand'),
      createSetOperation('stand', 2, writer),
    );
    expect(getQuantities(response.cart)).toEqual({ tv: 6, cable: 1, stand: 2 });
  });
});

describe('limits and validation', () => {
  test('the database and the domain package have the same limits', async () => {
    expect(
      await shop.query(
        'SELECT max_cart_lines(), max_line_qty(), max_cart_operations()',
      ),
    ).toEqual([
      {
        max_cart_lines: MAX_CART_LINES,
        max_line_qty: MAX_LINE_QTY,
        max_cart_operations: MAX_CART_OPERATIONS,
      },
    ]);
  });

  test('a sum above the quantity limit is rejected', async () => {
    const response = await sendOperations(
      createAddOperation('tv', MAX_LINE_QTY),
      createAddOperation('tv'),
    );
    expect(getOutcomes(response)).toEqual([
      'applied',
      'QUANTITY_LIMIT_EXCEEDED',
    ]);
  });

  test('a full cart accepts a new line only after a removal', async () => {
    const products = await shop.query(
      `INSERT INTO products (id, name_mn, brand_id, category_id, price)
       SELECT 'bulk-' || n, 'Бараа', 'test-brand', 'test-category', 10000000000 FROM generate_series(1, $1) AS n
       RETURNING id`,
      [MAX_CART_LINES],
    );
    const filled = await sendOperations(
      ...products.map(({ id }) => createAddOperation(id, MAX_LINE_QTY)),
      createAddOperation('tv'),
    );
    expect(getOutcomes(filled).slice(-2)).toEqual(['applied', 'CART_FULL']);
    expect(filled.cart.subtotal).toBe(MAX_CART_LINES * MAX_LINE_QTY * 1e10);

    const response = await sendOperations(
      createAddOperation('tv'),
      createRemoveOperation('bulk-1'),
      createAddOperation('tv'),
      createAddOperation('bulk-1'),
    );
    expect(getOutcomes(response)).toEqual([
      'CART_FULL',
      'applied',
      'applied',
      'CART_FULL',
    ]);
  });

  test.each([
    ['id', { id: 'not-a-uuid' }],
    ['id', { id: undefined }],
    ['type', { type: 'clear' }],
    ['productId', { productId: 5 }],
    ['productId', { productId: 'x'.repeat(101) }],
    ['qty', { qty: 0 }],
    ['qty', { qty: 1.5 }],
    ['qty', { qty: '1' }],
    ['qty', { qty: null }],
    ['qty', { qty: undefined }],
    ['qty', { qty: 1e30 }],
    ['qty', { type: 'set', qty: -1 }],
    ['clientId', { clientId: '' }],
    ['baseVersion', { baseVersion: -1 }],
    ['baseVersion', { baseVersion: 'x' }],
  ])(
    'the API and SQL both refuse the batch and name %s for %o',
    async (field, overrides) => {
      const operations = [
        createAddOperation('stand'),
        { ...createAddOperation('tv'), ...overrides },
      ];
      const { status, body } = await guest.post('/cart/operations', {
        operations,
      });
      expect(status).toBe(400);
      expect(body.error.message).toContain(`operations/1/${field}`);
      await expect(editInStore(...operations)).rejects.toThrow(
        `INVALID_REQUEST: operations[1].${field}`,
      );
      expect((await fetchCart(guest)).lines).toEqual([]);
    },
  );

  test('the API and SQL both accept null for an optional field', async () => {
    for (const applyOperations of [sendOperations, editInStore]) {
      const response = await applyOperations(createAddOperation('tv'), {
        ...createRemoveOperation('tv'),
        qty: null,
        clientId: null,
        baseVersion: null,
      });
      expect(response.cart.lines).toEqual([]);
    }
  });

  test.each([
    ['owner_key', [null, 'store', '[]']],
    ['owner_key', ['', 'store', '[]']],
    ['channel', ['key', 'pos', '[]']],
    ['channel', ['key', null, '[]']],
    ['operations', ['key', 'store', null]],
    ['operations', ['key', 'store', '{}']],
    ['operations[0]', ['key', 'store', '[1]']],
  ])('SQL names %s for the arguments %j', async (parameter, values) => {
    await expect(
      shop.queryAsBackoffice(
        'SELECT apply_cart_operations($1, $2, $3)',
        values,
      ),
    ).rejects.toThrow(`INVALID_REQUEST: ${parameter} must`);
  });

  test('a batch above the limit is refused', async () => {
    const operations = Array.from({ length: MAX_CART_OPERATIONS + 1 }, () =>
      createAddOperation('tv'),
    );
    expect((await guest.post('/cart/operations', { operations })).status).toBe(
      400,
    );
    await expect(editInStore(...operations)).rejects.toThrow(
      `at most ${MAX_CART_OPERATIONS}`,
    );
    const { cart } = await sendOperations(...operations.slice(1));
    expect(getQuantities(cart)).toEqual({ tv: MAX_CART_OPERATIONS });
  });

  test('an API client cannot claim the store channel', async () => {
    const { status } = await guest.post('/cart/operations', {
      channel: 'store',
      operations: [createAddOperation('tv')],
    });
    expect(status).toBe(400);
  });

  test.each([
    'UPDATE carts SET version = 0',
    'UPDATE cart_entries SET qty = 1',
    'DELETE FROM cart_lines',
    'DELETE FROM cart_operations',
    'SELECT * FROM cart_codes',
    "SELECT issue_cart_code('key')",
    "SELECT merge_carts('a', 'b')",
    'SELECT save_cart_entry(NULL)',
    "SELECT apply_cart_operation('key', 'store', '{}', 1, 0, 0)",
  ])('the backoffice role cannot run %s', async statement => {
    await expect(shop.queryAsBackoffice(statement)).rejects.toThrow(
      'permission denied',
    );
  });
});
