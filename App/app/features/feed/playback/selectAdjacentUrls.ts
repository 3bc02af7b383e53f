import type { Post, PostMedia } from '@avdar/domain';

// With the visible video, that makes three players.
const MAX_ADJACENT_VIDEOS = 2;

/** The item that each post shows, by post id; the first by default. */
export type ItemIndexes = Record<string, number>;

/** Returns the videos worth preloading: those one swipe away, in the likeliest directions. */
export function selectAdjacentUrls(
  posts: Post[],
  postIndex: number,
  itemIndexes: ItemIndexes,
): string[] {
  function getItem(
    postOffset: number,
    itemOffset: number,
  ): PostMedia | undefined {
    const post = posts[postIndex + postOffset];
    return post?.media[(itemIndexes[post.id] ?? 0) + itemOffset];
  }
  return [getItem(1, 0), getItem(0, 1), getItem(0, -1), getItem(-1, 0)]
    .flatMap(item => (item?.type === 'video' ? [item.url] : []))
    .slice(0, MAX_ADJACENT_VIDEOS);
}
