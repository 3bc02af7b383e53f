import type { Page, Post, ReportReason } from '@avdar/domain';

import { api, cursorPageOptions } from '@app/api';
import type { AppThunk } from '@app/redux';

export const getPostUrl = (postId: string): string =>
  `/posts/${encodeURIComponent(postId)}`;

export const feedApi = api
  .enhanceEndpoints({ addTagTypes: ['Post'] })
  .injectEndpoints({
    endpoints: build => ({
      getFeed: build.infiniteQuery<Page<Post>, void, string | null>({
        infiniteQueryOptions: cursorPageOptions,
        query: ({ pageParam }) => ({
          url: '/posts',
          params: { cursor: pageParam },
          access: 'optional',
        }),
        extraOptions: { persist: true },
      }),
      getPost: build.query<Post, string>({
        query: postId => ({ url: getPostUrl(postId), access: 'optional' }),
        providesTags: (_post, _error, id) => [{ type: 'Post', id }],
        extraOptions: { persist: true },
      }),
      deletePost: build.mutation<unknown, string>({
        query: postId => ({
          url: getPostUrl(postId),
          method: 'DELETE',
          access: 'customer',
        }),
        invalidatesTags: (_result, _error, id) => [{ type: 'Post', id }],
      }),
      reportPost: build.mutation<
        unknown,
        { postId: string; reason: ReportReason }
      >({
        query: ({ postId, ...data }) => ({
          url: `${getPostUrl(postId)}/reports`,
          method: 'POST',
          data,
          access: 'customer',
        }),
      }),
    }),
  });

export const {
  useGetFeedInfiniteQuery,
  useGetPostQuery,
  useDeletePostMutation,
  useReportPostMutation,
} = feedApi;

/** Changes a post in the loaded feed; a null `change` removes it. */
export function updateFeedPost(
  postId: string,
  change: Partial<Post> | null,
): AppThunk<unknown> {
  return feedApi.util.updateQueryData('getFeed', undefined, ({ pages }) => {
    for (const { items } of pages) {
      const index = items.findIndex(post => post.id === postId);
      if (index === -1) continue;
      if (change) Object.assign(items[index]!, change);
      else items.splice(index, 1);
    }
  });
}

/** Puts a post at the top of the loaded feed, and drops the later pages. */
export function prependFeedPost(post: Post): AppThunk<unknown> {
  return feedApi.util.updateQueryData('getFeed', undefined, feed => {
    feed.pages.splice(1);
    feed.pageParams.splice(1);
    for (const page of feed.pages)
      page.items = [post, ...page.items.filter(({ id }) => id !== post.id)];
  });
}
