import axios, { type AxiosResponse } from 'axios';

import type { ErrorResponse } from '@avdar/domain';

import {
  reachabilityChanged,
  reachabilityCheckRequested,
  selectIsOnline,
} from '@app/features/connectivity/slice';
import type { AppThunk } from '@app/redux';

import { createApiError } from './errors';
import type { ApiResult, ClientErrorCode, HttpRequest } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

function parseResponse<Data>({
  status,
  data,
}: AxiosResponse<unknown>): ApiResult<Data> {
  const isJson = typeof data === 'object';
  if (status === 204) return { data: null as Data };
  if (status < 300 && isJson) return { data: data as Data };

  const error = (data as Partial<ErrorResponse> | null)?.error;
  if (error?.code) {
    return {
      error: { code: error.code, status, details: error.details ?? {} },
    };
  }
  // Our server did not write this response: it comes from a proxy or a captive portal.
  if (status === 413)
    return { error: createApiError('PAYLOAD_TOO_LARGE', status) };
  return status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED
    ? { error: createApiError('SERVICE_UNAVAILABLE', status) }
    : { error: createApiError('NETWORK_ERROR') };
}

function getFailureCode(failure: unknown): ClientErrorCode {
  if (axios.isCancel(failure)) return 'CANCELLED';
  return axios.isAxiosError(failure) && failure.code === 'ETIMEDOUT'
    ? 'TIMEOUT'
    : 'NETWORK_ERROR';
}

/** Sends one request and reports to the connectivity feature whether the server answered. */
export function sendHttpRequest<Data>(
  { timeoutMs = DEFAULT_TIMEOUT_MS, headers, ...config }: HttpRequest,
  token: string | null = null,
): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, services) => {
    const result: ApiResult<Data> = await axios
      .request({
        ...config,
        adapter: services.httpAdapter,
        baseURL: `${services.serverUrl}/api`,
        headers: { ...headers, Authorization: token && `Bearer ${token}` },
        paramsSerializer: { indexes: null },
        timeout: timeoutMs,
        transitional: { clarifyTimeoutError: true },
        validateStatus: null,
      })
      .then(parseResponse<Data>, (failure: unknown) => ({
        error: createApiError(getFailureCode(failure)),
      }));

    if (result.error?.status !== null) {
      if (!selectIsOnline(getState())) dispatch(reachabilityChanged(true));
    } else if (result.error.code !== 'CANCELLED') {
      dispatch(reachabilityCheckRequested());
    }
    return result;
  };
}
