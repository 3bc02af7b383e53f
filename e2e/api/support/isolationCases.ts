import { createRemoveOperation } from '@avdar/dev/testing/cart';
import type { RouteRequest } from '@avdar/dev/testing/validRequests';
import type { AccessRule } from '@avdar/domain';

import type { Owner, Owners } from './owners';

/** Fields that replace those of the route's valid request, and the expected answer. */
export interface Attempt extends Omit<RouteRequest, 'client'> {
  status: number;
  response?: object;
}

interface IsolationCase {
  access: AccessRule;
  /** Requests that name the owners' rows. Every route also gets its valid request with their keys added. */
  listAttempts?: (owners: Owners) => Attempt[];
}

function createAttemptPerOwner(
  createAttempt: (owner: Owner) => Attempt,
): (owners: Owners) => Attempt[] {
  return ({ guest, customer }) => [guest, customer].map(createAttempt);
}

function createAddressAttempt({ addressId }: Owners): Attempt {
  return { body: { address: null, addressId }, status: 404 };
}

const PUBLIC_CASE: IsolationCase = { access: 'public' };
const SHOPPER_CASE: IsolationCase = { access: 'shopper' };
const CUSTOMER_CASE: IsolationCase = { access: 'customer' };
const ORDER_CASE: IsolationCase = {
  access: 'shopper',
  listAttempts: createAttemptPerOwner(({ order }) => ({
    params: { id: order.id },
    status: 404,
  })),
};
const CALLBACK_CASE: IsolationCase = {
  access: 'public',
  listAttempts: ({ guest: { order } }) =>
    [order.id, order.invoice!.id].map(token => ({
      params: { token },
      status: 200,
    })),
};
const ADDRESS_CASE: IsolationCase = {
  access: 'customer',
  listAttempts: ({ addressId }) => [{ params: { id: addressId }, status: 404 }],
};
const WISHLIST_CASE: IsolationCase = {
  access: 'customer',
  listAttempts: ({ productId }) => [{ params: { productId }, status: 200 }],
};
const POST_CASE: IsolationCase = {
  access: 'customer',
  listAttempts: ({ postId, unfinishedPostId }) => [
    { params: { id: postId }, status: 200 },
    { params: { id: unfinishedPostId }, status: 404 },
  ],
};

export const ISOLATION_CASES: Record<string, IsolationCase> = {
  'GET /health': PUBLIC_CASE,
  'GET /events': PUBLIC_CASE,

  'POST /auth/guest': PUBLIC_CASE,
  'POST /auth/request-code': {
    access: 'public',
    listAttempts: ({ phone }) => [{ body: { phone }, status: 200 }],
  },
  'POST /auth/verify': {
    access: 'optional',
    listAttempts: ({ phone }) => [{ body: { phone }, status: 401 }],
  },
  'POST /auth/sign-out': SHOPPER_CASE,
  'GET /me': CUSTOMER_CASE,
  'PATCH /me': {
    access: 'customer',
    listAttempts: ({ phone, customer }) => [
      { body: { id: customer.client.ownerKey, phone }, status: 200 },
    ],
  },
  'DELETE /me': CUSTOMER_CASE,

  'GET /products': PUBLIC_CASE,
  'GET /suggestions': PUBLIC_CASE,
  'GET /products/:productId': PUBLIC_CASE,
  'GET /products/:productId/stock': PUBLIC_CASE,
  'GET /products/:productId/similar': PUBLIC_CASE,
  'GET /promoted-products': PUBLIC_CASE,
  'GET /categories': PUBLIC_CASE,
  'GET /stores': PUBLIC_CASE,
  'GET /delivery-zones': PUBLIC_CASE,

  'GET /products/:id/reviews': PUBLIC_CASE,
  'GET /products/:id/reviews/eligibility': {
    access: 'customer',
    listAttempts: ({ productId }) => [
      {
        params: { id: productId },
        status: 200,
        response: { status: 'not_purchased' },
      },
    ],
  },
  'POST /products/:id/reviews': {
    access: 'customer',
    listAttempts: ({ productId }) => [
      { params: { id: productId }, status: 403 },
    ],
  },

  'GET /cart': SHOPPER_CASE,
  'POST /cart/operations': {
    access: 'shopper',
    listAttempts: createAttemptPerOwner(({ operationId, order }) => ({
      body: {
        operations: [
          {
            ...createRemoveOperation(order.lines[0]!.productId),
            id: operationId,
          },
        ],
      },
      status: 200,
      response: { operationResults: [{ code: 'OPERATION_ID_REUSED' }] },
    })),
  },
  'POST /cart/code': SHOPPER_CASE,

  'POST /checkout/quote': {
    access: 'shopper',
    listAttempts: owners => [
      createAddressAttempt(owners),
      { body: { productIds: [owners.productId] }, status: 409 },
    ],
  },
  'POST /orders': {
    access: 'shopper',
    listAttempts: owners => [
      createAddressAttempt(owners),
      ...[owners.guest, owners.customer].map(({ idempotencyKey }) => ({
        body: { idempotencyKey },
        status: 200,
      })),
    ],
  },
  'GET /orders': SHOPPER_CASE,
  'GET /orders/:id': ORDER_CASE,
  'POST /orders/:id/invoice': ORDER_CASE,
  'POST /orders/:id/payment-check': ORDER_CASE,
  'POST /orders/lookup': {
    access: 'public',
    listAttempts: ({ phone, guest, customer }) => [
      { body: { phone }, status: 404 },
      { body: { number: guest.order.number }, status: 404 },
      { body: { phone, number: customer.order.number }, status: 404 },
    ],
  },
  'GET /payments/callback/:token': CALLBACK_CASE,
  'POST /payments/callback/:token': CALLBACK_CASE,
  'GET /points': CUSTOMER_CASE,
  'GET /warranties': CUSTOMER_CASE,

  'GET /addresses': CUSTOMER_CASE,
  'POST /addresses': {
    access: 'customer',
    listAttempts: ({ addressId }) => [
      { body: { id: addressId, isDefault: true }, status: 200 },
    ],
  },
  'PUT /addresses/:id': ADDRESS_CASE,
  'DELETE /addresses/:id': ADDRESS_CASE,
  'GET /wishlist': CUSTOMER_CASE,
  'PUT /wishlist/:productId': WISHLIST_CASE,
  'DELETE /wishlist/:productId': WISHLIST_CASE,

  'POST /media': CUSTOMER_CASE,
  'GET /posts': {
    access: 'optional',
    listAttempts: () => [
      { query: { limit: '100' }, status: 200, response: { nextCursor: null } },
    ],
  },
  'POST /posts': {
    access: 'customer',
    listAttempts: ({ uploadUrl, customer }) => [
      { body: { media: [{ url: uploadUrl }] }, status: 404 },
      { body: { idempotencyKey: customer.idempotencyKey }, status: 200 },
    ],
  },
  'GET /posts/:id': { ...POST_CASE, access: 'optional' },
  'DELETE /posts/:id': {
    access: 'customer',
    listAttempts: ({ postId }) => [{ params: { id: postId }, status: 404 }],
  },
  'PUT /posts/:id/like': POST_CASE,
  'DELETE /posts/:id/like': POST_CASE,
  'POST /posts/:id/reports': POST_CASE,
};
