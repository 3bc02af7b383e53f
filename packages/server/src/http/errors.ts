import type { ErrorCode } from '@avdar/domain';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function createProductNotFoundError(productId: string): ApiError {
  return new ApiError('NOT_FOUND', `product ${productId} does not exist`);
}

export function createAccountDeletedError(): ApiError {
  return new ApiError('UNAUTHENTICATED', 'the account was deleted');
}

export function createRateLimitError(
  limitName: string,
  remainingMs: number,
): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(remainingMs / 1000));
  return new ApiError(
    'RATE_LIMITED',
    `limit ${limitName} exceeded; retry in ${retryAfterSeconds} s`,
    { retryAfterSeconds },
  );
}
