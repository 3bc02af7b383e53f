import type { AxiosRequestConfig } from 'axios';

import type { ErrorCode } from '@avdar/domain';

/** `CANCELLED`: the caller aborted, or the owner changed while the request was in flight. */
export type ClientErrorCode = 'NETWORK_ERROR' | 'TIMEOUT' | 'CANCELLED';

export interface ApiError {
  code: ErrorCode | ClientErrorCode;
  /** Null when no response arrived. */
  status: number | null;
  details: Record<string, unknown>;
}

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

export interface HttpRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'headers' | 'signal' | 'onUploadProgress'
> {
  /** Relative to `/api`. */
  url: string;
  params?: object;
  data?: unknown;
  timeoutMs?: number;
}

/**
 * The server route's access rule. `public` sends no token, `optional` the existing one,
 * `shopper` obtains a guest token if necessary, and `customer` requires sign-in.
 */
export type Access = 'public' | 'optional' | 'shopper' | 'customer';

export interface ApiRequest extends HttpRequest {
  access: Access;
}
