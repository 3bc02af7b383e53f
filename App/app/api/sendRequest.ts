import {
  expireSession,
  obtainToken,
} from '@app/features/session/sessionThunks';
import type { AppThunk } from '@app/redux';

import { createApiError } from './errors';
import { sendHttpRequest } from './sendHttpRequest';
import type { ApiRequest, ApiResult } from './types';

/** Sends a request as the current owner. It never rejects, and never returns a previous owner's data. */
export function sendRequest<Data>(
  request: ApiRequest,
  canRetry = true,
): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState) => {
    const { access, ...httpRequest } = request;
    if (access === 'public')
      return dispatch(sendHttpRequest<Data>(httpRequest));

    const { user, ownerVersion } = getState().session;
    const hasOwnerChanged = (): boolean =>
      getState().session.ownerVersion !== ownerVersion;
    if (access === 'customer' && !user) {
      return { error: createApiError('SIGN_IN_REQUIRED') };
    }
    if (access === 'shopper' && !getState().session.token) {
      const error = await dispatch(obtainToken());
      if (error) return { error };
      if (hasOwnerChanged()) return { error: createApiError('CANCELLED') };
    }

    const { token } = getState().session;
    const result = await dispatch(sendHttpRequest<Data>(httpRequest, token));
    if (hasOwnerChanged()) return { error: createApiError('CANCELLED') };

    if (token && result.error?.code === 'UNAUTHENTICATED') {
      await dispatch(expireSession(token));
      // Only a guest's request is repeated: a customer's edit must not reach a guest's cart.
      if (canRetry && !user && !getState().session.user) {
        return dispatch(sendRequest<Data>(request, false));
      }
    }
    return result;
  };
}
