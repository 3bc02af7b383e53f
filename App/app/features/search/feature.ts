import { catalogApi } from '@app/features/catalog/api';
import { type AppFeature, persistSlice } from '@app/redux';

import { updateListedProduct } from './api';
import { searchSlice } from './slice';

export const searchFeature: AppFeature = {
  slices: [
    persistSlice(searchSlice, { version: 1, fields: ['recentSearches'] }),
  ],
  start: ({ startListening }) =>
    startListening({
      matcher: catalogApi.endpoints.getProduct.matchFulfilled,
      effect: ({ payload }, { dispatch }) =>
        dispatch(updateListedProduct(payload)),
    }),
};
