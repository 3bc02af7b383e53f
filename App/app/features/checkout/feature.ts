import { ordersApi } from '@app/features/orders/api';
import { serverEventReceived } from '@app/features/realtime';
import { type AppFeature, type AppThunk, persistSlice } from '@app/redux';

import { checkoutSlice, orderStatusReceived } from './slice';

/** QPay may confirm the order while the app is closed or disconnected. */
function checkPlacedOrder(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { placedOrderId: orderId } = getState().checkout;
    if (!orderId) return;
    const { data: order } = await dispatch(
      ordersApi.endpoints.getOrder.initiate(orderId, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    if (order) dispatch(orderStatusReceived({ orderId, status: order.status }));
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
    void store.dispatch(checkPlacedOrder());
    startListening({
      actionCreator: serverEventReceived,
      effect({ payload: event }, { dispatch }) {
        if (event.type === 'order_changed')
          dispatch(orderStatusReceived(event));
        if (event.type === 'resync') void dispatch(checkPlacedOrder());
      },
    });
  },
};
