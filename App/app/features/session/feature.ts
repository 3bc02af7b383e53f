import type { User } from '@avdar/domain';

import { sendRequest } from '@app/api';
import { reachabilityChanged } from '@app/features/connectivity';
import { serverEventReceived } from '@app/features/realtime';
import { type AppFeature, appStarted, persistSlice } from '@app/redux';

import { reloadSession, saveUser } from './sessionThunks';
import { selectCurrentUser, sessionSlice } from './slice';

export const sessionFeature: AppFeature = {
  slices: [persistSlice(sessionSlice, { version: 1, fields: ['userId'] })],
  start({ store, startListening, services }) {
    startListening({
      // An order changes the points balance.
      predicate: action =>
        appStarted.match(action) ||
        (reachabilityChanged.match(action) && action.payload) ||
        (serverEventReceived.match(action) &&
          ['order_changed', 'resync'].includes(action.payload.type)),
      async effect(
        _action,
        { dispatch, getState, cancelActiveListeners, signal },
      ) {
        cancelActiveListeners();
        const user = selectCurrentUser(getState());
        const { data } = await dispatch(
          sendRequest<User>({ url: '/me', access: 'customer', signal }),
        );
        // A profile edit that finished during the request is newer than this response.
        if (data && selectCurrentUser(getState()) === user)
          await dispatch(saveUser(data));
      },
    });

    void services.pushService.register(listener =>
      startListening({
        actionCreator: serverEventReceived,
        effect: ({ payload }) => listener(payload),
      }),
    );

    return services.tokenStorage.onExternalChange?.(() =>
      store.dispatch(reloadSession()),
    );
  },
};
