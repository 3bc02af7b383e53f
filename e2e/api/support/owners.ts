import {
  createAddOperation,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import { createOrderRequest } from '@avdar/dev/testing/checkout';
import {
  type ApiClient,
  insertProduct,
  type TestServer,
} from '@avdar/dev/testing/index';
import { createPhoto, uploadMedia } from '@avdar/dev/testing/media';
import { creditPoints, TEST_ADDRESS } from '@avdar/dev/testing/orders';
import {
  createTextPost,
  insertDeliveredOrder,
} from '@avdar/dev/testing/requestContext';
import type { Address, CartCode, Order, Post, User } from '@avdar/domain';

/** Text that occurs only in the owners' private rows. */
const PRIVATE_TEXT = 'private-to-owner';
const OWNER_PHONE = '+97688776655';
const OWNER_ADDRESS = { ...TEST_ADDRESS, detail: PRIVATE_TEXT };

export interface Owner {
  client: ApiClient;
  operationId: string;
  cartCode: string;
  /** The key of `order`, and of the customer's unfinished post. */
  idempotencyKey: string;
  order: Order;
}

/** A guest and a customer who own one of everything. */
export interface Owners {
  guest: Owner;
  customer: Owner;
  phone: string;
  /** An inactive product, so that no public list contains it. */
  productId: string;
  addressId: string;
  uploadUrl: string;
  postId: string;
  unfinishedPostId: string;
  /** Values that a response may contain only if its request did. */
  privateValues: string[];
}

async function createOwner(
  client: ApiClient,
  productId: string,
  orderedProductId: string,
): Promise<Owner> {
  const operation = createAddOperation(productId);
  await sendCartOperations(
    client,
    operation,
    createAddOperation(orderedProductId),
  );
  const request = await createOrderRequest(client, {
    address: OWNER_ADDRESS,
    guestPhone: OWNER_PHONE,
    productIds: [orderedProductId],
  });
  return {
    client,
    operationId: operation.id,
    cartCode: (await client.post<CartCode>('/cart/code')).body.code,
    idempotencyKey: request.idempotencyKey,
    order: (await client.post<Order>('/orders', request)).body,
  };
}

export async function createOwners(shop: TestServer): Promise<Owners> {
  const productId = await insertProduct(shop.database, { id: PRIVATE_TEXT });
  const client = await shop.signIn(OWNER_PHONE);
  await creditPoints(shop.database, client.ownerKey, 987_654_321);
  await insertDeliveredOrder({ shop, client, productId });
  await client.put(`/wishlist/${productId}`);
  // A pending order of an inactive product would expire.
  const orderedProductId = await insertProduct(shop.database);
  const customer = await createOwner(client, productId, orderedProductId);
  const guest = await createOwner(
    await shop.createGuest(),
    productId,
    orderedProductId,
  );
  const address = (await client.post<Address>('/addresses', OWNER_ADDRESS))
    .body;
  const upload = (await uploadMedia(client, await createPhoto())).body;
  const postId = await createTextPost(client);
  await client.put(`/posts/${postId}/like`);
  const { body: unfinishedPost } = await client.post<Post>('/posts', {
    caption: PRIVATE_TEXT,
    bgColor: '#000000',
    idempotencyKey: customer.idempotencyKey,
  });
  await shop.query("UPDATE posts SET status = 'processing' WHERE id = $1", [
    unfinishedPost.id,
  ]);
  await shop.query('UPDATE products SET active = false WHERE id = $1', [
    productId,
  ]);

  return {
    guest,
    customer,
    phone: OWNER_PHONE,
    productId,
    addressId: address.id,
    uploadUrl: upload.url,
    postId,
    unfinishedPostId: unfinishedPost.id,
    privateValues: [
      PRIVATE_TEXT,
      OWNER_PHONE,
      String((await client.get<User>('/me')).body.pointsBalance),
      address.id,
      upload.url,
      guest.client.ownerKey,
      ...[guest, customer].flatMap(({ client: { token }, cartCode, order }) => [
        token,
        cartCode,
        order.id,
        order.number,
        order.invoice!.id,
      ]),
    ],
  };
}

/** Returns every row, of any table, that names an owner or one of their orders. */
export async function listOwnedRows(
  shop: TestServer,
  { guest, customer }: Owners,
): Promise<unknown[]> {
  const tables = await shop.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'search_synonyms'",
  );
  // Other customers' likes change like_count.
  const statements = tables.map(
    ({ tablename }) =>
      `SELECT to_jsonb(owned) - 'like_count' AS content FROM ${tablename} AS owned WHERE owned::text LIKE ANY ($1)`,
  );
  const ids = [guest, customer].flatMap(({ client, order }) => [
    client.ownerKey,
    order.id,
  ]);
  return shop.query(`${statements.join(' UNION ALL ')} ORDER BY content`, [
    ids.map(id => `%${id}%`),
  ]);
}
