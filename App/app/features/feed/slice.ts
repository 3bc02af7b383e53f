import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Post } from '@avdar/domain';

import { ownerChanged } from '@app/features/session';

interface LikeIntent {
  isLiked: boolean;
  isSending: boolean;
}

interface FeedState {
  isMuted: boolean;
  /** Mutes without changing the preference: the browser refused sound, or headphones were unplugged. */
  isSoundSuspended: boolean;
  /** The user's latest choice by post id. It overrides loaded posts, which may predate it. */
  likeIntents: Record<string, LikeIntent>;
  lastPublishedPostId: string | null;
  lastFailedPostId: string | null;
}

declare module '@app/redux/types' {
  interface FeatureStates {
    feed: FeedState;
  }
}

const initialState: FeedState = {
  isMuted: true,
  isSoundSuspended: false,
  likeIntents: {},
  lastPublishedPostId: null,
  lastFailedPostId: null,
};

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    soundToggled(state) {
      state.isMuted = !state.isMuted && !state.isSoundSuspended;
      state.isSoundSuspended = false;
    },
    soundSuspended(state) {
      state.isSoundSuspended = true;
    },
    likeIntentChanged(
      state,
      {
        payload: { postId, ...intent },
      }: PayloadAction<LikeIntent & { postId: string }>,
    ) {
      state.likeIntents[postId] = intent;
    },
    feedRefreshed(state) {
      for (const [postId, intent] of Object.entries(state.likeIntents))
        if (!intent.isSending) delete state.likeIntents[postId];
    },
    postPublished(state, action: PayloadAction<Post>) {
      state.lastPublishedPostId = action.payload.id;
    },
    postFailed(state, action: PayloadAction<string>) {
      state.lastFailedPostId = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(ownerChanged, state => ({
      ...initialState,
      isMuted: state.isMuted,
      isSoundSuspended: state.isSoundSuspended,
    })),
  selectors: {
    selectIsMuted: state => state.isMuted || state.isSoundSuspended,
  },
});

export const {
  soundToggled,
  soundSuspended,
  likeIntentChanged,
  feedRefreshed,
  postPublished,
  postFailed,
} = feedSlice.actions;
export const { selectIsMuted } = feedSlice.selectors;
