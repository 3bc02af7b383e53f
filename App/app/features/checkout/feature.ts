import { type AppFeature, persistSlice } from '@app/redux';

import { checkoutSlice } from './slice';

export const checkoutFeature: AppFeature = {
  slices: [
    persistSlice(checkoutSlice, { version: 1, fields: ['selection', 'draft'] }),
  ],
};
