import { randomUUID } from 'node:crypto';

import type { ApiClient, ApiResponse } from './apiClient';
import {
  createAddOperation,
  createSetOperation,
  sendCartOperations,
} from './cart';
import { createOrderRequest, placeOrder } from './checkout';
import { generatePhone } from './factories';
import { createPhoto, uploadMedia } from './media';
import { insertOrder, TEST_ADDRESS } from './orders';
import {
  createAddress,
  createTextPost,
  insertDeliveredOrder,
  type RequestContext,
} from './requestContext';

export interface RouteRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
  /** Replaces the context's client in a request that ends a session, or that one user cannot repeat indefinitely. */
  client?: ApiClient;
}

type RequestBuilder = (
  context: RequestContext,
) => RouteRequest | Promise<RouteRequest>;

const buildEmptyRequest: RequestBuilder = () => ({});
const buildProductRequest: RequestBuilder = ({ productId }) => ({
  params: { productId },
});
const buildReviewsRequest: RequestBuilder = ({ productId }) => ({
  params: { id: productId },
});
const buildOrderRequest: RequestBuilder = async ({ client }) => ({
  params: { id: (await placeOrder(client)).id },
});
const buildPostRequest: RequestBuilder = ({ postId }) => ({
  params: { id: postId },
});

const buildAddressRequest: RequestBuilder = async ({ shop }) => {
  const client = await shop.signIn();
  return { client, params: { id: await createAddress(client) } };
};

const buildCallbackRequest: RequestBuilder = async ({ shop, client }) => {
  const { callbackToken } = await shop.database
    .selectFrom('invoices')
    .select('callbackToken')
    .where('orderId', '=', (await placeOrder(client)).id)
    .executeTakeFirstOrThrow();
  return {
    params: { token: callbackToken },
    query: { qpay_payment_id: '493622150113497' },
  };
};

/**
 * One builder per HTTP route of the API. Each call creates the rows that its request needs, and the
 * request then gets status 200 at least once. A GET request can be repeated.
 */
export const VALID_REQUESTS: Record<string, RequestBuilder> = {
  'GET /health': buildEmptyRequest,

  'POST /auth/guest': buildEmptyRequest,
  'POST /auth/request-code': () => ({ body: { phone: generatePhone() } }),
  'POST /auth/verify': async ({ shop, productId }) => {
    const phone = generatePhone();
    const client = await shop.createGuest();
    await sendCartOperations(client, createAddOperation(productId));
    await client.post('/auth/request-code', { phone });
    return { client, body: { phone, code: shop.sms.getLatestCode(phone) } };
  },
  'POST /auth/sign-out': async ({ shop }) => ({
    client: await shop.createGuest(),
  }),
  'GET /me': buildEmptyRequest,
  'PATCH /me': () => ({ body: { displayName: 'Сараа', language: 'mn' } }),
  'DELETE /me': async ({ shop }) => ({ client: await shop.signIn() }),

  'GET /products': () => ({ query: { q: 'телевизор' } }),
  'GET /suggestions': () => ({ query: { q: 'tel' } }),
  'GET /products/:productId': buildProductRequest,
  'GET /products/:productId/stock': buildProductRequest,
  'GET /products/:productId/similar': buildProductRequest,
  'GET /promoted-products': buildEmptyRequest,
  'GET /categories': buildEmptyRequest,
  'GET /stores': buildEmptyRequest,
  'GET /delivery-zones': buildEmptyRequest,

  'GET /products/:id/reviews': buildReviewsRequest,
  'GET /products/:id/reviews/eligibility': buildReviewsRequest,
  'POST /products/:id/reviews': async ({ shop, productId }) => {
    const client = await shop.signIn();
    await insertDeliveredOrder({ shop, client, productId });
    return {
      client,
      params: { id: productId },
      body: { stars: 5, text: 'Сайн' },
    };
  },

  'GET /cart': buildEmptyRequest,
  'POST /cart/operations': ({ productId }) => ({
    body: {
      operations: [
        createAddOperation(productId),
        createSetOperation(productId, 1),
      ],
    },
  }),
  'POST /cart/code': buildEmptyRequest,

  'POST /checkout/quote': () => ({
    body: { fulfilment: 'delivery', address: TEST_ADDRESS },
  }),
  'POST /orders': async ({ client }) => ({
    body: await createOrderRequest(client),
  }),
  'GET /orders': buildEmptyRequest,
  'GET /orders/:id': buildOrderRequest,
  'POST /orders/:id/invoice': buildOrderRequest,
  'POST /orders/:id/payment-check': buildOrderRequest,
  'POST /orders/lookup': async ({ shop, productId }) => {
    const phone = generatePhone();
    const { number } = await insertOrder(shop.database, {
      guestPhone: phone,
      lines: [{ productId }],
    });
    return { body: { phone, number } };
  },
  'GET /payments/callback/:token': buildCallbackRequest,
  'POST /payments/callback/:token': buildCallbackRequest,
  'GET /points': buildEmptyRequest,
  'GET /warranties': buildEmptyRequest,

  'GET /addresses': buildEmptyRequest,
  'POST /addresses': async ({ shop }) => ({
    client: await shop.signIn(),
    body: TEST_ADDRESS,
  }),
  'PUT /addresses/:id': async context => ({
    ...(await buildAddressRequest(context)),
    body: TEST_ADDRESS,
  }),
  'DELETE /addresses/:id': buildAddressRequest,
  'GET /wishlist': buildEmptyRequest,
  'PUT /wishlist/:productId': buildProductRequest,
  'DELETE /wishlist/:productId': buildProductRequest,

  'POST /media': async () => {
    const body = new FormData();
    body.append(
      'file',
      new Blob([new Uint8Array(await createPhoto())]),
      'photo.jpg',
    );
    return { body };
  },
  'GET /posts': buildEmptyRequest,
  'POST /posts': async ({ client }) => {
    const { url } = (await uploadMedia(client, await createPhoto())).body;
    return {
      body: {
        media: [{ url }],
        caption: 'Шинэ зурагт',
        idempotencyKey: randomUUID(),
      },
    };
  },
  'GET /posts/:id': buildPostRequest,
  'DELETE /posts/:id': async ({ client }) => ({
    params: { id: await createTextPost(client) },
  }),
  'PUT /posts/:id/like': buildPostRequest,
  'DELETE /posts/:id/like': buildPostRequest,
  'POST /posts/:id/reports': async context => ({
    ...(await buildPostRequest(context)),
    body: { reason: 'spam' },
  }),
};

/** Sends `request` to the route `routeName`, a key of `VALID_REQUESTS`. */
export async function sendRouteRequest(
  defaultClient: ApiClient,
  routeName: string,
  { params = {}, query, body, client = defaultClient }: RouteRequest,
): Promise<ApiResponse<unknown>> {
  const [method, pattern] = routeName.split(' ') as [string, string];
  const path = pattern.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name]!),
  );
  const response = await client.sendRequest(
    method,
    `${path}?${new URLSearchParams(query)}`,
    body,
  );
  const { status, headers } = response;
  // The response to QPay's callback is plain text.
  return {
    status,
    headers,
    body: await (headers.get('content-type')?.includes('json')
      ? response.json()
      : response.text()),
  };
}
