import { sendHttpRequest } from '@app/api/sendHttpRequest';
import { reachabilityChanged } from '@app/features/connectivity';
import type { FeatureContext } from '@app/redux';

import { saveSession } from './sessionThunks';
import { selectToken, signOutRequested } from './slice';

const REVOCATION_RETRY_DELAY_MS = 30_000;

/** Signs out on the device at once, then revokes the token when the server can be reached. */
export function startSignOut({ startListening }: FeatureContext): void {
  startListening({
    actionCreator: signOutRequested,
    async effect(_action, { dispatch, getState, condition }) {
      const revokeToken = sendHttpRequest(
        { url: '/auth/sign-out', method: 'POST' },
        selectToken(getState()),
      );
      await dispatch(saveSession(null));
      for (;;) {
        const { error } = await dispatch(revokeToken);
        if (!error || error.code === 'UNAUTHENTICATED') return;
        await condition(reachabilityChanged.match, REVOCATION_RETRY_DELAY_MS);
      }
    },
  });
}
