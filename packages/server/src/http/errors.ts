import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isConnectionError, parseRaisedError } from '@avdar/database';
import {
  ERROR_STATUSES,
  type ErrorCode,
  type ErrorResponse,
} from '@avdar/domain';

const MAX_REPORTED_ISSUES = 10;
// Deadlock, serialization failure and lock timeout: the transaction rolled back and can be repeated.
const RETRYABLE_SQLSTATES = ['40P01', '40001', '55P03'];

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

function convertValidationError({
  validation = [],
  validationContext,
}: FastifyError): ApiError {
  const issues = validation.slice(0, MAX_REPORTED_ISSUES).map(issue => ({
    path: `${validationContext}${issue.instancePath}`,
    message: issue.message,
  }));
  const message = issues
    .map(issue => `${issue.path}: ${issue.message}`)
    .join('; ');
  return new ApiError('INVALID_REQUEST', message, { issues });
}

function convertError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return convertValidationError(error);

  const raisedError = parseRaisedError(error);
  if (raisedError && raisedError.code in ERROR_STATUSES) {
    return new ApiError(
      raisedError.code as ErrorCode,
      raisedError.message,
      raisedError.details,
    );
  }
  if (error.statusCode === 404)
    return new ApiError('NOT_FOUND', 'resource not found');
  if (error.statusCode === 413)
    return new ApiError('PAYLOAD_TOO_LARGE', error.message);
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('INVALID_REQUEST', error.message);
  if (isConnectionError(error) || RETRYABLE_SQLSTATES.includes(error.code)) {
    return new ApiError(
      'SERVICE_UNAVAILABLE',
      'the database is unavailable; repeat the request',
    );
  }
  return new ApiError('INTERNAL_ERROR', 'internal server error');
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = convertError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500 && !(error instanceof ApiError))
    request.log.error({ err: error }, 'request failed');
  if (details.retryAfterSeconds)
    reply.header('retry-after', details.retryAfterSeconds);
  reply
    .status(status)
    .type('application/json; charset=utf-8')
    .send(
      JSON.stringify({
        error: { code, message, details },
      } satisfies ErrorResponse),
    );
}

export async function rejectUnknownRoute(
  request: FastifyRequest,
): Promise<never> {
  throw new ApiError(
    'NOT_FOUND',
    `no ${request.method} route matches this path`,
  );
}
