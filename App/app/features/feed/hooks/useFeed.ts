import { useEffect, useMemo, useState } from 'react';

import type { Post } from '@avdar/domain';

import { useErrorToast } from '@app/hooks/useErrorToast';
import { usePullToRefresh } from '@app/hooks/usePullToRefresh';
import { useAppDispatch } from '@app/redux';

import { useGetFeedInfiniteQuery } from '../api';
import { feedRefreshed } from '../slice';

const PREFETCH_DISTANCE = 8;

export interface Feed {
  posts: Post[];
  index: number;
  setIndex: (index: number) => void;
  /** What follows the last loaded post. */
  continuation: 'loading' | 'failed' | 'none';
  error: unknown;
  loadMore: () => void;
  isRefreshing: boolean;
  /** Loads the newest posts and shows the first. */
  refresh: () => void;
}

/** `leadingPost` comes before the newest post. */
export function useFeed(leadingPost?: Post): Feed {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useGetFeedInfiniteQuery();
  const posts = useMemo(() => {
    const feedPosts = data?.pages.flatMap(page => page.items) ?? [];
    return leadingPost
      ? [leadingPost, ...feedPosts.filter(post => post.id !== leadingPost.id)]
      : feedPosts;
  }, [data, leadingPost]);

  // The id keeps the visible post in view when the list changes; if the post is gone, its successor takes its index.
  const [anchor, setAnchor] = useState<{ id?: string; index: number }>({
    index: 0,
  });
  const anchorIndex = posts.findIndex(post => post.id === anchor.id);
  const index =
    anchorIndex === -1 ? Math.min(anchor.index, posts.length - 1) : anchorIndex;
  const setIndex = (nextIndex: number): void =>
    setAnchor({ id: posts[nextIndex]?.id, index: nextIndex });
  // Posts from the offline cache are not anchored, so that the feed opens on the newest one.
  if (!isFetching && posts[index] && anchorIndex !== anchor.index)
    setIndex(index);

  const needsMore = hasNextPage && posts.length - index <= PREFETCH_DISTANCE;
  useEffect(() => {
    if (needsMore && !isFetching && !error) void fetchNextPage();
  }, [needsMore, isFetching, error, fetchNextPage]);

  const { refreshing, onRefresh } = usePullToRefresh(async () => {
    const result = await refetch({ refetchCachedPages: false });
    if (result.error) return showError(result.error);
    if (!leadingPost) dispatch(feedRefreshed());
    const firstPost = leadingPost ?? result.data?.pages[0]?.items[0];
    setAnchor({ id: firstPost?.id, index: 0 });
  });

  const getContinuation = (): Feed['continuation'] => {
    if (data && !hasNextPage) return 'none';
    return error && !isFetching ? 'failed' : 'loading';
  };

  return {
    posts,
    index,
    setIndex,
    continuation: getContinuation(),
    error,
    loadMore: () => void (data ? fetchNextPage() : refetch()),
    isRefreshing: refreshing,
    refresh: () => onRefresh?.(),
  };
}
