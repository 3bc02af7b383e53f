import type { AppFeature } from '@app/redux';

import { startOwnerIsolation } from './startOwnerIsolation';
import { startQueryPersistence } from './startQueryPersistence';

export const offlineCacheFeature: AppFeature = {
  start(context) {
    startQueryPersistence(context);
    startOwnerIsolation(context);
  },
};
