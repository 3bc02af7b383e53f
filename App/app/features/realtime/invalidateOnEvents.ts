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
  const tags = [productTag, orderTag].filter(tag => tag !== undefined);
  // The module that also declares these tags loads with its screen, possibly after the first event.
  const { invalidateTags } = api.enhanceEndpoints({ addTagTypes: tags }).util;
  startListening({
    actionCreator: serverEventReceived,
    effect({ payload: event }, { dispatch }) {
      if (event.type === 'resync') dispatch(invalidateTags(tags));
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
