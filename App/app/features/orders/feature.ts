import { invalidateOnEvents } from '@app/features/realtime';
import type { AppFeature } from '@app/redux';

import OrderNotices from './components/OrderNotices';

export const ordersFeature: AppFeature = {
  RootComponent: OrderNotices,
  start: ({ startListening }) =>
    invalidateOnEvents(startListening, { orderTag: 'Orders' }),
};
