import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  createTestDatabase,
  insertProduct,
  insertStore,
  insertUser,
  type TestDatabase,
} from '@avdar/dev/testing/index';
import { listInvariantViolations } from '@avdar/dev/testing/invariants';
import {
  creditPoints,
  insertOrder,
  insertPayment,
  type OrderOptions,
} from '@avdar/dev/testing/orders';
import { FULFILMENT_STATUSES, orderStatusSchema } from '@avdar/domain';

let shop: TestDatabase;
let storeId: string;

beforeAll(async () => {
  shop = await createTestDatabase();
  storeId = await insertStore(shop.database);
});
afterAll(() => shop.drop());

async function insertCustomer(points: number) {
  const { id } = await insertUser(shop.database);
  await creditPoints(shop.database, id, points);
  return id;
}

/** Orders 2 of 5 units at 100,000, spending 1,000 of 5,000 points. */
async function createOrder(options: Partial<OrderOptions> = {}) {
  const userId = await insertCustomer(5000);
  const productId = await insertProduct(shop.database, {
    stock: { [options.storeId ?? 'warehouse']: 5 },
  });
  const order = await insertOrder(shop.database, {
    userId,
    pointsUsed: 1000,
    lines: [{ productId, qty: 2 }],
    ...options,
  });
  return {
    ...order,
    userId,
    productId,
    setStatus: (status: string) =>
      shop.queryAsBackoffice('UPDATE orders SET status = $2 WHERE id = $1', [
        order.id,
        status,
      ]),
    async getState() {
      const [state] = await shop.query(
        `SELECT qty, reserved_qty AS reserved,
           (SELECT points_balance FROM users WHERE id = $2) AS points,
           (SELECT count(*) FROM warranties WHERE order_id = $3) AS warranties,
           (SELECT coalesce(sum(amount), 0) FROM refunds WHERE order_id = $3) AS refund
         FROM stock WHERE product_id = $1`,
        [productId, userId, order.id],
      );
      return state;
    },
  };
}

describe('status effects', () => {
  it('reserves at payment, decrements at shipping, and credits points and warranties once at delivery', async () => {
    const order = await createOrder({ status: 'pending_payment' });
    expect(await order.getState()).toEqual({
      qty: 5,
      reserved: 0,
      points: 4000,
      warranties: 0,
      refund: 0,
    });
    await insertPayment(shop.database, order.id);
    await order.setStatus('processing');
    expect(await order.getState()).toMatchObject({ qty: 5, reserved: 2 });
    await order.setStatus('shipped');
    expect(await order.getState()).toMatchObject({
      qty: 3,
      reserved: 0,
      points: 4000,
    });
    await Promise.all([
      order.setStatus('delivered'),
      order.setStatus('delivered'),
    ]);
    expect(await order.getState()).toEqual({
      qty: 3,
      reserved: 0,
      points: 5990,
      warranties: 1,
      refund: 0,
    });
  });

  it.each(['paid', 'processing'] as const)(
    'cancelling a %s order releases stock and refunds points and money',
    async status => {
      const order = await createOrder({ status });
      await order.setStatus('cancelled');
      await order.setStatus('cancelled');
      expect(await order.getState()).toEqual({
        qty: 5,
        reserved: 0,
        points: 5000,
        warranties: 0,
        refund: 199_000,
      });
    },
  );

  it('refunds points at expiry', async () => {
    const order = await createOrder({ status: 'expired' });
    expect(await order.getState()).toEqual({
      qty: 5,
      reserved: 0,
      points: 5000,
      warranties: 0,
      refund: 0,
    });
  });

  it('reverses everything when a store sale is voided', async () => {
    const order = await createOrder({
      channel: 'store',
      storeId,
      status: 'picked_up',
    });
    expect(await order.getState()).toMatchObject({
      qty: 3,
      points: 5990,
      warranties: 1,
    });
    await order.setStatus('cancelled');
    expect(await order.getState()).toEqual({
      qty: 5,
      reserved: 0,
      points: 5000,
      warranties: 0,
      refund: 199_000,
    });
  });

  it('deducts earned points that are already spent from the refund of a voided sale', async () => {
    const order = await createOrder({
      channel: 'store',
      storeId,
      status: 'picked_up',
    });
    await createOrder({ userId: order.userId, pointsUsed: 5990 });
    await order.setStatus('cancelled');
    expect(await order.getState()).toMatchObject({
      points: 0,
      refund: 199_000 - 990,
    });
  });

  it('does not sell a unit awaiting pickup again after staff count it on the shelf', async () => {
    const { productId } = await createOrder({
      storeId,
      status: 'ready_for_pickup',
    });
    await shop.queryAsBackoffice(
      'UPDATE stock SET qty = 2 WHERE product_id = $1',
      [productId],
    );
    const second = await insertOrder(shop.database, {
      storeId,
      lines: [{ productId }],
      status: 'pending_payment',
    });
    await insertPayment(shop.database, second.id);
    expect(
      await shop.queryAsBackoffice(
        'SELECT reason, amount FROM refund_overview WHERE order_id = $1',
        [second.id],
      ),
    ).toEqual([{ reason: 'out_of_stock', amount: 100_000 }]);
  });

  it('hands over an order whose units staff have already counted out', async () => {
    const order = await createOrder({ storeId, status: 'ready_for_pickup' });
    await shop.queryAsBackoffice(
      'UPDATE stock SET qty = 0 WHERE product_id = $1',
      [order.productId],
    );
    await order.setStatus('picked_up');
    expect(await order.getState()).toMatchObject({ qty: 0, reserved: 0 });
  });

  it('applies one UPDATE to many orders', async () => {
    const orders = [
      await createOrder({ status: 'shipped' }),
      await createOrder({ status: 'shipped' }),
    ];
    await shop.queryAsBackoffice(
      "UPDATE orders SET status = 'delivered' WHERE id = ANY ($1)",
      [orders.map(order => order.id)],
    );
    for (const order of orders)
      expect(await order.getState()).toMatchObject({
        points: 5990,
        warranties: 1,
      });
  });
});

