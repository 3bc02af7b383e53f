import type { Address, Post } from '@avdar/domain';

import type { ApiClient } from './apiClient';
import { createAddOperation, sendCartOperations } from './cart';
import { insertProduct, setDeliveryZone } from './factories';
import { insertOrder, TEST_ADDRESS } from './orders';
import type { TestServer } from './testServer';

type Shop = Pick<TestServer, 'database' | 'sms' | 'signIn' | 'createGuest'>;

/** What the builders of `VALID_REQUESTS` work with. */
export interface RequestContext {
  shop: Shop;
  /** The sender, whose cart holds `productId`. A guest suffices unless the route's access rule is `customer`. */
  client: ApiClient;
  /** An active product with reviews and ample warehouse stock. */
  productId: string;
  postId: string;
}

export async function createAddress(client: ApiClient): Promise<string> {
  return (await client.post<Address>('/addresses', TEST_ADDRESS)).body.id;
}

export async function createTextPost(client: ApiClient): Promise<string> {
  const post = { caption: 'Шинэ буйдан', bgColor: '#C2410C' };
  return (await client.post<Post>('/posts', post)).body.id;
}

export async function insertDeliveredOrder({
  shop,
  client,
  productId,
}: Omit<RequestContext, 'postId'>): Promise<void> {
  await insertOrder(shop.database, {
    userId: client.ownerKey,
    lines: [{ productId }],
    status: 'delivered',
  });
}

/** Signs in a customer for whom every paged list has at least two items. */
export async function createRequestContext(
  shop: Shop,
): Promise<RequestContext> {
  const product = {
    nameMn: 'Samsung телевизор',
    stock: { warehouse: 1_000_000 },
  };
  await setDeliveryZone(shop.database);
  await insertProduct(shop.database, product);
  const productId = await insertProduct(shop.database, product);
  const client = await shop.signIn();
  const postId = await createTextPost(client);
  const context = { shop, client, productId, postId };

  await insertDeliveredOrder(context);
  for (const reviewer of [client, await shop.signIn()]) {
    await insertDeliveredOrder({ ...context, client: reviewer });
    await reviewer.post(`/products/${productId}/reviews`, { stars: 4 });
    await createTextPost(reviewer);
  }
  await createAddress(client);
  await client.put(`/wishlist/${productId}`);
  await sendCartOperations(client, createAddOperation(productId));
  return context;
}
