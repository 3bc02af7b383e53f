import { v4 as generateUuid } from 'uuid';

import {
  type CartOperation,
  cartOperationSchema,
  type ProductSummary,
} from '@avdar/domain';

import type { AppThunk } from '@app/redux';

import { selectLines } from './selectors';
import { operationQueued, rejectionDismissed } from './slice';
import type { LocalLine, Rejection } from './sync/schemas';

type Edit = Pick<CartOperation, 'type' | 'clientId' | 'baseVersion'> & {
  qty?: number;
};

function queueOperation(line: LocalLine, edit: Edit): AppThunk<CartOperation> {
  return (dispatch, getState) => {
    const { clientId, pendingOperations, serverCart } = getState().cart;
    const previousEdit = pendingOperations
      .filter(pending => pending.operation.productId === line.productId)
      .at(-1);
    const operation = cartOperationSchema.parse({
      id: generateUuid(),
      productId: line.productId,
      // An edit queued before a restart is on screen, so this one must not conflict with it.
      clientId: previousEdit?.operation.clientId ?? clientId,
      baseVersion: serverCart?.version ?? 0,
      ...edit,
    });
    // The time orders the edits of different tabs; the increment keeps the order if the clock is set back.
    const sequence = Math.max(
      Date.now(),
      (pendingOperations.at(-1)?.sequence ?? 0) + 1,
    );
    dispatch(operationQueued({ operation, line, sequence }));
    return operation;
  };
}

export function addItem(
  product: Pick<ProductSummary, 'id' | 'name' | 'price' | 'images'>,
  qty = 1,
): AppThunk {
  return (dispatch, getState, { channel }) => {
    const line: LocalLine = {
      productId: product.id,
      qty,
      price: product.price,
      priceAtAdd: product.price,
      name: product.name,
      imageUrl: product.images[0] ?? null,
      active: true,
      channel,
      sortOrder: (selectLines(getState()).at(-1)?.sortOrder ?? 0) + 1,
      stock: {},
      isStockKnown: false,
    };
    dispatch(changeQuantity(line, qty));
  };
}

/** Deltas from different devices sum, so this edit never conflicts. */
export function changeQuantity(line: LocalLine, delta: number): AppThunk {
  return queueOperation(line, { type: 'add', qty: delta });
}

export function setQuantity(line: LocalLine, qty: number): AppThunk {
  return queueOperation(line, { type: 'set', qty });
}

/** Returns the function that undoes the removal. */
export function removeLine(line: LocalLine): AppThunk<() => void> {
  return (dispatch, getState) => {
    const { ownerVersion } = getState().session;
    const { clientId, baseVersion } = dispatch(
      queueOperation(line, { type: 'remove' }),
    );
    return () => {
      if (getState().session.ownerVersion !== ownerVersion) return;
      // With the removal's baseVersion, the undo cannot overwrite a change that another writer made since.
      dispatch(
        queueOperation(line, {
          type: 'set',
          qty: line.qty,
          clientId,
          baseVersion,
        }),
      );
    };
  };
}

/** Queues a rejected edit again, against the cart that the user now sees. */
export function repeatRejectedEdit({ operation, line }: Rejection): AppThunk {
  return dispatch => {
    const { id, clientId, baseVersion, ...edit } = operation;
    dispatch(queueOperation(line, edit));
    dispatch(rejectionDismissed(line.productId));
  };
}
