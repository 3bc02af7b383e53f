import { invalidateOnEvents } from '@app/features/realtime';
import type { AppFeature } from '@app/redux';

export const reviewsFeature: AppFeature = {
  start: ({ startListening }) =>
    invalidateOnEvents(startListening, {
      productTag: 'Reviews',
      orderTag: 'ReviewEligibility',
    }),
};
