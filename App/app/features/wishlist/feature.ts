import { serverEventReceived } from '@app/features/realtime';
import type { AppFeature } from '@app/redux';

import { wishlistApi } from './api';

export const wishlistFeature: AppFeature = {
  start: ({ startListening }) =>
    startListening({
      actionCreator: serverEventReceived,
      effect({ payload: event }, { dispatch }) {
        const { invalidateTags } = wishlistApi.util;
        if (event.type === 'resync') dispatch(invalidateTags(['Wishlist']));
        if (event.type === 'products_changed') {
          dispatch(
            invalidateTags(
              event.productIds.map(id => ({ type: 'Wishlist', id })),
            ),
          );
        }
      },
    }),
};
