import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { Cart } from '@avdar/domain';

import type { ApiError } from '@app/api';
import { ownerChanged } from '@app/features/session/slice';

import type { PendingOperation, Rejection, Snapshot } from './sync/schemas';

interface CartState extends Omit<Snapshot, 'settledIds'> {
  pendingOperations: PendingOperation[];
  /** Names this run of the app as a writer. It changes with the owner. */
  clientId: string | null;
  /** Whether `serverCart` came from the server in this run, and not from storage. */
  isFetched: boolean;
  syncError: ApiError | null;
  /** Whether a pending operation exists only in memory. */
  hasStorageError: boolean;
}

export interface SyncResult {
  /** Null if the server refused the request as a whole. */
  cart: Cart | null;
  settledIds: string[];
  rejections: Rejection[];
}

declare module '@app/redux/types' {
  interface FeatureStates {
    cart: CartState;
  }
}

const initialState: CartState = {
  serverCart: null,
  rejections: [],
  adjustments: [],
  pendingOperations: [],
  clientId: null,
  isFetched: false,
  syncError: null,
  hasStorageError: false,
};

function mergeOperations(
  state: CartState,
  operations: PendingOperation[],
): void {
  const operationsById = new Map(
    [...operations, ...state.pendingOperations].map(pending => [
      pending.operation.id,
      pending,
    ]),
  );
  state.pendingOperations = [...operationsById.values()].sort(
    (left, right) => left.sequence - right.sequence,
  );
}

function replaceServerCart(state: CartState, cart: Cart): void {
  const previousCart = original(state)?.serverCart;
  // A stored version is not compared, since it would be newer than a database restored from a backup.
  const isOutdated =
    state.isFetched &&
    cart.ownerKey === previousCart?.ownerKey &&
    cart.version < previousCart.version;
  if (isOutdated) return;
  // Unchanged lines keep their identity, so their rows do not render again.
  state.serverCart = copyWithStructuralSharing(previousCart, cart);
  state.isFetched = true;
}

function removeRejection(state: CartState, productId: string): void {
  state.rejections = state.rejections.filter(
    ({ operation }) => operation.productId !== productId,
  );
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    clientIdAssigned(state, action: PayloadAction<string>) {
      state.clientId = action.payload;
    },
    cartRestored(
      state,
      {
        payload,
      }: PayloadAction<Partial<Snapshot> & { operations: PendingOperation[] }>,
    ) {
      state.serverCart = payload.serverCart ?? null;
      state.rejections.push(...(payload.rejections ?? []));
      state.adjustments.push(...(payload.adjustments ?? []));
      mergeOperations(state, payload.operations);
    },
    operationsLoaded(state, action: PayloadAction<PendingOperation[]>) {
      mergeOperations(state, action.payload);
    },
    operationQueued(state, action: PayloadAction<PendingOperation>) {
      state.pendingOperations.push(action.payload);
    },
    operationSaveFailed(state) {
      state.hasStorageError = true;
    },
    syncSucceeded(state, { payload }: PayloadAction<SyncResult>) {
      if (payload.cart) replaceServerCart(state, payload.cart);
      const settledIds = new Set(payload.settledIds);
      state.pendingOperations = state.pendingOperations.filter(
        ({ operation }) => !settledIds.has(operation.id),
      );
      for (const rejection of payload.rejections) {
        removeRejection(state, rejection.operation.productId);
        state.rejections.push(rejection);
      }
      state.syncError = null;
      if (state.pendingOperations.length === 0) state.hasStorageError = false;
    },
    syncFailed(state, action: PayloadAction<ApiError>) {
      state.syncError = action.payload;
    },
    /** The payload is the product id. */
    rejectionDismissed(state, action: PayloadAction<string>) {
      removeRejection(state, action.payload);
    },
    adjustmentsDismissed(state) {
      state.adjustments = [];
    },
  },
  extraReducers: builder =>
    builder.addCase(ownerChanged, (state, { payload }) => {
      const { pendingOperations, rejections, hasStorageError } = state;
      const keepsGuestEdits =
        payload.previousUserId === null && payload.reason !== 'signed_out';
      return {
        ...initialState,
        ...(keepsGuestEdits && {
          pendingOperations,
          rejections,
          hasStorageError,
        }),
        adjustments: payload.cartAdjustments,
      };
    }),
});

export const {
  adjustmentsDismissed,
  cartRestored,
  clientIdAssigned,
  operationQueued,
  operationSaveFailed,
  operationsLoaded,
  rejectionDismissed,
  syncFailed,
  syncSucceeded,
} = cartSlice.actions;
