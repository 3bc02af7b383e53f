import Fastify from 'fastify';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';

import { type FakeQpay, startFakeQpay } from '@avdar/dev/fakes/qpay/index';
import {
  createTestDatabase,
  type TestDatabase,
} from '@avdar/dev/testing/index';

import { createQpayClient } from './qpayClient';

let testDatabase: TestDatabase;
let qpay: FakeQpay;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
beforeEach(async () => {
  qpay = await startFakeQpay();
  await testDatabase.query('DELETE FROM gateway_tokens');
});
afterEach(() => qpay.close());
afterAll(() => testDatabase.drop());

const createClient = (credentials = {}, timeoutMs?: number) =>
  createQpayClient(
    { ...qpay.credentials, ...credentials },
    testDatabase.database,
    timeoutMs,
  );

const createInvoice = (client = createClient(), reference = '1A1') =>
  client.createInvoice({
    reference,
    description: 'Avdar 1',
    amount: 1000,
    callbackUrl: `${qpay.credentials.baseUrl}/callback`,
  });

describe('token', () => {
  it.each([
    ['at the start', 'DELETE FROM gateway_tokens'],
    ['shortly before it expires', 'UPDATE gateway_tokens SET renew_at = now()'],
    [
      'after QPay revokes it',
      "UPDATE gateway_tokens SET access_token = 'revoked'",
    ],
    [
      'after a replica crashed while logging in',
      "UPDATE gateway_tokens SET renew_at = now(), leased_until = now() + interval '0.2 s'",
    ],
  ])('is requested by one replica %s', async (_name, statement) => {
    await createInvoice();
    await testDatabase.query(statement);
    const replicas = [createClient(), createClient(), createClient()];
    await Promise.all(
      [...replicas, ...replicas].map(client => createInvoice(client)),
    );
    expect(qpay.countRequests('logIn')).toBe(2);
  });

  it('reads expires_in as a timestamp', async () => {
    await createInvoice();
    const [token] = await testDatabase.query(
      'SELECT extract(epoch FROM renew_at - now()) / 60 AS minutes FROM gateway_tokens',
    );
    expect(token!.minutes).toBeCloseTo(24 * 60 - 5, 0);
  });
});

it('cancels idempotently, and reports a paid invoice with its payment', async () => {
  const client = createClient();
  const [unpaid, paid] = [
    await createInvoice(client),
    await createInvoice(client, '1A2'),
  ];
  const paymentId = await qpay.payInvoice(paid.id, { callbackCount: 0 });

  expect(await client.listPayments(unpaid.id)).toEqual([]);
  for (const id of [unpaid.id, unpaid.id, 'unknown'])
    expect(await client.cancelInvoice(id)).toBe('cancelled');
  expect(await client.cancelInvoice(paid.id)).toBe('already_paid');
  expect(await client.listPayments(paid.id)).toEqual([
    { id: paymentId, amount: 1000 },
  ]);
  expect(await client.findInvoiceByPayment(paymentId)).toEqual({
    id: paid.id,
    reference: '1A2',
  });
  expect(await client.findInvoiceByPayment('1')).toBeNull();
});

it.each([
  ['fail', 'SYSTEM_BUSY', undefined],
  ['html', 'NON_JSON_BODY', undefined],
  ['hang', /abort/, 200],
] as const)('rejects on fault %s', async (request, message, timeoutMs) => {
  const { id } = await createInvoice();
  const client = createClient({}, timeoutMs);
  qpay.setFaults({ request });
  await expect(createInvoice(client)).rejects.toThrow(message);
  await expect(client.cancelInvoice(id)).rejects.toThrow(message);
  await expect(client.listPayments(id)).rejects.toThrow(message);
});

it('names wrong credentials and invalid fields', async () => {
  await expect(
    createInvoice(createClient({ password: 'wrong' })),
  ).rejects.toThrow('AUTHENTICATION_FAILED');
  await expect(createInvoice(createClient(), '1'.repeat(46))).rejects.toThrow(
    'sender_invoice_no',
  );
});

it('accepts the response variants of QPay, and counts only completed payments in tugriks', async () => {
  const row = {
    payment_id: 7,
    payment_status: 'PAID',
    payment_amount: 1000,
    payment_currency: 'MNT',
  };
  const server = Fastify({ forceCloseConnections: true })
    .post('/auth/token', async () => ({
      access_token: 'token',
      expires_in: 600,
    }))
    .post('/invoice', async () => ({
      invoice_id: 'id',
      qr_text: '0002',
      urls: [
        { name: 'Monpay', logo: null, link: 'Monpay://q?qPay_QRcode=0002' },
        { link: 'javascript://%0aalert(1)' },
      ],
    }))
    .post('/payment/check', async () => ({
      rows: [
        row,
        { ...row, payment_status: 'FAILED' },
        { ...row, payment_status: 'NEW' },
        { ...row, payment_currency: 'USD' },
      ],
    }));
  onTestFinished(() => server.close());
  const client = createClient({
    baseUrl: `${await server.listen({ host: '127.0.0.1', port: 0 })}/`,
  });

  expect((await createInvoice(client)).bankLinks).toEqual([
    {
      name: 'Monpay',
      description: '',
      logo: '',
      link: 'Monpay://q?qPay_QRcode=0002',
    },
  ]);
  expect(await client.listPayments('id')).toEqual([{ id: '7', amount: 1000 }]);
  expect(
    await testDatabase.query(
      "SELECT FROM gateway_tokens WHERE renew_at - now() BETWEEN '4 min' AND '6 min'",
    ),
  ).toHaveLength(1);
});
