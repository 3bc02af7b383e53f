import { ordersApi } from '@app/features/orders/api';
import { serverEventReceived } from '@app/features/realtime';
import { type AppFeature, type AppThunk, persistSlice } from '@app/redux';

import { checkoutSlice, orderStatusReceived } from './slice';

/** QPay may confirm the order while the app is closed or disconnected. */
function refetchPlacedOrder(): AppThunk {
  return (dispatch, getState) => {
    const { placedOrderId } = getState().checkout;
    if (placedOrderId)
      dispatch(
        ordersApi.util.prefetch('getOrder', placedOrderId, { force: true }),
      );
  };
}

export const checkoutFeature: AppFeature = {
  slices: [
    persistSlice(checkoutSlice, {
      version: 1,
      fields: ['selection', 'draft', 'placedOrderId'],
    }),
  ],
  start({ store, startListening }) {
    store.dispatch(refetchPlacedOrder());
    startListening({
      matcher: ordersApi.endpoints.getOrder.matchFulfilled,
      effect: ({ payload: { id, status } }, { dispatch }) =>
        void dispatch(orderStatusReceived({ orderId: id, status })),
    });
    startListening({
      matcher: ordersApi.endpoints.getOrder.matchRejected,
      effect({ payload, meta }, { dispatch }) {
        // A guest whose token was replaced can no longer pay the order.
        if (payload?.code === 'NOT_FOUND')
          dispatch(
            orderStatusReceived({
              orderId: meta.arg.originalArgs,
              status: 'expired',
            }),
          );
      },
    });
    startListening({
      actionCreator: serverEventReceived,
      effect({ payload: event }, { dispatch }) {
        if (event.type === 'order_changed')
          dispatch(orderStatusReceived(event));
        if (event.type === 'resync') dispatch(refetchPlacedOrder());
      },
    });
  },
};
