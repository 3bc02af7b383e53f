import type { Cart, CartOperationsResponse } from '@avdar/domain';

import {
  type ApiError,
  type ApiResult,
  createApiError,
  sendRequest,
} from '@app/api';
import type { AppThunk } from '@app/redux';

import type { SyncResult } from '../slice';
import type { PendingOperation } from './schemas';

type BatchThunk<Data> = AppThunk<Promise<ApiResult<Data>>>;

function requestCart(
  batch: PendingOperation[],
  signal: AbortSignal,
): BatchThunk<CartOperationsResponse> {
  return async (dispatch, _getState, { channel }) => {
    if (batch.length > 0) {
      const operations = batch.map(pending => pending.operation);
      return dispatch(
        sendRequest<CartOperationsResponse>({
          url: '/cart/operations',
          method: 'POST',
          access: 'shopper',
          data: { channel, operations },
          signal,
        }),
      );
    }
    const { data, error } = await dispatch(
      sendRequest<Cart>({ url: '/cart', access: 'shopper', signal }),
    );
    return error ? { error } : { data: { cart: data, operationResults: [] } };
  };
}

/** Returns the operations that a validation error names. A truncated body gives the same code but names none. */
function findInvalidOperations(
  batch: PendingOperation[],
  { code, details }: ApiError,
): PendingOperation[] {
  if (code !== 'INVALID_REQUEST') return [];
  const issues = (details.issues ?? []) as { path: string }[];
  return batch.filter((_pending, index) =>
    issues.some(({ path }) => path.startsWith(`body/operations/${index}/`)),
  );
}

/** Sends `batch` and returns the resulting cart. An empty batch only fetches it. */
export function sendBatch(
  batch: PendingOperation[],
  signal: AbortSignal,
): BatchThunk<SyncResult> {
  return async dispatch => {
    const { data, error } = await dispatch(requestCart(batch, signal));
    if (error) {
      // A server with stricter limits than this app's would otherwise block the queue permanently.
      const rejections = findInvalidOperations(batch, error).map(pending => ({
        ...pending,
        code: error.code,
      }));
      const settledIds = rejections.map(({ operation }) => operation.id);
      return rejections.length > 0
        ? { data: { cart: null, settledIds, rejections } }
        : { error };
    }
    // A captive portal can answer 200 with JSON of its own.
    if (!Array.isArray(data?.cart?.lines))
      return { error: createApiError('NETWORK_ERROR') };

    return {
      data: {
        cart: data.cart,
        settledIds: batch.map(({ operation }) => operation.id),
        rejections: batch.flatMap((pending, index) => {
          const result = data.operationResults[index];
          return result?.status === 'rejected'
            ? { ...pending, code: result.code }
            : [];
        }),
      },
    };
  };
}
