import type { LikeState, Post } from '@avdar/domain';

import { useRequireSignIn } from '@app/features/session';
import { useErrorToast } from '@app/hooks/useErrorToast';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { useServices } from '@app/services';

import { selectIsLiked, setLike } from '../likes';

interface Like extends LikeState {
  setIsLiked: (isLiked: boolean) => void;
}

export function useLike(post: Post): Like {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const showError = useErrorToast();
  const { hapticService } = useServices();
  const isLiked = useAppSelector(state => selectIsLiked(state, post));

  return {
    isLiked,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    setIsLiked: nextIsLiked =>
      requireSignIn(async () => {
        if (nextIsLiked) hapticService.trigger('selection');
        const error = await dispatch(setLike(post, nextIsLiked));
        if (error) showError(error);
      }),
  };
}
