import type { AppFeature } from '@app/redux';

import CartNoticeToast from './components/CartNoticeToast';
import { cartSlice } from './slice';
import { startCartSync } from './sync/startCartSync';

export const cartFeature: AppFeature = {
  slices: [cartSlice],
  start: startCartSync,
  RootComponent: CartNoticeToast,
};
