import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import {
  ApiClient,
  generatePhone,
  startTestServer,
} from '@avdar/dev/testing/index';

import { deleteExpiredCredentials } from './cleanup';

let server, replicaApi;
beforeAll(async () => {
  server = await startTestServer();
  replicaApi = new ApiClient((await server.startReplica()).baseUrl);
});
afterAll(() => server.close());

async function requestCode(phone = generatePhone()) {
  await server.api.post('/auth/request-code', { phone });
  const code = server.sms.getLatestCode(phone);
  return { phone, code, wrongCode: code === '000000' ? '000001' : '000000' };
}
const verifyCode = (phone, code, client = server.api) =>
  client.post('/auth/verify', { phone, code });
const describeRefusal = ({ status, body }) => `${status} ${body.error?.code}`;

test('signs in to one account however the number is typed', async () => {
  const firstClient = await server.signIn('8811-2233');
  const secondClient = await server.signIn('+976 8811 2233');

  expect(secondClient.ownerKey).toBe(firstClient.ownerKey);
  expect((await secondClient.get('/me')).body).toMatchObject({
    phone: '+97688112233',
    pointsBalance: 0,
  });
});

test('sends the code in one SMS, and stores neither code nor token', async () => {
  const { phone, code } = await requestCode();
  const [storedCode] = await server.query(
    'SELECT * FROM sign_in_codes WHERE phone = $1',
    [phone],
  );
  const { token } = (await verifyCode(phone, code)).body;

  expect(server.sms.listMessages(phone)[0].text.length).toBeLessThanOrEqual(70);
  expect(Object.values(storedCode)).not.toContain(code);
  expect(
    JSON.stringify(await server.query('SELECT * FROM sessions')),
  ).not.toContain(token);
});

test('allows five attempts among parallel guesses on two replicas', async () => {
  const { phone, code, wrongCode } = await requestCode();
  const responses = await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      verifyCode(phone, wrongCode, index % 2 ? server.api : replicaApi),
    ),
  );

  expect(responses.map(describeRefusal).sort()).toEqual([
    ...Array(5).fill('401 CODE_INCORRECT'),
    ...Array(25).fill('429 CODE_EXHAUSTED'),
  ]);
  expect(describeRefusal(await verifyCode(phone, code))).toBe(
    '429 CODE_EXHAUSTED',
  );
  expect(
    (await verifyCode(phone, (await requestCode(phone)).code)).status,
  ).toBe(200);
});

test('refuses a code after five minutes', async () => {
  const { phone, code } = await requestCode();
  await server.query(
    "UPDATE sign_in_codes SET expires_at = expires_at - interval '5 minutes' WHERE phone = $1",
    [phone],
  );

  expect(describeRefusal(await verifyCode(phone, code))).toBe(
    '401 CODE_EXPIRED',
  );
});

test('accepts a used code again only from the guest that used it', async () => {
  const { phone, code } = await requestCode();
  const guest = await server.createGuest();

  expect((await verifyCode(phone, code, guest)).status).toBe(200);
  expect((await verifyCode(phone, code, guest)).status).toBe(200);
  expect(describeRefusal(await verifyCode(phone, code))).toBe(
    '401 CODE_EXPIRED',
  );
  expect(
    describeRefusal(await verifyCode(phone, code, await server.createGuest())),
  ).toBe('401 CODE_EXPIRED');
});

test('limits code requests per phone number across replicas', async () => {
  const phone = generatePhone();
  for (let count = 0; count < 5; count++) await requestCode(phone);
  const response = await replicaApi.post('/auth/request-code', { phone });

  expect(describeRefusal(response)).toBe('429 RATE_LIMITED');
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(server.sms.listMessages(phone)).toHaveLength(5);
});

test('limits code requests per client, to no fewer than 30 an hour', async () => {
  const limitedApi = new ApiClient(
    (await server.startReplica({ RATE_LIMIT_PER_MINUTE: '100' })).baseUrl,
  );
  await server.query('DELETE FROM rate_limits');
  const statuses = [];
  while (statuses.length < 31) {
    statuses.push(
      (await limitedApi.post('/auth/request-code', { phone: generatePhone() }))
        .status,
    );
  }

  expect(statuses).toEqual([...Array(30).fill(200), 429]);
});

test('keeps the previous code and the request limit through an SMS outage', async () => {
  const { phone, code } = await requestCode();
  server.sms.isUnavailable = true;
  for (let count = 0; count < 7; count++) {
    expect(
      describeRefusal(await server.api.post('/auth/request-code', { phone })),
    ).toBe('503 SMS_UNAVAILABLE');
  }
  server.sms.isUnavailable = false;

  expect((await verifyCode(phone, code)).status).toBe(200);
});

test('refuses a request that a slow gateway delays, and counts its message once accepted', async () => {
  const phone = generatePhone();
  const acceptors = [];
  const sendSpy = vi
    .spyOn(server.sms, 'send')
    .mockImplementation(() => new Promise(accept => acceptors.push(accept)));
  const sendRequest = () => server.api.post('/auth/request-code', { phone });
  const responses = await Promise.all(Array.from({ length: 5 }, sendRequest));
  sendSpy.mockRestore();
  expect(responses.map(describeRefusal)).toEqual(
    Array(5).fill('503 SMS_UNAVAILABLE'),
  );

  acceptors.forEach(accept => accept());
  await expect
    .poll(() =>
      server.query('SELECT points FROM rate_limits WHERE key = $1', [
        `codes_per_phone:${phone}`,
      ]),
    )
    .toEqual([{ points: 5 }]);
  expect(describeRefusal(await sendRequest())).toBe('429 RATE_LIMITED');
});

test('sign-out revokes the token and its guest token on every replica', async () => {
  const guest = await server.createGuest();
  const customer = await server.signIn(generatePhone(), guest);
  const replicaCustomer = customer.withBaseUrl(replicaApi.baseUrl);
  expect((await replicaCustomer.get('/me')).status).toBe(200);
  expect(describeRefusal(await guest.get('/me'))).toBe('403 SIGN_IN_REQUIRED');

  await customer.post('/auth/sign-out');

  expect((await customer.get('/me')).status).toBe(401);
  expect((await guest.get('/me')).status).toBe(401);
  await expect
    .poll(async () => (await replicaCustomer.get('/me')).status)
    .toBe(401);
});

test('renews a session in use, and deletes an expired one', async () => {
  const [activeClient, expiredClient] = [
    await server.signIn(),
    await server.signIn(),
  ];
  const setLifetime = (client, interval) =>
    server.query(
      'UPDATE sessions SET expires_at = now() + $2 WHERE owner_key = $1',
      [client.ownerKey, interval],
    );
  await setLifetime(activeClient, '1 day');
  await setLifetime(expiredClient, '-1 second');

  expect((await activeClient.get('/me')).status).toBe(200);
  expect((await expiredClient.get('/me')).status).toBe(401);
  await deleteExpiredCredentials(server.database);
  expect(
    await server.query(
      "SELECT expires_at > now() + '364 days' AS is_renewed FROM sessions WHERE owner_key IN ($1, $2)",
      [activeClient.ownerKey, expiredClient.ownerKey],
    ),
  ).toEqual([{ is_renewed: true }]);
});

test('PATCH /me changes only the display name and language', async () => {
  const customer = await server.signIn();
  const { body } = await customer.patch('/me', {
    displayName: ' Болд ',
    language: 'en',
    pointsBalance: 5,
  });

  expect(body).toMatchObject({
    displayName: 'Болд',
    language: 'en',
    pointsBalance: 0,
  });
});
