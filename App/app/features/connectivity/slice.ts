import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Connection } from '@app/services';

interface ConnectivityState {
  /** Whether the server answers. The reported connection can be wrong in both directions. */
  isOnline: boolean;
  connection: Connection;
}

declare module '@app/redux/types' {
  interface FeatureStates {
    connectivity: ConnectivityState;
  }
}

const initialState: ConnectivityState = {
  isOnline: true,
  connection: { type: 'unknown', isMetered: false },
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    connectionChanged(state, action: PayloadAction<Connection>) {
      state.connection = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectConnection: state => state.connection,
  },
});

export const reachabilityCheckRequested = createAction(
  'connectivity/reachabilityCheckRequested',
);
export const { reachabilityChanged, connectionChanged } =
  connectivitySlice.actions;
export const { selectIsOnline, selectConnection } = connectivitySlice.selectors;
