import type { AxiosRequestConfig } from 'axios';

import type { AccessRule, ErrorCode } from '@avdar/domain';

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

export interface ApiRequest extends HttpRequest {
  /** The server route's rule. `shopper` obtains a guest token if necessary. */
  access: AccessRule;
}
