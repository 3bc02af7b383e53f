import type { LikeState, Post } from '@avdar/domain';

import { type ApiError, sendRequest } from '@app/api';
import type { AppThunk, RootState } from '@app/redux';

import { getPostUrl, updateFeedPost } from './api';
import { likeIntentChanged } from './slice';

export function selectIsLiked(state: RootState, post: Post): boolean {
  return state.feed.likeIntents[post.id]?.isLiked ?? post.isLiked;
}

/**
 * Shows the choice at once and sends it. A post has one request in flight, so rapid taps cannot
 * arrive out of order. Resolves to the error that reverted the choice, if any.
 */
export function setLike(
  post: Post,
  isLiked: boolean,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState) => {
    const postId = post.id;
    if (selectIsLiked(getState(), post) === isLiked) return;
    const wasSending = getState().feed.likeIntents[postId]?.isSending;
    dispatch(likeIntentChanged({ postId, isLiked, isSending: true }));
    if (wasSending) return;

    let isLikedOnServer = !isLiked;
    let error: ApiError | undefined;
    while (!error && selectIsLiked(getState(), post) !== isLikedOnServer) {
      const result = await dispatch(
        sendRequest<LikeState>({
          url: `${getPostUrl(postId)}/like`,
          method: isLikedOnServer ? 'DELETE' : 'PUT',
          access: 'customer',
        }),
      );
      // A change of owner cleared the intents.
      if (!getState().feed.likeIntents[postId]) return;
      error = result.error;
      if (result.data) {
        isLikedOnServer = !isLikedOnServer;
        dispatch(updateFeedPost(postId, result.data));
      }
    }
    dispatch(
      likeIntentChanged({ postId, isLiked: isLikedOnServer, isSending: false }),
    );
    return error;
  };
}
