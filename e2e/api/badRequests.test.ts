import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import path from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { createPhoto, uploadMedia } from '@avdar/dev/testing/media';
import { createRequestContext } from '@avdar/dev/testing/requestContext';
import { startServerWithRouteTable } from '@avdar/dev/testing/routeTable';
import {
  sendRouteRequest,
  VALID_REQUESTS,
} from '@avdar/dev/testing/validRequests';
import { type Page, PAGE_PATHS } from '@avdar/domain';

import { BAD_URL_VALUES } from './support/badValues';
import {
  applyMutation,
  listCursorMutations,
  listMutations,
  listRequestFields,
  MULTIPART_MUTATIONS,
  type Mutation,
} from './support/mutations';
import {
  describeViolation,
  type RawRequest,
  sendRawRequest,
} from './support/rawRequest';

const shop = await startServerWithRouteTable();
afterAll(() => shop.close());
const context = await createRequestContext(shop);
const { httpRoutes } = shop;
const pagedRoutes = httpRoutes.filter(route =>
  listRequestFields(route.querystring).some(
    field => field.path[0] === 'cursor',
  ),
);

const photo = await createPhoto();
await writeFile(path.join(shop.mediaDirectory, 'products/photo.jpg'), photo);
const mediaUrls = [
  '/media/products/photo.jpg',
  (await uploadMedia(context.client, photo)).body.url,
];

async function listViolations(routeName: string, mutations: Mutation[]) {
  const buildRequest = () => VALID_REQUESTS[routeName]!(context);
  const violations = [];
  let request = await buildRequest();
  for (const mutation of mutations) {
    const { token } = request.client ?? context.client;
    const response = await sendRawRequest(
      shop.baseUrl,
      applyMutation(routeName, request, token, mutation),
    );
    const violation = describeViolation(response);
    if (violation)
      violations.push(
        `${JSON.stringify(mutation).slice(0, 200)}: ${violation}`,
      );

    // A rate limit, a used idempotency key or a deleted row would keep later mutations from the handler's logic.
    if (response.status === 429) await shop.query('DELETE FROM rate_limits');
    if ([200, 429].includes(response.status) && !routeName.startsWith('GET'))
      request = await buildRequest();
  }
  return violations;
}

test('VALID_REQUESTS has one request per HTTP route', () => {
  expect(Object.keys(VALID_REQUESTS).sort()).toEqual(
    httpRoutes.map(route => route.name).sort(),
  );
});

test.each(httpRoutes)(
  '$name accepts its valid request, and answers each mutation without a 5xx',
  async route => {
    const { status, body } = await sendRouteRequest(
      context.client,
      route.name,
      await VALID_REQUESTS[route.name]!(context),
    );

    expect(status, JSON.stringify(body)).toBe(200);
    expect(route.response?.[200].safeParse(body).error).toBeUndefined();
    expect(await listViolations(route.name, listMutations(route))).toEqual([]);
    expect({}).not.toHaveProperty('isPolluted');
  },
);

test.each(pagedRoutes)(
  '$name answers well-formed cursors with bad values without a 5xx',
  async ({ name }) => {
    const request = await VALID_REQUESTS[name]!(context);
    const { body } = await sendRouteRequest(context.client, name, {
      ...request,
      query: { ...request.query, limit: '1' },
    });

    expect(
      await listViolations(
        name,
        listCursorMutations((body as Page<unknown>).nextCursor!),
      ),
    ).toEqual([]);
  },
);

test('POST /media answers broken multipart bodies without a 5xx', async () => {
  expect(await listViolations('POST /media', MULTIPART_MUTATIONS)).toEqual([]);
});

test('page and media URLs with bad parameters give a page or an error response', async () => {
  const patterns = [
    ...Object.values(PAGE_PATHS).filter(pattern => pattern.includes(':')),
    ...[
      '/:path',
      '/search?q=:text',
      '/api/:path',
      '/media/products/:name',
      '/media/posts/:id/image.jpg',
    ],
    mediaUrls[1]!.replace('image.jpg', ':name'),
  ];
  for (const pattern of patterns) {
    for (const value of BAD_URL_VALUES) {
      const url = pattern.replace(/:\w+/, () => value);
      const response = await sendRawRequest(shop.baseUrl, { path: url });
      const isNotFoundPage =
        response.status === 404 &&
        !/^\/(api|media)\//.test(url) &&
        response.body.startsWith('<!doctype');
      expect
        .soft(
          isNotFoundPage ? null : describeViolation(response),
          url.slice(0, 100),
        )
        .toBeNull();
    }
  }
});

test.each<[Record<string, string>, number[]]>([
  [{ range: 'bytes=999999-' }, [416]],
  [{ range: `bytes=${'9'.repeat(400)}-` }, [200, 416]],
  [{ range: 'bytes=5-1' }, [200, 416]],
  [{ range: 'bytes=-0' }, [200, 416]],
  [{ range: 'bytes=a-b' }, [200, 416]],
  [{ range: 'items=0-1' }, [200]],
  [{ range: `bytes=${'0-0,2-2,'.repeat(1000)}4-4` }, [200]],
  [{ range: 'bytes=0-1', 'if-range': 'invalid' }, [200]],
  [{ 'if-match': '"other"' }, [412]],
  [{ 'if-modified-since': 'invalid' }, [200]],
])(
  'media URLs answer bad Range or precondition header %#',
  async (headers, statuses) => {
    for (const url of mediaUrls) {
      const response = await sendRawRequest(shop.baseUrl, {
        path: url,
        headers,
      });

      expect(response.status, url).toBeOneOf(statuses);
      expect(describeViolation(response), url).toBeNull();
      expect('content-range' in response.headers).toBe(response.status === 416);
    }
  },
);

test.each<[string, RawRequest, number]>([
  ['an oversized URL', { path: `/api/products?q=${'a'.repeat(20_000)}` }, 413],
  [
    'an invalid Content-Length',
    { path: '/api/health', headers: { 'content-length': '-1' } },
    400,
  ],
  ['an unsupported method', { method: 'PROPFIND', path: '/api/cart' }, 404],
  ['a WebSocket request without an upgrade', { path: '/api/events' }, 400],
])('%s is refused in the error format', async (_name, request, status) => {
  const response = await sendRawRequest(shop.baseUrl, request);

  expect(response.status).toBe(status);
  expect(describeViolation(response)).toBeNull();
});

test.each(['/', '/api/cart', '/api/unknown', mediaUrls[0]])(
  'an upgrade request to %s has its connection closed',
  async url => {
    const socket = connect(Number(new URL(shop.baseUrl).port), '127.0.0.1');
    socket.write(
      `GET ${url} HTTP/1.1\r\nHost: localhost\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n`,
    );
    await once(socket.resume(), 'data');

    await expect.poll(() => socket.closed).toBe(true);
  },
);

test('a write that races with the deletion of its account is refused without a 5xx', async () => {
  const client = await shop.signIn();
  const { response } = await shop.database
    .transaction()
    .execute(async transaction => {
      await transaction
        .deleteFrom('users')
        .where('id', '=', client.ownerKey)
        .execute();
      const response = client.put(`/posts/${context.postId}/like`);
      await expect
        .poll(() =>
          shop.query(
            "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%post_likes%'",
          ),
        )
        .toHaveLength(1);
      return { response };
    });

  expect((await response).status).toBe(404);
});
