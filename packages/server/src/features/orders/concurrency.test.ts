import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { parseRaisedError } from '@avdar/database';
import type { RequestFault } from '@avdar/dev/fakes/qpay/index';
import {
  createAddOperation,
  fetchCart,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import { createOrderRequest } from '@avdar/dev/testing/checkout';
import {
  type ApiClient,
  generatePhone,
  insertProduct,
  insertStore,
  setDeliveryZone,
  startTestServer,
  type TestServer,
} from '@avdar/dev/testing/index';
import { listInvariantViolations } from '@avdar/dev/testing/invariants';
import { creditPoints } from '@avdar/dev/testing/orders';
import type { CartCode, ErrorResponse, Order } from '@avdar/domain';

const SEED = Number(process.env.SIMULATION_SEED ?? 6);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 3);
const STORE_ID = 'store';
const INITIAL_QTY = 4;
const CHECK_LAG_MS = 200;
const EXPECTED_REFUSALS = [
  'CART_CHANGED',
  // A concurrent sign-in has merged this guest.
  'UNAUTHENTICATED',
  'TOTAL_CHANGED',
  'INSUFFICIENT_STOCK',
  'INSUFFICIENT_POINTS',
  'ORDER_ALREADY_PAID',
  'PAYMENT_UNAVAILABLE',
  'PAYMENT_IN_PROGRESS',
];

let shop: TestServer;
let replicaUrls: string[];

beforeAll(async () => {
  shop = await startTestServer();
  replicaUrls = [shop.baseUrl, (await shop.startReplica()).baseUrl];
  await insertStore(shop.database, { id: STORE_ID });
  await setDeliveryZone(shop.database);
});
afterAll(() => shop.close());

interface Buyer {
  client: ApiClient;
  phone: string;
  isGuest: boolean;
  lastOrder?: Order;
}

interface Simulation {
  buyers: Buyer[];
  productIds: string[];
  /** `productId,locationId` for each unit that staff added. */
  restockedKeys: string[];
}

const parametersArbitrary = fc.record({
  buyerIndex: fc.nat(5),
  replicaIndex: fc.nat(1),
  productIndexes: fc.shuffledSubarray([0, 1, 2], {
    minLength: 1,
    maxLength: 2,
  }),
  isPickup: fc.boolean(),
  pointsUsed: fc.constantFrom(0, 700, 50_000),
  amountDifference: fc.constantFrom(0, 0, 0, 0, 0, 0, -1, 1),
  payment: fc.record({
    callbackCount: fc.constantFrom(0, 1, 1, 3),
    callbackDelayMs: fc.constantFrom(0, 0, 0, 300),
    checkLagMs: fc.constantFrom(0, 0, 0, CHECK_LAG_MS),
  }),
});

type Step = (typeof parametersArbitrary extends fc.Arbitrary<infer Value>
  ? Value
  : never) & {
  simulation: Simulation;
  buyer: Buyer;
  client: ApiClient;
  productIds: string[];
};

async function placeOrder({
  buyer,
  client,
  productIds,
  isPickup,
  pointsUsed,
}: Step) {
  if ((await fetchCart(client)).lines.length === 0)
    await sendCartOperations(
      client,
      ...productIds.map(id => createAddOperation(id)),
    );
  const request = await createOrderRequest(client, {
    storeId: isPickup ? STORE_ID : null,
    pointsUsed,
    guestPhone: buyer.phone,
  }).catch(
    (error: Error) => void expect(error.message).toContain('CART_EMPTY'),
  );
  if (!request) return;
  const { status, body } = await client.post<Order & ErrorResponse>(
    '/orders',
    request,
  );
  if (status === 200) buyer.lastOrder = body;
  else expect(EXPECTED_REFUSALS).toContain(body.error.code);
}

async function payLastInvoice({
  buyer: { lastOrder },
  payment,
  amountDifference,
}: Step) {
  const invoice = shop.qpay.invoices.get(lastOrder?.invoiceId ?? '');
  if (!invoice) return;
  if (invoice.status === 'OPEN' && invoice.payments.length === 0) {
    await shop.qpay.payInvoice(invoice.id, {
      ...payment,
      amount: invoice.amount + amountDifference,
    });
  } else if (payment.callbackCount > 1) {
    // Only its callback can reveal a transfer that completes after the invoice was settled.
    await shop.qpay.payInvoice(invoice.id, {
      ...payment,
      isInFlight: true,
      checkLagMs: CHECK_LAG_MS,
    });
  }
}

