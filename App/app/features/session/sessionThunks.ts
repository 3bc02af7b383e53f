import { shallowEqual } from 'react-redux';

import type { CartAdjustment, GuestSession, User } from '@avdar/domain';

import { sendHttpRequest } from '@app/api/sendHttpRequest';
import type { ApiError } from '@app/api/types';
import type { AppThunk } from '@app/redux';
import type { Services } from '@app/services';

import {
  readSession,
  type StoredSession,
  writeSession,
} from './sessionStorage';
import { ownerChanged, sessionReplaced } from './slice';

type OwnerChangedAction = ReturnType<typeof ownerChanged>;

/** Puts `stored` in the store. Returns the action to dispatch if it belongs to another owner. */
function loadSession(
  stored: StoredSession,
  cartAdjustments: CartAdjustment[] = [],
): AppThunk<OwnerChangedAction | null> {
  return (dispatch, getState) => {
    const previous = getState().session;
    dispatch(sessionReplaced(stored === 'expired' ? null : stored));
    const { userId, token } = getState().session;

    const isGuestReplaced =
      !userId && previous.token !== null && previous.token !== token;
    if (userId === previous.userId && !isGuestReplaced) return null;
    const endReason = stored === null ? 'signed_out' : 'session_expired';
    return ownerChanged({
      previousUserId: previous.userId,
      userId,
      reason: userId ? 'signed_in' : endReason,
      cartAdjustments,
    });
  };
}

function applySession(
  stored: StoredSession,
  cartAdjustments?: CartAdjustment[],
): AppThunk {
  return dispatch => {
    const ownerChange = dispatch(loadSession(stored, cartAdjustments));
    if (ownerChange) dispatch(ownerChange);
  };
}

/** Loads the session at start-up. The caller dispatches the result once features are listening. */
export function restoreSession(): AppThunk<Promise<OwnerChangedAction | null>> {
  return async (dispatch, _getState, { tokenStorage }) =>
    dispatch(loadSession((await readSession(tokenStorage)) ?? 'expired'));
}

/** Follows a sign-in, sign-out or profile change in another tab. */
export function reloadSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStorage }) =>
    dispatch(applySession(await readSession(tokenStorage)));
}

export function saveSession(
  stored: StoredSession,
  cartAdjustments?: CartAdjustment[],
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { tokenStorage }) => {
    const pendingWrite = writeSession(tokenStorage, stored);
    dispatch(applySession(stored, cartAdjustments));
    return pendingWrite;
  };
}

export function saveUser(user: User): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { token, user: savedUser } = getState().session;
    if (token && savedUser?.id === user.id && !shallowEqual(savedUser, user))
      await dispatch(saveSession({ token, user }));
  };
}

/** Adopts a token that another tab has stored. Resolves to whether `staleToken` is still current. */
function confirmToken(staleToken: string | null): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { tokenStorage }) => {
    const isCurrent = (): boolean => getState().session.token === staleToken;
    if (tokenStorage.onExternalChange) {
      const stored = await readSession(tokenStorage);
      if (stored && stored !== 'expired' && isCurrent())
        dispatch(applySession(stored));
    }
    return isCurrent();
  };
}

export function expireSession(rejectedToken: string): AppThunk<Promise<void>> {
  return async dispatch => {
    if (await dispatch(confirmToken(rejectedToken))) {
      await dispatch(saveSession('expired'));
    }
  };
}

const pendingTokenRequests = new WeakMap<
  Services,
  Promise<ApiError | undefined>
>();

/** Obtains one guest token for all concurrent callers and tabs. Resolves to the error, if any. */
export function obtainToken(): AppThunk<Promise<ApiError | undefined>> {
  return (dispatch, _getState, services) => {
    const requestToken = async (): Promise<ApiError | undefined> => {
      if (!(await dispatch(confirmToken(null)))) return;
      const { data, error } = await dispatch(
        sendHttpRequest<GuestSession>({ url: '/auth/guest', method: 'POST' }),
      );
      // A sign-in may have finished during the request.
      if (data && (await dispatch(confirmToken(null)))) {
        await dispatch(saveSession({ token: data.token, user: null }));
      }
      return error;
    };

    const pendingRequest =
      pendingTokenRequests.get(services) ??
      (
        services.tokenStorage.runExclusive?.(requestToken) ?? requestToken()
      ).finally(() => pendingTokenRequests.delete(services));
    pendingTokenRequests.set(services, pendingRequest);
    return pendingRequest;
  };
}
