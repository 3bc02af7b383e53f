import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '@avdar/dev/testing/index';

import { createLogger } from './infrastructure/logger';

const logLines = [];
const logger = createLogger('info', { write: line => logLines.push(line) });
let server;
beforeAll(async () => {
  server = await startTestServer({
    dependencies: { logger },
    environment: {
      APPLE_TEAM_ID: 'TEAM123',
      ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
    },
  });
});
afterAll(() => server.close());

async function postText(path, body) {
  const response = await fetch(`${server.baseUrl}/api${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  return [response.status, (await response.json()).error?.code];
}

test.each([
  ['malformed JSON', '{"phone":', 400, 'INVALID_REQUEST'],
  ['a missing body', '', 400, 'INVALID_REQUEST'],
  [
    'deep nesting',
    '['.repeat(50_000) + ']'.repeat(50_000),
    400,
    'INVALID_REQUEST',
  ],
  [
    'an oversized body',
    JSON.stringify({ phone: '9'.repeat(270_000) }),
    413,
    'PAYLOAD_TOO_LARGE',
  ],
])('refuses %s', async (_description, body, status, code) => {
  expect(await postText('/auth/request-code', body)).toEqual([status, code]);
});

test('accepts a JSON content type on a route without a body', async () => {
  expect(await postText('/auth/guest', '')).toEqual([200, undefined]);
});

test('names the invalid field', async () => {
  const { body } = await server.api.post('/auth/request-code', {
    phone: '123',
  });
  expect(body.error.details.issues).toEqual([
    { path: 'body/phone', message: expect.stringContaining('8 digits') },
  ]);
});

test('logs each request id, and no token, code or full phone number', async () => {
  const customer = await server.signIn('99887766');
  const { headers } = await customer.get('/me?phone=99887766');
  logger.error({
    err: Object.assign(new Error('duplicate +97699887766'), {
      detail: '99887766',
    }),
  });
  await expect
    .poll(() => logLines.join(''))
    .toContain(headers.get('x-request-id'));

  const log = logLines.join('');
  expect(log).not.toContain(customer.token);
  expect(log).not.toContain('99887766');
  expect(log).not.toMatch(
    new RegExp(`\\b${server.sms.getLatestCode('99887766')}\\b`),
  );
});

test.each([
  ['ignores X-Forwarded-For by default', '', [200, 200, 429]],
  ['reads X-Forwarded-For from a trusted proxy', '127.0.0.1', [200, 200, 200]],
])(
  'the rate limit %s',
  async (_description, trustedProxies, expectedStatuses) => {
    const replica = await server.startReplica({
      RATE_LIMIT_PER_MINUTE: '2',
      TRUSTED_PROXIES: trustedProxies,
    });
    const statuses = [];
    for (const address of ['203.0.113.1', '203.0.113.2', '203.0.113.3']) {
      const response = await fetch(`${replica.baseUrl}/api/auth/guest`, {
        method: 'POST',
        headers: { 'x-forwarded-for': address },
      });
      statuses.push(response.status);
    }
    expect(statuses).toEqual(expectedStatuses);
  },
);

test.each([
  ['/', 200],
  ['/orders/1', 200],
  ['/products/unknown', 404],
  ['/unknown', 404],
])('serves the website at %s with status %i', async (path, status) => {
  const response = await fetch(server.baseUrl + path);
  expect([response.status, response.headers.get('content-type')]).toEqual([
    status,
    'text/html; charset=utf-8',
  ]);
});

test('serves the link verification files of both platforms', async () => {
  const fetchFile = async name =>
    (await fetch(`${server.baseUrl}/.well-known/${name}`)).json();

  expect(
    (await fetchFile('apple-app-site-association')).applinks.details[0].appIDs,
  ).toEqual(['TEAM123.mn.avdar.app']);
  expect(
    (await fetchFile('assetlinks.json'))[0].target.sha256_cert_fingerprints,
  ).toEqual(['AA:BB', 'CC:DD']);
});
