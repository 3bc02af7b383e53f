import type { AppFeature } from '@app/redux';

import SessionExpiryNotice from './components/SessionExpiryNotice';

export const accountFeature: AppFeature = {
  RootComponent: SessionExpiryNotice,
};
