import { invalidateOnEvents } from '@app/features/realtime';
import { type AppFeature, persistSlice } from '@app/redux';

import { catalogApi } from './api';
import { catalogSlice } from './slice';

export const catalogFeature: AppFeature = {
  slices: [persistSlice(catalogSlice, { version: 1, fields: ['region'] })],
  start({ store, startListening }) {
    // Home's own requests would start only after the whole navigator has rendered.
    store.dispatch(catalogApi.util.prefetch('getCategories', undefined));
    store.dispatch(catalogApi.util.prefetch('getPromotedProducts', undefined));

    invalidateOnEvents(startListening, { productTag: 'Product' });
  },
};
