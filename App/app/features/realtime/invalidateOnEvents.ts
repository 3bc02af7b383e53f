import { api } from '@app/api';
import type { AppStartListening } from '@app/redux';

import { serverEventReceived } from './slice';

interface EventTags {
  /** A tag whose ids are product ids. */
  productTag?: string;
  /** A tag that any order's change can affect. */
  orderTag?: string;
}

/** Refetches the queries with these tags after a matching event, and after a reconnection, which may have missed one. */
export function invalidateOnEvents(
  startListening: AppStartListening,
  { productTag, orderTag }: EventTags,
): void {
  // Each feature declares its own tag types, which the base API does not list.
  const { invalidateTags } = api.enhanceEndpoints<string>({}).util;
  startListening({
    actionCreator: serverEventReceived,
    effect({ payload: event }, { dispatch }) {
      if (event.type === 'resync')
        dispatch(invalidateTags([productTag, orderTag]));
      if (event.type === 'order_changed' && orderTag)
        dispatch(invalidateTags([orderTag]));
      if (event.type === 'products_changed' && productTag)
        dispatch(
          invalidateTags(
            event.productIds.map(id => ({ type: productTag, id })),
          ),
        );
    },
  });
}
