import type { WishlistItem } from '@avdar/domain';

import { api, getPageItems } from '@app/api';

const wishlistApi = api
  .enhanceEndpoints({ addTagTypes: ['Wishlist'] })
  .injectEndpoints({
    endpoints: build => ({
      getWishlist: build.query<WishlistItem[], void>({
        query: () => ({ url: '/wishlist', access: 'customer' }),
        transformResponse: getPageItems<WishlistItem>,
        providesTags: (items = []) => [
          'Wishlist',
          ...items.map(({ productId }) => ({
            type: 'Wishlist' as const,
            id: productId,
          })),
        ],
        extraOptions: { persist: true },
      }),
      setWishlistItem: build.mutation<
        unknown,
        { productId: string; isSaved: boolean }
      >({
        query: ({ productId, isSaved }) => ({
          url: `/wishlist/${encodeURIComponent(productId)}`,
          method: isSaved ? 'PUT' : 'DELETE',
          access: 'customer',
        }),
        invalidatesTags: ['Wishlist'],
      }),
    }),
  });

export const { useGetWishlistQuery, useSetWishlistItemMutation } = wishlistApi;
