import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { CartAdjustment, User } from '@avdar/domain';

export interface Session {
  token: string;
  /** Null for a guest. */
  user: User | null;
}

interface OwnerChange {
  /** Null for a guest. Both ids are null when an expired guest token is dropped. */
  previousUserId: string | null;
  userId: string | null;
  reason: 'signed_in' | 'signed_out' | 'session_expired';
  cartAdjustments: CartAdjustment[];
}

interface SessionState {
  token: string | null;
  user: User | null;
  /** The owner of the data on this device. Persisted, so that a lost keychain entry is noticed. */
  userId: string | null;
  /** Incremented on each owner change, to recognise responses to a previous owner. */
  ownerVersion: number;
}

declare module '@app/redux/types' {
  interface FeatureStates {
    session: SessionState;
  }
}

/** Every slice that holds a shopper's data resets it on this action. */
export const ownerChanged = createAction<OwnerChange>('session/ownerChanged');

export const signOutRequested = createAction('session/signOutRequested');

const initialState: SessionState = {
  token: null,
  user: null,
  userId: null,
  ownerVersion: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionReplaced(state, { payload }: PayloadAction<Session | null>) {
      state.token = payload?.token ?? null;
      state.user = payload?.user ?? null;
      state.userId = payload?.user?.id ?? null;
    },
  },
  extraReducers: builder =>
    builder.addCase(ownerChanged, state => {
      state.ownerVersion += 1;
    }),
  selectors: {
    selectToken: state => state.token,
    selectCurrentUser: state => state.user,
    selectUserId: state => state.userId,
  },
});

export const { sessionReplaced } = sessionSlice.actions;
export const { selectToken, selectCurrentUser, selectUserId } =
  sessionSlice.selectors;
