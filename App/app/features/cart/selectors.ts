import { createSelector } from '@reduxjs/toolkit';

import { calculateCartSubtotal } from '@avdar/domain';

import type { ApiError } from '@app/api';
import type { RootState } from '@app/redux';

import {
  applyPendingOperations,
  type DisplayedLine,
} from './sync/applyPendingOperations';

/** The server's last cart with the pending operations applied. */
export interface DisplayedCart {
  /** In the order in which they were added. */
  lines: DisplayedLine[];
  subtotal: number;
  itemCount: number;
  /** The server's version, which describes `lines` only while `pendingCount` is 0. */
  version: number;
  pendingCount: number;
  isLoading: boolean;
  /** Set only when there is no cart to display. */
  error: ApiError | null;
}

export const selectLines = createSelector(
  (state: RootState) => state.cart.serverCart,
  (state: RootState) => state.cart.pendingOperations,
  (serverCart, pendingOperations) =>
    applyPendingOperations(serverCart?.lines ?? [], pendingOperations),
);

export const selectItemCount = createSelector(selectLines, lines =>
  lines.reduce((count, line) => count + line.qty, 0),
);

export const selectPendingCount = (state: RootState): number =>
  state.cart.pendingOperations.length;

export const selectCart = createSelector(
  (state: RootState) => state.cart,
  selectLines,
  selectItemCount,
  (
    { serverCart, pendingOperations, syncError },
    lines,
    itemCount,
  ): DisplayedCart => {
    const isUnknown = !serverCart && lines.length === 0;
    return {
      lines,
      itemCount,
      subtotal: calculateCartSubtotal(lines),
      version: serverCart?.version ?? 0,
      pendingCount: pendingOperations.length,
      isLoading: isUnknown && !syncError,
      error: isUnknown ? syncError : null,
    };
  },
);
