import { request as createRequest } from 'node:http';
import { devNull } from 'node:os';

import multipart from '@fastify/multipart';
import Fastify, { type FastifyRequest } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { receiveFile } from './receiveFile';

test('rejects a request that was aborted before its body is read', async () => {
  const app = Fastify().register(multipart);
  onTestFinished(() => app.close());
  const abortedRequest = new Promise<FastifyRequest>(resolve =>
    app.post('/', request => {
      request.raw.once('close', () => resolve(request));
      upload.destroy();
    }),
  );
  const upload = createRequest(
    await app.listen({ host: '127.0.0.1', port: 0 }),
    {
      method: 'POST',
      headers: { 'content-type': 'multipart/form-data; boundary=b' },
    },
  ).on('error', () => {});
  upload.write('--b\r\n');

  await expect(receiveFile(await abortedRequest, devNull)).rejects.toThrow(
    'the request was aborted',
  );
});
