import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';

import {
  createAddOperation,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import { type EventSocket, openEventSocket } from '@avdar/dev/testing/index';
import {
  createRequestContext,
  type RequestContext,
} from '@avdar/dev/testing/requestContext';
import { startServerWithRouteTable } from '@avdar/dev/testing/routeTable';
import {
  sendRouteRequest,
  VALID_REQUESTS,
} from '@avdar/dev/testing/validRequests';
import { PAGE_PATHS } from '@avdar/domain';
import type { SessionStore } from '@avdar/server/features/auth/sessions';
import { registerAccessControl } from '@avdar/server/http/access';

import { type Attempt, ISOLATION_CASES } from './support/isolationCases';
import { createOwners, listOwnedRows } from './support/owners';

const shop = await startServerWithRouteTable();
afterAll(() => shop.close());
const otherCustomer = await createRequestContext(shop);
const otherGuest = { ...otherCustomer, client: await shop.createGuest() };
await sendCartOperations(
  otherGuest.client,
  createAddOperation(otherGuest.productId),
);
const owners = await createOwners(shop);
const { httpRoutes } = shop;

const OWNER_KEY_ATTEMPTS = [owners.guest, owners.customer].map(
  ({ client: { ownerKey } }): Attempt => {
    const fields = { ownerKey, userId: ownerKey, authorId: ownerKey };
    return { query: fields, body: fields, status: 200 };
  },
);

function listPrivateValues(content: unknown) {
  return owners.privateValues.filter(value =>
    JSON.stringify(content).includes(value),
  );
}

async function sendAttempt(
  routeName: string,
  context: RequestContext,
  attempt: Attempt,
) {
  const { client, params, query, body } =
    await VALID_REQUESTS[routeName]!(context);
  return sendRouteRequest(context.client, routeName, {
    client,
    params: { ...params, ...attempt.params },
    query: { ...query, ...attempt.query },
    body:
      !body || body instanceof FormData ? body : { ...body, ...attempt.body },
  });
}

test('every API route has an isolation case that states its access rule', () => {
  expect(
    shop.apiRoutes.map(({ name, access }) => `${name}: ${access}`).sort(),
  ).toEqual(
    Object.entries(ISOLATION_CASES)
      .map(([name, { access }]) => `${name}: ${access}`)
      .sort(),
  );
});

test('only pages, files and the OpenAPI document have no access rule', () => {
  const paths = [
    ...Object.values(PAGE_PATHS),
    '/*',
    '/api/openapi.json',
    '/media/products/*',
    '/media/posts/:mediaId/:fileName',
  ];

  expect(shop.otherRouteNames.sort()).toEqual(
    paths.map(path => `GET ${path}`).sort(),
  );
});

test('an API route without an access rule cannot be registered', () => {
  const api = Fastify();
  registerAccessControl(api, {} as SessionStore);

  expect(() => api.get('/new', () => ({}))).toThrow(
    'GET /new has no config.access',
  );
});

test.each(httpRoutes)(
  "$name neither reads nor changes another shopper's data",
  async ({ name, access }) => {
    const ownedRows = await listOwnedRows(shop, owners);
    const attempts = [
      ...OWNER_KEY_ATTEMPTS,
      ...(ISOLATION_CASES[name]!.listAttempts?.(owners) ?? []),
    ];

    for (const context of access === 'customer'
      ? [otherCustomer]
      : [otherCustomer, otherGuest]) {
      for (const attempt of attempts) {
        const { status, body } = await sendAttempt(name, context, attempt);

        expect(status, JSON.stringify({ attempt, body })).toBe(attempt.status);
        if (attempt.response) expect(body).toMatchObject(attempt.response);
        expect(listPrivateValues(attempt)).toEqual(
          expect.arrayContaining(listPrivateValues(body)),
        );
      }
    }
    expect(await listOwnedRows(shop, owners)).toEqual(ownedRows);
  },
);

test.each(
  httpRoutes.filter(({ access }) => ['shopper', 'customer'].includes(access)),
)('$name refuses anyone but a $access', async ({ name, access }) => {
  const request = {
    ...(await VALID_REQUESTS[name]!(otherCustomer)),
    client: undefined,
  };

  expect((await sendRouteRequest(shop.api, name, request)).status).toBe(401);
  if (access === 'customer')
    expect(
      (await sendRouteRequest(otherGuest.client, name, request)).status,
    ).toBe(403);
});

test.each([
  '/me',
  '/cart',
  '/orders',
  '/addresses',
  '/points',
  '/warranties',
  '/wishlist',
  '/posts?limit=100',
])("the private values would reveal a leak of the owner's %s", async path => {
  expect(
    listPrivateValues((await owners.customer.client.get(path)).body),
  ).not.toEqual([]);
});

test('pages and media URLs serve no private data', async () => {
  const paths = [
    `/posts/${owners.unfinishedPostId}`,
    `/orders/${owners.customer.order.id}`,
    owners.uploadUrl.replace('image.jpg', 'original'),
  ];
  const responses = await Promise.all(
    paths.map(path => fetch(shop.baseUrl + path)),
  );

  expect(responses.map(response => response.status)).toEqual([404, 200, 404]);
  expect(
    listPrivateValues(
      await Promise.all(responses.map(response => response.text())),
    ),
  ).toEqual([]);
});

test("GET /events sends an owner's events to no other socket", async () => {
  const ownedRows = await listOwnedRows(shop, owners);
  const clients = [
    owners.guest.client,
    owners.customer.client,
    await shop.createGuest(),
    await shop.signIn(),
    shop.api,
  ];
  const sockets = await Promise.all(clients.map(openEventSocket));
  const listEvents = ({ events }: EventSocket) =>
    events
      .filter(event => event.type !== 'heartbeat')
      .map(event => ('orderId' in event ? event.orderId : event.type));

  for (const { client, order } of [owners.guest, owners.customer]) {
    await sendCartOperations(client, createAddOperation(otherGuest.productId));
    await shop.queryAsBackoffice(
      "UPDATE orders SET status = 'expired' WHERE id = $1",
      [order.id],
    );
  }
  // Notifications keep their order, so a socket that has this resync has every earlier event.
  await shop.query("NOTIFY owner_events, 'null'");

  await expect
    .poll(() => sockets.map(listEvents))
    .toEqual([
      ['cart_changed', owners.guest.order.id, 'resync'],
      ['cart_changed', owners.customer.order.id, 'resync'],
      ['resync'],
      ['resync'],
      ['resync'],
    ]);
  expect(await listOwnedRows(shop, owners)).not.toEqual(ownedRows);
});
