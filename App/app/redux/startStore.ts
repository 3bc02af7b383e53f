import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { api } from '@app/api';
import { restoreSession } from '@app/features/session/sessionThunks';
import type { Services } from '@app/services';

import { appStarted } from './actions';
import type { AppFeature, AppStartListening, AppStore } from './types';

interface RunningStore {
  store: AppStore;
  /** Stops every feature and writes pending state to storage. */
  stop(): Promise<void>;
}

/** Creates the store, loads its persisted state and the session, and starts `features`. */
export async function startStore(
  services: Services,
  features: AppFeature[],
): Promise<RunningStore> {
  const listeners = createListenerMiddleware({ extra: services });
  const sliceReducers = features
    .flatMap(feature => feature.slices ?? [])
    .map(slice => [
      slice.name,
      'reducer' in slice
        ? slice.reducer
        : slice.createReducer(services.storage),
    ]);
  const store = configureStore({
    reducer: { ...Object.fromEntries(sliceReducers), api: api.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // The state holds the session token.
    devTools: false,
  }) as AppStore;

  let flushState = async (): Promise<void> => {};
  await new Promise<void>(resolve => {
    flushState = persistStore(store, null, resolve).flush;
  });
  const ownerChange = await store.dispatch(restoreSession());

  const startListening = listeners.startListening as AppStartListening;
  const cleanups = features.map(feature =>
    feature.start?.({ store, startListening, services }),
  );
  if (ownerChange) store.dispatch(ownerChange);
  store.dispatch(appStarted());

  return {
    store,
    async stop() {
      cleanups.forEach(cleanup => cleanup?.());
      listeners.clearListeners();
      store.dispatch(api.util.resetApiState());
      await flushState();
    },
  };
}
