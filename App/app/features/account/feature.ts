import { type AppFeature, persistSlice } from '@app/redux';

import SessionExpiryNotice from './components/SessionExpiryNotice';
import { signInSlice } from './slice';

export const accountFeature: AppFeature = {
  slices: [
    persistSlice(signInSlice, { version: 1, fields: ['phone', 'codeSentAt'] }),
  ],
  RootComponent: SessionExpiryNotice,
};
