import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { createSmsGatewayClient } from './smsSender';

async function createClient(handleRequest) {
  const gateway = Fastify({ forceCloseConnections: true }).post(
    '/',
    handleRequest,
  );
  onTestFinished(() => gateway.close());
  return createSmsGatewayClient({
    url: await gateway.listen({ host: '127.0.0.1', port: 0 }),
    token: 'secret',
  });
}

test('posts the message with the bearer token', async () => {
  const requests = [];
  const client = await createClient(async request =>
    requests.push([request.headers.authorization, request.body]),
  );
  await client.send('+97699112233', 'Код');

  expect(requests).toEqual([
    ['Bearer secret', { phone: '+97699112233', text: 'Код' }],
  ]);
});

test.each([
  ['fails', (_request, reply) => reply.status(502).send(), 'status 502'],
  [
    'returns HTML',
    (_request, reply) => reply.type('text/html').send('<h1>Maintenance</h1>'),
    'text/html',
  ],
])(
  'rejects when the gateway %s',
  async (_description, handleRequest, expectedMessage) => {
    const client = await createClient(handleRequest);
    await expect(client.send('+97699112233', 'Код')).rejects.toThrow(
      expectedMessage,
    );
  },
);
