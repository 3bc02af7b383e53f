import assert, { AssertionError } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@avdar/dev/testing/apiClient';
import {
  createAddOperation,
  fetchCart,
  getQuantities,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import { placeOrder } from '@avdar/dev/testing/checkout';
import { generatePhone } from '@avdar/dev/testing/factories';
import {
  createPhoto,
  downloadFile,
  uploadMedia,
} from '@avdar/dev/testing/media';
import { creditPoints } from '@avdar/dev/testing/orders';
import { createGuest, signIn } from '@avdar/dev/testing/signIn';
import { waitUntil } from '@avdar/dev/testing/waitUntil';
import type { Order, Post } from '@avdar/domain';

import { type Deployment, PRODUCT_IDS } from './deployment';
import { RETRY_OPTIONS, type RetryingClient } from './RetryingClient';

const CART_QUANTITIES = { [PRODUCT_IDS[0]]: 2, [PRODUCT_IDS[1]]: 1 };
const POINTS_USED = 1000;

/** What the server acknowledged to one shopper. */
export interface JourneyResult {
  purchase?: { buyer: ApiClient; orderId: string };
  /** Throws if a write is lost or applied twice. */
  verifyWrites?(): Promise<void>;
}

type PayOrder = () => Promise<JourneyResult>;
type Journey = (
  client: RetryingClient,
  deployment: Deployment,
) => Promise<JourneyResult>;

async function fillGuestCart(client: RetryingClient): Promise<RetryingClient> {
  const guest = client.withSession(await createGuest(client));
  for (const [productId, qty] of Object.entries(CART_QUANTITIES))
    await sendCartOperations(guest, createAddOperation(productId, qty));
  return guest;
}

export async function signInCustomer(
  client: RetryingClient,
  deployment: Deployment,
  phone = generatePhone(),
): Promise<{ customer: RetryingClient; userId: string }> {
  const failureCount = client.failures.length;
  try {
    const session = await signIn(client, deployment.smsGateway.inbox, phone);
    return { customer: client.withSession(session), userId: session.ownerKey };
  } catch (error) {
    // An attempt whose response was lost has consumed the code, so the customer requests another.
    const isCodeConsumed =
      error instanceof AssertionError &&
      error.actual === 401 &&
      client.failures.length > failureCount;
    if (!isCodeConsumed) throw error;
    return signInCustomer(client, deployment, phone);
  }
}

/** Orders the cart, and returns the function that pays for it. */
async function orderCart(
  buyer: RetryingClient,
  { qpay }: Deployment,
  pointsUsed: number,
): Promise<PayOrder> {
  const { id: orderId, invoice } = await placeOrder(buyer, { pointsUsed });
  const requestInvoice = async (): Promise<Order['invoice']> => {
    const path = `/orders/${orderId}/invoice`;
    buyer.failures.push({ path, code: 'PAYMENT_UNAVAILABLE' });
    return (await buyer.post<Order>(path)).body.invoice;
  };
  const { id: invoiceId } =
    invoice ??
    (await waitUntil(
      `order ${orderId} has an invoice`,
      requestInvoice,
      RETRY_OPTIONS,
    ));

  const result: JourneyResult = {
    purchase: { buyer, orderId },
    async verifyWrites() {
      const { items } = (await buyer.get<{ items: Order[] }>('/orders')).body;
      assert.deepEqual(
        items.map(order => [
          order.id,
          order.status,
          order.pointsUsed,
          getQuantities(order),
          order.refunds,
        ]),
        [[orderId, 'paid', pointsUsed, CART_QUANTITIES, []]],
      );
      assert.deepEqual((await fetchCart(buyer)).lines, []);
    },
  };
  return () => qpay.payInvoice(invoiceId).then(() => result);
}

export async function orderAsGuest(
  client: RetryingClient,
  deployment: Deployment,
): Promise<PayOrder> {
  return orderCart(await fillGuestCart(client), deployment, 0);
}

const browseCatalog: Journey = async client => {
  await client.get(`/products?q=${PRODUCT_IDS[0]}`);
  await client.get(`/products/${PRODUCT_IDS[0]}/stock`);
  await client.get('/posts');
  return {};
};

const editCart: Journey = async client => {
  const guest = await fillGuestCart(client);
  return {
    async verifyWrites() {
      assert.deepEqual(getQuantities(await fetchCart(guest)), CART_QUANTITIES);
    },
  };
};

const buyAsGuest: Journey = async (client, deployment) => {
  const payOrder = await orderAsGuest(client, deployment);
  return payOrder();
};

const buyWithPoints: Journey = async (client, deployment) => {
  const { customer, userId } = await signInCustomer(
    await fillGuestCart(client),
    deployment,
  );
  await waitUntil(`user ${userId} has points`, () =>
    creditPoints(deployment.database, userId, POINTS_USED).then(
      () => true,
      () => false,
    ),
  );
  const payOrder = await orderCart(customer, deployment, POINTS_USED);
  return payOrder();
};

const publishPhoto: Journey = async (client, deployment) => {
  const { customer } = await signInCustomer(client, deployment);
  const { url } = (await uploadMedia(customer, await createPhoto())).body;
  const { body: post } = await customer.post<Post>('/posts', {
    media: [{ url }],
    idempotencyKey: randomUUID(),
  });
  await customer.put(`/posts/${post.id}/like`);
  return {
    async verifyWrites() {
      const { body } = await customer.get<Post>(`/posts/${post.id}`);
      assert.equal(body.likeCount, 1);
      assert.notEqual((await downloadFile(customer.baseUrl + url)).length, 0);
    },
  };
};

export const PURCHASE_JOURNEYS = [buyAsGuest, buyWithPoints];
export const JOURNEYS = [
  browseCatalog,
  editCart,
  publishPhoto,
  ...PURCHASE_JOURNEYS,
];
