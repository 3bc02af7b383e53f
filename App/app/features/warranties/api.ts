import type { Page, Warranty } from '@avdar/domain';

import { cursorPageOptions } from '@app/api';
import { ordersApi } from '@app/features/orders';

export const { useGetWarrantiesInfiniteQuery } = ordersApi.injectEndpoints({
  endpoints: build => ({
    getWarranties: build.infiniteQuery<Page<Warranty>, void, string | null>({
      infiniteQueryOptions: cursorPageOptions,
      query: ({ pageParam }) => ({
        url: '/warranties',
        params: { cursor: pageParam },
        access: 'customer',
      }),
      providesTags: ['Orders'],
      extraOptions: { persist: true },
    }),
  }),
});
