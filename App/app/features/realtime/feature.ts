import { AppState } from 'react-native';

import { SOCKET_CLOSE_CODES } from '@avdar/domain';

import { selectConnection, selectIsOnline } from '@app/features/connectivity';
import { selectToken } from '@app/features/session';
import type { AppFeature, RootState } from '@app/redux';

import { EventSocket } from './EventSocket';
import {
  realtimeSlice,
  selectWatchedProductIds,
  serverEventReceived,
} from './slice';

const FALLBACK_POLL_INTERVAL_MS = 5000;

export const realtimeFeature: AppFeature = {
  slices: [realtimeSlice],
  start({ store, startListening, services }) {
    const requestResync = (): void =>
      void store.dispatch(serverEventReceived({ type: 'resync' }));

    function sendWatchedProducts(): void {
      socket.send({
        type: 'watch_products',
        productIds: selectWatchedProductIds(store.getState()),
      });
    }

    // The server answers a token with its own resync event.
    function sendToken(): void {
      const token = selectToken(store.getState());
      if (token) socket.send({ type: 'authenticate', token });
      else requestResync();
    }

    const socket = new EventSocket({
      createSocket: () =>
        new services.WebSocket(
          `${services.serverUrl.replace(/^http/, 'ws')}/api/events`,
        ),
      onOpen() {
        sendWatchedProducts();
        sendToken();
      },
      onEvent(event) {
        if (event.type !== 'heartbeat')
          store.dispatch(serverEventReceived(event));
      },
      onClose(code) {
        // The refetch gets a 401, which ends the session.
        if (code === SOCKET_CLOSE_CODES.unauthenticated) requestResync();
      },
    });

    function subscribeToSelector<Value>(
      select: (state: RootState) => Value,
      effect: (value: Value, previousValue: Value) => void,
    ): void {
      startListening({
        predicate: (_action, state, previousState) =>
          select(state) !== select(previousState),
        effect: (_action, { getState, getOriginalState }) =>
          effect(select(getState()), select(getOriginalState())),
      });
    }
    subscribeToSelector(selectWatchedProductIds, sendWatchedProducts);
    // A new connection discards the previous owner's events that are still in flight.
    subscribeToSelector(selectToken, (_token, previousToken) =>
      previousToken ? socket.connect() : sendToken(),
    );
    subscribeToSelector(
      selectIsOnline,
      isOnline => isOnline && socket.connect(),
    );
    // A socket on the previous network interface would stay silent until the heartbeat timeout.
    subscribeToSelector(
      state => selectConnection(state).type,
      (type, previousType) =>
        type !== 'none' &&
        previousType !== 'unknown' &&
        socket.isOpen &&
        socket.connect(),
    );

    const appStateSubscription = AppState.addEventListener('change', status => {
      if (status !== 'active') return;
      requestResync();
      if (!socket.isOpen) socket.connect();
    });
    // Some proxies block WebSockets.
    const pollTimer = setInterval(() => {
      const canPoll =
        AppState.currentState !== 'background' &&
        selectIsOnline(store.getState());
      if (canPoll && !socket.isOpen) requestResync();
    }, FALLBACK_POLL_INTERVAL_MS);

    socket.connect();
    return () => {
      socket.disconnect();
      appStateSubscription.remove();
      clearInterval(pollTimer);
    };
  },
};
