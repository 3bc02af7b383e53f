import { ordersApi } from '@app/features/orders/api';
import { serverEventReceived } from '@app/features/realtime';
import { type AppFeature, type AppThunk, persistSlice } from '@app/redux';

import { checkoutSlice, orderConfirmed, orderExpired } from './slice';

/** The buyer may leave Payment, or close the app, before QPay confirms. */
function checkPlacedOrder(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { placedOrderId } = getState().checkout;
    if (!placedOrderId) return;
    const { data: order } = await dispatch(
      ordersApi.endpoints.getOrder.initiate(placedOrderId, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    if (!order || order.status === 'pending_payment') return;
    dispatch(
      order.status === 'expired'
        ? orderExpired(order.id)
        : orderConfirmed(order.id),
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
    void store.dispatch(checkPlacedOrder());
    startListening({
      actionCreator: serverEventReceived,
      effect({ payload: { type } }, { dispatch }) {
        if (type === 'order_changed' || type === 'resync')
          void dispatch(checkPlacedOrder());
      },
    });
  },
};
