import type { User } from '@avdar/domain';

import { sendRequest } from '@app/api';
import { serverEventReceived } from '@app/features/realtime';
import { appStarted, type FeatureContext } from '@app/redux';

import { saveUser } from './sessionThunks';
import { selectCurrentUser } from './slice';

/** Keeps the stored user current: other devices edit the profile, and orders change the points. */
export function startUserRefresh({ startListening }: FeatureContext): void {
  startListening({
    predicate: action =>
      appStarted.match(action) ||
      (serverEventReceived.match(action) &&
        ['order_changed', 'resync'].includes(action.payload.type)),
    async effect(_action, listener) {
      const { dispatch, getState, signal } = listener;
      listener.cancelActiveListeners();
      const user = selectCurrentUser(getState());
      const { data } = await dispatch(
        sendRequest<User>({ url: '/me', access: 'customer', signal }),
      );
      // A profile edit that finished during the request is newer than this response.
      if (data && selectCurrentUser(getState()) === user)
        await dispatch(saveUser(data));
    },
  });
}
