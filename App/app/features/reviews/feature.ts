import { serverEventReceived } from '@app/features/realtime';
import type { AppFeature } from '@app/redux';

import { reviewsApi } from './api';

export const reviewsFeature: AppFeature = {
  start: ({ startListening }) =>
    startListening({
      actionCreator: serverEventReceived,
      effect({ payload: event }, { dispatch }) {
        const { invalidateTags } = reviewsApi.util;
        if (event.type === 'order_changed')
          dispatch(invalidateTags(['ReviewEligibility']));
        if (event.type === 'products_changed') {
          dispatch(
            invalidateTags(
              event.productIds.map(id => ({ type: 'Reviews', id })),
            ),
          );
        }
      },
    }),
};
