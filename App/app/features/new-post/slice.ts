import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_POST_MEDIA_COUNT, type PostText } from '@avdar/domain';

import { createApiError } from '@app/api';
import { postPublished } from '@app/features/feed';
import { ownerChanged } from '@app/features/session';

import type { DraftItem, Upload } from './draftItem';

export type DraftMode = 'media' | 'text';

interface DraftState extends PostText {
  mode: DraftMode;
  items: DraftItem[];
  /** The sent fraction of each running upload, by item id. */
  progress: Record<string, number>;
  /** Set by the first attempt to publish this content, and sent with every repeat. */
  idempotencyKey: string | null;
  /** The user whose session expired; the draft is kept only if they sign in again. */
  suspendedUserId: string | null;
}

declare module '@app/redux/types' {
  interface FeatureStates {
    draft: DraftState;
  }
}

const initialState: DraftState = {
  mode: 'media',
  caption: '',
  bgColor: null,
  items: [],
  progress: {},
  idempotencyKey: null,
  suspendedUserId: null,
};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftEdited: (
      state,
      action: PayloadAction<Partial<PostText & { mode: DraftMode }>>,
    ) => ({
      ...state,
      ...action.payload,
      idempotencyKey: null,
    }),
    itemsAdded(state, action: PayloadAction<DraftItem[]>) {
      state.items = [...state.items, ...action.payload].slice(
        0,
        MAX_POST_MEDIA_COUNT,
      );
      state.idempotencyKey = null;
    },
    itemRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== action.payload);
      state.idempotencyKey = null;
    },
    uploadChanged(
      state,
      {
        payload: { id, upload },
      }: PayloadAction<{ id: string; upload: Upload }>,
    ) {
      const item = state.items.find(candidate => candidate.id === id);
      if (!item) return;
      item.upload = upload;
      if (upload.status === 'uploaded') item.type = upload.media.type;
      delete state.progress[id];
    },
    uploadProgressed(
      state,
      { payload }: PayloadAction<{ id: string; fraction: number }>,
    ) {
      state.progress[payload.id] = payload.fraction;
    },
    publishStarted(state, action: PayloadAction<string>) {
      state.idempotencyKey ??= action.payload;
    },
    draftRestored(state) {
      for (const item of state.items) {
        // A phone's file is a path, which persists; a browser's File is stored as an empty object.
        if (item.source && !('uri' in item.source.file)) item.source = null;
        if (
          item.upload.status === 'queued' ||
          item.upload.status === 'uploading'
        )
          item.upload = {
            status: 'failed',
            error: createApiError('CANCELLED'),
          };
      }
    },
    draftDiscarded: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(postPublished, () => initialState)
      .addCase(ownerChanged, (state, { payload }) => {
        const authorId = payload.previousUserId ?? state.suspendedUserId;
        if (payload.reason === 'session_expired')
          return { ...state, suspendedUserId: authorId };
        return payload.userId === authorId ? state : initialState;
      }),
});

export const {
  draftEdited,
  itemsAdded,
  itemRemoved,
  uploadChanged,
  uploadProgressed,
  publishStarted,
  draftRestored,
  draftDiscarded,
} = draftSlice.actions;
