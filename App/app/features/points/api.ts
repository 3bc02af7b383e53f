import type { PointsPage } from '@avdar/domain';

import { cursorPageOptions } from '@app/api';
import { ordersApi } from '@app/features/orders';

export const { useGetPointsInfiniteQuery } = ordersApi.injectEndpoints({
  endpoints: build => ({
    getPoints: build.infiniteQuery<PointsPage, void, string | null>({
      infiniteQueryOptions: cursorPageOptions,
      query: ({ pageParam }) => ({
        url: '/points',
        params: { cursor: pageParam },
        access: 'customer',
      }),
      providesTags: ['Orders'],
      extraOptions: { persist: true },
    }),
  }),
});
