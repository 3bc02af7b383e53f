import { randomUUID } from 'node:crypto';

import type { Order, OrderRequest, Quote } from '@avdar/domain';

import { type ApiClient, getBodyOrThrow } from './apiClient';
import { createAddOperation, sendCartOperations } from './cart';
import { insertProduct } from './factories';
import { TEST_ADDRESS } from './orders';
import type { TestServer } from './testServer';

/** Quotes the client's cart and returns the request that orders it: for pickup if `storeId` is given, else for delivery. */
export async function createOrderRequest(
  client: ApiClient,
  overrides: Partial<OrderRequest> = {},
): Promise<OrderRequest> {
  const request = {
    fulfilment: overrides.storeId ? ('pickup' as const) : ('delivery' as const),
    address: overrides.storeId || overrides.addressId ? null : TEST_ADDRESS,
    pointsUsed: 0,
    guestName: 'Бат',
    guestPhone: TEST_ADDRESS.phone,
    ...overrides,
  };
  const quote = getBodyOrThrow(
    await client.post<Quote>('/checkout/quote', request),
  );
  return {
    idempotencyKey: randomUUID(),
    cartVersion: quote.cartVersion,
    expectedTotal: quote.total,
    ...request,
  };
}

/** Orders the client's cart through the API. */
export async function placeOrder(
  client: ApiClient,
  overrides?: Partial<OrderRequest>,
): Promise<Order> {
  return getBodyOrThrow(
    await client.post<Order>(
      '/orders',
      await createOrderRequest(client, overrides),
    ),
  );
}

export async function fetchOrder(
  client: ApiClient,
  orderId: string,
): Promise<Order> {
  return getBodyOrThrow(await client.get<Order>(`/orders/${orderId}`));
}

/** Puts a new product into the cart of `client`, or of a new guest. */
export async function prepareBuyer(
  shop: TestServer,
  {
    client,
    qty = 1,
    ...product
  }: Parameters<typeof insertProduct>[1] & {
    client?: ApiClient;
    qty?: number;
  } = {},
): Promise<{ buyer: ApiClient; productId: string }> {
  const buyer = client ?? (await shop.createGuest());
  const productId = await insertProduct(shop.database, product);
  await sendCartOperations(buyer, createAddOperation(productId, qty));
  return { buyer, productId };
}
