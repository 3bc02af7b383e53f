import { type AppFeature, persistSlice } from '@app/redux';

import { searchSlice } from './slice';

export const searchFeature: AppFeature = {
  slices: [
    persistSlice(searchSlice, { version: 1, fields: ['recentSearches'] }),
  ],
};
