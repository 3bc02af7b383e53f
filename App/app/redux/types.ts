import type { ComponentType } from 'react';
import type {
  Action,
  Reducer,
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Storage } from 'redux-persist';

import type { api } from '@app/api';
import type { Services, Unsubscribe } from '@app/services';

/** Each slice adds its state under its name, by declaration merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface FeatureStates {}

export interface RootState extends FeatureStates {
  api: ReturnType<typeof api.reducer>;
}

/** Dispatching `addListener` returns the function that removes the listener. */
export type AppDispatch = ((
  action: Action<'listenerMiddleware/add'>,
) => Unsubscribe) &
  ThunkDispatch<RootState, Services, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
}

export type AppStartListening = TypedStartListening<
  RootState,
  AppDispatch,
  Services
>;

export interface FeatureContext {
  store: AppStore;
  startListening: AppStartListening;
  services: Services;
}

export interface PersistedSlice {
  name: string;
  createReducer(storage: Storage): Reducer;
}

/** What a feature adds to the store. `features/index.ts` lists them all. */
export interface AppFeature {
  slices?: ({ name: string; reducer: Reducer } | PersistedSlice)[];
  /** Runs once, after the persisted state and the session have loaded. May return its cleanup. */
  start?(context: FeatureContext): Unsubscribe | void;
  /** Stays mounted beside the navigator, for notices that belong to no screen. */
  RootComponent?: ComponentType;
}
