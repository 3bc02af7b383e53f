import { serverEventReceived } from '@app/features/realtime';
import type { AppFeature } from '@app/redux';

import { ordersApi } from './api';
import OrderNotices from './components/OrderNotices';

export const ordersFeature: AppFeature = {
  RootComponent: OrderNotices,
  start: ({ startListening }) =>
    startListening({
      actionCreator: serverEventReceived,
      effect({ payload: { type } }, { dispatch }) {
        if (type === 'order_changed' || type === 'resync')
          dispatch(ordersApi.util.invalidateTags(['Orders']));
      },
    }),
};