describe('transitions that staff may make', () => {
  const ALLOWED_TRANSITIONS = {
    delivery: [
      'pending_payment>expired',
      'paid>processing',
      'paid>cancelled',
      'processing>shipped',
      'processing>cancelled',
      'shipped>delivered',
    ],
    pickup: [
      'pending_payment>expired',
      'paid>processing',
      'paid>cancelled',
      'processing>ready_for_pickup',
      'processing>cancelled',
      'ready_for_pickup>picked_up',
    ],
  };

  it.each(['delivery', 'pickup'] as const)(
    'refuses every other transition of a %s order by name',
    async fulfilment => {
      for (const from of [
        ...FULFILMENT_STATUSES[fulfilment],
        'expired',
        'cancelled',
      ] as const) {
        const order = await createOrder({
          status: from,
          ...(fulfilment === 'pickup' && { storeId }),
        });
        for (const to of orderStatusSchema.options) {
          if (
            to === from ||
            ALLOWED_TRANSITIONS[fulfilment].includes(`${from}>${to}`)
          )
            continue;
          await expect(order.setStatus(to)).rejects.toThrow(
            new RegExp(`ILLEGAL_STATUS_TRANSITION.* from ${from} to ${to}`),
          );
        }
      }
    },
  );

  it('does not let staff change amounts', async () => {
    await expect(
      shop.queryAsBackoffice('UPDATE orders SET subtotal = 1'),
    ).rejects.toThrow('permission denied');
    await expect(
      shop.queryAsBackoffice('UPDATE refunds SET amount = 1'),
    ).rejects.toThrow('permission denied');
    await expect(
      shop.queryAsBackoffice('SELECT FROM gateway_tokens'),
    ).rejects.toThrow('permission denied');
  });
});

describe('warranties', () => {
  it.each([
    ['2027-01-30T16:00:00Z', 1, '2027-01-31', '2027-02-28'],
    ['2027-01-30T15:59:59Z', 12, '2027-01-30', '2028-01-30'],
    ['2028-02-29T04:00:00Z', 12, '2028-02-29', '2029-02-28'],
    ['2027-08-31T04:00:00Z', 6, '2027-08-31', '2028-02-29'],
  ])(
    'handed over at %s with %i months runs from %s to %s',
    async (handedOverAt, warrantyMonths, startsAt, endsAt) => {
      const productId = await insertProduct(shop.database, { warrantyMonths });
      const { id } = await insertOrder(shop.database, {
        lines: [{ productId }],
      });
      await shop.query('SELECT start_warranties($1, $2)', [id, handedOverAt]);
      expect(
        await shop.query(
          'DELETE FROM warranties WHERE order_id = $1 RETURNING starts_at, ends_at',
          [id],
        ),
      ).toEqual([{ starts_at: startsAt, ends_at: endsAt }]);
    },
  );

  it('starts one per serial number, and one for the remaining units', async () => {
    const productId = await insertProduct(shop.database);
    const { id } = await insertOrder(shop.database, {
      lines: [{ productId, qty: 5, serials: ['A1', 'A2'] }],
      status: 'delivered',
    });
    expect(
      await shop.query(
        'SELECT serial, qty FROM warranties WHERE order_id = $1 ORDER BY id',
        [id],
      ),
    ).toEqual([
      { serial: 'A1', qty: 1 },
      { serial: 'A2', qty: 1 },
      { serial: null, qty: 3 },
    ]);
  });
});

it('anonymizes the orders of a deleted account', async () => {
  const { id, userId } = await createOrder({ status: 'delivered' });
  await shop.query('SELECT anonymize_user_orders($1)', [userId]);
  await shop.query('DELETE FROM users WHERE id = $1', [userId]);
  expect(
    await shop.query(
      'SELECT owner_key, user_id, address_snapshot, total FROM orders WHERE id = $1',
      [id],
    ),
  ).toEqual([
    {
      owner_key: null,
      user_id: null,
      total: 199_000,
      address_snapshot: {
        province: 'MN-1',
        district: '',
        khoroo: '',
        detail: '',
        phone: '',
      },
    },
  ]);
});

it('keeps the invariants, whose checks detect a corrupted reservation', async () => {
  const { productId } = await createOrder();
  expect(await listInvariantViolations(shop.database)).toEqual([]);
  await shop.query('UPDATE stock SET reserved_qty = 1 WHERE product_id = $1', [
    productId,
  ]);
  expect(await listInvariantViolations(shop.database)).toEqual([
    expect.stringContaining('reserved_qty'),
  ]);
});
