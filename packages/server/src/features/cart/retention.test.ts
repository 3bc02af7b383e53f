import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  createAddOperation,
  createRemoveOperation,
  getQuantities,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import { insertProduct, startTestServer } from '@avdar/dev/testing/index';

import { deleteExpiredCartData } from './queries';

const NO_ROWS = {
  carts: 0,
  cart_entries: 0,
  cart_operations: 0,
  cart_codes: 0,
};
let shop;

beforeAll(async () => {
  shop = await startTestServer();
  for (const id of ['tv', 'stand']) await insertProduct(shop.database, { id });
});
afterAll(() => shop.close());

async function fillCart(client) {
  const operations = [
    createAddOperation('tv'),
    createAddOperation('stand'),
    createRemoveOperation('stand'),
  ];
  await sendCartOperations(client, ...operations);
  await client.post('/cart/code');
  return operations;
}

async function countRows({ ownerKey }) {
  const columns = Object.keys(NO_ROWS).map(
    table => `(SELECT count(*) FROM ${table} WHERE owner_key = $1) AS ${table}`,
  );
  return (await shop.query(`SELECT ${columns}`, [ownerKey]))[0];
}

async function runCleanupAfter(dayCount) {
  const columns = {
    carts: 'updated_at',
    cart_entries: 'updated_at',
    cart_operations: 'created_at',
    cart_codes: 'expires_at',
  };
  for (const [table, column] of Object.entries(columns)) {
    await shop.query(
      `UPDATE ${table} SET ${column} = ${column} - make_interval(days => $1)`,
      [dayCount],
    );
  }
  await deleteExpiredCartData(shop.database);
}

test('a queue replayed after a year applies once; ids and removed lines expire later', async () => {
  const guest = await shop.createGuest();
  const operations = await fillCart(guest);
  await runCleanupAfter(365);
  expect(
    getQuantities((await sendCartOperations(guest, ...operations)).cart),
  ).toEqual({ tv: 1 });

  await runCleanupAfter(36);
  expect(await countRows(guest)).toEqual({
    ...NO_ROWS,
    carts: 1,
    cart_entries: 1,
  });
});

test("a guest's cart is deleted after its session ends; a signed-out user's is kept", async () => {
  const [guest, user] = await Promise.all([shop.createGuest(), shop.signIn()]);
  for (const client of [guest, user]) {
    await fillCart(client);
    await client.post('/auth/sign-out');
  }
  await runCleanupAfter(31);
  expect(await countRows(guest)).toEqual(NO_ROWS);
  expect(await countRows(user)).toMatchObject({ carts: 1, cart_entries: 2 });
});

test('deleting an account deletes its cart and the guest cart merged into it', async () => {
  const guest = await shop.createGuest();
  await fillCart(guest);
  const user = await shop.signIn(undefined, guest);
  await fillCart(user);
  await user.delete('/me');
  expect([await countRows(guest), await countRows(user)]).toEqual([
    NO_ROWS,
    NO_ROWS,
  ]);
});
