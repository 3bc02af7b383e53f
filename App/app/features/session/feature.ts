import { type AppFeature, persistSlice } from '@app/redux';

import { reloadSession } from './sessionThunks';
import { sessionSlice } from './slice';
import { startSignOut } from './startSignOut';
import { startUserRefresh } from './startUserRefresh';

export const sessionFeature: AppFeature = {
  slices: [persistSlice(sessionSlice, { version: 1, fields: ['userId'] })],
  start(context) {
    startUserRefresh(context);
    startSignOut(context);
    return context.services.tokenStorage.onExternalChange?.(() =>
      context.store.dispatch(reloadSession()),
    );
  },
};
