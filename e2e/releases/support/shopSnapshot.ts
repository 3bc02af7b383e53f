import assert from 'node:assert/strict';
import { hash } from 'node:crypto';

import { ApiClient } from '@avdar/dev/testing/apiClient';
import { downloadFile } from '@avdar/dev/testing/media';

import { PRODUCT_ID } from './sampleOrders';

const GUEST_PATHS = ['/cart', '/orders'];
const CUSTOMER_PATHS = [
  ...GUEST_PATHS,
  '/me',
  '/addresses',
  '/wishlist',
  '/points',
  '/warranties',
  '/posts',
  '/stores',
  '/delivery-zones',
  '/categories',
  '/products?q=Q65',
  `/products/${PRODUCT_ID}`,
  `/products/${PRODUCT_ID}/stock`,
  `/products/${PRODUCT_ID}/reviews`,
];

export type ShopperTokens = Record<'customer' | 'guest', string>;

export interface ShopSnapshot {
  /** Response bodies by path. */
  customer: Record<string, unknown>;
  guest: Record<string, unknown>;
  /** The SHA-256 of every file that a response names, by URL. */
  mediaHashes: Record<string, string>;
}

async function readPaths(
  client: ApiClient,
  paths: string[],
): Promise<Record<string, unknown>> {
  const bodies: Record<string, unknown> = {};
  for (const path of paths) {
    const { status, body } = await client.get<{ items?: unknown[] }>(path);
    assert.equal(status, 200, `GET ${path} returned ${JSON.stringify(body)}`);
    assert.notEqual(body.items?.length, 0, `GET ${path} returned no items`);
    bodies[path] = body;
  }
  return bodies;
}

/** Reads the records of `populateShop` through the API. */
export async function readShopSnapshot(
  baseUrl: string,
  tokens: ShopperTokens,
): Promise<ShopSnapshot> {
  const customer = await readPaths(
    new ApiClient(baseUrl, tokens.customer),
    CUSTOMER_PATHS,
  );
  const guest = await readPaths(
    new ApiClient(baseUrl, tokens.guest),
    GUEST_PATHS,
  );
  const mediaHashes: Record<string, string> = {};
  for (const url of new Set(JSON.stringify(customer).match(/\/media\/[^"]+/g)))
    mediaHashes[url] = hash('sha256', await downloadFile(baseUrl + url));
  return { customer, guest, mediaHashes };
}