const ACTIONS = {
  placeOrder,
  payLastInvoice,
  completePurchase: (step: Step) =>
    placeOrder(step).then(() => payLastInvoice(step)),
  reachDeadline: ({ buyer }: Step) =>
    shop.query('UPDATE orders SET expires_at = now() WHERE id = $1', [
      buyer.lastOrder?.id,
    ]),

  async competeForStock(step: Step) {
    const steps = step.simulation.buyers.map(buyer => ({
      ...step,
      buyer,
      client: buyer.client,
    }));
    await Promise.all(steps.map(placeOrder));
    await Promise.all(steps.map(payLastInvoice));
  },

  async requestInvoice({ buyer, client }: Step) {
    if (!buyer.lastOrder) return;
    const { status, body } = await client.post<Order>(
      `/orders/${buyer.lastOrder.id}/invoice`,
    );
    if (status === 200) buyer.lastOrder = body;
    // A concurrent sign-in has moved the order to the account.
    else expect(status).toBe(404);
  },

  async signIn({ buyer }: Step) {
    if (!buyer.isGuest) return;
    buyer.isGuest = false;
    buyer.client = await shop.signIn(buyer.phone, buyer.client);
  },

  async sellInStore({ client, productIds, pointsUsed, isPickup }: Step) {
    const {
      status,
      body: { code },
    } = await client.post<CartCode>('/cart/code');
    if (status === 401) return;
    const lines = JSON.stringify(
      productIds.map(productId => ({ productId, qty: 1 })),
    );
    await shop
      .queryAsBackoffice(
        'SELECT record_store_sale($1, $2, $3, $4, points_used => $5, override_payment => $6)',
        [
          STORE_ID,
          randomUUID(),
          lines,
          code,
          Math.min(pointsUsed, 900),
          isPickup,
        ],
      )
      .catch(error =>
        expect([...EXPECTED_REFUSALS, 'CART_CODE_REQUIRED']).toContain(
          parseRaisedError(error)?.code ?? error,
        ),
      );
  },

  advanceAllOrders: () =>
    shop.queryAsBackoffice(`
      UPDATE orders SET status = CASE status
        WHEN 'paid' THEN 'processing' WHEN 'shipped' THEN 'delivered' WHEN 'ready_for_pickup' THEN 'picked_up'
        ELSE CASE fulfilment WHEN 'delivery' THEN 'shipped' ELSE 'ready_for_pickup' END
      END
      WHERE id = ANY (ARRAY(
        SELECT id FROM orders WHERE status IN ('paid', 'processing', 'shipped', 'ready_for_pickup') ORDER BY id FOR NO KEY UPDATE
      ))`),

  cancelOrder: () =>
    shop.queryAsBackoffice(`
      UPDATE orders SET status = 'cancelled' WHERE id = (
        SELECT id FROM orders WHERE status IN ('paid', 'processing') OR (channel = 'store' AND status = 'picked_up')
        ORDER BY created_at DESC LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
      )`),

  async restockProduct({
    simulation,
    productIds: [productId],
    isPickup,
  }: Step) {
    const stockKey = [productId, isPickup ? STORE_ID : 'warehouse'];
    await shop.queryAsBackoffice(
      'UPDATE stock SET qty = qty + 1 WHERE product_id = $1 AND location_id = $2',
      stockKey,
    );
    simulation.restockedKeys.push(stockKey.join());
  },
};

const actionArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      ...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]),
    ),
  },
  { weight: 1, arbitrary: fc.constant('completePurchase' as const) },
);
const scriptsArbitrary = fc.array(
  fc.array(fc.tuple(actionArbitrary, parametersArbitrary), {
    minLength: 15,
    maxLength: 25,
  }),
  { minLength: 5, maxLength: 5 },
);
const faultsArbitrary = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: fc.constant(null) },
    {
      weight: 1,
      arbitrary: fc.constantFrom<RequestFault>('fail', 'html', 'lose_response'),
    },
  ),
  { minLength: 50, maxLength: 50 },
);

/** Three customers, each with a second device that starts as a guest. */
async function createSimulation(): Promise<Simulation> {
  const simulation: Simulation = {
    buyers: [],
    productIds: [],
    restockedKeys: [],
  };
  for (const price of [19_999, 120_050, 499_900]) {
    simulation.productIds.push(
      await insertProduct(shop.database, {
        price,
        stock: { warehouse: INITIAL_QTY, [STORE_ID]: INITIAL_QTY },
      }),
    );
    const phone = generatePhone();
    const client = await shop.signIn(phone);
    await creditPoints(shop.database, client.ownerKey, 3000);
    simulation.buyers.push(
      { client, phone, isGuest: false },
      { client: await shop.createGuest(), phone, isGuest: true },
    );
  }
  return simulation;
}

