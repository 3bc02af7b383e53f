import { invalidateOnEvents } from '@app/features/realtime';
import type { AppFeature } from '@app/redux';

export const wishlistFeature: AppFeature = {
  start: ({ startListening }) =>
    invalidateOnEvents(startListening, { productTag: 'Wishlist' }),
};
