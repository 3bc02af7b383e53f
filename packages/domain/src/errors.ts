import * as z from 'zod';

import { ACCOUNT_ERROR_STATUSES } from './account/errors';
import { AUTH_ERROR_STATUSES } from './auth/errors';
import { FEED_ERROR_STATUSES } from './feed/errors';
import { ORDER_ERROR_STATUSES } from './orders/errors';

const COMMON_ERROR_STATUSES = {
  INVALID_REQUEST: 400,
  UNAUTHENTICATED: 401,
  SIGN_IN_REQUIRED: 403,
  NOT_FOUND: 404,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
} as const;

/** The HTTP status of every error code that the API returns. */
export const ERROR_STATUSES = {
  ...COMMON_ERROR_STATUSES,
  ...ACCOUNT_ERROR_STATUSES,
  ...AUTH_ERROR_STATUSES,
  ...FEED_ERROR_STATUSES,
  ...ORDER_ERROR_STATUSES,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
    details: z.record(z.string(), z.unknown()),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
