import type {
  Review,
  ReviewEligibility,
  ReviewInput,
  ReviewPage,
} from '@avdar/domain';

import { api, cursorPageOptions } from '@app/api';

const getReviewsUrl = (productId: string): string =>
  `/products/${encodeURIComponent(productId)}/reviews`;

const reviewsApi = api
  .enhanceEndpoints({ addTagTypes: ['Reviews', 'ReviewEligibility'] })
  .injectEndpoints({
    endpoints: build => ({
      getReviews: build.infiniteQuery<ReviewPage, string, string | null>({
        infiniteQueryOptions: cursorPageOptions,
        query: ({ queryArg, pageParam }) => ({
          url: getReviewsUrl(queryArg),
          params: { cursor: pageParam },
          access: 'public',
        }),
        providesTags: (_pages, _error, id) => [{ type: 'Reviews', id }],
        extraOptions: { persist: true },
      }),
      getReviewEligibility: build.query<ReviewEligibility, string>({
        query: productId => ({
          url: `${getReviewsUrl(productId)}/eligibility`,
          access: 'customer',
        }),
        providesTags: ['ReviewEligibility'],
      }),
      createReview: build.mutation<Review, ReviewInput & { productId: string }>(
        {
          query: ({ productId, ...data }) => ({
            url: getReviewsUrl(productId),
            method: 'POST',
            data,
            access: 'customer',
          }),
          invalidatesTags: (_review, _error, { productId }) => [
            { type: 'Reviews', id: productId },
            'ReviewEligibility',
          ],
        },
      ),
    }),
  });

export const {
  useGetReviewsInfiniteQuery,
  useGetReviewEligibilityQuery,
  useCreateReviewMutation,
} = reviewsApi;
