import assert from 'node:assert/strict';

import { ApiClient, type ApiResponse } from '@avdar/dev/testing/apiClient';
import { waitUntil } from '@avdar/dev/testing/waitUntil';
import type { ErrorCode, ErrorResponse } from '@avdar/domain';

export const RETRY_OPTIONS = { intervalMs: 200 };

export interface RequestFailure {
  path: string;
  code: ErrorCode | 'NETWORK_ERROR';
}

/** Repeats a request on the next replica after a network error or status 503, and throws on any other failure. */
export class RetryingClient extends ApiClient {
  constructor(
    /** Each request tries the first one first. */
    private readonly baseUrls: string[],
    readonly failures: RequestFailure[],
    token = '',
  ) {
    super(baseUrls[0]!, token);
  }

  override requestJson<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<ApiResponse<Body>> {
    let attemptCount = 0;
    const sendAttempt = async (): Promise<ApiResponse<Body> | null> => {
      const baseUrl = this.baseUrls[attemptCount++ % this.baseUrls.length]!;
      const response = await this.withBaseUrl(baseUrl)
        .requestJson<Body & ErrorResponse>(method, path, body)
        .catch(() => null);
      if (!response || response.status === 503) {
        const code = response?.body.error.code ?? 'NETWORK_ERROR';
        this.failures.push({ path, code });
        return null;
      }
      assert.equal(
        response.status,
        200,
        `${method} ${path} returned ${JSON.stringify(response.body)}`,
      );
      return response;
    };
    return waitUntil(`${method} ${path} succeeds`, sendAttempt, RETRY_OPTIONS);
  }

  withSession({ token }: ApiClient): RetryingClient {
    return new RetryingClient(this.baseUrls, this.failures, token);
  }
}
