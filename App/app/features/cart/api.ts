import type { CartCode } from '@avdar/domain';

import { api } from '@app/api';

interface ExpiringCartCode {
  code: string;
  /** Epoch milliseconds on this device's clock. */
  expiresAt: number;
}

const CODE_CACHE_SECONDS = 600;

const cartApi = api.injectEndpoints({
  endpoints: build => ({
    getCartCode: build.query<ExpiringCartCode, void>({
      query: () => ({ url: '/cart/code', method: 'POST', access: 'shopper' }),
      transformResponse: ({ code, expiresInSeconds }: CartCode) => ({
        code,
        expiresAt: Date.now() + expiresInSeconds * 1000,
      }),
      // The device may be offline when the customer shows the code.
      keepUnusedDataFor: CODE_CACHE_SECONDS,
    }),
  }),
});

export const { useGetCartCodeQuery } = cartApi;
