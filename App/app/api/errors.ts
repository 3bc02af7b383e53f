import type { ApiError } from './types';

export function createApiError(
  code: ApiError['code'],
  status: number | null = null,
): ApiError {
  return { code, status, details: {} };
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'details' in error
  );
}

export function getErrorCode(error: unknown): ApiError['code'] | undefined {
  return isApiError(error) ? error.code : undefined;
}
