import {
  createAction,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { MAX_WATCHED_PRODUCTS, type ServerEvent } from '@avdar/domain';

interface ProductWatcher {
  id: string;
  productIds: string[];
}

interface RealtimeState {
  /** Newest first, so the visible screen wins when the limit is reached. */
  watchers: ProductWatcher[];
}

declare module '@app/redux/types' {
  interface FeatureStates {
    realtime: RealtimeState;
  }
}

const initialState: RealtimeState = { watchers: [] };

export const realtimeSlice = createSlice({
  name: 'realtime',
  initialState,
  reducers: {
    watcherAdded(state, action: PayloadAction<ProductWatcher>) {
      state.watchers.unshift(action.payload);
    },
    watcherRemoved(state, action: PayloadAction<string>) {
      state.watchers = state.watchers.filter(
        watcher => watcher.id !== action.payload,
      );
    },
  },
  selectors: {
    selectWatchedProductIds: createSelector(
      (state: RealtimeState) => state.watchers,
      watchers =>
        [...new Set(watchers.flatMap(watcher => watcher.productIds))].slice(
          0,
          MAX_WATCHED_PRODUCTS,
        ),
    ),
  },
});

export const serverEventReceived = createAction<ServerEvent>(
  'realtime/serverEventReceived',
);
export const { watcherAdded, watcherRemoved } = realtimeSlice.actions;
export const { selectWatchedProductIds } = realtimeSlice.selectors;
