import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isConnectionError, parseRaisedError } from '@avdar/database';
import {
  ERROR_STATUSES,
  type ErrorCode,
  type ErrorResponse,
} from '@avdar/domain';

import { ApiError } from './errors';
import { sendSerializedJson } from './serializedJson';

const MAX_REPORTED_ISSUES = 10;
// Deadlock, serialization failure and lock timeout: the transaction rolled back and can be repeated.
const RETRYABLE_SQLSTATES = ['40P01', '40001', '55P03'];
const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503';
// Failed precondition and unsatisfiable range: caches and video players act on these statuses.
const PRESERVED_STATUSES = [412, 416];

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
  // Such as the uploader's account, deleted during an upload.
  if (error.code === FOREIGN_KEY_VIOLATION_SQLSTATE) {
    return new ApiError(
      'NOT_FOUND',
      'a record that the request refers to has been deleted',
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

export function serializeErrorResponse({
  code,
  message,
  details,
}: ApiError): string {
  return JSON.stringify({
    error: { code, message, details },
  } satisfies ErrorResponse);
}

export function sendError(
  error: FastifyError & { headers?: Record<string, string> },
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertError(error);
  const { code, details } = apiError;
  const preservedStatus = PRESERVED_STATUSES.find(
    status => status === error.statusCode,
  );
  const status = preservedStatus ?? ERROR_STATUSES[code];
  if (preservedStatus) reply.headers(error.headers ?? {});
  if (status >= 500 && !(error instanceof ApiError))
    request.log.error({ err: error }, 'request failed');
  if (details.retryAfterSeconds)
    reply.header('retry-after', details.retryAfterSeconds);
  sendSerializedJson(reply.status(status), serializeErrorResponse(apiError));
}

export async function rejectUnknownRoute(
  request: FastifyRequest,
): Promise<never> {
  throw new ApiError(
    'NOT_FOUND',
    `no ${request.method} route matches this path`,
  );
}
