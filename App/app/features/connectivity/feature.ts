import { setupListeners } from '@reduxjs/toolkit/query';

import { sendRequest } from '@app/api';
import type { AppFeature, FeatureContext } from '@app/redux';
import { calculateBackoffMs } from '@app/utils/backoff';

import {
  connectionChanged,
  connectivitySlice,
  reachabilityChanged,
  reachabilityCheckRequested,
  selectIsOnline,
} from './slice';

const PROBE_TIMEOUT_MS = 5000;
const MAX_PROBE_DELAY_MS = 4000;

/** After a failed request or a connection change, probes the server until it answers. */
function startReachabilityProbe({ startListening }: FeatureContext): void {
  let activeProbeCount = 0;
  let hasNewFailure = false;
  startListening({
    actionCreator: reachabilityCheckRequested,
    effect: () => {
      hasNewFailure = true;
    },
  });
  startListening({
    predicate: action =>
      connectionChanged.match(action) ||
      (reachabilityCheckRequested.match(action) && activeProbeCount === 0),
    async effect(_action, listener) {
      const { dispatch, getState, signal } = listener;
      listener.cancelActiveListeners();
      activeProbeCount += 1;
      try {
        for (let failureCount = 0; ; failureCount++) {
          hasNewFailure = false;
          const { error } = await listener.pause(
            dispatch(
              sendRequest({
                url: '/health',
                access: 'public',
                timeoutMs: PROBE_TIMEOUT_MS,
                signal,
              }),
            ),
          );
          const isReachable = error?.status !== null;
          if (isReachable && !hasNewFailure) return;
          if (!isReachable && selectIsOnline(getState())) {
            dispatch(reachabilityChanged(false));
          }
          await listener.delay(
            calculateBackoffMs(failureCount, MAX_PROBE_DELAY_MS),
          );
        }
      } finally {
        activeProbeCount -= 1;
      }
    },
  });
}

export const connectivityFeature: AppFeature = {
  slices: [connectivitySlice],
  start(context) {
    const { store, startListening, services } = context;
    startReachabilityProbe(context);
    setupListeners(store.dispatch, (dispatch, { onOnline, onOffline }) =>
      startListening({
        actionCreator: reachabilityChanged,
        effect: ({ payload: isOnline }) =>
          void dispatch(isOnline ? onOnline() : onOffline()),
      }),
    );
    return services.networkMonitor.onConnectionChange(connection =>
      store.dispatch(connectionChanged(connection)),
    );
  },
};
