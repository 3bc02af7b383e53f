import type { AppFeature } from '@app/redux';

import { cartSlice } from './slice';
import { startCartSync } from './sync/startCartSync';

export const cartFeature: AppFeature = {
  slices: [cartSlice],
  start: startCartSync,
};