/** Ends the faults and lets every deadline pass. */
async function settlePayments() {
  shop.qpay.setFaults();
  for (const { id } of await shop.query(
    "SELECT id FROM orders WHERE status = 'pending_payment'",
  )) {
    await shop.query('UPDATE orders SET expires_at = now() WHERE id = $1', [
      id,
    ]);
  }
  await sleep(CHECK_LAG_MS);
  const listUnsettled = async () => {
    await shop.query(
      "UPDATE invoices SET due_at = now() WHERE id IN (SELECT id FROM invoices WHERE status = 'cancelled' AND due_at > now() FOR NO KEY UPDATE SKIP LOCKED)",
    );
    return shop.query(
      "SELECT status FROM orders WHERE status = 'pending_payment' UNION ALL SELECT status FROM invoices WHERE due_at IS NOT NULL",
    );
  };
  await expect
    .poll(listUnsettled, { timeout: 45_000, interval: 300 })
    .toEqual([]);
}

async function expectGatewayToMatch() {
  const issuedIds = (await shop.query('SELECT gateway_id FROM invoices')).map(
    row => row.gateway_id,
  );
  const invoices = [...shop.qpay.invoices.values()];
  expect(
    invoices.filter(
      ({ id, status }) => status === 'OPEN' && issuedIds.includes(id),
    ),
  ).toEqual([]);

  const getAmounts = (payments: { id?: string; amount?: number }[]) =>
    Object.fromEntries(payments.map(({ id, amount }) => [id, amount]));
  await expect
    .poll(async () =>
      getAmounts(await shop.query('SELECT id, amount FROM payments')),
    )
    .toEqual(getAmounts(invoices.flatMap(invoice => invoice.payments)));
}

async function expectStockConservation({
  productIds,
  restockedKeys,
}: Simulation) {
  const rows = await shop.query(
    `SELECT reserved_qty <= qty AS is_covered, qty + (
       SELECT coalesce(sum(qty), 0) FROM order_lines JOIN orders ON id = order_id
       WHERE product_id = stock.product_id AND location_id = stock.location_id AND status IN ('shipped', 'delivered', 'picked_up')
     ) - cardinality(array_positions($2::text[], product_id || ',' || location_id)) AS initial_qty
     FROM stock WHERE product_id = ANY ($1)`,
    [productIds, restockedKeys],
  );
  expect(rows).toEqual(
    Array(6).fill({ is_covered: true, initial_qty: INITIAL_QTY }),
  );
}

it(
  'keeps stock, points and payments consistent under concurrent buyers, cashiers and staff',
  { timeout: RUN_COUNT * 60_000 },
  async () => {
    const property = fc.asyncProperty(
      scriptsArbitrary,
      faultsArbitrary,
      async (scripts, faults) => {
        const simulation = await createSimulation();
        let requestIndex = 0;
        shop.qpay.setFaults({
          request: () => faults[requestIndex++ % faults.length]!,
        });

        await Promise.all(
          scripts.map(async script => {
            for (const [action, parameters] of script) {
              const buyer = simulation.buyers[parameters.buyerIndex]!;
              const client = buyer.client.withBaseUrl(
                replicaUrls[parameters.replicaIndex]!,
              );
              const productIds = parameters.productIndexes.map(
                index => simulation.productIds[index]!,
              );
              await ACTIONS[action]({
                ...parameters,
                simulation,
                buyer,
                client,
                productIds,
              });
            }
          }),
        );

        await settlePayments();
        await expectGatewayToMatch();
        await expectStockConservation(simulation);
        expect(await listInvariantViolations(shop.database)).toEqual([]);
      },
    );
    // The seed fixes the steps but not their interleaving, so shrinking would not converge.
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
      unbiased: true,
    });

    const [counts] = await shop.query(
      'SELECT (SELECT count(*) FROM payments) AS payments, (SELECT count(payment_id) FROM refunds) AS refunds',
    );
    expect(counts!.refunds).toBeGreaterThan(0);
    expect(counts!.payments).toBeGreaterThan(counts!.refunds);
  },
);
