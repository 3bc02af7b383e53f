import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  insertProduct,
  openEventSocket,
  setStock,
  startTestServer,
} from '@avdar/dev/testing/index';
import { MAX_WATCHED_PRODUCTS, SOCKET_CLOSE_CODES } from '@avdar/domain';

import { MAX_MESSAGE_BYTES } from '.';
import { MAX_SOCKETS_PER_OWNER } from './SocketRegistry';

let server, replica;
beforeAll(async () => {
  server = await startTestServer();
  replica = await server.startReplica();
});
afterAll(() => server.close());

const openReplicaSocket = client =>
  openEventSocket(client.withBaseUrl(replica.baseUrl));
const notifyCartVersion = (client, version) =>
  server.query('SELECT notify_owner($1, $2)', [
    client.ownerKey,
    { type: 'cart_changed', version },
  ]);

test("delivers an event only to its owner's sockets", async () => {
  const [guest, customer] = [await server.createGuest(), await server.signIn()];
  const [guestSocket, customerSocket, anonymousSocket] = await Promise.all(
    [guest, customer, server.api].map(openReplicaSocket),
  );

  await notifyCartVersion(guest, 1);
  await notifyCartVersion(customer, 2);
  await notifyCartVersion(guest, 3);

  await expect
    .poll(() => guestSocket.events.map(event => event.version))
    .toEqual([1, 3]);
  await expect
    .poll(() => customerSocket.events)
    .toEqual([{ type: 'cart_changed', version: 2 }]);
  expect(anonymousSocket.events).toEqual([]);
});

test('reports stock changes of watched products only', async () => {
  const [watchedId, otherId] = [
    await insertProduct(server.database),
    await insertProduct(server.database),
  ];
  const { events, send } = await openReplicaSocket(server.api);
  send({ type: 'watch_products', productIds: [watchedId] });

  let qty = 0;
  await expect
    .poll(async () => {
      for (const id of [otherId, watchedId])
        await setStock(server.database, id, { warehouse: ++qty });
      return [...new Set(events.flatMap(event => event.productIds ?? []))];
    })
    .toEqual([watchedId]);
});

test('asks clients to refetch after the database listener reconnects', async () => {
  const guest = await server.createGuest();
  const { events } = await openReplicaSocket(guest);
  await server.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'avdar_listener'",
  );

  await expect.poll(() => events).toContainEqual({ type: 'resync' });
  await notifyCartVersion(guest, 7);
  await expect
    .poll(() => events)
    .toContainEqual({ type: 'cart_changed', version: 7 });
});

test('closes a socket whose token is revoked on another replica', async () => {
  const customer = await server.signIn();
  const { closeCode } = await openReplicaSocket(customer);
  await customer.post('/auth/sign-out');

  expect(await closeCode).toBe(SOCKET_CLOSE_CODES.unauthenticated);
  expect(await (await openReplicaSocket(customer)).closeCode).toBe(
    SOCKET_CLOSE_CODES.unauthenticated,
  );
});

test.each(['{', 'null', '{"type":"watch_products","productIds":[1]}'])(
  'closes a socket that sends %s',
  async message => {
    const { socket, closeCode } = await openEventSocket(server.api);
    socket.send(message);

    expect(await closeCode).toBe(SOCKET_CLOSE_CODES.invalidMessage);
  },
);

test('limits sockets per owner and messages per socket', async () => {
  const guest = await server.createGuest();
  const [firstSocket] = await Promise.all(
    Array.from({ length: MAX_SOCKETS_PER_OWNER }, () => openEventSocket(guest)),
  );
  expect(await (await openEventSocket(guest)).closeCode).toBe(
    SOCKET_CLOSE_CODES.limitExceeded,
  );

  for (let count = 0; count < 700; count++)
    firstSocket.send({ type: 'watch_products', productIds: [] });
  expect(await firstSocket.closeCode).toBe(SOCKET_CLOSE_CODES.limitExceeded);
});

test('closes a socket that exceeds the message size or the watched products', async () => {
  const closeCodes = [];
  for (const productIds of [
    ['a'.repeat(MAX_MESSAGE_BYTES)],
    Array(MAX_WATCHED_PRODUCTS + 1).fill('a'),
  ]) {
    const { send, closeCode } = await openEventSocket(server.api);
    send({ type: 'watch_products', productIds });
    closeCodes.push(await closeCode);
  }

  // 1009 is "message too big"; 1006 means that the connection ended before that frame arrived.
  expect(closeCodes).toEqual([
    expect.toBeOneOf([1006, 1009]),
    SOCKET_CLOSE_CODES.invalidMessage,
  ]);
});
