import { randomUUID } from 'node:crypto';

import {
  type Cart,
  type CartOperation,
  type CartOperationsResponse,
  cartOperationsResponseSchema,
  cartSchema,
} from '@avdar/domain';

import type { ApiClient } from './apiClient';
import type { TestDatabase } from './testDatabase';

type Writer = Pick<CartOperation, 'clientId' | 'baseVersion'>;

export function createAddOperation(
  productId: string,
  qty = 1,
  writer: Writer = {},
): CartOperation {
  return { id: randomUUID(), type: 'add', productId, qty, ...writer };
}

export function createSetOperation(
  productId: string,
  qty: number,
  writer: Writer = {},
): CartOperation {
  return { id: randomUUID(), type: 'set', productId, qty, ...writer };
}

export function createRemoveOperation(
  productId: string,
  writer: Writer = {},
): CartOperation {
  return { id: randomUUID(), type: 'remove', productId, ...writer };
}

/** The server passes PostgreSQL's JSON through unchecked, so this and the functions below validate it. */
export async function fetchCart(client: ApiClient): Promise<Cart> {
  return cartSchema.parse((await client.get('/cart')).body);
}

export async function sendCartOperations(
  client: ApiClient,
  ...operations: CartOperation[]
): Promise<CartOperationsResponse> {
  const { body } = await client.post('/cart/operations', { operations });
  return cartOperationsResponseSchema.parse(body);
}

/** Edits a cart as a POS terminal does. */
export async function applyStoreOperations(
  { queryAsBackoffice }: Pick<TestDatabase, 'queryAsBackoffice'>,
  ownerKey: string,
  ...operations: CartOperation[]
): Promise<CartOperationsResponse> {
  const [row] = await queryAsBackoffice(
    "SELECT apply_cart_operations($1, 'store', $2) AS response",
    [ownerKey, JSON.stringify(operations)],
  );
  return cartOperationsResponseSchema.parse(row?.response);
}

/** Returns quantities by product id. */
export function getQuantities(cart: {
  lines: { productId: string; qty: number }[];
}): Record<string, number> {
  return Object.fromEntries(cart.lines.map(line => [line.productId, line.qty]));
}

/** Returns `applied` or the rejection code of each operation. */
export function getOutcomes(response: CartOperationsResponse): string[] {
  return response.operationResults.map(result =>
    result.status === 'rejected' ? result.code : result.status,
  );
}
