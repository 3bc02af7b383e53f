import { serverEventReceived } from '@app/features/realtime';
import { type AppFeature, persistSlice } from '@app/redux';

import { feedApi, prependFeedPost, updateFeedPost } from './api';
import FailedPostToast from './components/FailedPostToast';
import { feedSlice, postFailed, postPublished } from './slice';

export const feedFeature: AppFeature = {
  slices: [persistSlice(feedSlice, { version: 1, fields: ['isMuted'] })],
  RootComponent: FailedPostToast,
  start({ startListening }) {
    const { getPost } = feedApi.endpoints;
    startListening({
      actionCreator: postPublished,
      effect: ({ payload }, { dispatch }) =>
        void dispatch(prependFeedPost(payload)),
    });
    startListening({
      matcher: getPost.matchFulfilled,
      effect: ({ payload }, { dispatch }) =>
        void dispatch(updateFeedPost(payload.id, payload)),
    });
    startListening({
      matcher: getPost.matchRejected,
      effect({ payload, meta }, { dispatch }) {
        if (payload?.code === 'NOT_FOUND')
          dispatch(updateFeedPost(meta.arg.originalArgs, null));
      },
    });
    startListening({
      actionCreator: serverEventReceived,
      async effect({ payload: event }, { dispatch }) {
        if (event.type !== 'post_changed') return;
        const { data } = await dispatch(
          getPost.initiate(event.postId, {
            subscribe: false,
            forceRefetch: true,
          }),
        );
        if (data?.status === 'failed') dispatch(postFailed(data.id));
      },
    });
  },
};
