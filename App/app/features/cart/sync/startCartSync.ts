import { isAnyOf } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';

import type { ServerEvent } from '@avdar/domain';

import type { ApiError } from '@app/api';
// These features' index modules import React Native, and this directory must also run in Node.
import { reachabilityChanged } from '@app/features/connectivity/slice';
import { serverEventReceived } from '@app/features/realtime/slice';
import { ownerChanged, selectUserId } from '@app/features/session/slice';
import type { AppThunk, FeatureContext } from '@app/redux';
import type { Services, Unsubscribe } from '@app/services';

import { selectLines } from '../selectors';
import {
  adjustmentsDismissed,
  clientIdAssigned,
  operationQueued,
  rejectionDismissed,
} from '../slice';
import { CartStorage } from './CartStorage';
import { CartSynchronizer } from './CartSynchronizer';

const activeSynchronizers = new WeakMap<Services, CartSynchronizer>();

/** Sends the queue and refetches the cart. Resolves to the error, or to null on success. */
export function syncCart(): AppThunk<Promise<ApiError | null>> {
  return async (_dispatch, _getState, services) =>
    activeSynchronizers.get(services)?.syncCart() ?? null;
}

/** Await it before ending the session, so that an app killed in between leaves no edit to the next user. */
export function deleteStoredCart(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) =>
    activeSynchronizers.get(services)?.deleteStoredCart();
}

/** Runs a synchronizer for the current owner, and passes it the store's events. */
export function startCartSync({
  store,
  startListening,
  services,
}: FeatureContext): Unsubscribe {
  const storage = new CartStorage(services.storage);
  let synchronizer = startSynchronizer();

  function startSynchronizer(): CartSynchronizer {
    store.dispatch(clientIdAssigned(generateUuid()));
    const nextSynchronizer = new CartSynchronizer(
      store,
      storage,
      selectUserId(store.getState()),
    );
    activeSynchronizers.set(services, nextSynchronizer);
    void nextSynchronizer.syncCart();
    return nextSynchronizer;
  }

  function containsAnyProduct(productIds: string[]): boolean {
    return selectLines(store.getState()).some(line =>
      productIds.includes(line.productId),
    );
  }

  function handleServerEvent(event: ServerEvent): void {
    if (event.type === 'cart_changed') {
      synchronizer.syncToVersion(event.version);
    } else if (
      event.type === 'resync' ||
      (event.type === 'products_changed' &&
        containsAnyProduct(event.productIds))
    ) {
      void synchronizer.syncCart();
    }
  }

  startListening({
    actionCreator: ownerChanged,
    effect({ payload: { reason, previousUserId } }) {
      synchronizer.stop();
      // After an expired session, the queue stays in storage until its owner signs in again.
      const deletion =
        reason === 'signed_out'
          ? storage.deleteCart(previousUserId)
          : undefined;
      synchronizer = startSynchronizer();
      return deletion;
    },
  });
  startListening({
    actionCreator: operationQueued,
    effect: ({ payload }) => synchronizer.submitOperation(payload),
  });
  startListening({
    matcher: isAnyOf(rejectionDismissed, adjustmentsDismissed),
    effect: () => synchronizer.saveSnapshot(),
  });
  startListening({
    actionCreator: serverEventReceived,
    effect: ({ payload }) => handleServerEvent(payload),
  });
  startListening({
    predicate: action => reachabilityChanged.match(action) && action.payload,
    effect: () => void synchronizer.syncCart(),
  });

  return () => synchronizer.stop();
}
