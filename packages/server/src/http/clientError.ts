import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ConnectionError } from 'fastify';

import { ERROR_STATUSES } from '@avdar/domain';

import { serializeErrorResponse } from './errorHandler';
import { ApiError } from './errors';

/** Answers a request that Node.js refuses before Fastify receives it. */
export function sendClientError(error: ConnectionError, socket: Socket): void {
  const apiError =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new ApiError(
          'PAYLOAD_TOO_LARGE',
          `the URL and headers exceed ${maxHeaderSize} bytes`,
        )
      : new ApiError('INVALID_REQUEST', error.message);
  const status = ERROR_STATUSES[apiError.code];
  const body = serializeErrorResponse(apiError);
  if (socket.writable) {
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Connection: close',
        'Content-Type: application/json; charset=utf-8',
        `Content-Length: ${Buffer.byteLength(body)}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
